import { countTiles } from '@forcella/core/geometry/tiles';
import { getUncoveredAreas } from '@forcella/core/offline/coverage';
import { getPatchCastingRange, planShadowPatches } from '@forcella/core/terrain/shadowPatches';
import { useEffect, useMemo, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import { useStoreState } from '../../hooks/useStoreState';
import { createGroundShadowStore } from '../../stores/terrain/groundShadowStore';
import { MAX_HEIGHT_TILE_COUNT } from '../../stores/terrain/heightSource';
import { useTheme } from '../../styles/useTheme';
import type { MapViewport } from '../../views/mapDescription';
import { createDeviceShadowOverlay } from './shadowOverlay';
import type { ShadowOverlays } from './useServerShadow';

/**
 * Shades the ground inside downloaded regions. Returns `null` where the server's tiles would show
 * more: outside the regions and, while online, in a view that reaches beyond them.
 */
export function useDeviceShadow(
  timestampMs: number | null,
  viewport: MapViewport | null,
): ShadowOverlays | null {
  const { errorLog } = useServices();
  const { tileStore } = useStores();
  const { colorScheme } = useTheme();
  const isOnline = useIsOnline();
  const regions = useOfflineRegions();
  const [store] = useState(() => createGroundShadowStore(tileStore, errorLog));
  const shadow = useStoreState(store);

  const request = useMemo(() => {
    if (timestampMs === null || !viewport) return null;
    const regionBounds = regions.map(({ bounds }) => bounds);
    if (isOnline && getUncoveredAreas(viewport.bounds, regionBounds).length > 0) return null;
    const patches = planShadowPatches(viewport.bounds, regionBounds);
    return patches && { patches, timestampMs };
  }, [timestampMs, viewport, regions, isOnline]);
  const isTooLarge =
    request !== null && countTiles(getPatchCastingRange(request.patches)) > MAX_HEIGHT_TILE_COUNT;

  useEffect(() => store.setRequest(isTooLarge ? null : request), [store, request, isTooLarge]);
  const overlays = useMemo(
    () => (shadow ? [createDeviceShadowOverlay(shadow.features, colorScheme)] : []),
    [shadow, colorScheme],
  );

  if (!request) return null;
  if (isTooLarge) return isOnline ? null : { overlays: [], tileStatus: 'zoomedOut' };
  const isCurrent = shadow?.request === request;
  return { overlays, tileStatus: isCurrent ? 'loaded' : 'loading' };
}
