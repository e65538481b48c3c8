import { getRemainingAscentM } from '../../route-index/routeIndex';
import { estimateRemainingSec } from '../arrival/pace';
import { getRemainder, getRemainderFrom, type Remainder } from '../session/remainder';
import { getDistanceToJoinM } from './connectorGuidance';
import type { ReroutedGuidance } from './reroutingState';

/**
 * What the statistics hold. `way`: all of the real way. `straightLine`: no way to the route is known,
 * so they are minimums. `routeOnly`: the user is too far away for a time of arrival.
 */
type RemainderBasis = 'way' | 'straightLine' | 'routeOnly';

/** Returns what remains, with the connector in place of the straight line to the route. */
export function getReroutedRemainder({
  route,
  session,
  rerouting,
}: ReroutedGuidance): Remainder & { basis: RemainderBasis } {
  if (rerouting?.result.status === 'distant') {
    return {
      ...getRemainderFrom(route, session, session.progress.distanceAlongM),
      basis: 'routeOnly',
    };
  }
  if (rerouting?.result.status !== 'found') {
    return { ...getRemainder(route, session), basis: rerouting ? 'straightLine' : 'way' };
  }
  const { guidance } = rerouting.result;
  const { route: connectorRoute, lengthM, joinM } = guidance.connector;
  const fromM = Math.min(guidance.session.progress.distanceAlongM, lengthM);
  const { distanceM, ascentM, durationSec } = getRemainderFrom(route, session, joinM);
  return {
    basis: 'way',
    distanceM: distanceM + getDistanceToJoinM(guidance),
    ascentM: ascentM + getRemainingAscentM(connectorRoute.routeIndex, fromM),
    durationSec:
      durationSec + estimateRemainingSec(connectorRoute.timeProfile, session.pace, fromM, lengthM),
  };
}
