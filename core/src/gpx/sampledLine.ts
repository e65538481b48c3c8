import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate, Track, TrackPoint } from '../model/track';
import { RIDE_EVIDENCE_FACTOR, type Change } from './jumps';
import { getIntervalSec, getStepQuantile, sampleSteps, type TrackStep } from './trackSteps';

/** Nobody draws a line with a median step as short as this. */
const MAX_DENSE_STEP_M = 9;
/** Nine in ten of a receiver's steps are within this of the median. */
const EVEN_STEPS = { noiseM: 2, stepFactor: 2 };
/** Fewer steps can be even by chance. */
const MIN_EVEN_STEP_COUNT = 15;
const MIN_RIDE_RISE_M = 30;
/** A jump of fewer median steps can be a change of pace. */
const MIN_FAR_STEP_COUNTS = { timed: 8, untimed: 15 };
/** A planner writes a point twice, where two legs meet. Only a receiver repeats it more often. */
const MIN_FROZEN_POINT_COUNT = 3;

/** An unbroken part of a track, with how it was sampled. */
export interface SampledLine {
  line: Track;
  hasTimes: boolean;
  median: TrackStep;
  /** True only for a recording. */
  isDense: boolean;
  /** False for a planned or simplified line, in which a long step is no sign of a fault. */
  isEven: boolean;
}

export const isSamePosition = (first: Coordinate, second: Coordinate | undefined) =>
  first.lat === second?.lat && first.lon === second.lon;

/** Whether a receiver repeats one position from `firstIndex` to `lastIndex`. */
export const isFrozen = (line: Track, firstIndex: number, lastIndex: number) =>
  lastIndex - firstIndex + 1 >= MIN_FROZEN_POINT_COUNT &&
  isSamePosition(line[firstIndex], line[firstIndex + 1]) &&
  isSamePosition(line[firstIndex], line[lastIndex]);

export const isFarJump = ({ hasTimes, median }: SampledLine, distanceM: number) =>
  distanceM > MIN_FAR_STEP_COUNTS[hasTimes ? 'timed' : 'untimed'] * median.distanceM;

/** Returns the metres east and north. */
export function getChange(from: Coordinate, to: Coordinate): Change {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const latCosine = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return { x: eastDeg * latCosine * METERS_PER_DEGREE, y: (to.lat - from.lat) * METERS_PER_DEGREE };
}

export function measureSampling(line: Track, hasTimes: boolean): SampledLine {
  const steps = sampleSteps(line);
  const median = getStepQuantile(steps, 0.5);
  const longStepM = getStepQuantile(steps, 0.9).distanceM;
  const { noiseM, stepFactor } = EVEN_STEPS;
  const isDense = median.distanceM < MAX_DENSE_STEP_M;
  const isEven =
    isDense ||
    (steps.length >= MIN_EVEN_STEP_COUNT && longStepM < noiseM + stepFactor * median.distanceM);
  return { line, hasTimes, median, isDense, isEven };
}

/** A fault changes only the position. A ride also takes extra time, or ends at another elevation. */
export function hasRideEvidence(sampled: SampledLine, from: TrackPoint, to: TrackPoint): boolean {
  const { hasTimes, median } = sampled;
  return (
    (hasTimes && getIntervalSec(from, to) > RIDE_EVIDENCE_FACTOR * median.intervalSec) ||
    Math.abs((to.ele || NaN) - (from.ele || NaN)) > MIN_RIDE_RISE_M
  );
}
