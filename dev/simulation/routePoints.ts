import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import type { TrackPoint } from '@forcella/core/model/track';
import {
  getCoordinateAt,
  getElevationMAt,
  type RouteIndex,
} from '@forcella/core/route-index/routeIndex';

export function getTrackPointAt(routeIndex: RouteIndex, distanceAlongM: number): TrackPoint {
  const ele = getElevationMAt(routeIndex, distanceAlongM) ?? undefined;
  return { ...getCoordinateAt(routeIndex, distanceAlongM), ele };
}

/** The result keeps the elevation of `start`. */
export function offsetTrackPoint(
  start: TrackPoint,
  bearingDeg: number,
  distanceM: number,
): TrackPoint {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const [eastM, northM] = [Math.sin(bearingRad) * distanceM, Math.cos(bearingRad) * distanceM];
  return { ...start, ...offsetCoordinate(start, eastM, northM) };
}
