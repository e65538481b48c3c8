import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';

/** At climbing pace a sensor alternates between the true speed and 0. A longer dropout is a gap. */
const MAX_DROPOUT_SEC = 8;
/** A gap also takes more readings than this, since they can be some seconds apart. */
const MAX_DROPOUT_COUNT = 2;
const MIN_WALKING_SPEED_MPS = 0.2;
/** The location filter can take slow switchbacks for a rest. A `departureM` of this much overrules it. */
const MIN_DEPARTURE_M = 1.5;
/** Limits the share of one reading, which can be a spike. */
const MAX_DEPARTURE_STEP_M = 0.4;

/**
 * Returns a function that adds a fix and returns the distance that its sensor speed confirms. A
 * dropout counts only once the speed is back, so that a halt adds nothing. It returns `null` in a
 * gap, which can be a halt or a long dropout.
 */
export function createSensorOdometer() {
  let measuredAtSec = -Infinity;
  let dropoutCount = Infinity;
  /** Since `measuredAtSec`: the distance of the readings, and the time with a reading of 0 or none. */
  let pendingM = 0;
  let pendingSec = 0;
  /** In a gap: by how much the recent readings exceed the distance at `MIN_WALKING_SPEED_MPS`. */
  let departureM = 0;

  function addDepartureReading(speedMps: number, stepSec: number): void {
    const excessM = (speedMps - MIN_WALKING_SPEED_MPS) * stepSec;
    departureM += clampToRange(excessM, -departureM, MAX_DEPARTURE_STEP_M);
    pendingM = departureM > 0 ? pendingM + speedMps * stepSec : 0;
  }

  return function updateOdometer({ fix, motion, timeSec }: FilteredFix, stepSec: number) {
    const speedMps = fix.speedMps ?? 0;
    const isMeasured = motion.kind === 'measured';
    if (timeSec - measuredAtSec > MAX_DROPOUT_SEC && dropoutCount >= MAX_DROPOUT_COUNT) {
      if (departureM === 0) pendingM = pendingSec = 0;
      if (speedMps > 0 || departureM > 0) addDepartureReading(speedMps, stepSec);
      if (!isMeasured && departureM < MIN_DEPARTURE_M) return null;
    } else {
      if (speedMps > 0) pendingM += speedMps * stepSec;
      else pendingSec += stepSec;
      dropoutCount++;
      if (!isMeasured && speedMps < MIN_WALKING_SPEED_MPS) return 0;
    }

    const distanceM = pendingM + speedMps * pendingSec;
    pendingM = pendingSec = dropoutCount = departureM = 0;
    measuredAtSec = timeSec;
    return distanceM;
  };
}
