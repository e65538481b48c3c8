import { clampToRange } from '../math/clampToRange';
import { getSmoothingWeight } from '../math/lowPass';
import type { Offset } from './pathSample';

/** A recording starts with the jitter of a drift over 30 s, in error radii. */
const INITIAL_JITTER_RADII = 0.3;
const MIN_JITTER_M = 0.05;
/** The location filter infers no lower speed either. */
const MIN_SPEED_MPS = 0.3;
/** A measurement is limited to this multiple of the estimate, so that a corner adds little. */
const MAX_MEASUREMENT_FACTOR = 4;
const ESTIMATION_SEC = 20;
/** Over a shorter step, an imprecise timestamp would pass for jitter. */
const MIN_STEP_SEC = 0.5;
/** For drift, the mean change of the velocity is this multiple of its mean reversal. */
const CHANGE_PER_REVERSAL = 1.54;
/** The error that drift leaves in the mean product of successive velocities. */
const PRODUCT_ERROR_PER_SQUARED_JITTER = 0.1;

/**
 * Separates error from movement in successive fixes, of which the first is at the origin. `estimate`
 * changes in place. Its jitter is by how much an error makes the step of one second differ from the
 * one before. The next fix reverses such a change of the velocity, but continues one from a curve or
 * from braking. Its `minSpeedMps` comes from the product of successive velocities, to which drift
 * adds nothing on average, so it holds on legs of any length and at any reported accuracy.
 */
export function createJitterEstimator(errorRadiusM: number, startSec: number) {
  let lastPosition: Offset = { eastM: 0, northM: 0 };
  let lastTimeSec = startSec;
  let lastEastMps = 0;
  let lastNorthMps = 0;
  let lastEastChangeMps = 0;
  let lastNorthChangeMps = 0;
  let meanVelocityProduct = 0;
  const estimate = { jitterM: INITIAL_JITTER_RADII * errorRadiusM, minSpeedMps: MIN_SPEED_MPS };

  function addPosition(position: Offset, timeSec: number): void {
    const stepSec = timeSec - lastTimeSec;
    const eastM = position.eastM - lastPosition.eastM;
    const northM = position.northM - lastPosition.northM;
    // A repeated position is no measurement.
    if (stepSec < MIN_STEP_SEC || (eastM === 0 && northM === 0)) return;
    const eastMps = eastM / stepSec;
    const northMps = northM / stepSec;
    const eastChangeMps = eastMps - lastEastMps;
    const northChangeMps = northMps - lastNorthMps;
    const dotProduct = eastChangeMps * lastEastChangeMps + northChangeMps * lastNorthChangeMps;
    // Drift grows with the square root of the time, so this is the same at any interval.
    const measuredM = dotProduct < 0 ? CHANGE_PER_REVERSAL * Math.sqrt(-dotProduct * stepSec) : 0;
    const sampleM = clampToRange(
      measuredM,
      MIN_JITTER_M,
      MAX_MEASUREMENT_FACTOR * estimate.jitterM,
    );
    const weight = getSmoothingWeight(stepSec, ESTIMATION_SEC);
    const jitterM = (estimate.jitterM += (sampleM - estimate.jitterM) * weight);
    meanVelocityProduct +=
      (eastMps * lastEastMps + northMps * lastNorthMps - meanVelocityProduct) * weight;
    const squaredSpeed =
      meanVelocityProduct - (PRODUCT_ERROR_PER_SQUARED_JITTER * jitterM * jitterM) / stepSec;
    estimate.minSpeedMps =
      squaredSpeed > MIN_SPEED_MPS * MIN_SPEED_MPS ? Math.sqrt(squaredSpeed) : MIN_SPEED_MPS;
    lastPosition = position;
    lastTimeSec = timeSec;
    lastEastMps = eastMps;
    lastNorthMps = northMps;
    lastEastChangeMps = eastChangeMps;
    lastNorthChangeMps = northChangeMps;
  }

  return { estimate, addPosition };
}
