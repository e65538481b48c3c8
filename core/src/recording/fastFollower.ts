import { getSmoothingWeight } from '../math/lowPass';
import type { SmoothedFix } from './fixSmoother';
import {
  approachTarget,
  getSeparationM,
  MAX_DRIFT_RADII,
  MAX_DRIFT_RADII_PER_SEC,
  type Offset,
} from './pathSample';

/** The speed of the fixes is their mean over this time. */
const TREND_SEC = 15;
const MIN_TREND_RADII = MAX_DRIFT_RADII_PER_SEC * TREND_SEC;
/** The position trails the fixes by this multiple of their jitter. */
const LAG_PER_JITTER = 1.5;

/** Moves `position` closely after the smoothed fixes, in place. For fixes that are faster than drift. */
export function createFastFollower(smoothedFix: SmoothedFix, position: Offset) {
  /** Lags `smoothedFix` by `TREND_SEC`, from the last measured halt on. */
  const trailingFix: Offset = { eastM: 0, northM: 0 };
  let intervalSec = 0;

  function addFix(stepSec: number, isHalted: boolean): void {
    intervalSec = stepSec;
    approachTarget(trailingFix, smoothedFix, isHalted ? 1 : getSmoothingWeight(stepSec, TREND_SEC));
  }

  function moveUpTo(target: Offset, lagM: number): number {
    const separationM = getSeparationM(position, target);
    if (separationM <= lagM) return 0;
    approachTarget(position, target, 1 - lagM / separationM);
    return separationM - lagM;
  }

  /** Returns the length of the step. `corner` is where the fixes have turned back since the last one. */
  function takeStep(corner: Offset | null): number {
    // The long steps of sparse fixes need little lag. A corner within the lag can be jitter.
    const jitterM = smoothedFix.jitterM / Math.max(1, intervalSec);
    const lagM = Math.min(MAX_DRIFT_RADII * smoothedFix.errorRadiusM, LAG_PER_JITTER * jitterM);
    return corner && getSeparationM(corner, smoothedFix) > lagM
      ? moveUpTo(corner, 0)
      : moveUpTo(smoothedFix, lagM);
  }

  return {
    addFix,
    takeStep,
    isFasterThanDrift: () =>
      getSeparationM(trailingFix, smoothedFix) > MIN_TREND_RADII * smoothedFix.errorRadiusM,
  };
}
