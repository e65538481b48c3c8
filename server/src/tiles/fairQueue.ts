import { LRUCache } from 'lru-cache';
import { HttpError } from '../http/httpError';
import type { Requester } from './tileSource';

/** With the time to render, a tile is answered or refused within the app's 10 s timeout. */
export const MAX_WAIT_MS = 6000;
/** A phone has up to this many requests open. So few are no overload, however long they wait. */
export const REQUEST_COUNT_PER_PHONE = 25;
/** Several phones can share an address. */
export const MAX_WAITING_COUNT_PER_CLIENT = 10 * REQUEST_COUNT_PER_PHONE;
const USAGE_HALF_LIFE_MS = 1000;
const MAX_TRACKED_CLIENT_COUNT = 10_000;

interface Usage {
  /** The time that the client's jobs have run, as of `updatedAtMs`. */
  durationMs: number;
  updatedAtMs: number;
  runningCount: number;
}

/** Rejects with status 503 when overloaded, and with the signal's reason when abandoned. */
export type FairQueue = <Result>(
  job: () => Promise<Result>,
  requester?: Partial<Requester>,
) => Promise<Result>;

function createOverloadError(): HttpError {
  return new HttpError(503, 'unavailable', 'Too many tiles are queued');
}

/** Runs `concurrency` jobs at a time. The client that has lately used the least time goes first. */
export function createFairQueue(concurrency: number): FairQueue {
  /** The functions that start each client's waiting jobs, oldest first. */
  const waitingJobs = new Map<string, Set<() => void>>();
  const usages = new LRUCache<string, Usage>({ max: MAX_TRACKED_CLIENT_COUNT });
  let runningCount = 0;
  let waitingCount = 0;

  function updateUsage(clientId: string, nowMs: number): Usage {
    const usage = usages.get(clientId) ?? { durationMs: 0, updatedAtMs: nowMs, runningCount: 0 };
    const elapsedMs = nowMs - usage.updatedAtMs;
    usage.durationMs *= 0.5 ** (elapsedMs / USAGE_HALF_LIFE_MS);
    usage.durationMs += usage.runningCount * elapsedMs;
    usage.updatedAtMs = nowMs;
    usages.set(clientId, usage);
    return usage;
  }

  function countRunningJob(clientId: string, change: 1 | -1): void {
    runningCount += change;
    updateUsage(clientId, performance.now()).runningCount += change;
  }

  function startNextJob(): void {
    const nowMs = performance.now();
    let next: { durationMs: number; start: () => void } | undefined;
    for (const [clientId, [startJob]] of waitingJobs) {
      const { durationMs } = updateUsage(clientId, nowMs);
      if (!next || durationMs < next.durationMs) next = { durationMs, start: startJob };
    }
    next?.start();
  }

  function waitForSlot(clientId: string, signal?: AbortSignal): Promise<void> {
    const jobs = waitingJobs.get(clientId) ?? new Set();
    if (jobs.size >= MAX_WAITING_COUNT_PER_CLIENT) throw createOverloadError();
    return new Promise((resolve, reject) => {
      function dequeueJob(): void {
        clearTimeout(timeout);
        signal?.removeEventListener('abort', rejectJob);
        waitingCount--;
        jobs.delete(startJob);
        if (jobs.size === 0) waitingJobs.delete(clientId);
      }
      function startJob(): void {
        dequeueJob();
        countRunningJob(clientId, 1);
        resolve();
      }
      function rejectJob(): void {
        dequeueJob();
        reject(signal?.aborted ? (signal.reason as Error) : createOverloadError());
      }
      const timeout = setTimeout(() => {
        if (waitingCount > REQUEST_COUNT_PER_PHONE) rejectJob();
      }, MAX_WAIT_MS);
      signal?.addEventListener('abort', rejectJob);
      waitingCount++;
      waitingJobs.set(clientId, jobs.add(startJob));
    });
  }

  return async (job, { clientId = '', signal } = {}) => {
    signal?.throwIfAborted();
    if (runningCount < concurrency) countRunningJob(clientId, 1);
    else await waitForSlot(clientId, signal);
    try {
      return await job();
    } finally {
      countRunningJob(clientId, -1);
      startNextJob();
    }
  };
}
