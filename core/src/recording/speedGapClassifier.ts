import { clampToRange } from '../math/clampToRange';
import { getSeparationM, type PathSample } from './pathSample';

/** The sensor speed is steady after this time with no gap. */
const MIN_STEADY_SEC = 200;
/** The gaps are dropouts if the fits hold this fraction of the distance that could lie in them. */
const MIN_GAP_FRACTION = 0.45;
/** Limits that distance to this multiple of the measured one, since a gap can be a slow climb. */
const MAX_GAP_RATIO = 1;
/** Drift at its two ends can lengthen a fit by this many error radii. */
const END_ERROR_RADII = 1.25;
/** Each fit scales the evidence of the earlier ones by this factor. */
const EVIDENCE_DECAY_FACTOR = 0.7;

function measurePath(path: readonly PathSample[]) {
  let lengthM = 0;
  let movingSec = 0;
  for (let index = 1; index < path.length; index++) {
    const stepM = getSeparationM(path[index - 1], path[index]);
    lengthM += stepM;
    if (stepM > 0) movingSec += path[index].timeSec - path[index - 1].timeSec;
  }
  return { lengthM, movingSec };
}

/**
 * Decides whether the gaps in the sensor speed are halts or dropouts. Drift hides that in a single
 * gap, but over minutes, dropouts make the fit of the positions longer than the measured distance.
 * An interval is the time from one fit to the next.
 */
export function createSpeedGapClassifier() {
  let steadySec = Infinity;
  /** In this interval: the odometer's distance and time, and the length of the follower's steps. */
  let measuredM = 0;
  let measuredSec = 0;
  let followedM = 0;
  /** By how much the recent fits exceed what halts explain. */
  let excessM = 0;

  /** `distanceM` is the odometer's result for the fix, and `speedMps` the sensor's. */
  function addFix(distanceM: number | null, stepSec: number, speedMps: number): void {
    steadySec = distanceM === null ? 0 : steadySec + stepSec;
    if (!distanceM) return;
    measuredM += distanceM;
    measuredSec += distanceM / speedMps;
  }

  function addStep(stepM: number): void {
    followedM += stepM;
  }

  /**
   * Adds the fit of the interval, and returns whether it is more accurate than the follower's steps.
   * It includes `initialLagM`, by which the follower trailed the fixes at its start.
   */
  function evaluateFit(path: readonly PathSample[], initialLagM: number): boolean {
    if (measuredM === 0) return true;
    const { lengthM, movingSec } = measurePath(path);
    const gapM = measuredM * clampToRange(movingSec / measuredSec - 1, 0, MAX_GAP_RATIO);
    const errorM = initialLagM + END_ERROR_RADII * path[path.length - 1].errorRadiusM;
    excessM *= EVIDENCE_DECAY_FACTOR;
    excessM += lengthM - errorM - measuredM - MIN_GAP_FRACTION * gapM;
    if (excessM > 0 && lengthM > measuredM) return true;
    // In a long halt the follower can move with the drift.
    return Math.abs(lengthM - measuredM) < followedM - measuredM;
  }

  function startInterval(): void {
    measuredM = measuredSec = followedM = 0;
  }

  return {
    addFix,
    addStep,
    evaluateFit,
    startInterval,
    isSpeedSteady: () => steadySec >= MIN_STEADY_SEC,
    /** Whether the odometer is known to miss distance. */
    isSpeedIncomplete: () => measuredM === 0 || excessM > 0,
  };
}
