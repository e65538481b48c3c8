import type { PowerRestriction, StartRestriction } from '@forcella/core/power/powerRestriction';
import type { Unsubscribe } from '../../events/observable';

export interface PowerService {
  /** Resolves to the charge from 0 to 1, or to `null` while it is unknown or a charger is plugged in. */
  getBatteryLevel: () => Promise<number | null>;
  getRestriction: () => Promise<PowerRestriction | null>;
  /** Reports that Android's battery saver was switched. A background restriction has no event. */
  watchChanges: (onChanged: () => void) => Unsubscribe;
  /** Opens the system settings page on which the user can lift `restriction`. */
  openSettings: (restriction: StartRestriction) => Promise<void>;
}
