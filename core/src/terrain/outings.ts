import type { SlicedTask } from '../tasks/slicedTask';
import { TIME_STEP_MS } from './daySteps';
import type { IlluminatedSegment } from './routeIllumination';

/** The whole route at its estimated pace, from one start time. Fractions are of its duration. */
export interface Outing {
  startMs: number;
  endMs: number;
  sunlitFraction: number;
  unknownFraction: number;
}

function simulateOuting(
  segments: readonly IlluminatedSegment[],
  startIndex: number,
  startMs: number,
): Outing {
  const durationsSec = { sunlit: 0, shadow: 0, unknown: 0 };
  const stepsPerSec = 1000 / TIME_STEP_MS;
  let elapsedSec = 0;
  for (const { durationSec, illuminations } of segments) {
    const stepIndex = startIndex + Math.round((elapsedSec + durationSec / 2) * stepsPerSec);
    // Past midnight, the next day's light is taken to be the same.
    durationsSec[illuminations[stepIndex % illuminations.length]] += durationSec;
    elapsedSec += durationSec;
  }
  return {
    startMs,
    endMs: startMs + elapsedSec * 1000,
    sunlitFraction: durationsSec.sunlit / elapsedSec,
    unknownFraction: durationsSec.unknown / elapsedSec,
  };
}

/** Returns one outing for each of `dayStepsMs`, or none for a route of no length. */
export function* simulateOutings(
  segments: readonly IlluminatedSegment[],
  dayStepsMs: readonly number[],
): SlicedTask<Outing[]> {
  const outings: Outing[] = [];
  if (segments.length === 0) return outings;
  for (const startMs of dayStepsMs) {
    outings.push(simulateOuting(segments, outings.length, startMs));
    yield outings.length / dayStepsMs.length;
  }
  return outings;
}
