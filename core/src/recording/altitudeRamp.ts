import type { FilteredFix } from '../location/locationFilter';

/** Some phones repeat an altitude for this long, and then catch up in one step. */
const MIN_HOLD_SEC = 8;
const MAX_HOLD_SEC = 60;
/** A step that needs a steeper way than this is no climb. */
const MAX_GRADIENT = 0.6;

/**
 * Returns a function that adds an altitude and returns it, but spreads the step after a hold over
 * the hold's duration. The steps would otherwise pass for drift, and take the hills with them.
 */
export function createAltitudeRamp() {
  let lastAltitudeM = NaN;
  let changedAtSec = -Infinity;
  let repeatedAtSec = -Infinity;
  let endsAtSec = -Infinity;
  let rateMps = 0;

  const getRemainingM = (timeSec: number) =>
    timeSec < endsAtSec ? rateMps * (endsAtSec - timeSec) : 0;

  return function updateRamp(altitudeM: number, { timeSec, motion }: FilteredFix): number {
    if (altitudeM === lastAltitudeM) {
      repeatedAtSec = timeSec;
      return altitudeM - getRemainingM(timeSec);
    }
    const holdSec = timeSec - changedAtSec;
    const stepM = altitudeM - lastAltitudeM;
    const isAfterHold =
      repeatedAtSec - changedAtSec >= MIN_HOLD_SEC &&
      holdSec <= MAX_HOLD_SEC &&
      Math.abs(stepM) <= MAX_GRADIENT * motion.speedMps * holdSec;
    if (isAfterHold) rateMps = (stepM + getRemainingM(timeSec)) / holdSec;
    endsAtSec = isAfterHold ? timeSec + holdSec : timeSec;
    lastAltitudeM = altitudeM;
    changedAtSec = timeSec;
    return altitudeM - getRemainingM(timeSec);
  };
}
