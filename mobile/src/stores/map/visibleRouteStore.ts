import type { Route } from '@forcella/core/model/route';
import { createObservable, type Observable } from '../observable';
import type { RouteStore } from '../routes/routeStore';

/** The routes that the user shows on the map, with their tracks. Each is read once per change. */
export function createVisibleRouteStore(routes: RouteStore): Observable<readonly Route[]> {
  const { getState, setState, subscribe } = createObservable<readonly Route[]>([]);

  async function loadVisibleRoutes(): Promise<void> {
    const { summaries } = routes.getState();
    const visibleRoutes: Route[] = [];
    for (const { id, updatedAtMs } of summaries.filter((summary) => summary.isVisibleOnMap)) {
      const loadedRoute = getState().find(
        (route) => route.id === id && route.updatedAtMs === updatedAtMs,
      );
      const result = loadedRoute
        ? ({ status: 'found', value: loadedRoute } as const)
        : await routes.getRoute(id);
      if (routes.getState().summaries !== summaries) return;
      if (result.status === 'found') visibleRoutes.push(result.value);
    }
    setState(visibleRoutes);
  }

  routes.subscribe(() => void loadVisibleRoutes());
  return { getState, subscribe };
}
