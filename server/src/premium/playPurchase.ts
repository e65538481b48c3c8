import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import type { Purchase } from './purchase';

/** The value in the signed JSON, which differs from the library's `PurchaseState.PURCHASED`. */
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  /** Absent for a redeemed code. */
  orderId: z.string().optional(),
  purchaseToken: z.string().optional(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
});

/** Parses the app's public key as the Play Console shows it. */
export function parsePlayLicenseKey(base64: string): KeyObject {
  try {
    return createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' });
  } catch (cause) {
    const message = 'Environment variable PLAY_LICENSE_KEY must be a Base64-encoded RSA public key';
    throw new Error(message, { cause });
  }
}

/** Reads a Play Billing purchase. Throws unless `signature` is that of `data` by `licenseKey`. */
export function readPlayPurchase(
  data: string,
  signature: string,
  licenseKey: KeyObject | undefined,
): Purchase {
  if (!licenseKey) throw new Error('PLAY_LICENSE_KEY is not set on the server');
  if (!verify('sha1', Buffer.from(data), licenseKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match data');
  }
  const purchase = purchaseSchema.parse(JSON.parse(data));
  return {
    purchaseIds: [purchase.orderId, purchase.purchaseToken].filter((id) => id !== undefined),
    applicationId: purchase.packageName,
    productId: purchase.productId,
    isActive: purchase.purchaseState === PURCHASED_STATE,
  };
}
