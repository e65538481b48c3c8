import type { LocationAccess } from '@forcella/core/location/availability';
import type { TrackPoint } from '@forcella/core/model/track';
import type { PurchaseOutcome } from '@forcella/test/fakes/fakeBilling';

/** The simulated phone and its surroundings. It outlives a kill of the app, in session storage. */
export interface DeviceState {
  timestampMs: number;
  position: TrackPoint;
  hasSignal: boolean;
  isOnline: boolean;
  isScreenOn: boolean;
  isDiskFull: boolean;
  locationAccess: LocationAccess;
  isPro: boolean;
  purchaseOutcome: PurchaseOutcome;
}

export const DEVICE_STATE_KEY = 'forcella-device';
