export const TIME_STEP_MS = 15 * 60_000;

const MINUTES_PER_HOUR = 60;
/** A segment's sunlit fraction counts the steps from 08:00 to 18:00, both included. */
export const SUNLIT_FRACTION_START_HOUR = 8;
export const SUNLIT_FRACTION_END_HOUR = 18;

/**
 * Lists the 15-minute steps of the calendar day, in the device's time zone, that contains
 * `timestampMs`. There are 96, or 92 and 100 when daylight saving starts and ends.
 */
export function listDayStepsMs(timestampMs: number): number[] {
  const startMs = new Date(timestampMs).setHours(0, 0, 0, 0);
  const endMs = new Date(timestampMs).setHours(24, 0, 0, 0);
  const length = Math.round((endMs - startMs) / TIME_STEP_MS);
  return Array.from({ length }, (_, index) => startMs + index * TIME_STEP_MS);
}

export function isSunlitFractionStep(timestampMs: number): boolean {
  const date = new Date(timestampMs);
  const hour = date.getHours() + date.getMinutes() / MINUTES_PER_HOUR;
  return hour >= SUNLIT_FRACTION_START_HOUR && hour <= SUNLIT_FRACTION_END_HOUR;
}

/** Returns the time on the day of `dayMs` at which the clock reads as it does at `timestampMs`. */
export function moveToDay(timestampMs: number, dayMs: number): number {
  const time = new Date(timestampMs);
  return new Date(dayMs).setHours(time.getHours(), time.getMinutes(), 0, 0);
}
