import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Queryable } from '../../database/database';
import type { Tags } from '../../ways/tags/tags';
import { unpackWay, type PackedWay } from '../../ways/wayTable';
import { decodeCoordinates } from '../../ways/wkb';
import { MAX_LANDMARK_DISTANCE_M } from './landmarks';
import { readLandmarks } from './readLandmarks';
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

export interface RelationRow {
  id: string;
  tags: Tags;
  members: Member[];
}

interface MemberWayRow {
  role: string;
  attributes: PackedWay;
  geometry: Buffer;
}

/** Leaves out a way that the extract lacks in whole or in part. */
async function readWays(database: Queryable, members: Member[]): Promise<MemberWay[]> {
  const { rows } = await database.query<MemberWayRow>(
    `SELECT role, attributes, ST_AsBinary(geometry, 'NDR') AS geometry
     FROM unnest($1::bigint[], $2::text[]) WITH ORDINALITY AS members (way_id, role, index)
     JOIN route_ways USING (way_id)
     ORDER BY index`,
    [members.map(({ ref }) => ref), members.map(({ role }) => role)],
  );
  return rows.map(({ role, attributes, geometry }) => ({
    role,
    attributes: unpackWay(attributes),
    line: decodeCoordinates(geometry),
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
  database: Queryable,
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
      'SELECT members FROM route_relations WHERE relation_id = $1',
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
async function* readRelationRows(database: Queryable): AsyncGenerator<RelationRow[]> {
  for (let lastId: string | null = null; ;) {
    const { rows }: { rows: RelationRow[] } = await database.query<RelationRow>(
      `SELECT relation_id AS id, tags, members FROM route_relations
       WHERE ($1::bigint IS NULL OR relation_id > $1)
         AND (tags ?| '{name, piste:name, ref}' OR tags ?& '{from, to}'
           OR tags ->> 'piste:type' IN ('skitour', 'nordic'))
       ORDER BY relation_id LIMIT $2`,
      [lastId, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    lastId = rows[rows.length - 1].id;
    yield rows;
  }
}

/** Yields the ski routes, Nordic trails and via ferratas that no relation of their kind holds. */
async function* readWayGroupRows(database: Queryable): AsyncGenerator<RelationRow[]> {
  const { rows } = await database.query<RelationRow>(
    `WITH members AS MATERIALIZED ( -- Inlined, each member would carry all tags of its relation.
       SELECT (member ->> 'ref')::bigint AS way_id, tags ->> 'name' AS name,
         tags ->> 'route' IN ('piste', 'ski', 'via_ferrata')
           AND coalesce(tags ->> 'piste:type' IN ('skitour', 'nordic'), true) AS is_same_kind
       FROM route_relations, json_array_elements(members) member
       WHERE member ->> 'type' = 'w'
     ), ways AS (
       SELECT way_id, route_tags,
         ST_ClusterDBSCAN(geom, $1, 1) OVER (PARTITION BY route_tags) AS cluster_index
       FROM tour_ways
       WHERE NOT EXISTS (SELECT FROM members WHERE members.way_id = tour_ways.way_id
           AND (is_same_kind OR name = route_tags ->> 'name'))
     )
     SELECT 'w' || min(way_id) AS id, route_tags AS tags,
       json_agg(json_build_object('type', 'w', 'ref', way_id, 'role', '') ORDER BY way_id) AS members
     FROM ways GROUP BY route_tags, cluster_index ORDER BY id`,
    [MAX_WAY_GAP_DEG],
  );
  while (rows.length > 0) yield rows.splice(0, BATCH_SIZE);
}

/** Yields the region's mapped routes in batches for `readMappedRoutes`. */
export async function* readRouteBatches(database: Queryable): AsyncGenerator<RelationRow[]> {
  yield* readRelationRows(database);
  yield* readWayGroupRows(database);
}

/** Yields each route of `rows` whose main ways are all in the extract. */
export async function* readMappedRoutes(
  database: Queryable,
  rows: readonly RelationRow[],
): AsyncGenerator<RouteRelation> {
  for (const { id, tags, members } of rows) {
    const wayMembers = (await flattenMembers(database, members)) ?? [];
    const ways = await readWays(database, wayMembers);
    if (ways.length === 0 || ways.length < wayMembers.length) continue;
    yield { id, tags, ways, landmarks: await readLandmarks(database, listLandmarkBoxes(ways)) };
  }
}
