import { locateValue } from '../math/locateValue';
import type { TrackPoint } from '../model/track';
import { getCoordinateAt, type RouteIndex } from './routeIndex';

/** Returns the route's line from `fromM` to `toM`, with the breaks that lie between them. */
export function sliceRoute(routeIndex: RouteIndex, fromM: number, toM: number): TrackPoint[] {
  const { track, distancesM } = routeIndex;
  return [
    getCoordinateAt(routeIndex, fromM),
    ...track.slice(locateValue(distancesM, fromM).toIndex, locateValue(distancesM, toM).toIndex),
    getCoordinateAt(routeIndex, toM),
  ];
}
