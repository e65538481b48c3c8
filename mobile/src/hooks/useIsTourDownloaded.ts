import { useStores } from '../context/AppContext';
import { useStoreSelection } from './useStoreState';

export function useIsTourDownloaded(tourId: string): boolean {
  return useStoreSelection(useStores().tours.downloads, (tours) =>
    tours.some(({ id }) => id === tourId),
  );
}
