import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { createFastFollower } from './fastFollower';
import { fitPath } from './fitPath';
import { createFixSampler } from './fixSampler';
import { createFixSmoother } from './fixSmoother';
import {
  getSeparationM,
  MAX_DRIFT_RADII,
  moveSample,
  type Offset,
  type PathSample,
} from './pathSample';
import { WINDOW_RADIUS_SEC } from './removeDrift';
import { createSensorOdometer } from './sensorOdometer';
import { createSpeedFollower } from './speedFollower';
import { createSpeedGapClassifier } from './speedGapClassifier';
import type { Revision } from './trackBuffer';

/** A fit takes some milliseconds on Hermes, and rewrites all provisional points in storage. */
const FIT_INTERVAL_SEC = 450;
/** Between fits, a `shortfallM` of this much beyond the lag triggers a fit of the new points alone. */
const MAX_SHORTFALL_M = 20;

/**
 * Keeps drift out of the positions. Points that no follower can place accurately are
 * provisional: `fitPath` revises them until it has seen `WINDOW_RADIUS_SEC` of later fixes.
 */
export function createPositionFilter(first: FilteredFix) {
  const { smoothedFix, smoothFix, getCoordinate } = createFixSmoother(first);
  const sampler = createFixSampler(smoothedFix);
  const updateOdometer = createSensorOdometer();
  const gaps = createSpeedGapClassifier();
  const position: Offset = { eastM: 0, northM: 0 };
  const speedFollower = createSpeedFollower(smoothedFix, position);
  const fastFollower = createFastFollower(smoothedFix, position);
  /** At least one final point, then the provisional ones. */
  let samples = [sampler.getLastSample()];
  let provisionalCount = 0;
  let lastFinalPosition: Offset = samples[0];
  /** The last sample when all points were last final. */
  let finalizedFix: Offset = samples[0];
  /** The last point at the time of the last `revisePath`, and its sample. */
  let lastFitted = samples[0];
  let lastFittedFix = samples[0];
  /** The number of `samples` after `lastFitted`. */
  let unfittedCount = 0;
  /** The inferred distance minus that of the points, since the last fit of any kind. */
  let shortfallM = 0;
  /** Whether the fixes of provisional points have left the range of drift, and not come to rest. */
  let isMoving = false;

  const getDriftRangeM = () => MAX_DRIFT_RADII * smoothedFix.errorRadiusM;
  /** Whether the steps hold no drift and no shortcut, so that they need no fit. */
  const isAccurate = () => gaps.isSpeedSteady() || fastFollower.isFasterThanDrift();

  function addFix(filteredFix: FilteredFix): void {
    const stepSec = filteredFix.timeSec - smoothedFix.timeSec;
    const { speedMps } = filteredFix.motion;
    smoothFix(filteredFix, stepSec);
    sampler.addFix();
    const distanceM = updateOdometer(filteredFix, stepSec);
    speedFollower.addFix(distanceM, speedMps);
    fastFollower.addFix(stepSec, distanceM === 0);
    gaps.addFix(distanceM, stepSec, filteredFix.fix.speedMps ?? 0);
    shortfallM += speedMps * stepSec;
  }

  /** Returns the position of the next point. */
  function advancePosition(): Coordinate {
    const isFast = !speedFollower.hasMeasuredSpeed() && fastFollower.isFasterThanDrift();
    const stepM = (isFast ? fastFollower : speedFollower).takeStep(sampler.getCorner());
    shortfallM -= stepM;
    gaps.addStep(stepM);
    // In a halt, the fixes can be far from a position that lags, but not from `finalizedFix`.
    if (!isMoving && stepM > 0 && !isAccurate())
      isMoving = getSeparationM(finalizedFix, smoothedFix) > getDriftRangeM();
    return getCoordinate(position);
  }

  function startInterval(remainingCount: number): void {
    provisionalCount = remainingCount;
    unfittedCount = shortfallM = 0;
    lastFittedFix = sampler.getLastSample();
    lastFitted = moveSample(lastFittedFix, position);
    gaps.startInterval();
  }

  function keepPath(remainingCount: number): Revision {
    startInterval(remainingCount);
    lastFinalPosition = lastFitted;
    return { changes: [], provisionalCount };
  }

  /** Returns the fit of the last final point and the provisional ones. */
  function fitProvisionalPath(): PathSample[] {
    const path = fitPath(samples).slice(-provisionalCount - 1);
    // The center of a rest moves a little with each fit, so a rest with a final point stays there.
    const start = path[0];
    for (let index = 0; index < path.length && getSeparationM(start, path[index]) === 0; index++)
      path[index] = moveSample(path[index], lastFinalPosition);
    return path;
  }

  /** Fits the provisional points. The last `remainingCount` of them stay provisional. */
  function revisePath(remainingCount: number): Revision {
    if (!isMoving || provisionalCount === 0) return keepPath(remainingCount);
    const path = fitProvisionalPath();
    const initialLagM = getSeparationM(lastFitted, lastFittedFix);
    if (!gaps.evaluateFit(path.slice(-unfittedCount - 1), initialLagM)) {
      // The measured steps are final, so that the fit of a later rest does not replace them.
      isMoving = false;
      finalizedFix = sampler.getLastSample();
      return keepPath(0);
    }
    const end = path[provisionalCount];
    speedFollower.setPosition(end);
    isMoving = getSeparationM(end, lastFinalPosition) > 0 && !isAccurate();
    lastFinalPosition = path[provisionalCount - remainingCount];
    startInterval(remainingCount);
    return { changes: path.slice(1).map(getCoordinate), provisionalCount };
  }

  /** Keeps the live distance, and what a kill leaves of it, close to the result of `revisePath`. */
  function reviseRecentPath(): Revision {
    const recentSamples = samples.slice(-unfittedCount);
    const path = fitPath([lastFitted].concat(recentSamples)).slice(1);
    speedFollower.setPosition(path[path.length - 1]);
    shortfallM = 0;
    return { changes: path.map(getCoordinate), provisionalCount };
  }

  /** Decides the provisional points without waiting for later fixes. */
  function finalizePath(): Revision {
    const revision = revisePath(0);
    finalizedFix = sampler.getLastSample();
    samples = [lastFitted];
    return revision;
  }

  function countRecentSamples(maxAgeSec: number): number {
    return samples.filter(({ timeSec }) => smoothedFix.timeSec - timeSec <= maxAgeSec).length;
  }

  /** To be called after each point that is stored at `advancePosition()`. */
  function addSample(): Revision {
    sampler.takeSample();
    samples.push(sampler.getLastSample());
    provisionalCount++;
    unfittedCount++;
    if (isAccurate()) return finalizePath();
    if (smoothedFix.timeSec - lastFitted.timeSec < FIT_INTERVAL_SEC) {
      const isShort =
        isMoving && gaps.isSpeedIncomplete() && shortfallM > getDriftRangeM() + MAX_SHORTFALL_M;
      return isShort ? reviseRecentPath() : { changes: [], provisionalCount };
    }
    const revision = revisePath(Math.min(provisionalCount, countRecentSamples(WINDOW_RADIUS_SEC)));
    samples = samples.slice(-countRecentSamples(2 * WINDOW_RADIUS_SEC) - 1);
    return revision;
  }

  /** Returns the distance covered since the last sample. `speedMps` is the location filter's. */
  function getStepM(speedMps: number): number {
    if (speedFollower.hasMeasuredSpeed()) return speedFollower.getAllowedStepM();
    // Drift alone can move a fix by 5 m within seconds, but gives a low speed.
    const lastSample = sampler.getLastSample();
    const inferredM = speedMps * (smoothedFix.timeSec - lastSample.timeSec);
    return clampToRange(inferredM, 0, getSeparationM(lastSample, smoothedFix));
  }

  return { addFix, advancePosition, addSample, finalizePath, getStepM };
}
