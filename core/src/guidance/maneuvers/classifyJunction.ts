import type { Way } from '../../ways/way';
import type { RoutingProfile } from '../../model/activity';
import { isAlternative } from './alternatives';
import { PROMINENCE } from './prominence';
import type { Side } from './maneuver';
import type { Exit, RouteJunction } from './routeJunctions';
import { describeTurn, MAX_STRAIGHT_DEG } from './turnAngle';

/** Up to 45°, an exit leads ahead. Beyond it, taking the exit is a turn. */
const MAX_AHEAD_DEG = 45;
/** An exit that bends 35° more than the one to take is not mistaken for the way on. */
const DISTINCT_ANGLE_DEG = 35;
/**
 * Replaces `DISTINCT_ANGLE_DEG` where the way class changes, so the surface cannot identify the
 * exit.
 */
const DISTINCT_ANGLE_AT_PATH_END_DEG = 55;
/** An exit that bends 85° more than the one to take joins from behind. */
const MERGING_ANGLE_DEG = 85;

type JunctionInstruction =
  ReturnType<typeof describeTurn> | { type: 'keep'; side: Side } | { type: 'straight' };

function haveSameName(first: Way, second: Way): boolean {
  return first.name !== null && first.name === second.name;
}

/** Rates how much `path` looks like the continuation of `approach`. */
function getContinuity(approach: Way, path: Way): number {
  return (
    Number(haveSameName(approach, path)) +
    Number(PROMINENCE[path.kind] >= PROMINENCE[approach.kind])
  );
}

/** Returns the instruction that separates `taken` from `ambiguousExits`, if they all lie on one side of it. */
function describeFork(taken: Exit, ambiguousExits: Exit[]): JunctionInstruction | null {
  const hasExitOnLeft = ambiguousExits.some(({ angleDeg }) => angleDeg < taken.angleDeg);
  const hasExitOnRight = ambiguousExits.some(({ angleDeg }) => angleDeg >= taken.angleDeg);
  if (hasExitOnLeft === hasExitOnRight) return null;
  return { type: 'keep', side: hasExitOnLeft ? 'right' : 'left' };
}

function describeExitAhead(
  { approach, taken }: RouteJunction,
  alternatives: Exit[],
  leavesMainPath: boolean,
): JunctionInstruction | null {
  const hasSameWayClass = PROMINENCE[approach.kind] === PROMINENCE[taken.path.kind];
  const distinctDeg = hasSameWayClass ? DISTINCT_ANGLE_DEG : DISTINCT_ANGLE_AT_PATH_END_DEG;
  const takenDeg = Math.abs(taken.angleDeg);
  const ambiguousExits = alternatives.filter(
    ({ angleDeg }) => Math.abs(angleDeg) < takenDeg + distinctDeg,
  );
  if (ambiguousExits.length === 0 && !leavesMainPath) return null;
  const fork = describeFork(taken, ambiguousExits);
  if (fork) return fork;
  if (takenDeg <= MAX_STRAIGHT_DEG) return { type: 'straight' };
  // "Bear right" would mislead where every other way lies further right.
  return describeFork(taken, alternatives) ?? describeTurn(taken.angleDeg);
}

/** Returns what to tell the user at `junction`, or `null` if the way on is obvious. */
export function classifyJunction(
  junction: RouteJunction,
  profile: RoutingProfile,
): JunctionInstruction | null {
  const { approach, taken } = junction;
  const takenDeg = Math.abs(taken.angleDeg);
  const turn = takenDeg > MAX_AHEAD_DEG ? describeTurn(taken.angleDeg) : null;
  if (junction.isRoundabout) return turn ?? { type: 'straight' };

  const alternatives = junction.others.filter((exit) => isAlternative(junction, exit, profile));
  const leavesMainPath = alternatives.some(
    ({ path }) => getContinuity(approach, path) > getContinuity(approach, taken.path),
  );
  const hasChoice = alternatives.some(
    ({ angleDeg }) => Math.abs(angleDeg) <= takenDeg + MERGING_ANGLE_DEG,
  );
  if (!hasChoice && !leavesMainPath) return null;
  return turn ?? describeExitAhead(junction, alternatives, leavesMainPath);
}
