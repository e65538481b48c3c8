import type { FilteredFix } from '../location/locationFilter';
import type { Motion } from '../location/motion';
import { clampToRange } from '../math/clampToRange';
import { DRIFT_TIME_SEC } from './drift';
import { smoothValue } from './lowPass';
import { createMovingMedian } from './movingMedian';

/** A median over this time removes spikes, and the wrong altitudes of a receiver's first fixes. */
const MEDIAN_WINDOW_SEC = 6;
/** A faster change, beyond this tolerance, is a correction by the receiver and no climb. */
const MAX_VERTICAL_SPEED_MPS = 10;
const SHIFT_TOLERANCE_M = 10;
/** Smoothing spans this length of the way per metre of error, so it cuts hills alike at any speed. */
const SMOOTHING_LENGTH_PER_ERROR = 8;
const MAX_SMOOTHING_SEC = 60;
/**
 * Heights get this fraction of that smoothing, so that it cuts a peak by about what drift adds to
 * it.
 */
const HEIGHT_SMOOTHING_FRACTION = 0.4;
const MIN_SPEED_MPS = 0.1;
/** Limits of the error's standard deviation. A receiver that smooths its output still drifts. */
const MIN_ERROR_M = 1.5;
const MAX_ERROR_M = 8;
const INITIAL_ERROR_M = 4;
/** The error is a mean over this time. The initial value weighs like the shorter one. */
const INITIAL_ESTIMATION_SEC = 20;
const MAX_ESTIMATION_SEC = 120;
/** A climb or descent counts once it exceeds this many standard deviations of the smoothed error. */
const REVERSAL_DEVIATIONS = { measured: 4.4, inferred: 4.4, resting: 8 };
/** The elevation makes up for the wait at a reversal over this length of the way, and not in a step. */
const CATCH_UP_LENGTH_M = 40;

interface Level {
  timeSec: number;
  medianM: number;
  /** Decides whether a climb or descent counts. */
  smoothedM: number;
  /** The highest `smoothedM` of the current climb, or the lowest of the descent. */
  extremeM: number;
  /** Less smoothed, with its own extreme. It gives a climb or descent its size. */
  heightM: number;
  extremeHeightM: number;
  /** 1 in a climb, -1 in a descent, and 0 before the first of them. */
  trend: number;
  /** How far the elevation still is behind `extremeHeightM` since the last reversal. */
  backlogM: number;
}

interface Altitude {
  altitudeM: number;
  timeSec: number;
}

/** Estimates the error's standard deviation from how far three altitudes are from a steady climb. */
function estimateErrorM(first: Altitude, second: Altitude, third: Altitude): number {
  const stepSec = third.timeSec - second.timeSec;
  const rateMps = (second.altitudeM - first.altitudeM) / (second.timeSec - first.timeSec);
  const residualM = Math.abs(third.altitudeM - second.altitudeM - rateMps * stepSec);
  // The mean residual of a Gauss-Markov error with a standard deviation of 1.
  return residualM / Math.sqrt((8 * stepSec) / (Math.PI * DRIFT_TIME_SEC));
}

interface LevelInput {
  timeSec: number;
  medianM: number;
  errorM: number;
  motion: Motion;
}

function createLevel(timeSec: number, medianM: number): Level {
  return {
    timeSec,
    medianM,
    smoothedM: medianM,
    extremeM: medianM,
    heightM: medianM,
    extremeHeightM: medianM,
    trend: 0,
    backlogM: 0,
  };
}

function getTimeConstantSec(lengthM: number, { speedMps }: Motion): number {
  return Math.min(MAX_SMOOTHING_SEC, lengthM / Math.max(MIN_SPEED_MPS, speedMps));
}

