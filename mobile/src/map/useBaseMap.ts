import type { BaseMap } from '@forcella/core/map-style/createMapStyle';
import { useStores } from '../context/AppContext';
import { useIsPro } from '../hooks/useProGate';
import { useStoreSelection } from '../hooks/useStoreState';

/** Returns the chosen base map, or the hiking map while a chosen premium map is not available. */
export function useBaseMap(): BaseMap {
  const { map, serverInfo } = useStores();
  const isPro = useIsPro();
  const baseMapId = useStoreSelection(map, (state) => state.baseMapId);
  const premiumMap = useStoreSelection(serverInfo, ({ info }) =>
    info?.premiumMaps.find(({ id }) => id === baseMapId),
  );
  if (isPro && premiumMap) return premiumMap;
  return baseMapId === 'mtb' ? 'mtb' : 'hiking';
}
