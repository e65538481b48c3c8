import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { createFastFollower } from './fastFollower';
import { createFixSampler } from './fixSampler';
import { createFixSmoother } from './fixSmoother';
import { getSeparationM, MAX_DRIFT_RADII, type Offset } from './pathSample';
import { createProvisionalPath } from './provisionalPath';
import { WINDOW_RADIUS_SEC } from './removeDrift';
import { createSensorOdometer } from './sensorOdometer';
import { createSpeedFollower } from './speedFollower';
import { createSpeedGapClassifier } from './speedGapClassifier';
import type { Revision } from './trackBuffer';

/** A fit takes some milliseconds on Hermes, and rewrites all provisional points in storage. */
const FIT_INTERVAL_SEC = WINDOW_RADIUS_SEC;

/**
 * Keeps drift out of the positions. A follower places each point at once. Where it can miss
 * distance, the points are provisional, and a fit of the positions revises them.
 */
export function createPositionFilter(first: FilteredFix) {
  const { smoothedFix, smoothFix, getCoordinate } = createFixSmoother(first);
  const sampler = createFixSampler(smoothedFix);
  const updateOdometer = createSensorOdometer();
  const gaps = createSpeedGapClassifier(smoothedFix);
  /** The position of the last point. The followers move it in place. */
  const position: Offset = { eastM: 0, northM: 0 };
  const speedFollower = createSpeedFollower(smoothedFix, position);
  const fastFollower = createFastFollower(smoothedFix, position);
  const path = createProvisionalPath(sampler.getLastSample());
  /** The last sample when the follower was last known to have missed no distance. */
  let confirmedFix: Offset = sampler.getLastSample();
  /** Whether the fixes have left the range of drift around `confirmedFix`, and not come to rest. */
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
    const isMovingUnmeasured =
      distanceM === null && isMoving && speedMps > 0 && gaps.hasClearDropouts();
    speedFollower.addFix(distanceM, speedMps, isMovingUnmeasured);
    fastFollower.addFix(stepSec, distanceM === 0);
    gaps.addFix(distanceM, stepSec);
  }

  /** Returns the position of the next point. */
  function advancePosition(): Coordinate {
    const isFast = !speedFollower.hasMeasuredSpeed() && fastFollower.isFasterThanDrift();
    const stepM = (isFast ? fastFollower : speedFollower).takeStep(sampler.getCorner());
    // In a halt, the fixes can be far from a position that lags, but not from `confirmedFix`.
    if (!isMoving && stepM > 0 && !isAccurate())
      isMoving = getSeparationM(confirmedFix, smoothedFix) > getDriftRangeM();
    return getCoordinate(position);
  }

  /** Returns the new positions of the provisional points, or none if the follower's are better. */
  function closeInterval(): Coordinate[] {
    const hasDropouts = gaps.hasDropouts();
    gaps.limitEvidence();
    if (!hasDropouts) {
      isMoving = false;
      confirmedFix = sampler.getLastSample();
    }
    if (!isMoving || path.getProvisionalCount() === 0) return [];
    const fit = path.fitProvisionalPoints(smoothedFix.intervalSec);
    isMoving = getSeparationM(fit[0], fit[fit.length - 1]) > 0 && !isAccurate();
    speedFollower.setPosition(fit[fit.length - 1]);
    return fit.slice(1).map(getCoordinate);
  }

  /** Decides the provisional points without waiting for later fixes. */
  function finalizePath(): Revision {
    const changes = isMoving ? closeInterval() : [];
    path.finalizePoints(position);
    confirmedFix = sampler.getLastSample();
    return { changes, provisionalCount: 0 };
  }

  /** To be called after each point that is stored at `advancePosition()`. */
  function addSample(): Revision {
    sampler.takeSample();
    path.addSample(sampler.getLastSample());
    if (isAccurate()) return finalizePath();
    gaps.addSample();
    let changes: Coordinate[] = [];
    if (smoothedFix.timeSec - path.getIntervalStartSec() >= FIT_INTERVAL_SEC) {
      changes = closeInterval();
      path.startInterval(position);
    }
    return { changes, provisionalCount: path.getProvisionalCount() };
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
