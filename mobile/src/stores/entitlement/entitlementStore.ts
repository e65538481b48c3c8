import { z } from 'zod';
import type { PurchaseResult } from '../../services/billing/billing';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore } from '../createPreferenceStore';

export const PRO_FEATURES = ['offline', 'terrain3d', 'shadow', 'slope', 'premiumMaps'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

const entitlementSchema = z.object({
  pro: z.boolean(),
  isPending: z.boolean(),
  productId: z.string().nullable(),
  purchasedAtMs: z.number().nullable(),
  lastVerifiedAtMs: z.number().nullable(),
});

const FREE_ENTITLEMENT = {
  pro: false,
  isPending: false,
  productId: null,
  purchasedAtMs: null,
  lastVerifiedAtMs: null,
};

/** The Pro entitlement. It changes only on an answer from the store; otherwise the last one holds. */
export function createEntitlementStore(
  {
    billing,
    clock,
    connectivity,
    errorLog,
    visibility,
  }: Pick<Services, 'billing' | 'clock' | 'connectivity' | 'errorLog' | 'visibility'>,
  storage: DocumentStorage,
  onProEnded: () => void,
) {
  const cache = createPreferenceStore(
    storage,
    { name: 'entitlement', schema: entitlementSchema },
    FREE_ENTITLEMENT,
  );
  let pendingAction: (() => void) | null = null;

  async function applyResult(result: PurchaseResult): Promise<PurchaseResult> {
    if (result.state === 'cancelled') return result;
    const purchase = result.state === 'purchased' ? result : null;
    if (!purchase && cache.getState().pro) onProEnded();
    // A full disk must not fail a paid purchase. The next verification writes the cache again.
    await errorLog.runBestEffort('entitlement.save', () =>
      cache.updateState({
        pro: purchase !== null,
        isPending: result.state === 'pending',
        productId: purchase?.productId ?? null,
        purchasedAtMs: purchase?.purchasedAtMs ?? null,
        lastVerifiedAtMs: clock.getTimestampMs(),
      }),
    );
    return result;
  }

  async function verifyEntitlement(): Promise<void> {
    // Offline, the stores answer from a local cache that can be empty, which looks like a refund.
    if (!connectivity.getState() || !visibility.getState()) return;
    const stateBeforeQuery = cache.getState();
    const status = await errorLog.runBestEffort('billing.status', billing.getStatus);
    // A purchase that finished during the query is newer than the query's answer.
    const isOutdated = cache.getState().pro && !stateBeforeQuery.pro;
    // At launch the phone counts as online until the system has answered, so check that again.
    if (status && !isOutdated && connectivity.getState()) await applyResult(status);
  }

  async function loadEntitlement(): Promise<void> {
    await cache.loadState();
    billing.watchStatus((status) => void applyResult(status));
    connectivity.subscribe(() => void verifyEntitlement());
    visibility.subscribe(() => void verifyEntitlement());
    void verifyEntitlement();
  }

  /** Keeps the action that the paywall interrupted. */
  function setPendingAction(action: () => void): void {
    pendingAction = action;
  }

  function takePendingAction(): (() => void) | null {
    const action = pendingAction;
    pendingAction = null;
    return action;
  }

  return {
    getState: cache.getState,
    subscribe: cache.subscribe,
    loadState: loadEntitlement,
    reloadCache: cache.loadState,
    setPendingAction,
    takePendingAction,
    buyPro: () => billing.buyPro().then(applyResult),
    restorePurchase: () => billing.restorePurchase().then(applyResult),
    redeemCode: () => billing.redeemCode().then(verifyEntitlement),
  };
}
