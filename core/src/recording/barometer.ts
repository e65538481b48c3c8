import type { FilteredFix } from '../location/locationFilter';
import type { Fix } from '../model/fix';
import { createHeightCheck } from './heightCheck';
import { createPressureCheck } from './pressureCheck';
import { createPressureFit, getPressureAltitudeM, type AltitudePair } from './pressureFit';
import { createStayFilter } from './stayFilter';
import type { GroundReader } from './terrainLimit';

/** A GPS altitude weighs as much as its interval, and less beyond this error radius. */
const OPEN_SKY_ACCURACY_M = 5;
/** The fit gets means of this weight, since noise in the pressure would flatten its scale. */
const MEAN_WEIGHT_SEC = 10;
/** This weight gives the height above sea level. Until then, earlier altitudes count less. */
const CALIBRATION_WEIGHT_SEC = 600;

export type Barometer = ReturnType<typeof createBarometer>;

const createWeightedSums = () => ({ pressureAltitudeM: 0, gpsAltitudeM: 0, weightSec: 0 });

function getWeightSec({ fix, intervalSec }: FilteredFix): number {
  return Math.min(intervalSec, MEAN_WEIGHT_SEC) * Math.min(1, OPEN_SKY_ACCURACY_M / fix.accuracyM);
}

/**
 * Turns the pressures of fixes into heights that start at the GPS altitude of `firstPair`. Until it is
 * calibrated, GPS corrects only `getOffsetM()`, so that the error of that altitude is no climb or
 * descent. It measures time by timestamps, since the location filter's clock restarts after a pause.
 */
export function createBarometer(firstFix: Fix, firstPair: AltitudePair, readGround: GroundReader) {
  const removeWeather = createStayFilter(firstFix, firstPair.pressureAltitudeM);
  const pressureFit = createPressureFit(firstPair);
  const isReadingFaulty = createPressureCheck(firstFix, firstPair);
  const isHeightFaulty = createHeightCheck();
  let weightedSums = createWeightedSums();
  let fittedAtMs = firstFix.timestampMs;
  /** From 0 to 1. */
  let calibratedFraction = 0;
  let offsetM = 0;
  let hasFailed = false;

  function fitMeans(fix: Fix, gpsAltitudeM: number): void {
    const meanPair = {
      pressureAltitudeM: weightedSums.pressureAltitudeM / weightedSums.weightSec,
      gpsAltitudeM: weightedSums.gpsAltitudeM / weightedSums.weightSec,
    };
    calibratedFraction = Math.min(
      1,
      calibratedFraction + weightedSums.weightSec / CALIBRATION_WEIGHT_SEC,
    );
    const weightSec = calibratedFraction * weightedSums.weightSec;
    const errorM = meanPair.gpsAltitudeM - pressureFit.getHeightM(meanPair.pressureAltitudeM);
    const ground = readGround(fix);
    hasFailed ||= isHeightFaulty(errorM, ground && gpsAltitudeM - ground.heightM, weightSec);

    const elapsedSec = Math.abs(fix.timestampMs - fittedAtMs) / 1000;
    const correctionM = pressureFit.addPair(meanPair, elapsedSec, weightSec);
    if (calibratedFraction < 1) offsetM += correctionM;
    fittedAtMs = fix.timestampMs;
    weightedSums = createWeightedSums();
  }

  /** Returns `null` for a fix with no pressure. */
  function addFix(filteredFix: FilteredFix): number | null {
    const { fix } = filteredFix;
    const { pressureHpa, altitudeM } = fix;
    const pressureAltitudeM =
      pressureHpa === undefined ? null : removeWeather(fix, getPressureAltitudeM(pressureHpa));
    hasFailed ||= isReadingFaulty(fix, pressureAltitudeM);
    if (pressureAltitudeM === null) return null;
    if (altitudeM !== null) {
      const weightSec = getWeightSec(filteredFix);
      weightedSums.pressureAltitudeM += weightSec * pressureAltitudeM;
      weightedSums.gpsAltitudeM += weightSec * altitudeM;
      weightedSums.weightSec += weightSec;
      if (weightedSums.weightSec >= MEAN_WEIGHT_SEC) fitMeans(fix, altitudeM);
    }
    return pressureFit.getHeightM(pressureAltitudeM) - offsetM;
  }

  return {
    addFix,
    hasFailed: () => hasFailed,
    /** The height above sea level minus the result of `addFix`. */
    getOffsetM: () => offsetM,
  };
}
