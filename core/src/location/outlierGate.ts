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

/** Times are on the location filter's clock. */
export interface OutlierGate {
  /** The last fix that passed. */
  fix: Fix;
  passedAtSec: number;
  /** When the position last changed. In a tunnel, some sensors repeat the last one. */
  movedAtSec: number;
  /** Speed of that change. */
  speedMps: number;
  /** The current run of fixes that lie too far from `fix`. */
  outliers: { count: number; firstFix: Fix; startedAtSec: number } | null;
  /** Whether `fix` passed although no plausible move leads to it. */
  isAfterJump: boolean;
}

export function createOutlierGate(fix: Fix, timeSec: number): OutlierGate {
  return createMovedGate(fix, timeSec, INITIAL_SPEED_MPS, false);
}

function createMovedGate(fix: Fix, timeSec: number, speedMps: number, isAfterJump: boolean) {
  return { fix, passedAtSec: timeSec, movedAtSec: timeSec, speedMps, outliers: null, isAfterJump };
}

function getMaxPlausibleDistanceM(gate: OutlierGate, fix: Fix, durationSec: number): number {
  const maxSpeedMps = Math.max(PLAUSIBLE_SPEED_MPS, gate.speedMps * MAX_SPEED_FACTOR);
  return maxSpeedMps * durationSec + (gate.fix.accuracyM + fix.accuracyM) * MAX_ERROR_PER_ACCURACY;
}

/** `fix` has passed if the result has no `outliers`. */
export function updateOutlierGate(gate: OutlierGate, fix: Fix, timeSec: number): OutlierGate {
  const movedM = getDistanceM(gate.fix, fix);
  if (movedM === 0)
    return { ...gate, fix, passedAtSec: timeSec, outliers: null, isAfterJump: false };

  const durationSec = timeSec - gate.passedAtSec;
  if (movedM <= getMaxPlausibleDistanceM(gate, fix, durationSec)) {
    return createMovedGate(fix, timeSec, movedM / Math.max(1, durationSec), false);
  }
  const { count = 0, firstFix = fix, startedAtSec = timeSec } = gate.outliers ?? {};
  const runDurationSec = timeSec - startedAtSec;
  if (count + 1 < CONFIRMATION_FIX_COUNT || runDurationSec < CONFIRMATION_DURATION_SEC) {
    return { ...gate, outliers: { count: count + 1, firstFix, startedAtSec } };
  }
  const isJump = movedM > getMaxPlausibleDistanceM(gate, fix, timeSec - gate.movedAtSec);
  return createMovedGate(fix, timeSec, getDistanceM(firstFix, fix) / runDurationSec, isJump);
}
