import type { FilteredFix } from '../location/locationFilter';
import { smoothValue } from '../math/lowPass';
import { MAX_SPAN_M } from './altitudeDrift';

/** Some phones repeat an altitude for this long, and then catch up in one step. */
const MIN_HOLD_SEC = 8;
const MAX_HOLD_SEC = 60;
/** A step that needs a steeper way than this is no climb. */
const MAX_GRADIENT = 0.6;
/** The standard deviation of open-sky GPS altitudes after linear interpolation. */
const RAMPED_DRIFT_M = 2.4;
const ESTIMATION_SEC = 200;

/**
 * Spreads the step after a hold over the hold's duration. The steps would otherwise pass for drift,
 * and take the hills with them.
 */
export function createAltitudeRamp() {
  let lastAltitudeM = NaN;
  let changedAtSec = -Infinity;
  let repeatedAtSec = -Infinity;
  let endsAtSec = -Infinity;
  let rateMps = 0;
  let lastStepM = 0;
  let hiddenDriftM = 0;

  const getRemainingM = (timeSec: number) =>
    timeSec < endsAtSec ? rateMps * (endsAtSec - timeSec) : 0;

  /** Consecutive steps differ by about the drift's standard deviation, unless hills lie between. */
  function estimateDriftM(stepM: number, holdSec: number, speedMps: number): number {
    const differenceM = Math.abs(stepM - lastStepM);
    const limitedM = Math.min(differenceM, RAMPED_DRIFT_M);
    const measuredM = 2 * holdSec * speedMps <= MAX_SPAN_M ? differenceM : limitedM;
    return smoothValue(hiddenDriftM || limitedM, measuredM, holdSec, ESTIMATION_SEC);
  }

  /** Returns the ramped altitude. */
  function addAltitude(altitudeM: number, { timeSec, motion }: FilteredFix): number {
    if (altitudeM === lastAltitudeM) {
      repeatedAtSec = timeSec;
      return altitudeM - getRemainingM(timeSec);
    }
    const holdSec = timeSec - changedAtSec;
    const stepM = altitudeM - lastAltitudeM;
    const isAfterHold = repeatedAtSec - changedAtSec >= MIN_HOLD_SEC && holdSec <= MAX_HOLD_SEC;
    const isRamped = isAfterHold && Math.abs(stepM) <= MAX_GRADIENT * motion.speedMps * holdSec;
    if (isRamped) rateMps = (stepM + getRemainingM(timeSec)) / holdSec;
    endsAtSec = isRamped ? timeSec + holdSec : timeSec;
    hiddenDriftM = isAfterHold ? estimateDriftM(stepM, holdSec, motion.speedMps) : 0;
    lastStepM = isAfterHold ? stepM : 0;
    lastAltitudeM = altitudeM;
    changedAtSec = timeSec;
    return isRamped ? altitudeM - getRemainingM(timeSec) : altitudeM;
  }

  return {
    addAltitude,
    getRemainingM,
    /** The drift that the drift estimator cannot see, since a ramp is smooth. */
    getHiddenDriftM: () => hiddenDriftM,
  };
}
