import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import type { ClientConfig } from 'pg';
import type { Queryable } from '../database/database';
import { copyRows, formatRow } from '../import/copyRows';
import { withWorkerConnection } from '../import/workerConnection';
import { classifyWay, findWayKind } from './classifyWay';
import { getMapWayValues, type RankedRoute } from './mapWays';
import { cutAtObstacles } from './obstacles';
import { formatIdArrays, parseTags, parseWay, type OsmWay } from './osmWay';
import type { Tags } from './tags/tags';
import { MIN_ADDED_NODE_ID, packWay } from './wayTable';
import { encodeLine } from './wkb';

/** A way has at most 2,000 nodes, and an obstacle on a node adds two sections. */
const MAX_SECTIONS_PER_WAY = 2 ** 12;

type WayClass = ReturnType<typeof createWayClass>;

/** Has an entry for each member of an outdoor route: the JSON list of its signposted routes. */
async function readRoutes(database: Queryable, wayIds: string): Promise<Map<number, string>> {
  const { rows } = await database.query<{ id: string; routes: string | null }>(
    `SELECT way_id AS id, json_strip_nulls(json_agg(
       json_build_object('activity', activity, 'rank', rank, 'ref', ref,
         'caiScale', cai_scale, 'hasViaFerrata', has_via_ferrata) ORDER BY rank, ref
     ) FILTER (WHERE activity IS NOT NULL))::text AS routes
     FROM way_route_members WHERE way_id = ANY($1) GROUP BY way_id`,
    [wayIds],
  );
  return new Map(rows.map(({ id, routes }) => [Number(id), routes ?? '[]']));
}

async function readObstacleTags(database: Queryable, nodeIds: string): Promise<Map<number, Tags>> {
  const { rows } = await database.query<{ id: string; tags: Tags }>(
    'SELECT node_id AS id, tags FROM (SELECT unnest($1::int8[]) AS node_id) nodes JOIN way_obstacles USING (node_id)',
    [nodeIds],
  );
  return new Map(rows.map(({ id, tags }) => [Number(id), tags]));
}

/** Returns the parts of a way's rows that do not depend on its nodes. */
function createWayClass({ tagList, parts }: OsmWay, routesJson: string | undefined) {
  const tags = parseTags(tagList);
  const routes = JSON.parse(routesJson ?? '[]') as RankedRoute[];
  // Only a tunnel's class depends on its length.
  const lengthM = tags.tunnel ? getTrackStatistics(parts.flat()).distanceM : 0;
  const way = classifyWay({ tags, routes, lengthM });
  const attributes = packWay(way);
  const { 'piste:type': pisteType, 'piste:difficulty': pisteDifficulty } = tags;
  const isRouteWay = routesJson !== undefined || pisteType !== undefined || way.isViaFerrata;
  return {
    way,
    networkJson: findWayKind(tags) && JSON.stringify(attributes),
    routeJson: isRouteWay && JSON.stringify({ ...attributes, pisteType, pisteDifficulty }),
    mapValues: getMapWayValues(tags, way, routes),
  };
}

/** The ids of sections and added nodes derive from the way's, so threads share no counter. */
function formatSectionRows(
  { id, parts }: OsmWay,
  { way, networkJson }: WayClass,
  obstacleTags: Map<number, Tags>,
): string[] {
  const firstSectionId = id * MAX_SECTIONS_PER_WAY;
  let nextNodeId = MIN_ADDED_NODE_ID + firstSectionId;
  const rows: string[] = [];
  for (const nodes of parts) {
    const sections = nodes.some((node) => obstacleTags.has(node.id))
      ? cutAtObstacles({ way, nodes }, obstacleTags, () => nextNodeId++)
      : [{ way, nodes }];
    for (const section of sections) {
      const json = section.way === way ? networkJson : JSON.stringify(packWay(section.way));
      const nodeIds = `{${section.nodes.map((node) => node.id).join()}}`;
      const geometry = encodeLine(section.nodes, 4326);
      rows.push(formatRow([firstSectionId + rows.length, json, nodeIds, geometry]));
    }
  }
  return rows;
}

/** Keeps only the formatted rows of each way, because the garbage collector copies live objects. */
function formatRowsByTable(
  lines: string[],
  routesByWayId: Map<number, string>,
  obstacleTags: Map<number, Tags>,
): Record<string, string[]> {
  const classesByKey = new Map<string, WayClass>();
  const [sectionRows, mapRows, routeRows]: string[][] = [[], [], []];
  for (const line of lines) {
    const osmWay = parseWay(line);
    const routesJson = routesByWayId.get(osmWay.id);
    const key = `${osmWay.tagList} ${routesJson ?? ''}`;
    const wayClass = classesByKey.get(key) ?? createWayClass(osmWay, routesJson);
    const { way, networkJson, routeJson, mapValues } = wayClass;
    if (!way.isTunnel) classesByKey.set(key, wayClass);
    if (networkJson) sectionRows.push(...formatSectionRows(osmWay, wayClass, obstacleTags));
    for (const nodes of osmWay.parts) {
      if (mapValues) mapRows.push(formatRow([...mapValues, encodeLine(nodes, 3857)]));
      if (routeJson && osmWay.isComplete)
        routeRows.push(formatRow([osmWay.id, routeJson, encodeLine(nodes, 4326)]));
    }
  }
  return { unsorted_ways: sectionRows, unsorted_map_ways: mapRows, route_ways: routeRows };
}

/** A worker task. `oplText` holds ways with positions. Resolves to their number. */
export function importWayBatch(config: ClientConfig, oplText: string): Promise<number> {
  return withWorkerConnection(config, async (connection) => {
    const lines = oplText.split('\n').filter((line) => line.startsWith('w'));
    const { wayIds, nodeIds } = formatIdArrays(lines);
    const routesByWayId = await readRoutes(connection, wayIds);
    const obstacleTags = await readObstacleTags(connection, nodeIds);
    const rowsByTable = formatRowsByTable(lines, routesByWayId, obstacleTags);
    for (const [table, rows] of Object.entries(rowsByTable))
      await copyRows(connection, table, rows);
    return lines.length;
  });
}
