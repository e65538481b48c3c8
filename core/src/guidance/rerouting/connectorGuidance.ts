import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDeg, getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import { getCoordinateAt } from '../../route-index/routeIndex';
import type { Announcement } from '../announcements/announcement';
import { INITIAL_PACE } from '../arrival/pace';
import { PARAMETERS } from '../progress/parameters';
import { createProgressState } from '../progress/progressState';
import { applyFix } from '../session/applyFix';
import { createSession, type Session } from '../session/session';
import type { Connector } from './connector';

/** The route takes over 10 m after the join, when the user has made the turn onto it. */
const HANDOVER_DISTANCE_M = 10;
/** The direction in which to set out is that to the point 20 m ahead, or to a nearer turn. */
const DEPARTURE_LENGTH_M = 20;
/** A course within 60° of the connector follows it. Within it of the opposite, it leads away. */
const MAX_COURSE_ERROR_DEG = 60;

/** How to set out on a connector. */
interface Departure {
  bearingDeg: number;
  /** Whether the user was last seen moving the other way. */
  isBehind: boolean;
}

/** A connector is followed with a session of its own, as a route is. */
export interface ConnectorGuidance {
  connector: Connector;
  session: Session;
  /** `null` once the user has set out. */
  departure: Departure | null;
  /** Where the user first has to leave their own course: at the first decision, or at once. */
  firstTurnM: number;
  /** How far the user has walked on beyond the connector's start. 0 once they advance along it. */
  distanceToStartM: number;
}

export function getBearingAheadDeg({
  connector,
  session,
}: Pick<ConnectorGuidance, 'connector' | 'session'>): number {
  const { routeIndex, decisions } = connector.route;
  const { distanceAlongM } = session.progress;
  const turnM =
    decisions.find((decision) => decision.distanceAlongM > distanceAlongM)?.distanceAlongM ??
    Infinity;
  return getBearingDeg(
    getCoordinateAt(routeIndex, distanceAlongM),
    getCoordinateAt(routeIndex, Math.min(distanceAlongM + DEPARTURE_LENGTH_M, turnM)),
  );
}

function updateDeparture(
  departure: Departure | null,
  { progress }: Session,
  { motion: { courseDeg } }: FilteredFix,
): Departure | null {
  if (!departure || progress.distanceAlongM >= DEPARTURE_LENGTH_M) return null;
  if (courseDeg === null) return departure;
  const errorDeg = Math.abs(getTurnAngleDeg(courseDeg, departure.bearingDeg));
  if (errorDeg <= MAX_COURSE_ERROR_DEG) return null;
  return { ...departure, isBehind: departure.isBehind || errorDeg >= 180 - MAX_COURSE_ERROR_DEG };
}

/** The route's session speaks of the status, the remainder and the arrival. */
function selectManeuverAnnouncements(announcements: Announcement[]): Announcement[] {
  return announcements.flatMap<Announcement>((announcement) => {
    if (announcement.type === 'hardestSection') return { ...announcement, isOnConnector: true };
    const isNotice = announcement.type === 'noticeAhead' && announcement.notice.type !== 'arrival';
    return isNotice || 'decision' in announcement ? announcement : [];
  });
}

export function trackConnector(
  previous: ConnectorGuidance,
  filteredFix: FilteredFix,
): { guidance: ConnectorGuidance; announcements: Announcement[] } {
  const { session, announcements } = applyFix(
    previous.connector.route,
    previous.session,
    filteredFix,
  );
  const departure = updateDeparture(previous.departure, session, filteredFix);
  const firstTurnM = departure?.isBehind ? 0 : previous.firstTurnM;
  const [start] = previous.connector.route.routeIndex.track;
  const distanceToStartM =
    session.progress.distanceAlongM === 0 ? getDistanceM(filteredFix.fix, start) : 0;
  return {
    guidance: { ...previous, session, departure, firstTurnM, distanceToStartM },
    announcements: selectManeuverAnnouncements(announcements),
  };
}

export function startConnectorGuidance(connector: Connector): ConnectorGuidance {
  const { routeIndex, decisions } = connector.route;
  // The user is known to be at its start, and it is no round trip even if it ends close by.
  const trip = { joinedAtM: 0, finishM: null, hasDeparted: true };
  const progress = {
    ...createProgressState(routeIndex, { distanceAlongM: 0, trip }),
    trailhead: null,
  };
  const session = createSession(progress, INITIAL_PACE);
  return {
    connector,
    session,
    departure: { bearingDeg: getBearingAheadDeg({ connector, session }), isBehind: false },
    firstTurnM: decisions.at(0)?.distanceAlongM ?? Infinity,
    distanceToStartM: 0,
  };
}

export function getDistanceToJoinM({
  connector,
  session,
  distanceToStartM,
}: ConnectorGuidance): number {
  return distanceToStartM + Math.max(0, connector.lengthM - session.progress.distanceAlongM);
}

/** A user who has taken a turn of the connector follows it on purpose. */
export function hasTakenTurn({ session, firstTurnM }: ConnectorGuidance): boolean {
  return session.progress.distanceAlongM >= firstTurnM + PARAMETERS.offRouteDistanceM;
}

/** A user who is `straying` is not clearly on the connector, but may yet follow it. */
export function getConnectorStatus({
  connector,
  session: { progress, pendingReturn },
  departure,
}: ConnectorGuidance): 'following' | 'straying' | 'abandoned' | 'completed' {
  if (pendingReturn) return 'abandoned';
  const { status, distanceAlongM, matcher } = progress;
  if (status === 'arrived') return 'completed';
  const isNearStart = departure !== null && matcher.offsetM <= PARAMETERS.offRouteDistanceM;
  if (status !== 'onRoute') return isNearStart ? 'straying' : 'abandoned';
  if (!matcher.match || matcher.match.pass.offsetM > PARAMETERS.proximityM) return 'straying';
  return distanceAlongM < connector.lengthM + HANDOVER_DISTANCE_M ? 'following' : 'completed';
}
