import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { getVehicleRangeM, type Change, type Jump } from './jumps';
import { findRecordingStartMs } from './measuredTimes';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers } from './outliers';
import { smoothElevations } from './smoothElevations';
import { getIntervalSec } from './trackSteps';

type ElevatedPoint = TrackPoint & { ele: number };

/** A change is a jump beyond this noise, plus this gradient, plus climbing at this speed. */
const NOISE_M = 15;
const GRADIENT = 0.5;
const CLIMBING_SPEED_MPS = 0.5;
/** Gives the duration of a step that has no times. */
const WALKING_SPEED_MPS = 1;
const STEADY_STEP_COUNT = 3;
const MAX_STEADY_DEVIATION_FRACTION = 0.4;
/** The fastest and the tallest lifts in Europe, roughly. */
const MAX_LIFT_SPEED_MPS = 7;
const MAX_LIFT_HEIGHT_M = 300;

/** A fault of this size shows poor reception. Without one, no elevation is ever smoothed. */
const LARGE_SPIKE_M = 50;

/** Where a track really leaves the shore, its first step is gentle or like its second. */
const SHORE_NOISE_M = 8;
const SHORE_GRADIENT = 0.3;
const SHORE_STEP_FACTOR = 3;

function getElevationChange(from: ElevatedPoint, to: ElevatedPoint): Change {
  return { x: to.ele - from.ele, y: 0 };
}

/** Whether the steps before or after a pair all change alike, as on a steep cable car. */
function isSteadyChange(points: readonly ElevatedPoint[], fromIndex: number, toIndex: number) {
  const changeM = points[toIndex].ele - points[fromIndex].ele;
  const isSteadyFrom = (startIndex: number) => {
    const endIndex = startIndex + STEADY_STEP_COUNT;
    if (startIndex < 0 || endIndex >= points.length) return false;
    for (let index = startIndex; index < endIndex; index++) {
      const ratio = (points[index + 1].ele - points[index].ele) / changeM;
      if (Math.abs(ratio - 1) > MAX_STEADY_DEVIATION_FRACTION) return false;
    }
    return true;
  };
  return isSteadyFrom(fromIndex - STEADY_STEP_COUNT) || isSteadyFrom(toIndex);
}

function findElevationJump(
  points: readonly ElevatedPoint[],
  fromIndex: number,
  toIndex: number,
  hasMeasuredTimes: boolean,
): Jump | null {
  const from = points[fromIndex];
  const to = points[toIndex];
  const changeM = Math.abs(to.ele - from.ele);
  if (changeM <= NOISE_M) return null;
  const distanceM = getDistanceM(from, to);
  const intervalSec = getIntervalSec(from, to);
  const isTimed = hasMeasuredTimes && intervalSec > 0;
  const climbingSec = isTimed ? intervalSec : distanceM / WALKING_SPEED_MPS;
  const toleranceM = NOISE_M + GRADIENT * distanceM + CLIMBING_SPEED_MPS * climbingSec;
  if (changeM <= toleranceM || isSteadyChange(points, fromIndex, toIndex)) return null;

  // A lift needs no distance, and a cable car exceeds `GRADIENT` by up to 1.
  let rideM = MAX_LIFT_HEIGHT_M + distanceM;
  if (isTimed) {
    const rangeM = getVehicleRangeM(points, fromIndex, toIndex, getElevationChange);
    rideM = Math.min(rideM, rangeM, MAX_LIFT_SPEED_MPS * intervalSec);
  }
  const maxSize = to.isAfterBreak ? Infinity : toleranceM + rideM;
  return { change: getElevationChange(from, to), maxSize };
}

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
  const outliers = yield* findOutliers({
    length: points.length,
    findJump: (fromIndex, toIndex) =>
      findElevationJump(points, fromIndex, toIndex, hasMeasuredTimes),
  });
  outliers.forEach((index) => faultyPoints.add(points[index]));
  const cleaned = yield* omitValues(track, 'ele', faultyPoints);
  if (points.length === 0) return { ...cleaned, faultyCount: 0 };
  if (faultyPoints.size === 0 || !hasLargeSpike(elevatedPoints, faultyPoints)) return cleaned;
  const smoothedTrack = yield* smoothElevations(cleaned.track);
  return smoothedTrack ? { ...cleaned, track: smoothedTrack, isSmoothed: true } : cleaned;
}
