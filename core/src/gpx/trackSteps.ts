import { getDistanceM } from '../geometry/sphere';
import type { Track, TrackPoint } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';

const POINTS_PER_SLICE = 500;
const MAX_SAMPLE_COUNT = 300;
const LOCAL_RADIUS_STEP_COUNT = 5;

/** The move from one point of a track to another. */
export interface TrackStep {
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

export const measureStepTo = (track: Track, index: number) =>
  measureStep(track[index - 1], track[index]);

/** Measures the step to `index` from the nearer of the two points before it, to skip an outlier. */
export function measureShorterStep(track: Track, index: number): TrackStep {
  const step = measureStepTo(track, index);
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

export function getStepQuantile(steps: readonly TrackStep[], fraction: number): TrackStep {
  const getValue = (key: keyof TrackStep) =>
    getQuantile(
      steps.map((step) => step[key]),
      fraction,
    );
  return {
    distanceM: getValue('distanceM'),
    intervalSec: getValue('intervalSec'),
    speedMps: getValue('speedMps'),
  };
}

export const sampleSteps = (track: Track) =>
  sampleIndexes(track).map((index) => measureStepTo(track, index));

/** The returned function gives the shorter of the median steps around two indexes. */
export function createLocalStepGetter(line: Track, skipsOutliers: boolean) {
  const steps = new Array<TrackStep | undefined>(line.length);
  const medianSteps = new Array<TrackStep | undefined>(line.length);
  function measureMedianStep(centerIndex: number): TrackStep {
    const localSteps: TrackStep[] = [];
    const lastIndex = Math.min(line.length - 1, centerIndex + LOCAL_RADIUS_STEP_COUNT);
    for (let index = lastIndex; index > Math.max(0, centerIndex - LOCAL_RADIUS_STEP_COUNT); index--)
      localSteps.push((steps[index] ??= measureLocalStep(line, index)));
    return getStepQuantile(localSteps, 0.5);
  }
  const measureLocalStep = skipsOutliers ? measureShorterStep : measureStepTo;
  return (fromIndex: number, toIndex: number) => {
    const fromStep = (medianSteps[fromIndex] ??= measureMedianStep(fromIndex));
    const toStep = (medianSteps[toIndex] ??= measureMedianStep(toIndex));
    return fromStep.distanceM < toStep.distanceM ? fromStep : toStep;
  };
}

export function* visitPoints<Point>(
  points: readonly Point[],
  visitPoint: (point: Point, index: number) => void,
): SlicedTask<void> {
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_SLICE === 0) yield index / points.length;
    visitPoint(points[index], index);
  }
}
