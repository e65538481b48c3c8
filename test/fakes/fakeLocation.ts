import type { LocationAccess } from '@forcella/core/location/availability';
import type { Fix } from '@forcella/core/model/fix';
import type { LocationFailure } from '@forcella/mobile/src/services/location/locationService';

interface Watch {
  onFix: (fix: Fix) => void;
  onFailure: (failure: LocationFailure) => void;
}

/** The location sensor and the permission that guards it. */
export function createFakeLocation() {
  let watch: Watch | null = null;
  let lastFix: Fix | null = null;
  let isBarometerRunning = false;
  let access: LocationAccess = 'granted';

  function emitFix(fix: Fix | null): void {
    lastFix = fix;
    if (!fix || access !== 'granted') return;
    const isPressureHidden = fix.pressureHpa !== undefined && !isBarometerRunning;
    watch?.onFix(isPressureHidden ? { ...fix, pressureHpa: undefined } : fix);
  }

  const location = {
    /** `null` stands for no signal. */
    emitFix,
    isWatching: () => watch !== null,
    watchPosition(onFix: Watch['onFix'], onFailure: Watch['onFailure']) {
      if (watch) throw new Error('watchPosition was called while another watch is active');
      watch = { onFix, onFailure };
      // The real sensor reports the current position soon after the start, never during the call.
      const fixAtStart = lastFix;
      void Promise.resolve().then(() => fixAtStart === lastFix && emitFix(lastFix));
      return () => {
        watch = null;
      };
    },
    watchPressure() {
      if (isBarometerRunning) throw new Error('watchPressure was called while the barometer runs');
      isBarometerRunning = true;
      return () => {
        isBarometerRunning = false;
      };
    },
  };

  const permissions = {
    backgroundRequestCount: 0,
    openedSettings: [] as LocationAccess[],
    hasLocationPermission: () => access !== 'denied',
    getLocationAccess: () => Promise.resolve(access),
    requestLocationAccess: () => Promise.resolve(access),
    requestBackgroundAccess() {
      permissions.backgroundRequestCount++;
      return Promise.resolve();
    },
    openSettings(missingAccess: LocationAccess) {
      permissions.openedSettings.push(missingAccess);
      return Promise.resolve();
    },
    setLocationAccess(nextAccess: LocationAccess) {
      access = nextAccess;
      if (access === 'denied') watch?.onFailure('permissionDenied');
      if (access === 'switchedOff') watch?.onFailure('positionUnavailable');
    },
  };

  return { location, permissions };
}
