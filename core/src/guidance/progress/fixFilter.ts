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
/** After this long without an accepted fix, the user is assumed to move on unobserved. */
const MAX_OBSERVED_INTERVAL_MS = 60_000;
const MIN_UNOBSERVED_SPEED_MPS = 1;
/** `accuracyM` is a 68% radius. Nearly all errors lie within this multiple of it. */
export const MAX_ERROR_PER_ACCURACY = 2;

export interface FilteredFix {
  /** `unusable` is a late or inaccurate fix; `outlier` one that the user cannot have reached. */
  quality: 'accepted' | 'unusable' | 'outlier';
  /** Time since the previous fix. Never negative, whatever the clock did. */
  intervalMs: number;
  /** Distance that the user may have covered while no fix was accepted. */
  unobservedM: number;
  fixFilter: FixFilter;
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

function isReachable(
  { lastFix, speedMps }: FixFilter,
  fix: Fix,
  movedM: number,
  elapsedMs: number,
): boolean {
  const maxSpeedMps = Math.max(PLAUSIBLE_SPEED_MPS, speedMps * MAX_SPEED_FACTOR);
  const maxErrorM = (lastFix.accuracyM + fix.accuracyM) * MAX_ERROR_PER_ACCURACY;
  return movedM <= (maxSpeedMps * elapsedMs) / 1000 + maxErrorM;
}

/** Decides whether `fix` may move the position along the route. */
export function filterFix(previousFilter: FixFilter | null, fix: Fix): FilteredFix {
  const previous = previousFilter ?? createFixFilter(fix, 0);
  const clockStepMs = fix.timestampMs - previous.timestampMs;
  const intervalMs = Math.max(0, clockStepMs);
  const sinceLastFixMs = previous.sinceLastFixMs + intervalMs;
  const rejectFix = (quality: FilteredFix['quality'], changes?: Partial<FixFilter>) => {
    const fixFilter = { ...previous, timestampMs: fix.timestampMs, sinceLastFixMs, ...changes };
    return { quality, intervalMs, unobservedM: 0, fixFilter };
  };
  const isLate = clockStepMs < 0 && clockStepMs >= -MAX_DELIVERY_DELAY_MS;
  if (isLate) return rejectFix('unusable', previous);
  if (fix.accuracyM > MAX_ACCURACY_M) return rejectFix('unusable');

  const movedM = getDistanceM(previous.lastFix, fix);
  if (!isReachable(previous, fix, movedM, sinceLastFixMs)) {
    const outlierCount = previous.outlierCount + 1;
    const outlierDurationMs = outlierCount > 1 ? previous.outlierDurationMs + intervalMs : 0;
    if (outlierCount < OUTLIER_CONFIRMATION_COUNT || outlierDurationMs < OUTLIER_CONFIRMATION_MS) {
      return rejectFix('outlier', { outlierCount, outlierDurationMs });
    }
  }
  const unobservedSec = Math.max(0, sinceLastFixMs - MAX_OBSERVED_INTERVAL_MS) / 1000;
  return {
    quality: 'accepted',
    intervalMs,
    unobservedM: unobservedSec * Math.max(MIN_UNOBSERVED_SPEED_MPS, previous.speedMps),
    fixFilter: createFixFilter(fix, movedM / Math.max(1, sinceLastFixMs / 1000)),
  };
}
