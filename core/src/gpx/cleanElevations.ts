import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { createElevationSeries, hasElevation, type ElevatedPoint } from './elevationSeries';
import { findRecordingStartMs } from './measuredTimes';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers } from './outliers';
import { removeOffsets } from './removeOffsets';
import { smoothElevations } from './smoothElevations';
import { getLowerMedian, sampleIndexes } from './trackSteps';

/** A fault of this size shows poor reception. */
const LARGE_SPIKE_M = 50;
const MIN_SCATTER_M = 2;
const MIN_CABLE_CAR_STEP_M = 25;
const MAX_CABLE_CAR_GRADIENT = 2;

/** Where a track really leaves the shore, its first step is gentle or like its second. */
const SHORE_NOISE_M = 8;
const SHORE_GRADIENT = 0.3;
const SHORE_STEP_FACTOR = 3;
/** An elevation model has exactly 0 m at the foot of a sea cliff. A receiver takes time to descend. */
const MAX_SEA_CLIFF_M = 150;
const SEA_CLIFF_GRADIENT = 1.5;

/** Whether the track comes down to 0 m by way of `points[index]`, from the side `direction`. */
function isShore(
  points: readonly ElevatedPoint[],
  index: number,
  direction: 1 | -1,
  maxCliffM: number,
): boolean {
  if (!(index in points)) return false;
  const { ele } = points[index];
  const distanceM = getDistanceM(points[index], points[index - direction]);
  const nextChangeM = index + direction in points ? points[index + direction].ele - ele : 0;
  const maxDropM = Math.max(
    SHORE_GRADIENT * distanceM,
    Math.min(maxCliffM, SEA_CLIFF_GRADIENT * distanceM),
  );
  return Math.abs(ele) <= SHORE_NOISE_M + maxDropM || (SHORE_STEP_FACTOR * nextChangeM) / ele >= 1;
}

/** Devices write 0 or -1 for "no altitude". A run of it is real only if the track descends to it. */
function findZeroPlaceholders(
  points: readonly ElevatedPoint[],
  maxCliffM: number,
): Set<TrackPoint> {
  const placeholders = new Set<TrackPoint>();
  for (let start = 0, end = 0; start < points.length; start = ++end) {
    const placeholderM = points[start].ele === -1 ? -1 : 0;
    while (end < points.length && points[end].ele === placeholderM) end++;
    if (
      end === start ||
      isShore(points, start - 1, -1, maxCliffM) ||
      isShore(points, end, 1, maxCliffM)
    )
      continue;
    for (let index = start; index < end; index++) placeholders.add(points[index]);
  }
  return placeholders;
}

/** A slowly decaying spike is no outlier, but its first step fits no lift and no cable car. */
function hasLargeSpike(points: readonly ElevatedPoint[], faultyPoints: Set<TrackPoint>): boolean {
  let keptPoint = points.find((point) => !faultyPoints.has(point)) ?? points[0];
  return points.some((point) => {
    const from = keptPoint;
    if (!faultyPoints.has(point)) keptPoint = point;
    const changeM = Math.abs(point.ele - from.ele);
    if (changeM <= LARGE_SPIKE_M || faultyPoints.has(point)) return changeM > LARGE_SPIKE_M;
    const distanceM = getDistanceM(from, point);
    return distanceM > MIN_CABLE_CAR_STEP_M && changeM > MAX_CABLE_CAR_GRADIENT * distanceM;
  });
}

/** Whether `points` have no large spike, offset or scatter. It needs no distances, so it is fast. */
function isRegular(points: readonly ElevatedPoint[]): boolean {
  const getChangeM = (index: number) => Math.abs(points[index].ele - points[index - 1].ele);
  for (let index = 1; index < points.length; index++)
    if (getChangeM(index) > LARGE_SPIKE_M / 2) return false;
  return !(getLowerMedian(sampleIndexes(points).map(getChangeM)) > MIN_SCATTER_M);
}

/**
 * Makes placeholder and outlier elevations unknown, so that terrain heights can replace them. A
 * track with nothing but zeros never had elevations, so they do not count as faulty.
 */
export function* cleanElevations(track: Track): SlicedTask<CleanedTrack & { isSmoothed?: true }> {
  const elevatedPoints = track.filter(hasElevation);
  const hasMeasuredTimes = findRecordingStartMs(track) !== undefined;
  const faultyPoints = findZeroPlaceholders(elevatedPoints, hasMeasuredTimes ? 0 : MAX_SEA_CLIFF_M);
  yield 0;
  const points = elevatedPoints.filter((point) => !faultyPoints.has(point));
  const outliers = yield* findOutliers(createElevationSeries(points, hasMeasuredTimes));
  outliers.forEach((index) => faultyPoints.add(points[index]));
  const cleaned = yield* omitValues(track, 'ele', faultyPoints);
  if (points.length === 0) return { ...cleaned, faultyCount: 0 };
  if (isRegular(elevatedPoints)) return cleaned;
  const shiftedTrack = yield* removeOffsets(cleaned.track, hasMeasuredTimes);
  const hasSpike = hasLargeSpike(elevatedPoints, faultyPoints);
  const smoothedTrack =
    (yield* smoothElevations(shiftedTrack ?? cleaned.track, hasSpike)) ?? shiftedTrack;
  return smoothedTrack ? { ...cleaned, track: smoothedTrack, isSmoothed: true } : cleaned;
}
