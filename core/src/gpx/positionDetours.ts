import { getDistanceM } from '../geometry/sphere';
import { getSize, isContinued } from './jumps';
import type { Series } from './outliers';
import {
  getChange,
  hasRideEvidence,
  isFarJump,
  isFrozen,
  isSamePosition,
  type SampledLine,
} from './sampledLine';
import { getIntervalSec } from './trackSteps';

/** The fastest trip out and back that leaves no gap in the times. */
const ROUND_TRIP = { speedMps: 15, staySec: 60 };
/** Nobody travels further in one step to turn around within three points. */
const MAX_DEAD_END_M = { recorded: 5000, planned: 20_000 };
/** A round trip ends within this distance of its start. */
const RETURN_RADIUS_M = 30;
const MIN_PROGRESS_FRACTION = 1 / 3;
/** Two jumps by the same offset differ by the steps that they hide. */
const OFFSET_TOLERANCE_STEP_COUNT = 4;
/** Bounds the search for another visit to a cell tower, which keeps the time linear. */
const CELL_TOWER_RADIUS_POINT_COUNT = 200;

/** A round trip returns to where it left the line. During a fault, the line advances. */
function hasAdvanced(
  { line, median, isEven }: SampledLine,
  fromIndex: number,
  toIndex: number,
): boolean {
  const progressM = MIN_PROGRESS_FRACTION * (toIndex - fromIndex) * median.distanceM;
  return (
    getDistanceM(line[fromIndex], line[toIndex]) > Math.max(isEven ? 0 : RETURN_RADIUS_M, progressM)
  );
}

/** Whether the detour has the same offset from the line at its start and at its end. */
function isParallel({ line, median }: SampledLine, fromIndex: number, toIndex: number): boolean {
  const entry = getChange(line[fromIndex], line[fromIndex + 1]);
  const exit = getChange(line[toIndex - 1], line[toIndex]);
  const mismatchM = getSize({ x: entry.x + exit.x, y: entry.y + exit.y });
  return mismatchM < OFFSET_TOLERANCE_STEP_COUNT * median.distanceM;
}

/** Whether the line jumps to exactly the same position at another time. */
function isCellTower({ line }: SampledLine, fromIndex: number, toIndex: number): boolean {
  const tower = line[fromIndex + 1];
  if (!isSamePosition(tower, line[toIndex - 1])) return false;
  for (let offset = 1; offset <= CELL_TOWER_RADIUS_POINT_COUNT; offset++)
    if (
      isSamePosition(tower, line[fromIndex - offset]) ||
      isSamePosition(tower, line[toIndex + offset])
    )
      return true;
  return false;
}

/** Tells a fault from a trip out and back, where a vehicle could make both jumps. */
export function createDetourTest(sampled: SampledLine): Series['isFaultyDetour'] {
  const { line, hasTimes, isEven } = sampled;
  return (fromIndex, toIndex, isSpike) => {
    const [from, first, to] = [line[fromIndex], line[fromIndex + 1], line[toIndex]];
    const durationSec = hasTimes ? getIntervalSec(from, to) : NaN;
    const distanceM = getDistanceM(from, first);
    if (isSpike && !durationSec) {
      // A planned dead end returns to the same node. A receiver at rest has repeated it before.
      if (isSamePosition(from, to) && !isSamePosition(from, line[fromIndex - 1])) return false;
      if (distanceM > MAX_DEAD_END_M[isEven ? 'recorded' : 'planned']) return true;
    }
    if (isSpike && isCellTower(sampled, fromIndex, toIndex)) return true;
    if (hasRideEvidence(sampled, from, first) && hasRideEvidence(sampled, line[toIndex - 1], to))
      return false;
    const tripSec = ROUND_TRIP.staySec + (2 * distanceM) / ROUND_TRIP.speedMps;
    if (isSpike && (durationSec ? durationSec < tripSec : isEven)) return true;
    if (!isFarJump(sampled, distanceM)) return false;
    if (isFrozen(line, fromIndex + 1, toIndex - 1)) return true;
    if (!hasAdvanced(sampled, fromIndex, toIndex)) return false;
    const isRideFrom = (index: number) => isContinued(line, index, index + 1, getChange);
    if (isRideFrom(fromIndex) || isRideFrom(toIndex - 1)) return false;
    return isSpike || isParallel(sampled, fromIndex, toIndex);
  };
}
