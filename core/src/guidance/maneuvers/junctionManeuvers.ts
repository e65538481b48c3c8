import type { RoutingProfile } from '../../model/activity';
import type { MappedStretch } from '../map-matching/mappedStretches';
import { isDriveway } from './alternatives';
import { classifyJunction } from './classifyJunction';
import type { Maneuver, ManeuverBranch, Side } from './maneuver';
import { listRouteJunctions, type RouteJunction } from './routeJunctions';
import { getSide } from './turnAngle';

/** No maneuver is announced from further away than this. */
const MAX_PRECEDING_DISTANCE_M = 250;
/** A branch that bends this much more than the announced one is not mistaken for it. */
const MAX_MISTAKABLE_ANGLE_DEG = 60;

function listBranches({ taken, others }: RouteJunction): ManeuverBranch[] {
  return [taken, ...others]
    .map((exit) => ({ angleDeg: exit.angleDeg, kind: exit.path.kind, isTaken: exit === taken }))
    .sort((first, second) => first.angleDeg - second.angleDeg);
}

/** Returns whether a user who is told to turn to `side` at `junction` could turn at `earlier`. */
function isMistakable(earlier: RouteJunction, junction: RouteJunction, side: Side): boolean {
  if (junction.distanceAlongM - earlier.distanceAlongM > MAX_PRECEDING_DISTANCE_M) return false;
  const maxAngleDeg = Math.abs(junction.taken.angleDeg) + MAX_MISTAKABLE_ANGLE_DEG;
  return earlier.others.some(
    (exit) =>
      getSide(exit.angleDeg) === side &&
      Math.abs(exit.angleDeg) <= maxAngleDeg &&
      !exit.isDeadEnd &&
      !isDriveway(junction, exit),
  );
}

export function listJunctionManeuvers(
  { visits }: MappedStretch,
  profile: RoutingProfile,
): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  let unannounced: RouteJunction[] = [];
  for (const junction of listRouteJunctions(visits)) {
    const instruction = classifyJunction(junction, profile);
    if (!instruction) {
      unannounced.push(junction);
      continue;
    }
    const { path } = junction.taken;
    const preceding = unannounced.filter(
      (earlier) =>
        instruction.type !== 'straight' && isMistakable(earlier, junction, instruction.side),
    );
    maneuvers.push({
      ...instruction,
      distanceAlongM: junction.distanceAlongM,
      coordinate: junction.coordinate,
      junction: {
        branches: listBranches(junction),
        precedingJunctionsM: preceding.map(({ distanceAlongM }) => distanceAlongM),
        pathName: path.name,
        routeNumber: profile === 'hike' ? path.hikingRouteNumber : path.cyclingRouteNumber,
      },
    });
    unannounced = [];
  }
  return maneuvers;
}
