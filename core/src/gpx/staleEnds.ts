import { getDistanceM } from '../geometry/sphere';
import { isContinued, MAX_RIDE_DURATION_SEC } from './jumps';
import { MAX_SPIKE_VALUE_COUNT } from './outliers';
import {
  getChange,
  hasRideEvidence,
  isFarJump,
  isFrozen,
  isSamePosition,
  type SampledLine,
} from './sampledLine';
import { getIntervalSec } from './trackSteps';

/** An end is remote beyond `distanceM` and `stepCount` median steps, in a line of `pointCount`. */
const MIN_REMOTE = { distanceM: 5000, stepCount: 100, pointCount: 10 };
/** A planned line can have a straight leg of this many median steps for each of its points. */
const PLANNED_LEG_FACTORS = { firstFix: 1, lastFix: 3, shortEnd: 10 };
const MAX_FIRST_FIX_AGE_SEC = 3 * 3600;
/** More points than these at an end are a real part of the line. */
const MAX_SHORT_END_COUNT = 10;
/** Up to this distance, a spike or a longer run at an end is more probably beyond a signal gap. */
const MAX_SIGNAL_GAP_M = { spike: 250, run: 1000 };

interface EndStep {
  distanceM: number;
  /** NaN in a line without usable times. */
  intervalSec: number;
  /** Whether it is far, and has no evidence of a ride. */
  isUnexplained: boolean;
}

function isRemote(sampled: SampledLine, distanceM: number, plannedLegFactor: number): boolean {
  const { line, hasTimes, median, isEven } = sampled;
  const legStepCount = isEven || hasTimes ? 0 : plannedLegFactor * line.length;
  const stepCount = Math.max(MIN_REMOTE.stepCount, legStepCount);
  return (
    line.length >= MIN_REMOTE.pointCount &&
    distanceM > Math.max(MIN_REMOTE.distanceM, stepCount * median.distanceM)
  );
}

/** A receiver starts with the position of its last use, so a first fix needs the fewest signs. */
function isStaleFirstFix(sampled: SampledLine, step: EndStep, lastIndex: number): boolean {
  const { line, hasTimes, isEven } = sampled;
  const { distanceM, intervalSec, isUnexplained } = step;
  return (
    intervalSec > MAX_FIRST_FIX_AGE_SEC ||
    isRemote(sampled, distanceM, PLANNED_LEG_FACTORS.firstFix) ||
    (isUnexplained && (isEven || hasTimes)) ||
    (!intervalSec && isFrozen(line, 0, lastIndex) && isFarJump(sampled, distanceM))
  );
}

/** A time shows a ride to a remote last fix, unless a coordinate is a placeholder. */
function isStaleLastFix(sampled: SampledLine, step: EndStep, firstIndex: number): boolean {
  const { line } = sampled;
  const { distanceM, intervalSec, isUnexplained } = step;
  const canBeTimedRide = intervalSec > 0 && line[firstIndex].lat * line[firstIndex].lon !== 0;
  return (
    intervalSec > MAX_RIDE_DURATION_SEC ||
    (!canBeTimedRide && isRemote(sampled, distanceM, PLANNED_LEG_FACTORS.lastFix)) ||
    (isUnexplained && isFrozen(line, firstIndex, line.length - 1))
  );
}

/** Judges the `pointCount` points at an end of a line that has no times to rule out a ride. */
function isDisplacedEnd(sampled: SampledLine, step: EndStep, pointCount: number): boolean {
  const { distanceM, intervalSec, isUnexplained } = step;
  if (intervalSec || !isUnexplained || pointCount > MAX_SHORT_END_COUNT) return false;
  // An evenly spaced plan can end with one straight leg.
  const isRecording = pointCount === 1 ? sampled.isDense : sampled.isEven;
  const maxGapM = MAX_SIGNAL_GAP_M[pointCount <= MAX_SPIKE_VALUE_COUNT ? 'spike' : 'run'];
  return (
    (isRecording && distanceM > maxGapM) ||
    isRemote(sampled, distanceM, PLANNED_LEG_FACTORS.shortEnd)
  );
}

/** Whether a jump separates a few points at an end that are more probably a fault than a ride. */
export function isStaleEndStep(sampled: SampledLine, fromIndex: number, toIndex: number): boolean {
  const { line, hasTimes } = sampled;
  const [from, to] = [line[fromIndex], line[toIndex]];
  const isFirstFix = isSamePosition(from, line[0]);
  const isLastFix = isSamePosition(to, line.at(-1));
  const pointCount = Math.min(fromIndex + 1, line.length - toIndex);
  if (!isFirstFix && !isLastFix && pointCount > MAX_SHORT_END_COUNT) return false;
  if (isContinued(line, fromIndex, toIndex, getChange)) return false;
  const distanceM = getDistanceM(from, to);
  const step = {
    distanceM,
    intervalSec: hasTimes ? getIntervalSec(from, to) : NaN,
    isUnexplained: isFarJump(sampled, distanceM) && !hasRideEvidence(sampled, from, to),
  };
  return (
    (isFirstFix && isStaleFirstFix(sampled, step, fromIndex)) ||
    (isLastFix && isStaleLastFix(sampled, step, toIndex)) ||
    isDisplacedEnd(sampled, step, pointCount)
  );
}
