/** What a store has signed. */
export interface Purchase {
  applicationId: string;
  productId: string;
  /** False while the payment is pending, and after a refund or an expiry. */
  isActive: boolean;
}
