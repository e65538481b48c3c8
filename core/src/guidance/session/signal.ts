import { z } from 'zod';

export const SIGNAL_TIMEOUT_SEC = 30;
/** Indoors, single fixes arrive now and then. Only a run of them ends a signal loss. */
const RECOVERY_FIX_COUNT = 3;
const MAX_RECOVERY_GAP_SEC = 15;
const MIN_CLOCK_JUMP_MS = 5 * 60_000;

export const signalSchema = z.object({
  isLost: z.boolean(),
  /** Time since the last usable fix. It is summed from ticks, so a clock change has no effect. */
  silenceSec: z.number(),
  consecutiveFixCount: z.number(),
});
export type Signal = z.infer<typeof signalSchema>;

export const INITIAL_SIGNAL: Signal = { isLost: false, silenceSec: 0, consecutiveFixCount: 0 };

export function addSilence(signal: Signal, durationSec: number): Signal {
  const silenceSec = signal.silenceSec + durationSec;
  return {
    isLost: signal.isLost || silenceSec >= SIGNAL_TIMEOUT_SEC,
    silenceSec,
    consecutiveFixCount: silenceSec > MAX_RECOVERY_GAP_SEC ? 0 : signal.consecutiveFixCount,
  };
}

export function addUsableFix(signal: Signal): Signal {
  const consecutiveFixCount = signal.consecutiveFixCount + 1;
  const isLost = signal.isLost && consecutiveFixCount < RECOVERY_FIX_COUNT;
  return { isLost, silenceSec: 0, consecutiveFixCount };
}

/** Whether `intervalMs` between two fixes cannot have passed, since the ticks saw no signal loss. */
export function isClockJump({ isLost, consecutiveFixCount }: Signal, intervalMs: number): boolean {
  return !isLost && consecutiveFixCount > 0 && Math.abs(intervalMs) >= MIN_CLOCK_JUMP_MS;
}
