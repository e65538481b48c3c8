import type { RestrictionManeuver, SlopeManeuver } from '../maneuvers/maneuver';
import { getSnappedPosition } from '../progress/progressState';
import type { GuidedRoute } from '../session/guidedRoute';
import type { Session, SessionUpdate } from '../session/session';
import type { Announcement, Notice } from './announcement';

function isEarlyWarning(warning: Notice): warning is RestrictionManeuver | SlopeManeuver {
  return warning.type === 'restriction' || (warning.type === 'slope' && warning.isSteepest);
}

/**
 * Names the first closure, the first ban and the steepest slope that lie ahead as soon as the user
 * is on the route, and can still choose another way. One that has had its own warning is omitted.
 */
export function announceEarlyWarnings({ warnings }: GuidedRoute, session: Session): SessionUpdate {
  let { earlyWarningKeys } = session;
  const announcements: Announcement[] = [];
  if (!getSnappedPosition(session.progress)) return { session, announcements };
  for (const warning of warnings) {
    if (!isEarlyWarning(warning)) continue;
    const key = warning.type === 'slope' ? warning.classDeg : warning.kind;
    const distanceM = warning.distanceAlongM - session.progress.distanceAlongM;
    if (earlyWarningKeys.includes(key) || distanceM + warning.lengthM <= 0) continue;
    earlyWarningKeys = earlyWarningKeys.concat(key);
    if (warning.distanceAlongM <= session.cursor.warnings.distanceAlongM) continue;
    announcements.push({ type: 'noticeAhead', notice: warning, distanceM: Math.max(0, distanceM) });
  }
  return { session: { ...session, earlyWarningKeys }, announcements };
}
