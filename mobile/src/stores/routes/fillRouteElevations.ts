import type { HeightSource } from '../terrain/heightSource';
import type { StoredRoute } from './routeDocuments';
import type { RouteStore } from './routeStore';

interface Dependencies {
  routes: RouteStore;
  heights: Pick<HeightSource, 'fillElevations'>;
}

/**
 * Stores terrain heights for the points that have no elevation. With no signal or a full disk the
 * route stays as it is, and opening it tries again. A recording keeps its measured figures.
 */
export async function fillRouteElevations(
  { routes, heights }: Dependencies,
  route: StoredRoute,
): Promise<void> {
  if (route.type === 'recorded' || route.track.every(({ ele }) => ele !== undefined)) return;
  const track = await heights.fillElevations(route.track);
  if (track !== route.track) await Promise.allSettled([routes.replaceTrack(route, track)]);
}

/** Runs after an import has been stored, so that the import never waits for the network. */
export async function fillImportedElevations(
  dependencies: Dependencies,
  routeIds: readonly string[],
): Promise<void> {
  for (const id of routeIds) {
    const route = await dependencies.routes.getRoute(id);
    if (route.status === 'found') await fillRouteElevations(dependencies, route.value);
  }
}
