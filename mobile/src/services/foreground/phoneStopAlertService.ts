import notifee, { TriggerType } from '@notifee/react-native';
import NativeStopAlertAndroid from '../../specs/NativeStopAlertAndroid';
import { createSerialQueue } from '../../tasks/serialQueue';
import { canPostNotifications } from './canPostNotifications';
import type { StopAlert, StopAlertService } from './stopAlertService';

const NOTIFICATION_ID = 'stopAlert';

async function scheduleAlert({ channelName, title, body, delayMs, isSleepAllowed }: StopAlert) {
  // On Android, Notifee's trigger could not tell a sleeping CPU from a dead process.
  if (NativeStopAlertAndroid) {
    NativeStopAlertAndroid.schedule(channelName, title, body, delayMs, isSleepAllowed);
  } else if (await canPostNotifications()) {
    await notifee.createTriggerNotification(
      { id: NOTIFICATION_ID, title, body, ios: { sound: 'default' } },
      { type: TriggerType.TIMESTAMP, timestamp: Date.now() + delayMs },
    );
    await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
  }
}

async function cancelAlert() {
  if (NativeStopAlertAndroid) NativeStopAlertAndroid.cancel();
  else await notifee.cancelNotification(NOTIFICATION_ID);
}

export function createPhoneStopAlertService(): StopAlertService {
  // Notifee cancels at once and schedules on another thread, so unqueued calls could be reordered.
  const queue = createSerialQueue();
  return {
    canAlert: canPostNotifications,
    scheduleAlert: (alert) => queue.enqueue(NOTIFICATION_ID, () => scheduleAlert(alert)),
    cancelAlert: () => queue.enqueue(NOTIFICATION_ID, cancelAlert),
  };
}
