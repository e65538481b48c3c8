import { getTileBounds } from '@forcella/core/geometry/tiles';
import type { Database } from '../database/database';
import type { TileSource } from '../tiles/tileSource';
import { getBandExpression, IMPORTANCE_TIERS } from './placeTables';

/** A tile is lower than the narrowest band, so it lies in the bands of its two edges. */
const TILE_QUERY = IMPORTANCE_TIERS.map(({ condition, bandDeg }) => {
  const [band, southBand, northBand] = ['lat', '$2::float8', '$4::float8'].map((lat) =>
    getBandExpression(lat, bandDeg),
  );
  return `SELECT id, record::text FROM places
    WHERE ${condition} AND ${band} IN (${southBand}, ${northBand})
      AND lon >= $1 AND lat > $2 AND lon < $3 AND lat <= $4`;
}).join(' UNION ALL ');

export function createPlaceTileSource(database: Database): TileSource {
  return {
    contentType: 'application/json',
    async getTile(address) {
      const { rows } = await database.query<{ record: string }>(
        `${TILE_QUERY} ORDER BY id`,
        getTileBounds(address),
      );
      return rows.length === 0 ? null : Buffer.from(`[${rows.map(({ record }) => record).join()}]`);
    },
  };
}
