import { getDistanceM } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import type { TrackPoint } from '../model/track';
import { getVehicleRangeM, isContinued, RIDE_EVIDENCE_FACTOR, type Jump } from './jumps';
import type { Series } from './outliers';
import { measureSampling } from './sampledLine';
import { getIntervalSec, measureStep, type TrackStep } from './trackSteps';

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
const MAX_LIFT_DISTANCE_M = 15;
const REST_STEP_COUNT = 5;
/** A longer detour with smaller jumps can be noise. */
const MIN_DETOUR_JUMP_M = 40;
/** The steepest cable cars, roughly. */
const MAX_CABLE_CAR_GRADIENT = 2;
/** In an elevation model. */
const MAX_CLIFF_GRADIENT = 5;
const MAX_CLIFF_HEIGHT_M = 150;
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
  const { median, isEven } = measureSampling(points, hasMeasuredTimes);

  const isTimed = ({ intervalSec }: TrackStep) => hasMeasuredTimes && intervalSec > 0;
  const isLongStep = (step: TrackStep) => step.distanceM > RIDE_EVIDENCE_FACTOR * median.distanceM;
  const isShortStep = (distanceM: number) => distanceM <= median.distanceM / RIDE_EVIDENCE_FACTOR;

  function isRestFrom(startIndex: number): boolean {
    const endIndex = startIndex + REST_STEP_COUNT;
    if (startIndex < 0 || endIndex >= points.length) return false;
    return isShortStep(getDistanceM(points[startIndex], points[endIndex]) / REST_STEP_COUNT);
  }

  /** A lift interrupts the walk, which shows in the step's duration or length, or in a rest. */
  function getLiftRangeM(fromIndex: number, toIndex: number, step: TrackStep): number {
    const { distanceM, intervalSec } = step;
    if (!isTimed(step) && distanceM > MAX_LIFT_DISTANCE_M && !isShortStep(distanceM)) return 0;
    const hasLiftEvidence = isTimed(step)
      ? distanceM <= MAX_LIFT_DISTANCE_M || intervalSec > RIDE_EVIDENCE_FACTOR * median.intervalSec
      : isLongStep(step);
    const isInterruption =
      hasLiftEvidence ||
      isShortStep(distanceM) ||
      isRestFrom(fromIndex - REST_STEP_COUNT) ||
      isRestFrom(toIndex);
    if (!isInterruption) return 0;
    if (!isTimed(step)) return MAX_LIFT_HEIGHT_M;
    const paceMps = BRISK_PACE_FACTOR * Math.max(WALKING_SPEED_MPS, median.speedMps);
    const liftSec = intervalSec - distanceM / paceMps;
    return clampToRange(liftSec * MAX_LIFT_SPEED_MPS, 0, MAX_LIFT_HEIGHT_M);
  }

  /** Returns the height that a cable car, a cliff or a lift adds to a step. */
  function getRideRangeM(fromIndex: number, toIndex: number, step: TrackStep): number {
    const canBeSlope = isLongStep(step) || isContinued(points, fromIndex, toIndex, getChange);
    // A cable car exceeds `GRADIENT` by up to 1.
    const cableCarM = canBeSlope ? step.distanceM : 0;
    const liftM = getLiftRangeM(fromIndex, toIndex, step);
    if (isTimed(step)) {
      const rangeM = getVehicleRangeM(points, fromIndex, toIndex, getChange, MAX_LIFT_SPEED_MPS);
      return Math.min(cableCarM + liftM, rangeM);
    }
    const cliffM = canBeSlope || !isEven ? MAX_CLIFF_GRADIENT * step.distanceM : 0;
    return cableCarM + Math.max(liftM, Math.min(cliffM, MAX_CLIFF_HEIGHT_M));
  }

  function findJump(fromIndex: number, toIndex: number): Jump | null {
    const changeM = Math.abs(points[toIndex].ele - points[fromIndex].ele);
    if (changeM <= NOISE_M) return null;
    const step = measureStep(points[fromIndex], points[toIndex]);
    const toleranceM = NOISE_M + GRADIENT * step.distanceM;
    if (changeM <= toleranceM || isSteadyChange(points, fromIndex, toIndex)) return null;

    const climbingSec = isTimed(step) ? step.intervalSec : step.distanceM / WALKING_SPEED_MPS;
    // Across a detour, the values on both sides of it have noise.
    const maxOwnPaceSize =
      toIndex > fromIndex + 1
        ? Math.max(toleranceM, 2 * NOISE_M)
        : toleranceM + CLIMBING_SPEED_MPS * climbingSec;
    const maxLikelySize = points[toIndex].isAfterBreak
      ? Infinity
      : maxOwnPaceSize + getRideRangeM(fromIndex, toIndex, step);
    return { change: getChange(points[fromIndex], points[toIndex]), maxOwnPaceSize, maxLikelySize };
  }

  /** A trip up and down again is by cable car, or by a lift that takes time or several steps. */
  function isFaultyDetour(fromIndex: number, toIndex: number, isSpike: boolean): boolean {
    const hasTimeForLift =
      hasMeasuredTimes && getIntervalSec(points[fromIndex], points[toIndex]) >= MIN_LIFT_TRIP_SEC;
    const isRideFrom = (index: number) => {
      const step = measureStep(points[index], points[index + 1]);
      const changeM = Math.abs(points[index + 1].ele - points[index].ele);
      if (isLongStep(step) && changeM <= MAX_CABLE_CAR_GRADIENT * step.distanceM) return true;
      const isContinuedStep = isContinued(points, index, index + 1, getChange);
      if (!isSpike && (isContinuedStep || changeM < MIN_DETOUR_JUMP_M)) return true;
      return (
        (hasTimeForLift || isContinuedStep || !isSpike) &&
        changeM <= getLiftRangeM(index, index + 1, step)
      );
    };
    return isSpike
      ? !isRideFrom(fromIndex) || !isRideFrom(toIndex - 1)
      : !isRideFrom(fromIndex) && !isRideFrom(toIndex - 1);
  }

  return {
    length: points.length,
    findJump,
    isFaultyDetour,
    endValueCost: 1,
    maxEndCount: MAX_END_COUNT,
  };
}
