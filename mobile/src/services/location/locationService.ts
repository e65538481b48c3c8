import type { Fix } from '@forcella/core/model/fix';
import type { Unsubscribe } from '../../events/observable';

export type LocationFailure = 'permissionDenied' | 'positionUnavailable';

export interface LocationService {
  /** Starts the sensor. Only the location store calls this, so that one watch serves the app. */
  watchPosition: (
    onFix: (fix: Fix) => void,
    onFailure: (failure: LocationFailure) => void,
  ) => Unsubscribe;
  /** Starts the barometer, which adds `pressureHpa` to the fixes. For one caller at a time. */
  watchPressure: () => Unsubscribe;
}
