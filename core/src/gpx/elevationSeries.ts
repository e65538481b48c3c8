import type { TrackPoint } from '../model/track';
import { getVehicleRangeM, isContinued, RIDE_EVIDENCE_FACTOR, type Jump } from './jumps';
import type { Series } from './outliers';
import { getStepQuantile, measureStep, sampleSteps, type TrackStep } from './trackSteps';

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
export const MAX_LIFT_DISTANCE_M = 5;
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

/** A lift interrupts the horizontal movement, and a cable car speeds it up. */
const isUnusualStep = (step: TrackStep, medianStep: TrackStep) =>
  step.intervalSec > medianStep.intervalSec * RIDE_EVIDENCE_FACTOR ||
  step.distanceM > medianStep.distanceM * RIDE_EVIDENCE_FACTOR ||
  step.distanceM <= medianStep.distanceM / RIDE_EVIDENCE_FACTOR;

export function createElevationSeries(
  points: readonly ElevatedPoint[],
  hasMeasuredTimes: boolean,
): Series {
  const medianStep = getStepQuantile(sampleSteps(points), 0.5);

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
    // A cable car exceeds `GRADIENT` by up to 1, and a lift needs no distance.
    const cableCarM = isContinued(points, fromIndex, toIndex, getChange) ? distanceM : 0;
    const canBeLift =
      isUnusualStep(step, medianStep) || (isTimed && distanceM <= MAX_LIFT_DISTANCE_M);
    const heightM = canBeLift ? distanceM + MAX_LIFT_HEIGHT_M : cableCarM;
    const rangeM = getVehicleRangeM(points, fromIndex, toIndex, getChange, MAX_LIFT_SPEED_MPS);
    const rideM = isTimed ? Math.min(heightM, rangeM) : heightM;
    const maxLikelySize = points[toIndex].isAfterBreak ? Infinity : maxOwnPaceSize + rideM;
    return { change: getChange(points[fromIndex], points[toIndex]), maxOwnPaceSize, maxLikelySize };
  }

  return { length: points.length, endValueCost: 1, findJump, getMaxEndCount: () => MAX_END_COUNT };
}
