import type { Database } from '../../database/database';
import { ROUTE_VALUES } from './relationTags';
import type { Landmark, MemberWay, RouteRelation, Tags } from './routeRelation';

const BATCH_SIZE = 200;
const LANDMARK_MARGIN_DEG = 0.02;
/** Members with another role are variants, approaches or excursions. */
const MAIN_ROLES = ['', 'main', 'route', 'forward', 'backward'];

interface RelationRow {
  id: string;
  tags: Tags;
  members: { ref: number; role: string }[];
}

interface WayRow extends Omit<MemberWay, 'line'> {
  coordinates: [lon: number, lat: number][];
}

/** Leaves out a way that the extract lacks in whole or in part. */
async function readWays(database: Database, members: RelationRow['members']): Promise<MemberWay[]> {
  const { rows } = await database.query<WayRow>(
    `SELECT role, attributes, ST_AsGeoJSON(geom, 7)::json -> 'coordinates' AS coordinates
     FROM unnest($1::bigint[], $2::text[]) WITH ORDINALITY AS members (way_id, role, index)
     JOIN tour_ways USING (way_id)
     WHERE ST_NPoints(geom) = node_count
     ORDER BY index`,
    [members.map(({ ref }) => ref), members.map(({ role }) => role)],
  );
  return rows.map(({ coordinates, ...way }) => ({
    ...way,
    line: coordinates.map(([lon, lat]) => ({ lat, lon })),
  }));
}

async function readLandmarks(database: Database, wayIds: number[]): Promise<Landmark[]> {
  const { rows } = await database.query<Landmark>(
    `WITH cells AS (
       SELECT DISTINCT ST_SnapToGrid((ST_DumpPoints(geom)).geom, $2::float8 / 2) AS center
       FROM tour_ways WHERE way_id = ANY($1)
     )
     SELECT DISTINCT kind, name, ele, ST_Y(geom) AS lat, ST_X(geom) AS lon
     FROM cells JOIN tour_landmarks ON geom && ST_Expand(center, $2)
     ORDER BY name, lat`,
    [wayIds, LANDMARK_MARGIN_DEG],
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
      const wayIds = mainMembers.map(({ ref }) => ref);
      yield { id, tags, ways, landmarks: await readLandmarks(database, wayIds) };
    }
  }
}
