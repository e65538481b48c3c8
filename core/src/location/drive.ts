import { z } from 'zod';
import type { Activity } from '../model/activity';
import { isDriving } from './isDriving';
import type { FilteredFix } from './locationFilter';

/** A car is slow for less than this at a junction, in a hairpin or at traffic lights. */
export const MAX_SLOWDOWN_SEC = 180;

/** Travel at a car's speed, with its slowdowns. */
export const driveSchema = z.object({
  /** The distance covered at a car's speed, less that covered more slowly. */
  excessM: z.number(),
  /** When the speed was last that of a car. A timestamp, since a drive outlasts a kill. */
  lastFastAtMs: z.number(),
});
type Drive = z.infer<typeof driveSchema>;

/**
 * Returns `null` while the user is not driving. A drive ends after `MAX_SLOWDOWN_SEC`, or once most
 * of its distance is slow, so that a sprint or a short descent soon ends too.
 */
export function updateDrive(
  previous: Drive | null,
  activity: Activity,
  { fix: { timestampMs }, motion: { speedMps }, intervalSec }: FilteredFix,
): Drive | null {
  const stepM = speedMps * intervalSec;
  if (isDriving(activity, speedMps)) {
    return { excessM: (previous?.excessM ?? 0) + stepM, lastFastAtMs: timestampMs };
  }
  if (!previous || Math.abs(timestampMs - previous.lastFastAtMs) >= MAX_SLOWDOWN_SEC * 1000)
    return null;
  const excessM = previous.excessM - stepM;
  return excessM > 0 ? { excessM, lastFastAtMs: previous.lastFastAtMs } : null;
}
