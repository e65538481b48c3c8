import { useStores } from '../context/AppContext';
import type { OfflineRegion } from '../stores/regions/offlineRegion';
import { useIsPro } from './useProGate';
import { useStoreSelection } from './useStoreState';

const NO_REGIONS: readonly OfflineRegion[] = [];

/** Returns the regions that work offline. Without Pro they stay stored, but none works. */
export function useOfflineRegions(): readonly OfflineRegion[] {
  const completeRegions = useStoreSelection(useStores().regions, (state) => state.completeRegions);
  return useIsPro() ? completeRegions : NO_REGIONS;
}
