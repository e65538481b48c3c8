import { smoothValue } from '../math/lowPass';
import type { SmoothedFix } from './fixSmoother';
import { createMotionModel } from './motionModel';

/** The sensor speed is steady after this time with no gap. */
const MIN_STEADY_SEC = 200;
/** After a longer gap the sensor counts as giving no speed. The fit finds a rest of this length. */
const MAX_GAP_SEC = 720;
/** A dropout is often a slow climb: its speed is the geometric mean of this and the measured one. */
const CLIMBING_SPEED_MPS = 0.3;
const SPEED_SMOOTHING_SEC = 20;
/** The distances over which the course changes: on switchbacks, and on other paths. */
const COURSE_LENGTHS_M = [5, 30];
/** The drift's standard deviation in error radii: as reported, and if the phone understates it. */
const DRIFT_DEVIATIONS_RADII = [0.66, 1];
/** A lead of this many nats is clear. Halts start with it, and dropouts carry over no larger one. */
const CLEAR_LEAD = 2;
/** Halts carry over a lead of up to this many nats, since drift mimics dropouts now and then. */
const MAX_HALT_LEAD = 9;

/** One way to explain the fixes. `cost` is their negative log-likelihood under it, in nats. */
type Hypothesis = ReturnType<typeof createHypotheses>[number];

function createHypotheses(errorRadiusM: number, cost: number) {
  return COURSE_LENGTHS_M.flatMap((courseLengthM) =>
    DRIFT_DEVIATIONS_RADII.map((deviationRadii) => {
      const addFix = createMotionModel(courseLengthM, (deviationRadii * errorRadiusM) ** 2);
      return { deviationRadii, addFix, cost };
    }),
  );
}

function getMinCost(hypotheses: readonly Hypothesis[]): number {
  return hypotheses.reduce((minCost, { cost }) => Math.min(minCost, cost), Infinity);
}

/**
 * Decides whether the gaps in the sensor speed are halts or dropouts, by a likelihood-ratio test:
 * are the fixes better predicted for a user who covers the measured distance alone, or for one who
 * also moves in the gaps? Drift hides that in a single gap, so the evidence adds up over many.
 */
export function createSpeedGapClassifier(smoothedFix: SmoothedFix) {
  const halts = createHypotheses(smoothedFix.errorRadiusM, 0);
  const dropouts = createHypotheses(smoothedFix.errorRadiusM, CLEAR_LEAD);
  /** The time since the last gap, and since the last measured distance. */
  let steadySec = Infinity;
  let gapSec = Infinity;
  let meanSpeedMps = CLIMBING_SPEED_MPS;
  /** The time of the last sample that the hypotheses have seen, and the odometer's distance since. */
  let sampledAtSec = smoothedFix.timeSec;
  let measuredM = 0;

  /** `distanceM` is the odometer's result for the fix. */
  function addFix(distanceM: number | null, stepSec: number): void {
    steadySec = distanceM === null ? 0 : steadySec + stepSec;
    gapSec += stepSec;
    if (!distanceM) return;
    gapSec = 0;
    measuredM += distanceM;
    meanSpeedMps = smoothValue(meanSpeedMps, distanceM / stepSec, stepSec, SPEED_SMOOTHING_SEC);
  }

  function addStep(hypotheses: readonly Hypothesis[], stepM: number, stepSec: number): void {
    const { rawPosition, errorRadiusM } = smoothedFix;
    for (const hypothesis of hypotheses) {
      const deviationM = hypothesis.deviationRadii * errorRadiusM;
      hypothesis.cost += hypothesis.addFix(rawPosition, stepM, stepSec, deviationM * deviationM);
    }
  }

  /** Adds the current fix to the evidence. */
  function addSample(): void {
    if (gapSec > MAX_GAP_SEC) return;
    const stepSec = smoothedFix.timeSec - sampledAtSec;
    const dropoutSpeedMps = Math.sqrt(CLIMBING_SPEED_MPS * meanSpeedMps);
    addStep(halts, measuredM, stepSec);
    addStep(dropouts, Math.max(measuredM, dropoutSpeedMps * stepSec), stepSec);
    sampledAtSec = smoothedFix.timeSec;
    measuredM = 0;
  }

  /** Limits the weight of the evidence so far, since the sensor and the path can change. */
  function limitEvidence(): void {
    const minCost = Math.min(getMinCost(halts), getMinCost(dropouts));
    for (const halt of halts) halt.cost = Math.min(halt.cost - minCost, CLEAR_LEAD);
    for (const dropout of dropouts) dropout.cost = Math.min(dropout.cost - minCost, MAX_HALT_LEAD);
  }

  function getDropoutLead(): number {
    return gapSec > MAX_GAP_SEC ? Infinity : getMinCost(halts) - getMinCost(dropouts);
  }

  return {
    addFix,
    addSample,
    limitEvidence,
    isSpeedSteady: () => steadySec >= MIN_STEADY_SEC,
    /** Whether the odometer has more likely than not missed distance. */
    hasDropouts: () => getDropoutLead() > 0,
    hasClearDropouts: () => getDropoutLead() > CLEAR_LEAD,
  };
}
