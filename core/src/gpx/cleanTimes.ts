import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers, type JumpSeverity } from './outliers';

type TimedPoint = TrackPoint & { timestampMs: number };

/** A night in a hut is such a jump too, but the track goes on after it. */
const MIN_JUMP_MS = 6 * 3_600_000;
const CLOCK_JUMP: JumpSeverity = { maxExcursionLength: 60, maxTailLength: 3 };
const STEADY_STEP_COUNT = 3;
/** Fewer times can be those at which a route's points were created, which have no order. */
const MIN_TIMED_POINT_COUNT = 50;

/** Makes the times of an unset or stale clock unknown. They would falsify date and duration. */
export function* cleanTimes(track: Track): SlicedTask<CleanedTrack> {
  const points = track.filter((point): point is TimedPoint => point.timestampMs !== undefined);
  if (points.length < MIN_TIMED_POINT_COUNT) return { track, faultyCount: 0 };
  const getSeparation = (fromIndex: number, toIndex: number) =>
    Math.abs(points[toIndex].timestampMs - points[fromIndex].timestampMs);
  const outliers = yield* findOutliers({
    length: points.length,
    steadyStepCount: STEADY_STEP_COUNT,
    isRepeated: (index) => points[index].timestampMs === points[index - 1].timestampMs,
    getSeparation,
    classifyJump: (fromIndex, toIndex) =>
      getSeparation(fromIndex, toIndex) > MIN_JUMP_MS ? CLOCK_JUMP : null,
  });
  const faultyPoints = new Set(Array.from(outliers, (index) => points[index]));
  return yield* omitValues(track, 'timestampMs', faultyPoints);
}
