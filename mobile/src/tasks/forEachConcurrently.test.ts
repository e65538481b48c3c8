import { flushPromises } from '@forcella/test/builders/stores';
import { forEachConcurrently } from './forEachConcurrently';

const ITEMS = Array.from({ length: 600 }, (_, index) => index);

it('processes every item in order, and no more than `concurrency` at a time', async () => {
  const startedItems = [];
  let finishedCount = 0;
  let maxRunningCount = 0;
  await forEachConcurrently(ITEMS, 3, async (item) => {
    maxRunningCount = Math.max(maxRunningCount, startedItems.push(item) - finishedCount);
    await flushPromises();
    finishedCount++;
  });
  expect([startedItems, maxRunningCount]).toEqual([ITEMS, 3]);
});

it('finishes the running calls and starts no other after a rejection', async () => {
  const finishedItems = [];
  const processing = forEachConcurrently(ITEMS, 3, async (item) => {
    if (item === 2) throw new Error('failed');
    await flushPromises();
    finishedItems.push(item);
  });
  await expect(processing).rejects.toThrow('failed');
  expect(finishedItems).toEqual([0, 1]);
});
