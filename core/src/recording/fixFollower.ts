import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { SmoothedFix } from './fixSmoother';
import { getSmoothingWeight } from './lowPass';
import { approachTarget, getSeparationM, MAX_DRIFT_RADII, type Offset } from './pathSample';
import { createSensorOdometer } from './sensorOdometer';

/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.01;
/** A surplus on a straight way is the sensor's bias. Each step keeps this fraction for a hairpin. */
const SURPLUS_DECAY_FACTOR = 0.5;
/** A receiver rounds a hairpin, so the position may pass its apex by this many error radii. */
const MAX_OVERSHOOT_RADII = 0.7;
/** Drift does not cover this many error radii in `TREND_SEC`. */
const MIN_TREND_RADII = 4;
const TREND_SEC = 15;
/** Over a short time drift grows like a random walk, and rarely faster than this. */
const MAX_DRIFT_RADII_PER_ROOT_SEC = 0.35;
/** With no measured speed, a fast position trails the fixes by this multiple of their jitter. */
const LAG_PER_JITTER = 1.5;

/**
 * Moves `position` after the smoothed fixes, in place: at the measured speed, or closely while they
 * are faster than drift, and otherwise only once they are beyond the range of drift.
 */
export function createFixFollower(smoothedFix: SmoothedFix) {
  const updateOdometer = createSensorOdometer();
  const position: Offset = { eastM: 0, northM: 0 };
  /** The measured distance minus that of the steps. `null` while no speed is measured. */
  let backlogM: number | null = null;
  /** `smoothedFix` when the sensor last confirmed a distance. */
  const measuredFix = { eastM: 0, northM: 0, timeSec: smoothedFix.timeSec };
  /** 0 in a halt, and while no speed is measured. */
  let speedMps = 0;
  let intervalSec = 0;
  /** Lags `smoothedFix` by `TREND_SEC`, from the last measured halt on. */
  const trailingFix: Offset = { eastM: 0, northM: 0 };

  const isFasterThanDrift = () =>
    getSeparationM(trailingFix, smoothedFix) > MIN_TREND_RADII * smoothedFix.errorRadiusM;
  const getMaxLagM = () => MAX_DRIFT_RADII * smoothedFix.errorRadiusM;

  /** Returns how far the fixes have moved since `measuredFix`, or 0 if drift explains that. */
  function getUnmeasuredM(): number {
    const movedM = getSeparationM(measuredFix, smoothedFix);
    const driftRadii =
      MAX_DRIFT_RADII_PER_ROOT_SEC * Math.sqrt(smoothedFix.timeSec - measuredFix.timeSec);
    return movedM > driftRadii * smoothedFix.errorRadiusM ? movedM : 0;
  }

  /** Returns the backlog when the speed is back. A lag that stayed would cut every hairpin. */
  function getInitialBacklogM(distanceM: number): number {
    return Math.max(distanceM, Math.min(getUnmeasuredM(), getSeparationM(position, smoothedFix)));
  }

  function addFix(filteredFix: FilteredFix, stepSec: number): void {
    const distanceM = updateOdometer(filteredFix, stepSec);
    if (distanceM === null) backlogM = null;
    else if (backlogM === null) backlogM = getInitialBacklogM(distanceM);
    else backlogM += distanceM * CATCH_UP_FACTOR;
    if (distanceM) {
      measuredFix.eastM = smoothedFix.eastM;
      measuredFix.northM = smoothedFix.northM;
      measuredFix.timeSec = smoothedFix.timeSec;
    }
    const isHalted = distanceM === 0 && getUnmeasuredM() === 0;
    speedMps = distanceM === null || isHalted ? 0 : filteredFix.motion.speedMps;
    intervalSec = stepSec;
    approachTarget(trailingFix, smoothedFix, isHalted ? 1 : getSmoothingWeight(stepSec, TREND_SEC));
  }

  /**
   * Returns the length of the step that the measured speed and the range of drift allow. A lag cuts
   * curves, so its limit falls as the speed outgrows that of drift.
   */
  function getAllowedStepM(): number {
    const lagM = getSeparationM(position, smoothedFix);
    const speedRatio = (speedMps * TREND_SEC) / (MIN_TREND_RADII * smoothedFix.errorRadiusM);
    const maxLagM = speedRatio > 1 ? getMaxLagM() / speedRatio : getMaxLagM();
    return clampToRange(Math.max(0, backlogM ?? 0), lagM - maxLagM, lagM);
  }

  function moveToward(target: Offset, stepM: number): number {
    if (stepM <= 0) return 0;
    approachTarget(position, target, stepM / getSeparationM(position, target));
    if (backlogM !== null) backlogM = clampToRange(backlogM - stepM, -getMaxLagM(), getMaxLagM());
    return stepM;
  }

  /** Spends the distance that a step to the fixes would leave over on the way past `corner`. */
  function moveToCorner(corner: Offset, distanceM: number): number {
    const returnM = getSeparationM(corner, smoothedFix);
    const spareM = distanceM - getSeparationM(position, corner) - returnM;
    const overshootM = clampToRange(spareM / 2, 0, MAX_OVERSHOOT_RADII * smoothedFix.errorRadiusM);
    const apex = { eastM: corner.eastM, northM: corner.northM };
    approachTarget(apex, smoothedFix, -overshootM / returnM);
    return moveToward(apex, Math.min(distanceM, getSeparationM(position, apex)));
  }

  /** A corner within the lag can be jitter. The long steps of sparse fixes need little lag. */
  function followClosely(corner: Offset | null): number {
    const jitterM = smoothedFix.jitterM / Math.max(1, intervalSec);
    const lagM = Math.min(getMaxLagM(), LAG_PER_JITTER * jitterM);
    return corner && getSeparationM(corner, smoothedFix) > lagM
      ? moveToward(corner, getSeparationM(position, corner))
      : moveToward(smoothedFix, getSeparationM(position, smoothedFix) - lagM);
  }

  /** Returns the length of the step. `corner` is where the fixes have turned back since the last one. */
  function takeStep(corner: Offset | null): number {
    if (backlogM === null && isFasterThanDrift()) return followClosely(corner);
    if (backlogM === null || backlogM <= getSeparationM(position, smoothedFix))
      return moveToward(smoothedFix, getAllowedStepM());
    if (corner) return moveToCorner(corner, backlogM);
    const stepM = moveToward(smoothedFix, getSeparationM(position, smoothedFix));
    backlogM *= SURPLUS_DECAY_FACTOR;
    return stepM;
  }

  function setPosition(target: Offset): void {
    approachTarget(position, target, 1);
    backlogM &&= 0;
  }

  return {
    position,
    addFix,
    takeStep,
    setPosition,
    getAllowedStepM,
    getMaxLagM,
    hasMeasuredSpeed: () => backlogM !== null,
    /** Whether the steps hold no drift and no shortcut, so that they need no fit. */
    isAccurate: () => backlogM !== null || isFasterThanDrift(),
  };
}
