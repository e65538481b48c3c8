import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDegAt, type RouteIndex } from '../../route-index/routeIndex';
import { isJump } from './overlap';
import { PARAMETERS } from './parameters';
import { getSnappedPosition, type ProgressState } from './progressState';

/** Whether the user has yet to set out, so that either direction of the route may suit them. */
export function isStarting({ trip, distanceAlongM }: ProgressState): boolean {
  return trip === null || Math.abs(distanceAlongM - trip.joinedAtM) < PARAMETERS.commitmentM;
}

/** Whether the user joined the route at its end, where only the other direction makes sense. */
export function isStartingAtEnd(routeIndex: RouteIndex, state: ProgressState): boolean {
  return (
    state.status === 'onRoute' &&
    !state.trip.hasDeparted &&
    routeIndex.totalDistanceM - state.trip.joinedAtM <= PARAMETERS.proximityM
  );
}

/** Where the route passes the user several times, they first have to follow one pass. */
export function isPositionKnown(routeIndex: RouteIndex, state: ProgressState): boolean {
  const { status, distanceAlongM, matcher } = state;
  if (status !== 'onRoute' || isStartingAtEnd(routeIndex, state)) return false;
  const isAmbiguous = matcher.candidates.matches.some(
    ({ pass }) =>
      pass.offsetM <= PARAMETERS.proximityM && isJump(distanceAlongM, pass.distanceAlongM),
  );
  const isAtStart = distanceAlongM <= PARAMETERS.proximityM;
  return !isAmbiguous || isAtStart || isPositionConfirmed(state);
}

/** Whether the user has followed the route far enough since the last jump to rule out an error. */
export function isPositionConfirmed({ status, distanceAlongM, matcher }: ProgressState): boolean {
  return status === 'onRoute' && distanceAlongM - matcher.followedFromM >= PARAMETERS.commitmentM;
}

/** Whether the user is on the line with a course over 90° from the route's. The status lags this. */
export function isMovingBackward(routeIndex: RouteIndex, state: ProgressState): boolean {
  const courseDeg = state.matcher.lastFix?.motion.courseDeg ?? null;
  if (courseDeg === null || !getSnappedPosition(state)) return false;
  const bearingDeg = getBearingDegAt(routeIndex, state.distanceAlongM);
  return Math.abs(getTurnAngleDeg(courseDeg, bearingDeg)) > 90;
}
