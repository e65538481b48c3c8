import { clampToRange } from '../math/clampToRange';
import { smoothValue } from './lowPass';
import type { Offset } from './pathSample';

/** A recording starts with the jitter of a drift over 30 s, in error radii. */
const INITIAL_JITTER_RADII = 0.3;
const MIN_JITTER_M = 0.05;
/** A measurement is limited to this multiple of the estimate, so that a corner adds little. */
const MAX_MEASUREMENT_FACTOR = 4;
const ESTIMATION_SEC = 20;
/** Over a shorter step, an imprecise timestamp would pass for jitter. */
const MIN_STEP_SEC = 0.5;
/** For drift, the mean change of the velocity is this multiple of its mean reversal. */
const CHANGE_PER_REVERSAL = 1.54;

/**
 * Returns a function that adds the position of a fix and returns the jitter: by how much an error
 * makes the step of one second differ from the one before. The next fix reverses such a change of
 * the velocity, but continues one from a curve or from braking. The first fix is at the origin.
 */
export function createJitterEstimator(errorRadiusM: number, startSec: number) {
  let lastPosition: Offset = { eastM: 0, northM: 0 };
  let lastTimeSec = startSec;
  let lastEastMps = 0;
  let lastNorthMps = 0;
  let lastEastChangeMps = 0;
  let lastNorthChangeMps = 0;
  let jitterM = INITIAL_JITTER_RADII * errorRadiusM;

  return function updateJitter(position: Offset, timeSec: number): number {
    const stepSec = timeSec - lastTimeSec;
    const eastM = position.eastM - lastPosition.eastM;
    const northM = position.northM - lastPosition.northM;
    // A repeated position is no measurement.
    if (stepSec < MIN_STEP_SEC || (eastM === 0 && northM === 0)) return jitterM;
    const eastChangeMps = eastM / stepSec - lastEastMps;
    const northChangeMps = northM / stepSec - lastNorthMps;
    const dotProduct = eastChangeMps * lastEastChangeMps + northChangeMps * lastNorthChangeMps;
    // Drift grows with the square root of the time, so this is the same at any interval.
    const measuredM = dotProduct < 0 ? CHANGE_PER_REVERSAL * Math.sqrt(-dotProduct * stepSec) : 0;
    const sampleM = clampToRange(measuredM, MIN_JITTER_M, MAX_MEASUREMENT_FACTOR * jitterM);
    lastPosition = position;
    lastTimeSec = timeSec;
    lastEastMps += eastChangeMps;
    lastNorthMps += northChangeMps;
    lastEastChangeMps = eastChangeMps;
    lastNorthChangeMps = northChangeMps;
    return (jitterM = smoothValue(jitterM, sampleM, stepSec, ESTIMATION_SEC));
  };
}
