/** `max` wins where it is below `min`. Comparisons are faster on Hermes than `Math.min` and `Math.max`. */
export function clampToRange(value: number, min: number, max: number): number {
  const raisedValue = value <= min ? min : value;
  return raisedValue > max ? max : raisedValue;
}
