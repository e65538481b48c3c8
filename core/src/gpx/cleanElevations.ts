import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { omitValues, type CleanedTrack } from './omitValues';
import { findOutliers, type JumpSeverity, type Series } from './outliers';
import { measureStep } from './trackSteps';

type ElevatedPoint = TrackPoint & { ele: number };

/** A change is a jump when it exceeds `noiseM` plus `gradient` over the step's distance. */
interface JumpRule extends JumpSeverity {
  noiseM: number;
  gradient: number;
  /** Applies where the points have times. */
  verticalSpeedMps: number;
  /** Set where only times tell the jump from a step on a steep slope. */
  requiresTimes?: true;
}

/** Steeper and faster than a cable car. */
const IMPOSSIBLE_JUMP: JumpRule = {
  noiseM: 30,
  gradient: 2,
  verticalSpeedMps: 8,
  maxExcursionLength: 120,
  maxTailLength: 30,
};

const FAST_JUMP: JumpRule = {
  ...IMPOSSIBLE_JUMP,
  noiseM: 100,
  gradient: 0.5,
  verticalSpeedMps: 10,
  requiresTimes: true,
};

/** A cable car is as fast, but for longer. A receiver does this while it acquires satellites. */
const BRIEF_JUMP: JumpRule = {
  noiseM: 15,
  gradient: 1,
  verticalSpeedMps: 4,
  requiresTimes: true,
  maxExcursionLength: 10,
  maxTailLength: 10,
};

/** A lift can do this, but does not return within a few points. */
const ABRUPT_JUMP: JumpRule = {
  noiseM: 15,
  gradient: 1,
  verticalSpeedMps: 1,
  maxExcursionLength: 3,
  maxTailLength: 0,
};

/** The most severe first. */
const JUMP_RULES = [IMPOSSIBLE_JUMP, FAST_JUMP, BRIEF_JUMP, ABRUPT_JUMP];
/** A spike can build up or decay over a few points. */
const STEADY_STEP_COUNT = 6;

/** Where a track really leaves the shore, its first step is gentle or like its second. */
const SHORE_NOISE_M = 8;
const SHORE_GRADIENT = 0.3;
const SHORE_STEP_FACTOR = 3;

function createElevationSeries(points: readonly ElevatedPoint[]): Series {
  const getSeparation = (fromIndex: number, toIndex: number) =>
    Math.abs(points[toIndex].ele - points[fromIndex].ele);
  return {
    length: points.length,
    steadyStepCount: STEADY_STEP_COUNT,
    isRepeated: (index) => points[index].ele === points[index - 1].ele,
    getSeparation,
    classifyJump(fromIndex, toIndex) {
      const changeM = getSeparation(fromIndex, toIndex);
      if (changeM <= ABRUPT_JUMP.noiseM) return null;
      const { distanceM, intervalSec } = measureStep(points[fromIndex], points[toIndex]);
      const isExceeded = ({ noiseM, gradient, verticalSpeedMps, requiresTimes }: JumpRule) =>
        changeM > noiseM + gradient * distanceM &&
        (intervalSec > 0 ? changeM > verticalSpeedMps * intervalSec : !requiresTimes);
      return JUMP_RULES.find(isExceeded) ?? null;
    },
  };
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

/**
 * Makes placeholder and outlier elevations unknown, so that terrain heights can replace them. A
 * track with nothing but zeros never had elevations, so they do not count as faulty.
 */
export function* cleanElevations(track: Track): SlicedTask<CleanedTrack> {
  const elevatedPoints = track.filter((point): point is ElevatedPoint => point.ele !== undefined);
  const faultyPoints = findZeroPlaceholders(elevatedPoints);
  yield 0;
  const points = elevatedPoints.filter((point) => !faultyPoints.has(point));
  const outliers = yield* findOutliers(createElevationSeries(points));
  outliers.forEach((index) => faultyPoints.add(points[index]));
  const cleaned = yield* omitValues(track, 'ele', faultyPoints);
  return points.length === 0 ? { ...cleaned, faultyCount: 0 } : cleaned;
}
