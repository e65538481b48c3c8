/** Returns the weight of a new sample in a first-order low-pass filter, from 0 to 1. */
export function getSmoothingWeight(elapsedSec: number, timeConstantSec: number): number {
  return elapsedSec / (elapsedSec + timeConstantSec);
}

export function smoothValue(
  mean: number,
  sample: number,
  elapsedSec: number,
  timeConstantSec: number,
): number {
  return mean + (sample - mean) * getSmoothingWeight(elapsedSec, timeConstantSec);
}
