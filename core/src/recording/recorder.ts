import { getDistanceM } from '../geometry/sphere';
import type { Fix } from '../model/fix';
import type { TrackPoint } from '../model/track';
import { advanceDriftFilter, createDriftFilter, type DriftFilter } from './driftFilter';

const MAX_ACCURACY_M = 50;
const SAMPLING_DISTANCE_M = 5;
const SAMPLING_INTERVAL_SEC = 5;
/** A fix that is older than its predecessor by more than this follows a change of the clock. */
const MAX_REORDERING_SEC = 5;
const NOMINAL_FIX_INTERVAL_SEC = 1;
const MAX_ACCELERATION_MPS2 = 3;
const OUTLIER_ACCURACY_FACTOR = 3;
/** This many unreachable fixes in a row show that the position before them was the wrong one. */
export const MAX_OUTLIER_COUNT = 10;

/** The state of one uninterrupted segment of a recording. */
export interface RecorderState {
  lastFix: Fix;
  filter: DriftFilter;
  lastPoint: TrackPoint;
  sinceLastPointSec: number;
  outlierCount: number;
}

export interface RecorderStep {
  state: RecorderState | null;
  /** The point to store, when the fix gives one. */
  point: TrackPoint | null;
}

function createPoint({ position, elevationM }: DriftFilter, timestampMs: number): TrackPoint {
  const point: TrackPoint = { lat: position.lat, lon: position.lon, timestampMs };
  if (elevationM !== null) point.ele = elevationM;
  return point;
}

/** The reachable distance grows with `elapsedSec`, so a real jump is accepted after a few seconds. */
function isReachable({ lastFix, filter }: RecorderState, fix: Fix, elapsedSec: number): boolean {
  const reachM = (filter.speedMps + (MAX_ACCELERATION_MPS2 * elapsedSec) / 2) * elapsedSec;
  const toleranceM = OUTLIER_ACCURACY_FACTOR * Math.max(lastFix.accuracyM, fix.accuracyM);
  return getDistanceM(lastFix, fix) <= reachM + toleranceM;
}

export function isRecordable(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/** Turns fixes into a point every 5 m or 5 s. A `state` of `null` starts a segment. */
export function recordFix(state: RecorderState | null, fix: Fix): RecorderStep {
  if (!isRecordable(fix)) return { state, point: null };
  if (!state) {
    const filter = createDriftFilter(fix);
    const point = createPoint(filter, fix.timestampMs);
    return {
      state: { lastFix: fix, filter, lastPoint: point, sinceLastPointSec: 0, outlierCount: 0 },
      point,
    };
  }

  const clockDeltaSec = (fix.timestampMs - state.lastFix.timestampMs) / 1000;
  const elapsedSec = clockDeltaSec < -MAX_REORDERING_SEC ? NOMINAL_FIX_INTERVAL_SEC : clockDeltaSec;
  if (elapsedSec <= 0) return { state, point: null };
  if (!isReachable(state, fix, elapsedSec))
    return { state: { ...state, outlierCount: state.outlierCount + 1 }, point: null };

  const filter = advanceDriftFilter(state.filter, fix, elapsedSec);
  const next = {
    ...state,
    lastFix: fix,
    filter,
    sinceLastPointSec: state.sinceLastPointSec + elapsedSec,
    outlierCount: 0,
  };
  const isDue =
    next.sinceLastPointSec >= SAMPLING_INTERVAL_SEC ||
    getDistanceM(state.lastPoint, filter.position) >= SAMPLING_DISTANCE_M;
  if (!isDue) return { state: next, point: null };
  const point = createPoint(filter, fix.timestampMs);
  return { state: { ...next, lastPoint: point, sinceLastPointSec: 0 }, point };
}

/** Returns the point that ends the segment at its last fix, unless that fix already gave one. */
export function closeSegment({
  lastPoint,
  lastFix,
  sinceLastPointSec,
}: RecorderState): TrackPoint | null {
  return sinceLastPointSec > 0 ? { ...lastPoint, timestampMs: lastFix.timestampMs } : null;
}
