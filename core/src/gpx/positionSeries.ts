import { METERS_PER_DEGREE } from '../geometry/sphere';
import { clampToRange } from '../math/clampToRange';
import type { Track } from '../model/track';
import { getSize, getVehicleRangeM } from './jumps';
import type { Series } from './outliers';
import { createDetourTest } from './positionDetours';
import { getChange, isSamePosition, measureSampling, type SampledLine } from './sampledLine';
import { isStaleEndStep } from './staleEnds';
import { createLocalStepGetter, getIntervalSec } from './trackSteps';

/** A step is a jump beyond `noiseM` plus `stepFactor` times the median step around it. */
const RECORDING_TOLERANCE = { noiseM: 100, stepFactor: 3 };
const PLAN_TOLERANCE = { noiseM: 200, stepFactor: 15 };
/** A longer median step can be that of alternating outliers. */
const MAX_SKIPPED_STEP_M = 60;
const MIN_OWN_SPEED_MPS = 0.5;
/** An airliner with a tailwind. */
const MAX_SPEED_MPS = 350;
/** More points than these at an end are a real part of the line. */
const MAX_END_COUNT = 60;
/** Omitting a point at an end costs more where it stands for a longer step. */
const END_COST = { perMeter: 1 / 3, min: 1, max: 3 };

/** In a tunnel, some receivers repeat their last fix. Returns the index at which it was new. */
function findFixIndex(line: Track, index: number): number {
  let fixIndex = index;
  while (fixIndex > 0 && isSamePosition(line[index], line[fixIndex - 1])) fixIndex--;
  return fixIndex === 0 ? index : fixIndex;
}

/** Without times, a ride can have any length. */
function getRideRangeM(
  { line, hasTimes }: SampledLine,
  fromIndex: number,
  toIndex: number,
): number {
  const rangeM = getVehicleRangeM(line, fromIndex, toIndex, getChange, MAX_SPEED_MPS);
  return (hasTimes && rangeM) || Infinity;
}

function createJumpFinder(sampled: SampledLine): Series['findJump'] {
  const { line, hasTimes, median, isEven } = sampled;
  const { noiseM, stepFactor } = hasTimes || isEven ? RECORDING_TOLERANCE : PLAN_TOLERANCE;
  const getLocalStep = createLocalStepGetter(line, hasTimes);
  // Beside a frozen position, the local steps are 0.
  const minSkippedStepM = isEven ? Math.min(median.distanceM, MAX_SKIPPED_STEP_M) : 0;
  return (fromIndex, toIndex) => {
    const from = line[fromIndex];
    const to = line[toIndex];
    const upperBoundDeg = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
    if (upperBoundDeg * METERS_PER_DEGREE < noiseM) return null;
    const change = getChange(from, to);
    const { distanceM, speedMps } = getLocalStep(fromIndex, toIndex);
    const skippedM = (toIndex - fromIndex - 1) * Math.max(distanceM, minSkippedStepM);
    const toleranceM = noiseM + stepFactor * distanceM + skippedM;
    if (getSize(change) <= toleranceM) return null;
    if (isStaleEndStep(sampled, fromIndex, toIndex))
      return { change, maxOwnPaceSize: toleranceM, maxLikelySize: toleranceM };
    const ownPaceM = Math.max(MIN_OWN_SPEED_MPS, speedMps) * getIntervalSec(from, to) || 0;
    const maxOwnPaceSize = Math.max(toleranceM, hasTimes ? noiseM + stepFactor * ownPaceM : 0);
    const rideM = getRideRangeM(sampled, findFixIndex(line, fromIndex), toIndex);
    return { change, maxOwnPaceSize, maxLikelySize: maxOwnPaceSize + rideM };
  };
}

export function createPositionSeries(line: Track, hasTimes: boolean): Series {
  const sampled = measureSampling(line, hasTimes);
  const stepCost = sampled.median.distanceM * END_COST.perMeter;
  return {
    length: line.length,
    findJump: createJumpFinder(sampled),
    isFaultyDetour: createDetourTest(sampled),
    // A receiver can also alternate between its own fixes and one cell tower.
    isRepeated: (index) =>
      isSamePosition(line[index], line[index - 1]) || isSamePosition(line[index], line[index - 2]),
    endValueCost: clampToRange(stepCost, END_COST.min, END_COST.max),
    maxEndCount: MAX_END_COUNT,
  };
}
