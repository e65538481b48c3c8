import { clampToRange } from '../../math/clampToRange';
import { getCoordinateAt } from '../../route-index/routeIndex';
import { isDecision } from '../announcements/announcement';
import type { Maneuver } from '../maneuvers/maneuver';
import { getFinishM } from '../progress/trip';
import { findManeuverIndexAfter, type GuidedRoute } from './guidedRoute';
import type { Session } from './session';

/** A maneuver stays on display 10 m beyond its position, because the fix may run ahead. */
const PASS_DISTANCE_M = 10;
/** The following maneuver is shown too when it lies within this distance of the next one. */
const MAX_FOLLOWING_GAP_M = { hike: 100, mtb: 200, road: 300 };
/** A notice does not hide a decision that follows within 50 m. */
const MIN_NOTICE_CLEARANCE_M = 50;

export interface Instruction {
  maneuver: Maneuver;
  distanceM: number;
  following: Maneuver | null;
}

/** Applies hysteresis, so that jitter around a turn does not switch the display. */
export function updatePassedM(passedM: number, distanceAlongM: number): number {
  return clampToRange(passedM, distanceAlongM - PASS_DISTANCE_M, distanceAlongM);
}

function findNextManeuverIndex({ maneuvers }: GuidedRoute, { passedM, progress }: Session): number {
  const lastIndex = maneuvers.length - 1;
  let index = Math.min(findManeuverIndexAfter(maneuvers, passedM), lastIndex);
  for (; index < lastIndex; index++) {
    const [maneuver, following] = [maneuvers[index], maneuvers[index + 1]];
    const gapM = following.distanceAlongM - maneuver.distanceAlongM;
    const isSuperseded = isDecision(maneuver)
      ? progress.distanceAlongM > maneuver.distanceAlongM + gapM / 2
      : gapM < MIN_NOTICE_CLEARANCE_M;
    if (!isDecision(following) || !isSuperseded) break;
  }
  return index;
}

/** Returns what the banner and the notification show while the user follows the route. */
export function getInstruction(route: GuidedRoute, session: Session): Instruction {
  const index = findNextManeuverIndex(route, session);
  const finishM = getFinishM(route.routeIndex, session.progress.trip);
  const maneuver: Maneuver =
    route.maneuvers[index].distanceAlongM <= finishM
      ? route.maneuvers[index]
      : {
          type: 'arrival',
          distanceAlongM: finishM,
          coordinate: getCoordinateAt(route.routeIndex, finishM),
        };
  const following = route.maneuvers.at(index + 1);
  const maxFollowingM = Math.min(
    maneuver.distanceAlongM + MAX_FOLLOWING_GAP_M[route.profile],
    finishM,
  );
  return {
    maneuver,
    distanceM: Math.max(0, maneuver.distanceAlongM - session.progress.distanceAlongM),
    following: following && following.distanceAlongM <= maxFollowingM ? following : null,
  };
}
