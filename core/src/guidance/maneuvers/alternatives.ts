import type { WayKind } from '../../ways/way';
import type { RoutingProfile } from '../../model/activity';
import { isStreet, PROMINENCE } from './prominence';
import type { Exit, RouteJunction } from './routeJunctions';
import { MAX_STRAIGHT_DEG } from './turnAngle';

/** A street and a path that leave within 8° of each other run side by side. */
const MAX_PARALLEL_DEG = 8;

/** A route that bends more than 60° at a junction does not look like the way on. */
const MAX_BEND_DEG = 60;

/** Many driveways are mapped as plain service ways. On a route that uses one, they all count. */
export function isDriveway({ approach, taken }: RouteJunction, { path: { kind } }: Exit): boolean {
  const routeKinds = [approach.kind, taken.path.kind];
  if (routeKinds.includes(kind)) return false;
  if (kind === 'service') return routeKinds.every((other) => PROMINENCE[other] >= PROMINENCE.track);
  return kind === 'driveway';
}

function isSidewalkOrItsStreet(taken: Exit, exit: Exit): boolean {
  return (
    isStreet(exit.path) !== isStreet(taken.path) &&
    Math.abs(exit.angleDeg - taken.angleDeg) <= MAX_PARALLEL_DEG
  );
}

/** Returns whether `exit` is smaller than a route that is at least a `minKind` on both sides. */
function isLowerWayClass(
  { approach, taken }: RouteJunction,
  exit: Exit,
  minKind: WayKind,
): boolean {
  const routeProminence = Math.min(PROMINENCE[approach.kind], PROMINENCE[taken.path.kind]);
  return routeProminence >= PROMINENCE[minKind] && PROMINENCE[exit.path.kind] < routeProminence;
}

/** A service way straight ahead of a track that turns looks like the way on, even if it is a driveway. */
function isLaneAhead({ approach, taken }: RouteJunction, exit: Exit): boolean {
  return (
    exit.path.kind === 'service' &&
    !exit.isDeadEnd &&
    Math.abs(exit.angleDeg) <= MAX_STRAIGHT_DEG &&
    Math.abs(taken.angleDeg) > MAX_BEND_DEG &&
    !(isStreet(approach) && isStreet(taken.path))
  );
}

/** Returns whether a user who follows the route might take `exit` instead. */
export function isAlternative(
  junction: RouteJunction,
  exit: Exit,
  profile: RoutingProfile,
): boolean {
  const { taken } = junction;
  if (isLaneAhead(junction, exit)) return true;
  if (isSidewalkOrItsStreet(taken, exit) || isDriveway(junction, exit)) return false;
  if (profile !== 'hike' && isLowerWayClass(junction, exit, 'street')) return false;

  // A user who hears nothing goes straight on, even onto a lesser way or into a dead end.
  const takenDeg = Math.abs(taken.angleDeg);
  if (takenDeg > MAX_STRAIGHT_DEG && Math.abs(exit.angleDeg) < takenDeg) return true;

  // On a track, a hiker expects to be sent onto a path, whereas a cyclist expects to stay.
  return (
    !exit.isDeadEnd && !isLowerWayClass(junction, exit, profile === 'hike' ? 'street' : 'track')
  );
}
