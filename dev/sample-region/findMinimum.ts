/** Returns the first of `items` with the lowest score. */
export function findMinimum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.reduce((best, score, index) => (score < scores[best] ? index : best), 0)];
}
