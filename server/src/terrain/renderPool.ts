import { availableParallelism } from 'node:os';
import { clampToRange } from '@forcella/core/math/clampToRange';
import { Piscina } from 'piscina';
import type { ElevationIndex } from '../elevation/elevationIndex';
import { createFairQueue } from '../http/fairQueue';
import type { Requester } from '../http/requester';
import type { RenderRequest } from './tileRenderer';

/** Each thread has its own caches, of up to 160 MB. */
const MAX_THREAD_COUNT = 4;
/** A thread's caches end with it. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

interface RenderPool {
  /** Rejects as a `FairQueue` does. */
  renderTile: (request: RenderRequest, requester?: Requester) => Promise<Uint8Array | null>;
  /** Waits for the running tiles, then ends the threads. */
  close: () => Promise<void>;
}

/** Renders in worker threads, and leaves one core to the event loop. */
export function createRenderPool(index: ElevationIndex): RenderPool {
  const threadCount = clampToRange(availableParallelism() - 1, 1, MAX_THREAD_COUNT);
  const pool = new Piscina<RenderRequest, Uint8Array | null>({
    filename: new URL('tileWorker.js', import.meta.url).href,
    workerData: index,
    execArgv: [],
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // One from each queue, so that a tile that leaves its queue goes straight to a thread.
    concurrentTasksPerWorker: 2,
  });
  // Sliders can ask for any number of tiles, so shadows leave one thread to the other layers.
  const enqueueShadow = createFairQueue(Math.max(1, threadCount - 1));
  const enqueueOtherLayer = createFairQueue(threadCount);

  return {
    renderTile(request, requester) {
      const { name } = request.layer;
      const enqueue = name === 'shadow' ? enqueueShadow : enqueueOtherLayer;
      return enqueue(() => pool.run(request), requester, name);
    },
    close: () => pool.close(),
  };
}
