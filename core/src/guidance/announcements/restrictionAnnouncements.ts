import { getSnappedPosition } from '../progress/progressState';
import type { GuidedRoute } from '../session/guidedRoute';
import type { Session, SessionUpdate } from '../session/session';
import type { Announcement } from './announcement';

/**
 * Names the first closure and the first ban that lie ahead as soon as the user is on the route, and
 * can still choose another way. One that has just had its own warning is not named again.
 */
export function announceRestrictions({ warnings }: GuidedRoute, session: Session): SessionUpdate {
  let { announcedRestrictions } = session;
  const announcements: Announcement[] = [];
  if (!getSnappedPosition(session.progress)) return { session, announcements };
  for (const warning of warnings) {
    if (warning.type !== 'restriction' || announcedRestrictions.includes(warning.kind)) continue;
    const distanceM = warning.distanceAlongM - session.progress.distanceAlongM;
    if (distanceM + warning.lengthM <= 0) continue;
    announcedRestrictions = announcedRestrictions.concat(warning.kind);
    if (warning.distanceAlongM <= session.cursor.warnings.distanceAlongM) continue;
    announcements.push({ type: 'noticeAhead', notice: warning, distanceM: Math.max(0, distanceM) });
  }
  return { session: { ...session, announcedRestrictions }, announcements };
}
