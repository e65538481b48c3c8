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

/** The latest run of fixes that all lie on one spot. */
export interface Dwell {
  /** Their mean position. */
  center: Coordinate;
  durationSec: number;
  /** Whether the run is too long for a user who walks, and the last fixes show no departure. */
  isRest: boolean;
  /** For how long every fix has contradicted `isRest`. */
  pendingChangeSec: number;
}

export function createDwell({ lat, lon }: Fix): Dwell {
  return { center: { lat, lon }, durationSec: 0, isRest: false, pendingChangeSec: 0 };
}

/** Adds `fix` to the dwell, or starts a new one if the user has moved on. `stepSec` is positive. */
export function updateDwell(previous: Dwell, fix: Fix, stepSec: number): Dwell {
  const radiusM = Math.max(MIN_RADIUS_M, fix.accuracyM * RADIUS_PER_ACCURACY);
  const durationSec = previous.durationSec + stepSec;
  const isLong = previous.durationSec >= radiusM / MIN_WALKING_SPEED_MPS;
  const offsetM = getDistanceM(previous.center, fix);
  if (offsetM > (isLong ? radiusM * REST_EXIT_FACTOR : radiusM)) return createDwell(fix);
  const isStill = offsetM <= radiusM && (fix.speedMps ?? 0) < MAX_SENSOR_SPEED_MPS;
  const pendingChangeSec = isStill === previous.isRest ? 0 : previous.pendingChangeSec + stepSec;
  const isRest = previous.isRest
    ? pendingChangeSec < REST_END_DELAY_SEC
    : isLong && pendingChangeSec >= REST_START_DELAY_SEC;
  return {
    center: interpolateCoordinate(previous.center, fix, stepSec / durationSec),
    durationSec,
    isRest,
    pendingChangeSec: isRest === previous.isRest ? pendingChangeSec : 0,
  };
}
