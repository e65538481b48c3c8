import type { KeyObject } from 'node:crypto';
import { PRO_PRODUCT_ID, type PurchaseProof } from '@forcella/core/api/premiumAccess';
import { readAppStorePurchase } from './appStorePurchase';
import { readPlayPurchase } from './playPurchase';

/** The Android application id and the iOS bundle id. */
const APPLICATION_ID = 'app.forcella';

export interface StoreKeys {
  appleRootFingerprint: string;
  /** Without it, no purchase on Google Play is accepted. */
  playLicenseKey?: KeyObject;
}

/** Rejects unless a store signed `proof` for an active purchase of Pro. It makes no request. */
export async function verifyProof(
  proof: PurchaseProof,
  keys: StoreKeys,
  revokedPurchaseIds: readonly string[],
): Promise<void> {
  const { purchaseIds, applicationId, productId, isActive } =
    proof.store === 'appStore'
      ? await readAppStorePurchase(proof.jws, keys.appleRootFingerprint)
      : readPlayPurchase(proof.data, proof.signature, keys.playLicenseKey);
  if (applicationId !== APPLICATION_ID) {
    throw new Error(`applicationId must be ${APPLICATION_ID}, received ${applicationId}`);
  }
  if (productId !== PRO_PRODUCT_ID) {
    throw new Error(`productId must be ${PRO_PRODUCT_ID}, received ${productId}`);
  }
  if (!isActive || purchaseIds.some((id) => revokedPurchaseIds.includes(id))) {
    throw new Error('The purchase is pending, revoked or expired');
  }
}
