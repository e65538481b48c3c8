import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createFix } from '@forcella/test/builders/track';

async function launchWithListener() {
  const app = await launchStores();
  return { ...app, unsubscribe: app.stores.location.watchFixes(jest.fn()) };
}

it('keeps the shared watch for a remaining listener', async () => {
  const { services, stores, unsubscribe } = await launchWithListener();
  const listener = jest.fn();
  stores.location.watchFixes(listener);
  unsubscribe();
  services.location.emitFix(createFix());
  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops the sensor after the last listener', async () => {
  const { services, unsubscribe } = await launchWithListener();
  unsubscribe();
  expect(services.location.isWatching()).toBe(false);
});

it.each([true, false])(
  'follows backgroundLocation=%s with the screen off',
  async (backgroundLocation) => {
    const { services, stores } = await launchWithListener();
    await stores.settings.updateState({ backgroundLocation });
    services.visibility.setState(false);
    expect(services.location.isWatching()).toBe(backgroundLocation);
  },
);

it('notices a permission that is revoked during a watch', async () => {
  const { services, stores } = await launchWithListener();
  services.permissions.setLocationAccess('denied');
  await flushPromises();
  expect(stores.location.getState().access).toBe('denied');
});

it('restarts the sensor when the user returns with the permission granted', async () => {
  const { services } = await launchWithListener();
  services.visibility.setState(false);
  services.permissions.setLocationAccess('denied');
  await flushPromises();
  services.permissions.setLocationAccess('granted');
  services.visibility.setState(true);
  await flushPromises();
  expect(services.location.isWatching()).toBe(true);
});

it('treats a fix older than 30 s as not recent', async () => {
  const { services, stores } = await launchWithListener();
  services.location.emitFix(createFix());
  services.clock.advanceTime(31_000);
  expect(stores.location.getRecentFix()).toBeNull();
});
