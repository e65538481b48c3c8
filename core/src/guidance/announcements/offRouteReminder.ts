import { z } from 'zod';

const FIRST_INTERVAL_MS = 60_000;
const MAX_INTERVAL_MS = 16 * 60_000;

export const offRouteReminderSchema = z.object({ dueAtMs: z.number(), intervalMs: z.number() });
export type OffRouteReminder = z.infer<typeof offRouteReminderSchema>;

/** The interval doubles with each reminder, since a long detour is likely to be deliberate. */
export function scheduleReminder(
  previous: OffRouteReminder | null,
  elapsedMs: number,
): OffRouteReminder {
  const intervalMs = previous
    ? Math.min(2 * previous.intervalMs, MAX_INTERVAL_MS)
    : FIRST_INTERVAL_MS;
  return { dueAtMs: elapsedMs + intervalMs, intervalMs };
}
