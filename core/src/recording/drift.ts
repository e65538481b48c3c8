/** Time in which the autocorrelation of a receiver's error falls to 1/e. */
export const DRIFT_TIME_SEC = 30;
/** In this time, drift typically carries the fixes one error radius off the way. */
const ONE_RADIUS_SEC = 120;

/** Returns how far drift strays within `durationSec`. Like any maximum of noise, it grows slowly. */
export function getDriftM(errorRadiusM: number, durationSec: number): number {
  const getGrowth = (timeSec: number) => Math.sqrt(Math.log(1 + timeSec / DRIFT_TIME_SEC));
  return (errorRadiusM * getGrowth(durationSec)) / getGrowth(ONE_RADIUS_SEC);
}
