import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Observable } from '../../events/observable';
import NativeBackground from '../../specs/NativeBackground';
import NativeStopAlertAndroid from '../../specs/NativeStopAlertAndroid';
import { createSerialQueue } from '../../tasks/serialQueue';
import { canPostNotifications } from './canPostNotifications';
import type { ForegroundService, TrackingNotification } from './foregroundService';

const NOTIFICATION_ID = 'tracking';
/**
 * Notifee stops its service asynchronously and crashes on an earlier start, so a restart waits 500
 * ms.
 */
const RESTART_DELAY_MS = 500;

/** A lower importance would hide the instruction on the lock screen. The channel has no sound. */
async function createChannel(name: string): Promise<void> {
  await notifee.createChannel({
    id: NOTIFICATION_ID,
    name,
    importance: AndroidImportance.DEFAULT,
    badge: false,
    vibration: false,
  });
}

/** On iOS this is a silent notification that each call replaces; location updates keep the app alive. */
async function displayNotification({ title, body }: TrackingNotification) {
  if (!(await canPostNotifications())) return;
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    android: {
      channelId: NOTIFICATION_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  });
}

/** On Android, Notifee parses the title and the body as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Registers the service with Notifee, so it has to be called while `index.js` is evaluated. */
export function createPhoneForegroundService(visibility: Observable<boolean>): ForegroundService {
  const queue = createSerialQueue();
  let notification: TrackingNotification | null = null;
  let channelName: string | undefined;
  let isRunning = false;
  let stoppedAtMs = -Infinity;
  let finishTask: (() => void) | undefined;

  async function applyNotification() {
    if (notification && !isRunning && Math.abs(Date.now() - stoppedAtMs) < RESTART_DELAY_MS)
      await new Promise<void>((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    if (notification) {
      // Android throws when a location service starts in the background.
      if (!visibility.getState() && (!isRunning || isStoppedBySystem())) return;
      const current = notification;
      if (current.channelName !== channelName) await createChannel(current.channelName);
      channelName = current.channelName;
      await displayNotification(current);
      isRunning = true;
      return;
    }
    await stopService();
  }

  function isStoppedBySystem(): boolean {
    return isRunning && NativeStopAlertAndroid?.hasForegroundService() === false;
  }

  /** Notifee takes a service that the system has stopped to be running, until it is told to stop. */
  async function restoreService() {
    if (isStoppedBySystem()) await stopService();
    if (!isRunning) await applyNotification();
  }

  async function stopService() {
    finishTask?.();
    if (isRunning) {
      await notifee.stopForegroundService();
      stoppedAtMs = Date.now();
    }
    isRunning = false;
    await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
  }

  function setNotification(value: TrackingNotification | null) {
    notification = value;
    return queue.enqueue(NOTIFICATION_ID, applyNotification);
  }

  // The service ends when this promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        finishTask = resolve;
        if (!notification) resolve();
      }),
  );
  // Notifee reports every update in the background, and warns when no handler is set.
  notifee.onBackgroundEvent(() => Promise.resolve());
  visibility.subscribe((isVisible) => {
    if (isVisible && notification) void queue.enqueue(NOTIFICATION_ID, restoreService);
  });
  // On iOS the notification outlives a killed app.
  void setNotification(null);

  return {
    isStoppedBySystem,
    showNotification: setNotification,
    stopService: () => setNotification(null),
    setWakeLock: (isHeld) => NativeBackground.setWakeLock(isHeld),
  };
}
