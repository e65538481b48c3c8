import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  createFairQueue,
  MAX_WAIT_MS,
  MAX_WAITING_COUNT_PER_LANE,
  OVERDUE_WAIT_MS,
  REQUEST_COUNT_PER_PHONE,
  TILE_COUNT_PER_VIEW,
} from './fairQueue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createQueue(concurrency = 1) {
  const enqueue = createFairQueue(concurrency);
  const startedClientIds = [];
  /** Each promise resolves to its job's error, if any. */
  const addJobs = (clientId, length, { durationMs = 10, signal } = {}) =>
    Array.from({ length }, () =>
      enqueue(
        () => {
          startedClientIds.push(clientId);
          return new Promise((resolve) => setTimeout(resolve, durationMs));
        },
        { clientId, signal },
      ).catch((error) => error),
    );
  return { enqueue, addJobs, getOrder: () => startedClientIds.join('') };
}

it("starts a new client's job before the backlog of the others", async () => {
  const { addJobs, getOrder } = createQueue();
  addJobs('a', 3);
  addJobs('b', 3);
  await vi.advanceTimersByTimeAsync(15);
  addJobs('c', 1);
  await vi.runAllTimersAsync();
  expect(getOrder()).toBe('abcabab');
});

it('shares time, not the number of jobs', async () => {
  const { addJobs, getOrder } = createQueue();
  addJobs('a', 2, { durationMs: 100 });
  addJobs('b', 5);
  await vi.runAllTimersAsync();
  expect(getOrder()).toBe('abbbbba');
});

it("starts a map's job at once while several clients download", async () => {
  const { addJobs, getOrder } = createQueue(2);
  addJobs('a', 3 * TILE_COUNT_PER_VIEW);
  addJobs('b', 3 * TILE_COUNT_PER_VIEW);
  await vi.advanceTimersByTimeAsync(15);
  addJobs('c', 1);
  await vi.advanceTimersByTimeAsync(1);
  expect(getOrder()).toBe('aabc');
});

it('gives every slot to a single download', async () => {
  const { addJobs, getOrder } = createQueue(2);
  addJobs('a', 3 * TILE_COUNT_PER_VIEW);
  await vi.advanceTimersByTimeAsync(15);
  expect(getOrder()).toBe('aaaa');
});

it('starts an overdue job before those of clients that have used less time', async () => {
  const { addJobs, getOrder } = createQueue();
  addJobs('a', 2, { durationMs: OVERDUE_WAIT_MS + 100 });
  await vi.advanceTimersByTimeAsync(OVERDUE_WAIT_MS);
  addJobs('b', 1);
  await vi.runAllTimersAsync();
  expect(getOrder()).toBe('aab');
});

it('never starts a job that was abandoned while it waited', async () => {
  const { addJobs, getOrder } = createQueue();
  const controller = new AbortController();
  addJobs('a', 3, controller);
  addJobs('b', 1);
  controller.abort();
  await vi.runAllTimersAsync();
  expect(getOrder()).toBe('ab');
});

it.each([
  ['refuses a job with status 503 when it has waited too long in a crowd', 2, 503],
  ["lets a single phone's jobs wait for a slow start", 1, undefined],
])('%s', async (_title, phoneCount, expectedStatus) => {
  const { addJobs } = createQueue();
  addJobs('a', 1, { durationMs: 2 * MAX_WAIT_MS });
  const [job] = addJobs('b', phoneCount * REQUEST_COUNT_PER_PHONE);
  await vi.runAllTimersAsync();
  expect((await job)?.status).toBe(expectedStatus);
});

it('refuses only the client whose backlog is full', async () => {
  const { addJobs } = createQueue();
  const jobs = [...addJobs('a', MAX_WAITING_COUNT_PER_LANE + 2), ...addJobs('b', 1)];
  await vi.runAllTimersAsync();
  expect(await Promise.all(jobs.slice(-3))).toMatchObject([undefined, { status: 503 }, undefined]);
});

it('continues after a job has failed', async () => {
  const { enqueue } = createQueue();
  await expect(enqueue(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await enqueue(async () => 'tile')).toBe('tile');
});
