import { getBearingDeg, getDistanceM } from '../geometry/sphere';
import type { Fix } from '../model/fix';
import type { Coordinate } from '../model/track';
import { createDwell, updateDwell, type Dwell } from './dwell';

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

interface Baseline {
  start: Coordinate;
  startedAtSec: number;
  /** Over the previous baseline. `null` before the first one is complete. */
  speedMps: number | null;
  courseDeg: number | null;
}

export interface MotionDetector {
  timeSec: number;
  baseline: Baseline;
  dwell: Dwell;
  meanSensorSpeedMps: number;
  isSpeedMeasured: boolean;
}

export function createMotionDetector(fix: Fix, timeSec: number): MotionDetector {
  const sensorSpeedMps = fix.speedMps ?? 0;
  return {
    timeSec,
    baseline: { start: fix, startedAtSec: timeSec, speedMps: null, courseDeg: null },
    dwell: createDwell(fix),
    meanSensorSpeedMps: sensorSpeedMps,
    isSpeedMeasured: sensorSpeedMps >= MIN_MEAN_SENSOR_SPEED_MPS,
  };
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

/** `timeSec` must be later than that of the previous call. */
export function updateMotionDetector(
  detector: MotionDetector,
  fix: Fix,
  timeSec: number,
): MotionDetector {
  const stepSec = timeSec - detector.timeSec;
  const sensorSpeedMps = fix.speedMps ?? 0;
  const meanSpeedMps = detector.meanSensorSpeedMps;
  const weight = stepSec / (stepSec + SENSOR_SPEED_TIME_CONSTANT_SEC);
  return {
    timeSec,
    baseline: updateBaseline(detector.baseline, fix, timeSec),
    dwell: updateDwell(detector.dwell, fix, stepSec),
    meanSensorSpeedMps: meanSpeedMps + (sensorSpeedMps - meanSpeedMps) * weight,
    isSpeedMeasured:
      sensorSpeedMps >= MIN_SENSOR_SPEED_MPS && meanSpeedMps >= MIN_MEAN_SENSOR_SPEED_MPS,
  };
}

export function getMotion(detector: MotionDetector): Motion {
  const { dwell, baseline } = detector;
  if (dwell.isRest) return { kind: 'resting', speedMps: 0, courseDeg: null, center: dwell.center };
  return detector.isSpeedMeasured
    ? { kind: 'measured', speedMps: detector.meanSensorSpeedMps, courseDeg: baseline.courseDeg }
    : { kind: 'inferred', speedMps: baseline.speedMps ?? 0, courseDeg: baseline.courseDeg };
}
