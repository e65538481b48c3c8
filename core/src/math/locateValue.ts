import { clampToRange } from './clampToRange';

/** Finds the two neighbours of `value` in the non-empty, ascending `values` by binary search. */
export function locateValue(values: ArrayLike<number>, value: number) {
  let fromIndex = 0;
  let toIndex = values.length - 1;
  while (toIndex - fromIndex > 1) {
    const middleIndex = (fromIndex + toIndex) >> 1;
    if (values[middleIndex] <= value) fromIndex = middleIndex;
    else toIndex = middleIndex;
  }
  const span = values[toIndex] - values[fromIndex];
  const fraction = span > 0 ? clampToRange((value - values[fromIndex]) / span, 0, 1) : 1;
  return { fromIndex, toIndex, fraction };
}
