import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import {
  createSurface,
  type TerrainSurface,
  type SurfaceTile,
} from '@forcella/core/terrain/surface';
import { LRUCache } from 'lru-cache';
import type { ElevationModel } from './elevationModel';
import { computeSurfaceTile, readSurfaceTile } from './surfaceTiles';

/** About 110 MB. A phone's view at the lowest zoom needs up to 600. */
const MAX_CACHED_TILE_COUNT = 768;

export interface SurfaceReader {
  /** Resolves to `undefined` if the whole tile is unknown. */
  readTile: (address: TileAddress) => Promise<SurfaceTile | undefined>;
  /** Joins the height tiles at `addresses` into one terrain. */
  readSurface: (addresses: readonly TileAddress[]) => Promise<TerrainSurface>;
}

/** Builds surfaces from the height tiles that the app gets, so both see the same shadows. */
export function createSurfaceReader(
  model: ElevationModel,
  surfaceDirectory?: string,
): SurfaceReader {
  const cache = new LRUCache<string, { tile: SurfaceTile | undefined }>({
    max: MAX_CACHED_TILE_COUNT,
  });

  async function loadTile(address: TileAddress): Promise<SurfaceTile | undefined> {
    const storedTile = surfaceDirectory ? readSurfaceTile(surfaceDirectory, address) : undefined;
    return storedTile ?? computeSurfaceTile(model, address);
  }

  async function readTile(address: TileAddress): Promise<SurfaceTile | undefined> {
    const key = formatTileAddress(address);
    const entry = cache.get(key) ?? { tile: await loadTile(address) };
    cache.set(key, entry);
    return entry.tile;
  }

  return {
    readTile,
    async readSurface(addresses) {
      const tiles: SurfaceTile[] = [];
      for (const address of addresses) {
        const tile = await readTile(address);
        if (tile) tiles.push(tile);
      }
      return createSurface(tiles);
    },
  };
}
