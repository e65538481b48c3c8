/** Calls `processItem` for every item, `concurrency` at a time. A rejection starts no further call. */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  let nextIndex = 0;
  async function processItems(): Promise<void> {
    try {
      while (nextIndex < items.length) await processItem(items[nextIndex++]);
    } finally {
      nextIndex = items.length;
    }
  }
  await Promise.all(Array.from({ length: concurrency }, processItems));
}
