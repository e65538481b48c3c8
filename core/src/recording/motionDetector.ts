import { getDistanceM, interpolateCoordinate } from '../geometry/sphere';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';
import { getSmoothingWeight, smoothValue } from './lowPass';

/** Receivers that report a better accuracy drift no less. */
const MIN_ERROR_RADIUS_M = 5;
/** The sensor measures speed by Doppler shift, which does not drift with the position. */
const MIN_MEAN_SPEED_MPS = 0.2;
const MIN_FIX_SPEED_MPS = 0.1;
/** Below this speed, a sensor can alternate between the true value and 0. */
const MIN_RELIABLE_SPEED_MPS = 0.7;
const SPEED_TIME_CONSTANT_SEC = 4;
const SPREAD_TIME_CONSTANT_SEC = 38;
/** Drift alone gives a spread of about 0.6. A rest ends at a higher one than it starts at. */
const MIN_MOVING_SPREADS = { measured: 1.15, inferred: 1.15, resting: 1.45 };
/** Limits how far the center falls behind a walker, so that a rest is recognized within a minute. */
const MAX_SPREAD = 2.5;

export interface Motion {
  /**
   * Movement is `measured` by the sensor's speed, or `inferred` from the positions: some sensors
   * give no speed, and many give 0 at climbing pace.
   */
  kind: 'measured' | 'inferred' | 'resting';
  sensorSpeedMps: number;
  /** The mean of the recent fixes. */
  center: Coordinate;
  /** The recent fixes' mean distance from `center`, in multiples of their error radius. */
  spread: number;
}

export function getErrorRadiusM(fix: Fix): number {
  return Math.max(MIN_ERROR_RADIUS_M, fix.accuracyM);
}

export function createMotion({ lat, lon, speedMps }: Fix): Motion {
  return { kind: 'resting', sensorSpeedMps: speedMps ?? 0, center: { lat, lon }, spread: 0 };
}

export function advanceMotion(motion: Motion, fix: Fix, elapsedSec: number): Motion {
  const fixSpeedMps = fix.speedMps ?? 0;
  const sensorSpeedMps = smoothValue(
    motion.sensorSpeedMps,
    fixSpeedMps,
    elapsedSec,
    SPEED_TIME_CONSTANT_SEC,
  );
  // The reading and the earlier mean must agree, since single readings can spike.
  const isMeasured =
    fixSpeedMps >= MIN_FIX_SPEED_MPS && motion.sensorSpeedMps >= MIN_MEAN_SPEED_MPS;
  if (isMeasured && sensorSpeedMps >= MIN_RELIABLE_SPEED_MPS) {
    return { kind: 'measured', sensorSpeedMps, center: fix, spread: 0 };
  }
  const offset = getDistanceM(motion.center, fix) / getErrorRadiusM(fix);
  const weight = Math.max(
    getSmoothingWeight(elapsedSec, SPREAD_TIME_CONSTANT_SEC),
    1 - MAX_SPREAD / offset,
  );
  const center = interpolateCoordinate(motion.center, fix, weight);
  const deviation = offset * (1 - weight);
  const spread = smoothValue(motion.spread, deviation, elapsedSec, SPREAD_TIME_CONSTANT_SEC);
  const kindBySpread = spread >= MIN_MOVING_SPREADS[motion.kind] ? 'inferred' : 'resting';
  return { kind: isMeasured ? 'measured' : kindBySpread, sensorSpeedMps, center, spread };
}
