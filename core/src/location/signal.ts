const SIGNAL_TIMEOUT_SEC = 30;
/** Indoors, single fixes arrive now and then. Only a run of them ends a signal loss. */
const RECOVERY_FIX_COUNT = 3;
const MAX_RECOVERY_GAP_SEC = 15;

export interface Signal {
  isLost: boolean;
  /** Time since the last usable fix. It is summed from ticks, so a clock change has no effect. */
  fixAgeSec: number;
  consecutiveFixCount: number;
}

export const INITIAL_SIGNAL: Signal = { isLost: false, fixAgeSec: 0, consecutiveFixCount: 0 };

export function advanceFixAge(signal: Signal, durationSec: number): Signal {
  const fixAgeSec = signal.fixAgeSec + durationSec;
  return {
    isLost: signal.isLost || fixAgeSec >= SIGNAL_TIMEOUT_SEC,
    fixAgeSec,
    consecutiveFixCount: fixAgeSec > MAX_RECOVERY_GAP_SEC ? 0 : signal.consecutiveFixCount,
  };
}

export function countUsableFix(signal: Signal): Signal {
  const consecutiveFixCount = signal.consecutiveFixCount + 1;
  const isLost = signal.isLost && consecutiveFixCount < RECOVERY_FIX_COUNT;
  return { isLost, fixAgeSec: 0, consecutiveFixCount };
}
