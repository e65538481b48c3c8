import { availableParallelism } from 'node:os';
import { clamp } from '@forcella/core/math/clamp';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { ElevationIndex } from '../elevation/elevationIndex';
import { HttpError } from '../http/httpError';
import type { TileRenderer, TileRequest } from './tileRenderer';

/** Each thread has its own caches, of up to 150 MB. */
const MAX_THREAD_COUNT = 4;
/** A few seconds of work, so a queued tile is answered within the app's 10 s timeout. */
const QUEUED_TILES_PER_THREAD = 96;
/** A thread's caches end with it. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

export interface RenderPool {
  /** Rejects with a 503 error while the queue is full. */
  renderTile: TileRenderer;
  /** Waits for the accepted tiles, then ends the threads. */
  close: () => Promise<void>;
}

/** Renders in worker threads, and leaves one core to the event loop. */
export function createRenderPool(
  index: ElevationIndex,
  queuedTilesPerThread = QUEUED_TILES_PER_THREAD,
): RenderPool {
  const threadCount = clamp(availableParallelism() - 1, 1, MAX_THREAD_COUNT);
  const pool = new Piscina<TileRequest, Uint8Array | null>({
    filename: new URL('tileWorker.js', import.meta.url).href,
    workerData: index,
    execArgv: [],
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Overlays wait outside the pool and leave one thread free, so that base map tiles pass them.
  const limitOverlays = pLimit(Math.max(1, threadCount - 1));

  function checkQueueSize(queuedCount: number, servingThreadCount: number): void {
    if (queuedCount >= servingThreadCount * queuedTilesPerThread) {
      throw new HttpError(503, 'unavailable', 'Too many terrain tiles are queued');
    }
  }

  return {
    async renderTile(request) {
      if (request.layer.name === 'shadow' || request.layer.name === 'slope') {
        checkQueueSize(limitOverlays.pendingCount, limitOverlays.concurrency);
        return limitOverlays(() => pool.run(request));
      }
      checkQueueSize(pool.queueSize, threadCount);
      return pool.run(request);
    },
    close: () => limitOverlays(() => pool.close()),
  };
}
