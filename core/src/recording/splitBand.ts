import type { TimedVector } from './localCovariance';
import type { Offset } from './pathSample';

export interface TrendSample extends Offset {
  timeSec: number;
  /** The length of a band vector of 1. */
  unitM: number;
  /** The weight of the next sample in the back substitution. 0 at both ends. */
  nextFactor: number;
}

/**
 * Smooths `trend` in place, and returns what that removes. The filter has no delay, and keeps both
 * ends and every movement at constant velocity, for samples at any intervals. It solves
 * `result − timeConstantSec² · result'' = trend` with the Thomas algorithm.
 */
export function splitBand(trend: readonly TrendSample[], timeConstantSec: number): TimedVector[] {
  const band = trend.map(({ eastM, northM, timeSec }) => ({ x: eastM, y: northM, timeSec }));
  const lastIndex = trend.length - 1;
  for (let index = 1, previous = trend[0]; index < lastIndex; index++) {
    const sample = trend[index];
    const beforeSec = sample.timeSec - previous.timeSec;
    const afterSec = trend[index + 1].timeSec - sample.timeSec;
    const stiffnessSec = (2 * timeConstantSec * timeConstantSec) / (beforeSec + afterSec);
    const previousWeight = stiffnessSec / beforeSec;
    const nextWeight = stiffnessSec / afterSec;
    const pivot = 1 + nextWeight + previousWeight * (1 - previous.nextFactor);
    sample.nextFactor = nextWeight / pivot;
    sample.eastM = (sample.eastM + previousWeight * previous.eastM) / pivot;
    sample.northM = (sample.northM + previousWeight * previous.northM) / pivot;
    previous = sample;
  }
  for (let index = lastIndex, next = trend[lastIndex]; index >= 0; index--) {
    const sample = trend[index];
    const vector = band[index];
    sample.eastM += sample.nextFactor * next.eastM;
    sample.northM += sample.nextFactor * next.northM;
    vector.x = (vector.x - sample.eastM) / sample.unitM;
    vector.y = (vector.y - sample.northM) / sample.unitM;
    next = sample;
  }
  return band;
}
