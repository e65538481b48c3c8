import { Linking } from 'react-native';
import { LOCATION_PERMISSIONS, phone, resetPhone } from '../../../jest/nativeModules';
import { phonePermissionService as permissions } from './phonePermissionService';

beforeEach(resetPhone);

function allowApproximateLocationOnly() {
  phone.grantedPermissions.delete('android.permission.ACCESS_FINE_LOCATION');
  phone.iosAccuracy = 'reduced';
}

it.each([
  ['granted', () => {}],
  ['approximate', allowApproximateLocationOnly],
  ['denied', () => phone.grantedPermissions.clear()],
  ['switchedOff', () => (phone.isLocationEnabled = false)],
])('reads the access %s with no prompt', async (expectedAccess, configurePhone) => {
  configurePhone();
  expect(await permissions.getLocationAccess()).toBe(expectedAccess);
  expect(phone.requestedPermissions).toEqual([]);
});

it('requests the foreground permissions only', async () => {
  phone.grantedPermissions.clear();
  phone.grantablePermissions = new Set(LOCATION_PERMISSIONS);
  expect(await permissions.requestLocationAccess()).toBe('granted');
  expect(phone.requestedPermissions).toEqual(LOCATION_PERMISSIONS);
});

it('asks to upgrade an approximate location', async () => {
  allowApproximateLocationOnly();
  phone.grantablePermissions = new Set([...LOCATION_PERMISSIONS, 'PreciseGuidance']);
  expect(await permissions.requestLocationAccess()).toBe('granted');
});

it('requests notifications, then background location, and accepts a refusal', async () => {
  await permissions.requestBackgroundAccess();
  expect(phone.requestedPermissions).toEqual([
    expect.stringMatching(/notifications/i),
    expect.stringMatching(/BACKGROUND_LOCATION|LOCATION_ALWAYS/),
  ]);
});

it("opens the location switch on Android, and the app's settings on iOS", async () => {
  await permissions.openSettings('switchedOff');
  expect(phone.isAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});
