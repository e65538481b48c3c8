import { join } from 'node:path';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { getHikeGrade, GRADE_LEVELS } from '@forcella/core/ways/difficulty';
import type { Way } from '@forcella/core/ways/way';
import type { Queryable } from '../database/database';
import { runOnce } from '../import/checkpoints';
import type { ImportStep } from '../import/importStep';
import { classifyWay, findWayKind, type MarkedRoute } from './classifyWay';
import { cutAtObstacles } from './obstacles';
import { readOsmWays, type OsmWay } from './readOsmWays';
import type { Tags } from './tags/tags';
import { CREATE_WAY_TABLE, insertWays, MIN_ADDED_NODE_ID, packWay } from './wayTable';

/** Whole OpenStreetMap ways, for the steps that follow. `hike_level` is one of `GRADE_LEVELS`. */
const CREATE_CLASS_TABLE =
  'CREATE TABLE way_classes (way_id int8 NOT NULL, attributes jsonb NOT NULL, hike_level int2)';

/** Per byte of the extract. */
const TEMPORARY_FILE_RATIO = 3;

interface ClassifiedWay extends OsmWay {
  way: Way;
}

async function classifyWays(database: Queryable, osmWays: OsmWay[]): Promise<ClassifiedWay[]> {
  const { rows } = await database.query<{ id: string; routes: MarkedRoute[] }>(
    `SELECT way_id AS id, json_strip_nulls(json_agg(
       json_build_object(
         'activity', activity, 'ref', ref, 'caiScale', cai_scale, 'hasViaFerrata', has_via_ferrata
       ) ORDER BY rank, ref
     )) AS routes
     FROM way_route_members WHERE way_id = ANY($1) GROUP BY way_id`,
    [osmWays.map(({ id }) => id)],
  );
  const routesByWayId = new Map(rows.map(({ id, routes }) => [Number(id), routes]));
  return osmWays.map(({ id, tags, parts }) => {
    const lengthM = getTrackStatistics(parts.flat()).distanceM;
    const routes = routesByWayId.get(id) ?? [];
    return { id, tags, parts, way: classifyWay({ tags, routes, lengthM }) };
  });
}

async function insertClasses(database: Queryable, ways: ClassifiedWay[]): Promise<void> {
  const rows = ways.map(({ id, way }) => {
    const grade = getHikeGrade(way);
    return { way_id: id, attributes: packWay(way), hike_level: grade && GRADE_LEVELS[grade] };
  });
  await database.query(
    'INSERT INTO way_classes SELECT * FROM json_populate_recordset(NULL::way_classes, $1)',
    [JSON.stringify(rows)],
  );
}

async function readObstacleTags(database: Queryable, ways: OsmWay[]): Promise<Map<number, Tags>> {
  const { rows } = await database.query<{ id: string; tags: Tags }>(
    'SELECT node_id AS id, tags FROM way_obstacles WHERE node_id = ANY($1)',
    [ways.flatMap(({ parts }) => parts.flat().map(({ id }) => id))],
  );
  return new Map(rows.map(({ id, tags }) => [Number(id), tags]));
}

async function buildWayTables(
  database: Queryable,
  osmPath: string,
  directory: string,
): Promise<void> {
  await database.query(`${CREATE_WAY_TABLE}; ${CREATE_CLASS_TABLE}`);
  let nextWayId = 1;
  let nextNodeId = MIN_ADDED_NODE_ID;
  for await (const osmWays of readOsmWays(osmPath, join(directory, 'ways'))) {
    const ways = await classifyWays(database, osmWays);
    const obstacleTags = await readObstacleTags(database, osmWays);
    const sections = ways
      .filter(({ tags }) => findWayKind(tags))
      .flatMap(({ way, parts }) => parts.map((nodes) => ({ way, nodes })))
      .flatMap((part) => cutAtObstacles(part, obstacleTags, () => nextNodeId++))
      .map((section) => ({ ...section, id: nextWayId++ }));
    await insertClasses(database, ways);
    await insertWays(database, sections);
  }
  await database.query(`
      ALTER TABLE ways ADD PRIMARY KEY (id);
      CREATE INDEX ways_geometry ON ways USING gist (geometry);
      CLUSTER ways USING ways_geometry;
      ALTER TABLE way_classes ADD PRIMARY KEY (way_id);
      ANALYZE ways, way_classes`);
}

/** Precedes the steps of the base map, the routing graphs and the tours, which read its tables. */
export const wayImportStep: ImportStep = {
  title: 'Classifying ways',
  luaModule: new URL('ways.lua', import.meta.url),
  estimateFileBytes: ({ osmBytes }) => TEMPORARY_FILE_RATIO * osmBytes,
  runStep: ({ database, directory, osmPath }) =>
    runOnce(database, 'ways', (transaction) => buildWayTables(transaction, osmPath, directory)),
  async afterPublish(database) {
    await database.query('DROP TABLE way_classes, way_route_members, way_obstacles');
  },
};
