import type { SmoothedFix } from './fixSmoother';
import {
  getSeparationM,
  MAX_DRIFT_RADII,
  moveSample,
  type Offset,
  type PathSample,
} from './pathSample';

/** A corner is sampled once the way over it exceeds the chord by this fraction of the resolution. */
const MIN_DETOUR_FRACTION = 0.5;

/** Samples `currentFix`, which changes in place, so that the chord between two samples cuts no hairpin. */
export function createFixSampler(currentFix: SmoothedFix) {
  let lastSample = moveSample(currentFix, currentFix);
  /** The direction of travel at the last sample, of any length. */
  const direction: Offset = { eastM: 0, northM: 0 };
  /** The fix that has got farthest in `direction` since then. */
  const farthestFix = moveSample(currentFix, currentFix);

  function setFarthestFix(): void {
    farthestFix.eastM = currentFix.eastM;
    farthestFix.northM = currentFix.northM;
    farthestFix.timeSec = currentFix.timeSec;
    farthestFix.errorRadiusM = currentFix.errorRadiusM;
  }

  /** To be called after each change of `currentFix`. */
  function addFix(): void {
    const dotProduct =
      (currentFix.eastM - farthestFix.eastM) * direction.eastM +
      (currentFix.northM - farthestFix.northM) * direction.northM;
    if (dotProduct >= 0) setFarthestFix();
  }

  /**
   * Returns where the fixes have turned back since the last sample, or `null`. A corner beyond the
   * range of drift, as after a signal gap, is no position for a point with the current time.
   */
  function getCorner(): PathSample | null {
    const isCorner =
      farthestFix.timeSec < currentFix.timeSec &&
      getSeparationM(farthestFix, currentFix) <= MAX_DRIFT_RADII * currentFix.errorRadiusM;
    return isCorner ? farthestFix : null;
  }

  function getDetourM(corner: Offset): number {
    const wayM = getSeparationM(lastSample, corner) + getSeparationM(corner, currentFix);
    return wayM - getSeparationM(lastSample, currentFix);
  }

  function takeSample(): void {
    const corner = getCorner();
    const isCornerSampled =
      corner !== null && getDetourM(corner) > MIN_DETOUR_FRACTION * currentFix.resolutionM;
    const legStart = isCornerSampled ? corner : lastSample;
    direction.eastM = currentFix.eastM - legStart.eastM;
    direction.northM = currentFix.northM - legStart.northM;
    lastSample = isCornerSampled ? moveSample(corner, corner) : moveSample(currentFix, currentFix);
    setFarthestFix();
  }

  return { addFix, getCorner, takeSample, getLastSample: () => lastSample };
}
