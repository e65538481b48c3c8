const FIRST_INTERVAL_SEC = 60;
const MAX_INTERVAL_SEC = 16 * 60;

export interface OffRouteReminder {
  /** On the location filter's clock. */
  dueAtSec: number;
  intervalSec: number;
}

/** The interval doubles with each reminder, since a long detour is likely to be deliberate. */
export function scheduleReminder(
  previous: OffRouteReminder | null,
  timeSec: number,
): OffRouteReminder {
  const intervalSec = previous
    ? Math.min(2 * previous.intervalSec, MAX_INTERVAL_SEC)
    : FIRST_INTERVAL_SEC;
  return { dueAtSec: timeSec + intervalSec, intervalSec };
}
