import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Database } from '../../database/database';
import type { Tags } from '../../ways/tags/tags';
import { unpackWay, type PackedWay } from '../../ways/wayTable';
import { MAX_LANDMARK_DISTANCE_M } from './landmarks';
import { readLandmarks } from './readLandmarks';
import { ROUTE_VALUES } from './relationTags';
import type { MemberWay, RouteRelation } from './routeRelation';

const BATCH_SIZE = 200;
const WAYS_PER_BOX = 50;
/** Members with another role are variants, approaches or excursions. */
const MAIN_ROLES = ['', 'main', 'route', 'forward', 'backward'];

/** Bounds a cycle of relations that contain each other. */
const MAX_NESTING_DEPTH = 3;
/** About 30 m. Ways with equal route tags that come this close form one route. */
const MAX_WAY_GAP_DEG = 0.0003;

interface Member {
  type: 'w' | 'r';
  ref: number;
  role: string;
}

interface RelationRow {
  id: string;
  tags: Tags;
  members: Member[];
}

interface MemberWayRow {
  role: string;
  attributes: PackedWay;
  coordinates: [lon: number, lat: number][];
}

/** Leaves out a way that the extract lacks in whole or in part. */
async function readWays(database: Database, members: Member[]): Promise<MemberWay[]> {
  const { rows } = await database.query<MemberWayRow>(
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

/**
 * Returns one box per `WAYS_PER_BOX` ways, since the bounds of a long route hold too many
 * landmarks.
 */
function listLandmarkBoxes(ways: readonly MemberWay[]): Bounds[] {
  return Array.from({ length: Math.ceil(ways.length / WAYS_PER_BOX) }, (_, index) => {
    const boxWays = ways.slice(index * WAYS_PER_BOX, (index + 1) * WAYS_PER_BOX);
    return expandBounds(getBounds(boxWays.flatMap(({ line }) => line)), MAX_LANDMARK_DISTANCE_M);
  });
}

/** Replaces each relation by its main ways. Resolves to `undefined` if the extract lacks one. */
async function flattenMembers(
  database: Database,
  members: readonly Member[],
  depth = 0,
): Promise<Member[] | undefined> {
  if (depth > MAX_NESTING_DEPTH) return undefined;
  const groups: Member[][] = [];
  for (const member of members.filter(({ role }) => MAIN_ROLES.includes(role))) {
    if (member.type === 'w') {
      groups.push([member]);
      continue;
    }
    const { rows } = await database.query<Pick<RelationRow, 'members'>>(
      'SELECT members FROM tour_relations WHERE relation_id = $1',
      [member.ref],
    );
    const wayMembers =
      rows.length > 0 && (await flattenMembers(database, rows[0].members, depth + 1));
    if (!wayMembers) return undefined;
    groups.push(wayMembers);
  }
  return groups.flat();
}

/** Yields the outdoor routes that have a name, a number or named ends, and all pistes. */
async function* readRelationRows(database: Database): AsyncGenerator<RelationRow> {
  for (let lastId: string | null = null; ;) {
    const { rows }: { rows: RelationRow[] } = await database.query<RelationRow>(
      `SELECT relation_id AS id, tags, members FROM tour_relations
       WHERE ($1::bigint IS NULL OR relation_id > $1) AND tags ->> 'route' = ANY($2)
         AND (tags ?| '{name, piste:name, ref}' OR tags ?& '{from, to}'
           OR tags ->> 'piste:type' IN ('skitour', 'nordic'))
       ORDER BY relation_id LIMIT $3`,
      [lastId, ROUTE_VALUES, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    lastId = rows[rows.length - 1].id;
    yield* rows;
  }
}

/** Yields the ski routes, Nordic trails and via ferratas that no relation of their kind holds. */
async function* readWayGroupRows(database: Database): AsyncGenerator<RelationRow> {
  const { rows } = await database.query<RelationRow>(
    `WITH members AS MATERIALIZED ( -- Inlined, each member would carry all tags of its relation.
       SELECT (member ->> 'ref')::bigint AS way_id, tags ->> 'name' AS name,
         tags ->> 'route' IN ('piste', 'ski', 'via_ferrata')
           AND coalesce(tags ->> 'piste:type' IN ('skitour', 'nordic'), true) AS is_same_kind
       FROM tour_relations, jsonb_array_elements(members) member
       WHERE member ->> 'type' = 'w'
     ), ways AS (
       SELECT way_id, route_tags,
         ST_ClusterDBSCAN(geom, $1, 1) OVER (PARTITION BY route_tags) AS cluster_index
       FROM tour_ways
       WHERE route_tags IS NOT NULL
         AND NOT EXISTS (SELECT FROM members WHERE members.way_id = tour_ways.way_id
           AND (is_same_kind OR name = route_tags ->> 'name'))
     )
     SELECT 'w' || min(way_id) AS id, route_tags AS tags,
       json_agg(json_build_object('type', 'w', 'ref', way_id, 'role', '') ORDER BY way_id) AS members
     FROM ways GROUP BY route_tags, cluster_index ORDER BY id`,
    [MAX_WAY_GAP_DEG],
  );
  yield* rows;
}

/** Yields each outdoor route whose main ways are all in the extract. */
export async function* readMappedRoutes(database: Database): AsyncGenerator<RouteRelation> {
  for (const readRows of [readRelationRows, readWayGroupRows]) {
    for await (const { id, tags, members } of readRows(database)) {
      const wayMembers = (await flattenMembers(database, members)) ?? [];
      const ways = await readWays(database, wayMembers);
      if (ways.length === 0 || ways.length < wayMembers.length) continue;
      yield { id, tags, ways, landmarks: await readLandmarks(database, listLandmarkBoxes(ways)) };
    }
  }
}
