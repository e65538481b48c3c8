import type { Fix } from '@forcella/core/model/fix';
import type { Track } from '@forcella/core/model/track';
import { createStationaryFix, ORIGIN } from '@forcella/test/builders/track';
import { createIncomingFile } from '@forcella/test/fakes/fakeFiles';
import { simulateWalk } from '../../simulation/simulateWalk';
import type { PreviewServices } from '../services/createPreviewServices';
import { DEVICE_STATE_KEY, type DeviceState } from './deviceState';

/** A fast walk lets the app render and write after this many fixes. */
const FIXES_PER_BATCH = 25;

export type Simulator = ReturnType<typeof createSimulator>;

function readDeviceState(): DeviceState {
  return {
    timestampMs: Date.now(),
    position: ORIGIN,
    hasSignal: true,
    isOnline: true,
    isDiskFull: false,
    locationAccess: 'granted',
    isPro: false,
    purchaseOutcome: 'purchased',
    ...(JSON.parse(sessionStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>),
    isScreenOn: true,
  };
}

/** Drives the preview's fakes. Simulated time passes only in `stepTo`, `walkPath` and `holdPosition`. */
export function createSimulator(services: PreviewServices) {
  let state = readDeviceState();

  function storeState(changes: Partial<DeviceState>): void {
    state = { ...state, ...changes };
    sessionStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  }

  function emitFix(fix: Fix): void {
    services.location.emitFix(state.hasSignal ? { ...fix, timestampMs: state.timestampMs } : null);
    if (fix.headingDeg !== null) services.compass.emitHeading(fix.headingDeg);
  }

  function updateDevice(changes: Partial<DeviceState>): void {
    storeState(changes);
    services.clock.setTimestampMs(state.timestampMs);
    services.storage.setDiskFull(state.isDiskFull);
    services.tileFiles.setDiskFull(state.isDiskFull);
    services.billing.setPurchaseOutcome(state.purchaseOutcome);
    if (changes.isPro !== undefined) services.billing.setPro(changes.isPro);
    if (changes.locationAccess) {
      // The app is in the background while the user is in the system settings.
      services.visibility.setState(false);
      services.permissions.setLocationAccess(changes.locationAccess);
    }
    services.connectivity.setState(state.isOnline);
    services.visibility.setState(state.isScreenOn);
    if (changes.position || !state.hasSignal) emitFix(createStationaryFix(state.position));
  }

  /** Lets `intervalSec` pass and reports `fix`, by default one at the current position. */
  function stepTo(fix = createStationaryFix(state.position), intervalSec = 1): void {
    const position = { lat: fix.lat, lon: fix.lon, ele: fix.altitudeM ?? undefined };
    services.clock.advanceTime(intervalSec * 1000);
    storeState({ position, timestampMs: services.clock.getTimestampMs() });
    emitFix(fix);
  }

  async function replayFixes(fixes: Fix[], intervalSec: number): Promise<void> {
    for (let index = 0; index < fixes.length; index += FIXES_PER_BATCH) {
      fixes.slice(index, index + FIXES_PER_BATCH).forEach((fix) => stepTo(fix, intervalSec));
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  updateDevice(state);
  services.billing.watchStatus((status) => storeState({ isPro: status.state === 'purchased' }));

  return {
    getDeviceState: () => state,
    updateDevice,
    stepTo,
    /** Walks `path` in simulated time, as fast as the browser can. */
    walkPath: (path: Track, { speedMps = 1.2, intervalSec = 2 } = {}) =>
      replayFixes(simulateWalk(path, { speedMps, intervalSec }), intervalSec),
    holdPosition: (durationSec: number) =>
      replayFixes(
        Array.from({ length: durationSec }, () => createStationaryFix(state.position)),
        1,
      ),
    /** Hands a file to the app as another app would. */
    openFile: (name: string, text: string) =>
      services.files.openFile(createIncomingFile(name, text)),
  };
}
