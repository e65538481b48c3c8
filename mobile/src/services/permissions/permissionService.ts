import type { LocationAccess } from '@forcella/core/location/availability';

export interface PermissionService {
  /** Reads the state without a prompt. A permission that was never requested is `denied`. */
  getLocationAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt when the system still allows one. */
  requestLocationAccess: () => Promise<LocationAccess>;
  /** Asks for what tracking with the screen off needs. A refusal does not stop tracking. */
  requestBackgroundAccess: () => Promise<void>;
  /** Opens the system settings page on which the user can change `access`. */
  openSettings: (access: LocationAccess) => Promise<void>;
}
