import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import type { Announcement } from '../announcements/announcement';
import { createAnnouncementCursor } from '../announcements/announcementCursor';
import { scheduleReminder } from '../announcements/offRouteReminder';
import { getDirection } from '../announcements/statusAnnouncements';
import { announceSunset } from '../announcements/sunsetAnnouncement';
import { resetMatcher } from '../progress/matcher';
import { PARAMETERS } from '../progress/parameters';
import { getWayToRoute } from '../progress/progressState';
import { applyFix } from '../session/applyFix';
import type { GuidedRoute } from '../session/guidedRoute';
import type { Session, SessionUpdate } from '../session/session';
import {
  getBearingAheadDeg,
  getConnectorStatus,
  getDistanceToJoinM,
  hasTakenTurn,
  startConnectorGuidance,
  trackConnector,
  type ConnectorGuidance,
} from './connectorGuidance';
import type { ConnectorResult } from './findConnector';
import { getReroutedRemainder } from './reroutedRemainder';
import {
  getConnectorGuidance,
  type ReroutedGuidance,
  type Rerouting,
  type ReroutingUpdate,
} from './reroutingState';
import type { FailureReason } from './searchRules';

/** From further away than this, people drive to the start. */
const MAX_APPROACH_DISTANCES_M = { hike: 3000, mtb: 8000, road: 8000 };
const MAX_OFF_ROUTE_DISTANCE_M = 10_000;
/** A connector may lead this much further away before the user counts as distant again. */
const DISTANT_HYSTERESIS_FACTOR = 1.5;
/** A search is repeated after this move or this time. One that finds no way has visited every path. */
const RETRY_INTERVALS: Record<
  FailureReason | 'abandoned',
  { distanceM: number; durationSec: number }
> = {
  abandoned: { distanceM: 20, durationSec: 30 },
  offPath: { distanceM: 20, durationSec: 60 },
  pathlessRoute: { distanceM: 50, durationSec: 600 },
  noWay: { distanceM: 100, durationSec: 600 },
  noData: { distanceM: 100, durationSec: 600 },
};

function describeConnector(
  guidance: ConnectorGuidance,
  { lastFix, reminder }: Rerouting,
  dueAnnouncements: readonly Announcement[],
): Announcement {
  const { skippedLandmarks, hasUnknownAccess } = guidance.connector;
  return {
    type: 'connector',
    distanceM: getDistanceToJoinM(guidance),
    direction: getDirection(lastFix.motion, getBearingAheadDeg(guidance)),
    isBehind: guidance.departure?.isBehind ?? false,
    isAtDecision: dueAnnouncements.some(({ type }) => type === 'decisionReached'),
    isRepeated: reminder !== null,
    skippedLandmarks,
    hasUnknownAccess,
  };
}

/** Makes a connector's session say again what it has said while it was muted. */
function rearmAnnouncements(guidance: ConnectorGuidance): ConnectorGuidance {
  const { session } = guidance;
  const cursor = createAnnouncementCursor(session.progress.distanceAlongM);
  return { ...guidance, session: { ...session, cursor, announcedHazard: null } };
}

/**
 * Applies `rerouting.lastFix` to the connector. Connectors are announced at doubling intervals, so
 * that a user who keeps their own course hears ever less. One who follows is told of the next at once.
 */
function advanceConnector(rerouting: Rerouting): ReroutingUpdate & { rerouting: Rerouting } {
  const { result, lastFix } = rerouting;
  if (result.status !== 'found') return { rerouting, announcements: [] };
  const isUnmuting = result.isMuted && lastFix.timeSec >= (rerouting.reminder?.dueAtSec ?? 0);
  const { guidance, announcements } = trackConnector(
    isUnmuting ? rearmAnnouncements(result.guidance) : result.guidance,
    lastFix,
  );
  const isFollowing = getConnectorStatus(guidance) === 'following';
  const isCurrent = isFollowing || lastFix === rerouting.resultFix;
  const isMuted = result.isMuted && !(isUnmuting && isCurrent);
  let { reminder } = rerouting;
  if (isMuted !== result.isMuted) {
    announcements.unshift(describeConnector(guidance, rerouting, announcements));
    reminder = scheduleReminder(reminder?.intervalSec ? reminder : null, lastFix.timeSec);
  } else if (isFollowing && hasTakenTurn(guidance)) {
    // An interval of 0 starts the doubling anew.
    reminder = { dueAtSec: lastFix.timeSec, intervalSec: 0 };
  }
  return {
    rerouting: { ...rerouting, reminder, result: { status: 'found', guidance, isMuted } },
    announcements: isMuted ? [] : announcements,
  };
}

function isRetryDue({ result, lastFix, resultFix }: Rerouting): boolean {
  if (result.status === 'searching' || result.status === 'distant') return true;
  if (result.status === 'found' && getConnectorStatus(result.guidance) === 'straying') return false;
  const { distanceM, durationSec } =
    RETRY_INTERVALS[result.status === 'found' ? 'abandoned' : result.reason];
  return (
    getDistanceM(resultFix.fix, lastFix.fix) >= distanceM ||
    lastFix.timeSec - resultFix.timeSec >= durationSec
  );
}

