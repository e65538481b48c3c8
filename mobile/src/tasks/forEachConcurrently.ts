import pLimit from 'p-limit';

/**
 * Items are queued in batches of 256, since queueing 20,000 at once blocks the JavaScript thread.
 */
const MAX_QUEUED_COUNT = 256;

/**
 * Calls `processItem` for every item, `concurrency` at a time. After a rejection it starts no
 * further call, and rejects once the running calls have settled.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(concurrency);
  const errors: unknown[] = [];
  for (let start = 0; start < items.length; start += MAX_QUEUED_COUNT) {
    await limit.map(items.slice(start, start + MAX_QUEUED_COUNT), async (item) => {
      if (errors.length === 0) await processItem(item).catch((error) => errors.push(error));
    });
    if (errors.length > 0) throw errors[0];
  }
}
