import type { PurchaseProof } from '@forcella/core/api/premiumAccess';
import type { Unsubscribe } from '../../events/observable';

export type PurchaseStatus =
  | { state: 'purchased'; productId: string; purchasedAtMs: number }
  | { state: 'pending' }
  | { state: 'notPurchased' };

export type PurchaseResult = PurchaseStatus | { state: 'cancelled' };

/** The store's billing for the Pro product. Every call rejects when the store gives no answer. */
export interface Billing {
  buyPro: () => Promise<PurchaseResult>;
  restorePurchase: () => Promise<PurchaseResult>;
  /** Opens the store's code redemption. The result arrives through `watchStatus` or `getStatus`. */
  redeemCode: () => Promise<void>;
  getStatus: () => Promise<PurchaseStatus>;
  /** Returns the purchase as the store signed it. Rejects if there is none. */
  getProof: () => Promise<PurchaseProof>;
  /** Returns the price as the store formats it. */
  getPrice: () => Promise<string>;
  /** Reports changes outside a call: an approved pending purchase, a redeemed code, a refund. */
  watchStatus: (onStatus: (status: PurchaseStatus) => void) => Unsubscribe;
}
