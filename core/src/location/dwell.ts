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
/** A rest starts or resumes only after this time with no sign of a departure. */
const REST_START_DELAY_SEC = 10;
/** Signs of a departure end a rest once they have lasted this long, so that one fix does not. */
const REST_END_DELAY_SEC = 3;

/**
 * Follows the dwell: the latest run of fixes that all lie on one spot. The returned function adds a
 * fix, `stepSec` after the previous one, and returns the dwell's center if it is a rest.
 */
export function createRestDetector(first: Fix) {
  /** The mean position of the dwell's fixes. */
  let center: Coordinate = first;
  let durationSec = 0;
  /** Whether the dwell is too long for a user who walks, and the last fixes show no departure. */
  let isRest = false;
  /** For how long every fix has contradicted `isRest`. */
  let pendingChangeSec = 0;

  return function detectRest(fix: Fix, stepSec: number): Coordinate | null {
    const radiusM = Math.max(MIN_RADIUS_M, fix.accuracyM * RADIUS_PER_ACCURACY);
    const isLong = durationSec >= radiusM / MIN_WALKING_SPEED_MPS;
    const offsetM = getDistanceM(center, fix);
    if (offsetM > (isLong ? radiusM * REST_EXIT_FACTOR : radiusM)) {
      center = fix;
      durationSec = pendingChangeSec = 0;
      isRest = false;
      return null;
    }
    durationSec += stepSec;
    center = interpolateCoordinate(center, fix, stepSec / durationSec);
    const isStill = offsetM <= radiusM && (fix.speedMps ?? 0) < MAX_SENSOR_SPEED_MPS;
    pendingChangeSec = isStill === isRest ? 0 : pendingChangeSec + stepSec;
    const isChangeDue = isRest
      ? pendingChangeSec >= REST_END_DELAY_SEC
      : isLong && pendingChangeSec >= REST_START_DELAY_SEC;
    if (isChangeDue) {
      isRest = !isRest;
      pendingChangeSec = 0;
    }
    return isRest ? center : null;
  };
}
