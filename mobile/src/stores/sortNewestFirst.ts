/** Sorts in place. The id breaks ties, so the order is the same after every launch. */
export function sortNewestFirst<Item extends { id: string; createdAtMs: number }>(
  items: Item[],
): Item[] {
  return items.sort(
    (first, second) => second.createdAtMs - first.createdAtMs || (first.id < second.id ? 1 : -1),
  );
}
