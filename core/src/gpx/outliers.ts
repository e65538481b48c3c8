import type { SlicedTask } from '../tasks/slicedTask';
import { getSize, type Jump } from './jumps';

const VALUES_PER_SLICE = 100;
const RUNS_PER_SLICE = 10;
/** Bounds the search for the start of a detour, which keeps the time linear. */
const MAX_DETOUR_RUN_COUNT = 32;
/** A detour of up to this many values is a spike, which needs fewer signs of a fault. */
export const MAX_SPIKE_VALUE_COUNT = 3;
/** A longer detour stays if rides explain its jumps. */
const MAX_FAULTY_DETOUR_COUNT = 30;

// Omitting one value of a detour costs 1.
/** For a jump that needs a vehicle: enough to omit a faulty detour, and too little for anything else. */
const RIDE_COST = 0.001;
/** For a detour or an end of nothing but repeated values. */
const MIN_OMITTED_COUNT = 0.5;
/** For a jump of twice `maxLikelySize`, and again for each further doubling. */
const UNLIKELY_JUMP_COST = 60;

/** The positions, elevations or times of a track, addressed by index. */
export interface Series {
  length: number;
  /** Returns `null` for an ordinary step. `fromIndex` is the lower. */
  findJump: (fromIndex: number, toIndex: number) => Jump | null;
  /** Whether the value is a copy rather than a new measurement. It is not counted. */
  isRepeated?: (index: number) => boolean;
  /** The cost of omitting one value at the start or end, where no jump back confirms a fault. */
  endValueCost: number;
  maxEndCount: number;
  /** Whether a detour between two indexes is a fault even if rides explain its jumps. */
  isFaultyDetour: (fromIndex: number, toIndex: number, isSpike: boolean) => boolean;
}

/** Consecutive values with no jump between them. They are kept or omitted together. */
interface Run {
  firstIndex: number;
  lastIndex: number;
  /** Without repeated values. */
  valueCount: number;
  /** To the next run; `null` for the last. */
  exitJump: Jump | null;
}

/** The runs to keep, as a linked list from the last to the first. */
interface Chain {
  run: Run;
  previous: Chain | null;
  cost: number;
}

function* splitAtJumps({ length, findJump, isRepeated }: Series): SlicedTask<Run[]> {
  const runs: Run[] = [];
  let firstIndex = 0;
  let valueCount = 0;
  for (let index = 0; index < length; index++) {
    if (index % VALUES_PER_SLICE === 0) yield index / length;
    if (!isRepeated?.(index)) valueCount++;
    const isLast = index === length - 1;
    const exitJump = isLast ? null : findJump(index, index + 1);
    if (!exitJump && !isLast) continue;
    runs.push({ firstIndex, lastIndex: index, valueCount, exitJump });
    firstIndex = index + 1;
    valueCount = 0;
  }
  return runs;
}

const canBeSpike = ({ firstIndex, valueCount, exitJump }: Run) =>
  firstIndex > 0 && exitJump !== null && valueCount <= MAX_SPIKE_VALUE_COUNT;

function getJumpCost({ change, maxOwnPaceSize, maxLikelySize }: Jump): number {
  const size = getSize(change);
  if (size <= maxOwnPaceSize) return 0;
  return Math.max(RIDE_COST, UNLIKELY_JUMP_COST * Math.log2(size / maxLikelySize));
}

/**
 * Returns the cheapest chain that ends with `run`. `chains` holds that of each earlier run, and
 * `startCost` is for omitting them all. Runs in between can be omitted only if they are a detour:
 * the jumps into, between and out of them cancel by more than half.
 */
