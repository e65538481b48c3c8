import type { Fix } from '../model/fix';
import type { AltitudePair } from './pressureFit';

/** A sensor is off or stuck if this many fixes bring no new pressure, and GPS shows such a change. */
const MAX_STALE_COUNT = 30;
const MAX_MISSED_CHANGE_M = 15;
/**
 * The mean change of the vertical speed between readings. Working sensors stay below 2.2 m/s. It is
 * far higher where water or movement presses on a sealed phone or an airtight bag.
 */
const MAX_NOISE_MPS = 2.5;
/** The mean spans this many readings, and clips each, so that a single spike is no failure. */
const NOISE_SMOOTHING_COUNT = 30;
const MAX_SPIKE_MPS = 10;

/** Returns a function that adds a reading, and tells whether they are missing, stuck or too noisy. */
export function createPressureCheck(firstFix: Fix, firstPair: AltitudePair) {
  /** At the last change of the pressure. */
  let { pressureAltitudeM: lastPressureAltitudeM, gpsAltitudeM: lastGpsAltitudeM } = firstPair;
  let changedAtMs = firstFix.timestampMs;
  let lastRateMps = 0;
  let staleCount = 0;
  let noiseMps = 0;

  return function isReadingFaulty(fix: Fix, pressureAltitudeM: number | null): boolean {
    const gpsAltitudeM = fix.altitudeM ?? lastGpsAltitudeM;
    if (pressureAltitudeM === null || pressureAltitudeM === lastPressureAltitudeM) {
      const missedM = Math.abs(gpsAltitudeM - lastGpsAltitudeM);
      return ++staleCount > MAX_STALE_COUNT && missedM > MAX_MISSED_CHANGE_M;
    }
    const rateMps =
      (1000 * (pressureAltitudeM - lastPressureAltitudeM)) / (fix.timestampMs - changedAtMs);
    const changeMps = Math.min(Math.abs(rateMps - lastRateMps), MAX_SPIKE_MPS);
    noiseMps += (changeMps - noiseMps) / NOISE_SMOOTHING_COUNT;
    staleCount = 0;
    lastPressureAltitudeM = pressureAltitudeM;
    lastGpsAltitudeM = gpsAltitudeM;
    changedAtMs = fix.timestampMs;
    lastRateMps = rateMps;
    return noiseMps > MAX_NOISE_MPS;
  };
}
