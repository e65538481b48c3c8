import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

async function buyPro(outcome = 'purchased') {
  const app = await launchStores();
  app.services.billing.setPurchaseOutcome(outcome);
  await Promise.allSettled([app.stores.entitlement.buyPro()]);
  return app;
}

async function isProAfterLaunch(services) {
  const { stores } = await launchStores(services);
  await flushPromises();
  return stores.entitlement.getState().pro;
}

it.each([
  ['purchased', { pro: true, isPending: false }],
  ['pending', { pro: false, isPending: true }],
  ['cancelled', { pro: false, isPending: false }],
  ['failed', { pro: false, isPending: false }],
])('applies the purchase outcome %s', async (outcome, expected) => {
  expect((await buyPro(outcome)).stores.entitlement.getState()).toMatchObject(expected);
});

it('keeps Pro at an offline launch', async () => {
  const services = createRelaunchedServices((await buyPro()).services);
  services.connectivity.setState(false);
  expect(await isProAfterLaunch(services)).toBe(true);
});

it('keeps Pro when the store query fails', async () => {
  const services = createRelaunchedServices((await buyPro()).services);
  services.billing.getStatus = () => Promise.reject(new Error('SERVICE_UNAVAILABLE'));
  expect(await isProAfterLaunch(services)).toBe(true);
});

it('ends Pro when the store reports a refund at launch', async () => {
  const services = createRelaunchedServices((await buyPro()).services);
  services.billing.setPro(false);
  expect(await isProAfterLaunch(services)).toBe(false);
});

it('grants Pro when a pending purchase is approved', async () => {
  const { services, stores } = await buyPro('pending');
  services.billing.setPro(true);
  expect(stores.entitlement.getState()).toMatchObject({ pro: true, isPending: false });
});

it('completes a purchase on a full disk', async () => {
  const { services, stores } = await launchStores();
  services.storage.setDiskFull(true);
  await expect(stores.entitlement.buyPro()).resolves.toMatchObject({ state: 'purchased' });
});

it('grants Pro when Restore finds a purchase', async () => {
  const { services, stores } = await launchStores();
  services.billing.restorePurchase = async () => ({
    state: 'purchased',
    productId: 'pro',
    purchasedAtMs: 1,
  });
  await stores.entitlement.restorePurchase();
  expect(stores.entitlement.getState()).toMatchObject({ pro: true, productId: 'pro' });
});

it('keeps Pro when the phone goes offline during the store query', async () => {
  const { services, stores } = await launchStores();
  await stores.entitlement.buyPro();
  services.billing.getStatus = async () => {
    services.connectivity.setState(false);
    return { state: 'notPurchased' };
  };
  services.visibility.setState(false);
  services.visibility.setState(true);
  await flushPromises();
  expect(services.connectivity.getState()).toBe(false);
  expect(stores.entitlement.getState().pro).toBe(true);
});
