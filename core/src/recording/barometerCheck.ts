import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import { smoothValue } from './lowPass';
import type { AltitudePair } from './pressureScale';

/** A sensor is off or stuck if this many fixes bring no new pressure, and GPS shows such a change. */
const MAX_STALE_COUNT = 30;
const MAX_MISSED_CHANGE_M = 15;
/**
 * The mean change of the vertical speed between readings. Sound sensors stay below 2.2 m/s. It
 * is far higher where water or movement presses on a sealed phone or an airtight bag.
 */
const MAX_NOISE_MPS = 2.5;
const NOISE_SMOOTHING_COUNT = 30;
/** Limits the share of one spike. */
const MAX_SPIKE_MPS = 10;
/** A rigid airtight case follows the temperature. GPS is rarely this wrong for so long. */
const MAX_MEAN_ERROR_M = 35;
const ERROR_SMOOTHING_SEC = 300;

/** Notices a barometer whose readings are no heights. */
export function createBarometerCheck(first: AltitudePair, startSec: number) {
  /** At the last change of the pressure. */
  let { pressureAltitudeM: lastAltitudeM, gpsAltitudeM: lastGpsAltitudeM } = first;
  let changedAtSec = startSec;
  let lastRateMps = 0;
  let staleCount = 0;
  let noiseMps = 0;
  let meanErrorM = 0;
  let hasFailed = false;

  /** `pressureAltitudeM` is `null` for a fix with no pressure. */
  function addReading(pressureAltitudeM: number | null, { fix, timeSec }: FilteredFix): void {
    const gpsAltitudeM = fix.altitudeM ?? lastGpsAltitudeM;
    if (pressureAltitudeM === null || pressureAltitudeM === lastAltitudeM) {
      const missedM = Math.abs(gpsAltitudeM - lastGpsAltitudeM);
      hasFailed ||= ++staleCount > MAX_STALE_COUNT && missedM > MAX_MISSED_CHANGE_M;
      return;
    }
    const rateMps = (pressureAltitudeM - lastAltitudeM) / (timeSec - changedAtSec);
    const changeMps = clampToRange(Math.abs(rateMps - lastRateMps), 0, MAX_SPIKE_MPS);
    noiseMps += (changeMps - noiseMps) / NOISE_SMOOTHING_COUNT;
    hasFailed ||= noiseMps > MAX_NOISE_MPS;
    staleCount = 0;
    lastAltitudeM = pressureAltitudeM;
    lastGpsAltitudeM = gpsAltitudeM;
    changedAtSec = timeSec;
    lastRateMps = rateMps;
  }

  /** `errorM` is the GPS altitude minus the barometer's height. */
  function addError(errorM: number, weightSec: number): void {
    meanErrorM = smoothValue(meanErrorM, errorM, weightSec, ERROR_SMOOTHING_SEC);
    hasFailed ||= Math.abs(meanErrorM) > MAX_MEAN_ERROR_M;
  }

  return { addReading, addError, hasFailed: () => hasFailed };
}