function advanceLevel(level: Level, { timeSec, medianM, errorM, motion }: LevelInput): Level {
  const stepSec = timeSec - level.timeSec;
  const smoothingLengthM = SMOOTHING_LENGTH_PER_ERROR * Math.min(errorM, MAX_ERROR_M);
  const smoothingSec = getTimeConstantSec(smoothingLengthM, motion);
  const smoothedM = smoothValue(level.smoothedM, medianM, stepSec, smoothingSec);
  const heightSmoothingSec = smoothingSec * HEIGHT_SMOOTHING_FRACTION;
  const heightM = smoothValue(level.heightM, medianM, stepSec, heightSmoothingSec);
  const smoothedErrorM =
    clampToRange(errorM, MIN_ERROR_M, MAX_ERROR_M) *
    Math.sqrt(DRIFT_TIME_SEC / (DRIFT_TIME_SEC + smoothingSec));

  const changeM = smoothedM - level.extremeM;
  const isReversal =
    changeM * level.trend <= 0 &&
    Math.abs(changeM) > REVERSAL_DEVIATIONS[motion.kind] * smoothedErrorM;
  const trend = isReversal ? Math.sign(changeM) : level.trend;
  const riseM = heightM - level.extremeHeightM;
  const backlogM = level.backlogM + (isReversal ? riseM : 0);
  return {
    timeSec,
    medianM,
    smoothedM,
    extremeM: changeM * trend > 0 ? smoothedM : level.extremeM,
    heightM,
    extremeHeightM: isReversal || riseM * trend > 0 ? heightM : level.extremeHeightM,
    trend,
    backlogM: smoothValue(backlogM, 0, stepSec, getTimeConstantSec(CATCH_UP_LENGTH_M, motion)),
  };
}

/**
 * Keeps drift out of the elevations. The elevation follows a climb to its very top, and stays there
 * until the altitude has fallen by more than drift explains; the same holds for a descent. So the
 * threshold decides whether a hill counts, and takes nothing off its height.
 */
export function createElevationFilter() {
  const updateMedian = createMovingMedian(MEDIAN_WINDOW_SEC);
  let startedAtSec: number | undefined;
  let secondLast: Altitude | undefined;
  let last: Altitude | undefined;
  let errorM = INITIAL_ERROR_M;
  let estimatedSec = INITIAL_ESTIMATION_SEC;
  let level: Level | null = null;

  function updateError(altitude: Altitude): void {
    // Across a longer time, the terrain bends the altitudes more than their error does.
    if (secondLast && last && altitude.timeSec - secondLast.timeSec <= DRIFT_TIME_SEC) {
      const stepSec = altitude.timeSec - last.timeSec;
      const sampleM = Math.min(3 * MAX_ERROR_M, estimateErrorM(secondLast, last, altitude));
      errorM = smoothValue(errorM, sampleM, stepSec, estimatedSec);
      estimatedSec = Math.min(MAX_ESTIMATION_SEC, estimatedSec + stepSec);
    }
    secondLast = last;
    last = altitude;
  }

  /** Returns `shifted`, and changes no elevation, when no movement explains the new altitude. */
  function addFix({ fix: { altitudeM }, motion, timeSec }: FilteredFix): 'accepted' | 'shifted' {
    if (altitudeM === null) return 'accepted';
    startedAtSec ??= timeSec;
    updateError({ altitudeM, timeSec });
    const medianM = updateMedian(altitudeM, timeSec);
    if (!level) {
      if (timeSec - startedAtSec >= MEDIAN_WINDOW_SEC) level = createLevel(timeSec, medianM);
      return 'accepted';
    }
    const stepSec = timeSec - level.timeSec;
    if (Math.abs(medianM - level.medianM) > SHIFT_TOLERANCE_M + MAX_VERTICAL_SPEED_MPS * stepSec)
      return 'shifted';
    level = advanceLevel(level, { timeSec, medianM, errorM, motion });
    return 'accepted';
  }

  /** Adds the part of the current climb or descent by which the elevation lags behind. */
  function removeLag(): void {
    if (!level) return;
    const isAhead = (level.medianM - level.extremeHeightM) * level.trend > 0;
    const extremeHeightM = isAhead ? level.medianM : level.extremeHeightM;
    level = { ...level, extremeHeightM, backlogM: 0 };
  }

  return { addFix, removeLag, getElevationM: () => level && level.extremeHeightM - level.backlogM };
}
