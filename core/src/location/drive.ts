import type { Activity } from '../model/activity';
import { isDriving } from './isDriving';
import type { FilteredFix } from './locationFilter';

/** A car is slow for less than this at a junction, in a hairpin or at traffic lights. */
export const MAX_SLOWDOWN_SEC = 180;

/** Travel at a car's speed, with its slowdowns. */
export interface Drive {
  /** The distance covered at a car's speed, less that covered more slowly. */
  excessM: number;
  /** When the speed was last that of a car, on the location filter's clock. */
  lastFastAtSec: number;
}

/**
 * Returns `null` while the user is not driving. A drive ends after `MAX_SLOWDOWN_SEC`, or once most
 * of its distance is slow, so that a sprint or a short descent soon ends too.
 */
export function updateDrive(
  previous: Drive | null,
  activity: Activity,
  { motion: { speedMps }, intervalSec, timeSec }: FilteredFix,
): Drive | null {
  const stepM = speedMps * intervalSec;
  if (isDriving(activity, speedMps)) {
    return { excessM: (previous?.excessM ?? 0) + stepM, lastFastAtSec: timeSec };
  }
  if (!previous || timeSec - previous.lastFastAtSec >= MAX_SLOWDOWN_SEC) return null;
  const excessM = previous.excessM - stepM;
  return excessM > 0 ? { excessM, lastFastAtSec: previous.lastFastAtSec } : null;
}
