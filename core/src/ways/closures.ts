import type { RoutingProfile } from '../model/activity';
import type { Closure, Way } from './way';

/** Returns the day as `YYYY-MM-DD` in the device's time zone. */
export function formatLocalDate(timestampMs: number): string {
  const offsetMs = new Date(timestampMs).getTimezoneOffset() * 60_000;
  return new Date(timestampMs - offsetMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns noon of a day, given as `YYYY-MM-DD`, in the device's time zone. */
export function getLocalNoonMs(date: string): number {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12).getTime();
}

/** Lists the closures that apply to `profile`, in any season. */
export function listClosures({ closures }: Way, profile: RoutingProfile): Closure[] {
  return closures.filter(({ mode }) => mode === (profile === 'hike' ? 'foot' : 'bike'));
}

/** `date` is `YYYY-MM-DD`. */
export function isClosureActive({ firstDay, lastDay, weekdays }: Closure, date: string): boolean {
  if (weekdays && !weekdays.includes(new Date(date).getUTCDay())) return false;
  const day = date.slice(-firstDay.length);
  return firstDay <= lastDay
    ? day >= firstDay && day <= lastDay
    : day >= firstDay || day <= lastDay;
}

export function isClosed(way: Way, profile: RoutingProfile, date: string): boolean {
  return (
    way.closures.length > 0 &&
    listClosures(way, profile).some((closure) => isClosureActive(closure, date))
  );
}

/** Returns the first closure along `ways` that holds on `date`. */
export function findActiveClosure(
  ways: readonly Way[],
  profile: RoutingProfile,
  date: string,
): Closure | undefined {
  return ways
    .flatMap((way) => listClosures(way, profile))
    .find((closure) => isClosureActive(closure, date));
}
