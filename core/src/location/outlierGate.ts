import { getDistanceM } from '../geometry/sphere';
import type { Fix } from '../model/fix';

/** `accuracyM` is a 68% radius. Nearly all errors lie within this multiple of it. */
export const MAX_ERROR_PER_ACCURACY = 2;
/** A move is plausible at this speed, or at `MAX_SPEED_FACTOR` times the speed of the last move. */
const PLAUSIBLE_SPEED_MPS = 8;
const MAX_SPEED_FACTOR = 2;
/** The first fix may be taken in the middle of a fast descent. */
const INITIAL_SPEED_MPS = 15;
/** An implausible move is believed once it has persisted for this many fixes and this long. */
const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_DURATION_SEC = 10;

/** A fix has `jumped` when it is usable although no plausible move leads to it. */
type Verdict = 'usable' | 'jumped' | 'outlier';

/** Returns a function that judges each fix after `first`. Times are on the location filter's clock. */
export function createOutlierGate(first: Fix, firstTimeSec: number) {
  let passedFix = first;
  let passedAtSec = firstTimeSec;
  /** When the position last changed. In a tunnel, some sensors repeat the last one. */
  let movedAtSec = firstTimeSec;
  /** Speed of that change. */
  let speedMps = INITIAL_SPEED_MPS;
  /** The current run of fixes that lie too far from `passedFix`. */
  let outliers: { count: number; firstFix: Fix; startedAtSec: number } | null = null;

  function getMaxPlausibleDistanceM(fix: Fix, durationSec: number): number {
    const maxSpeedMps = Math.max(PLAUSIBLE_SPEED_MPS, speedMps * MAX_SPEED_FACTOR);
    const maxErrorM = (passedFix.accuracyM + fix.accuracyM) * MAX_ERROR_PER_ACCURACY;
    return maxSpeedMps * durationSec + maxErrorM;
  }

  return function judgeFix(fix: Fix, timeSec: number): Verdict {
    const movedM = getDistanceM(passedFix, fix);
    const durationSec = timeSec - passedAtSec;
    let verdict: Verdict = 'usable';
    if (movedM <= getMaxPlausibleDistanceM(fix, durationSec)) {
      if (movedM > 0) speedMps = movedM / Math.max(1, durationSec);
    } else {
      outliers ??= { count: 0, firstFix: fix, startedAtSec: timeSec };
      outliers.count++;
      const runDurationSec = timeSec - outliers.startedAtSec;
      if (outliers.count < CONFIRMATION_FIX_COUNT || runDurationSec < CONFIRMATION_DURATION_SEC)
        return 'outlier';
      if (movedM > getMaxPlausibleDistanceM(fix, timeSec - movedAtSec)) verdict = 'jumped';
      speedMps = getDistanceM(outliers.firstFix, fix) / runDurationSec;
    }
    if (movedM > 0) movedAtSec = timeSec;
    passedFix = fix;
    passedAtSec = timeSec;
    outliers = null;
    return verdict;
  };
}
