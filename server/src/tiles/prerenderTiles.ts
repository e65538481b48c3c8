import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import { formatTileAddress, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import pLimit from 'p-limit';
import type { ImportContext } from '../import/importStep';
import { TILE_DIRECTORIES } from './diskCache';
import { renderTile } from './tileCache';
import { writeTileFile } from './tileFiles';
import type { TileSource, TileSourceName } from './tileSource';

/** Fills the import's disk cache up to `maxZoom`, for tiles too slow to render on request. */
export async function prerenderTiles(
  { directory, reportProgress }: ImportContext,
  bounds: Bounds,
  name: TileSourceName,
  source: TileSource,
  maxZoom: number,
): Promise<void> {
  const limit = pLimit(availableParallelism());
  reportProgress(`Rendering ${name} tiles up to zoom ${maxZoom}`);
  try {
    for (let zoom = maxZoom; zoom >= TILE_SETS[name].minZoom; zoom--) {
      await limit.map(listTiles(getTileRange(bounds, zoom)), async (address) => {
        const tile = await renderTile(source, address);
        const path = join(
          directory,
          TILE_DIRECTORIES.prerendered,
          name,
          formatTileAddress(address),
        );
        if (tile) await writeTileFile(path, tile);
      });
    }
  } finally {
    limit.clearQueue();
  }
}
