import type { TileSet } from '@forcella/core/api/tileSets';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MapViewport } from '../../views/mapDescription';
import { useHasSourceFailed } from '../useTileFailures';

export type TileStatus = 'loading' | 'loaded' | 'failed' | 'offline' | 'zoomedOut';

export function areTilesAvailable(status: TileStatus): status is 'loading' | 'loaded' {
  return status === 'loading' || status === 'loaded';
}

/** Returns the status of the server's tiles for the overlay source `sourceId`. */
export function useTileStatus(
  sourceId: string | null,
  tileSet: TileSet | null,
  viewport: MapViewport | null,
): TileStatus {
  const hasFailed = useHasSourceFailed(sourceId);
  const isOnline = useIsOnline();
  if (tileSet && viewport && Math.round(viewport.zoom) < tileSet.minZoom) return 'zoomedOut';
  if (!isOnline) return 'offline';
  return hasFailed ? 'failed' : 'loaded';
}
