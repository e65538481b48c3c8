import { isRequiredForGuidance } from '@forcella/core/offline/dataTiles';
import { useStores } from '../context/AppContext';
import { getTourOwnerId } from '../stores/tiles/ownerSources';
import { useStoreSelection } from './useStoreState';

/** An `incomplete` tour is stored, but some of its tiles are not. */
export function useTourDownloadStatus(tourId?: string): 'none' | 'incomplete' | 'complete' {
  const { tours, tileOwners, tileStore } = useStores();
  const tour = useStoreSelection(tours.downloads, (list) => list.find(({ id }) => id === tourId));
  const record = useStoreSelection(
    tileOwners.recordsById,
    (records) => tour && records.get(getTourOwnerId(tour.id)),
  );
  const tileKeys = record?.tileKeys.filter(isRequiredForGuidance) ?? [];
  const hasTiles = useStoreSelection(
    tileStore.index,
    () => tileKeys.length > 0 && tileStore.hasTiles(tileKeys),
  );
  if (!tour) return 'none';
  return hasTiles ? 'complete' : 'incomplete';
}
