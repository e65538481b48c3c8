import { createTrackSections, type TrackSection } from '@forcella/core/geometry/trackSections';
import { createObservable, type Observable } from '../../events/observable';
import { runInSlices } from '../../tasks/runInSlices';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { StoredSummary } from '../routes/routeDocuments';
import type { RouteStore } from '../routes/routeStore';

export interface VisibleRoute extends Pick<StoredSummary, 'id' | 'trackHash'> {
  sections: TrackSection[];
}

/** The lines of the routes that the user shows on the map. Each track is read once. */
export function createVisibleRouteStore(routes: RouteStore): Observable<readonly VisibleRoute[]> {
  const { getState, setState, subscribe } = createObservable<readonly VisibleRoute[]>([]);
  const { enqueue } = createSerialQueue();

  async function loadRoute({ id, trackHash }: StoredSummary): Promise<VisibleRoute> {
    const result = await routes.getRoute(id);
    const track = result.status === 'found' ? result.value.track : [];
    return { id, trackHash, sections: await runInSlices(createTrackSections(track)) };
  }

  async function loadVisibleRoutes(): Promise<void> {
    const previousRoutes = getState();
    const previousById = new Map(previousRoutes.map((route) => [route.id, route]));
    const nextRoutes: VisibleRoute[] = [];
    for (const summary of routes.getState().summaries.filter((route) => route.isVisibleOnMap)) {
      const previous = previousById.get(summary.id);
      // A route with no sections was unreadable.
      const isCurrent = previous?.trackHash === summary.trackHash && previous.sections.length > 0;
      nextRoutes.push(isCurrent ? previous : await loadRoute(summary));
    }
    const isUnchanged =
      nextRoutes.length === previousRoutes.length &&
      nextRoutes.every((route, index) => route === previousRoutes[index]);
    if (!isUnchanged) setState(nextRoutes);
  }

  routes.subscribe(() => void enqueue('routes', loadVisibleRoutes));
  return { getState, subscribe };
}