function findCheapestChain(series: Series, chains: Chain[], run: Run, startCost: number): Chain {
  let cheapest: Chain = { run, previous: null, cost: startCost };
  const netChange = { x: 0, y: 0 };
  let totalSize = 0;
  let maxLikelySize = 0;
  let omittedCount = 0;
  const entryJump = chains.at(-1)?.run.exitJump;
  const entryCost = entryJump ? getJumpCost(entryJump) : 0;

  /** Of two detours with equally many values, that with fewer runs is the likelier fault. */
  function getDetourCost({ run: previousRun, cost }: Chain, runCount: number): number {
    if (cost >= cheapest.cost || getSize(netChange) >= totalSize / 2) return Infinity;
    const { lastIndex } = previousRun;
    const isSpike = omittedCount <= MAX_SPIKE_VALUE_COUNT;
    // The values between two spikes look like a detour from them.
    const canBeFaulty =
      isSpike ||
      (omittedCount <= MAX_FAULTY_DETOUR_COUNT && !canBeSpike(previousRun) && !canBeSpike(run));
    const isFaulty =
      (isSpike && entryCost > MAX_SPIKE_VALUE_COUNT) ||
      (canBeFaulty && series.isFaultyDetour(lastIndex, run.firstIndex, isSpike));
    const faultCost = isSpike ? 0 : (RIDE_COST * omittedCount) / MAX_FAULTY_DETOUR_COUNT;
    const omissionCost = isFaulty
      ? faultCost
      : Math.max(MIN_OMITTED_COUNT, omittedCount) + RIDE_COST * runCount;
    if (cost + omissionCost >= cheapest.cost) return Infinity;
    const jump = series.findJump(lastIndex, run.firstIndex);
    if (!jump || getJumpCost(jump) === 0) return omissionCost;
    // A jump across the detour gets no more range than those that it replaces.
    return Math.max(MIN_OMITTED_COUNT, omittedCount) + getJumpCost({ ...jump, maxLikelySize });
  }

  for (let runCount = 0; runCount <= MAX_DETOUR_RUN_COUNT && cheapest.cost > 0; runCount++) {
    const previous = chains.at(-1 - runCount);
    const jump = previous?.run.exitJump;
    if (!jump) break;
    netChange.x += jump.change.x;
    netChange.y += jump.change.y;
    totalSize += getSize(jump.change);
    maxLikelySize = Math.max(maxLikelySize, jump.maxLikelySize);
    const cost = previous.cost + (runCount === 0 ? entryCost : getDetourCost(previous, runCount));
    if (cost < cheapest.cost) cheapest = { run, previous, cost };
    omittedCount += previous.run.valueCount;
  }
  return cheapest;
}

/**
 * Returns the indexes of the outliers. It splits the series at its jumps and keeps the cheapest
 * chain of runs, where omitted values and unlikely jumps both have a cost.
 */
export function* findOutliers(series: Series): SlicedTask<number[]> {
  const runs = yield* splitAtJumps(series);
  if (runs.length < 2) return [];
  const totalCount = runs.reduce((count, run) => count + run.valueCount, 0);
  const getEndCost = (count: number) =>
    count <= series.maxEndCount
      ? Math.max(MIN_OMITTED_COUNT, count) * series.endValueCost
      : Infinity;
  const chains: Chain[] = [];
  let best: { chain: Chain | null; cost: number } = { chain: null, cost: Infinity };
  let passedCount = 0;
  for (const run of runs) {
    const startCost = run.firstIndex === 0 ? 0 : getEndCost(passedCount);
    const chain = findCheapestChain(series, chains, run, startCost);
    chains.push(chain);
    passedCount += run.valueCount;
    const cost = chain.cost + (run.exitJump ? getEndCost(totalCount - passedCount) : 0);
    if (cost <= best.cost) best = { chain, cost };
    if (chains.length % RUNS_PER_SLICE === 0) yield chains.length / runs.length;
  }
  return listOmittedIndexes(best.chain, series.length);
}

function listOmittedIndexes(lastChain: Chain | null, length: number): number[] {
  const indexes: number[] = [];
  let chain = lastChain;
  for (let index = length - 1; index >= 0; index--) {
    if (index === chain?.run.lastIndex) {
      index = chain.run.firstIndex;
      chain = chain.previous;
    } else indexes.push(index);
  }
  return indexes;
}
