import { z } from 'zod';

/** The id of the non-consumable product in both stores. */
export const PRO_PRODUCT_ID = 'app.forcella.pro';
export const PREMIUM_TOKEN_PATH = '/premium-token';

/** The body of `POST /premium-token`: a purchase exactly as the store signed it. */
export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('appStore'), jws: z.string() }),
  z.object({ store: z.literal('googlePlay'), data: z.string(), signature: z.string() }),
]);
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

/** The lifetime is relative, so the phone's clock need not be right. */
export const premiumTokenSchema = z.object({
  token: z.string().regex(/^[\w.-]+$/),
  expiresInSec: z.number().positive(),
});
export type PremiumToken = z.infer<typeof premiumTokenSchema>;
