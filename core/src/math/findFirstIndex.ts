/**
 * Returns the index of the first item that satisfies `isPast`, or the list's length, by binary
 * search. Every later item must satisfy it too.
 */
export function findFirstIndex<Item>(
  items: ArrayLike<Item>,
  isPast: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (isPast(items[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
