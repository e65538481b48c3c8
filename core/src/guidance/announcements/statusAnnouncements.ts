import { getElevationCoverage } from '../../elevation/elevationCoverage';
import { getTurnAngleDeg } from '../../geometry/angles';
import type { FilteredFix } from '../../location/locationFilter';
import type { Motion } from '../../location/motion';
import { getBearingDegAt } from '../../route-index/routeIndex';
import type { ProgressEvent } from '../progress/progressEvents';
import { isPositionConfirmed, isPositionKnown, isStartingAtEnd } from '../progress/progressQueries';
import { getWayToRoute } from '../progress/progressState';
import { findManeuverIndexAfter, type GuidedRoute } from '../session/guidedRoute';
import { getRemainder } from '../session/remainder';
import type { Session, SessionUpdate } from '../session/session';
import type { Announcement, AnnouncedDirection } from './announcement';
import {
  createAnnouncementCursor,
  createMark,
  rearmCursor,
  type AnnouncementCursor,
} from './announcementCursor';
import { scheduleReminder } from './offRouteReminder';

/**
 * A user who meets the route this close before a decision arrives on another branch of its
 * junction, from which left and right do not apply.
 */
const JOIN_JUNCTION_RADIUS_M = 15;
/** A first fix up to 30 m along the route may be that of a user who stands at its start. */
const MAX_START_ERROR_M = 30;
/** The direction in which the route continues is taken 10 m ahead. */
const CONTINUATION_OFFSET_M = 10;
/** A shorter jump is a shortcut, or skips a detour of the track's author. */
const MIN_ANNOUNCED_JUMP_M = 500;

export function getDirection({ courseDeg }: Motion, bearingDeg: number): AnnouncedDirection {
  const relativeDeg = courseDeg === null ? null : getTurnAngleDeg(courseDeg, bearingDeg);
  return { bearingDeg, relativeDeg };
}

/** Skips the decision at which the user joins, and the notice of a gap that they have just crossed. */
function createJoinCursor(route: GuidedRoute, distanceAlongM: number): AnnouncementCursor {
  const isAtStart = distanceAlongM < JOIN_JUNCTION_RADIUS_M;
  const decisionCount = findManeuverIndexAfter(
    route.decisions,
    distanceAlongM + (isAtStart ? 0 : JOIN_JUNCTION_RADIUS_M),
  );
  const noticeCount = findManeuverIndexAfter(route.notices, distanceAlongM);
  const cursor = createAnnouncementCursor(distanceAlongM);
  if (decisionCount > 0) cursor.reached = createMark(route.decisions[decisionCount - 1]);
  if (noticeCount > 0) cursor.notices = createMark(route.notices[noticeCount - 1]);
  return cursor;
}

function announceJoin(
  type: 'joined' | 'rejoined',
  route: GuidedRoute,
  { progress, cursor }: Session,
  motion: Motion,
): Announcement {
  if (isStartingAtEnd(route.routeIndex, progress)) return { type: 'joinedAtEnd' };
  const continuationM =
    Math.max(progress.distanceAlongM, cursor.reached.distanceAlongM) + CONTINUATION_OFFSET_M;
  return {
    type,
    direction: getDirection(motion, getBearingDegAt(route.routeIndex, continuationM)),
  };
}

function describeRemainder(route: GuidedRoute, session: Session): Announcement {
  const { distanceM, ascentM } = getRemainder(route, session);
  const isAscentMinimum = getElevationCoverage(route.routeIndex.track) !== 'complete';
  return { type: 'remainder', distanceM, ascentM, isAscentMinimum };
}

