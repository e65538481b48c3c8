import type { ProgressEvent } from '../progress/progressState';
import { getBearingDegAt } from '../route-index/routeIndex';
import { findManeuverIndexAfter, type GuidedRoute } from '../session/guidedRoute';
import { getDirection } from '../session/motion';
import { isStartingAtEnd } from '../session/departure';
import type { Session, SessionUpdate } from '../session/session';
import { createAnnouncementCursor, createMark } from './announcementCursor';
import { scheduleReminder } from './offRouteReminder';

/**
 * A user who meets the route this close before a decision arrives on another branch of its
 * junction, from which left and right do not apply.
 */
const JOIN_JUNCTION_RADIUS_M = 15;
/** The direction in which the route continues is taken this far ahead. */
const CONTINUATION_OFFSET_M = 10;

function announceJoin(
  type: 'joined' | 'rejoined',
  route: GuidedRoute,
  previous: Session,
): SessionUpdate {
  const { distanceAlongM } = previous.progress;
  const isAtStart = distanceAlongM < JOIN_JUNCTION_RADIUS_M;
  const skippedCount = findManeuverIndexAfter(
    route.decisions,
    distanceAlongM + (isAtStart ? 0 : JOIN_JUNCTION_RADIUS_M),
  );
  const cursor = createAnnouncementCursor(distanceAlongM);
  if (skippedCount > 0) cursor.reached = createMark(route.decisions[skippedCount - 1]);
  const session = { ...previous, cursor, offRouteReminder: null, isApproachAnnounced: false };
  if (isStartingAtEnd(route, session)) return { session, announcements: [{ type: 'joinedAtEnd' }] };

  const continuationM =
    Math.max(distanceAlongM, cursor.reached.distanceAlongM) + CONTINUATION_OFFSET_M;
  const direction = getDirection(session.motion, getBearingDegAt(route.routeIndex, continuationM));
  return { session, announcements: [{ type, direction }] };
}

/** Announces a change of the progress status, and re-arms the maneuvers at a new position. */
export function announceProgressEvents(
  route: GuidedRoute,
  session: Session,
  events: readonly ProgressEvent[],
): SessionUpdate {
  const hasEvent = (type: ProgressEvent['type']) => events.some((event) => event.type === type);
  if (hasEvent('arrived')) {
    return { session: { ...session, daylight: null }, announcements: [{ type: 'arrived' }] };
  }
  if (hasEvent('routeJoined')) return announceJoin('joined', route, session);
  if (hasEvent('routeRejoined')) return announceJoin('rejoined', route, session);

  const update: SessionUpdate = { session, announcements: [] };
  if (hasEvent('positionJumped')) {
    const cursor = createAnnouncementCursor(session.progress.distanceAlongM);
    update.session = { ...session, cursor };
  }
  if (hasEvent('wrongDirectionDetected')) update.announcements.push({ type: 'wrongDirection' });
  if (hasEvent('directionCorrected')) update.announcements.push({ type: 'directionCorrected' });
  return update;
}

/** Tells a user who is away from the route where it lies. */
export function announceWayToRoute(session: Session): SessionUpdate {
  const { status, directionToRoute } = session.progress;
  const unchanged = { session, announcements: [] };
  if (!directionToRoute) return unchanged;

  const { distanceM, bearingDeg } = directionToRoute;
  const direction = getDirection(session.motion, bearingDeg);
  if (status === 'approaching') {
    if (session.isApproachAnnounced) return unchanged;
    return {
      session: { ...session, isApproachAnnounced: true },
      announcements: [{ type: 'approaching', distanceM, direction }],
    };
  }

  const { offRouteReminder: reminder, elapsedMs } = session;
  if (reminder && elapsedMs < reminder.dueAtMs) return unchanged;
  return {
    session: { ...session, offRouteReminder: scheduleReminder(reminder, elapsedMs) },
    announcements: [{ type: reminder ? 'offRouteReminder' : 'offRoute', distanceM, direction }],
  };
}
