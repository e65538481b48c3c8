import { clampToRange } from '../math/clampToRange';
import type { SmoothedFix } from './fixSmoother';
import {
  approachTarget,
  getSeparationM,
  MAX_DRIFT_RADII,
  MAX_DRIFT_RADII_PER_SEC,
  type Offset,
} from './pathSample';

/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.01;
/** A surplus on a straight way is the sensor's bias. Each step keeps this fraction for a hairpin. */
const SURPLUS_DECAY_FACTOR = 0.5;
/** A receiver rounds a hairpin, so the position may pass its apex by this many error radii. */
const MAX_OVERSHOOT_RADII = 0.7;
/** While the user moves with no speed, this lag cuts about as much off curves as drift adds. */
const UNMEASURED_LAG_RADII = 0.4;

/**
 * Moves `position` after the smoothed fixes, in place: at the measured speed, and otherwise only
 * once they are beyond the range of drift, unless the user is known to move.
 */
export function createSpeedFollower(smoothedFix: SmoothedFix, position: Offset) {
  /** The measured distance minus that of the steps, including those that drift forces in a halt. */
  let backlogM = 0;
  let isMeasured = false;
  let driftRangeM = 0;
  /** A lag cuts curves, so its limit falls below `driftRangeM` as the speed outgrows that of drift. */
  let maxLagM = 0;

  /** `distanceM` is the odometer's result for the fix, and `speedMps` the location filter's. */
  function addFix(distanceM: number | null, speedMps: number, isMovingUnmeasured: boolean): void {
    const { errorRadiusM } = smoothedFix;
    const speedRatio = distanceM ? speedMps / (MAX_DRIFT_RADII_PER_SEC * errorRadiusM) : 0;
    isMeasured = distanceM !== null;
    if (distanceM !== null) backlogM += distanceM * CATCH_UP_FACTOR;
    else if (backlogM > 0) backlogM = 0;
    driftRangeM = MAX_DRIFT_RADII * errorRadiusM;
    if (isMovingUnmeasured) maxLagM = UNMEASURED_LAG_RADII * errorRadiusM;
    else maxLagM = speedRatio > 1 ? driftRangeM / speedRatio : driftRangeM;
  }

  /** Returns the length of the step that the measured speed and `maxLagM` allow. */
  function getAllowedStepM(lagM = getSeparationM(position, smoothedFix)): number {
    return clampToRange(backlogM, lagM > maxLagM ? lagM - maxLagM : 0, lagM);
  }

  /** `separationM` is the distance from `position` to `target`. */
  function moveToward(target: Offset, stepM: number, separationM: number): number {
    if (stepM <= 0) return 0;
    approachTarget(position, target, stepM / separationM);
    backlogM = clampToRange(backlogM - stepM, -driftRangeM, driftRangeM);
    return stepM;
  }

  /** Spends the distance that a step to the fixes would leave over on the way past `corner`. */
  function moveToCorner(corner: Offset, distanceM: number): number {
    const returnM = getSeparationM(corner, smoothedFix);
    const spareM = distanceM - getSeparationM(position, corner) - returnM;
    const overshootM = clampToRange(spareM / 2, 0, MAX_OVERSHOOT_RADII * smoothedFix.errorRadiusM);
    const apex = { eastM: corner.eastM, northM: corner.northM };
    approachTarget(apex, smoothedFix, -overshootM / returnM);
    const separationM = getSeparationM(position, apex);
    return moveToward(apex, Math.min(distanceM, separationM), separationM);
  }

  /** Returns the length of the step. `corner` is where the fixes have turned back since the last one. */
  function takeStep(corner: Offset | null): number {
    const lagM = getSeparationM(position, smoothedFix);
    if (backlogM <= lagM) return moveToward(smoothedFix, getAllowedStepM(lagM), lagM);
    if (corner) return moveToCorner(corner, backlogM);
    moveToward(smoothedFix, lagM, lagM);
    backlogM *= SURPLUS_DECAY_FACTOR;
    return lagM;
  }

  function setPosition(target: Offset): void {
    approachTarget(position, target, 1);
    backlogM = 0;
  }

  return {
    addFix,
    takeStep,
    setPosition,
    getAllowedStepM,
    hasMeasuredSpeed: () => isMeasured,
  };
}
