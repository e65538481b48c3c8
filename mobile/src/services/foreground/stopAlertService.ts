import type { TrackingNotification } from './foregroundService';

export interface StopAlert extends TrackingNotification {
  delayMs: number;
  /** Set while no wake lock is held. The alert then waits for as long as the process lives. */
  isSleepAllowed: boolean;
}

/** One notification with sound that the system shows after a delay, also when the app has died. */
export interface StopAlertService {
  /** Replaces the alert. It is not shown when the user has refused notifications. */
  scheduleAlert: (alert: StopAlert) => Promise<void>;
  /** Also removes an alert that is on display. */
  cancelAlert: () => Promise<void>;
}
