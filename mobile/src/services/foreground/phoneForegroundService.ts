import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import NativeBackground from '../../specs/NativeBackground';
import type { Observable } from '../../stores/observable';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { ForegroundService, TrackingNotification } from './foregroundService';

const NOTIFICATION_ID = 'tracking';

/** On iOS this is a silent notification that each call replaces; location updates keep the app alive. */
async function displayNotification({ channelName, title, body }: TrackingNotification) {
  // A lower importance would hide the instruction on the lock screen. The channel has no sound.
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    android: {
      channelId,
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
  let isRunning = false;
  let finishTask: (() => void) | undefined;

  async function applyNotification() {
    if (notification) {
      // Android throws when a location service starts in the background.
      if (!isRunning && !visibility.getState()) return;
      NativeBackground.setWakeLock(true);
      await displayNotification(notification);
      isRunning = true;
      return;
    }
    NativeBackground.setWakeLock(false);
    finishTask?.();
    if (isRunning) await notifee.stopForegroundService();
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
    if (isVisible && notification && !isRunning) void setNotification(notification);
  });
  // On iOS the notification outlives a killed app.
  void setNotification(null);

  return { showNotification: setNotification, stop: () => setNotification(null) };
}
