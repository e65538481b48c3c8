/** Returns the first item with the lowest finite value, or `null` if no value is finite. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | null {
  let minItem: Item | null = null;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
}
