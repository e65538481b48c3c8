import type { PathKind, PathProperties } from '../../junctions/junctionTile';
import type { Side } from './maneuver';
import type { Exit, RouteJunction } from './routeJunctions';
import { describeTurn } from './turnAngle';

/** Up to this angle, an exit leads straight on. */
const MAX_STRAIGHT_DEG = 20;
/** Up to this angle, an exit leads ahead. Beyond it, taking the exit is a turn. */
const MAX_AHEAD_DEG = 45;
/** An exit that bends this much more than the one to take is not mistaken for the way on. */
const DISTINCT_ANGLE_DEG = 35;

const PROMINENCE: Record<PathKind, number> = {
  road: 3,
  street: 2,
  service: 1,
  track: 1,
  path: 0,
  steps: 0,
};

type Instruction =
  ReturnType<typeof describeTurn> | { type: 'keep'; side: Side } | { type: 'straight' };

function haveSameName(first: PathProperties, second: PathProperties): boolean {
  return first.name !== null && first.name === second.name;
}

/** Returns whether nobody who follows the route would consider `exit`, such as a driveway. */
export function isMinorExit(
  { approach, taken }: RouteJunction,
  { path, isDeadEnd }: Exit,
): boolean {
  const routeProminence = Math.min(PROMINENCE[approach.kind], PROMINENCE[taken.path.kind]);
  // On a forest track, a hiker expects to be sent onto any path that branches off.
  return (
    isDeadEnd || (routeProminence >= PROMINENCE.street && PROMINENCE[path.kind] < routeProminence)
  );
}

/** Rates how much `path` looks like the continuation of `approach`. */
function getContinuity(approach: PathProperties, path: PathProperties): number {
  return (
    Number(haveSameName(approach, path)) +
    Number(PROMINENCE[path.kind] >= PROMINENCE[approach.kind])
  );
}

/** Returns what to tell the user at `junction`, or `null` if the way on is obvious. */
export function classifyJunction(junction: RouteJunction): Instruction | null {
  const { approach, taken } = junction;
  const alternatives = junction.others.filter((exit) => !isMinorExit(junction, exit));
  if (alternatives.length === 0) return null;

  const takenDeg = Math.abs(taken.angleDeg);
  const leavesMainPath = alternatives.some(
    ({ path }) => getContinuity(approach, path) > getContinuity(approach, taken.path),
  );
  if (takenDeg > MAX_AHEAD_DEG) return describeTurn(taken.angleDeg);

  const forkExits = alternatives.filter(
    ({ angleDeg }) => Math.abs(angleDeg) < takenDeg + DISTINCT_ANGLE_DEG,
  );
  const hasLeftExit = forkExits.some(({ angleDeg }) => angleDeg < taken.angleDeg);
  const hasRightExit = forkExits.some(({ angleDeg }) => angleDeg >= taken.angleDeg);
  if (hasLeftExit !== hasRightExit) return { type: 'keep', side: hasLeftExit ? 'right' : 'left' };
  if (forkExits.length === 0 && !leavesMainPath) return null;
  return takenDeg > MAX_STRAIGHT_DEG ? describeTurn(taken.angleDeg) : { type: 'straight' };
}
