import type { MappedStretch } from '../../map-matching/mappedStretches';
import type { RoutingProfile } from '../../model/activity';
import { isDriveway } from './alternatives';
import { PROMINENCE } from './prominence';
import { classifyJunction } from './classifyJunction';
import type { Maneuver, ManeuverBranch, Side } from './maneuver';
import { listRouteJunctions, type RouteJunction } from './routeJunctions';
import { getSide } from './turnAngle';

/** No maneuver is announced from further away than 250 m. */
const MAX_PRECEDING_DISTANCE_M = 250;
/** A branch that bends 60° more than the announced one is not mistaken for it. */
const MAX_MISTAKABLE_ANGLE_DEG = 60;
/** A street and the sidewalks and cycle lanes within 8° of it are one branch. */
const MAX_SAME_WAY_DEG = 8;
/** A fork within 45 m before a roundabout is the island that splits its entry from its exit. */
const MAX_SPLITTER_LENGTH_M = 45;

function listBranches({ taken, others }: RouteJunction): ManeuverBranch[] {
  const exits = [taken];
  const byProminence = [...others].sort(
    (first, second) => PROMINENCE[second.path.kind] - PROMINENCE[first.path.kind],
  );
  for (const exit of byProminence) {
    const isDistinct = exits
      .map(({ angleDeg }) => angleDeg)
      .concat(-180, 180)
      .every((angleDeg) => Math.abs(exit.angleDeg - angleDeg) > MAX_SAME_WAY_DEG);
    // The only other branch of a narrow fork is the reason for its instruction.
    if (isDistinct || others.length === 1) exits.push(exit);
  }
  return exits
    .map((exit) => ({ angleDeg: exit.angleDeg, kind: exit.path.kind, isTaken: exit === taken }))
    .sort((first, second) => first.angleDeg - second.angleDeg);
}

/** Returns whether a user who is told to turn to `side` at `junction` could turn at `earlier`. */
function isAmbiguousJunction(earlier: RouteJunction, junction: RouteJunction, side: Side): boolean {
  if (junction.isRoundabout) return false;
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

function isSplitterIsland(junction: RouteJunction, next: RouteJunction | undefined): boolean {
  return (
    next?.isRoundabout === true &&
    next.distanceAlongM - junction.distanceAlongM <= MAX_SPLITTER_LENGTH_M
  );
}

export function listJunctionManeuvers(
  { visits }: Pick<MappedStretch, 'visits'>,
  profile: RoutingProfile,
): Maneuver[] {
  const maneuvers: Maneuver[] = [];
  let unannounced: RouteJunction[] = [];
  const junctions = listRouteJunctions(visits);
  for (const [index, junction] of junctions.entries()) {
    const instruction = classifyJunction(junction, profile);
    if (!instruction) {
      unannounced.push(junction);
      continue;
    }
    if (instruction.type === 'keep' && isSplitterIsland(junction, junctions.at(index + 1)))
      continue;
    const { path } = junction.taken;
    const preceding = unannounced.filter(
      (earlier) =>
        instruction.type !== 'straight' && isAmbiguousJunction(earlier, junction, instruction.side),
    );
    maneuvers.push({
      ...instruction,
      distanceAlongM: junction.distanceAlongM,
      coordinate: junction.coordinate,
      junction: {
        isRoundabout: junction.isRoundabout,
        exitNumber: junction.exitNumber,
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
