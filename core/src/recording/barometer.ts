import type { FilteredFix } from '../location/locationFilter';
import { createBarometerCheck } from './barometerCheck';
import { createPressureScale, getPressureAltitudeM } from './pressureScale';

/** GPS needs this time to give the height above sea level. Its first altitudes count the least. */
export const CALIBRATION_SEC = 600;
/** The scale is fitted to means over this time, since noise in the pressure would flatten it. */
const FIT_INTERVAL_SEC = 10;
/** The time of a fix with a larger error radius counts less. */
const OPEN_SKY_ACCURACY_M = 5;

export type Barometer = ReturnType<typeof createBarometer>;

const createSums = () => ({ pressureAltitudeM: 0, gpsAltitudeM: 0, weightSec: 0 });

function getWeightSec({ fix, intervalSec }: FilteredFix): number {
  const durationSec = Math.min(intervalSec, FIT_INTERVAL_SEC);
  return durationSec * Math.min(1, OPEN_SKY_ACCURACY_M / fix.accuracyM);
}

/**
 * Turns the pressures of fixes into heights that start at `firstAltitudeM`. Until it is calibrated,
 * GPS corrects only `getOffsetM()`, so that the error of that altitude is no climb or descent.
 */
export function createBarometer(firstHpa: number, firstAltitudeM: number, startSec: number) {
  const first = { pressureAltitudeM: getPressureAltitudeM(firstHpa), gpsAltitudeM: firstAltitudeM };
  const scale = createPressureScale(first);
  const check = createBarometerCheck(first, startSec);
  let sums = createSums();
  let fittedAtSec = startSec;
  /** From 0 to 1. */
  let calibratedFraction = 0;
  let offsetM = 0;

  function fitMeans(timeSec: number): void {
    const pair = {
      pressureAltitudeM: sums.pressureAltitudeM / sums.weightSec,
      gpsAltitudeM: sums.gpsAltitudeM / sums.weightSec,
    };
    calibratedFraction = Math.min(1, calibratedFraction + sums.weightSec / CALIBRATION_SEC);
    const weightSec = calibratedFraction * sums.weightSec;
    check.addError(pair.gpsAltitudeM - scale.getHeightM(pair.pressureAltitudeM), weightSec);
    const correctionM = scale.fitPair(pair, timeSec - fittedAtSec, weightSec);
    if (calibratedFraction < 1) offsetM += correctionM;
    fittedAtSec = timeSec;
    sums = createSums();
  }

  /** Returns `null` for a fix with no pressure. */
  function addFix(filteredFix: FilteredFix): number | null {
    const { pressureHpa, altitudeM } = filteredFix.fix;
    const pressureAltitudeM = pressureHpa === undefined ? null : getPressureAltitudeM(pressureHpa);
    check.addReading(pressureAltitudeM, filteredFix);
    if (pressureAltitudeM === null) return null;
    if (altitudeM !== null) {
      const weightSec = getWeightSec(filteredFix);
      sums.pressureAltitudeM += weightSec * pressureAltitudeM;
      sums.gpsAltitudeM += weightSec * altitudeM;
      sums.weightSec += weightSec;
      if (sums.weightSec >= FIT_INTERVAL_SEC) fitMeans(filteredFix.timeSec);
    }
    return scale.getHeightM(pressureAltitudeM) - offsetM;
  }

  return {
    addFix,
    hasFailed: check.hasFailed,
    isCalibrated: () => calibratedFraction === 1,
    /** The height above sea level minus the result of `addFix`. */
    getOffsetM: () => offsetM,
  };
}
