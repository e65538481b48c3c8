import type { Maneuver } from '../maneuvers/maneuver';
import { findManeuverIndexAfter } from '../session/guidedRoute';
import { MANEUVER_OVERLAP_M } from './connector';
import { getDistanceToJoinM } from './connectorGuidance';
import { getConnectorGuidance, type ReroutedGuidance } from './reroutingState';

interface UpcomingManeuver {
  maneuver: Maneuver;
  distanceM: number;
}

/** The result always ends with the arrival. */
function listManeuversAfter(
  maneuvers: readonly Maneuver[],
  passedM: number,
  positionM: number,
): UpcomingManeuver[] {
  return maneuvers
    .slice(Math.min(findManeuverIndexAfter(maneuvers, passedM), maneuvers.length - 1))
    .map((maneuver) => ({ maneuver, distanceM: maneuver.distanceAlongM - positionM }));
}

/** Lists the maneuvers up to the destination: those of the connector, and then those of the route. */
export function listUpcomingManeuvers({
  route,
  session,
  rerouting,
}: ReroutedGuidance): UpcomingManeuver[] {
  const guidance = getConnectorGuidance(rerouting);
  const { passedM, progress } = guidance?.session ?? session;
  if (!guidance) return listManeuversAfter(route.maneuvers, passedM, progress.distanceAlongM);
  const { route: connectorRoute, lengthM, joinM } = guidance.connector;
  const remainingM = getDistanceToJoinM(guidance);
  return listManeuversAfter(connectorRoute.maneuvers, passedM, lengthM - remainingM)
    .slice(0, -1)
    .concat(listManeuversAfter(route.maneuvers, joinM + MANEUVER_OVERLAP_M, joinM - remainingM));
}
