import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import { intersectsBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds } from '@forcella/core/geometry/tiles';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { HeightSource } from '../terrain/heightSource';
import { selectAutomaticDownloads, sortByLatestUpdate } from '../tiles/meteredLimit';
import type { TileStore } from '../tiles/tileStore';
import type { StoredSummary } from './routeDocuments';
import type { RouteStore } from './routeStore';

interface Dependencies {
  services: Pick<Services, 'connectivity' | 'errorLog' | 'meteredConnection'>;
  routes: RouteStore;
  heights: Pick<HeightSource, 'fillElevations'>;
  tileStore: Pick<TileStore, 'watchTileChanges'>;
}

/** Format version 1 stored no coverage, but a track with no elevations has no climb at all. */
function mayLackElevations({ elevationCoverage, ascentM, descentM }: StoredSummary): boolean {
  return elevationCoverage ? elevationCoverage !== 'complete' : ascentM + descentM === 0;
}

/**
 * Completes saved routes with terrain heights in the background: when a route is loaded or saved,
 * when the connection returns, and when one of its height or path tiles arrives.
 */
export function createElevationRepair({ services, routes, heights, tileStore }: Dependencies) {
  const queue = createSerialQueue();
  const waitingIds = new Set<string>();
  const seenRevisions = new Map<string, number>();

  async function fillRoute(routeId: string): Promise<void> {
    waitingIds.delete(routeId);
    const result = await routes.getRoute(routeId);
    if (result.status !== 'found') return;
    const route = result.value;
    if (getElevationCoverage(route.track) === 'complete') return;
    const track = await heights.fillElevations(route.track, { needsPathTiles: true });
    if (track !== route.track || !route.elevationCoverage) await routes.replaceTrack(route, track);
  }

  function requestRepair(routeId: string): void {
    if (waitingIds.has(routeId)) return;
    waitingIds.add(routeId);
    void services.errorLog.runBestEffort('routes.fillElevations', () =>
      queue.enqueue('elevations', () => fillRoute(routeId)),
    );
  }

  function listIncompleteRoutes(): StoredSummary[] {
    const latestFirst = sortByLatestUpdate(routes.getState().summaries);
    const isMetered = services.meteredConnection.getState();
    return selectAutomaticDownloads(latestFirst, isMetered).filter(mayLackElevations);
  }

  function repairWhileOnline(): void {
    if (!services.connectivity.getState()) return;
    for (const { id } of listIncompleteRoutes()) requestRepair(id);
  }

  routes.subscribe(() => {
    for (const { id, contentRevision } of listIncompleteRoutes()) {
      if (seenRevisions.get(id) !== contentRevision) requestRepair(id);
      seenRevisions.set(id, contentRevision);
    }
  });
  services.connectivity.subscribe(repairWhileOnline);
  services.meteredConnection.subscribe(repairWhileOnline);
  tileStore.watchTileChanges(({ kind, address }) => {
    if (kind === 'places') return;
    for (const { id, bounds } of listIncompleteRoutes()) {
      if (intersectsBounds(bounds, getTileBounds(address))) requestRepair(id);
    }
  });

  return { requestRepair };
}
