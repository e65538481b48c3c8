import { getTurnAngleDeg } from '../../geometry/angles';
import { getBearingDegAt, type RouteIndex } from '../../route-index/routeIndex';
import type { Match } from './candidates';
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

/** Returns the candidates on other parts of the route than the user's position. */
function listOtherMatches({ distanceAlongM, matcher }: ProgressState): Match[] {
  return matcher.candidates.matches.filter(({ pass }) =>
    isJump(distanceAlongM, pass.distanceAlongM),
  );
}

/** Where the route passes the user several times, they first have to follow one pass. */
export function isPositionKnown(routeIndex: RouteIndex, state: ProgressState): boolean {
  if (state.status !== 'onRoute' || isStartingAtEnd(routeIndex, state)) return false;
  const isAtStart = state.distanceAlongM <= PARAMETERS.proximityM;
  return isAtStart || listOtherMatches(state).length === 0 || isPositionConfirmed(state);
}

/**
 * Whether the user has followed the route far enough since the last jump to rule out an error. GPS
 * drift across hairpins adds that distance too, so other parts must also cost as much as a skip.
 */
export function isPositionConfirmed(state: ProgressState): boolean {
  const { match, followedFromM } = state.matcher;
  if (state.status !== 'onRoute' || !match) return false;
  return (
    state.distanceAlongM - followedFromM >= PARAMETERS.commitmentM &&
    listOtherMatches(state).every(
      ({ costNats }) => costNats - match.costNats >= PARAMETERS.leaveNats,
    )
  );
}

/** Whether the user is on the line with a course over 90° from the route's. The status lags this. */
export function isMovingBackward(routeIndex: RouteIndex, state: ProgressState): boolean {
  const courseDeg = state.matcher.lastFix?.motion.courseDeg ?? null;
  if (courseDeg === null || !getSnappedPosition(state)) return false;
  const bearingDeg = getBearingDegAt(routeIndex, state.distanceAlongM);
  return Math.abs(getTurnAngleDeg(courseDeg, bearingDeg)) > 90;
}
