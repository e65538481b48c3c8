import { getBearingDeg, getDistanceM } from '../geometry/sphere';
import { smoothValue } from '../math/lowPass';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';
import { createRestDetector } from './dwell';

/** Positions give a speed and a course over a baseline that exceeds the jitter between fixes. */
const MIN_BASELINE_M = 12;
const BASELINE_PER_ACCURACY = 1.5;
/** A user who covers the baseline more slowly is standing, and may face any direction. */
const MIN_BASELINE_SPEED_MPS = 0.3;
/** A displacement that needs more acceleration is a position error. */
const MAX_ACCELERATION_MPS2 = 1.5;
/** The sensor's reading and its recent mean must both show movement, since readings can spike. */
const MIN_SENSOR_SPEED_MPS = 0.1;
const MIN_MEAN_SENSOR_SPEED_MPS = 0.2;
const SENSOR_SPEED_TIME_CONSTANT_SEC = 4;

export type Motion =
  | {
      /**
       * The speed is `measured` by the sensor from Doppler shift, which does not drift with the
       * position, or `inferred` from positions: some sensors give no speed, and many give 0 at
       * climbing pace. A halt is `inferred`, with a speed that falls to 0, until it becomes a rest.
       */
      kind: 'measured' | 'inferred';
      speedMps: number;
      /** Clockwise from north. From positions: the sensor's heading is unreliable on foot. */
      courseDeg: number | null;
    }
  /** `center` is the mean of the rest's fixes. It stands still while they drift. */
  | { kind: 'resting'; speedMps: 0; courseDeg: null; center: Coordinate };

export const UNKNOWN_MOTION: Motion = { kind: 'inferred', speedMps: 0, courseDeg: null };

interface Baseline {
  start: Coordinate;
  startedAtSec: number;
  /** Over the previous baseline. `null` before the first one is complete. */
  speedMps: number | null;
  courseDeg: number | null;
}

function updateBaseline(baseline: Baseline, fix: Fix, timeSec: number): Baseline {
  const minLengthM = Math.max(MIN_BASELINE_M, fix.accuracyM * BASELINE_PER_ACCURACY);
  const lengthM = getDistanceM(baseline.start, fix);
  const durationSec = timeSec - baseline.startedAtSec;
  if (Math.max(lengthM, minLengthM) / durationSec < MIN_BASELINE_SPEED_MPS) {
    return { start: fix, startedAtSec: timeSec, speedMps: 0, courseDeg: null };
  }
  const speedMps = lengthM / durationSec;
  const maxSpeedMps = (baseline.speedMps ?? Infinity) + MAX_ACCELERATION_MPS2 * durationSec;
  if (lengthM < minLengthM || speedMps > maxSpeedMps) return baseline;
  const courseDeg = getBearingDeg(baseline.start, fix);
  return { start: fix, startedAtSec: timeSec, speedMps, courseDeg };
}

/** The motion at a fix that has no predecessor. */
export function getInitialMotion({ speedMps }: Fix): Motion {
  return speedMps !== null && speedMps >= MIN_MEAN_SENSOR_SPEED_MPS
    ? { kind: 'measured', speedMps, courseDeg: null }
    : UNKNOWN_MOTION;
}

/** Returns a function that gives the motion at each fix after `first`. `timeSec` must increase. */
export function createMotionDetector(first: Fix, firstTimeSec: number) {
  const detectRest = createRestDetector(first);
  let lastTimeSec = firstTimeSec;
  let baseline: Baseline = {
    start: first,
    startedAtSec: firstTimeSec,
    speedMps: null,
    courseDeg: null,
  };
  let meanSensorSpeedMps = first.speedMps ?? 0;

  return function detectMotion(fix: Fix, timeSec: number): Motion {
    const stepSec = timeSec - lastTimeSec;
    lastTimeSec = timeSec;
    const sensorSpeedMps = fix.speedMps ?? 0;
    const isSpeedMeasured =
      sensorSpeedMps >= MIN_SENSOR_SPEED_MPS && meanSensorSpeedMps >= MIN_MEAN_SENSOR_SPEED_MPS;
    meanSensorSpeedMps = smoothValue(
      meanSensorSpeedMps,
      sensorSpeedMps,
      stepSec,
      SENSOR_SPEED_TIME_CONSTANT_SEC,
    );
    baseline = updateBaseline(baseline, fix, timeSec);

    const center = detectRest(fix, stepSec);
    if (center) return { kind: 'resting', speedMps: 0, courseDeg: null, center };
    return isSpeedMeasured
      ? { kind: 'measured', speedMps: meanSensorSpeedMps, courseDeg: baseline.courseDeg }
      : { kind: 'inferred', speedMps: baseline.speedMps ?? 0, courseDeg: baseline.courseDeg };
  };
}
