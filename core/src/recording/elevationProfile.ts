import { clampToRange } from '../math/clampToRange';
import {
  addElevation,
  MIN_ELEVATION_CHANGE_M,
  type ElevationSums,
} from '../statistics/elevationSums';
import { getDriftBiasM, MIN_REVERSAL_M, type Slope } from './slope';
import type { Revision } from './trackBuffer';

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
  const samples: { ele: number; heightM: number }[] = [];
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

  /** Returns the result of stretching the last `MIN_REVERSAL_M` of the slope by `extensionM`. */
  function tryExtension(turningPointM: number, extensionM: number) {
    const direction = Math.sign(riseM);
    const sums = { ...finalSums };
    const getRemainderM = () =>
      direction * (turningPointM - (sums.countedElevationM ?? samples[0].ele));
    let remainderM = getRemainderM();
    const elevationsM = samples.map(({ ele }) => {
      const fraction = Math.max(0, 1 - Math.abs(ele - turningPointM) / MIN_REVERSAL_M);
      const elevationM = roundElevation(ele + direction * fraction * extensionM);
      addElevation(sums, elevationM);
      remainderM = Math.min(remainderM, getRemainderM());
      return elevationM;
    });
    const cost = Math.hypot(deficitM + remainderM, extensionM);
    return { elevationsM, remainderM, cost };
  }

  /**
   * The ascent rule drops a remainder of up to 3 m at each turning point. This is error diffusion:
   * once the remainders add up, one turning point is extended to the rule's next step.
   */
  function extendTurningPoint(turningPointM: number, driftBiasM: number): void {
    deficitM = Math.max(-MIN_ELEVATION_CHANGE_M, deficitM - driftBiasM);
    let best = tryExtension(turningPointM, 0);
    for (
      let extensionM = EXTENSION_STEP_M;
      extensionM <= MIN_ELEVATION_CHANGE_M;
      extensionM += EXTENSION_STEP_M
    ) {
      if (extensionM >= best.cost) break;
      const trial = tryExtension(turningPointM, extensionM);
      if (trial.cost < best.cost) best = trial;
    }
    deficitM += best.remainderM;
    best.elevationsM.forEach((elevationM, index) => (samples[index].ele = elevationM));
  }

  function finalizeSamples(count = samples.length): void {
    for (let index = 0; index < count; index++) addElevation(finalSums, samples[index].ele);
    samples.splice(0, count);
    finalCount = 0;
  }

  /** To be called after each point that is stored at `roundElevation(extremeHeightM)`. */
  function addSample(slope: Slope): Revision {
    const { extremeHeightM, heightM, driftM } = slope;
    const ele = roundElevation(extremeHeightM);
    const previousM = lastElevationM ?? ele;
    samples.push({ ele, heightM });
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
    const changes = isReversal ? samples.map((sample) => ({ ele: sample.ele })) : [];
    // The next turning point must not revise this one, which a low hill would keep provisional.
    finalCount = Math.max(finalCount, samples.length - (isReversal ? 1 : MAX_PROVISIONAL_COUNT));
    while (Math.abs(ele - samples[finalCount].ele) >= MIN_REVERSAL_M) finalCount++;
    return { changes, provisionalCount: samples.length - finalCount };
  }

  return { addSample, finalizeSamples };
}
