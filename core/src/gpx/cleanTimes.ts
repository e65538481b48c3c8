import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { MAX_RIDE_DURATION_SEC } from './jumps';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers, type Series } from './outliers';
import { getLowerMedian, sampleIndexes } from './trackSteps';

type TimedPoint = TrackPoint & { timestampMs: number };

const HOUR_MS = 3_600_000;
/** An interval is a jump beyond this noise plus the median interval. */
const NOISE_MS = 600_000;
/** A clock in local time goes back by this much when summer time ends. */
const MAX_BACKWARD_MS = HOUR_MS;
const MAX_PAUSE_MS = 365 * 24 * HOUR_MS;
/** A longer pause within `END_POINT_COUNT` points of an end separates fixes of another outing. */
const MAX_END_PAUSE_MS = MAX_RIDE_DURATION_SEC * 1000;
const END_POINT_COUNT = 10;
/** Fewer times can be those at which a route's points were created, which have no order. */
const MIN_TIMED_POINT_COUNT = 50;

function createTimeSeries(points: readonly TimedPoint[]): Series {
  const getChangeMs = (fromIndex: number, toIndex: number) =>
    points[toIndex].timestampMs - points[fromIndex].timestampMs;
  const intervalsMs = sampleIndexes(points).map((index) => Math.abs(getChangeMs(index - 1, index)));
  const toleranceMs = NOISE_MS + getLowerMedian(intervalsMs);
  return {
    length: points.length,
    endValueCost: 3,
    maxEndCount: Infinity,
    isFaultyDetour: (_fromIndex, _toIndex, isSpike) => isSpike,
    findJump(fromIndex, toIndex) {
      const changeMs = getChangeMs(fromIndex, toIndex);
      if (Math.abs(changeMs) <= toleranceMs) return null;
      const isAtEnd = fromIndex < END_POINT_COUNT || toIndex >= points.length - END_POINT_COUNT;
      const maxPauseMs = isAtEnd ? MAX_END_PAUSE_MS : MAX_PAUSE_MS;
      const maxLikelySize = toleranceMs + (changeMs < 0 ? MAX_BACKWARD_MS : maxPauseMs);
      return { change: { x: changeMs, y: 0 }, maxOwnPaceSize: toleranceMs, maxLikelySize };
    },
  };
}

/** Makes the times of an unset or stale clock unknown. They would falsify date and duration. */
export function* cleanTimes(track: Track): SlicedTask<CleanedTrack> {
  const points = track.filter((point): point is TimedPoint => point.timestampMs !== undefined);
  if (points.length < MIN_TIMED_POINT_COUNT) return { track, faultyCount: 0 };
  const outliers = yield* findOutliers(createTimeSeries(points));
  const faultyPoints = new Set(outliers.map((index) => points[index]));
  return yield* omitValues(track, 'timestampMs', faultyPoints);
}
