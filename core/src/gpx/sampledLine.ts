import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate, Track } from '../model/track';
import type { Change } from './jumps';
import { getStepQuantile, sampleSteps, type TrackStep } from './trackSteps';

/** Nobody draws a line with a median step as short as this. */
const MAX_UNEVEN_STEP_M = 8;
/** Nine in ten of a receiver's steps are below `maxStepM`, and within a factor of the median. */
const EVEN_STEPS = { maxStepM: 60, noiseM: 2, stepFactor: 2 };

/** An unbroken part of a track, with how it was sampled. */
export interface SampledLine {
  line: Track;
  hasTimes: boolean;
  median: TrackStep;
  /** False for a planned, simplified or sparse line, in which a long step is no sign of a fault. */
  isDenseRecording: boolean;
}

export const isSamePosition = (first: Coordinate, second: Coordinate | undefined) =>
  first.lat === second?.lat && first.lon === second.lon;

/** Returns the metres east and north. */
export function getChange(from: Coordinate, to: Coordinate): Change {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const latCosine = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  return { x: eastDeg * latCosine * METERS_PER_DEGREE, y: (to.lat - from.lat) * METERS_PER_DEGREE };
}

export function measureSampling(line: Track, hasTimes: boolean): SampledLine {
  const steps = sampleSteps(line);
  const median = getStepQuantile(steps, 0.5);
  const { maxStepM, noiseM, stepFactor } = EVEN_STEPS;
  const isDenseRecording =
    median.distanceM < MAX_UNEVEN_STEP_M ||
    getStepQuantile(steps, 0.9).distanceM <
      Math.min(maxStepM, noiseM + stepFactor * median.distanceM);
  return { line, hasTimes, median, isDenseRecording };
}
