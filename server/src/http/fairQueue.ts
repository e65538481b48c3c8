import { findMinimum } from '@forcella/core/math/findMinimum';
import { HttpError } from './httpError';
import type { Requester } from './requester';
import { createUsageTracker } from './usageTracker';

/** With its own running time, a job is answered or refused within the app's 10 s timeout. */
export const MAX_WAIT_MS = 6000;
/** After this wait, the job of a view goes first, however much time its lane has used. */
export const OVERDUE_WAIT_MS = 2000;
/** A phone has up to this many requests open. So few are no overload, however long they wait. */
export const REQUEST_COUNT_PER_PHONE = 25;
/** Several phones can share an address. */
export const MAX_WAITING_COUNT_PER_LANE = 10 * REQUEST_COUNT_PER_PHONE;
/** A view needs at most this many tiles of a layer. A client with more in a lane is downloading. */
export const TILE_COUNT_PER_VIEW = 8;

interface Job {
  clientId: string;
  /** A lane holds the jobs of one client and one layer. */
  laneId: string;
  queuedAtMs: number;
  startJob: (isDownload: boolean) => void;
}

/** Rejects with status 503 when overloaded, and with the signal's reason when abandoned. */
type FairQueue = <Result>(
  runJob: () => Promise<Result>,
  requester?: Partial<Requester>,
  layerName?: string,
) => Promise<Result>;

function createOverloadError(): HttpError {
  return new HttpError(503, 'unavailable', 'Too many requests are queued');
}

/**
 * Runs `concurrency` jobs at a time. Views go before downloads, and among each, the lane that has
 * lately used the least time goes first. Several downloads together leave one slot free for views.
 */
export function createFairQueue(concurrency: number): FairQueue {
  /** The waiting jobs, oldest first. */
  const lanes = new Map<string, Set<Job>>();
  const usage = createUsageTracker();
  let runningCount = 0;
  let runningDownloadCount = 0;
  let waitingCount = 0;

  function countRunningJob(laneId: string, isDownload: boolean, change: 1 | -1): void {
    runningCount += change;
    if (isDownload) runningDownloadCount += change;
    usage.countRunningJob(laneId, change);
  }

  function startJobs(): void {
    while (runningCount < concurrency) {
      const nowMs = performance.now();
      const downloaderIds = new Set<string>();
      const firstJobs = Array.from(lanes.values(), (lane) => {
        const [job] = lane;
        if (lane.size > TILE_COUNT_PER_VIEW) downloaderIds.add(job.clientId);
        return job;
      });
      const getUsageMs = ({ laneId }: Job) => usage.getUsageMs(laneId, nowMs);
      const viewJob = findMinimum(
        firstJobs.filter(({ clientId }) => !downloaderIds.has(clientId)),
        (job) =>
          nowMs - job.queuedAtMs > OVERDUE_WAIT_MS ? job.queuedAtMs - nowMs : getUsageMs(job),
      );
      const isSlotReserved =
        downloaderIds.size > 1 && runningDownloadCount >= Math.max(1, concurrency - 1);
      const job = viewJob ?? (isSlotReserved ? null : findMinimum(firstJobs, getUsageMs));
      if (!job) return;
      job.startJob(job !== viewJob);
    }
  }

  /** Resolves to whether the job counts as part of a download. */
  function waitForSlot(clientId: string, laneId: string, signal?: AbortSignal): Promise<boolean> {
    const lane = lanes.get(laneId) ?? new Set();
    if (lane.size >= MAX_WAITING_COUNT_PER_LANE) throw createOverloadError();
    return new Promise((resolve, reject) => {
      function dequeueJob(): void {
        clearTimeout(timeout);
        signal?.removeEventListener('abort', rejectJob);
        waitingCount--;
        lane.delete(job);
        if (lane.size === 0) lanes.delete(laneId);
      }
      function startJob(isDownload: boolean): void {
        dequeueJob();
        countRunningJob(laneId, isDownload, 1);
        resolve(isDownload);
      }
      function rejectJob(): void {
        dequeueJob();
        reject(signal?.aborted ? (signal.reason as Error) : createOverloadError());
      }
      const job = { clientId, laneId, queuedAtMs: performance.now(), startJob };
      const timeout = setTimeout(() => {
        if (waitingCount > REQUEST_COUNT_PER_PHONE) rejectJob();
      }, MAX_WAIT_MS);
      signal?.addEventListener('abort', rejectJob);
      waitingCount++;
      lanes.set(laneId, lane.add(job));
      startJobs();
    });
  }

  return async (runJob, { clientId = '', signal } = {}, layerName = '') => {
    signal?.throwIfAborted();
    const laneId = `${clientId} ${layerName}`;
    const isDownload = await waitForSlot(clientId, laneId, signal);
    try {
      return await runJob();
    } finally {
      countRunningJob(laneId, isDownload, -1);
      startJobs();
    }
  };
}
