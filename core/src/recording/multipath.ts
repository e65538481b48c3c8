import type { FilteredFix } from '../location/locationFilter';
import { MAX_ERROR_PER_ACCURACY } from '../location/outlierGate';
import { clampToRange } from '../math/clampToRange';
import { smoothValue } from '../math/lowPass';

/** 1,800 m an hour, up or down. */
const MAX_WALKING_RATE_MPS = 0.5;
/** Horizontal speed beyond this allows a multiple as vertical speed, as on scree or in a cable car. */
const WALKING_SPEED_MPS = 1;
const VERTICAL_SPEED_FACTOR = 2;
/** An excess rate that lasts longer than this is real, such as an abseil. */
const CATCH_UP_SEC = 120;
/** A gorge that has reflected the signal will do so again, so the estimate decays this slowly. */
const DECAY_SEC = 1200;

/**
 * Returns a function that adds a median altitude and returns the recent error from reflected
 * signals, in metres: the larger of the height that no user can have covered, and the rise of
 * `altitudeAccuracyM`.
 */
export function createMultipathEstimator() {
  let lastAltitudeM: number | undefined;
  /** The altitude minus the nearest one that the user can have reached. */
  let excessM = 0;
  let meanAccuracyM = 0;
  let averagedSec = 0;
  let multipathM = 0;

  /** Phones scale `accuracyM` differently, so only its rise above the mean so far counts. */
  function updateAccuracyRise(accuracyM: number, stepSec: number): number {
    meanAccuracyM = smoothValue(meanAccuracyM, accuracyM, stepSec, averagedSec);
    averagedSec += stepSec;
    return accuracyM - meanAccuracyM;
  }

  return function updateMultipath(
    altitudeM: number,
    { fix, motion }: FilteredFix,
    stepSec: number,
  ) {
    const maxChangeM =
      stepSec *
      Math.max(MAX_WALKING_RATE_MPS, VERTICAL_SPEED_FACTOR * (motion.speedMps - WALKING_SPEED_MPS));
    excessM = smoothValue(excessM, 0, stepSec, CATCH_UP_SEC);
    excessM += altitudeM - (lastAltitudeM ?? altitudeM);
    excessM -= clampToRange(excessM, -maxChangeM, maxChangeM);
    lastAltitudeM = altitudeM;
    multipathM = Math.max(smoothValue(multipathM, 0, stepSec, DECAY_SEC), Math.abs(excessM));
    if (fix.altitudeAccuracyM === undefined) return multipathM;
    const riseM = updateAccuracyRise(fix.altitudeAccuracyM, stepSec);
    multipathM = Math.max(multipathM, MAX_ERROR_PER_ACCURACY * riseM);
    return multipathM;
  };
}
