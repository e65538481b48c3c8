import { flushPromises } from '@forcella/test/builders/stores';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { createPhoneVisibility } from '../visibility/phoneVisibility';
import { createPhoneForegroundService } from './phoneForegroundService';

const NOTIFICATION = { channelName: 'Navigation', title: 'Turn left', body: '2 km' };
const service = createPhoneForegroundService(createPhoneVisibility());

beforeEach(async () => {
  await service.stopService();
  phone.setAppState('active');
  resetPhone();
});

it('starts the service', async () => {
  await service.showNotification(NOTIFICATION);
  expect(phone.isServiceRunning).toBe(phone.isAndroid);
});

it('updates the notification with the screen off', async () => {
  await service.showNotification(NOTIFICATION);
  phone.setAppState('background');
  await service.showNotification({ ...NOTIFICATION, title: 'Turn right' });
  expect(phone.notification.title).toBe('Turn right');
});

it('defers a start in the background until the app is visible', async () => {
  phone.setAppState('background');
  await service.showNotification(NOTIFICATION);
  expect(phone.notification).toBeNull();
  phone.setAppState('active');
  await flushPromises();
  expect(phone.notification.title).toBe('Turn left');
});

it('restarts a service that the system has stopped, once the app is visible', async () => {
  await service.showNotification(NOTIFICATION);
  phone.setAppState('background');
  phone.isServiceRunning = false;
  phone.setAppState('active');
  while (phone.isServiceRunning !== phone.isAndroid) await flushPromises();
  expect(service.isStoppedBySystem()).toBe(false);
});

it('releases everything when a stop follows a start at once', async () => {
  void service.showNotification(NOTIFICATION);
  await service.stopService();
  expect(phone).toMatchObject({
    notification: null,
    isServiceRunning: false,
  });
});

it('keeps markup in a name as text', async () => {
  await service.showNotification({ ...NOTIFICATION, title: '<b>A & B' });
  expect(phone.notification.title).toBe(phone.isAndroid ? '&lt;b>A &amp; B' : '<b>A & B');
});

it('does not start the service while Notifee may still be stopping it', async () => {
  await service.showNotification(NOTIFICATION);
  await service.stopService();
  const restart = service.showNotification(NOTIFICATION);
  await flushPromises();
  expect(phone.notification).toBeNull();
  await restart;
  expect(phone.notification.title).toBe('Turn left');
});
