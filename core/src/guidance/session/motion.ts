import { z } from 'zod';
import { getTurnAngleDeg } from '../../geometry/angles';
import { coordinateSchema } from '../../geometry/schemas';
import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { Direction } from '../announcements/announcement';

/** Speed and course are measured over a baseline that exceeds the jitter between fixes. */
const MIN_BASELINE_M = 12;
const BASELINE_PER_ACCURACY = 1.5;
/** A displacement that needs more acceleration is a position error. */
const MAX_ACCELERATION_MPS2 = 1.5;
/** A user who takes longer for the baseline is standing, and may face any direction. */
const MAX_COURSE_AGE_SEC = 40;

export const motionSchema = z.object({
  speedMps: z.number(),
  /** Direction of travel, clockwise from north. */
  courseDeg: z.number().nullable(),
  baselineStart: coordinateSchema.extend({ timestampMs: z.number() }).nullable(),
});
export type Motion = z.infer<typeof motionSchema>;

export const INITIAL_MOTION: Motion = { speedMps: 0, courseDeg: null, baselineStart: null };

/** Uses positions alone, because the sensor's speed and heading are unreliable at walking pace. */
export function updateMotion(motion: Motion, fix: Fix): Motion {
  const { lat, lon, timestampMs } = fix;
  const position = { lat, lon, timestampMs };
  const start = motion.baselineStart;
  if (!start) return { ...motion, baselineStart: position };

  const distanceM = getDistanceM(start, position);
  const durationSec = (timestampMs - start.timestampMs) / 1000;
  if (durationSec < 0 || durationSec > MAX_COURSE_AGE_SEC)
    return { ...INITIAL_MOTION, baselineStart: position };

  const baselineM = Math.max(MIN_BASELINE_M, fix.accuracyM * BASELINE_PER_ACCURACY);
  const speedMps = distanceM / durationSec;
  const reachableSpeedMps = motion.speedMps + MAX_ACCELERATION_MPS2 * durationSec;
  if (distanceM < baselineM || speedMps > reachableSpeedMps) return motion;
  return { speedMps, courseDeg: getBearingDeg(start, position), baselineStart: position };
}

export function getDirection({ courseDeg }: Motion, bearingDeg: number): Direction {
  const relativeDeg = courseDeg === null ? null : getTurnAngleDeg(courseDeg, bearingDeg);
  return { bearingDeg, relativeDeg };
}
