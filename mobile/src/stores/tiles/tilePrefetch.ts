import type { Track } from '@forcella/core/model/track';
import { listCorridorTileKeys } from '@forcella/core/offline/dataTiles';
import { createObservable, type Unsubscribe } from '../../events/observable';
import type { Services } from '../../services/services';
import { createCoalescedTask } from '../../tasks/coalescedTask';
import { forEachConcurrently } from '../../tasks/forEachConcurrently';
import { runInSlices } from '../../tasks/runInSlices';
import type { TileStore } from './tileStore';

/** Leaves some of the tile store's requests to the screens and to guidance. */
const CONCURRENT_TILE_COUNT = 3;
/** Priorities and free space are checked again after this many tiles. */
const BATCH_SIZE = 48;
/** After this many failures in a row, the fault is the connection's or the disk's. */
const MAX_CONSECUTIVE_FAILURES = 6;
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 480_000;
/** Left free for recordings and photos. */
const MIN_FREE_SPACE_BYTES = 100e6;

export type PrefetchServices = Pick<
  Services,
  'clock' | 'connectivity' | 'errorLog' | 'files' | 'meteredConnection' | 'visibility'
>;

/** Downloads what is missing or outdated along `track` at once. Rejects unless all is then stored. */
export async function downloadCorridor(tileStore: TileStore, track: Track): Promise<void> {
  const tileKeys = await runInSlices(listCorridorTileKeys(track));
  await tileStore.loadIndex();
  await forEachConcurrently(tileKeys, CONCURRENT_TILE_COUNT, async (key) => {
    if (tileStore.needsDownload(key)) await tileStore.downloadTile(key);
  });
}

/**
 * Downloads what is missing or outdated of `getTileKeyLists`, in their order. It keeps no queue,
 * so it resumes after a kill. A failure is retried with exponential backoff.
 */
export function createTilePrefetch(
  { clock, connectivity, errorLog, files, meteredConnection, visibility }: PrefetchServices,
  tileStore: TileStore,
  getTileKeyLists: () => string[][],
) {
  const isRunning = createObservable(false);
  const { requestRun } = createCoalescedTask(runPrefetch);
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelRetry: Unsubscribe | undefined;

  function selectBatch(failedKeys: ReadonlySet<string>): string[] {
    const batch = new Set<string>();
    for (const tileKeys of getTileKeyLists()) {
      for (const key of tileKeys) {
        if (tileStore.needsDownload(key) && !failedKeys.has(key)) batch.add(key);
        if (batch.size === BATCH_SIZE) return Array.from(batch);
      }
    }
    return Array.from(batch);
  }

  /** Resolves to whether every tile is stored. */
  async function downloadBatches(): Promise<boolean> {
    const failedKeys = new Set<string>();
    let consecutiveFailureCount = 0;
    const canContinue = () =>
      connectivity.getState() && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES;

    async function prefetchTile(key: string): Promise<void> {
      if (!canContinue() || !tileStore.needsDownload(key)) return;
      try {
        await tileStore.downloadTile(key);
        consecutiveFailureCount = 0;
        retryDelayMs = MIN_RETRY_DELAY_MS;
      } catch (error) {
        errorLog.logError('tiles.prefetch', error);
        failedKeys.add(key);
        consecutiveFailureCount++;
      }
    }

    for (;;) {
      const batch = selectBatch(failedKeys);
      if (batch.length === 0) return failedKeys.size === 0;
      if (!canContinue() || (await files.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES) return false;
      isRunning.setState(true);
      await forEachConcurrently(batch, CONCURRENT_TILE_COUNT, prefetchTile);
    }
  }

  async function runPrefetch(): Promise<void> {
    cancelRetry?.();
    cancelRetry = undefined;
    if (!connectivity.getState()) return;
    const isComplete = await errorLog.runBestEffort('tiles.prefetch', downloadBatches);
    if (isRunning.getState()) await tileStore.saveIndex();
    isRunning.setState(false);
    if (isComplete || !connectivity.getState()) return;
    cancelRetry = clock.startTicker(retryDelayMs, requestRun);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  for (const condition of [connectivity, visibility]) {
    condition.subscribe((isMet) => {
      if (isMet) requestRun();
    });
  }
  meteredConnection.subscribe((isMetered) => {
    if (!isMetered) requestRun();
  });

  return { start: requestRun, isRunning };
}
