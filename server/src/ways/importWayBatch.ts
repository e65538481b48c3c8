import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import type { Way } from '@forcella/core/ways/way';
import type { ClientConfig } from 'pg';
import type { Queryable } from '../database/database';
import { copyRows } from '../import/copyRows';
import { withWorkerConnection } from '../import/workerConnection';
import { classifyWay, findWayKind } from './classifyWay';
import { createMapWayRows, type RankedRoute } from './mapWays';
import { cutAtObstacles } from './obstacles';
import { parseWay, type OsmWay } from './osmWay';
import type { Tags } from './tags/tags';
import { createWayRow, MIN_ADDED_NODE_ID, packWay } from './wayTable';
import { encodeCoordinates } from './wkb';

/** A way has at most 2,000 nodes, and an obstacle on a node adds two sections. */
const MAX_SECTIONS_PER_WAY = 2 ** 12;

/** Has an entry for each member of an outdoor route, which lists its signposted routes. */
async function readRoutes(
  database: Queryable,
  ways: OsmWay[],
): Promise<Map<number, RankedRoute[]>> {
  const { rows } = await database.query<{ id: string; routes: RankedRoute[] | null }>(
    `SELECT way_id AS id, json_strip_nulls(json_agg(
       json_build_object('activity', activity, 'rank', rank, 'ref', ref,
         'caiScale', cai_scale, 'hasViaFerrata', has_via_ferrata) ORDER BY rank, ref
     ) FILTER (WHERE activity IS NOT NULL)) AS routes
     FROM way_route_members WHERE way_id = ANY($1) GROUP BY way_id`,
    [`{${ways.map(({ id }) => id).join()}}`],
  );
  return new Map(rows.map(({ id, routes }) => [Number(id), routes ?? []]));
}

async function readObstacleTags(database: Queryable, ways: OsmWay[]): Promise<Map<number, Tags>> {
  const idLists = ways.flatMap(({ parts }) => parts.map((nodes) => nodes.map(({ id }) => id)));
  const { rows } = await database.query<{ id: string; tags: Tags }>(
    'SELECT node_id AS id, tags FROM unnest($1::int8[]) node_id JOIN way_obstacles USING (node_id)',
    [`{${idLists.join()}}`],
  );
  return new Map(rows.map(({ id, tags }) => [Number(id), tags]));
}

/** The ids of sections and added nodes derive from the way's, so threads share no counter. */
function createSectionRows({ id, tags, parts }: OsmWay, way: Way, obstacleTags: Map<number, Tags>) {
  if (!findWayKind(tags)) return [];
  const firstSectionId = id * MAX_SECTIONS_PER_WAY;
  let nextNodeId = MIN_ADDED_NODE_ID + firstSectionId;
  return parts
    .flatMap((nodes) => cutAtObstacles({ way, nodes }, obstacleTags, () => nextNodeId++))
    .map((section, index) => createWayRow(firstSectionId + index, section));
}

function createRouteWayRows({ id, tags, parts, isComplete }: OsmWay, way: Way, isMember: boolean) {
  const { 'piste:type': pisteType, 'piste:difficulty': pisteDifficulty } = tags;
  if (!isComplete || !(isMember || pisteType !== undefined || way.isViaFerrata)) return [];
  const attributes = JSON.stringify({ ...packWay(way), pisteType, pisteDifficulty });
  return parts.map((nodes) => ({ way_id: id, attributes, geometry: encodeCoordinates(nodes) }));
}

/** A worker task. `lines` are OPL ways with positions. Resolves to their number. */
export function importWayBatch(config: ClientConfig, lines: string[]): Promise<number> {
  return withWorkerConnection(config, async (connection) => {
    const osmWays = lines.map(parseWay);
    const routesByWayId = await readRoutes(connection, osmWays);
    const obstacleTags = await readObstacleTags(connection, osmWays);
    const rowSets = osmWays.map((osmWay) => {
      const { id, tags, parts } = osmWay;
      const routes = routesByWayId.get(id) ?? [];
      // Only a tunnel's class depends on its length.
      const lengthM = tags.tunnel ? getTrackStatistics(parts.flat()).distanceM : 0;
      const way = classifyWay({ tags, routes, lengthM });
      return {
        sections: createSectionRows(osmWay, way, obstacleTags),
        mapWays: createMapWayRows(osmWay, way, routes),
        routeWays: createRouteWayRows(osmWay, way, routesByWayId.has(id)),
      };
    });
    await copyRows(
      connection,
      'unsorted_ways',
      rowSets.flatMap((rows) => rows.sections),
    );
    await copyRows(
      connection,
      'unsorted_map_ways',
      rowSets.flatMap((rows) => rows.mapWays),
    );
    await copyRows(
      connection,
      'route_ways',
      rowSets.flatMap((rows) => rows.routeWays),
    );
    return osmWays.length;
  });
}
