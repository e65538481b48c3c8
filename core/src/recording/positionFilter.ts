import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { fitPath } from './fitPath';
import { createFixSmoother } from './fixSmoother';
import {
  approachTarget,
  getSeparationM,
  MAX_DRIFT_RADII,
  moveSample,
  type Offset,
} from './pathSample';
import { WINDOW_RADIUS_SEC } from './removeDrift';
import type { Revision } from './trackBuffer';

/** At climbing pace a sensor alternates between the true speed and 0. A longer dropout is a halt. */
const MAX_SPEED_DROPOUT_SEC = 8;
const MIN_WALKING_SPEED_MPS = 0.2;
/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.01;
/** Drift raises a high speed from positions by this fraction per metre of error radius. */
const INFERRED_SPEED_BIAS_PER_M = 0.004;
/** A fit takes some milliseconds on Hermes, and rewrites all provisional points in storage. */
const FIT_INTERVAL_SEC = 450;
/** Between fits, a `shortfallM` of this much beyond the lag triggers a fit of the new points alone. */
const MAX_SHORTFALL_M = 20;

/**
 * Keeps drift out of the positions. The position follows the fixes at the measured speed, and
 * otherwise only once they are beyond the range of drift. Points with no measured speed are
 * provisional: `fitPath` revises them until it has seen `WINDOW_RADIUS_SEC` of later fixes.
 */
