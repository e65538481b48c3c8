import { getDistanceM } from '../geometry/sphere';
import { RIDE_EVIDENCE_FACTOR } from './jumps';
import type { Series } from './outliers';
import { isSamePosition, type SampledLine } from './sampledLine';
import { getIntervalSec } from './trackSteps';

const MIN_RIDE_RISE_M = 30;
/** The fastest trip out and back that leaves no gap in the times. */
const ROUND_TRIP = { speedMps: 15, staySec: 60 };
/** Nobody travels further in one step to turn around within three points. */
export const MAX_DEAD_END_M = 20_000;
/** Over fewer steps, a round trip cannot be told from the line's own progress. */
const MIN_PROGRESS_STEP_COUNT = 5;
const MIN_PROGRESS_FRACTION = 1 / 3;
/** Bounds the search for another visit to a cell tower, which keeps the time linear. */
const CELL_TOWER_RADIUS_POINT_COUNT = 200;

/** A round trip returns to where it left the line. During a fault, the line advances. */
function hasAdvanced({ line, median }: SampledLine, fromIndex: number, toIndex: number): boolean {
  const stepCount = toIndex - fromIndex;
  const spanM = getDistanceM(line[fromIndex], line[toIndex]);
  return (
    stepCount >= MIN_PROGRESS_STEP_COUNT &&
    spanM > MIN_PROGRESS_FRACTION * stepCount * median.distanceM
  );
}

/** Whether the line jumps to exactly the same position at another time. */
function isCellTower({ line }: SampledLine, fromIndex: number, toIndex: number): boolean {
  const tower = line[fromIndex + 1];
  for (let offset = 1; offset <= CELL_TOWER_RADIUS_POINT_COUNT; offset++)
    if (
      isSamePosition(tower, line[fromIndex - offset]) ||
      isSamePosition(tower, line[toIndex + offset])
    )
      return true;
  return false;
}

function hasTimeForRoundTrip({ line, median }: SampledLine, fromIndex: number, toIndex: number) {
  const [from, first, to] = [line[fromIndex], line[fromIndex + 1], line[toIndex]];
  const intervalSec = Math.max(getIntervalSec(from, first), getIntervalSec(line[toIndex - 1], to));
  const tripSec = ROUND_TRIP.staySec + (2 * getDistanceM(from, first)) / ROUND_TRIP.speedMps;
  return (
    intervalSec > RIDE_EVIDENCE_FACTOR * median.intervalSec || getIntervalSec(from, to) >= tripSec
  );
}

/** Tells a fault from a trip out and back, where a vehicle could make both jumps. */
export function createSpikeTest(sampled: SampledLine): Series['isSpike'] {
  const { line, hasTimes, isDenseRecording } = sampled;
  return (fromIndex, toIndex) => {
    const [from, first, to] = [line[fromIndex], line[fromIndex + 1], line[toIndex]];
    const isTimed = hasTimes && getIntervalSec(from, to) > 0;
    // A planned dead end returns to the same node. A receiver at rest has repeated it before.
    if (isSamePosition(from, to) && !isTimed && !isSamePosition(from, line[fromIndex - 1]))
      return false;
    if (!isTimed && getDistanceM(from, first) > MAX_DEAD_END_M) return true;
    // A fault changes only the position.
    if (Math.abs((first.ele || NaN) - (from.ele || NaN)) > MIN_RIDE_RISE_M) return false;
    if (isTimed ? !hasTimeForRoundTrip(sampled, fromIndex, toIndex) : isDenseRecording) return true;
    const isFrozen = isSamePosition(first, line[toIndex - 1]);
    return (
      isFrozen &&
      (hasAdvanced(sampled, fromIndex, toIndex) || isCellTower(sampled, fromIndex, toIndex))
    );
  };
}
