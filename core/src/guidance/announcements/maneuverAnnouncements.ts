import { findManeuverIndexAfter } from '../session/guidedRoute';
import type { Announcement, Notice } from './announcement';
import { createMark, type AnnouncementCursor } from './announcementCursor';
import {
  findDueDecision,
  findPendingDecisionIndex,
  markDecision,
  type RoutePosition,
} from './decisionAnnouncements';
import { MAX_OVERSHOOT_M } from './timing';

/** A notice within 15 m behind a decision need not wait until that is announced. */
const NOTICE_TOLERANCE_M = 15;
const NOTICE_LISTS = ['warnings', 'notices'] as const;

/** Returns `null` for a passed notice. Within its section, a warning has the length that remains. */
function getRemainingNotice(notice: Notice, distanceAlongM: number): Notice | null {
  const passedM = Math.max(0, distanceAlongM - notice.distanceAlongM);
  if (!('lengthM' in notice)) return passedM > MAX_OVERSHOOT_M ? null : notice;
  return passedM > notice.lengthM ? null : { ...notice, lengthM: notice.lengthM - passedM };
}

function findDueNotices(
  position: RoutePosition,
  cursor: AnnouncementCursor,
  list: (typeof NOTICE_LISTS)[number],
): Notice[] {
  const { route, distanceAlongM, leads } = position;
  const pending = route.decisions.at(findPendingDecisionIndex(position, cursor));
  const limitM = Math.min(
    distanceAlongM + leads.noticeM,
    (pending?.distanceAlongM ?? Infinity) + NOTICE_TOLERANCE_M,
  );
  return route[list].slice(
    findManeuverIndexAfter(route[list], cursor[list].distanceAlongM),
    findManeuverIndexAfter(route[list], limitM),
  );
}

/** Returns the maneuvers that are due at `position`, and the cursor that has passed them. */
export function announceManeuvers(
  position: RoutePosition,
  previousCursor: AnnouncementCursor,
): { cursor: AnnouncementCursor; announcements: Announcement[] } {
  let cursor = previousCursor;
  const announcements: Announcement[] = [];
  if (!cursor.isAdvancing) return { cursor, announcements };

  const dueDecision = findDueDecision(position, cursor);
  if (dueDecision) {
    cursor = markDecision(position, cursor, dueDecision);
    announcements.push(dueDecision);
  }
  for (const list of NOTICE_LISTS) {
    for (const dueNotice of findDueNotices(position, cursor, list)) {
      cursor = { ...cursor, [list]: createMark(dueNotice) };
      const notice = getRemainingNotice(dueNotice, position.distanceAlongM);
      if (!notice) continue;
      const distanceM = Math.max(0, notice.distanceAlongM - position.distanceAlongM);
      announcements.push({ type: 'noticeAhead', notice, distanceM });
    }
  }
  return { cursor, announcements };
}