function applyEvent(route: GuidedRoute, session: Session, event: ProgressEvent): Session {
  const { distanceAlongM } = session.progress;
  switch (event) {
    case 'routeJoined':
    case 'routeRejoined': {
      const isFirstFix = event === 'routeJoined' && !session.isApproachAnnounced;
      const cursor =
        isFirstFix && distanceAlongM < MAX_START_ERROR_M
          ? createAnnouncementCursor(distanceAlongM)
          : createJoinCursor(route, distanceAlongM);
      return { ...session, cursor, isApproachAnnounced: false };
    }
    case 'routeLeft':
      return { ...session, offRouteReminder: null };
    case 'positionJumped':
      return { ...session, cursor: rearmCursor(session.cursor, distanceAlongM) };
    case 'turnedAround':
      return { ...session, jumpedFromM: null };
    case 'legCorrected':
      return { ...session, isRemainderAnnounced: false };
    case 'arrived':
      return { ...session, daylight: null, announcedHazard: null, isRemainderAnnounced: false };
    default:
      return session;
  }
}

/** Announces the last of `events`, and re-arms the maneuvers at a new position. */
export function announceProgressEvents(
  route: GuidedRoute,
  previous: Session,
  events: readonly ProgressEvent[],
  motion: Motion,
): SessionUpdate {
  const session = events.reduce((current, event) => applyEvent(route, current, event), previous);
  const event = events.at(-1);
  switch (event) {
    case 'routeJoined':
      return { session, announcements: [announceJoin('joined', route, session, motion)] };
    case 'routeRejoined':
      return { session, announcements: [announceJoin('rejoined', route, session, motion)] };
    case 'wrongDirectionDetected':
      return { session, announcements: [{ type: 'wrongDirection' }] };
    case 'turnedAround':
      // Before the position was known, the former leg was only a guess.
      if (!session.isRemainderAnnounced) return { session, announcements: [] };
      return { session, announcements: [{ type: event }, describeRemainder(route, session)] };
    case 'directionCorrected':
    case 'arrived':
      return { session, announcements: [{ type: event }] };
    default:
      return { session, announcements: [] };
  }
}

/** Announces the remainder as soon as `session` has a known position. */
export function announceRemainder(route: GuidedRoute, session: Session): SessionUpdate {
  if (!isPositionKnown(route.routeIndex, session.progress)) {
    return { session, announcements: [] };
  }
  return {
    session: { ...session, isRemainderAnnounced: true, jumpedFromM: null },
    announcements: [describeRemainder(route, session)],
  };
}

/** A wrong branch at a crossing of the route raises no alarm, so its result is announced. */
export function announceJump(route: GuidedRoute, session: Session): SessionUpdate {
  const { progress, jumpedFromM } = session;
  if (jumpedFromM === null || !isPositionConfirmed(progress)) return { session, announcements: [] };
  const jumpM = progress.matcher.followedFromM - jumpedFromM;
  const type = jumpM > 0 ? 'jumpedAhead' : 'jumpedBack';
  return {
    session: { ...session, jumpedFromM: null },
    announcements:
      Math.abs(jumpM) < MIN_ANNOUNCED_JUMP_M ? [] : [{ type }, describeRemainder(route, session)],
  };
}

/** Tells a user who is away from the route where it lies. */
export function announceWayToRoute(
  session: Session,
  { motion, timeSec }: FilteredFix,
): SessionUpdate {
  const wayToRoute = getWayToRoute(session.progress);
  const unchanged = { session, announcements: [] };
  if (!wayToRoute) return unchanged;

  const { distanceM, bearingDeg } = wayToRoute;
  const direction = getDirection(motion, bearingDeg);
  if (session.progress.status === 'approaching') {
    if (session.isApproachAnnounced) return unchanged;
    return {
      session: { ...session, isApproachAnnounced: true },
      announcements: [{ type: 'approaching', distanceM, direction }],
    };
  }

  const reminder = session.offRouteReminder;
  if (reminder && timeSec < reminder.dueAtSec) return unchanged;
  return {
    session: { ...session, offRouteReminder: scheduleReminder(reminder, timeSec) },
    announcements: [
      reminder ? { type: 'offRouteReminder', distanceM, direction } : { type: 'offRoute' },
    ],
  };
}
