import { getDistanceM } from '../geometry/sphere';
import type { TrackPoint } from '../model/track';
import { getVehicleRangeM, type Change, type Jump } from './jumps';
import type { Series } from './outliers';
import { getIntervalSec } from './trackSteps';

export type ElevatedPoint = TrackPoint & { ele: number };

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
  const toleranceM = NOISE_M + GRADIENT * distanceM;
  if (changeM <= toleranceM || isSteadyChange(points, fromIndex, toIndex)) return null;

  const intervalSec = getIntervalSec(from, to);
  const isTimed = hasMeasuredTimes && intervalSec > 0;
  const climbingSec = isTimed ? intervalSec : distanceM / WALKING_SPEED_MPS;
  const maxOwnPaceSize = toleranceM + CLIMBING_SPEED_MPS * climbingSec;
  // A lift needs no distance, and a cable car exceeds `GRADIENT` by up to 1.
  let rideM = MAX_LIFT_HEIGHT_M + distanceM;
  if (isTimed) {
    const rangeM = getVehicleRangeM(points, fromIndex, toIndex, getElevationChange);
    rideM = Math.min(rideM, rangeM, MAX_LIFT_SPEED_MPS * intervalSec);
  }
  const maxPossibleSize = to.isAfterBreak ? Infinity : maxOwnPaceSize + rideM;
  return { change: getElevationChange(from, to), maxOwnPaceSize, maxPossibleSize };
}

export function createElevationSeries(
  points: readonly ElevatedPoint[],
  hasMeasuredTimes: boolean,
): Series {
  return {
    length: points.length,
    findJump: (fromIndex, toIndex) =>
      findElevationJump(points, fromIndex, toIndex, hasMeasuredTimes),
  };
}
