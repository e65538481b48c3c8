export interface TrackingNotification {
  /** Name of the notification channel in the system settings. */
  channelName: string;
  title: string;
  body: string;
}

/** The Android foreground service that keeps guidance and recording alive with the screen off. */
export interface ForegroundService {
  /** Starts the service, or updates its notification. Starting needs the app in the foreground. */
  showNotification: (notification: TrackingNotification) => Promise<void>;
  stopService: () => Promise<void>;
  /** Android can stop the service and leave the process alive, which then gets no more fixes. */
  isStoppedBySystem: () => boolean;
  /** Keeps tickers firing while no fix wakes the phone. */
  setWakeLock: (isHeld: boolean) => void;
}
