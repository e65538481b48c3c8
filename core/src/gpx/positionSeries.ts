import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { getDistanceM, METERS_PER_DEGREE } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate, Track } from '../model/track';
import { getSize, getVehicleRangeM, isContinued, RIDE_EVIDENCE_FACTOR, type Change } from './jumps';
import { MAX_SPIKE_VALUE_COUNT, type Series } from './outliers';
import {
  createLocalStepGetter,
  getIntervalSec,
  getStepQuantile,
  sampleSteps,
  type TrackStep,
} from './trackSteps';

/** A step is a jump beyond `noiseM` plus `stepFactor` times the median step around it. */
const RECORDING_TOLERANCE = { noiseM: 100, stepFactor: 3 };
const PLAN_TOLERANCE = { noiseM: 200, stepFactor: 15 };
/** In an evenly sampled line, the median step exceeds the lower quartile by less than this. */
const EVEN_TOLERANCE = { noiseM: 2, stepFactor: 1.25 };
const MIN_OWN_SPEED_MPS = 0.5;
/** An airliner with a tailwind. */
const MAX_SPEED_MPS = 350;
const MIN_RIDE_RISE_M = 30;
/** An end is remote beyond `distanceM` and `stepCount` median steps, in a line of `pointCount`. */
const MIN_REMOTE = { distanceM: 5000, stepCount: 100, pointCount: 10 };
/** More values than these are a real part of the line. */
const MAX_FAULT_COUNTS = { timedEnd: 60, untimedEnd: 10, untimedDetour: 30 };
/** Omitting a point at an end costs more where it stands for a longer step. */
const END_COST = { perMeter: 1 / 3, min: 1, max: 3 };

interface SampledLine {
  line: Track;
  hasTimes: boolean;
  median: TrackStep;
  /** False for a planned or simplified line, in which any step can be a ride. */
  isEven: boolean;
  remoteM: number;
}

const isSamePosition = (first: Coordinate, second: Coordinate | undefined) =>
  first.lat === second?.lat && first.lon === second.lon;

/** Returns the metres east and north. */
function getChange(from: Coordinate, to: Coordinate): Change {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const latCosine = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return { x: eastDeg * latCosine * METERS_PER_DEGREE, y: (to.lat - from.lat) * METERS_PER_DEGREE };
}

/** In a tunnel, some receivers repeat their last fix. Returns the index at which it was new. */
function findFixIndex(line: Track, index: number): number {
  let fixIndex = index;
  while (fixIndex > 0 && isSamePosition(line[index], line[fixIndex - 1])) fixIndex--;
  return fixIndex === 0 ? index : fixIndex;
}

function measureSampling(line: Track, hasTimes: boolean): SampledLine {
  const steps = sampleSteps(line);
  const median = getStepQuantile(steps, 0.5);
  const { noiseM, stepFactor } = EVEN_TOLERANCE;
  const isEven = hasTimes
    ? getStepQuantile(steps, 0.9).intervalSec <= RIDE_EVIDENCE_FACTOR * median.intervalSec
    : median.distanceM < noiseM + stepFactor * getStepQuantile(steps, 0.25).distanceM;
  const stepCount = Math.max(MIN_REMOTE.stepCount, isEven ? 0 : line.length);
  const minM = line.length < MIN_REMOTE.pointCount ? Infinity : MIN_REMOTE.distanceM;
  return { line, hasTimes, median, isEven, remoteM: Math.max(minM, stepCount * median.distanceM) };
}

const isTimed = ({ line, hasTimes }: SampledLine, ...indexes: number[]) =>
  hasTimes && indexes.every((index) => line[index].timestampMs !== undefined);

/** A ride takes extra time, ends at another elevation, or continues in an adjacent step. */
function getRideRangeM(sampled: SampledLine, fromIndex: number, toIndex: number): number {
  const { line, hasTimes, median, isEven } = sampled;
  const [from, to] = [line[fromIndex], line[toIndex]];
  const hasEvidence =
    getIntervalSec(from, to) > RIDE_EVIDENCE_FACTOR * median.intervalSec ||
    Math.abs((to.ele || NaN) - (from.ele || NaN)) > MIN_RIDE_RISE_M ||
    isContinued(line, fromIndex, toIndex, getChange);
  if (isEven && !hasEvidence) return 0;
  const rangeM = getVehicleRangeM(line, fromIndex, toIndex, getChange, MAX_SPEED_MPS);
  return (hasTimes && rangeM) || Infinity;
}

