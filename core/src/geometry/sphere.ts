import type { Coordinate } from '../model/track';
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from './angles';

// Hermes looks up `Math` and its method at each call.
const { asin, atan2, cos, min, sin, sqrt } = Math;

export const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latCosineProduct = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine)));
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const lonDeltaRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = sin(lonDeltaRad) * cos(toLatRad);
  const north =
    cos(fromLatRad) * sin(toLatRad) - sin(fromLatRad) * cos(toLatRad) * cos(lonDeltaRad);
  return normalizeBearingDeg(atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Moves `origin` on its tangent plane. Meant for offsets of up to some tens of kilometres. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: origin.lon + eastM / (METERS_PER_DEGREE * cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** Interpolates linearly between two nearby coordinates. `fraction` 0 is `from`, 1 is `to`. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
