import { findManeuverIndexAfter, type GuidedRoute } from '../session/guidedRoute';
import type { Announcement, DecisionAhead, DecisionReached, Notice } from './announcement';
import { createMark, type AnnouncementCursor } from './announcementCursor';
import { getNewPathLabel } from './pathLabel';
import {
  getAheadPositionM,
  getJunctionOrdinal,
  getReachedPositionM,
  type LeadDistances,
} from './timing';

/** A maneuver that lies further behind the user is not announced any more. */
const MAX_OVERSHOOT_M = 3;
/** A notice this close behind a decision need not wait until that is announced. */
const NOTICE_TOLERANCE_M = 15;
const MIN_CONTINUATION_M = { hike: 800, mtb: 2000, road: 3000 };
const NOTICE_LISTS = ['warnings', 'notices'] as const;

interface RoutePosition {
  route: GuidedRoute;
  distanceAlongM: number;
  leads: LeadDistances;
}

function findPendingDecisionIndex(position: RoutePosition, cursor: AnnouncementCursor): number {
  const fromM = Math.max(cursor.reached.distanceAlongM, position.distanceAlongM - MAX_OVERSHOOT_M);
  return findManeuverIndexAfter(position.route.decisions, fromM);
}

function findDueDecision(
  position: RoutePosition,
  cursor: AnnouncementCursor,
): DecisionAhead | DecisionReached | null {
  const { route, distanceAlongM, leads } = position;
  const index = findPendingDecisionIndex(position, cursor);
  const decision = route.decisions.at(index);
  const previousM = index > 0 ? route.decisions[index - 1].distanceAlongM : -Infinity;
  // Before the previous decision is passed, an instruction would be taken to refer to that one.
  if (!decision || distanceAlongM < previousM + MAX_OVERSHOOT_M) return null;

  const following = route.decisions.at(index + 1);
  const followingM = following?.distanceAlongM ?? route.routeIndex.totalDistanceM;
  const gapM = followingM - decision.distanceAlongM;
  const chainedDecision = following && gapM <= leads.chainM ? following : null;
  const isRepetition = cursor.ahead.distanceAlongM >= decision.distanceAlongM;
  const reachedPositionM = getReachedPositionM(decision, leads);
  if (distanceAlongM >= reachedPositionM) {
    const pathLabel = isRepetition ? null : getNewPathLabel(route.decisions, index);
    const continuationM = gapM >= MIN_CONTINUATION_M[route.profile] ? gapM : null;
    return { type: 'decisionReached', decision, pathLabel, chainedDecision, continuationM };
  }

  const wasChained = cursor.chained.distanceAlongM >= decision.distanceAlongM;
  const isDue = distanceAlongM >= getAheadPositionM(decision, leads);
  const hasTimeToSpeak = reachedPositionM - distanceAlongM >= leads.speechM;
  if (isRepetition || wasChained || !isDue || !hasTimeToSpeak) return null;
  return {
    type: 'decisionAhead',
    decision,
    pathLabel: getNewPathLabel(route.decisions, index),
    distanceM: decision.distanceAlongM - distanceAlongM,
    junctionOrdinal: getJunctionOrdinal(decision, distanceAlongM),
    chainedDecision,
  };
}

function markDecision(
  cursor: AnnouncementCursor,
  { type, decision, chainedDecision }: DecisionAhead | DecisionReached,
): AnnouncementCursor {
  if (type === 'decisionAhead') return { ...cursor, ahead: createMark(decision) };
  return {
    ...cursor,
    reached: createMark(decision),
    chained: createMark(chainedDecision ?? decision),
  };
}

/** Returns `null` for a passed notice. Within its section, a warning has the length that remains. */
function getRemainingNotice(notice: Notice, distanceAlongM: number): Notice | null {
  const passedM = Math.max(0, distanceAlongM - notice.distanceAlongM);
  if (notice.type !== 'warning') return passedM > MAX_OVERSHOOT_M ? null : notice;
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
    cursor = markDecision(cursor, dueDecision);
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
