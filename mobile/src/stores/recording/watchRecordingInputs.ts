import {
  addSilence,
  addUsableFix,
  INITIAL_SIGNAL,
  isClockJump,
  SIGNAL_TIMEOUT_SEC,
} from '@forcella/core/guidance/session/signal';
import type { Fix } from '@forcella/core/model/fix';
import { isRecordable } from '@forcella/core/recording/recorder';
import type { Clock } from '../../services/services';
import type { LocationStore } from '../location/locationStore';
import type { Unsubscribe } from '../observable';

/** With the wait for the next fix or for `FLUSH_SILENCE_SEC`, flushes are at most 30 s apart. */
const FLUSH_INTERVAL_MS = 20_000;
const FLUSH_SILENCE_SEC = 10;
const TICK_INTERVAL_SEC = 5;

interface InputHandlers {
  onFix: (fix: Fix) => void;
  /** Called before the first fix after a change of the system clock. */
  onClockChanged: () => void;
  onFlushDue: () => void;
  onSignalLost: () => void;
}

/** Subscribes to the usable fixes of a running recording, and notices when they stop. */
export function watchRecordingInputs(
  clock: Clock,
  location: LocationStore,
  { onFix, onClockChanged, onFlushDue, onSignalLost }: InputHandlers,
): Unsubscribe {
  let flushedAtMs = -Infinity;
  let lastFix: Fix | null = null;
  let signal = INITIAL_SIGNAL;

  function handleFix(fix: Fix): void {
    if (!isRecordable(fix)) return;
    if (lastFix && isClockJump(signal, lastFix, fix)) onClockChanged();
    lastFix = fix;
    signal = addUsableFix(signal);
    onFix(fix);
    if (Math.abs(fix.timestampMs - flushedAtMs) < FLUSH_INTERVAL_MS) return;
    flushedAtMs = fix.timestampMs;
    onFlushDue();
  }

  function handleTick(): void {
    signal = addSilence(signal, TICK_INTERVAL_SEC);
    if (signal.silenceSec >= FLUSH_SILENCE_SEC) onFlushDue();
    if (signal.silenceSec >= SIGNAL_TIMEOUT_SEC) onSignalLost();
  }

  const subscriptions = [
    location.watchFixes(handleFix),
    clock.startTicker(TICK_INTERVAL_SEC * 1000, handleTick),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
