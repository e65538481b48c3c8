import { clampToRange } from '../math/clampToRange';
import { smoothValue } from './lowPass';
import type { Offset } from './pathSample';

/** A recording starts with the jitter of a drift over 30 s, in error radii. */
const INITIAL_JITTER_RADII = 0.3;
const MIN_JITTER_M = 0.05;
/** A measurement is limited to this multiple of the estimate, so that a corner adds little. */
const MAX_MEASUREMENT_FACTOR = 4;
const ESTIMATION_SEC = 20;

/**
 * Returns a function that adds the position of a fix and returns the jitter: by how much the step
 * of one second differs from the one before. The first fix is at the origin.
 */
export function createJitterEstimator(errorRadiusM: number) {
  let lastPosition: Offset = { eastM: 0, northM: 0 };
  let lastEastMps = 0;
  let lastNorthMps = 0;
  let jitterM = INITIAL_JITTER_RADII * errorRadiusM;

  return function updateJitter(position: Offset, stepSec: number): number {
    const eastChangeMps = (position.eastM - lastPosition.eastM) / stepSec - lastEastMps;
    const northChangeMps = (position.northM - lastPosition.northM) / stepSec - lastNorthMps;
    const changeMps = Math.sqrt(eastChangeMps * eastChangeMps + northChangeMps * northChangeMps);
    // Drift grows with the square root of the time, so this is the same at any interval.
    const measuredM = changeMps * Math.sqrt(stepSec);
    const sampleM = clampToRange(measuredM, MIN_JITTER_M, MAX_MEASUREMENT_FACTOR * jitterM);
    lastPosition = position;
    lastEastMps += eastChangeMps;
    lastNorthMps += northChangeMps;
    return (jitterM = smoothValue(jitterM, sampleM, stepSec, ESTIMATION_SEC));
  };
}
