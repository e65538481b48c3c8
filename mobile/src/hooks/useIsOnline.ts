import { useServices } from '../context/AppContext';
import { useStoreState } from './useStoreState';

export function useIsOnline(): boolean {
  return useStoreState(useServices().connectivity);
}
