import { createObservable, type Observable } from '@forcella/mobile/src/events/observable';
import type { PurchaseResult, PurchaseStatus } from '@forcella/mobile/src/services/billing/billing';
import { START_TIMESTAMP_MS } from './fakeClock';
import { FAKE_PURCHASE_PROOF } from './fakePurchaseProof';

export type PurchaseOutcome = PurchaseResult['state'] | 'failed';

const PURCHASE: PurchaseStatus = {
  state: 'purchased',
  productId: 'test.pro',
  purchasedAtMs: START_TIMESTAMP_MS,
};
const NO_PURCHASE: PurchaseStatus = { state: 'notPurchased' };

/** A store account. Every call rejects while the device is offline. */
export function createFakeBilling(connectivity: Observable<boolean>) {
  const account = createObservable<PurchaseStatus>(NO_PURCHASE);
  let purchaseOutcome: PurchaseOutcome = 'purchased';

  function callStore<Value>(getValue: () => Value): Promise<Value> {
    if (!connectivity.getState()) return Promise.reject(new Error('The store is unreachable'));
    return Promise.resolve().then(getValue);
  }

  function completePurchase(): PurchaseResult {
    if (purchaseOutcome === 'failed') throw new Error('The payment was declined');
    if (purchaseOutcome === 'cancelled') return { state: 'cancelled' };
    account.setState(purchaseOutcome === 'purchased' ? PURCHASE : { state: purchaseOutcome });
    return account.getState();
  }

  function getProof() {
    if (account.getState() !== PURCHASE) throw new Error('The account has no purchase');
    return FAKE_PURCHASE_PROOF;
  }

  return {
    buyPro: () => callStore(completePurchase),
    restorePurchase: () => callStore(account.getState),
    redeemCode: () => callStore(() => account.setState(PURCHASE)),
    getStatus: () => callStore(account.getState),
    getProof: () => callStore(getProof),
    getPrice: () => callStore(() => '29,99\u00a0€'),
    watchStatus: account.subscribe,
    /** Grants or refunds Pro outside the app. */
    setPro: (isPro: boolean) => account.setState(isPro ? PURCHASE : NO_PURCHASE),
    setPurchaseOutcome(outcome: PurchaseOutcome) {
      purchaseOutcome = outcome;
    },
  };
}
