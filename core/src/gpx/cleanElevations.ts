import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { createElevationSeries, type ElevatedPoint } from './elevationSeries';
import { findRecordingStartMs } from './measuredTimes';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers } from './outliers';
import { smoothElevations } from './smoothElevations';

/** A fault of this size shows poor reception. Without one, no elevation is ever smoothed. */
const LARGE_SPIKE_M = 50;

/** Where a track really leaves the shore, its first step is gentle or like its second. */
const SHORE_NOISE_M = 8;
const SHORE_GRADIENT = 0.3;
const SHORE_STEP_FACTOR = 3;

/** Whether the track comes down to 0 m by way of `points[index]`, from the side `direction`. */
function isShore(points: readonly ElevatedPoint[], index: number, direction: 1 | -1): boolean {
  if (!(index in points)) return false;
  const { ele } = points[index];
  const distanceM = getDistanceM(points[index], points[index - direction]);
  const nextChangeM = index + direction in points ? points[index + direction].ele - ele : 0;
  const isGentle = Math.abs(ele) <= SHORE_NOISE_M + SHORE_GRADIENT * distanceM;
  return isGentle || (SHORE_STEP_FACTOR * nextChangeM) / ele >= 1;
}

/** Devices write 0 for "no altitude". A run of zeros is real only if the track comes down to it. */
function findZeroPlaceholders(points: readonly ElevatedPoint[]): Set<TrackPoint> {
  const placeholders = new Set<TrackPoint>();
  for (let start = 0, end = 0; start < points.length; start = ++end) {
    while (end < points.length && points[end].ele === 0) end++;
    if (end === start || isShore(points, start - 1, -1) || isShore(points, end, 1)) continue;
    for (let index = start; index < end; index++) placeholders.add(points[index]);
  }
  return placeholders;
}

function hasLargeSpike(points: readonly ElevatedPoint[], faultyPoints: Set<TrackPoint>): boolean {
  let keptPoint = points.find((point) => !faultyPoints.has(point)) ?? points[0];
  return points.some((point) => {
    if (!faultyPoints.has(point)) keptPoint = point;
    return Math.abs(point.ele - keptPoint.ele) > LARGE_SPIKE_M;
  });
}

/**
 * Makes placeholder and outlier elevations unknown, so that terrain heights can replace them. A
 * track with nothing but zeros never had elevations, so they do not count as faulty.
 */
export function* cleanElevations(track: Track): SlicedTask<CleanedTrack & { isSmoothed?: true }> {
  const elevatedPoints = track.filter((point): point is ElevatedPoint => point.ele !== undefined);
  const faultyPoints = findZeroPlaceholders(elevatedPoints);
  yield 0;
  const points = elevatedPoints.filter((point) => !faultyPoints.has(point));
  const hasMeasuredTimes = findRecordingStartMs(track) !== undefined;
  const outliers = yield* findOutliers(createElevationSeries(points, hasMeasuredTimes));
  outliers.forEach((index) => faultyPoints.add(points[index]));
  const cleaned = yield* omitValues(track, 'ele', faultyPoints);
  if (points.length === 0) return { ...cleaned, faultyCount: 0 };
  if (faultyPoints.size === 0 || !hasLargeSpike(elevatedPoints, faultyPoints)) return cleaned;
  const smoothedTrack = yield* smoothElevations(cleaned.track);
  return smoothedTrack ? { ...cleaned, track: smoothedTrack, isSmoothed: true } : cleaned;
}
