import type { Fix } from '../model/fix';
import { measureInterval, type FixInterval } from './fixInterval';
import { createMotionDetector, getInitialMotion, UNKNOWN_MOTION, type Motion } from './motion';
import { createOutlierGate } from './outlierGate';
import { advanceFixAge, countUsableFix, INITIAL_SIGNAL } from './signal';

/** A fix with a larger error radius says nothing about the position on a path. */
export const MAX_ACCURACY_M = 50;

const NO_INTERVAL: FixInterval = { intervalSec: 0, isAfterClockChange: false };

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

/** Judges each fix of the sensor once. Guidance and the recorder both consume the result. */
export function createLocationFilter() {
  /** The last fix that was not late. */
  let lastFix: Fix | null = null;
  let timeSec = 0;
  let signal = INITIAL_SIGNAL;
  let motion = UNKNOWN_MOTION;
  /** Both begin at the first usable fix. */
  let judgeFix: ReturnType<typeof createOutlierGate> | undefined;
  let detectMotion: ReturnType<typeof createMotionDetector> | undefined;

  function addUsableFix(fix: Fix): void {
    motion = detectMotion?.(fix, timeSec) ?? getInitialMotion(fix);
    detectMotion ??= createMotionDetector(fix, timeSec);
    judgeFix ??= createOutlierGate(fix, timeSec);
    signal = countUsableFix(signal);
  }

  function classifyFix(fix: Fix, intervalSec: number): FilteredFix['quality'] | 'jumped' {
    if (lastFix && intervalSec === 0) return 'late';
    lastFix = fix;
    if (!(fix.accuracyM <= MAX_ACCURACY_M)) return 'inaccurate';
    return judgeFix?.(fix, timeSec) ?? 'usable';
  }

  function filterFix(fix: Fix): FilteredFix {
    const { intervalSec, isAfterClockChange } = lastFix
      ? measureInterval(lastFix, fix, signal)
      : NO_INTERVAL;
    timeSec += intervalSec;
    const verdict = classifyFix(fix, intervalSec);
    const isAfterJump = verdict === 'jumped';
    const quality = isAfterJump ? 'usable' : verdict;
    if (quality === 'usable') addUsableFix(fix);
    return {
      fix,
      quality,
      timeSec,
      intervalSec,
      isAfterClockChange,
      isAfterJump,
      motion,
      isSignalLost: signal.isLost,
    };
  }

  return {
    filterFix,
    /** Lets `durationSec` pass on a ticker. This is how the filter notices that fixes have stopped. */
    applyTick(durationSec: number): void {
      signal = advanceFixAge(signal, durationSec);
    },
    isSignalLost: () => signal.isLost,
  };
}
