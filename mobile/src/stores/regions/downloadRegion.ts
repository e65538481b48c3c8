import { getOfflineStyleUrl } from '@forcella/core/map-style/offlineStyle';
import { listRegionTileKeys } from '@forcella/core/offline/dataTiles';
import { MIN_REGION_ZOOM } from '@forcella/core/offline/regionDefinition';
import { HttpStatusError, MAX_CONCURRENT_REQUESTS } from '../../api/httpClient';
import type { Clock } from '../../services/clock/clock';
import type { Services } from '../../services/services';
import { forEachConcurrently } from '../../tasks/forEachConcurrently';
import type { PremiumTokenStore } from '../entitlement/premiumTokenStore';
import type { TileStore } from '../tiles/tileStore';
import { downloadPack } from './downloadPack';
import { NO_PROGRESS, type OfflineRegion } from './offlineRegion';

const RETRY_DELAYS_MS = [2_000, 5_000, 15_000];
/**
 * A pack reports progress in steps of 64 tiles, which can take minutes on a slow connection. So the
 * timeout doubles with each attempt, and stays long when the download goes on.
 */
const MIN_STALL_TIMEOUT_SEC = 20;
const MAX_STALL_TIMEOUT_SEC = 160;
/** The fraction of the progress that the data tiles account for. */
const DATA_TILE_FRACTION = 0.25;

export interface RegionDownload {
  services: Pick<Services, 'offlinePacks' | 'clock' | 'config'>;
  tiles: TileStore;
  premiumToken: Pick<PremiumTokenStore, 'refreshToken'>;
  signal: AbortSignal;
  getRegion: () => OfflineRegion;
  onProgress: (changes: Pick<OfflineRegion, 'progress' | 'dataTiles'>) => void;
  onRetry: () => void;
}

/** Repeats a request that the server defers, with exponential backoff up to `stallTimeoutSec`. */
async function downloadDataTile(
  { services, tiles, signal }: RegionDownload,
  key: string,
  stallTimeoutSec: number,
): Promise<number> {
  let waitedSec = 0;
  while (!signal.aborted) {
    try {
      return await tiles.downloadTile(key);
    } catch (error) {
      if (!(error instanceof HttpStatusError && error.retryAfterSec > 0)) throw error;
      const delaySec = Math.max(error.retryAfterSec, waitedSec);
      waitedSec += delaySec;
      if (waitedSec > stallTimeoutSec) throw error;
      await waitUnlessAborted(services.clock, delaySec * 1000, signal);
    }
  }
  throw new Error(`The download of ${key} was aborted`);
}

async function downloadDataTiles(download: RegionDownload, stallTimeoutSec: number): Promise<void> {
  const { tiles, getRegion, onProgress } = download;
  const keys = listRegionTileKeys(getRegion().bounds);
  const sizeBytesByKey = new Map<string, number>();
  const { dataTiles } = getRegion();
  await tiles.loadIndex();
  const hasCountedTiles = tiles.hasTiles(keys.slice(0, dataTiles.count));
  let { count, sizeBytes } = hasCountedTiles ? dataTiles : NO_PROGRESS.dataTiles;
  await forEachConcurrently(keys.slice(count), MAX_CONCURRENT_REQUESTS, async (key) => {
    sizeBytesByKey.set(key, await downloadDataTile(download, key, stallTimeoutSec));
    // A resumed download skips the first `count` tiles, so the count ends at the first gap.
    if (key !== keys[count]) return;
    while (sizeBytesByKey.has(keys[count])) sizeBytes += sizeBytesByKey.get(keys[count++]) ?? 0;
    onProgress({
      progress: (DATA_TILE_FRACTION * count) / keys.length,
      dataTiles: { count, sizeBytes },
    });
  });
}

async function downloadMap(
  { services, premiumToken, signal, getRegion, onProgress }: RegionDownload,
  stallTimeoutSec: number,
): Promise<number> {
  const { id, bounds, layerIds, maxZoom, dataTiles } = getRegion();
  const styleUrl = getOfflineStyleUrl(services.config.serverUrl, layerIds);
  // A pack never repeats a request that was refused.
  await premiumToken.refreshToken(layerIds);
  return downloadPack(services, {
    definition: { id, styleUrl, bounds, minZoom: MIN_REGION_ZOOM, maxZoom },
    stallTimeoutSec,
    signal,
    onProgress(progressFraction) {
      const progress = DATA_TILE_FRACTION + (1 - DATA_TILE_FRACTION) * progressFraction;
      // A resumed pack counts its stored tiles again.
      if (progress > getRegion().progress) onProgress({ progress, dataTiles });
    },
  });
}

function waitUnlessAborted(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const stopTicker = clock.startTicker(delayMs, resolveWait);
    signal.addEventListener('abort', resolveWait);
    function resolveWait(): void {
      stopTicker();
      signal.removeEventListener('abort', resolveWait);
      resolve();
    }
  });
}

/**
 * Downloads what is missing of a region, and resolves to the region's size. Rejects when `signal`
 * aborts, and after three retries in a row that made no progress.
 */
export async function downloadRegion(download: RegionDownload): Promise<number> {
  const { services, signal, getRegion, onRetry } = download;
  let stallTimeoutSec = MIN_STALL_TIMEOUT_SEC;
  for (let retryIndex = 0; ; retryIndex++) {
    const progressAtStart = getRegion().progress;
    try {
      await downloadDataTiles(download, stallTimeoutSec);
      return (await downloadMap(download, stallTimeoutSec)) + getRegion().dataTiles.sizeBytes;
    } catch (error) {
      if (getRegion().progress > progressAtStart) retryIndex = 0;
      if (signal.aborted || retryIndex === RETRY_DELAYS_MS.length) throw error;
      onRetry();
      stallTimeoutSec = Math.min(2 * stallTimeoutSec, MAX_STALL_TIMEOUT_SEC);
      await waitUnlessAborted(services.clock, RETRY_DELAYS_MS[retryIndex], signal);
    }
  }
}
