import { getDistanceM, interpolateCoordinate } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { Dwell } from './progressState';

/** The fixes of a standing user stay within this multiple of their accuracy from their mean. */
const RADIUS_PER_ACCURACY = 2.5;
const MIN_RADIUS_M = 15;
/** A dwell is a rest once it outlasts its radius at this speed. Tight switchbacks are a bit faster. */
const MIN_WALKING_SPEED_MPS = 0.14;
/** A long dwell ends only this many radii away, so that one stray fix does not restart it. */
const REST_EXIT_FACTOR = 1.5;
/** The receiver's speed shows a departure sooner than the positions do. */
const MAX_REPORTED_SPEED_MPS = 0.6;

/** Adds `fix` to the dwell, or starts a new one if the user has moved on. */
export function updateDwell(previous: Dwell | null, fix: Fix, intervalMs: number): Dwell {
  const radiusM = Math.max(MIN_RADIUS_M, fix.accuracyM * RADIUS_PER_ACCURACY);
  const start = { center: { lat: fix.lat, lon: fix.lon }, durationMs: 0, isRest: false };
  if (!previous) return start;

  const durationMs = previous.durationMs + intervalMs;
  const isLong = durationMs / 1000 >= radiusM / MIN_WALKING_SPEED_MPS;
  const offsetM = getDistanceM(previous.center, fix);
  if (offsetM > (isLong ? radiusM * REST_EXIT_FACTOR : radiusM)) return start;
  return {
    center: interpolateCoordinate(previous.center, fix, intervalMs / Math.max(1, durationMs)),
    durationMs,
    isRest: isLong && offsetM <= radiusM && (fix.speedMps ?? 0) < MAX_REPORTED_SPEED_MPS,
  };
}
