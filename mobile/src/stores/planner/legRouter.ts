import { containsCoordinate } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { RegionDefinition } from '@forcella/core/offline/regionDefinition';
import { copyCoordinate, isRoutingError, type RoutingFailure } from '@forcella/core/planner/plan';
import { routeOnTiles } from '@forcella/core/planner/routeOnTiles';
import type { RoutedLeg } from '@forcella/core/planner/routingResult';
import type { LegQuery } from '@forcella/core/routing/findLeg';
import pLimit from 'p-limit';
import type { HttpClient } from '../../api/httpClient';
import { requestRoute } from '../../api/requestRoute';
import type { Services } from '../../services/services';
import type { DeviceRouter } from '../routing/router';

export interface LegRouterDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  http: HttpClient;
  router: DeviceRouter;
  /** Returns the downloaded regions that the user may use. */
  listOfflineRegions: () => readonly Pick<RegionDefinition, 'bounds'>[];
}

export interface LegRouter {
  /** Whether the phone is online, or has a downloaded region and each of `points` lies in one. */
  canRoute: (points: readonly Coordinate[]) => boolean;
  /**
   * Requests the leg from the server and, with no response, routes it on stored tiles. Never
   * rejects.
   */
  routeLeg: (query: LegQuery, signal: AbortSignal) => Promise<RoutedLeg | RoutingFailure>;
}

export function createLegRouter({
  services,
  http,
  router,
  listOfflineRegions,
}: LegRouterDependencies): LegRouter {
  const { connectivity, errorLog } = services;
  /** Each search holds its own graph in memory. */
  const runExclusively = pLimit(1);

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
      const result: RoutedLeg | RoutingFailure = connectivity.getState()
        ? await requestRoute(http, { ...query.rules, waypoints }, signal)
        : { code: 'deferred' };
      if ('track' in result || isRoutingError(result) || !isDownloaded(waypoints)) return result;
      const runSearch = () =>
        router.runSearch((graph) => routeOnTiles(graph, query), { isStoredOnly: true, signal });
      return (
        (await errorLog.runBestEffort('planner.routeOnTiles', () => runExclusively(runSearch))) ??
        result
      );
    },
  };
}
