import type { LocationAccess } from '@forcella/core/location/availability';
import type { Fix } from '@forcella/core/model/fix';
import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '../../events/observable';
import type { Services } from '../../services/services';
import type { SettingsStore } from '../settings/settingsStore';

export const MAX_RECENT_FIX_AGE_MS = 30_000;
const FIRST_FIX_TIMEOUT_MS = 20_000;

/** `access` is read again when the sensor fails and when the app returns to the foreground. */
export interface LocationStore extends Observable<{ access: LocationAccess }> {
  loadState: () => Promise<void>;
  requestAccess: () => Promise<LocationAccess>;
  /** The sensor runs while there is a listener. All listeners share one watch. */
  watchFixes: (onFix: (fix: Fix) => void) => Unsubscribe;
  /** Adds `pressureHpa` to the fixes. Only an outing calls this, since iOS asks for a permission. */
  watchPressure: () => Unsubscribe;
  getRecentFix: (maxAgeMs?: number) => Fix | null;
  /** Returns the last fix of this launch, however old. */
  getLastFix: () => { fix: Fix; ageMs: number } | null;
  /** Resolves to a recent or the next fix, or to `null` after a timeout. For the foreground. */
  waitForFix: () => Promise<Fix | null>;
}

export function createLocationStore(
  {
    location,
    permissions,
    visibility,
    clock,
    errorLog,
  }: Pick<Services, 'location' | 'permissions' | 'visibility' | 'clock' | 'errorLog'>,
  settings: SettingsStore,
): LocationStore {
  const { getState, setState, subscribe } = createObservable<{ access: LocationAccess }>({
    access: 'denied',
  });
  const fixes = createEmitter<Fix>();
  const listenerTokens = new Set<Unsubscribe>();
  let clearWatch: Unsubscribe | null = null;
  let latest: { fix: Fix; receivedAtMs: number } | null = null;

  function handleFix(fix: Fix): void {
    latest = { fix, receivedAtMs: clock.getTimestampMs() };
    if (getState().access === 'switchedOff') void refreshAccess();
    fixes.emit(fix);
  }

  function stopSensor(): void {
    clearWatch?.();
    clearWatch = null;
  }

  function updateSensor(): void {
    const isAllowedNow = visibility.getState() || settings.getState().backgroundLocation;
    const shouldRun = listenerTokens.size > 0 && isAllowedNow && getState().access !== 'denied';
    if (shouldRun) clearWatch ??= location.watchPosition(handleFix, () => void refreshAccess());
    else stopSensor();
  }

  function setAccess(access: LocationAccess): LocationAccess {
    if (access === getState().access) return access;
    // Android picks its location provider when a watch starts.
    stopSensor();
    setState({ access });
    updateSensor();
    return access;
  }

  async function refreshAccess(): Promise<void> {
    const access = await errorLog.runBestEffort(
      'location.getAccess',
      permissions.getLocationAccess,
    );
    if (access) setAccess(access);
  }

  function watchFixes(onFix: (fix: Fix) => void): Unsubscribe {
    const unsubscribe = fixes.subscribe(onFix);
    listenerTokens.add(unsubscribe);
    updateSensor();
    return () => {
      unsubscribe();
      listenerTokens.delete(unsubscribe);
      updateSensor();
    };
  }

  function getRecentFix(maxAgeMs = MAX_RECENT_FIX_AGE_MS): Fix | null {
    if (!latest) return null;
    const ageMs = Math.abs(clock.getTimestampMs() - latest.receivedAtMs);
    return ageMs <= maxAgeMs ? latest.fix : null;
  }

  function getLastFix() {
    if (!latest) return null;
    const { fix, receivedAtMs } = latest;
    const nowMs = clock.getTimestampMs();
    // A sensor that starts can deliver a cached fix.
    return { fix, ageMs: Math.max(Math.abs(nowMs - receivedAtMs), nowMs - fix.timestampMs) };
  }

  function waitForNextFix(): Promise<Fix | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolveWait(null), FIRST_FIX_TIMEOUT_MS);
      const stopWatching = watchFixes(resolveWait);
      function resolveWait(fix: Fix | null): void {
        clearTimeout(timer);
        stopWatching();
        resolve(fix);
      }
    });
  }

  settings.subscribe(updateSensor);
  visibility.subscribe((isVisible) => {
    updateSensor();
    if (isVisible) void refreshAccess();
  });

  return {
    getState,
    subscribe,
    watchFixes,
    watchPressure: location.watchPressure,
    getRecentFix,
    getLastFix,
    loadState: refreshAccess,
    waitForFix: async () => getRecentFix() ?? (await waitForNextFix()),
    requestAccess: async () => setAccess(await permissions.requestLocationAccess()),
  };
}
