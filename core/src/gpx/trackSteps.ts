import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';

const MAX_SAMPLE_COUNT = 300;

/** The move from one point of a track to another. */
interface TrackStep {
  distanceM: number;
  /** NaN when a time is missing or both are equal, like `speedMps`. */
  intervalSec: number;
  speedMps: number;
}

/** Returns NaN when a time is missing or both are equal. */
export function getIntervalSec(from: TrackPoint, to: TrackPoint): number {
  return Math.abs((to.timestampMs ?? NaN) - (from.timestampMs ?? NaN)) / 1000 || NaN;
}

export function measureStep(from: TrackPoint, to: TrackPoint): TrackStep {
  const distanceM = getDistanceM(from, to);
  const intervalSec = getIntervalSec(from, to);
  return { distanceM, intervalSec, speedMps: distanceM / intervalSec };
}

/** Measures the step to `index` from the nearer of the two points before it, to skip an outlier. */
export function measureShorterStep(track: Track, index: number): TrackStep {
  const step = measureStep(track[index - 1], track[index]);
  const doubleStep = measureStep(track[Math.max(0, index - 2)], track[index]);
  return doubleStep.distanceM < step.distanceM ? doubleStep : step;
}

/** Returns evenly spread indexes of items that have a predecessor. */
export function sampleIndexes(items: readonly unknown[]): number[] {
  const stepCount = Math.max(0, items.length - 1);
  const length = Math.min(MAX_SAMPLE_COUNT, stepCount);
  return Array.from({ length }, (_, index) => 1 + Math.floor((index * stepCount) / length));
}

/** Ignores NaN, and returns NaN when no other value is left. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = values
    .filter((value) => !Number.isNaN(value))
    .sort((first, second) => first - second);
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)] ?? NaN;
}

export const getLowerMedian = (values: readonly number[]) => getQuantile(values, 0.5);
