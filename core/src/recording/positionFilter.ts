import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { fitPath } from './fitPath';
import { getSmoothingWeight, smoothValue } from './lowPass';
import {
  approachTarget,
  getSeparationM,
  MAX_DRIFT_RADII,
  moveSample,
  type Offset,
  type PathSample,
} from './pathSample';
import { WINDOW_RADIUS_SEC } from './removeDrift';
import type { Revision } from './trackBuffer';

/** Receivers that report a better accuracy drift no less. */
const MIN_ERROR_RADIUS_M = 5;
/** The error radius is the reported accuracy's mean over this time, and at least this fraction of it. */
const ERROR_SMOOTHING_SEC = 30;
const MIN_ACCURACY_FRACTION = 0.8;
/** Fixes are smoothed over this many error radii of the way, and over no more than this time. */
const SMOOTHING_RADII = 0.15;
const MAX_SMOOTHING_SEC = 4;
/** At climbing pace a sensor alternates between the true speed and 0. A longer dropout is a halt. */
const MAX_SPEED_DROPOUT_SEC = 8;
const MIN_WALKING_SPEED_MPS = 0.2;
/** Lets a position that has fallen behind catch up. It also limits what drift adds. */
const CATCH_UP_FACTOR = 1.01;
/** A fit takes some milliseconds on Hermes, and rewrites all provisional points in storage. */
const FIT_INTERVAL_SEC = 300;

/**
 * Keeps drift out of the positions. The position follows the fixes at the measured speed, and
 * otherwise only once they are beyond the range of drift. Points with no measured speed are
 * provisional: `fitPath` revises them until it has seen `WINDOW_RADIUS_SEC` of later fixes.
 */
export function createPositionFilter({ fix: origin, timeSec: startSec }: FilteredFix) {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const position: Offset = { eastM: 0, northM: 0 };
  const smoothedFix: PathSample = {
    eastM: 0,
    northM: 0,
    timeSec: startSec,
    errorRadiusM: Math.max(MIN_ERROR_RADIUS_M, origin.accuracyM),
  };
  let measuredAtSec = -Infinity;
  /** The measured distance minus that of the points. It makes up for a hairpin that they cut. */
  let backlogM = 0;
  /** At least one final point, then the provisional ones. */
  let samples = [moveSample(smoothedFix, position)];
  let provisionalCount = 0;
  let lastFinalPosition: Offset = samples[0];
  /** `smoothedFix` when all points were last final. */
  const finalizedFix: Offset = { eastM: 0, northM: 0 };
  let fittedAtSec = startSec;
  /** Whether the fixes have left the range of drift with no measured speed, and not come to rest. */
  let isMoving = false;

  const hasMeasuredSpeed = () => smoothedFix.timeSec - measuredAtSec <= MAX_SPEED_DROPOUT_SEC;
  const getMaxLagM = () => MAX_DRIFT_RADII * smoothedFix.errorRadiusM;

  function getCoordinate({ eastM, northM }: Offset): Coordinate {
    return {
      lat: origin.lat + northM / METERS_PER_DEGREE,
      lon: origin.lon + eastM / metersPerLonDegree,
    };
  }

  function smoothFix({ fix, motion, timeSec }: FilteredFix, stepSec: number): void {
    const fixRadiusM = Math.max(MIN_ERROR_RADIUS_M, fix.accuracyM);
    const smoothingSec = (SMOOTHING_RADII * fixRadiusM) / motion.speedMps;
    const offset = {
      eastM: (fix.lon - origin.lon) * metersPerLonDegree,
      northM: (fix.lat - origin.lat) * METERS_PER_DEGREE,
    };
    const weight = getSmoothingWeight(stepSec, Math.min(MAX_SMOOTHING_SEC, smoothingSec));
    approachTarget(smoothedFix, offset, weight);
    smoothedFix.timeSec = timeSec;
    smoothedFix.errorRadiusM = Math.max(
      MIN_ACCURACY_FRACTION * fixRadiusM,
      smoothValue(smoothedFix.errorRadiusM, fixRadiusM, stepSec, ERROR_SMOOTHING_SEC),
    );
  }

  function addFix(filteredFix: FilteredFix): void {
    const { fix, motion, timeSec } = filteredFix;
    const stepSec = timeSec - smoothedFix.timeSec;
    smoothFix(filteredFix, stepSec);
    const speedMps = fix.speedMps ?? 0;
    const isContinued = hasMeasuredSpeed();
    if (motion.kind !== 'measured' && !(isContinued && speedMps >= MIN_WALKING_SPEED_MPS)) return;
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
      // In a halt, the fixes can be far from a position that lags, but not from `finalizedFix`.
      isMoving ||= !hasMeasuredSpeed() && getSeparationM(finalizedFix, smoothedFix) > getMaxLagM();
    }
    return getCoordinate(position);
  }

  /** Fits the provisional points. The last `remainingCount` of them stay provisional. */
  function revisePath(remainingCount: number): Revision {
    const fittedCount = isMoving ? provisionalCount : 0;
    provisionalCount = remainingCount;
    fittedAtSec = smoothedFix.timeSec;
    if (fittedCount === 0) {
      lastFinalPosition = moveSample(smoothedFix, position);
      return { changes: [], provisionalCount };
    }
    // The center of a rest moves a little with each fit, so a rest with a final point stays there.
    const path = fitPath(samples)
      .slice(-fittedCount - 1)
      .map((sample, _, [first]) =>
        getSeparationM(first, sample) > 0 ? sample : lastFinalPosition,
      );
    approachTarget(position, path[fittedCount], 1);
    backlogM = 0;
    isMoving = path[fittedCount] !== lastFinalPosition && !hasMeasuredSpeed();
    lastFinalPosition = path[fittedCount - remainingCount];
    return { changes: path.slice(1).map(getCoordinate), provisionalCount };
  }

  /** Decides the provisional points without waiting for later fixes. */
  function finalizePath(): Revision {
    const revision = revisePath(0);
    approachTarget(finalizedFix, smoothedFix, 1);
    samples = [moveSample(smoothedFix, position)];
    return revision;
  }

  function countRecentSamples(maxAgeSec: number): number {
    return samples.filter(({ timeSec }) => smoothedFix.timeSec - timeSec <= maxAgeSec).length;
  }

  /** To be called after each point that is stored at `advancePosition()`. */
  function addSample(): Revision {
    samples.push(moveSample(smoothedFix, smoothedFix));
    provisionalCount++;
    if (hasMeasuredSpeed()) return finalizePath();
    if (smoothedFix.timeSec - fittedAtSec < FIT_INTERVAL_SEC)
      return { changes: [], provisionalCount };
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
