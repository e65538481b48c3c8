import { TILE_SETS } from '@forcella/core/api/tileSets';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { useOfflineRegions } from '../../hooks/useOfflineRegions';
import type { MapViewport } from '../mapDescription';
import { type TileStatus, useTileStatus } from './useTileStatus';

/** Returns the status of the slope tile at the centre of `viewport`, from a region or the server. */
export function useSlopeStatus(viewport: MapViewport | null): TileStatus {
  const tileStatus = useTileStatus(TILE_SETS.slope, viewport, 1);
  const isDownloaded = useOfflineRegions().some(
    ({ bounds, layerIds, maxZoom }) =>
      layerIds.includes('slope') &&
      maxZoom >= TILE_SETS.slope.minZoom &&
      viewport &&
      containsCoordinate(bounds, viewport.center),
  );
  return isDownloaded && tileStatus.status !== 'zoomedOut'
    ? { status: 'loaded', value: undefined }
    : tileStatus;
}
