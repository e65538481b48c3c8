import type { PathKind, PathProperties } from '../../junctions/junctionTile';
import type { RoutingProfile } from '../../model/activity';
import type { Side } from './maneuver';
import type { Exit, RouteJunction } from './routeJunctions';
import { describeTurn } from './turnAngle';

/** Up to this angle, an exit leads straight on. */
const MAX_STRAIGHT_DEG = 20;
/** Up to this angle, an exit leads ahead. Beyond it, taking the exit is a turn. */
const MAX_AHEAD_DEG = 45;
/** An exit that bends this much more than the one to take is not mistaken for the way on. */
const DISTINCT_ANGLE_DEG = 35;
/** Where the kind of way changes, the surface gives no hint. */
const DISTINCT_ANGLE_AT_PATH_END_DEG = 55;
/** An exit that bends this much more than the one to take joins from behind. */
const MERGING_ANGLE_DEG = 85;
const MAX_PARALLEL_DEG = 8;

const PROMINENCE: Record<PathKind, number> = {
  road: 3,
  street: 2,
  service: 1,
  track: 1,
  path: 0,
  steps: 0,
  driveway: 0,
};

type Instruction =
  ReturnType<typeof describeTurn> | { type: 'keep'; side: Side } | { type: 'straight' };

function haveSameName(first: PathProperties, second: PathProperties): boolean {
  return first.name !== null && first.name === second.name;
}

function isStreet({ kind }: PathProperties): boolean {
  return PROMINENCE[kind] >= PROMINENCE.street;
}

/** Many driveways are mapped as plain service ways. On a route that uses one, they all count. */
export function isDriveway({ approach, taken }: RouteJunction, { path: { kind } }: Exit): boolean {
  const routeKinds = [approach.kind, taken.path.kind];
  if (routeKinds.includes(kind)) return false;
  if (kind === 'service') return routeKinds.every((other) => PROMINENCE[other] >= PROMINENCE.track);
  return kind === 'driveway';
}

/** Returns whether a user who follows the route might take `exit` instead. */
function isAlternative(junction: RouteJunction, exit: Exit, profile: RoutingProfile): boolean {
  const { approach, taken } = junction;
  const isSidewalkOrItsStreet =
    isStreet(exit.path) !== isStreet(taken.path) &&
    Math.abs(exit.angleDeg - taken.angleDeg) <= MAX_PARALLEL_DEG;
  if (isSidewalkOrItsStreet) return false;

  if (isDriveway(junction, exit)) return false;

  // On a street, lesser ways do not count. On a track, a hiker expects to be sent onto a path.
  const isLesser = [approach, taken.path].every(
    (path) => isStreet(path) && PROMINENCE[exit.path.kind] < PROMINENCE[path.kind],
  );
  if (isLesser && profile !== 'hike') return false;

  // A walker who hears nothing goes straight on, even onto a lesser way or into a dead end.
  const takenDeg = Math.abs(taken.angleDeg);
  const isStraighter = takenDeg > MAX_STRAIGHT_DEG && Math.abs(exit.angleDeg) < takenDeg;
  return isStraighter || !(isLesser || exit.isDeadEnd);
}

/** Rates how much `path` looks like the continuation of `approach`. */
function getContinuity(approach: PathProperties, path: PathProperties): number {
  return (
    Number(haveSameName(approach, path)) +
    Number(PROMINENCE[path.kind] >= PROMINENCE[approach.kind])
  );
}

/** Returns what to tell the user at `junction`, or `null` if the way on is obvious. */
export function classifyJunction(
  junction: RouteJunction,
  profile: RoutingProfile,
): Instruction | null {
  const { approach, taken } = junction;
  const alternatives = junction.others.filter((exit) => isAlternative(junction, exit, profile));
  if (alternatives.length === 0) return null;

  const takenDeg = Math.abs(taken.angleDeg);
  const leavesMainPath = alternatives.some(
    ({ path }) => getContinuity(approach, path) > getContinuity(approach, taken.path),
  );
  const isMerge = alternatives.every(
    ({ angleDeg }) => Math.abs(angleDeg) > takenDeg + MERGING_ANGLE_DEG,
  );
  if (isMerge && !leavesMainPath) return null;
  if (takenDeg > MAX_AHEAD_DEG) return describeTurn(taken.angleDeg);

  const distinctDeg =
    approach.kind === taken.path.kind ? DISTINCT_ANGLE_DEG : DISTINCT_ANGLE_AT_PATH_END_DEG;
  const forkExits = alternatives.filter(
    ({ angleDeg }) => Math.abs(angleDeg) < takenDeg + distinctDeg,
  );
  const hasLeftExit = forkExits.some(({ angleDeg }) => angleDeg < taken.angleDeg);
  const hasRightExit = forkExits.some(({ angleDeg }) => angleDeg >= taken.angleDeg);
  if (hasLeftExit !== hasRightExit) return { type: 'keep', side: hasLeftExit ? 'right' : 'left' };
  if (forkExits.length === 0 && !leavesMainPath) return null;
  return takenDeg > MAX_STRAIGHT_DEG ? describeTurn(taken.angleDeg) : { type: 'straight' };
}
