import { SIGNAL_TIMEOUT_SEC } from '@forcella/core/guidance/session/signal';
import type { Fix } from '@forcella/core/model/fix';
import type { Services } from '../../services/services';
import type { LocationStore } from '../location/locationStore';
import type { Unsubscribe } from '../observable';

const TICK_INTERVAL_SEC = 5;
/** A weak connection counts as online while requests fail, so they are also retried by time. */
const DOWNLOAD_RETRY_INTERVAL_MS = 5 * 60_000;

interface InputHandlers {
  onFix: (fix: Fix) => void;
  onSilence: (durationSec: number) => void;
  onDownloadOpportunity: () => void;
}

/** Subscribes to everything outside that drives running guidance. */
export function watchInputs(
  { clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>,
  location: LocationStore,
  { onFix, onSilence, onDownloadOpportunity }: InputHandlers,
): Unsubscribe {
  let retriedAtMs: number | undefined;

  function handleFix(fix: Fix): void {
    onFix(fix);
    retriedAtMs ??= fix.timestampMs;
    if (Math.abs(fix.timestampMs - retriedAtMs) < DOWNLOAD_RETRY_INTERVAL_MS) return;
    retriedAtMs = fix.timestampMs;
    onDownloadOpportunity();
  }

  const subscriptions = [
    location.watchFixes(handleFix),
    clock.startTicker(TICK_INTERVAL_SEC * 1000, () => onSilence(TICK_INTERVAL_SEC)),
    // Without the sensor the app may be suspended before the ticker reaches the timeout.
    location.subscribe(({ access }) => {
      if (access !== 'granted') onSilence(SIGNAL_TIMEOUT_SEC);
    }),
    connectivity.subscribe((isOnline) => {
      if (isOnline) onDownloadOpportunity();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
