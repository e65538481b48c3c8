import { getDistanceM } from '../../geometry/sphere';
import type { Coordinate } from '../../model/track';
import type { RouteIndex } from '../../route-index/routeIndex';
import type { StatusState } from '../progress/progressState';
import { getInstruction, type Instruction } from '../session/instruction';
import type { Connector } from './connector';
import { getDistanceToJoinM, type ConnectorGuidance } from './connectorGuidance';
import type { Rerouting } from './reroutingState';
import type { FailureReason } from './searchRules';

/** Early on a connector that is this much longer than the straight line, the user's track may be better. */
const LONG_CONNECTOR = { factor: 4, marginM: 500, offeredUntilM: 200 };

/** What comes next on a connector. With `join`, it meets the route with no further maneuver. */
export type ConnectorStep =
  | { kind: 'turnBack'; bearingDeg: number }
  | { kind: 'departure'; bearingDeg: number }
  | ({ kind: 'instruction' } & Instruction)
  | { kind: 'join'; distanceM: number };

export type AwayDisplayState =
  /** On a connector, before the route is reached and after it was left. */
  | ({
      kind: 'connecting' | 'returning';
      step: ConnectorStep;
      distanceM: number;
      isRetraceOffered: boolean;
    } & Pick<Connector, 'skippedLandmarks' | 'hasUnknownAccess'>)
  /** Only the straight line is known. With `noTrack`, not even the user's track leads back. */
  | {
      kind: 'approaching' | 'offRoute';
      distanceM: number;
      bearingDeg: number;
      problem: FailureReason | 'noTrack' | null;
    }
  | { kind: 'distant'; distanceM: number; destination: Coordinate };

function getConnectorStep(guidance: ConnectorGuidance): ConnectorStep {
  const { connector, session, departure } = guidance;
  if (departure) {
    return {
      kind: departure.isBehind ? 'turnBack' : 'departure',
      bearingDeg: departure.bearingDeg,
    };
  }
  const { maneuver, distanceM, following } = getInstruction(connector.route, session);
  if (maneuver.type === 'arrival') return { kind: 'join', distanceM: getDistanceToJoinM(guidance) };
  return {
    kind: 'instruction',
    maneuver,
    distanceM,
    following: following?.type === 'arrival' ? null : following,
  };
}

export function getAwayDisplayState(
  { track }: RouteIndex,
  { status, trip, wayToRoute }: Extract<StatusState, { status: 'approaching' | 'offRoute' }>,
  rerouting: Rerouting | null,
  isRetracing: boolean,
): AwayDisplayState {
  const { distanceM, bearingDeg, target } = wayToRoute;
  const straightLine = { kind: status, distanceM, bearingDeg };
  switch (rerouting?.result.status) {
    case 'found': {
      const { guidance } = rerouting.result;
      const { lengthM, skippedLandmarks, hasUnknownAccess } = guidance.connector;
      const { factor, marginM, offeredUntilM } = LONG_CONNECTOR;
      const isLong = lengthM > distanceM * factor + marginM;
      const isEarly = guidance.session.progress.distanceAlongM < offeredUntilM;
      return {
        kind: trip ? 'returning' : 'connecting',
        step: getConnectorStep(guidance),
        distanceM: getDistanceToJoinM(guidance),
        isRetraceOffered: trip !== null && !isRetracing && isLong && isEarly,
        skippedLandmarks,
        hasUnknownAccess,
      };
    }
    case 'distant': {
      const destination = trip ? target : track[0];
      return {
        kind: 'distant',
        destination,
        distanceM: getDistanceM(rerouting.lastFix.fix, destination),
      };
    }
    case 'failed':
      return {
        ...straightLine,
        problem: isRetracing ? 'noTrack' : rerouting.result.reason,
      };
    default:
      return { ...straightLine, problem: null };
  }
}
