import { MAX_LEG_DISTANCE_M } from '@forcella/core/api/route';
import { containsCoordinate } from '@forcella/core/geometry/bounds';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { copyCoordinate, isRefusal, type RoutingFailure } from '@forcella/core/planner/plan';
import type { RoutedLeg } from '@forcella/core/planner/routingResult';
import { findLeg, type LegQuery } from '@forcella/core/routing/findLeg';
import type { PathFailure } from '@forcella/core/routing/pathQuery';
import { createPathTrack } from '@forcella/core/routing/pathTrack';
import type { TileGraph } from '@forcella/core/routing/tileGraph';
import type { TileTask } from '@forcella/core/routing/tileTask';
import { measureGrades } from '@forcella/core/ways/lineGrades';
import pLimit from 'p-limit';
import type { HttpClient } from '../../api/httpClient';
import { requestRoute } from '../../api/requestRoute';
import type { Services } from '../../services/services';
import type { Router } from '../routing/router';

export interface LegRouterDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  http: HttpClient;
  router: Router;
  /** Returns the downloaded regions that the user may use. */
  listOfflineRegions: () => readonly Pick<RegionDefinition, 'bounds'>[];
}

export interface LegRouter {
  /** Whether the phone is online, or has a downloaded region and each of `points` lies in one. */
  canRoute: (points: readonly Coordinate[]) => boolean;
  /** Asks the server, and the phone's router if the server gives no answer. Never rejects. */
  routeLeg: (query: LegQuery, signal: AbortSignal) => Promise<RoutedLeg | RoutingFailure>;
}

function convertFailure(failure: PathFailure): RoutingFailure {
  if (failure.status === 'noPathNearby')
    return { code: 'noPathNearby', waypointIndex: failure.end === 'from' ? 0 : 1 };
  return failure.status === 'noWay'
    ? { code: 'noConnection', waypointIndex: 1 }
    : { code: 'notFoundOffline' };
}

function* routeOnPhone(graph: TileGraph, query: LegQuery): TileTask<RoutedLeg | RoutingFailure> {
  const { profile } = query.rules;
  if (getDistanceM(query.from, query.to) > MAX_LEG_DISTANCE_M[profile])
    return { code: 'legTooLong', waypointIndex: 1 };
  const result = yield* findLeg(graph, { ...query, acceptsUnknownAccess: true });
  if (result.status !== 'found') return convertFailure(result);
  const { line, ways, hasUnknownAccess } = result.path;
  const { gradeDistancesM } = measureGrades(line, ways, profile);
  return { track: yield* createPathTrack(graph, result.path), gradeDistancesM, hasUnknownAccess };
}

export function createLegRouter({
  services,
  http,
  router,
  listOfflineRegions,
}: LegRouterDependencies): LegRouter {
  const { connectivity, errorLog } = services;
  /** Each search holds its own graph in memory. */
  const runAlone = pLimit(1);

  function isDownloaded(points: readonly Coordinate[]): boolean {
    const regions = listOfflineRegions();
    const isCovered = (point: Coordinate) =>
      regions.some(({ bounds }) => containsCoordinate(bounds, point));
    return regions.length > 0 && points.every(isCovered);
  }

  return {
    canRoute: (points) => connectivity.getState() || isDownloaded(points),
    async routeLeg(query, signal) {
      const waypoints = [query.from, query.to].map(copyCoordinate);
      const answer: RoutedLeg | RoutingFailure = connectivity.getState()
        ? await requestRoute(http, { ...query.rules, waypoints }, signal)
        : { code: 'deferred' };
      if ('track' in answer || isRefusal(answer) || !isDownloaded(waypoints)) return answer;
      const runSearch = () =>
        router.runSearch((graph) => routeOnPhone(graph, query), { isStoredOnly: true, signal });
      return (
        (await errorLog.runBestEffort('planner.routeOnPhone', () => runAlone(runSearch))) ?? answer
      );
    },
  };
}
