import { getDistanceM } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import type { TrackPoint } from '../model/track';
import { getVehicleRangeM, isContinued, RIDE_EVIDENCE_FACTOR, type Jump } from './jumps';
import { MAX_SPIKE_VALUE_COUNT, type Series } from './outliers';
import {
  getIntervalSec,
  getStepQuantile,
  measureStep,
  sampleSteps,
  type TrackStep,
} from './trackSteps';

export type ElevatedPoint = TrackPoint & { ele: number };
export const hasElevation = (point: TrackPoint): point is ElevatedPoint => point.ele !== undefined;

/** A change is a jump beyond this noise plus this gradient. */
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
const MAX_LIFT_DISTANCE_M = 8;
/** The steepest cable cars, roughly. */
const MAX_CABLE_CAR_GRADIENT = 2;
/** In an elevation model. */
const MAX_CLIFF_GRADIENT = 5;
/** A step is at most this much faster than the median, so the rest of its time can be a lift. */
const BRISK_PACE_FACTOR = 1.3;
/** Up, out of the lift and down again. */
const MIN_LIFT_TRIP_SEC = 60;
/** An offset of more values at an end is a recalibration, which loses none of them. */
const MAX_END_COUNT = 30;

const getChange = (from: ElevatedPoint, to: ElevatedPoint) => ({ x: to.ele - from.ele, y: 0 });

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

export function createElevationSeries(
  points: readonly ElevatedPoint[],
  hasMeasuredTimes: boolean,
): Series {
  const medianStep = getStepQuantile(sampleSteps(points), 0.5);

  const isLongStep = (step: TrackStep) =>
    step.distanceM > RIDE_EVIDENCE_FACTOR * medianStep.distanceM;

  /** A lift interrupts the horizontal movement. Without times, any step can hold one. */
  function getLiftRangeM({ distanceM, intervalSec }: TrackStep): number {
    if (!hasMeasuredTimes || !(intervalSec > 0)) return MAX_LIFT_HEIGHT_M;
    const paceMps = BRISK_PACE_FACTOR * Math.max(WALKING_SPEED_MPS, medianStep.speedMps);
    const liftSec = intervalSec - distanceM / paceMps;
    return clampToRange(liftSec * MAX_LIFT_SPEED_MPS, 0, MAX_LIFT_HEIGHT_M);
  }

  /** A lift takes one step, or stands still. Several steep steps on the move can only be a cliff. */
  function isCliffStep(index: number): boolean {
    const isSteepMove = (startIndex: number) => {
      if (!(startIndex in points && startIndex + 1 in points)) return false;
      const [from, to] = [points[startIndex], points[startIndex + 1]];
      const changeM = Math.abs(to.ele - from.ele);
      if (changeM <= 2 * NOISE_M) return false;
      const distanceM = getDistanceM(from, to);
      return distanceM > MAX_LIFT_DISTANCE_M && changeM > MAX_CABLE_CAR_GRADIENT * distanceM;
    };
    return isSteepMove(index) && (isSteepMove(index - 1) || isSteepMove(index + 1));
  }

  function findJump(fromIndex: number, toIndex: number): Jump | null {
    const changeM = Math.abs(points[toIndex].ele - points[fromIndex].ele);
    if (changeM <= NOISE_M) return null;
    const step = measureStep(points[fromIndex], points[toIndex]);
    const { distanceM, intervalSec } = step;
    const toleranceM = NOISE_M + GRADIENT * distanceM;
    if (changeM <= toleranceM || isSteadyChange(points, fromIndex, toIndex)) return null;

    const isTimed = hasMeasuredTimes && intervalSec > 0;
    const climbingSec = isTimed ? intervalSec : distanceM / WALKING_SPEED_MPS;
    // Across a detour, the values on both sides of it have noise.
    const maxOwnPaceSize =
      toIndex > fromIndex + 1
        ? Math.max(toleranceM, 2 * NOISE_M)
        : toleranceM + CLIMBING_SPEED_MPS * climbingSec;
    // A cable car exceeds `GRADIENT` by up to 1.
    const canBeCableCar = isLongStep(step) || isContinued(points, fromIndex, toIndex, getChange);
    const maxCliffM =
      !isTimed && isCliffStep(fromIndex) ? MAX_CLIFF_GRADIENT * distanceM : Infinity;
    const heightM = (canBeCableCar ? distanceM : 0) + Math.min(maxCliffM, getLiftRangeM(step));
    const rangeM = getVehicleRangeM(points, fromIndex, toIndex, getChange, MAX_LIFT_SPEED_MPS);
    const rideM = isTimed ? Math.min(heightM, rangeM) : heightM;
    const maxLikelySize = points[toIndex].isAfterBreak ? Infinity : maxOwnPaceSize + rideM;
    return { change: getChange(points[fromIndex], points[toIndex]), maxOwnPaceSize, maxLikelySize };
  }

  /** A spike is no trip by cable car, and has no time for a lift up and down. */
  function isSpike(fromIndex: number, toIndex: number): boolean {
    const hasTimeForLift = getIntervalSec(points[fromIndex], points[toIndex]) >= MIN_LIFT_TRIP_SEC;
    const isRideFrom = (index: number) => {
      const step = measureStep(points[index], points[index + 1]);
      const changeM = Math.abs(points[index + 1].ele - points[index].ele);
      if (isLongStep(step) && changeM <= MAX_CABLE_CAR_GRADIENT * step.distanceM) return true;
      const canBeLift = hasTimeForLift || isContinued(points, index, index + 1, getChange);
      return hasMeasuredTimes && canBeLift && changeM <= getLiftRangeM(step);
    };
    return !isRideFrom(fromIndex) || !isRideFrom(toIndex - 1);
  }

  return { length: points.length, findJump, isSpike, endValueCost: 1, maxEndCount: MAX_END_COUNT };
}

/**
 * Without times, a lift up a tower and down again looks like a spike. Whether `outlierIndexes` are
 * one such spike, which shows no unsteady receiver.
 */
export function canBeTower(points: readonly ElevatedPoint[], outlierIndexes: number[]): boolean {
  if (outlierIndexes.length > MAX_SPIKE_VALUE_COUNT) return false;
  const fromIndex = outlierIndexes[outlierIndexes.length - 1] - 1;
  const toIndex = fromIndex + outlierIndexes.length + 1;
  if (outlierIndexes[0] !== toIndex - 1 || !(fromIndex in points && toIndex in points))
    return false;
  return outlierIndexes.every((index) => {
    const riseM = points[index].ele - points[fromIndex].ele;
    return riseM > 0 && riseM <= MAX_LIFT_HEIGHT_M;
  });
}
