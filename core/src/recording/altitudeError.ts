import { clampToRange } from '../math/clampToRange';
import { smoothValue } from './lowPass';

/** Time in which the autocorrelation of a receiver's error falls to 1/e. */
export const DRIFT_TIME_SEC = 30;
/** Over a shorter step, jitter and rounding would pass for drift, and a receiver's smoothing hide it. */
const MIN_STEP_SEC = 4.5;
const MIN_ERROR_M = 0.4;
const MAX_ERROR_M = 8;
/** A measurement is limited to this multiple of the estimate, so that a sharp peak adds little. */
const MAX_MEASUREMENT_FACTOR = 4;
const INITIAL_ERROR_M = 3.5;
/** The error is a mean over this time. The initial value weighs like the shorter one. */
const INITIAL_ESTIMATION_SEC = 20;
const MAX_ESTIMATION_SEC = 400;

interface Altitude {
  altitudeM: number;
  timeSec: number;
}

/** Estimates the error's standard deviation from how far three altitudes are from a steady climb. */
function measureErrorM(first: Altitude, second: Altitude, third: Altitude): number {
  const stepSec = third.timeSec - second.timeSec;
  const rateMps = (second.altitudeM - first.altitudeM) / (second.timeSec - first.timeSec);
  const residualM = Math.abs(third.altitudeM - second.altitudeM - rateMps * stepSec);
  // The mean residual of a Gauss-Markov error with a standard deviation of 1, after the median.
  return residualM / Math.sqrt((4 * stepSec) / (Math.PI * DRIFT_TIME_SEC));
}

/** Returns a function that adds a median altitude and returns the drift's standard deviation. */
export function createAltitudeErrorEstimator() {
  let secondLast: Altitude | undefined;
  let last: Altitude | undefined;
  let errorM = INITIAL_ERROR_M;
  let estimatedSec = INITIAL_ESTIMATION_SEC;

  return function updateError(altitudeM: number, timeSec: number): number {
    if (last && timeSec - last.timeSec < MIN_STEP_SEC) return errorM;
    const altitude = { altitudeM, timeSec };
    // Across a longer time, the terrain bends the altitudes more than their error does.
    if (secondLast && last && timeSec - secondLast.timeSec <= DRIFT_TIME_SEC) {
      const stepSec = timeSec - last.timeSec;
      const sampleM = Math.min(
        MAX_MEASUREMENT_FACTOR * errorM,
        measureErrorM(secondLast, last, altitude),
      );
      errorM = clampToRange(
        smoothValue(errorM, sampleM, stepSec, estimatedSec),
        MIN_ERROR_M,
        MAX_ERROR_M,
      );
      estimatedSec = Math.min(MAX_ESTIMATION_SEC, estimatedSec + stepSec);
    }
    secondLast = last;
    last = altitude;
    return errorM;
  };
}
