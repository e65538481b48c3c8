import { getDistanceM, METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate, Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { findOutliers, type JumpSeverity, type Series } from './outliers';
import { getLowerMedian, getQuantile, measureStep, sampleIndexes } from './trackSteps';

/** A receiver that catches up after a gorge jumps by 100 m or so, and is right afterwards. */
const MIN_JUMP_M = 200;
const MIN_JUMP_SPEED_MPS = 25;
/** Relative to the track's median speed, so that a drive or a flight has no jumps. */
const JUMP_SPEED_FACTOR = 12;

const MAX_TRAIN_SPEED_MPS = 100;
const STEADY_STEP_COUNT = 3;

/** A spike leads straight back, so it can be shorter and slower than other jumps. */
const MIN_SPIKE_M = 100;
const MIN_SPIKE_SPEED_MPS = 8;

/** With no times, only a step far longer than the median step, or than nine in ten, is a jump. */
const MEDIAN_STEP_FACTOR = 100;
const UPPER_DECILE_STEP_FACTOR = 20;
const MIN_REMOTE_DISTANCE_M = 5000;

const TOO_FAST: JumpSeverity = { maxExcursionLength: 60, maxTailLength: 10 };
/** Longer than all of the track's ordinary steps together, such as a fix from the day before. */
const REMOTE: JumpSeverity = { maxExcursionLength: 3, maxTailLength: 10 };
/** Remote, and faster than any train. */
const IMPOSSIBLE: JumpSeverity = { maxExcursionLength: 60, maxTailLength: 60 };
/** At the end of a line, such a step can be a ferry or a lift. */
const SPIKE: JumpSeverity = { maxExcursionLength: 3, maxTailLength: 0 };

/** No land lies within this many degrees of 0,0. */
const ORIGIN_RADIUS_DEG = 4;

function createPositionSeries(track: Track): Series {
  const steps = sampleIndexes(track)
    .map((index) => measureStep(track[index - 1], track[index]))
    .filter(({ distanceM }) => distanceM > 0);
  const stepsM = steps.map(({ distanceM }) => distanceM);
  const medianStepM = getLowerMedian(stepsM) || 0;
  const upperDecileStepM = getQuantile(stepsM, 0.9) || 0;
  const medianSpeedMps = getLowerMedian(steps.map(({ speedMps }) => speedMps)) || 0;
  const maxSpeedMps = Math.max(MIN_JUMP_SPEED_MPS, JUMP_SPEED_FACTOR * medianSpeedMps);
  const spikeSpeedMps = Math.max(MIN_SPIKE_SPEED_MPS, JUMP_SPEED_FACTOR * medianSpeedMps);
  const longStepM = Math.max(
    MIN_JUMP_M,
    Math.min(MEDIAN_STEP_FACTOR * medianStepM, UPPER_DECILE_STEP_FACTOR * upperDecileStepM),
  );
  const remoteDistanceM = Math.max(
    MIN_REMOTE_DISTANCE_M,
    Math.max(MEDIAN_STEP_FACTOR, track.length) * medianStepM,
  );

  const startsSegment = (index: number) => index === 0 || track[index].isAfterBreak === true;
  const endsSegment = (index: number) => index === track.length - 1 || startsSegment(index + 1);
  /** A break between two lines is never a jump, unless one of them has a single point. */
  const isBreakBetweenLines = (index: number) =>
    startsSegment(index) && !endsSegment(index) && !startsSegment(index - 1);

  return {
    length: track.length,
    steadyStepCount: STEADY_STEP_COUNT,
    isRepeated: (index) =>
      track[index].lat === track[index - 1].lat && track[index].lon === track[index - 1].lon,
    getSeparation: (fromIndex, toIndex) => getDistanceM(track[fromIndex], track[toIndex]),
    classifyJump(fromIndex, toIndex) {
      const from = track[fromIndex];
      const to = track[toIndex];
      const upperBoundDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
      if (upperBoundDeg * METERS_PER_DEGREE < MIN_SPIKE_M) return null;
      const { distanceM, speedMps } = measureStep(from, to);
      if (distanceM < MIN_SPIKE_M || isBreakBetweenLines(Math.max(fromIndex, toIndex))) return null;
      const isTooFast = distanceM >= MIN_JUMP_M && speedMps > maxSpeedMps;
      const isRemote = distanceM > remoteDistanceM;
      if (isTooFast) return isRemote && speedMps > MAX_TRAIN_SPEED_MPS ? IMPOSSIBLE : TOO_FAST;
      if (isRemote) return REMOTE;
      const isSpike = Number.isNaN(speedMps) ? distanceM > longStepM : speedMps > spikeSpeedMps;
      return isSpike ? SPIKE : null;
    },
  };
}

/** A break before a removed point moves to the next point that stays. */
function removePoints(
  track: Track,
  isRemoved: (point: TrackPoint, index: number) => boolean,
): Track {
  const points: TrackPoint[] = [];
  let isAfterBreak = false;
  track.forEach((point, index) => {
    isAfterBreak = points.length > 0 && (isAfterBreak || point.isAfterBreak === true);
    if (isRemoved(point, index)) return;
    const { isAfterBreak: hadBreak = false } = point;
    if (isAfterBreak === hadBreak) points.push(point);
    else points.push(setBreak(point, isAfterBreak));
    isAfterBreak = false;
  });
  return points;
}

function setBreak(point: TrackPoint, isAfterBreak: boolean): TrackPoint {
  const copy: TrackPoint = { ...point, isAfterBreak: true };
  if (!isAfterBreak) delete copy.isAfterBreak;
  return copy;
}

export const isOrigin = ({ lat, lon }: Coordinate) => lat === 0 && lon === 0;
const isFarFromOrigin = ({ lat, lon }: Coordinate) => Math.hypot(lat, lon) > ORIGIN_RADIUS_DEG;

/** Removes the 0,0 that a receiver writes with no fix, and points that it placed far away. */
export function* cleanPositions(rawTrack: Track): SlicedTask<Track> {
  const hasPlaceholders = rawTrack.some(isOrigin) && rawTrack.some(isFarFromOrigin);
  const track = hasPlaceholders ? removePoints(rawTrack, isOrigin) : rawTrack;
  const outliers = yield* findOutliers(createPositionSeries(track));
  return outliers.size === 0 ? track : removePoints(track, (_, index) => outliers.has(index));
}