export function createPositionFilter(first: FilteredFix) {
  const { smoothedFix, smoothFix, getCoordinate, isFasterThanDrift } = createFixSmoother(first);
  const position: Offset = { eastM: 0, northM: 0 };
  let measuredAtSec = -Infinity;
  /** The measured distance minus that of the points. It makes up for a hairpin that they cut. */
  let backlogM = 0;
  /** At least one final point, then the provisional ones. */
  let samples = [moveSample(smoothedFix, position)];
  let provisionalCount = 0;
  let lastFinalPosition: Offset = samples[0];
  /** `smoothedFix` when all points were last final. */
  const finalizedFix: Offset = { eastM: 0, northM: 0 };
  /** The last point at the time of the last `revisePath`. */
  let lastFitted = samples[0];
  /** The number of `samples` after `lastFitted`. */
  let unfittedCount = 0;
  /** The inferred distance minus that of the points, since the last fit of any kind. */
  let shortfallM = 0;
  /** Whether the fixes have left the range of drift with no measured speed, and not come to rest. */
  let isMoving = false;

  const hasMeasuredSpeed = () => smoothedFix.timeSec - measuredAtSec <= MAX_SPEED_DROPOUT_SEC;
  const getMaxLagM = () => MAX_DRIFT_RADII * smoothedFix.errorRadiusM;

  function addFix(filteredFix: FilteredFix): void {
    const { fix, motion, timeSec } = filteredFix;
    const stepSec = timeSec - smoothedFix.timeSec;
    smoothFix(filteredFix, stepSec);
    // Drift adds little to a high inferred speed, so that counts as measured.
    const isFast = !fix.speedMps && isFasterThanDrift();
    const speedBias = 1 + INFERRED_SPEED_BIAS_PER_M * smoothedFix.errorRadiusM;
    const speedMps = isFast ? motion.speedMps / speedBias : (fix.speedMps ?? 0);
    const isContinued = hasMeasuredSpeed();
    const isStarted = isFast || motion.kind === 'measured';
    shortfallM += motion.speedMps * stepSec;
    if (!isStarted && !(isContinued && speedMps >= MIN_WALKING_SPEED_MPS)) return;
    // A dropout counts only once the speed is back, so that a halt adds nothing.
    const durationSec = isContinued ? timeSec - measuredAtSec : stepSec;
    backlogM += speedMps * CATCH_UP_FACTOR * durationSec;
    measuredAtSec = timeSec;
  }

  /** Returns the length of a step from `position` toward the fixes. */
  function getAllowedStepM(): number {
    const lagM = getSeparationM(position, smoothedFix);
    return clampToRange(hasMeasuredSpeed() ? backlogM : 0, Math.max(0, lagM - getMaxLagM()), lagM);
  }

  /** Returns the position of the next point. */
  function advancePosition(): Coordinate {
    const stepM = getAllowedStepM();
    if (stepM > 0) {
      approachTarget(position, smoothedFix, stepM / getSeparationM(position, smoothedFix));
      backlogM = clampToRange(backlogM - stepM, -getMaxLagM(), getMaxLagM());
      shortfallM -= stepM;
      // In a halt, the fixes can be far from a position that lags, but not from `finalizedFix`.
      isMoving ||= !hasMeasuredSpeed() && getSeparationM(finalizedFix, smoothedFix) > getMaxLagM();
    }
    return getCoordinate(position);
  }

  /** Fits the provisional points. The last `remainingCount` of them stay provisional. */
  function revisePath(remainingCount: number): Revision {
    const fittedCount = isMoving ? provisionalCount : 0;
    provisionalCount = remainingCount;
    unfittedCount = 0;
    shortfallM = 0;
    if (fittedCount === 0) {
      lastFinalPosition = lastFitted = moveSample(smoothedFix, position);
      return { changes: [], provisionalCount };
    }
    // The center of a rest moves a little with each fit, so a rest with a final point stays there.
    const path = fitPath(samples)
      .slice(-fittedCount - 1)
      .map((sample, _, [first]) =>
        getSeparationM(first, sample) > 0 ? sample : lastFinalPosition,
      );
    approachTarget(position, path[fittedCount], 1);
    lastFitted = moveSample(smoothedFix, position);
    backlogM = 0;
    isMoving = path[fittedCount] !== lastFinalPosition && !hasMeasuredSpeed();
    lastFinalPosition = path[fittedCount - remainingCount];
    return { changes: path.slice(1).map(getCoordinate), provisionalCount };
  }

  /** Keeps the live distance, and what a kill leaves of it, close to the result of `revisePath`. */
  function reviseRecentPath(): Revision {
    const recentSamples = samples.slice(-unfittedCount);
    const path = fitPath([lastFitted].concat(recentSamples)).slice(1);
    approachTarget(position, path[path.length - 1], 1);
    shortfallM = 0;
    return { changes: path.map(getCoordinate), provisionalCount };
  }

  /** Decides the provisional points without waiting for later fixes. */
  function finalizePath(): Revision {
    const revision = revisePath(0);
    approachTarget(finalizedFix, smoothedFix, 1);
    samples = [lastFitted];
    return revision;
  }

  function countRecentSamples(maxAgeSec: number): number {
    return samples.filter(({ timeSec }) => smoothedFix.timeSec - timeSec <= maxAgeSec).length;
  }

  /** To be called after each point that is stored at `advancePosition()`. */
  function addSample(): Revision {
    samples.push(moveSample(smoothedFix, smoothedFix));
    provisionalCount++;
    unfittedCount++;
    if (hasMeasuredSpeed()) return finalizePath();
    if (smoothedFix.timeSec - lastFitted.timeSec < FIT_INTERVAL_SEC) {
      const isShort = isMoving && shortfallM > getMaxLagM() + MAX_SHORTFALL_M;
      return isShort ? reviseRecentPath() : { changes: [], provisionalCount };
    }
    const revision = revisePath(Math.min(provisionalCount, countRecentSamples(WINDOW_RADIUS_SEC)));
    samples = samples.slice(-countRecentSamples(2 * WINDOW_RADIUS_SEC) - 1);
    return revision;
  }

  /** Returns the distance covered since the last sample. */
  function getStepM(): number {
    if (hasMeasuredSpeed()) return getAllowedStepM();
    return getSeparationM(samples[samples.length - 1], smoothedFix);
  }

  return { addFix, advancePosition, addSample, finalizePath, getStepM };
}
