import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

/**
 * Without the permission, iOS rejects a notification. Android accepts it and only hides it, and its
 * foreground service runs.
 */
export async function canPostNotifications(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}
