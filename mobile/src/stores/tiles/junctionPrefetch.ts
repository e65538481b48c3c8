import { listJunctionTiles } from '@forcella/core/junctions/tilesAlongTrack';
import type { Track } from '@forcella/core/model/track';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { Observable } from '../observable';
import type { RouteStore } from '../routes/routeStore';
import type { TileStore } from './tileStore';

/**
 * Stores the junction tiles along `track`, so that guidance has them without a signal. Gives up at
 * the first unreachable tile and then resolves to false.
 */
export async function prefetchJunctionTiles(
  tileStore: Pick<TileStore, 'getTile'>,
  track: Track,
): Promise<boolean> {
  for (const address of listJunctionTiles(track)) {
    if (!(await tileStore.getTile('junctions', address))) return false;
  }
  return true;
}

/** Prefetches for each route that is saved or edited, and again when the connection returns. */
export function connectJunctionPrefetch(
  routes: RouteStore,
  tileStore: TileStore,
  connectivity: Observable<boolean>,
): void {
  const { enqueue } = createSerialQueue();
  const pendingRouteIds = new Set<string>();
  let revisionsById: Map<string, number> | undefined;

  async function prefetchPendingRoutes(): Promise<void> {
    for (const id of pendingRouteIds) {
      pendingRouteIds.delete(id);
      const route = await routes.getRoute(id);
      if (route.status !== 'found' || (await prefetchJunctionTiles(tileStore, route.value.track)))
        continue;
      pendingRouteIds.add(id);
      return;
    }
  }

  function schedulePrefetch(): void {
    if (connectivity.getState() && pendingRouteIds.size > 0)
      void enqueue('prefetch', prefetchPendingRoutes);
  }

  routes.subscribe(({ isLoaded, summaries }) => {
    if (!isLoaded) return;
    for (const { id, contentRevision } of summaries) {
      if (revisionsById && revisionsById.get(id) !== contentRevision) pendingRouteIds.add(id);
    }
    revisionsById = new Map(summaries.map(({ id, contentRevision }) => [id, contentRevision]));
    schedulePrefetch();
  });
  connectivity.subscribe(schedulePrefetch);
}
