/**
 * Returns a function that adds a value and returns the median of the last `windowSec`. It keeps the
 * samples sorted with plain loops, since `sort` and `splice` are slow on Hermes.
 */
export function createMovingMedian(windowSec: number) {
  const sortedSamples: { value: number; timeSec: number }[] = [];
  let sampleCount = 0;

  return function updateMedian(value: number, timeSec: number): number {
    let keptCount = 0;
    for (let index = 0; index < sampleCount; index++) {
      const sample = sortedSamples[index];
      if (timeSec - sample.timeSec <= windowSec) sortedSamples[keptCount++] = sample;
    }
    let index = keptCount;
    for (; index > 0 && sortedSamples[index - 1].value > value; index--)
      sortedSamples[index] = sortedSamples[index - 1];
    sortedSamples[index] = { value, timeSec };
    sampleCount = keptCount + 1;
    return sortedSamples[sampleCount >> 1].value;
  };
}
