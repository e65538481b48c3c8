import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { FilteredFix } from '../location/locationFilter';
import { clampToRange } from '../math/clampToRange';
import { getSmoothingWeight, smoothValue } from '../math/lowPass';
import type { Coordinate } from '../model/track';
import { createJitterEstimator } from './jitter';
import { approachTarget, type Offset, type PathSample } from './pathSample';

/** Receivers that report a better accuracy drift no less. */
const MIN_ERROR_RADIUS_M = 5;
/** The error radius is the reported accuracy's mean over this time, and at least this fraction of it. */
const ERROR_SMOOTHING_SEC = 30;
const MIN_ACCURACY_FRACTION = 0.8;
/** Smoothing spans this fraction of the resolution or of the error radius, whichever is less. */
const SMOOTHING_FRACTION = 0.17;
/** Limit of the smoothing time plus the fix interval, since one sparse fix can be all of a hairpin. */
const MAX_SPAN_SEC = 5;
/** The usual interval grows by at most this with each fix, so that a signal gap hardly changes it. */
const MAX_INTERVAL_GROWTH_SEC = 1;

export interface SmoothedFix extends PathSample {
  jitterM: number;
  /** The distance over which movement outgrows jitter, which adds up like a random walk. */
  resolutionM: number;
  /** The position of the last fix, with no smoothing. */
  rawPosition: Offset;
  /** The usual time between fixes. */
  intervalSec: number;
}

/** Smooths fixes on the tangent plane at the first of them. `smoothedFix` changes in place. */
export function createFixSmoother({ fix: origin, timeSec: startSec }: FilteredFix) {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const smoothedFix: SmoothedFix = {
    eastM: 0,
    northM: 0,
    timeSec: startSec,
    errorRadiusM: Math.max(MIN_ERROR_RADIUS_M, origin.accuracyM),
    jitterM: 0,
    resolutionM: 0,
    rawPosition: { eastM: 0, northM: 0 },
    intervalSec: 0,
  };
  const { estimate, addPosition } = createJitterEstimator(smoothedFix.errorRadiusM, startSec);

  function getCoordinate({ eastM, northM }: Offset): Coordinate {
    return {
      lat: origin.lat + northM / METERS_PER_DEGREE,
      lon: origin.lon + eastM / metersPerLonDegree,
    };
  }

  function smoothFix({ fix, motion, timeSec }: FilteredFix, stepSec: number): void {
    const fixRadiusM = clampToRange(fix.accuracyM, MIN_ERROR_RADIUS_M, Infinity);
    const offset = {
      eastM: (fix.lon - origin.lon) * metersPerLonDegree,
      northM: (fix.lat - origin.lat) * METERS_PER_DEGREE,
    };
    addPosition(offset, timeSec);
    const { jitterM, minSpeedMps } = estimate;
    // On legs shorter than its baseline, the location filter infers only the net progress.
    const speedMps = clampToRange(motion.speedMps, minSpeedMps, Infinity);
    const resolutionM = (jitterM * jitterM) / speedMps;
    const smoothingM = SMOOTHING_FRACTION * clampToRange(resolutionM, 0, fixRadiusM);
    const smoothingSec = clampToRange(MAX_SPAN_SEC - stepSec, 0, smoothingM / speedMps);
    approachTarget(smoothedFix, offset, getSmoothingWeight(stepSec, smoothingSec));
    smoothedFix.timeSec = timeSec;
    smoothedFix.jitterM = jitterM;
    smoothedFix.resolutionM = resolutionM;
    smoothedFix.rawPosition = offset;
    const maxIntervalSec = smoothedFix.intervalSec + MAX_INTERVAL_GROWTH_SEC;
    smoothedFix.intervalSec = stepSec < maxIntervalSec ? stepSec : maxIntervalSec;
    smoothedFix.errorRadiusM = clampToRange(
      smoothValue(smoothedFix.errorRadiusM, fixRadiusM, stepSec, ERROR_SMOOTHING_SEC),
      MIN_ACCURACY_FRACTION * fixRadiusM,
      Infinity,
    );
  }

  return { smoothedFix, smoothFix, getCoordinate };
}
