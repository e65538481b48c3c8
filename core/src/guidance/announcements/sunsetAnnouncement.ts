import type { Fix } from '../../model/fix';
import { updateDaylight } from '../arrival/daylight';
import type { Session, SessionUpdate } from '../session/session';

/** Warns once when an arrival in `remainingSec` falls after sunset. */
export function announceSunset(session: Session, fix: Fix, remainingSec: number): SessionUpdate {
  const daylight = updateDaylight(session.daylight, fix, remainingSec);
  if (daylight === session.daylight) return { session, announcements: [] };
  const sunsetMs = session.daylight?.missedSunsetMs ? null : daylight.missedSunsetMs;
  return {
    session: { ...session, daylight },
    announcements: sunsetMs === null ? [] : [{ type: 'arrivalAfterSunset', sunsetMs }],
  };
}
