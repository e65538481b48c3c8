import { clampToRange } from '../math/clampToRange';

/** The International Standard Atmosphere. */
const SEA_LEVEL_HPA = 1013.25;
const ATMOSPHERE_HEIGHT_M = 44_330;
const PRESSURE_EXPONENT = 0.1903;

/** The standard deviation of the scale. Air that is 11 K warmer or colder changes it by this much. */
const SCALE_DEVIATION = 0.04;
/** The weather moves the pressure altitude by about 3 m in an hour, as a random walk. */
const WEATHER_VARIANCE_M2_PER_SEC = 3 ** 2 / 3600;
/** GPS altitudes drift by 7 m, and keep an error for this long. */
const GPS_VARIANCE_M2 = 7 ** 2;
const GPS_CORRELATION_SEC = 300;
/** Gives the first altitude no weight. */
const INITIAL_VARIANCE_M2 = 1000 ** 2;
/** An error is clipped to this many standard deviations, since a larger one is multipath. */
const MAX_DEVIATIONS = 2;

/** What the barometer and GPS have measured at the same time. */
export interface AltitudePair {
  pressureAltitudeM: number;
  gpsAltitudeM: number;
}

/** Returns the height at which the standard atmosphere has `pressureHpa`. */
export function getPressureAltitudeM(pressureHpa: number): number {
  return ATMOSPHERE_HEIGHT_M * (1 - (pressureHpa / SEA_LEVEL_HPA) ** PRESSURE_EXPONENT);
}

/**
 * Converts pressure altitudes to heights. A Kalman filter fits the offset, which the weather moves,
 * and the scale, which the temperature sets. It follows GPS too slowly for its drift to make a hill.
 */
export function createPressureFit(firstPair: AltitudePair) {
  /** `referenceM` is the last pressure altitude that was fitted, and `heightM` its height. */
  let referenceM = firstPair.pressureAltitudeM;
  let heightM = firstPair.gpsAltitudeM;
  let scale = 1;
  let heightVariance = INITIAL_VARIANCE_M2;
  let scaleVariance = SCALE_DEVIATION ** 2;
  let covariance = 0;

  const getHeightM = (pressureAltitudeM: number) =>
    heightM + scale * (pressureAltitudeM - referenceM);

  function moveReference(pressureAltitudeM: number, elapsedSec: number): void {
    const riseM = pressureAltitudeM - referenceM;
    heightM = getHeightM(pressureAltitudeM);
    referenceM = pressureAltitudeM;
    heightVariance +=
      riseM * (2 * covariance + riseM * scaleVariance) + WEATHER_VARIANCE_M2_PER_SEC * elapsedSec;
    covariance += riseM * scaleVariance;
  }

  /** The pair counts like `weightSec` of GPS under an open sky. Returns the change of its height. */
  function addPair(altitudePair: AltitudePair, elapsedSec: number, weightSec: number): number {
    moveReference(altitudePair.pressureAltitudeM, elapsedSec);
    const maxErrorM = MAX_DEVIATIONS * Math.sqrt(heightVariance + GPS_VARIANCE_M2);
    const errorM = clampToRange(altitudePair.gpsAltitudeM - heightM, -maxErrorM, maxErrorM);
    const errorVariance = heightVariance + (2 * GPS_VARIANCE_M2 * GPS_CORRELATION_SEC) / weightSec;
    const heightGain = heightVariance / errorVariance;
    const scaleGain = covariance / errorVariance;
    heightM += heightGain * errorM;
    scale += scaleGain * errorM;
    scaleVariance -= scaleGain * covariance;
    covariance *= 1 - heightGain;
    heightVariance *= 1 - heightGain;
    return heightGain * errorM;
  }

  return { getHeightM, addPair };
}
