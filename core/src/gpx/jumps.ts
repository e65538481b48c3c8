import type { TrackPoint } from '../model/track';
import { getIntervalSec } from './trackSteps';

/** Trains and lifts start and brake at about this rate, in m/s². */
const VEHICLE_ACCELERATION_MPS2 = 1;
/** A night train or a ferry arrives within a day. */
export const MAX_RIDE_DURATION_SEC = 24 * 3600;

/**
 * A fault changes one quantity of a step. A ride also changes another, such as its duration, by
 * more than this factor from the track's median.
 */
export const RIDE_EVIDENCE_FACTOR = 1.8;
/** A ride continues if the step before or after it extends its change by this factor. */
const CONTINUATION_FACTOR = 1.4;

/** The difference of two values. `y` is 0 unless they are positions. */
export interface Change {
  x: number;
  y: number;
}

/** A change far beyond an ordinary step: a signal gap, a ride in a vehicle, or a fault. */
export interface Jump {
  change: Change;
  /** The largest size of `change` that the track's own pace explains in the elapsed time. */
  maxOwnPaceSize: number;
  /** The largest size of `change` that a ride explains. */
  maxLikelySize: number;
}

export const getSize = ({ x, y }: Change) => Math.sqrt(x * x + y * y);

/**
 * Returns how far a vehicle gets between the times of two points: it keeps the speed that the step
 * before or after them has in their direction, and also accelerates and brakes.
 */
export function getVehicleRangeM<Point extends TrackPoint>(
  points: readonly Point[],
  fromIndex: number,
  toIndex: number,
  getChange: (from: Point, to: Point) => Change,
  maxSpeedMps: number,
): number {
  const change = getChange(points[fromIndex], points[toIndex]);
  function getAlignedSpeedMps(startIndex: number): number {
    if (startIndex < 0 || startIndex + 1 >= points.length) return 0;
    const { x, y } = getChange(points[startIndex], points[startIndex + 1]);
    const alignedM = (x * change.x + y * change.y) / getSize(change);
    return alignedM / getIntervalSec(points[startIndex], points[startIndex + 1]) || 0;
  }
  const speedMps = Math.max(0, getAlignedSpeedMps(fromIndex - 1), getAlignedSpeedMps(toIndex));
  const intervalSec = getIntervalSec(points[fromIndex], points[toIndex]);
  const meanSpeedMps = speedMps + (VEHICLE_ACCELERATION_MPS2 * intervalSec) / 4;
  return Math.min(maxSpeedMps, meanSpeedMps) * intervalSec;
}

export function isContinued<Point>(
  points: readonly Point[],
  fromIndex: number,
  toIndex: number,
  getChange: (from: Point, to: Point) => Change,
): boolean {
  const getSpan = (from = points[fromIndex], to = points[toIndex]) => getSize(getChange(from, to));
  const longerSpan = Math.max(
    getSpan(points[fromIndex - 1]),
    getSpan(undefined, points[toIndex + 1]),
  );
  return longerSpan > CONTINUATION_FACTOR * getSpan();
}
