import type { SlicedTask } from '../tasks/slicedTask';

const VALUES_PER_SLICE = 500;
/** Bounds the search for the jump back, so that the time stays linear in a file full of jumps. */
const MAX_JUMPS_PER_EXCURSION = 30;

const MAX_STEADY_STEP_RATIO = 2;
const MIN_STEADY_DIRECTNESS_FRACTION = 0.7;

/** How many different values a jump can mark as outliers. A repeated value counts once. */
export interface JumpSeverity {
  /** Between this jump and one that leads back. */
  maxExcursionLength: number;
  /** Between this jump and the start or end of the series. */
  maxTailLength: number;
}

/** The positions, elevations or times of a track, addressed by index. */
export interface Series {
  length: number;
  /** This many like steps in one direction are real movement, however large they are. */
  steadyStepCount: number;
  /** Whether the value at `index` equals the one before it. */
  isRepeated: (index: number) => boolean;
  /** In the unit of the values. */
  getSeparation: (fromIndex: number, toIndex: number) => number;
  /** Returns `null` for a change that real movement explains. Either index can be the lower one. */
  classifyJump: (fromIndex: number, toIndex: number) => JumpSeverity | null;
}

/** Consecutive values with no jump between them. In a reversed run, `entryIndex` is the higher. */
interface Run {
  entryIndex: number;
  exitIndex: number;
  distinctCount: number;
}

/** Whether the step to `index` is one of several like steps in one direction, as in a vehicle. */
function isSteadyStep({ length, steadyStepCount, getSeparation }: Series, index: number): boolean {
  const stepSize = getSeparation(index - 1, index);
  const isSimilar = (otherIndex: number) => {
    const ratio = getSeparation(otherIndex - 1, otherIndex) / stepSize;
    return Math.max(ratio, 1 / ratio) <= MAX_STEADY_STEP_RATIO;
  };
  let start = index - 1;
  let end = index;
  while (end - start < steadyStepCount && start > 0 && isSimilar(start)) start--;
  while (end - start < steadyStepCount && end + 1 < length && isSimilar(end + 1)) end++;
  const minAdvance = MIN_STEADY_DIRECTNESS_FRACTION * steadyStepCount * stepSize;
  return end - start === steadyStepCount && getSeparation(start, end) >= minAdvance;
}

function extendRuns(series: Series, runs: Run[], startIndex: number, endIndex: number): void {
  let run = runs[runs.length - 1];
  for (let index = startIndex; index < endIndex; index++) {
    if (series.classifyJump(index - 1, index) && !isSteadyStep(series, index)) {
      run = { entryIndex: index, exitIndex: index, distinctCount: 0 };
      runs.push(run);
    }
    run.exitIndex = index;
    if (!series.isRepeated(index)) run.distinctCount++;
  }
}

/** Returns how many runs after the trusted `runs[trustedIndex]` are outliers. */
function countOutlierRuns(series: Series, runs: readonly Run[], trustedIndex: number): number {
  const { exitIndex } = runs[trustedIndex];
  const { entryIndex } = runs[trustedIndex + 1];
  const severity = series.classifyJump(exitIndex, entryIndex);
  const jumpSize = series.getSeparation(exitIndex, entryIndex);
  const getOffset = (run: Run) => series.getSeparation(exitIndex, run.entryIndex);
  let distinctCount = 0;
  /** A spike that decays comes more than halfway back in a jump, and the rest of the way gently. */
  let decayingRunCount = 0;
  for (let runCount = 1; severity && runCount <= MAX_JUMPS_PER_EXCURSION; runCount++) {
    distinctCount += runs[trustedIndex + runCount].distinctCount;
    const nextRun = runs.at(trustedIndex + runCount + 1);
    if (!nextRun) {
      const isShorter = distinctCount < runs[0].distinctCount;
      return isShorter && distinctCount <= severity.maxTailLength ? runCount : decayingRunCount;
    }
    if (distinctCount > severity.maxExcursionLength) break;
    if (getOffset(nextRun) >= jumpSize / 2) continue;
    const laterRun = runs.at(trustedIndex + runCount + 2);
    const isLastStep =
      !laterRun || nextRun.distinctCount > 1 || getOffset(laterRun) >= getOffset(nextRun) / 2;
    if (isLastStep && !series.classifyJump(exitIndex, nextRun.entryIndex)) return runCount;
    decayingRunCount ||= runCount;
  }
  return decayingRunCount;
}

/** `runs` lead away from the trusted `runs[0]`. */
function* markOutliers(series: Series, runs: Run[], outliers: Set<number>): SlicedTask<void> {
  for (let trustedIndex = 0; trustedIndex < runs.length - 1; trustedIndex++) {
    for (let runCount = countOutlierRuns(series, runs, trustedIndex); runCount > 0; runCount--) {
      const { entryIndex, exitIndex } = runs[++trustedIndex];
      const lastIndex = Math.max(entryIndex, exitIndex);
      for (let index = Math.min(entryIndex, exitIndex); index <= lastIndex; index++) {
        outliers.add(index);
      }
    }
    yield 1;
  }
}

function reverseRun({ entryIndex, exitIndex, distinctCount }: Run): Run {
  return { entryIndex: exitIndex, exitIndex: entryIndex, distinctCount };
}

/**
 * Returns the indexes of the outliers. It cuts the series at its jumps, trusts the longest run and
 * works outward from it. A jump alone marks nothing: the series must soon jump back, or end.
 */
export function* findOutliers(series: Series): SlicedTask<Set<number>> {
  const runs: Run[] = [{ entryIndex: 0, exitIndex: 0, distinctCount: 1 }];
  for (let index = 1; index < series.length; index += VALUES_PER_SLICE) {
    extendRuns(series, runs, index, Math.min(series.length, index + VALUES_PER_SLICE));
    yield index / series.length;
  }
  const longestIndex = runs.reduce(
    (best, run, index) => (run.distinctCount > runs[best].distinctCount ? index : best),
    0,
  );
  const earlierRuns = runs.slice(0, longestIndex + 1).map(reverseRun);
  const outliers = new Set<number>();
  yield* markOutliers(series, runs.slice(longestIndex), outliers);
  yield* markOutliers(series, earlierRuns.reverse(), outliers);
  return outliers;
}
