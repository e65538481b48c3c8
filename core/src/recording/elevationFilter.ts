import type { FilteredFix } from '../location/locationFilter';
import type { Motion } from '../location/motion';
import { clamp } from '../math/clamp';
import { DRIFT_TIME_SEC } from './drift';
import { smoothValue } from './lowPass';

/** A median over this time removes spikes, and the wrong altitudes of a receiver's first fixes. */
const MEDIAN_WINDOW_SEC = 6;
/** A faster change, beyond this tolerance, is a correction by the receiver and no climb. */
const MAX_VERTICAL_SPEED_MPS = 10;
const SHIFT_TOLERANCE_M = 10;
/** Smoothing spans this length of the way per metre of error, so it cuts hills alike at any speed. */
const SMOOTHING_LENGTH_PER_ERROR = 8;
const MAX_SMOOTHING_SEC = 60;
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
  smoothedM: number;
  /** The highest smoothed altitude of the current climb, or the lowest of the descent. */
  extremeM: number;
  /** 1 in a climb, -1 in a descent, and 0 before the first of them. */
  trend: number;
  /** How far the elevation still is behind `extremeM` since the last reversal. */
  backlogM: number;
}

interface Altitude {
  altitudeM: number;
  timeSec: number;
}

function getMedianM(altitudes: readonly Altitude[]): number {
  const sortedM = altitudes.map(({ altitudeM }) => altitudeM).sort((low, high) => low - high);
  return sortedM[sortedM.length >> 1];
}

/** Estimates the error's standard deviation from how far three altitudes are from a steady climb. */
function estimateErrorM([first, second, third]: readonly Altitude[]): number {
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

function advanceLevel(level: Level, { timeSec, medianM, errorM, motion }: LevelInput): Level {
  const stepSec = timeSec - level.timeSec;
  const getTimeConstantSec = (lengthM: number) =>
    Math.min(MAX_SMOOTHING_SEC, lengthM / Math.max(MIN_SPEED_MPS, motion.speedMps));
  const smoothingSec = getTimeConstantSec(
    SMOOTHING_LENGTH_PER_ERROR * Math.min(errorM, MAX_ERROR_M),
  );
  const smoothedM = smoothValue(level.smoothedM, medianM, stepSec, smoothingSec);
  const smoothedErrorM =
    clamp(errorM, MIN_ERROR_M, MAX_ERROR_M) *
    Math.sqrt(DRIFT_TIME_SEC / (DRIFT_TIME_SEC + smoothingSec));

  const changeM = smoothedM - level.extremeM;
  const isReversal =
    changeM * level.trend <= 0 &&
    Math.abs(changeM) > REVERSAL_DEVIATIONS[motion.kind] * smoothedErrorM;
  const trend = isReversal ? Math.sign(changeM) : level.trend;
  const backlogM = level.backlogM + (isReversal ? changeM : 0);
  return {
    timeSec,
    medianM,
    smoothedM,
    trend,
    extremeM: changeM * trend > 0 ? smoothedM : level.extremeM,
    backlogM: smoothValue(backlogM, 0, stepSec, getTimeConstantSec(CATCH_UP_LENGTH_M)),
  };
}

/**
 * Keeps drift out of the elevations. The elevation follows a climb to its very top, and stays there
 * until the altitude has fallen by more than drift explains; the same holds for a descent. So the
 * threshold decides whether a hill counts, and takes nothing off its height.
 */
export function createElevationFilter() {
  const window: Altitude[] = [];
  let errorM = INITIAL_ERROR_M;
  let estimatedSec = INITIAL_ESTIMATION_SEC;
  let level: Level | null = null;

  function updateWindow(altitude: Altitude): void {
    window.push(altitude);
    while (altitude.timeSec - window[0].timeSec > MEDIAN_WINDOW_SEC) window.shift();
    if (window.length < 3) return;
    const stepSec = altitude.timeSec - window[window.length - 2].timeSec;
    const sampleM = Math.min(3 * MAX_ERROR_M, estimateErrorM(window.slice(-3)));
    errorM = smoothValue(errorM, sampleM, stepSec, estimatedSec);
    estimatedSec = Math.min(MAX_ESTIMATION_SEC, estimatedSec + stepSec);
  }

  /** Returns `shifted`, and changes no elevation, when no movement explains the new altitude. */
  function addFix({ fix: { altitudeM }, motion, timeSec }: FilteredFix): 'accepted' | 'shifted' {
    if (altitudeM === null) return 'accepted';
    const isWindowFull = window.length > 0 && timeSec - window[0].timeSec >= MEDIAN_WINDOW_SEC;
    updateWindow({ altitudeM, timeSec });
    const medianM = getMedianM(window);
    if (!level) {
      if (isWindowFull)
        level = { timeSec, medianM, smoothedM: medianM, extremeM: medianM, trend: 0, backlogM: 0 };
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
    const isAhead = (level.medianM - level.extremeM) * level.trend > 0;
    level = { ...level, extremeM: isAhead ? level.medianM : level.extremeM, backlogM: 0 };
  }

  return { addFix, removeLag, getElevationM: () => level && level.extremeM - level.backlogM };
}
