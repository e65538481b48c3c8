import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import type { Database } from '../../database/database';
import type { Tags } from '../../ways/tags/tags';
import { unpackWay, type PackedWay } from '../../ways/wayTable';
import { MAX_LANDMARK_DISTANCE_M } from './landmarks';
import { ROUTE_VALUES } from './relationTags';
import type { Landmark, MemberWay, RouteRelation } from './routeRelation';

const BATCH_SIZE = 200;
/** Members with another role are variants, approaches or excursions. */
const MAIN_ROLES = ['', 'main', 'route', 'forward', 'backward'];

interface RelationRow {
  id: string;
  tags: Tags;
  members: { ref: number; role: string }[];
}

interface WayRow {
  role: string;
  attributes: PackedWay;
  coordinates: [lon: number, lat: number][];
}

/** Leaves out a way that the extract lacks in whole or in part. */
async function readWays(database: Database, members: RelationRow['members']): Promise<MemberWay[]> {
  const { rows } = await database.query<WayRow>(
    `SELECT role, ST_AsGeoJSON(geom, 7)::json -> 'coordinates' AS coordinates,
       attributes || jsonb_strip_nulls(
         jsonb_build_object('pisteType', piste_type, 'pisteDifficulty', piste_difficulty)
       ) AS attributes
     FROM unnest($1::bigint[], $2::text[]) WITH ORDINALITY AS members (way_id, role, index)
     JOIN tour_ways USING (way_id)
     JOIN way_classes USING (way_id)
     WHERE ST_NPoints(geom) = node_count
     ORDER BY index`,
    [members.map(({ ref }) => ref), members.map(({ role }) => role)],
  );
  return rows.map(({ role, attributes, coordinates }) => ({
    role,
    attributes: unpackWay(attributes),
    line: coordinates.map(([lon, lat]) => ({ lat, lon })),
  }));
}

async function readLandmarks(database: Database, ways: readonly MemberWay[]): Promise<Landmark[]> {
  const boxes = ways.map(({ line }) => {
    const [west, south, east, north] = expandBounds(getBounds(line), MAX_LANDMARK_DISTANCE_M);
    return { west, south, east, north };
  });
  const { rows } = await database.query<Landmark>(
    `SELECT DISTINCT kind, name, ele, ST_Y(geom) AS lat, ST_X(geom) AS lon
     FROM json_to_recordset($1) AS boxes (west float8, south float8, east float8, north float8)
     JOIN tour_landmarks ON geom && ST_MakeEnvelope(west, south, east, north, 4326)
     ORDER BY name, lat`,
    [JSON.stringify(boxes)],
  );
  return rows;
}

/** Yields each named outdoor route whose main ways are all in the extract. */
export async function* readRouteRelations(database: Database): AsyncGenerator<RouteRelation> {
  let lastId: string | null = null;
  for (;;) {
    const { rows }: { rows: RelationRow[] } = await database.query<RelationRow>(
      `SELECT relation_id AS id, tags, members FROM tour_relations
       WHERE ($1::bigint IS NULL OR relation_id > $1) AND tags ->> 'route' = ANY($2)
       ORDER BY relation_id LIMIT $3`,
      [lastId, ROUTE_VALUES, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    for (const { id, tags, members } of rows) {
      lastId = id;
      const mainMembers = members.filter(({ role }) => MAIN_ROLES.includes(role));
      const ways = await readWays(database, mainMembers);
      if (ways.length === 0 || ways.length < mainMembers.length) continue;
      yield { id, tags, ways, landmarks: await readLandmarks(database, ways) };
    }
  }
}
