import { clampToRange } from '../math/clampToRange';
import {
  addElevation,
  MIN_ELEVATION_CHANGE_M,
  type ElevationSums,
} from '../statistics/elevationSums';
import { getDriftBiasM, MIN_REVERSAL_M, type Slope } from './slope';

/** Limits the points that a reversal rewrites in storage: 10 minutes, or 600 m or more. */
const MAX_PROVISIONAL_COUNT = 120;
/** A slope of fewer standard deviations owes part of its height to drift, and gets no extension. */
const MIN_EXTENDED_DEVIATIONS = 6;
const EXTENSION_STEP_M = 0.25;

/** Storage keeps 1 cm. Rounding there would change which elevations the ascent rule counts. */
export const roundElevation = (elevationM: number) => Math.round(elevationM * 100) / 100;

/**
 * Revises the points around each turning point, once a reversal of the slope has confirmed it, so
 * that neither the reversal threshold nor the ascent rule takes anything off a hill.
 */
export function createElevationProfile() {
  /** Points are provisional from `MIN_REVERSAL_M` before the extreme on. */
  let samples: { ele: number; heightM: number }[] = [];
  /** The number of leading `samples` that are final. They are removed in batches. */
  let finalCount = 0;
  /** The ascent rule over the points before `samples`. */
  const finalSums: ElevationSums = { ascentM: 0, descentM: 0 };
  /** What the rule has dropped at all turning points so far, less extensions and drift bias. */
  let deficitM = 0;
  /** The elevation change since the last turning point. */
  let riseM = 0;
  let lastElevationM: number | undefined;

  /** Lets the points that were held at `turningPointM` follow their heights, monotonically. */
  function releaseHeldSamples(turningPointM: number): void {
    for (let index = samples.length - 2; samples[index - 1]?.ele === turningPointM; index--) {
      const nextM = samples[index + 1].ele;
      samples[index].ele = clampToRange(
        roundElevation(samples[index].heightM),
        Math.min(turningPointM, nextM),
        Math.max(turningPointM, nextM),
      );
    }
  }

  /** Returns what the ascent rule drops at the turning point once it is extended by `extensionM`. */
  function getRemainderM(turningPointM: number, weights: number[], extensionM: number): number {
    const direction = Math.sign(riseM);
    const sums = { ...finalSums };
    let furthestM = sums.countedElevationM ?? samples[0].ele;
    for (let index = 0; index < weights.length; index++) {
      addElevation(sums, roundElevation(samples[index].ele + weights[index] * extensionM));
      const countedM = sums.countedElevationM ?? furthestM;
      if ((countedM - furthestM) * direction > 0) furthestM = countedM;
    }
    return direction * (turningPointM - furthestM);
  }

  /**
   * The ascent rule drops a remainder of up to 3 m at each turning point. This is error diffusion:
   * once the remainders add up, one turning point is extended to the rule's next step. That
   * stretches the last `MIN_REVERSAL_M` of the slope.
   */
  function extendTurningPoint(turningPointM: number, driftBiasM: number): void {
    deficitM = Math.max(-MIN_ELEVATION_CHANGE_M, deficitM - driftBiasM);
    const direction = Math.sign(riseM);
    const weights = samples.map(
      ({ ele }) => direction * Math.max(0, 1 - Math.abs(ele - turningPointM) / MIN_REVERSAL_M),
    );
    // The rule's moving average reaches two points past the turning point.
    const leadingWeights = weights.slice(0, weights.lastIndexOf(direction) + 3);
    let best = { extensionM: 0, remainderM: 0, cost: Infinity };
    for (
      let extensionM = 0;
      extensionM <= MIN_ELEVATION_CHANGE_M && extensionM < best.cost;
      extensionM += EXTENSION_STEP_M
    ) {
      const remainderM = getRemainderM(turningPointM, leadingWeights, extensionM);
      const cost = Math.hypot(deficitM + remainderM, extensionM);
      if (cost < best.cost) best = { extensionM, remainderM, cost };
    }
    deficitM += best.remainderM;
    if (best.extensionM === 0) return;
    samples.forEach((sample, index) => {
      sample.ele = roundElevation(sample.ele + weights[index] * best.extensionM);
    });
  }

  function finalizeSamples(count = samples.length): void {
    for (let index = 0; index < count; index++) addElevation(finalSums, samples[index].ele);
    samples = samples.slice(count);
    finalCount = 0;
  }

  /**
   * To be called after each point that is stored at `extremeHeightM`. Returns new elevations for the
   * last points, and the number of those that can still change.
   */
  function addSample(slope: Slope) {
    const { extremeHeightM, heightM, driftM } = slope;
    const ele = roundElevation(extremeHeightM);
    const previousM = lastElevationM ?? ele;
    // `push` costs several times as much on Hermes.
    samples[samples.length] = { ele, heightM };
    const isReversal = ele !== previousM && (ele - previousM) * riseM <= 0;
    if (isReversal || finalCount >= MAX_PROVISIONAL_COUNT) finalizeSamples(finalCount);
    if (isReversal) {
      releaseHeldSamples(previousM);
      if (Math.abs(riseM) > MIN_EXTENDED_DEVIATIONS * driftM)
        extendTurningPoint(previousM, getDriftBiasM(slope));
      riseM = 0;
    }
    riseM += ele - previousM;
    lastElevationM = ele;
    const elevationsM = isReversal ? samples.map((sample) => sample.ele) : [];
    // The next turning point must not revise this one, which a low hill would keep provisional.
    const maxProvisionalCount = isReversal ? 1 : MAX_PROVISIONAL_COUNT;
    if (samples.length - finalCount > maxProvisionalCount)
      finalCount = samples.length - maxProvisionalCount;
    while (Math.abs(ele - samples[finalCount].ele) >= MIN_REVERSAL_M) finalCount++;
    return { elevationsM, provisionalCount: samples.length - finalCount };
  }

  return { addSample, finalizeSamples };
}
