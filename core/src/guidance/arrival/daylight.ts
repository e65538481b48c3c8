import { z } from 'zod';
import type { Fix } from '../../model/fix';
import { getSunTimes } from '../../terrain/sun';

const CHECK_INTERVAL_MS = 60_000;
/** The warning ends only with this much to spare, so an arrival near sunset cannot flap. */
const CLEARANCE_MS = 15 * 60_000;

export const daylightSchema = z.object({
  checkedAtMs: z.number(),
  /** Today's sunset while it lies between now and the arrival, otherwise `null`. */
  missedSunsetMs: z.number().nullable(),
});
export type Daylight = z.infer<typeof daylightSchema>;

export function updateDaylight(
  previous: Daylight | null,
  fix: Fix,
  durationRemainingSec: number,
): Daylight {
  const checkedAtMs = fix.timestampMs;
  if (previous && Math.abs(checkedAtMs - previous.checkedAtMs) < CHECK_INTERVAL_MS) return previous;

  const { sunsetMs } = getSunTimes(fix, checkedAtMs);
  const clearanceMs = previous?.missedSunsetMs ? CLEARANCE_MS : 0;
  const arrivalMs = checkedAtMs + durationRemainingSec * 1000;
  const isMissed =
    sunsetMs !== null && checkedAtMs < sunsetMs && arrivalMs + clearanceMs > sunsetMs;
  return { checkedAtMs, missedSunsetMs: isMissed ? sunsetMs : null };
}
