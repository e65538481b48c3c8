import { getHardestGrades, type Grades } from '../model/grades';
import type { Track, TrackPoint } from '../model/track';
import { estimateDurationSec } from '../statistics/duration';
import { createElevationProfile, type ElevationProfile } from '../statistics/elevationProfile';
import { getTrackStatistics, type TrackStatistics } from '../statistics/trackStatistics';
import type { Plan } from './plan';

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

export function summarizePlan(plan: Plan): PlanSummary {
  const track = getPlanTrack(plan);
  const statistics = getTrackStatistics(track);
  const settledSegments = plan.segments.filter(({ kind }) => kind !== 'pending');
  return {
    ...statistics,
    durationSec: estimateDurationSec(plan.profile, statistics.distanceM, statistics.ascentM),
    elevationProfile: createElevationProfile(track),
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
