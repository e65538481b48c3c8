import { getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { FixFilter } from './progressState';

/** A fix up to this much older than the one before it arrived late. More is a clock change. */
const MAX_DELIVERY_DELAY_MS = 30_000;
/** A fix with a larger error radius says nothing about the position along the route. */
export const MAX_ACCURACY_M = 50;
/** A move is plausible at this speed, or at `MAX_SPEED_FACTOR` times the last speed. */
const PLAUSIBLE_SPEED_MPS = 8;
const MAX_SPEED_FACTOR = 2;
/** An implausible move is believed once it has persisted for this many fixes and this long. */
const OUTLIER_CONFIRMATION_COUNT = 3;
const OUTLIER_CONFIRMATION_MS = 10_000;
/** `accuracyM` is a 68% radius. Nearly all errors lie within this multiple of it. */
export const MAX_ERROR_PER_ACCURACY = 2;

export interface FilteredFix {
  quality: 'accepted' | 'stale' | 'inaccurate' | 'outlier';
  /** Time since the previous fix. Never negative, whatever the clock did. */
  intervalMs: number;
  /** Time since the previous accepted fix. */
  sinceLastFixMs: number;
  filter: FixFilter;
}

function createFixFilter({ lat, lon, accuracyM, timestampMs }: Fix, speedMps: number): FixFilter {
  return {
    lastFix: { lat, lon, accuracyM },
    speedMps,
    timestampMs,
    sinceLastFixMs: 0,
    outlierCount: 0,
    outlierDurationMs: 0,
  };
}

/** Decides whether `fix` may move the position along the route. */
export function filterFix(previous: FixFilter | null, fix: Fix): FilteredFix {
  const current = previous ?? createFixFilter(fix, 0);
  const clockStepMs = fix.timestampMs - current.timestampMs;
  const intervalMs = Math.max(0, clockStepMs);
  const sinceLastFixMs = current.sinceLastFixMs + intervalMs;
  const reject = (quality: FilteredFix['quality'], changes?: Partial<FixFilter>) => {
    const filter = { ...current, timestampMs: fix.timestampMs, sinceLastFixMs, ...changes };
    return { quality, intervalMs, sinceLastFixMs, filter };
  };
  if (clockStepMs < 0 && clockStepMs >= -MAX_DELIVERY_DELAY_MS) return reject('stale', current);
  if (fix.accuracyM > MAX_ACCURACY_M) return reject('inaccurate');

  const movedM = getDistanceM(current.lastFix, fix);
  const elapsedSec = sinceLastFixMs / 1000;
  const maxSpeedMps = Math.max(PLAUSIBLE_SPEED_MPS, current.speedMps * MAX_SPEED_FACTOR);
  const maxErrorM = (current.lastFix.accuracyM + fix.accuracyM) * MAX_ERROR_PER_ACCURACY;
  if (movedM > maxSpeedMps * elapsedSec + maxErrorM) {
    const outlierCount = current.outlierCount + 1;
    const outlierDurationMs = outlierCount > 1 ? current.outlierDurationMs + intervalMs : 0;
    if (outlierCount < OUTLIER_CONFIRMATION_COUNT || outlierDurationMs < OUTLIER_CONFIRMATION_MS) {
      return reject('outlier', { outlierCount, outlierDurationMs });
    }
  }
  const filter = createFixFilter(fix, movedM / Math.max(1, elapsedSec));
  return { quality: 'accepted', intervalMs, sinceLastFixMs, filter };
}
