import { z } from 'zod';
import { getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';

export const SIGNAL_TIMEOUT_SEC = 30;
/** Indoors, single fixes arrive now and then. Only a run of them ends a signal loss. */
const RECOVERY_FIX_COUNT = 3;
const MAX_RECOVERY_GAP_SEC = 15;
const MIN_CLOCK_JUMP_MS = 5 * 60_000;
/** A suspended app gets no ticks either, but then the user has usually moved further than this. */
const MAX_CLOCK_JUMP_DISTANCE_M = 100;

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

type TimedPosition = Pick<Fix, 'lat' | 'lon' | 'timestampMs'>;

/** Whether the time between two fixes cannot have passed, since the ticks saw no signal loss. */
export function isClockJump(signal: Signal, previous: TimedPosition, fix: TimedPosition): boolean {
  return (
    !signal.isLost &&
    signal.consecutiveFixCount > 0 &&
    Math.abs(fix.timestampMs - previous.timestampMs) >= MIN_CLOCK_JUMP_MS &&
    getDistanceM(previous, fix) <= MAX_CLOCK_JUMP_DISTANCE_M
  );
}
