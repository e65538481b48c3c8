import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { SmoothedFix } from './fixSmoother';
import { getSmoothingWeight } from './lowPass';
import { approachTarget, getSeparationM, MAX_DRIFT_RADII, type Offset } from './pathSample';
import { createSensorOdometer } from './sensorOdometer';

/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.01;
/** A receiver rounds a hairpin, so the position may pass its apex by this many error radii. */
const MAX_OVERSHOOT_RADII = 0.7;
/** Drift does not cover this many error radii in `TREND_SEC`. */
const MIN_TREND_RADII = 4;
const TREND_SEC = 15;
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
  /** Lags `smoothedFix` by `TREND_SEC`, but not while a speed is measured: its end is a halt. */
  const trailingFix: Offset = { eastM: 0, northM: 0 };

  const isFasterThanDrift = () =>
    getSeparationM(trailingFix, smoothedFix) > MIN_TREND_RADII * smoothedFix.errorRadiusM;
  const getMaxLagM = () => MAX_DRIFT_RADII * smoothedFix.errorRadiusM;

  function addFix(filteredFix: FilteredFix, stepSec: number): void {
    const distanceM = updateOdometer(filteredFix, stepSec);
    backlogM = distanceM === null ? null : (backlogM ?? 0) + distanceM * CATCH_UP_FACTOR;
    approachTarget(
      trailingFix,
      smoothedFix,
      backlogM === null ? getSmoothingWeight(stepSec, TREND_SEC) : 1,
    );
  }

  /** Returns the length of the step that the measured speed and the range of drift allow. */
  function getAllowedStepM(): number {
    const lagM = getSeparationM(position, smoothedFix);
    return clampToRange(Math.max(0, backlogM ?? 0), lagM - getMaxLagM(), lagM);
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

  /** A corner within the lag can be jitter. */
  function followClosely(corner: Offset | null): number {
    const lagM = Math.min(getMaxLagM(), LAG_PER_JITTER * smoothedFix.jitterM);
    return corner && getSeparationM(corner, smoothedFix) > lagM
      ? moveToward(corner, getSeparationM(position, corner))
      : moveToward(smoothedFix, getSeparationM(position, smoothedFix) - lagM);
  }

  /** Returns the length of the step. `corner` is where the fixes have turned back since the last one. */
  function takeStep(corner: Offset | null): number {
    if (backlogM === null && isFasterThanDrift()) return followClosely(corner);
    if (corner && backlogM !== null && backlogM > getSeparationM(position, smoothedFix))
      return moveToCorner(corner, backlogM);
    return moveToward(smoothedFix, getAllowedStepM());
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
