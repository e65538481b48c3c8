import type { ExtraLayerId } from '@forcella/core/map-style/offlineStyle';
import type { Bounds } from '@forcella/core/model/bounds';
import type { OfflineRegion } from '@forcella/mobile/src/stores/regions/offlineRegion';
import type { Phone } from './phoneDriver';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Queues a region without the editor. */
export function addRegion(
  { page }: Phone,
  name: string,
  bounds: Bounds,
  layerIds: ExtraLayerId[] = [],
): Promise<void> {
  return page.evaluate(
    async (region) => {
      const { regions } = window.forcella.stores;
      await regions.addRegion(region.name, await regions.estimateRegion(region.definition));
    },
    { name, definition: { bounds, layerIds, maxZoom: 14 } },
  );
}

/** Resolves to the newest region once it has `state`. */
export async function waitForRegion(
  { page }: Phone,
  state: OfflineRegion['state'],
): Promise<OfflineRegion> {
  await page.waitForFunction(
    (expectedState) =>
      window.forcella.stores.regions.getState().regions.at(0)?.state === expectedState,
    state,
    { timeout: DOWNLOAD_TIMEOUT_MS, polling: 200 },
  );
  return page.evaluate(() => window.forcella.stores.regions.getState().regions[0]);
}
