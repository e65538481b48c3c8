import { getTileBounds } from '@forcella/core/geometry/tiles';
import type { Landmark } from '@forcella/core/junctions/junctionTile';
import { splitWays } from '@forcella/core/junctions/splitWays';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { Database } from '../database/database';
import type { TileSource } from '../tiles/tileSource';
import { convertWayRows, type WayRow } from './wayRows';

/** The most local route comes first: its number is the one on the signposts. */
function selectRouteNumber(activity: 'hiking' | 'cycling'): string {
  return `(
    SELECT member.route_number FROM junction_route_members member
    WHERE member.way_id = way.way_id AND activity = '${activity}'
    ORDER BY rank, member.route_number LIMIT 1)`;
}

const WAYS_QUERY = {
  name: 'junction-ways',
  text: `
    SELECT kind, hazard, name,
      COALESCE(route_number, ${selectRouteNumber('hiking')}) AS "hikingRouteNumber",
      ${selectRouteNumber('cycling')} AS "cyclingRouteNumber",
      to_json(node_ids) AS "nodeIds",
      ST_AsGeoJSON(geometry, 7)::json -> 'coordinates' AS positions
    FROM junction_ways way
    WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)
    ORDER BY way_id`,
};

const LANDMARKS_QUERY = {
  name: 'junction-landmarks',
  text: `
    SELECT kind, name, NULL AS ele, ST_Y(geometry) AS lat, ST_X(geometry) AS lon
    FROM junction_landmarks
    WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)
    ORDER BY osm_id`,
};

export function createJunctionTileSource(database: Database): TileSource {
  return {
    contentType: 'application/octet-stream',
    async getTile(address) {
      const bounds = getTileBounds(address);
      const ways = await database.query<WayRow>({ ...WAYS_QUERY, values: bounds });
      const { rows: landmarks } = await database.query<Landmark>({
        ...LANDMARKS_QUERY,
        values: bounds,
      });
      const edges = splitWays(convertWayRows(ways.rows), bounds);
      if (edges.length === 0 && landmarks.length === 0) return null;
      return encodeJunctionTile({ address, edges, landmarks, sanctuaries: [] });
    },
  };
}
