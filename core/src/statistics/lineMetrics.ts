import { getRoutingProfile, type Activity } from '../model/activity';
import type { Track } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { estimateDurationSec } from './duration';
import {
  createTimeProfile,
  getDurationsSec,
  sumDurationsSec,
  type DurationsByIncline,
} from './timeProfile';
import { createStatisticsAccumulator, type TrackStatistics } from './trackStatistics';

const POINTS_PER_SLICE = 2000;
/** The time by gradient is reported when it exceeds the formula's by more than 25% and 2 min. */
const MIN_EXCESS_FRACTION = 0.25;
const MIN_EXCESS_SEC = 2 * 60;
/** A smaller difference between the two times, either way, needs no explanation. */
const MIN_DIFFERENCE_SEC = 10 * 60;

interface LongerTime {
  durationSec: number;
  reason: 'steepDescent' | 'steepAscent';
}

/** The statistics and time estimates that the planner and the route and tour screens show. */
export interface LineMetrics extends TrackStatistics {
  /** The estimated time, by the standard formula. */
  durationSec: number;
  /**
   * The time by gradient, if it exceeds `durationSec` by `MIN_EXCESS_FRACTION` and
   * `MIN_EXCESS_SEC`.
   */
  longerTime: LongerTime | null;
  /** The time by gradient, if it differs from the estimated time by 10 minutes or more. */
  guidanceSec: number | null;
}

function findLongerTime(
  activity: Activity,
  estimatedSec: number,
  durationsSec: DurationsByIncline,
): LongerTime | null {
  const durationSec = sumDurationsSec(durationsSec);
  if (durationSec - estimatedSec <= Math.max(MIN_EXCESS_SEC, estimatedSec * MIN_EXCESS_FRACTION))
    return null;
  // On foot, the formula allows enough time for any climb.
  const isAscentSlower =
    getRoutingProfile(activity) !== 'hike' && durationsSec.uphill > durationsSec.downhill;
  return { durationSec, reason: isAscentSlower ? 'steepAscent' : 'steepDescent' };
}

/** `catalogSec` is a tour's own time, which may already allow for the gradient. */
export function* measureLine(
  track: Track,
  activity: Activity,
  catalogSec = 0,
): SlicedTask<LineMetrics> {
  const accumulator = createStatisticsAccumulator();
  const distancesM = new Float64Array(track.length);
  for (let index = 0; index < track.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / track.length;
    accumulator.addPoint(track[index]);
    distancesM[index] = accumulator.getDistanceM();
  }
  const statistics = accumulator.getStatistics();
  const durationSec = estimateDurationSec(activity, statistics.distanceM, statistics.ascentM);
  yield 1;
  const durationsSec = getDurationsSec(createTimeProfile(activity, track, distancesM));
  const longerTime = findLongerTime(activity, Math.max(durationSec, catalogSec), durationsSec);
  const gradientSec = sumDurationsSec(durationsSec);
  const isDifferent = Math.abs(gradientSec - (catalogSec || durationSec)) >= MIN_DIFFERENCE_SEC;
  return { ...statistics, durationSec, longerTime, guidanceSec: isDifferent ? gradientSec : null };
}
