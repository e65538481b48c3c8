import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  createFairQueue,
  MAX_WAIT_MS,
  MAX_WAITING_COUNT_PER_CLIENT,
  REQUEST_COUNT_PER_PHONE,
} from './fairQueue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createQueue() {
  const enqueue = createFairQueue(1);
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
  const jobs = [...addJobs('a', MAX_WAITING_COUNT_PER_CLIENT + 2), ...addJobs('b', 1)];
  await vi.runAllTimersAsync();
  expect(await Promise.all(jobs.slice(-3))).toMatchObject([undefined, { status: 503 }, undefined]);
});

it('continues after a job has failed', async () => {
  const { enqueue } = createQueue();
  await expect(enqueue(() => Promise.reject(new Error('down')))).rejects.toThrow('down');
  expect(await enqueue(async () => 'tile')).toBe('tile');
});
