import { getTilePath, type TileSet } from '@forcella/core/api/tileSets';
import { countTiles, getTileAddress, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { useCallback } from 'react';
import { useStores } from '../../context/AppContext';
import { type AsyncValue, useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MapViewport } from '../mapDescription';

/** The map asks for the same tiles at the same time, and then needs this long to draw them. */
const DRAW_DELAY_MS = 100;
const DRAW_FRAME_COUNT = 4;

export type TileStatus = AsyncValue<void> | { status: 'offline' | 'zoomedOut' };

export function areTilesAvailable({ status }: TileStatus): boolean {
  return status === 'loading' || status === 'loaded';
}

async function waitUntilDrawn(): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, DRAW_DELAY_MS));
  // Frames take longer on a busy device, as the map does.
  for (let frame = 0; frame < DRAW_FRAME_COUNT; frame++) await new Promise(requestAnimationFrame);
}

function listVisibleTilePaths(
  tileSet: TileSet,
  viewport: MapViewport,
  maxTileCount: number,
): string[] {
  const zoom = Math.min(Math.round(viewport.zoom), tileSet.maxZoom);
  const range = getTileRange(viewport.bounds, zoom);
  const addresses =
    countTiles(range) <= maxTileCount ? listTiles(range) : [getTileAddress(viewport.center, zoom)];
  return addresses.map((address) => getTilePath(tileSet, address));
}

/**
 * The map reports neither loaded nor failed raster tiles, and a missing one looks flat or sunny.
 * So this requests the visible tiles too, or only the central one if they exceed `maxTileCount`.
 */
export function useTileStatus(
  tileSet: TileSet | null,
  viewport: MapViewport | null,
  maxTileCount: number,
): TileStatus {
  const { http } = useStores();
  const isOnline = useIsOnline();
  const isZoomedOut = tileSet && viewport && Math.round(viewport.zoom) < tileSet.minZoom;
  const isRequested = tileSet && viewport && isOnline && !isZoomedOut;
  const joinedPaths = isRequested
    ? listVisibleTilePaths(tileSet, viewport, maxTileCount).join(' ')
    : null;
  const request = useAsyncValue(
    useCallback(async () => {
      if (joinedPaths === null) return;
      await Promise.all(joinedPaths.split(' ').map((path) => http.getBytes(path)));
      await waitUntilDrawn();
    }, [http, joinedPaths]),
  );
  if (!isOnline) return { status: 'offline' };
  return isZoomedOut ? { status: 'zoomedOut' } : request;
}