/** A single remote fix is from another outing, unless it is the last and has a time. */
function isStaleFixStep(sampled: SampledLine, fromIndex: number, toIndex: number): boolean {
  const { line, remoteM } = sampled;
  const isUntimedEnd = !isTimed(sampled, toIndex) && isSamePosition(line[toIndex], line.at(-1));
  return (
    (isUntimedEnd || isSamePosition(line[fromIndex], line[0])) &&
    getDistanceM(line[fromIndex], line[toIndex]) > remoteM &&
    !isContinued(line, fromIndex, toIndex, getChange)
  );
}

function createJumpFinder(sampled: SampledLine): Series['findJump'] {
  const { line, hasTimes, isEven } = sampled;
  const { noiseM, stepFactor } = hasTimes || isEven ? RECORDING_TOLERANCE : PLAN_TOLERANCE;
  const getLocalStep = createLocalStepGetter(line, hasTimes);
  return (fromIndex, toIndex) => {
    const from = line[fromIndex];
    const to = line[toIndex];
    const upperBoundDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
    if (upperBoundDeg * METERS_PER_DEGREE < noiseM) return null;
    const change = getChange(from, to);
    const { distanceM, speedMps } = getLocalStep(fromIndex, toIndex);
    const toleranceM = noiseM + (stepFactor + toIndex - fromIndex - 1) * distanceM;
    if (getSize(change) <= toleranceM) return null;
    if (isStaleFixStep(sampled, fromIndex, toIndex))
      return { change, maxOwnPaceSize: toleranceM, maxLikelySize: toleranceM };
    const ownPaceM = Math.max(MIN_OWN_SPEED_MPS, speedMps) * getIntervalSec(from, to) || 0;
    const maxOwnPaceSize = Math.max(toleranceM, hasTimes ? noiseM + stepFactor * ownPaceM : 0);
    const rideM = getRideRangeM(sampled, findFixIndex(line, fromIndex), toIndex);
    return { change, maxOwnPaceSize, maxLikelySize: maxOwnPaceSize + rideM };
  };
}

export function createPositionSeries(line: Track, hasTimes: boolean): Series {
  const sampled = measureSampling(line, hasTimes);
  const { median, isEven, remoteM } = sampled;
  return {
    length: line.length,
    findJump: createJumpFinder(sampled),
    // A receiver can also alternate between its own fixes and one cell tower.
    isRepeated: (index) =>
      isSamePosition(line[index], line[index - 1]) || isSamePosition(line[index], line[index - 2]),
    endValueCost: clampToRange(median.distanceM * END_COST.perMeter, END_COST.min, END_COST.max),
    getMaxEndCount(index, isStart) {
      if (isTimed(sampled, index, index + 1)) return MAX_FAULT_COUNTS.timedEnd;
      if (getDistanceM(line[index], line[index + 1]) > remoteM)
        return isEven ? MAX_FAULT_COUNTS.untimedEnd : 1;
      // A nearer end can be a ferry, except for the first fix of a recording.
      return isEven && isStart && remoteM < Infinity ? 1 : 0;
    },
    getMaxDetourCount(fromIndex, toIndex) {
      if (isTimed(sampled, fromIndex, toIndex)) return Infinity;
      // A round trip returns to where it left the line. During a fault, the line advances.
      const spanM = getDistanceM(line[fromIndex], line[toIndex]);
      const hasAdvanced = spanM > ((toIndex - fromIndex) * median.distanceM) / 3;
      if (isEven && hasAdvanced) return MAX_FAULT_COUNTS.untimedDetour;
      return spanM === 0 ? 0 : MAX_SPIKE_VALUE_COUNT;
    },
  };
}
