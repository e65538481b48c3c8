import type { TrackingNotification } from './foregroundService';

export interface StopAlert extends TrackingNotification {
  delayMs: number;
  /** Set while no wake lock is held. The alert then waits for as long as the foreground service runs. */
  isSleepAllowed: boolean;
}

/** One notification with sound that the system shows after a delay, also when the app has died. */
export interface StopAlertService {
  /** False on iOS while notifications are refused. Android then sounds and vibrates with no text. */
  canAlert: () => Promise<boolean>;
  /** Replaces the alert. */
  scheduleAlert: (alert: StopAlert) => Promise<void>;
  /** Also removes an alert that is on display. */
  cancelAlert: () => Promise<void>;
}
