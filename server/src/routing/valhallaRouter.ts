import { getDistanceM, interpolateCoordinate } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import type { Way } from '@forcella/core/ways/way';
import pLimit from 'p-limit';
import type { Queryable } from '../database/database';
import type { LegRequest, LegResult, Router } from './router';
import { isAllowedInAnyDirection, snapToAllowedWay } from './snapToAllowedWay';
import { MAX_EXCLUDED_POINT_COUNT } from './valhallaConfig';
import { openValhallaSearch, type SearchRequest } from './valhallaSearch';
import { readWayIndex } from './wayIndex';

/** Valhalla runs on libuv's four threads, which file reads and compression need too. */
const MAX_CONCURRENT_SEARCHES = 2;
/** Each search rules out every closed edge that the previous one took. */
const MAX_DETOUR_SEARCH_COUNT = 25;

/** Returns the middle of the longest segment, which is the point least likely to be on another way. */
function findInnerPoint(line: Coordinate[]): Coordinate {
  const lengthsM = line.slice(1).map((point, index) => getDistanceM(line[index], point));
  const index = lengthsM.indexOf(Math.max(...lengthsM));
  return interpolateCoordinate(line[index], line[index + 1], 0.5);
}

/**
 * The graphs know no dates, and Valhalla ignores the limit when it moves an end onto a way. So each
 * path is checked against the rules, and one that breaks them is searched again from allowed ends.
 */
export async function openValhallaRouter(
  importDirectory: string,
  database: Queryable,
): Promise<Router> {
  const searchGraph = await openValhallaSearch(importDirectory);
  const getWay = await readWayIndex(importDirectory);
  const limitConcurrency = pLimit(MAX_CONCURRENT_SEARCHES);

  async function findCheckedPath(request: SearchRequest) {
    const path = await limitConcurrency(searchGraph, request);
    if (!path) return undefined;
    const { line, edges } = path;
    const ways: Way[] = [];
    const forbiddenPoints: Coordinate[] = [];
    for (const { graphWayId, startIndex, endIndex } of edges) {
      const way = getWay(graphWayId);
      while (ways.length < endIndex) ways.push(way);
      if (!isAllowedInAnyDirection(way, request.rules))
        forbiddenPoints.push(findInnerPoint(line.slice(startIndex, endIndex + 1)));
    }
    return { leg: { line, ways }, forbiddenPoints };
  }

  async function findDetour({ rules, ...ends }: LegRequest): Promise<LegResult> {
    const [from, to] = await Promise.all(
      [ends.from, ends.to].map((end) => snapToAllowedWay(database, end, rules)),
    );
    if (!from || !to) return { status: 'noPathNearby', end: from ? 'to' : 'from' };
    const excludedPoints: Coordinate[] = [];
    for (let searchCount = 0; searchCount < MAX_DETOUR_SEARCH_COUNT; searchCount++) {
      const path = await findCheckedPath({ rules, from, to, isSnapped: true, excludedPoints });
      if (path?.forbiddenPoints.length === 0) return { status: 'found', ...path.leg };
      if (!path || excludedPoints.push(...path.forbiddenPoints) > MAX_EXCLUDED_POINT_COUNT) break;
    }
    return { status: 'noConnection' };
  }

  return {
    async findLeg(request) {
      const path = await findCheckedPath(request);
      if (path?.forbiddenPoints.length === 0)
        return { status: 'found', ...path.leg, isSameWithoutDate: true };
      return findDetour(request);
    },
  };
}
