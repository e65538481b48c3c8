import type { FilteredFix } from '../location/locationFilter';
import { getSmoothingWeight, smoothValue } from '../math/lowPass';
import { DRIFT_TIME_SEC, MIN_DRIFT_M } from './altitudeDrift';

/** Smoothing spans this length of the way per metre of error, so it cuts hills alike at any speed. */
const SMOOTHING_LENGTH_PER_ERROR = 18;
const MAX_SMOOTHING_SEC = 35;
const RATE_SMOOTHING_SEC = 60;
/**
 * A top lasts as long as the user needs to climb one standard deviation of the error. Drift raises
 * a top that lasts longer than this, so it gets more smoothing. A shorter one would be cut, and gets less.
 */
const NEUTRAL_TOP_SEC = 50;
/** After smoothing, drift still raises such a top by this many standard deviations. */
const MAX_BIAS_DEVIATIONS = 0.7;
/** On level ground, heights get this multiple of the smoothing. */
const LEVEL_SMOOTHING_FACTOR = 3;
/** A climb or descent counts once it exceeds this many standard deviations of the smoothed error. */
const REVERSAL_DEVIATIONS = 3.5;
/** It must also exceed the drift that is too slow for the error's estimate, and 5 m in all. */
const SLOW_DRIFT_M = 1.5;
export const MIN_REVERSAL_M = 5;
/** A user who makes no horizontal progress rarely climbs. */
const REST_REVERSAL_FACTOR = 2;
/** Drift alone makes the altitude outrun a climbing user by up to this many standard deviations. */
const MULTIPATH_DEVIATIONS = 2.5;
/** Smoothing per metre of multipath beyond that and per metre of drift, so a barometer gets little. */
const MULTIPATH_SMOOTHING_SEC = 8;

/** The current climb or descent. */
export interface Slope {
  /** 1 in a climb, -1 in a descent, and 0 before the first of them. */
  direction: number;
  timeSec: number;
  altitudeM: number;
  /** Standard deviation of the drift in `altitudeM`. */
  driftM: number;
  smoothedM: number;
  /** Time constant of `smoothedM`. */
  smoothingSec: number;
  /** Mean absolute rate of change of `smoothedM`. */
  rateMps: number;
  /** Time constant of `sensorHeightM`, which suits `rateMps`. */
  heightSmoothingSec: number;
  /** The smoothed altitude. */
  sensorHeightM: number;
  /** `sensorHeightM` within the limits of the terrain. */
  heightM: number;
  /** The highest `heightM` of the climb, or the lowest of the descent. */
  extremeHeightM: number;
}

/** `weight` is that of the fix's altitude in the slope's `sensorHeightM`. Returns its `heightM`. */
export type HeightLimit = (
  slope: Slope,
  filteredFix: FilteredFix,
  stepSec: number,
  weight: number,
) => number;

export function createSlope(timeSec: number, altitudeM: number, driftM: number): Slope {
  return {
    direction: 0,
    timeSec,
    altitudeM,
    driftM,
    smoothedM: altitudeM,
    smoothingSec: 0,
    rateMps: 0,
    heightSmoothingSec: 0,
    sensorHeightM: altitudeM,
    heightM: altitudeM,
    extremeHeightM: altitudeM,
  };
}

/** Returns the expected height that drift has added to the last turning point. */
export function getDriftBiasM({ driftM, rateMps }: Slope): number {
  const topFraction = Math.min(1, driftM / rateMps / NEUTRAL_TOP_SEC);
  return MAX_BIAS_DEVIATIONS * (driftM - MIN_DRIFT_M) * topFraction ** 2;
}

/**
 * Updates the rate and the smoothing in place, `stepSec` after the last call. `multipathM` is the
 * recent error from reflected signals.
 */
export function adaptSlope(
  slope: Slope,
  speedMps: number,
  stepSec: number,
  multipathM: number,
): void {
  const { driftM } = slope;
  const smoothingSec = Math.min(
    MAX_SMOOTHING_SEC,
    (SMOOTHING_LENGTH_PER_ERROR * driftM) / speedMps,
  );
  const rateMps = (slope.altitudeM - slope.smoothedM) / (stepSec + smoothingSec);
  slope.smoothingSec = smoothingSec;
  slope.smoothedM += rateMps * stepSec;
  slope.rateMps = smoothValue(slope.rateMps, Math.abs(rateMps), stepSec, RATE_SMOOTHING_SEC);

  const topSec = driftM / slope.rateMps;
  const excessM = multipathM - MULTIPATH_DEVIATIONS * driftM;
  slope.heightSmoothingSec =
    Math.min(LEVEL_SMOOTHING_FACTOR * smoothingSec, (topSec * topSec) / NEUTRAL_TOP_SEC) +
    (excessM > 0 ? MULTIPATH_SMOOTHING_SEC * driftM * excessM : 0);
}

function isReversal({ driftM, smoothingSec }: Slope, changeM: number, { motion }: FilteredFix) {
  if (changeM <= MIN_REVERSAL_M) return false;
  const smoothedErrorM = driftM * Math.sqrt(DRIFT_TIME_SEC / (DRIFT_TIME_SEC + smoothingSec));
  const thresholdM = Math.max(MIN_REVERSAL_M, SLOW_DRIFT_M + REVERSAL_DEVIATIONS * smoothedErrorM);
  return changeM > (motion.kind === 'resting' ? thresholdM * REST_REVERSAL_FACTOR : thresholdM);
}

/** Moves the heights towards `slope.altitudeM`, in place. */
export function advanceSlope(
  slope: Slope,
  filteredFix: FilteredFix,
  stepSec: number,
  limitHeightM: HeightLimit,
): void {
  const weight = getSmoothingWeight(stepSec, slope.heightSmoothingSec);
  slope.sensorHeightM += (slope.altitudeM - slope.sensorHeightM) * weight;
  const heightM = limitHeightM(slope, filteredFix, stepSec, weight);
  slope.heightM = heightM;

  const changeM = heightM - slope.extremeHeightM;
  const direction = changeM > 0 ? 1 : -1;
  if (direction === slope.direction || isReversal(slope, changeM * direction, filteredFix)) {
    slope.direction = direction;
    slope.extremeHeightM = heightM;
  }
}
