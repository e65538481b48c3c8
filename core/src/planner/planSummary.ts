import { joinTracks } from '../elevation/joinTracks';
import { thinTrack } from '../geometry/thinTrack';
import type { Track } from '../model/track';
import { createElevationProfile, type ElevationProfile } from '../statistics/elevationProfile';
import { measureLine, type LineMetrics } from '../statistics/lineMetrics';
import type { SlicedTask } from '../tasks/slicedTask';
import { getPlanActivity, type Plan } from './plan';

/** The profile is computed in one slice, so its track is thinned to 20,000 points. */
const MAX_PROFILE_POINT_COUNT = 20_000;

export interface PlanSummary extends LineMetrics {
  elevationProfile: ElevationProfile | null;
}

export function getPlanTrack({ segments }: Pick<Plan, 'segments'>): Track {
  return joinTracks(segments.map(({ track, kind }) => ({ track, isFixed: kind === 'original' })));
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
  const metrics = yield* measureLine(track, getPlanActivity(plan));
  return { ...metrics, elevationProfile: yield* createProfile(track, metrics.distanceM) };
}
