import type { Database } from '../database/database';
import { VECTOR_TILE_CONTENT_TYPE, type TileSource } from '../tiles/tileSource';
import { buildTileQuery } from './tileQuery';

export function createBaseTileSource(database: Database): TileSource {
  return {
    contentType: VECTOR_TILE_CONTENT_TYPE,
    async getTile({ z, x, y }) {
      // A named statement is planned once per connection.
      const { rows } = await database.query<{ tile: Buffer }>({
        name: `base-tile-${z}`,
        text: buildTileQuery(z),
        values: [x, y],
      });
      return rows[0].tile.length > 0 ? rows[0].tile : null;
    },
  };
}
