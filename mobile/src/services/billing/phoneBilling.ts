import { PRO_PRODUCT_ID, purchaseProofSchema } from '@forcella/core/api/premiumAccess';
import { z } from 'zod';
import NativeBilling from '../../specs/NativeBilling';
import type { Billing } from './billing';

const statusSchema = z.union([
  z.object({
    state: z.literal('purchased'),
    productId: z.string().default(PRO_PRODUCT_ID),
    purchasedAtMs: z.number(),
  }),
  z.object({ state: z.enum(['pending', 'notPurchased']) }),
]);
const resultSchema = statusSchema.or(z.object({ state: z.literal('cancelled') }));

export const phoneBilling: Billing = {
  buyPro: async () => resultSchema.parse(await NativeBilling.buy(PRO_PRODUCT_ID)),
  restorePurchase: async () => resultSchema.parse(await NativeBilling.restore(PRO_PRODUCT_ID)),
  redeemCode: () => NativeBilling.redeem(),
  getStatus: async () => statusSchema.parse(await NativeBilling.status(PRO_PRODUCT_ID)),
  getProof: async () =>
    purchaseProofSchema.parse((await NativeBilling.status(PRO_PRODUCT_ID)).proof),
  getPrice: () => NativeBilling.getPrice(PRO_PRODUCT_ID),
  watchStatus(onStatus) {
    const subscription = NativeBilling.onPurchasesChanged(async () => {
      // eslint-disable-next-line no-restricted-syntax -- The next resume asks again, and logs a failure.
      const status = await phoneBilling.getStatus().catch(() => null);
      if (status) onStatus(status);
    });
    return () => subscription.remove();
  },
};
