interface Sample {
  value: number;
  timeSec: number;
  /** The sample with the next larger value. */
  next: Sample | null;
}

/**
 * Returns a function that adds a value and returns the median of the last `windowSec`, or the larger
 * of two middle values. The samples form a sorted linked list, since arrays are slow on Hermes.
 */
export function createMovingMedian(windowSec: number) {
  const head: Sample = { value: -Infinity, timeSec: Infinity, next: null };

  return function updateMedian(value: number, timeSec: number): number {
    let sampleCount = 1;
    let predecessor = head;
    let lastKept = head;
    for (let sample = head.next; sample; sample = sample.next) {
      if (timeSec - sample.timeSec > windowSec) {
        lastKept.next = sample.next;
      } else {
        sampleCount++;
        lastKept = sample;
        if (sample.value <= value) predecessor = sample;
      }
    }
    predecessor.next = { value, timeSec, next: predecessor.next };

    let median = head;
    for (let index = 0; index <= sampleCount >> 1 && median.next; index++) median = median.next;
    return median.value;
  };
}
