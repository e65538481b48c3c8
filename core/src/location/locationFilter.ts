import type { Fix } from '../model/fix';
import { measureInterval, type FixInterval } from './fixInterval';
import {
  createMotionDetector,
  getMotion,
  updateMotionDetector,
  type Motion,
  type MotionDetector,
} from './motion';
import { createOutlierGate, updateOutlierGate, type OutlierGate } from './outlierGate';
import { advanceFixAge, addUsableFix, INITIAL_SIGNAL, type Signal } from './signal';

/** A fix with a larger error radius says nothing about the position on a path. */
export const MAX_ACCURACY_M = 50;

const NO_INTERVAL: FixInterval = { intervalSec: 0, isAfterClockChange: false };
const UNKNOWN_MOTION: Motion = { kind: 'inferred', speedMps: 0, courseDeg: null };

/** A fix and all that the location filter knows about it. */
export interface FilteredFix extends FixInterval {
  fix: Fix;
  /**
   * Only a `usable` fix may move a position. A `late` one is no newer than its predecessor, and an
   * `outlier` lies where the user cannot have got to.
   */
  quality: 'usable' | 'late' | 'inaccurate' | 'outlier';
  /** The sum of all intervals: a clock that starts at the first fix and never jumps. */
  timeSec: number;
  /** Whether a usable fix ends a run of outliers that proved the position before them wrong. */
  isAfterJump: boolean;
  /** As of the last usable fix. */
  motion: Motion;
  isSignalLost: boolean;
}

interface LocationFilter {
  /** The last fix that was not late. */
  lastFix: Fix | null;
  timeSec: number;
  /** `null` before the first usable fix, like `motionDetector`. */
  outlierGate: OutlierGate | null;
  motionDetector: MotionDetector | null;
  signal: Signal;
}

export const INITIAL_LOCATION_FILTER: LocationFilter = {
  lastFix: null,
  timeSec: 0,
  outlierGate: null,
  motionDetector: null,
  signal: INITIAL_SIGNAL,
};

function advanceFilter(previous: LocationFilter, fix: Fix, timeSec: number): LocationFilter {
  let { outlierGate, motionDetector, signal } = previous;
  if (fix.accuracyM <= MAX_ACCURACY_M) {
    outlierGate = outlierGate
      ? updateOutlierGate(outlierGate, fix, timeSec)
      : createOutlierGate(fix, timeSec);
  }
  if (outlierGate?.fix === fix) {
    motionDetector = motionDetector
      ? updateMotionDetector(motionDetector, fix, timeSec)
      : createMotionDetector(fix, timeSec);
    signal = addUsableFix(signal);
  }
  return { lastFix: fix, timeSec, outlierGate, motionDetector, signal };
}

function getQuality(filter: LocationFilter, fix: Fix): FilteredFix['quality'] {
  if (filter.outlierGate?.fix === fix) return 'usable';
  return fix.accuracyM <= MAX_ACCURACY_M ? 'outlier' : 'inaccurate';
}

/** Runs once per fix of the sensor. Guidance and the recorder both consume `filteredFix`. */
export function filterFix(
  previous: LocationFilter,
  fix: Fix,
): { filter: LocationFilter; filteredFix: FilteredFix } {
  const { lastFix, signal } = previous;
  const { intervalSec, isAfterClockChange } = lastFix
    ? measureInterval(lastFix, fix, signal)
    : NO_INTERVAL;
  const isLate = lastFix !== null && intervalSec === 0;
  const filter = isLate ? previous : advanceFilter(previous, fix, previous.timeSec + intervalSec);
  const quality = isLate ? 'late' : getQuality(filter, fix);
  return {
    filter,
    filteredFix: {
      fix,
      quality,
      timeSec: filter.timeSec,
      intervalSec,
      isAfterClockChange,
      isAfterJump: quality === 'usable' && filter.outlierGate?.isAfterJump === true,
      motion: filter.motionDetector ? getMotion(filter.motionDetector) : UNKNOWN_MOTION,
      isSignalLost: filter.signal.isLost,
    },
  };
}

/** Lets `durationSec` pass on a ticker. This is how the filter notices that fixes have stopped. */
export function applyTick(filter: LocationFilter, durationSec: number): LocationFilter {
  const { lastFix, timeSec, outlierGate, motionDetector } = filter;
  const signal = advanceFixAge(filter.signal, durationSec);
  return { lastFix, timeSec, outlierGate, motionDetector, signal };
}
