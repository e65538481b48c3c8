import type { Activity } from '../model/activity';

/** Rise per horizontal metre, for each column of `SPEEDS_KMH`. */
const GRADIENTS = [-0.4, -0.2, -0.1, -0.05, 0, 0.05, 0.1, 0.2, 0.4];
const MAX_GRADIENT = 0.4;
const KMH_PER_MPS = 3.6;

/** The rates of alpine signposts: 4 km/h, and on steep ground 350 m up or 500 m down per hour. */
const WALKING_SPEEDS_KMH = [1.3, 2.5, 3.8, 4.2, 4, 3.6, 2.9, 1.8, 0.9];

/** Horizontal speed of an average user. Bikes are pushed or carried in the outer columns. */
const SPEEDS_KMH: Record<Activity, readonly number[]> = {
  hiking: WALKING_SPEEDS_KMH,
  walking: WALKING_SPEEDS_KMH,
  nordicWalking: [1.3, 2.8, 4.6, 5.5, 5.5, 4.6, 3.5, 2, 1],
  climbing: [1, 2.3, 3.8, 4.2, 4, 3.6, 2.9, 1.7, 0.75],
  running: [2, 5, 9, 10, 9, 7, 5, 2.8, 1.4],
  skiTouring: [3.5, 6, 7, 5.5, 4, 3.5, 2.8, 1.7, 0.85],
  crossCountrySkiing: [1, 5, 12, 13, 8, 5.5, 3.5, 1.7, 0.7],
  mountainBiking: [1.5, 8, 17, 20, 15, 8.5, 5, 2.2, 0.8],
  cycling: [1.2, 6, 18, 22, 15, 8, 4.3, 1.8, 0.7],
  roadCycling: [1.2, 14, 32, 36, 25, 12, 6.5, 2.2, 0.7],
};

/**
 * Returns the moving time over `distanceM` of even gradient. `riseM` is negative downhill. Beyond
 * the table's gradients, the vertical speed stays constant.
 */
export function estimateSlopeDurationSec(
  activity: Activity,
  distanceM: number,
  riseM: number,
): number {
  const lengthM = Math.max(distanceM, Math.abs(riseM) / MAX_GRADIENT);
  if (lengthM === 0) return 0;
  const gradient = riseM / lengthM;
  let index = 1;
  while (index < GRADIENTS.length - 1 && GRADIENTS[index] < gradient) index++;
  const fraction = (gradient - GRADIENTS[index - 1]) / (GRADIENTS[index] - GRADIENTS[index - 1]);
  const speedsKmh = SPEEDS_KMH[activity];
  return (
    lengthM * KMH_PER_MPS * ((1 - fraction) / speedsKmh[index - 1] + fraction / speedsKmh[index])
  );
}

/** No gradient is covered faster, so a path search can use it for a lower bound. */
export function getMaxSpeedMps(activity: Activity): number {
  return Math.max(...SPEEDS_KMH[activity]) / KMH_PER_MPS;
}
