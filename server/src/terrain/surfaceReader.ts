import { type Bounds, intersectsBounds } from '@forcella/core/geometry/bounds';
import { formatTileAddress, getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { listShadowCastingTiles } from '@forcella/core/terrain/shadow';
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

/** Reads the terrain that can cast a shadow into `bounds`. */
export type SurfaceReader = (bounds: Bounds) => Promise<Surface>;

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

  return async (bounds) => {
    const tiles: SurfaceTile[] = [];
    for (const address of listShadowCastingTiles(bounds)) {
      if (!intersectsBounds(model.bounds, getTileBounds(address))) continue;
      const tile = await cache.fetch(formatTileAddress(address), { context: address });
      if (tile) tiles.push(tile);
    }
    return createSurface(tiles);
  };
}
