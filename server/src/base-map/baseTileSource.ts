import type { Database } from '../database/database';
import { VECTOR_TILE_CONTENT_TYPE, type TileSource } from '../tiles/tileSource';
import { buildTileQueries } from './tileQuery';

export function createBaseTileSource(database: Database): TileSource {
  return {
    contentType: VECTOR_TILE_CONTENT_TYPE,
    async getTile({ z, x, y }) {
      // A named statement is planned once per connection.
      const results = await Promise.all(
        buildTileQueries(z).map((text, index) =>
          database.query<{ layers: Buffer }>({
            name: `base-tile-${z}-${index}`,
            text,
            values: [x, y],
          }),
        ),
      );
      const tile = Buffer.concat(results.map(({ rows }) => rows[0].layers));
      return tile.length > 0 ? tile : null;
    },
  };
}
