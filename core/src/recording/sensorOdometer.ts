import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';

/** At climbing pace a sensor alternates between the true speed and 0. A longer dropout is a gap. */
const MAX_DROPOUT_SEC = 8;
/** A gap also takes more readings than this, since they can be some seconds apart. */
const MAX_DROPOUT_COUNT = 2;
/** In a halt, noise keeps the mean reading below the first speed, and nearly each below the second. */
const MIN_WALKING_SPEED_MPS = 0.21;
const MAX_NOISE_SPEED_MPS = 0.4;
/** A `surplusM` of this much confirms movement. */
const MAX_SURPLUS_M = 0.6;
/** Limits the share of one reading, which can be a spike. */
const MAX_SURPLUS_STEP_M = 0.29;

/**
 * Returns a function that adds a fix and returns the distance that its sensor speed confirms. Slow
 * readings and dropouts count only once movement is confirmed again, so that a halt adds nothing.
 * It returns `null` in a gap, which can be a halt or a long dropout.
 */
export function createSensorOdometer() {
  /** By how much the recent readings exceed `MIN_WALKING_SPEED_MPS` (CUSUM). At 0, a gap begins. */
  let surplusM = 0;
  let isGap = true;
  /** The distance that is not confirmed yet. */
  let pendingM = 0;
  /** The current run of readings of 0 or none. */
  let dropoutSec = 0;
  let dropoutCount = 0;

  return function updateOdometer({ fix, motion }: FilteredFix, stepSec: number): number | null {
    const speedMps = fix.speedMps ?? 0;
    if (speedMps > 0) {
      // A run that reaches both limits is too short for a gap, but more likely a halt than a dropout.
      const isDropout = dropoutSec < MAX_DROPOUT_SEC || dropoutCount < MAX_DROPOUT_COUNT;
      pendingM += speedMps * (surplusM > 0 && isDropout ? stepSec + dropoutSec : stepSec);
      dropoutSec = dropoutCount = 0;
      const isAboveNoise =
        motion.kind === 'measured' &&
        motion.speedMps > MAX_NOISE_SPEED_MPS &&
        speedMps > MAX_NOISE_SPEED_MPS;
      const excessM = (speedMps - MIN_WALKING_SPEED_MPS) * stepSec;
      surplusM += isAboveNoise
        ? MAX_SURPLUS_M
        : clampToRange(excessM, -MAX_SURPLUS_STEP_M, MAX_SURPLUS_STEP_M);
      if (surplusM >= MAX_SURPLUS_M) {
        const distanceM = pendingM;
        surplusM = MAX_SURPLUS_M;
        pendingM = 0;
        isGap = false;
        return distanceM;
      }
    } else {
      dropoutSec += stepSec;
      dropoutCount++;
      if (dropoutSec > MAX_DROPOUT_SEC && dropoutCount > MAX_DROPOUT_COUNT) surplusM = 0;
    }
    if (surplusM <= 0) {
      surplusM = pendingM = 0;
      isGap = true;
    }
    return isGap ? null : 0;
  };
}
