import { clampToRange } from '../math/clampToRange';

/** Air that is 11 K warmer or colder than the standard atmosphere changes all heights by this fraction. */
const SCALE_DEVIATION = 0.04;
/** The weather moves the pressure altitude by about 3 m in an hour, as a random walk. */
const WEATHER_VARIANCE_PER_SEC = 3 ** 2 / 3600;
/** GPS altitudes drift by 7 m, and keep an error for this long. */
const GPS_VARIANCE = 7 ** 2;
const GPS_CORRELATION_SEC = 300;
/** A receiver's first altitude is no evidence. */
const INITIAL_VARIANCE = 1000 ** 2;
/** A larger error, in standard deviations, is multipath and has no more effect. */
const MAX_DEVIATIONS = 2;

/** What the barometer and GPS have measured at the same time. */
export interface AltitudePair {
  pressureAltitudeM: number;
  gpsAltitudeM: number;
}

/** Returns the height at which the standard atmosphere has `pressureHpa`. */
export function getPressureAltitudeM(pressureHpa: number): number {
  return 44_330 * (1 - (pressureHpa / 1013.25) ** 0.1903);
}

/**
 * Converts pressure altitudes to heights. A Kalman filter fits the offset, which the weather moves,
 * and the scale, which the temperature sets. It follows GPS too slowly for its drift to make a hill.
 */
export function createPressureScale(first: AltitudePair) {
  /** `referenceM` is the last pressure altitude that was fitted, and `heightM` its height. */
  let referenceM = first.pressureAltitudeM;
  let heightM = first.gpsAltitudeM;
  let scale = 1;
  let heightVariance = INITIAL_VARIANCE;
  let scaleVariance = SCALE_DEVIATION ** 2;
  let covariance = 0;

  const getHeightM = (pressureAltitudeM: number) =>
    heightM + scale * (pressureAltitudeM - referenceM);

  function moveReference(pressureAltitudeM: number, elapsedSec: number): void {
    const riseM = pressureAltitudeM - referenceM;
    heightM = getHeightM(pressureAltitudeM);
    referenceM = pressureAltitudeM;
    heightVariance +=
      riseM * (2 * covariance + riseM * scaleVariance) + WEATHER_VARIANCE_PER_SEC * elapsedSec;
    covariance += riseM * scaleVariance;
  }

  /** `pair` counts like `weightSec` of GPS under an open sky. Returns the change of its height. */
  function fitPair(pair: AltitudePair, elapsedSec: number, weightSec: number): number {
    moveReference(pair.pressureAltitudeM, elapsedSec);
    const maxErrorM = MAX_DEVIATIONS * Math.sqrt(heightVariance + GPS_VARIANCE);
    const errorM = clampToRange(pair.gpsAltitudeM - heightM, -maxErrorM, maxErrorM);
    const errorVariance = heightVariance + (2 * GPS_VARIANCE * GPS_CORRELATION_SEC) / weightSec;
    const heightGain = heightVariance / errorVariance;
    const scaleGain = covariance / errorVariance;
    heightM += heightGain * errorM;
    scale += scaleGain * errorM;
    scaleVariance -= scaleGain * covariance;
    covariance *= 1 - heightGain;
    heightVariance *= 1 - heightGain;
    return heightGain * errorM;
  }

  return { getHeightM, fitPair };
}
