import type { PathProperties } from '../../junctions/junctionTile';
import type { RoutingProfile } from '../../model/activity';
import { isAlternative, PROMINENCE } from './alternatives';
import type { Side } from './maneuver';
import type { RouteJunction } from './routeJunctions';
import { describeTurn, MAX_STRAIGHT_DEG } from './turnAngle';

/** Up to this angle, an exit leads ahead. Beyond it, taking the exit is a turn. */
const MAX_AHEAD_DEG = 45;
/** An exit that bends this much more than the one to take is not mistaken for the way on. */
const DISTINCT_ANGLE_DEG = 35;
/** Where the kind of way changes, the surface gives no hint. */
const DISTINCT_ANGLE_AT_PATH_END_DEG = 55;
/** An exit that bends this much more than the one to take joins from behind. */
const MERGING_ANGLE_DEG = 85;

type Instruction =
  ReturnType<typeof describeTurn> | { type: 'keep'; side: Side } | { type: 'straight' };

function haveSameName(first: PathProperties, second: PathProperties): boolean {
  return first.name !== null && first.name === second.name;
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

  const looksAlike = PROMINENCE[approach.kind] === PROMINENCE[taken.path.kind];
  const distinctDeg = looksAlike ? DISTINCT_ANGLE_DEG : DISTINCT_ANGLE_AT_PATH_END_DEG;
  const forkExits = alternatives.filter(
    ({ angleDeg }) => Math.abs(angleDeg) < takenDeg + distinctDeg,
  );
  const hasLeftExit = forkExits.some(({ angleDeg }) => angleDeg < taken.angleDeg);
  const hasRightExit = forkExits.some(({ angleDeg }) => angleDeg >= taken.angleDeg);
  if (hasLeftExit !== hasRightExit) return { type: 'keep', side: hasLeftExit ? 'right' : 'left' };
  if (forkExits.length === 0 && !leavesMainPath) return null;
  return takenDeg > MAX_STRAIGHT_DEG ? describeTurn(taken.angleDeg) : { type: 'straight' };
}
