import {
  isLine,
  type GpxContent,
  type GpxMoment,
  type GpxRoute,
  type GpxWaypoint,
} from './gpxModel';

export interface LinkedMoment {
  moment: GpxMoment;
  /** NaN in the exports of version 1.0, which name no track. */
  routeIndex: number;
  /** What the moment becomes when the file lacks its track. */
  waypoint: GpxWaypoint;
}

/** Returns the route that was being recorded closest to `timestampMs`. */
function findRouteByTime(routes: GpxRoute[], timestampMs: number): GpxRoute | undefined {
  let closestRoute: GpxRoute | undefined;
  let smallestGapMs = Infinity;
  for (const route of routes) {
    const startMs = route.track.at(0)?.timestampMs ?? NaN;
    const endMs = route.track.at(-1)?.timestampMs ?? NaN;
    const gapMs = Math.max(0, startMs - timestampMs, timestampMs - endMs);
    if (!(gapMs < smallestGapMs)) continue;
    closestRoute = route;
    smallestGapMs = gapMs;
  }
  return closestRoute;
}

/** Adds the moments of a Forcella export to their routes in `content`. */
export function attachMoments({ routes, waypoints }: GpxContent, moments: LinkedMoment[]): void {
  const momentsByRoute = new Map<GpxRoute, GpxMoment[]>();
  for (const { moment, routeIndex, waypoint } of moments) {
    const route =
      routeIndex in routes ? routes[routeIndex] : findRouteByTime(routes, moment.timestampMs);
    if (!route || !isLine(route)) waypoints.push(waypoint);
    else if (momentsByRoute.has(route)) momentsByRoute.get(route)?.push(moment);
    else momentsByRoute.set(route, [moment]);
  }
  momentsByRoute.forEach((routeMoments, route) => (route.moments = routeMoments));
}
