import { smoothValue } from '../math/lowPass';

/** GPS is rarely this wrong, on average over this time. */
const MAX_MEAN_ERROR_M = 35;
const MEAN_SMOOTHING_SEC = 300;
/** The variance against the barometer may be this multiple of that against the terrain, plus 5 m. */
const MAX_VARIANCE_RATIO = 2;
const MAX_EXCESS_VARIANCE_M2 = 5 ** 2;
/** Spans a hill on foot. */
const VARIANCE_SMOOTHING_SEC = 900;

/** Returns a function that adds a value and returns the recent variance. */
function createMovingVariance() {
  let mean: number | undefined;
  let variance = 0;
  return function updateVariance(value: number, weightSec: number): number {
    mean = smoothValue(mean ?? value, value, weightSec, VARIANCE_SMOOTHING_SEC);
    variance = smoothValue(variance, (value - mean) ** 2, weightSec, VARIANCE_SMOOTHING_SEC);
    return variance;
  };
}

/**
 * Notices a barometer that does not follow the height, as in a rigid case or with a wet vent: GPS is
 * far from it, or follows the terrain much better. The returned function adds the GPS altitude minus
 * the barometer's height, and minus the terrain's if known. It returns whether the barometer is wrong.
 */
export function createHeightCheck() {
  const updateBarometerVariance = createMovingVariance();
  const updateTerrainVariance = createMovingVariance();
  let meanErrorM = 0;

  return function isHeightFaulty(
    errorM: number,
    terrainErrorM: number | undefined,
    weightSec: number,
  ): boolean {
    meanErrorM = smoothValue(meanErrorM, errorM, weightSec, MEAN_SMOOTHING_SEC);
    if (Math.abs(meanErrorM) > MAX_MEAN_ERROR_M) return true;
    if (terrainErrorM === undefined) return false;
    const maxVariance =
      MAX_VARIANCE_RATIO * updateTerrainVariance(terrainErrorM, weightSec) + MAX_EXCESS_VARIANCE_M2;
    return updateBarometerVariance(errorM, weightSec) > maxVariance;
  };
}