function scheduleSearch(
  { route, session: { progress } }: Omit<ReroutedGuidance, 'rerouting'>,
  rerouting: Rerouting,
): Rerouting | null {
  const way = getWayToRoute(progress);
  const isInGap = progress.status === 'approaching' && progress.trip !== null;
  if (!way || isInGap) return null;
  const { status } = rerouting.result;
  const maxDistanceM = progress.trip
    ? MAX_OFF_ROUTE_DISTANCE_M
    : MAX_APPROACH_DISTANCES_M[route.profile];
  if (way.distanceM > maxDistanceM * (status === 'found' ? DISTANT_HYSTERESIS_FACTOR : 1)) {
    return { ...rerouting, result: { status: 'distant' }, isSearchDue: false };
  }
  return { ...rerouting, isSearchDue: rerouting.isSearchDue || isRetryDue(rerouting) };
}

/** Applies the fix of a user who has completed a connector to the route's session. */
function applyFixAtJoin(
  route: GuidedRoute,
  session: Session,
  filteredFix: FilteredFix,
  joinM: number,
): SessionUpdate {
  // The route may pass the join several times.
  const progress = { ...session.progress, matcher: resetMatcher(session.progress.matcher, joinM) };
  // The course lags behind the turn that the user has just made, so left and right would mislead.
  const motion = { ...filteredFix.motion, courseDeg: null };
  return applyFix(route, { ...session, progress }, { ...filteredFix, motion });
}

/** The straight line to the route is told only where no way is known. */
function isSuperseded({ type }: Announcement, { result }: Rerouting): boolean {
  const hasNoWay = result.status === 'failed' || result.status === 'distant';
  return (type === 'approaching' || type === 'offRouteReminder') && !hasNoWay;
}

/**
 * While the user follows a connector, it alone gets the fixes: it may pass close to the route, or
 * cross another part of it, before it joins.
 */
function applyUsableFix(
  { route, session, rerouting: previous }: ReroutedGuidance,
  filteredFix: FilteredFix,
): ReroutingUpdate & { session: Session } {
  const advanced = advanceConnector({
    result: { status: 'searching' },
    resultFix: filteredFix,
    isSearchDue: false,
    reminder: null,
    ...previous,
    lastFix: filteredFix,
  });
  const guidance = getConnectorGuidance(advanced.rerouting);
  const connectorStatus = guidance && getConnectorStatus(guidance);
  if (connectorStatus === 'following') return { ...advanced, session };

  const update =
    guidance && connectorStatus === 'completed'
      ? applyFixAtJoin(route, session, filteredFix, guidance.connector.joinM)
      : applyFix(route, session, filteredFix);
  const rerouting = scheduleSearch({ route, session: update.session }, advanced.rerouting);
  if (!rerouting) return { ...update, rerouting };
  const announcements = update.announcements.filter((entry) => !isSuperseded(entry, rerouting));
  return { ...update, rerouting, announcements: announcements.concat(advanced.announcements) };
}

/** One step of guidance with rerouting. */
export function applyFixWithRerouting(
  guidance: ReroutedGuidance,
  filteredFix: FilteredFix,
): ReroutingUpdate & { session: Session } {
  const { route, session, rerouting } = guidance;
  if (filteredFix.quality !== 'usable') return { session, rerouting, announcements: [] };
  const update = applyUsableFix(guidance, filteredFix);
  const status = update.rerouting?.result.status;
  // A user who has yet to reach the route, and has no way to it, may be in a car.
  const isUnderway = status === 'found' || (status === 'failed' && session.progress.trip !== null);
  if (!isUnderway) return update;
  const { durationSec } = getReroutedRemainder({ route, ...update });
  const sunset = announceSunset(update.session, filteredFix.fix, durationSec);
  return { ...update, ...sunset, announcements: update.announcements.concat(sunset.announcements) };
}

function announceFailure(
  { progress }: Session,
  { result, lastFix }: Rerouting,
  reason: FailureReason,
): Announcement[] {
  const way = getWayToRoute(progress);
  const isNews = result.status === 'searching' || (result.status === 'found' && !result.isMuted);
  if (!way || !isNews) return [];
  const position = {
    distanceM: way.distanceM,
    direction: getDirection(lastFix.motion, way.bearingDeg),
  };
  return [
    progress.trip
      ? { type: 'noConnector', reason, ...position }
      : { type: 'approaching', ...position },
  ];
}

/**
 * Takes the result of the search that `isSearchDue` asked for. The search is repeated if the user
 * is over `offRouteDistanceM` from `searchFix`, at which it began, and does not follow its connector.
 */
export function applySearchResult(
  { session, rerouting: previous }: ReroutedGuidance,
  result: ConnectorResult,
  searchFix: FilteredFix,
): ReroutingUpdate {
  if (!previous?.isSearchDue) return { rerouting: previous, announcements: [] };
  const rerouting = { ...previous, resultFix: previous.lastFix, isSearchDue: false };
  if (result.status === 'failed') {
    return {
      rerouting: { ...rerouting, result },
      announcements: announceFailure(session, previous, result.reason),
    };
  }
  const guidance = startConnectorGuidance(result.connector);
  const update = advanceConnector({
    ...rerouting,
    result: { status: 'found', guidance, isMuted: true },
  });
  const tracked = getConnectorGuidance(update.rerouting);
  const isFollowing = tracked !== null && getConnectorStatus(tracked) === 'following';
  const movedM = getDistanceM(searchFix.fix, previous.lastFix.fix);
  if (isFollowing || movedM <= PARAMETERS.offRouteDistanceM) return update;
  return { rerouting: { ...previous, result: { status: 'searching' } }, announcements: [] };
}
