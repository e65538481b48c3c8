import { getDistanceM } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import type { Fix } from '../model/fix';

/** A pause or a signal gap is a stay if it is this long, and ends within this distance of its start. */
const MIN_STAY_SEC = 60;
const MAX_STAY_DISTANCE_M = 100;
/** A front, at 1.5 hPa an hour. */
const MAX_WEATHER_RATE_MPS = 13 / 3600;

/**
 * GPS cannot correct the weather during a stay in a hut. Returns a function that takes the change
 * of each stay off all later pressure altitudes.
 */
export function createStayFilter(firstFix: Fix, firstPressureAltitudeM: number) {
  let lastFix = firstFix;
  let lastPressureAltitudeM = firstPressureAltitudeM;
  let weatherM = 0;

  return function removeWeather(fix: Fix, pressureAltitudeM: number): number {
    const gapSec = (fix.timestampMs - lastFix.timestampMs) / 1000;
    if (gapSec >= MIN_STAY_SEC && getDistanceM(lastFix, fix) <= MAX_STAY_DISTANCE_M) {
      const maxChangeM = MAX_WEATHER_RATE_MPS * gapSec;
      weatherM += clampToRange(pressureAltitudeM - lastPressureAltitudeM, -maxChangeM, maxChangeM);
    }
    lastFix = fix;
    lastPressureAltitudeM = pressureAltitudeM;
    return pressureAltitudeM - weatherM;
  };
}
