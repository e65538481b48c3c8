import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate, Track } from '../model/track';
import { getSize, getVehicleRangeM, type Change, type Jump } from './jumps';
import type { Series } from './outliers';
import { getIntervalSec, getLowerMedian, measureShorterStep, measureStep } from './trackSteps';

/** A step is a jump beyond `noiseM` plus `stepFactor` times the median step around it. */
const TIMED_TOLERANCE = { noiseM: 100, stepFactor: 3 };
/** The steps of a planned line vary far more than those of a recording. */
const UNTIMED_TOLERANCE = { noiseM: 200, stepFactor: 15 };
const MEDIAN_RADIUS_STEP_COUNT = 5;
/** The search for outliers moves along the track, so older values are rarely needed again. */
const MAX_MEMOIZED_COUNT = 1000;
/** An airliner with a tailwind. */
const MAX_SPEED_MPS = 350;
const MIN_STALE_FIX_DISTANCE_M = 5000;
/** A shorter line has too few steps to tell which of its ends is remote. */
const MIN_STALE_FIX_POINT_COUNT = 10;

interface MedianStep {
  distanceM: number;
  speedMps: number;
}

/** Two points of a line, and the smaller of the median steps around them. */
interface PointPair {
  fromIndex: number;
  toIndex: number;
  change: Change;
  medianStep: MedianStep;
}

const isSamePosition = (first: Coordinate, second: Coordinate | undefined) =>
  first.lat === second?.lat && first.lon === second.lon;

/** Returns the metres east and north. */
function getPositionChange(from: Coordinate, to: Coordinate): Change {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const latCosine = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return { x: eastDeg * latCosine * METERS_PER_DEGREE, y: (to.lat - from.lat) * METERS_PER_DEGREE };
}

function memoizeByIndex<Value>(computeValue: (index: number) => Value): (index: number) => Value {
  const values = new Map<number, Value>();
  return (index) => {
    const value = values.get(index) ?? computeValue(index);
    if (values.size >= MAX_MEMOIZED_COUNT) values.clear();
    values.set(index, value);
    return value;
  };
}

function createMedianStepGetter(line: Track, hasMeasuredTimes: boolean) {
  // A planned line can really return to one hut at every second point.
  const getStep = memoizeByIndex((index) =>
    hasMeasuredTimes ? measureShorterStep(line, index) : measureStep(line[index - 1], line[index]),
  );
  return memoizeByIndex((centerIndex): MedianStep => {
    const distancesM: number[] = [];
    const speedsMps: number[] = [];
    const firstIndex = Math.max(1, centerIndex + 1 - MEDIAN_RADIUS_STEP_COUNT);
    const lastIndex = Math.min(line.length - 1, centerIndex + MEDIAN_RADIUS_STEP_COUNT);
    for (let index = firstIndex; index <= lastIndex; index++) {
      const { distanceM, speedMps } = getStep(index);
      distancesM.push(distanceM);
      speedsMps.push(speedMps);
    }
    return { distanceM: getLowerMedian(distancesM), speedMps: getLowerMedian(speedsMps) || 0 };
  });
}

/** In a tunnel, some receivers repeat their last fix. Returns the index at which it was new. */
function findFixIndex(line: Track, index: number): number {
  let fixIndex = index;
  while (fixIndex > 0 && isSamePosition(line[index], line[fixIndex - 1])) fixIndex--;
  return fixIndex === 0 ? index : fixIndex;
}

function findTimedJump(line: Track, pair: PointPair): Jump | null {
  const { fromIndex, toIndex, change, medianStep } = pair;
  const { noiseM, stepFactor } = TIMED_TOLERANCE;
  const toleranceM = noiseM + stepFactor * medianStep.distanceM;
  if (getSize(change) <= toleranceM) return null;
  const fixIndex = findFixIndex(line, fromIndex);
  const ownPaceM = medianStep.speedMps * getIntervalSec(line[fromIndex], line[toIndex]) || 0;
  const rideM = Math.min(
    getVehicleRangeM(line, fixIndex, toIndex, getPositionChange),
    MAX_SPEED_MPS * getIntervalSec(line[fixIndex], line[toIndex]),
  );
  const maxOwnPaceSize = Math.max(toleranceM, noiseM + stepFactor * ownPaceM);
  // `rideM` is NaN for equal times.
  return { change, maxOwnPaceSize, maxPossibleSize: maxOwnPaceSize + (rideM || Infinity) };
}

/** With no times any step can be a ferry, except one to a single remote position at an end. */
function findUntimedJump(line: Track, pair: PointPair): Jump | null {
  const { fromIndex, toIndex, change, medianStep } = pair;
  const toleranceM = UNTIMED_TOLERANCE.noiseM + UNTIMED_TOLERANCE.stepFactor * medianStep.distanceM;
  // A planned line returns from a dead end through the very same points.
  const isDeadEnd =
    isSamePosition(line[fromIndex], line[toIndex + 1]) ||
    isSamePosition(line[toIndex], line[fromIndex - 1]);
  if (isDeadEnd || getSize(change) <= toleranceM) return null;
  const canBeStale =
    line.length >= MIN_STALE_FIX_POINT_COUNT &&
    (isSamePosition(line[fromIndex], line[0]) || isSamePosition(line[toIndex], line.at(-1)));
  const remoteM = Math.max(MIN_STALE_FIX_DISTANCE_M, line.length * medianStep.distanceM);
  const maxPossibleSize = canBeStale ? toleranceM + remoteM : Infinity;
  return { change, maxOwnPaceSize: toleranceM, maxPossibleSize };
}

export function createPositionSeries(line: Track, hasMeasuredTimes: boolean): Series {
  const getMedianStep = createMedianStepGetter(line, hasMeasuredTimes);
  return {
    length: line.length,
    // A receiver can also alternate between its own fixes and one cell tower.
    isRepeated: (index) =>
      index > 1 &&
      (isSamePosition(line[index], line[index - 1]) ||
        isSamePosition(line[index], line[index - 2])),
    findJump(fromIndex, toIndex) {
      const from = line[fromIndex];
      const to = line[toIndex];
      const upperBoundDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
      if (upperBoundDeg * METERS_PER_DEGREE < TIMED_TOLERANCE.noiseM) return null;
      const fromStep = getMedianStep(fromIndex);
      const toStep = getMedianStep(toIndex);
      const medianStep = fromStep.distanceM < toStep.distanceM ? fromStep : toStep;
      const pair = { fromIndex, toIndex, change: getPositionChange(from, to), medianStep };
      const isTimed =
        hasMeasuredTimes && from.timestampMs !== undefined && to.timestampMs !== undefined;
      return isTimed ? findTimedJump(line, pair) : findUntimedJump(line, pair);
    },
  };
}
