import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { FilteredFix } from '../location/locationFilter';
import type { Coordinate } from '../model/track';
import { getSmoothingWeight, smoothValue } from './lowPass';
import { approachTarget, getSeparationM, type Offset, type PathSample } from './pathSample';

/** Receivers that report a better accuracy drift no less. */
const MIN_ERROR_RADIUS_M = 5;
/** The error radius is the reported accuracy's mean over this time, and at least this fraction of it. */
const ERROR_SMOOTHING_SEC = 30;
const MIN_ACCURACY_FRACTION = 0.8;
/** Fixes are smoothed over this many error radii of the way, and over no more than this time. */
const SMOOTHING_RADII = 0.15;
const MAX_SMOOTHING_SEC = 4;
/** Drift does not cover this many error radii in `TREND_SEC`. */
const MIN_TREND_RADII = 4;
const TREND_SEC = 15;

/** Smooths fixes on the tangent plane at the first of them. `smoothedFix` changes in place. */
export function createFixSmoother({ fix: origin, timeSec: startSec }: FilteredFix) {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const smoothedFix: PathSample = {
    eastM: 0,
    northM: 0,
    timeSec: startSec,
    errorRadiusM: Math.max(MIN_ERROR_RADIUS_M, origin.accuracyM),
  };
  /** Lags `smoothedFix` by `TREND_SEC`. */
  const trailingFix: Offset = { eastM: 0, northM: 0 };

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
    approachTarget(trailingFix, smoothedFix, getSmoothingWeight(stepSec, TREND_SEC));
    smoothedFix.timeSec = timeSec;
    smoothedFix.errorRadiusM = Math.max(
      MIN_ACCURACY_FRACTION * fixRadiusM,
      smoothValue(smoothedFix.errorRadiusM, fixRadiusM, stepSec, ERROR_SMOOTHING_SEC),
    );
  }

  function isFasterThanDrift(): boolean {
    return getSeparationM(trailingFix, smoothedFix) > MIN_TREND_RADII * smoothedFix.errorRadiusM;
  }

  return { smoothedFix, smoothFix, getCoordinate, isFasterThanDrift };
}
