import type { PowerRestriction } from '../../power/powerRestriction';
import type {
  HazardLabel,
  KeepManeuver,
  Maneuver,
  StraightManeuver,
  TurnaroundManeuver,
  TurnManeuver,
} from '../maneuvers/maneuver';
import type { FailureReason } from '../rerouting/searchRules';

/** A maneuver at which the user can go wrong. It is announced ahead and signalled on the spot. */
export type Decision = TurnManeuver | KeepManeuver | StraightManeuver | TurnaroundManeuver;
/** A maneuver that only informs. It is announced once. */
export type Notice = Exclude<Maneuver, Decision>;

export function isDecision(maneuver: Maneuver): maneuver is Decision {
  const { type } = maneuver;
  return type === 'turn' || type === 'keep' || type === 'straight' || type === 'turnaround';
}

export interface AnnouncedDirection {
  /** Clockwise from north. */
  bearingDeg: number;
  /** Relative to the user's course, right is positive. `null` while the course is unknown. */
  relativeDeg: number | null;
}

export interface PathLabel {
  kind: 'name' | 'routeNumber';
  text: string;
}

export interface HardestSection extends HazardLabel {
  type: 'hardestSection';
  /** From the user to the start of the section. */
  distanceM: number;
  /** The section is the hardest of the way to the route, and the route may have a harder one. */
  isOnConnector?: boolean;
  /** Set where a long route is known only for this distance ahead. */
  lookaheadM?: number;
}

interface DecisionAnnouncement {
  decision: Decision;
  /** Set only in the first announcement of a decision that leads onto another path. */
  pathLabel: PathLabel | null;
  /** A decision that follows too closely for an advance announcement of its own. */
  chainedDecision: Decision | null;
  /** On foot only, where `chainedDecision` is not spoken again. */
  chainedPathLabel: PathLabel | null;
  /** The distance to the following decision or the end, when that is far. It is said once. */
  continuationM: number | null;
}

export interface DecisionAhead extends DecisionAnnouncement {
  type: 'decisionAhead';
  distanceM: number;
  /** 1 when the decision is at the next junction, 2 at the one after it, and so on. */
  junctionOrdinal: number;
}

export interface DecisionReached extends DecisionAnnouncement {
  type: 'decisionReached';
  /** A walker has already heard it, so it only vibrates. */
  isSilent: boolean;
}

/** A way onto the route has been found. Its turns follow as decisions. */
export interface ConnectorAnnouncement {
  type: 'connector';
  distanceM: number;
  direction: AnnouncedDirection;
  /** Whether the user has to turn back. */
  isBehind: boolean;
  /** Whether its first turn is due at once. */
  isAtDecision: boolean;
  /** Whether another was announced since the user left the route. */
  isRepeated: boolean;
  skippedLandmarks: string[];
  hasUnknownAccess: boolean;
}

/** What guidance tells the user, before it is put into words or vibrations. */
export type Announcement =
  | DecisionAhead
  | DecisionReached
  | HardestSection
  | ConnectorAnnouncement
  | { type: 'started' | 'resumed' | 'reversed' | 'turnedAround' }
  | { type: 'jumpedAhead' | 'jumpedBack' }
  | { type: 'remainder'; distanceM: number; ascentM: number; isAscentMinimum: boolean }
  | { type: 'noticeAhead'; notice: Notice; distanceM: number }
  | { type: 'approaching'; distanceM: number; direction: AnnouncedDirection }
  | { type: 'joined' | 'rejoined'; direction: AnnouncedDirection }
  | { type: 'joinedAtEnd' }
  | { type: 'offRoute' }
  | { type: 'offRouteReminder'; distanceM: number; direction: AnnouncedDirection }
  | { type: 'noConnector'; reason: FailureReason; distanceM: number; direction: AnnouncedDirection }
  | { type: 'wrongDirection' | 'directionCorrected' }
  | { type: 'signalLost' | 'accessLost' | 'signalRegained' }
  | { type: 'arrivalAfterSunset'; sunsetMs: number }
  | { type: 'powerRestricted'; restriction: PowerRestriction }
  | { type: 'batteryInsufficient'; level: number }
  | { type: 'arrived' };

export function isSilent(announcement: Announcement): boolean {
  return announcement.type === 'decisionReached' && announcement.isSilent;
}
