import { thinTrack } from '../geometry/thinTrack';
import { getHardestGrades, type Grades } from '../model/grades';
import type { Track, TrackPoint } from '../model/track';
import { estimateDurationSec } from '../statistics/duration';
import { createElevationProfile, type ElevationProfile } from '../statistics/elevationProfile';
import { createStatisticsAccumulator, type TrackStatistics } from '../statistics/trackStatistics';
import type { SlicedTask } from '../tasks/slicedTask';
import type { Plan } from './plan';

const POINTS_PER_SLICE = 2000;
/** The profile is measured in one slice. */
const MAX_PROFILE_POINT_COUNT = 20_000;

export const UNKNOWN_GRADES: Grades = { sacGrade: null, mtbGrade: null, hasUngradedSections: true };

export interface PlanSummary extends TrackStatistics {
  elevationProfile: ElevationProfile | null;
  /** Whether a segment has no elevations, so that ascent, descent and time are lower bounds. */
  lacksElevations: boolean;
  grades: Grades;
}

export function getPlanTrack({ segments }: Plan): Track {
  const track: TrackPoint[] = segments.slice(0, 1).map((segment) => segment.track[0]);
  for (const segment of segments) {
    for (let index = 1; index < segment.track.length; index++) track.push(segment.track[index]);
  }
  return track;
}

function* measureTrack(track: Track): SlicedTask<TrackStatistics> {
  const accumulator = createStatisticsAccumulator();
  for (let index = 0; index < track.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / track.length;
    accumulator.addPoint(track[index]);
  }
  return accumulator.getStatistics();
}

/** Thinning cuts corners, so the profile is stretched back to the track's `distanceM`. */
function* createProfile(track: Track, distanceM: number): SlicedTask<ElevationProfile | null> {
  const thinnedTrack = thinTrack(track, MAX_PROFILE_POINT_COUNT);
  yield 1;
  const profile = createElevationProfile(thinnedTrack);
  if (!profile) return null;
  const samples = profile.samples.map((sample) => ({
    ...sample,
    distanceM: (sample.distanceM * distanceM) / profile.distanceM,
  }));
  return { ...profile, samples, distanceM };
}

export function* summarizePlan(plan: Plan): SlicedTask<PlanSummary> {
  const track = getPlanTrack(plan);
  const statistics = yield* measureTrack(track);
  const settledSegments = plan.segments.filter(({ kind }) => kind !== 'pending');
  return {
    ...statistics,
    durationSec: estimateDurationSec(plan.profile, statistics.distanceM, statistics.ascentM),
    elevationProfile: yield* createProfile(track, statistics.distanceM),
    lacksElevations: settledSegments.some((segment) =>
      segment.track.every(({ ele }) => ele === undefined),
    ),
    grades: getHardestGrades(
      settledSegments.map((segment) =>
        segment.kind === 'routed' ? segment.grades : UNKNOWN_GRADES,
      ),
    ),
  };
}
