import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import { smoothValue } from '../math/lowPass';

/** Time in which the autocorrelation of a receiver's error falls to 1/e. */
export const DRIFT_TIME_SEC = 30;
/** Over a shorter step, jitter and rounding would pass for drift, and a receiver's smoothing hide it. */
const MIN_STEP_SEC = 4.5;
/** Over a longer distance, the terrain bends three altitudes more than their error does. */
export const MAX_SPAN_M = 140;
/** Standard deviations, from a barometer to GPS under trees. */
export const MIN_DRIFT_M = 0.4;
export const INITIAL_DRIFT_M = { barometer: 1, gps: 3 };
const MAX_DRIFT_M = 8;
/** A measurement is limited to this multiple of the estimate, so that a sharp peak adds little. */
const MAX_MEASUREMENT_FACTOR = 4;
/** The estimate is a mean over this time. `initialDriftM` has the weight of the shorter one. */
const INITIAL_ESTIMATION_SEC = 20;
const MAX_ESTIMATION_SEC = 400;
/** The squared mean fourth difference of a drift of 1 m after the median, per step of `DRIFT_TIME_SEC`. */
const DIFFERENCE_GAIN = 9.5;

interface Altitude {
  altitudeM: number;
  timeSec: number;
}

/** Returns by how much `third` deviates from a steady climb through the other two. */
function getSecondDifferenceM(first: Altitude, second: Altitude, third: Altitude): number {
  const rateMps = (second.altitudeM - first.altitudeM) / (second.timeSec - first.timeSec);
  return third.altitudeM - second.altitudeM - rateMps * (third.timeSec - second.timeSec);
}

/** Returns a function that adds a median altitude and returns the drift's standard deviation. */
export function createDriftEstimator(initialDriftM: number) {
  let secondLast: Altitude | undefined;
  let last: Altitude | undefined;
  let driftM = initialDriftM;
  let estimatedSec = INITIAL_ESTIMATION_SEC;
  let lastSecondDifferenceM = 0;
  let lastThirdDifferenceM = 0;

  /** Uses the fourth difference of the altitudes, to which rolling terrain adds little. */
  function measureDriftM(secondDifferenceM: number, stepSec: number): number {
    const thirdDifferenceM = secondDifferenceM - lastSecondDifferenceM;
    const fourthDifferenceM = thirdDifferenceM - lastThirdDifferenceM;
    lastSecondDifferenceM = secondDifferenceM;
    lastThirdDifferenceM = thirdDifferenceM;
    return Math.abs(fourthDifferenceM) / Math.sqrt((DIFFERENCE_GAIN * stepSec) / DRIFT_TIME_SEC);
  }

  return function updateDrift(altitudeM: number, { timeSec, motion }: FilteredFix): number {
    const stepSec = last ? timeSec - last.timeSec : Infinity;
    if (stepSec < MIN_STEP_SEC && stepSec * motion.speedMps < MAX_SPAN_M / 4) return driftM;
    const maxSpanSec = Math.min(DRIFT_TIME_SEC, MAX_SPAN_M / motion.speedMps);
    const altitude = { altitudeM, timeSec };
    // Many phones repeat one altitude throughout a halt, which says nothing about its drift.
    const isRepeated = altitudeM === last?.altitudeM;
    if (secondLast && last && !isRepeated && timeSec - secondLast.timeSec <= maxSpanSec) {
      const measuredM = measureDriftM(getSecondDifferenceM(secondLast, last, altitude), stepSec);
      const sampleM = Math.min(MAX_MEASUREMENT_FACTOR * driftM, measuredM);
      const meanM = smoothValue(driftM, sampleM, stepSec, estimatedSec);
      driftM = clampToRange(meanM, MIN_DRIFT_M, MAX_DRIFT_M);
      estimatedSec = Math.min(MAX_ESTIMATION_SEC, estimatedSec + stepSec);
    }
    secondLast = last;
    last = altitude;
    return driftM;
  };
}
