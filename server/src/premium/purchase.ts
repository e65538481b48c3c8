/** What a store has signed. */
export interface Purchase {
  /** The ids by which the store reports a refund of this purchase. */
  purchaseIds: string[];
  applicationId: string;
  productId: string;
  /** False while the payment is pending, and after a refund or an expiry. */
  isActive: boolean;
}
