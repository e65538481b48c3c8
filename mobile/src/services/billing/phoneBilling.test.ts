import { flushPromises } from '@forcella/test/builders/stores';
import { phone, resetPhone } from '../../../jest/nativeModules';
import { phoneBilling } from './phoneBilling';

beforeEach(resetPhone);

it('returns a purchase with its product id and time', async () => {
  phone.purchase = { state: 'purchased', purchasedAtMs: 1000 };
  expect(await phoneBilling.buyPro()).toEqual({
    state: 'purchased',
    productId: 'app.forcella.pro',
    purchasedAtMs: 1000,
  });
});

it('returns the signed proof of a purchase unchanged', async () => {
  const proof = { store: 'googlePlay', data: '{ "purchaseState": 0 }', signature: 'AA==' };
  phone.purchase = { state: 'purchased', purchasedAtMs: 1000, proof };
  expect(await phoneBilling.getProof()).toEqual(proof);
});

it.each(['pending', 'cancelled'])('returns a %s purchase as a result', async (state) => {
  phone.purchase = { state };
  expect(await phoneBilling.buyPro()).toEqual({ state });
});

it('rejects an unknown state instead of reporting no purchase', async () => {
  phone.purchase = { state: 'unknown' };
  await expect(phoneBilling.getStatus()).rejects.toThrow();
});

it.each([
  ['the new status', { state: 'notPurchased' }, [[{ state: 'notPurchased' }]]],
  ['nothing when the store gives no answer', new Error('The store is unreachable'), []],
])('after a change outside the app, reports %s', async (_title, purchase, expectedCalls) => {
  const onStatus = jest.fn();
  const stopWatching = phoneBilling.watchStatus(onStatus);
  phone.purchase = purchase;
  phone.emitPurchasesChanged();
  await flushPromises();
  stopWatching();
  expect(onStatus.mock.calls).toEqual(expectedCalls);
});
