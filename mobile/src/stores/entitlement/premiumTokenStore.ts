import { PREMIUM_TOKEN_PATH, premiumTokenSchema } from '@forcella/core/api/premiumAccess';
import type { ServerInfo } from '@forcella/core/api/serverInfo';
import { HttpStatusError, type HttpClient } from '../../api/httpClient';
import { createObservable, type Observable, type Unsubscribe } from '../../events/observable';
import type { Services } from '../../services/services';
import type { LocalizationStore } from '../localization/localizationStore';
import type { createPromptStore } from '../prompts/promptStore';

/** Also the delay before a failed request is repeated. */
const CHECK_INTERVAL_MS = 30_000;
/** A token is renewed after this fraction of its lifetime. */
const RENEWAL_FRACTION = 0.5;

interface PremiumTokenState {
  token: string | null;
  /** How often a token has followed a time without a valid one, in which tiles were refused. */
  authorizationCount: number;
}

interface PremiumTokenDependencies {
  services: Pick<
    Services,
    'billing' | 'clock' | 'connectivity' | 'errorLog' | 'mapRequests' | 'visibility'
  >;
  http: HttpClient;
  entitlement: Observable<{ pro: boolean }> & { restorePurchase: () => Promise<unknown> };
  serverInfo: Observable<{ info: ServerInfo | null }>;
  map: Observable<{ baseMapId: string }>;
  prompts: Pick<ReturnType<typeof createPromptStore>, 'showConfirmDialog'>;
  localization: LocalizationStore;
}

export type PremiumTokenStore = ReturnType<typeof createPremiumTokenStore>;

/** Exchanges the store's proof of purchase for the token that premium tiles need. Neither is stored. */
export function createPremiumTokenStore({
  services,
  http,
  entitlement,
  serverInfo,
  map,
  prompts,
  localization,
}: PremiumTokenDependencies) {
  const { billing, clock, connectivity, errorLog, mapRequests, visibility } = services;
  const { getState, setState, subscribe } = createObservable<PremiumTokenState>({
    token: null,
    authorizationCount: 0,
  });
  let validity: { startMs: number; durationMs: number } | undefined;
  let renewal: Promise<void> | undefined;
  let stopTicker: Unsubscribe | undefined;
  let hasOfferedRestore = false;

  /** The proof identifies a purchase, so it is sent only for a premium map that is in use. */
  function isTokenNeeded(mapIds: readonly string[]): boolean {
    const premiumMaps = serverInfo.getState().info?.premiumMaps ?? [];
    const hasPremiumMap = premiumMaps.some(({ id }) => mapIds.includes(id));
    return hasPremiumMap && entitlement.getState().pro && connectivity.getState();
  }

  /** A clock that was set back leaves the token's age unknown, which counts as expired. */
  function getUsedLifetimeFraction(): number {
    if (!validity || clock.getTimestampMs() < validity.startMs) return Infinity;
    return (clock.getTimestampMs() - validity.startMs) / validity.durationMs;
  }

  /** Restoring makes the store replace an expired proof. It can need a sign-in, so the user decides. */
  async function offerRestore(mapIds: readonly string[]): Promise<void> {
    hasOfferedRestore = true;
    const { t } = localization.getState();
    const isConfirmed = await prompts.showConfirmDialog({
      title: t('pro.proofRefused.title'),
      message: t('pro.proofRefused.message'),
      confirmLabel: t('pro.restore'),
    });
    if (!isConfirmed) return;
    await entitlement.restorePurchase();
    await refreshToken(mapIds);
  }

  async function requestToken(mapIds: readonly string[]) {
    try {
      return await http.postJson(PREMIUM_TOKEN_PATH, await billing.getProof(), premiumTokenSchema);
    } catch (error) {
      if (error instanceof HttpStatusError && error.status === 403 && !hasOfferedRestore) {
        void errorLog.runBestEffort('premiumToken.restore', () => offerRestore(mapIds));
      }
      throw error;
    }
  }

  async function renewToken(mapIds: readonly string[]): Promise<void> {
    const startMs = clock.getTimestampMs();
    const { token, expiresInSec } = await requestToken(mapIds);
    const hasExpired = getUsedLifetimeFraction() >= 1;
    validity = { startMs, durationMs: expiresInSec * 1000 };
    mapRequests.setPremiumToken(token);
    setState({ token, authorizationCount: getState().authorizationCount + (hasExpired ? 1 : 0) });
  }

  /** Renews the token if that is due for one of `mapIds`, and resolves to the newest one. Never rejects. */
  async function refreshToken(mapIds: readonly string[]): Promise<string | null> {
    if (isTokenNeeded(mapIds) && getUsedLifetimeFraction() >= RENEWAL_FRACTION) {
      renewal ??= errorLog
        .runBestEffort('premiumToken.renew', () => renewToken(mapIds))
        .finally(() => (renewal = undefined));
      await renewal;
    }
    return getState().token;
  }

  const listShownMapIds = () => (visibility.getState() ? [map.getState().baseMapId] : []);
  const refreshShownMap = () => void refreshToken(listShownMapIds());

  function scheduleRenewals(): void {
    if (!isTokenNeeded(listShownMapIds())) {
      stopTicker?.();
      stopTicker = undefined;
    } else if (!stopTicker) {
      stopTicker = clock.startTicker(CHECK_INTERVAL_MS, refreshShownMap);
      refreshShownMap();
    }
  }

  for (const input of [entitlement, serverInfo, map, connectivity, visibility])
    input.subscribe(scheduleRenewals);

  return { getState, subscribe, refreshToken };
}
