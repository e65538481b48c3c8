import { TILE_SETS } from '@forcella/core/api/tileSets';
import { findLayerRegion } from '@forcella/core/offline/coverage';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import type { MapViewport } from '../../views/mapDescription';
import { type TileStatus, useTileStatus } from './useTileStatus';

/** Returns the status of the slope tiles at the centre of `viewport`, from a region or the server. */
export function useSlopeStatus(viewport: MapViewport | null): TileStatus {
  const tileStatus = useTileStatus('slope', TILE_SETS.slope, viewport);
  const regions = useOfflineRegions();
  const region = viewport && findLayerRegion(regions, 'slope', TILE_SETS.slope, viewport.center);
  return region && tileStatus !== 'zoomedOut' ? 'loaded' : tileStatus;
}
