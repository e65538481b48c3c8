import type { FilteredFix } from '../location/locationFilter';

/** At climbing pace a sensor alternates between the true speed and 0. A longer dropout is a halt. */
const MAX_DROPOUT_SEC = 8;
/** A halt also takes more readings than this, since they can be some seconds apart. */
const MAX_DROPOUT_COUNT = 2;
const MIN_WALKING_SPEED_MPS = 0.2;
/** Below this speed, some sensors report 0 for longer. Such a gap cannot be told from a halt. */
const MAX_CLIMBING_SPEED_MPS = 0.65;
/** The speed is intermittent when a run of readings and the gap after it are both shorter than this. */
const MIN_RUN_SEC = 75;

/**
 * Returns a function that adds a fix and returns the distance that its sensor speed confirms. A
 * dropout counts only once the speed is back, so that a halt adds nothing. It returns `null` while
 * the sensor measures no movement, and for an intermittent speed, which tells less than the positions.
 */
export function createSensorOdometer() {
  let measuredAtSec = -Infinity;
  let dropoutCount = Infinity;
  /** Since `measuredAtSec`: the distance of the readings, and the time with a reading of 0 or none. */
  let pendingM = 0;
  let pendingSec = 0;
  let runStartedAtSec = -Infinity;
  let isIntermittent = false;

  function startRun(timeSec: number, speedMps: number): void {
    isIntermittent =
      speedMps < MAX_CLIMBING_SPEED_MPS &&
      timeSec - measuredAtSec < MIN_RUN_SEC &&
      measuredAtSec - runStartedAtSec < MIN_RUN_SEC;
    runStartedAtSec = timeSec;
    pendingM = pendingSec = 0;
  }

  return function updateOdometer({ fix, motion, timeSec }: FilteredFix, stepSec: number) {
    const speedMps = fix.speedMps ?? 0;
    const isContinued =
      timeSec - measuredAtSec <= MAX_DROPOUT_SEC || dropoutCount < MAX_DROPOUT_COUNT;
    if (!isContinued && motion.kind !== 'measured') return null;
    if (!isContinued) startRun(timeSec, speedMps);
    if (speedMps > 0) pendingM += speedMps * stepSec;
    else pendingSec += stepSec;
    dropoutCount++;
    if (motion.kind !== 'measured' && speedMps < MIN_WALKING_SPEED_MPS)
      return isIntermittent ? null : 0;

    const distanceM = pendingM + speedMps * pendingSec;
    pendingM = pendingSec = dropoutCount = 0;
    measuredAtSec = timeSec;
    isIntermittent &&=
      motion.speedMps < MAX_CLIMBING_SPEED_MPS && timeSec - runStartedAtSec < MIN_RUN_SEC;
    return isIntermittent ? null : distanceM;
  };
}
