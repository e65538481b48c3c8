import type { FilteredFix } from '../location/locationFilter';
import { DRIFT_TIME_SEC, MIN_DRIFT_M } from './altitudeDrift';
import { getSmoothingWeight, smoothValue } from './lowPass';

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
  /** Mean absolute rate of change of `smoothedM`. */
  rateMps: number;
  /** The altitude, smoothed to suit `rateMps`. */
  sensorHeightM: number;
  /** `sensorHeightM` within the limits of the terrain. */
  heightM: number;
  /** The highest `heightM` of the climb, or the lowest of the descent. */
  extremeHeightM: number;
}

interface SlopeInput {
  filteredFix: FilteredFix;
  altitudeM: number;
  /** Standard deviation of the drift. Positive. */
  driftM: number;
  /** The recent error from reflected signals. */
  multipathM: number;
}

/** `weight` is that of the fix's altitude in the slope's `sensorHeightM`. Returns its `heightM`. */
export type HeightLimit = (
  slope: Slope,
  filteredFix: FilteredFix,
  stepSec: number,
  weight: number,
) => number;

export function createSlope(timeSec: number, altitudeM: number): Slope {
  return {
    direction: 0,
    timeSec,
    altitudeM,
    driftM: 0,
    smoothedM: altitudeM,
    rateMps: 0,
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

function getReversalThresholdM({ driftM, filteredFix }: SlopeInput, smoothingSec: number): number {
  const smoothedErrorM = driftM * Math.sqrt(DRIFT_TIME_SEC / (DRIFT_TIME_SEC + smoothingSec));
  const thresholdM = Math.max(MIN_REVERSAL_M, SLOW_DRIFT_M + REVERSAL_DEVIATIONS * smoothedErrorM);
  return filteredFix.motion.kind === 'resting' ? thresholdM * REST_REVERSAL_FACTOR : thresholdM;
}

/** Updates `slope` in place. */
export function advanceSlope(slope: Slope, input: SlopeInput, limitHeightM: HeightLimit): void {
  const { filteredFix, altitudeM, driftM, multipathM } = input;
  const { timeSec, motion } = filteredFix;
  const stepSec = timeSec - slope.timeSec;
  const smoothingLengthM = SMOOTHING_LENGTH_PER_ERROR * driftM;
  const smoothingSec = Math.min(MAX_SMOOTHING_SEC, smoothingLengthM / motion.speedMps);
  const smoothedM = smoothValue(slope.smoothedM, altitudeM, stepSec, smoothingSec);
  const rateMps = Math.abs(smoothedM - slope.smoothedM) / stepSec;
  slope.timeSec = timeSec;
  slope.driftM = driftM;
  slope.altitudeM = altitudeM;
  slope.smoothedM = smoothedM;
  slope.rateMps = smoothValue(slope.rateMps, rateMps, stepSec, RATE_SMOOTHING_SEC);

  const topSec = driftM / slope.rateMps;
  const heightSmoothingSec =
    Math.min(LEVEL_SMOOTHING_FACTOR * smoothingSec, (topSec * topSec) / NEUTRAL_TOP_SEC) +
    MULTIPATH_SMOOTHING_SEC * driftM * Math.max(0, multipathM - MULTIPATH_DEVIATIONS * driftM);
  const weight = getSmoothingWeight(stepSec, heightSmoothingSec);
  slope.sensorHeightM += (altitudeM - slope.sensorHeightM) * weight;
  slope.heightM = limitHeightM(slope, filteredFix, stepSec, weight);

  const changeM = slope.heightM - slope.extremeHeightM;
  const isContinued = changeM * slope.direction > 0;
  if (isContinued || Math.abs(changeM) > getReversalThresholdM(input, smoothingSec)) {
    slope.direction = Math.sign(changeM);
    slope.extremeHeightM = slope.heightM;
  }
}
