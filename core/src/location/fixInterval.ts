import { getDistanceM } from '../geometry/sphere';
import type { Fix } from '../model/fix';
import type { Signal } from './signal';

/** A fix up to this much older than the one before it arrived late. More is a clock change. */
const MAX_DELIVERY_DELAY_SEC = 30;
const MIN_FORWARD_CLOCK_CHANGE_SEC = 5 * 60;
/** A suspended app gets no ticks either, but then the user has usually moved further than this. */
const MAX_CLOCK_CHANGE_DISTANCE_M = 100;
const NOMINAL_INTERVAL_SEC = 1;

export interface FixInterval {
  /** Time since the previous fix of any quality. 0 for the first fix and for a late one. */
  intervalSec: number;
  /** Whether the system clock was changed since the previous fix. `intervalSec` excludes the change. */
  isAfterClockChange: boolean;
}

export function measureInterval(previous: Fix, fix: Fix, signal: Signal): FixInterval {
  const clockStepSec = (fix.timestampMs - previous.timestampMs) / 1000;
  // So much time cannot have passed if the ticks saw no signal loss.
  const isForwardChange =
    clockStepSec >= MIN_FORWARD_CLOCK_CHANGE_SEC &&
    !signal.isLost &&
    signal.consecutiveFixCount > 0 &&
    getDistanceM(previous, fix) <= MAX_CLOCK_CHANGE_DISTANCE_M;
  return isForwardChange || clockStepSec < -MAX_DELIVERY_DELAY_SEC
    ? { intervalSec: Math.max(NOMINAL_INTERVAL_SEC, signal.fixAgeSec), isAfterClockChange: true }
    : { intervalSec: Math.max(0, clockStepSec), isAfterClockChange: false };
}
