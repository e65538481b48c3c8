import type { FilteredFix } from '../location/locationFilter';
import type { Coordinate } from '../model/track';
import { fitPath } from './fitPath';
import { createFixFollower } from './fixFollower';
import { createFixSampler } from './fixSampler';
import { createFixSmoother } from './fixSmoother';
import { approachTarget, getSeparationM, moveSample, type Offset } from './pathSample';
import { WINDOW_RADIUS_SEC } from './removeDrift';
import type { Revision } from './trackBuffer';

/** A fit takes some milliseconds on Hermes, and rewrites all provisional points in storage. */
const FIT_INTERVAL_SEC = 450;
/** Between fits, a `shortfallM` of this much beyond the lag triggers a fit of the new points alone. */
const MAX_SHORTFALL_M = 20;

/**
 * Keeps drift out of the positions. Points that the follower cannot place accurately are
 * provisional: `fitPath` revises them until it has seen `WINDOW_RADIUS_SEC` of later fixes.
 */
export function createPositionFilter(first: FilteredFix) {
  const { smoothedFix, smoothFix, getCoordinate } = createFixSmoother(first);
  const sampler = createFixSampler(smoothedFix);
  const follower = createFixFollower(smoothedFix);
  const { position } = follower;
  /** At least one final point, then the provisional ones. */
  let samples = [sampler.getLastSample()];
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
  /** Whether the fixes of provisional points have left the range of drift, and not come to rest. */
  let isMoving = false;

  function addFix(filteredFix: FilteredFix): void {
    const stepSec = filteredFix.timeSec - smoothedFix.timeSec;
    smoothFix(filteredFix, stepSec);
    sampler.addFix();
    follower.addFix(filteredFix, stepSec);
    shortfallM += filteredFix.motion.speedMps * stepSec;
  }

  /** Returns the position of the next point. */
  function advancePosition(): Coordinate {
    const stepM = follower.takeStep(sampler.getCorner());
    shortfallM -= stepM;
    // In a halt, the fixes can be far from a position that lags, but not from `finalizedFix`.
    if (stepM > 0 && !follower.isAccurate())
      isMoving ||= getSeparationM(finalizedFix, smoothedFix) > follower.getMaxLagM();
    return getCoordinate(position);
  }

  /** Fits the provisional points. The last `remainingCount` of them stay provisional. */
  function revisePath(remainingCount: number): Revision {
    const fittedCount = isMoving ? provisionalCount : 0;
    provisionalCount = remainingCount;
    unfittedCount = 0;
    shortfallM = 0;
    if (fittedCount === 0) {
      lastFinalPosition = lastFitted = moveSample(sampler.getLastSample(), position);
      return { changes: [], provisionalCount };
    }
    // The center of a rest moves a little with each fit, so a rest with a final point stays there.
    const path = fitPath(samples)
      .slice(-fittedCount - 1)
      .map((sample, _, [first]) =>
        getSeparationM(first, sample) > 0 ? sample : lastFinalPosition,
      );
    follower.setPosition(path[fittedCount]);
    lastFitted = moveSample(sampler.getLastSample(), position);
    isMoving = path[fittedCount] !== lastFinalPosition && !follower.isAccurate();
    lastFinalPosition = path[fittedCount - remainingCount];
    return { changes: path.slice(1).map(getCoordinate), provisionalCount };
  }

  /** Keeps the live distance, and what a kill leaves of it, close to the result of `revisePath`. */
  function reviseRecentPath(): Revision {
    const recentSamples = samples.slice(-unfittedCount);
    const path = fitPath([lastFitted].concat(recentSamples)).slice(1);
    follower.setPosition(path[path.length - 1]);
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
    sampler.takeSample();
    samples.push(sampler.getLastSample());
    provisionalCount++;
    unfittedCount++;
    if (follower.isAccurate()) return finalizePath();
    if (smoothedFix.timeSec - lastFitted.timeSec < FIT_INTERVAL_SEC) {
      const isShort = isMoving && shortfallM > follower.getMaxLagM() + MAX_SHORTFALL_M;
      return isShort ? reviseRecentPath() : { changes: [], provisionalCount };
    }
    const revision = revisePath(Math.min(provisionalCount, countRecentSamples(WINDOW_RADIUS_SEC)));
    samples = samples.slice(-countRecentSamples(2 * WINDOW_RADIUS_SEC) - 1);
    return revision;
  }

  /** Returns the distance covered since the last sample. `speedMps` is the location filter's. */
  function getStepM(speedMps: number): number {
    if (follower.hasMeasuredSpeed()) return follower.getAllowedStepM();
    // Drift alone can move a fix by 5 m within seconds, but gives a low speed.
    const lastSample = sampler.getLastSample();
    const inferredM = speedMps * (smoothedFix.timeSec - lastSample.timeSec);
    return Math.min(inferredM, getSeparationM(lastSample, smoothedFix));
  }

  return { addFix, advancePosition, addSample, finalizePath, getStepM };
}
