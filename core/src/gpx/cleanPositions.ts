import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate, Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { getSize, getVehicleRangeM, type Change, type Jump } from './jumps';
import { findRecordingStartMs } from './measuredTimes';
import { findOutliers } from './outliers';
import { getIntervalSec, getLowerMedian, measureShorterStep } from './trackSteps';

/** A step is a jump beyond `noiseM` plus `stepFactor` times the median step around it. */
const TIMED_TOLERANCE = { noiseM: 100, stepFactor: 3 };
/** The steps of a planned line vary far more than those of a recording. */
const UNTIMED_TOLERANCE = { noiseM: 200, stepFactor: 15 };
const MEDIAN_RADIUS_STEP_COUNT = 5;
/** An airliner with a tailwind. */
const MAX_SPEED_MPS = 350;
const MIN_STALE_FIX_DISTANCE_M = 5000;
/** A shorter line has too few steps to tell which of its ends is remote. */
const MIN_STALE_FIX_POINT_COUNT = 10;

const ORIGIN_TOLERANCE_DEG = 0.001;
/** No land lies within this many degrees of 0,0. */
const ORIGIN_RADIUS_DEG = 4;

const isSamePosition = (first: Coordinate, second: Coordinate | undefined) =>
  first.lat === second?.lat && first.lon === second.lon;

/** Returns the metres east and north. */
function getPositionChange(from: Coordinate, to: Coordinate): Change {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const latCosine = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return { x: eastDeg * latCosine * METERS_PER_DEGREE, y: (to.lat - from.lat) * METERS_PER_DEGREE };
}

/** Returns the median of the steps before and after a pair, each extended to `intervalSec`. */
function getMedianStepM(line: Track, fromIndex: number, toIndex: number, intervalSec: number) {
  const stepsM: number[] = [];
  for (let offset = 0; offset < MEDIAN_RADIUS_STEP_COUNT; offset++) {
    for (const index of [fromIndex - offset, toIndex + offset + 1]) {
      if (index < 1 || index >= line.length) continue;
      const step = measureShorterStep(line, index);
      stepsM.push(Math.max(step.distanceM, step.speedMps * intervalSec || 0));
    }
  }
  return getLowerMedian(stepsM);
}

/** In a tunnel, some receivers repeat their last fix. Returns the index at which it was new. */
function findFixIndex(line: Track, index: number): number {
  let fixIndex = index;
  while (fixIndex > 0 && isSamePosition(line[index], line[fixIndex - 1])) fixIndex--;
  return fixIndex === 0 ? index : fixIndex;
}

function findTimedJump(line: Track, fromIndex: number, toIndex: number): Jump | null {
  const change = getPositionChange(line[fromIndex], line[toIndex]);
  const intervalSec = getIntervalSec(line[fromIndex], line[toIndex]);
  const { noiseM, stepFactor } = TIMED_TOLERANCE;
  const toleranceM = noiseM + stepFactor * getMedianStepM(line, fromIndex, toIndex, intervalSec);
  if (!(getSize(change) > toleranceM)) return null;
  const fixIndex = findFixIndex(line, fromIndex);
  const rangeM = Math.min(
    getVehicleRangeM(line, fixIndex, toIndex, getPositionChange),
    MAX_SPEED_MPS * getIntervalSec(line[fixIndex], line[toIndex]),
  );
  return { change, maxSize: toleranceM + (rangeM || Infinity) };
}

/** With no times any step can be a ferry, except one to a single remote position at an end. */
function findUntimedJump(line: Track, fromIndex: number, toIndex: number): Jump | null {
  const change = getPositionChange(line[fromIndex], line[toIndex]);
  const medianStepM = getMedianStepM(line, fromIndex, toIndex, 0);
  const toleranceM = UNTIMED_TOLERANCE.noiseM + UNTIMED_TOLERANCE.stepFactor * medianStepM;
  if (!(getSize(change) > toleranceM)) return null;
  // A planned line returns from a dead end through the very same points.
  const isDeadEnd =
    isSamePosition(line[fromIndex], line[toIndex + 1]) ||
    isSamePosition(line[toIndex], line[fromIndex - 1]);
  if (isDeadEnd) return null;
  const isAtEnd =
    isSamePosition(line[fromIndex], line[0]) || isSamePosition(line[toIndex], line.at(-1));
  const remoteM = toleranceM + Math.max(MIN_STALE_FIX_DISTANCE_M, line.length * medianStepM);
  const canBeStale = isAtEnd && line.length >= MIN_STALE_FIX_POINT_COUNT;
  return { change, maxSize: canBeStale ? remoteM : Infinity };
}

function findPositionOutliers(line: Track, hasMeasuredTimes: boolean): SlicedTask<number[]> {
  return findOutliers({
    length: line.length,
    isRepeated: (index) =>
      index > 1 &&
      (isSamePosition(line[index], line[index - 1]) ||
        isSamePosition(line[index], line[index - 2])),
    findJump(fromIndex, toIndex) {
      const from = line[fromIndex];
      const to = line[toIndex];
      const upperBoundDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
      if (upperBoundDeg * METERS_PER_DEGREE < TIMED_TOLERANCE.noiseM) return null;
      const isTimed = hasMeasuredTimes && getIntervalSec(from, to) > 0;
      return (isTimed ? findTimedJump : findUntimedJump)(line, fromIndex, toIndex);
    },
  });
}

/** Splits `track` at its breaks, except those beside a segment of a single point. */
function splitIntoLines(track: Track): Track[] {
  const startsSegment = (index: number) => index === track.length || track[index].isAfterBreak;
  const lines: Track[] = [];
  let startIndex = 0;
  for (let index = 2; index < track.length; index++) {
    if (!track[index].isAfterBreak || startsSegment(index - 1) || startsSegment(index + 1))
      continue;
    lines.push(track.slice(startIndex, index));
    startIndex = index;
  }
  lines.push(track.slice(startIndex));
  return lines;
}

/** A break before a removed point moves to the next point that stays. */
function removePoints(track: Track, isRemoved: (point: TrackPoint) => boolean): Track {
  const points: TrackPoint[] = [];
  let isAfterBreak = false;
  track.forEach((point) => {
    isAfterBreak = points.length > 0 && (isAfterBreak || point.isAfterBreak === true);
    if (isRemoved(point)) return;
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

const isOrigin = ({ lat, lon }: Coordinate) => lat * lat + lon * lon < ORIGIN_TOLERANCE_DEG ** 2;
const isFarFromOrigin = ({ lat, lon }: Coordinate) => Math.hypot(lat, lon) > ORIGIN_RADIUS_DEG;

/** Removes outliers, and the 0,0 that a receiver writes with no fix. */
export function* cleanPositions(rawTrack: Track): SlicedTask<Track> {
  const hasPlaceholders = rawTrack.some(isOrigin) && rawTrack.some(isFarFromOrigin);
  const track = hasPlaceholders ? removePoints(rawTrack, isOrigin) : rawTrack;
  const hasMeasuredTimes = findRecordingStartMs(track) !== undefined;
  const outliers = new Set<TrackPoint>();
  for (const line of splitIntoLines(track)) {
    const indexes = yield* findPositionOutliers(line, hasMeasuredTimes);
    indexes.forEach((index) => outliers.add(line[index]));
  }
  return outliers.size === 0 ? track : removePoints(track, (point) => outliers.has(point));
}
