import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import type { BaseMap } from '@forcella/core/map-style/createMapStyle';
import type { Coordinate } from '@forcella/core/model/track';
import { findLayerRegion } from '@forcella/core/offline/coverage';
import { useMemo } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOfflineRegions } from '../hooks/useOfflineRegions';
import { useBaseMap } from './useBaseMap';
import { useHasSourceFailed } from './useTileFailures';

interface AvailableBaseMap {
  baseMap: BaseMap;
  /** The name of the chosen premium map while the hiking map replaces it. */
  missingMapName: string | null;
}

/** Without the server, a premium map is drawn only within a region at `center` that holds it. */
export function useAvailableBaseMap(center: Coordinate): AvailableBaseMap {
  const baseMap = useBaseMap();
  const premiumMap = typeof baseMap === 'string' ? null : baseMap;
  const hasFailed = useHasSourceFailed(premiumMap?.id ?? null);
  const isServed = useIsOnline() && !hasFailed;
  const regions = useOfflineRegions();
  const bounds =
    premiumMap &&
    !isServed &&
    findLayerRegion(regions, premiumMap.id, getPremiumTileSet(premiumMap), center)?.bounds;

  return useMemo(() => {
    if (!premiumMap || isServed) return { baseMap, missingMapName: null };
    return bounds
      ? { baseMap: { ...premiumMap, bounds }, missingMapName: null }
      : { baseMap: 'hiking', missingMapName: premiumMap.name };
  }, [baseMap, premiumMap, isServed, bounds]);
}
