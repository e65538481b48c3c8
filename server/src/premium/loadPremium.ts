import type { KeyObject } from 'node:crypto';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { APPLE_ROOT_FINGERPRINT } from './appStorePurchase';
import { loadPremiumMaps } from './premiumMaps';
import type { Premium } from './premiumRouter';
import { loadTokenSecret } from './premiumToken';
import { readRevokedPurchaseIds } from './revokedPurchases';

/** Resolves to `undefined` if no premium map is installed. */
export async function loadPremium(
  { dataDirectory, playLicenseKey }: { dataDirectory: string; playLicenseKey?: KeyObject },
  logger: Logger,
): Promise<Premium | undefined> {
  const maps = await loadPremiumMaps(join(dataDirectory, 'premium'));
  if (maps.length === 0) return undefined;
  if (!playLicenseKey) logger.warn('PLAY_LICENSE_KEY is not set: Android gets no premium tiles');
  return {
    maps,
    playLicenseKey,
    appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
    tokenSecret: await loadTokenSecret(dataDirectory),
    listRevokedPurchaseIds: () => readRevokedPurchaseIds(dataDirectory),
  };
}
