import { intersectsBounds } from '@forcella/core/geometry/bounds';
import { formatTileAddress, getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import {
  createSurface,
  createSurfaceTile,
  type Surface,
  type SurfaceTile,
} from '@forcella/core/terrain/surface';
import { LRUCache } from 'lru-cache';
import type { ElevationModel } from '../elevation/elevationModel';
import { readHeightTile } from './heightsTile';

/** About 55 MB. One shadow tile at the lowest zoom needs up to 256. */
const MAX_CACHED_TILE_COUNT = 384;

/** Joins the height tiles at `addresses` into one terrain. */
export type SurfaceReader = (addresses: readonly TileAddress[]) => Promise<Surface>;

/** Builds surfaces from the height tiles that the app gets, so both see the same shadows. */
export function createSurfaceReader(model: ElevationModel): SurfaceReader {
  const cache = new LRUCache<string, SurfaceTile, TileAddress>({
    max: MAX_CACHED_TILE_COUNT,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleTile, { context: address }) {
      const heights = await readHeightTile(model, address);
      return heights && createSurfaceTile(address, heights);
    },
  });

  return async (addresses) => {
    const tiles: SurfaceTile[] = [];
    for (const address of addresses) {
      if (!intersectsBounds(model.bounds, getTileBounds(address))) continue;
      const tile = await cache.fetch(formatTileAddress(address), { context: address });
      if (tile) tiles.push(tile);
    }
    return createSurface(tiles);
  };
}
