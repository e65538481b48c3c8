import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createMemoryLimit } from './createMemoryLimit';

/** Resolves to the memory in use as each task starts. */
function listStartSizes(sizesMb) {
  const runLimited = createMemoryLimit(100);
  let usedMb = 0;
  return Promise.all(
    sizesMb.map((sizeMb) =>
      runLimited(sizeMb, () => setImmediate((usedMb += sizeMb)).finally(() => (usedMb -= sizeMb))),
    ),
  );
}

it('starts a task once it fits the budget', async () => {
  expect(await listStartSizes([60, 40, 50])).toEqual([60, 100, 90]);
});

it('runs a task that exceeds the budget alone', async () => {
  expect(await listStartSizes([10, 500, 10])).toEqual([10, 500, 10]);
});

it('frees the memory of a task that fails', async () => {
  const runLimited = createMemoryLimit(100);
  await expect(runLimited(100, () => Promise.reject(new Error('full')))).rejects.toThrow('full');
  expect(await runLimited(100, async () => 'finished')).toBe('finished');
});
