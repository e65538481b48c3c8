import type { Fix } from '@forcella/core/model/fix';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { ErrorLog } from '../error-log/errorLog';
import type { LocationService } from './locationService';
import { startBarometer, takePressureHpa } from './phoneBarometer';

const MAX_INITIAL_FIX_AGE_MS = 10_000;
/**
 * Old fixes are dropped only in the first 5 s, so a wrong system clock cannot cause all to be
 * dropped.
 */
const INITIAL_PHASE_MS = 5000;

/** iOS starts a watch with its last known position, which can be hours old. */
function isCachedPosition({ timestamp }: GeolocationResponse, startedAtMs: number): boolean {
  const isInitial = Math.abs(Date.now() - startedAtMs) < INITIAL_PHASE_MS;
  return isInitial && startedAtMs - timestamp > MAX_INITIAL_FIX_AGE_MS;
}

/** iOS reports a missing value as a negative number. The patched Android module reports `null`. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertToFix({ coords, timestamp }: GeolocationResponse, pressureHpa?: number): Fix {
  const isAltitudeValid = (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    altitudeM: isAltitudeValid ? coords.altitude : null,
    altitudeAccuracyM: discardNegative(coords.altitudeAccuracy) ?? undefined,
    pressureHpa,
    speedMps: discardNegative(coords.speed),
    headingDeg: discardNegative(coords.heading),
  };
}

export function createPhoneLocationService(errorLog: ErrorLog): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // The `android` provider reads the GNSS receiver, and needs neither Play services nor a
    // network.
    locationProvider: 'android',
  });

  return {
    watchPosition(onFix, onFailure) {
      const startedAtMs = Date.now();
      const watchId = Geolocation.watchPosition(
        (position) => {
          // On iOS a negative accuracy marks the coordinate as invalid.
          if (position.coords.accuracy < 0 || isCachedPosition(position, startedAtMs)) return;
          onFix(convertToFix(position, takePressureHpa()));
        },
        ({ code, PERMISSION_DENIED }) =>
          onFailure(code === PERMISSION_DENIED ? 'permissionDenied' : 'positionUnavailable'),
        // `distanceFilter` defaults to 100 m.
        { enableHighAccuracy: true, distanceFilter: 0 },
      );
      return () => Geolocation.clearWatch(watchId);
    },
    watchPressure: () => startBarometer(errorLog),
  };
}
