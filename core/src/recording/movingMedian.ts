/**
 * Returns a function that adds a value and returns the median of the last `windowSec`. It keeps the
 * values in order, since a sort per call is slow on Hermes.
 */
export function createMovingMedian(windowSec: number) {
  const samples: { value: number; timeSec: number }[] = [];
  const sortedValues: number[] = [];

  return function updateMedian(value: number, timeSec: number): number {
    samples.push({ value, timeSec });
    while (timeSec - samples[0].timeSec > windowSec) {
      sortedValues.splice(sortedValues.indexOf(samples[0].value), 1);
      samples.shift();
    }
    let index = sortedValues.length;
    for (; index > 0 && sortedValues[index - 1] > value; index--)
      sortedValues[index] = sortedValues[index - 1];
    sortedValues[index] = value;
    return sortedValues[sortedValues.length >> 1];
  };
}
