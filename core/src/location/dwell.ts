import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';

/** The fixes of a standing user stay within this multiple of their accuracy from their mean. */
const RADIUS_PER_ACCURACY = 2.5;
const MIN_RADIUS_M = 15;
/** A dwell is a rest once it outlasts its radius at this speed. Tight switchbacks are a bit faster. */
const MIN_WALKING_SPEED_MPS = 0.14;
/** A long dwell ends only this many radii away, so that one stray fix does not restart it. */
const REST_EXIT_FACTOR = 1.5;
/** The sensor's speed shows a departure sooner than the positions do. */
const MAX_SENSOR_SPEED_MPS = 0.6;

/** The latest run of fixes that all lie on one spot. */
export interface Dwell {
  /** Their mean position. */
  center: Coordinate;
  durationSec: number;
  /** Whether the run is too long for a user who walks, and the last fix shows no departure. */
  isRest: boolean;
}

export function createDwell({ lat, lon }: Fix): Dwell {
  return { center: { lat, lon }, durationSec: 0, isRest: false };
}

/** Adds `fix` to the dwell, or starts a new one if the user has moved on. `stepSec` is positive. */
export function updateDwell(previous: Dwell, fix: Fix, stepSec: number): Dwell {
  const radiusM = Math.max(MIN_RADIUS_M, fix.accuracyM * RADIUS_PER_ACCURACY);
  const durationSec = previous.durationSec + stepSec;
  const isLong = previous.durationSec >= radiusM / MIN_WALKING_SPEED_MPS;
  const offsetM = getDistanceM(previous.center, fix);
  if (offsetM > (isLong ? radiusM * REST_EXIT_FACTOR : radiusM)) return createDwell(fix);
  return {
    center: interpolateCoordinate(previous.center, fix, stepSec / durationSec),
    durationSec,
    isRest: isLong && offsetM <= radiusM && (fix.speedMps ?? 0) < MAX_SENSOR_SPEED_MPS,
  };
}
