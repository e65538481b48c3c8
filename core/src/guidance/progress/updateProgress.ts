import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import type { Fix } from '../../model/fix';
import type { RouteIndex } from '../../route-index/routeIndex';
import { createMatcher, resetMatcher, updateMatcher, type Matcher } from './matcher';
import { PARAMETERS } from './parameters';
import { getWayToRoute, type ProgressState } from './progressState';
import { getNextStatus } from './status';
import { getRestartM } from './trailhead';
import { getFinishM } from './trip';

/** Returns the matcher with what the status says about the user's next move. */
function prepareMatcher(routeIndex: RouteIndex, state: ProgressState, fix: Fix): Matcher {
  const { matcher, trip } = state;
  if (!getWayToRoute(state)) return matcher;
  // A user who has left the route has to come back to the line, so that the status cannot flap.
  if (trip) return matcher.match ? { ...matcher, match: null } : matcher;
  const isAtStart = getDistanceM(fix, routeIndex.track[0]) <= PARAMETERS.proximityM;
  return isAtStart ? resetMatcher(matcher, 0) : matcher;
}

/** Applies a fix of a drive away from the finish, which is no evidence of setting out again. */
export function holdArrival(
  routeIndex: RouteIndex,
  state: ProgressState,
  filteredFix: FilteredFix,
): ProgressState {
  const { trip, firstPosition, trailhead, entries } = state;
  if (!trip) return state;
  const distanceAlongM = getFinishM(routeIndex, trip);
  const matcher = {
    ...createMatcher(getRestartM(trailhead, distanceAlongM)),
    lastFix: filteredFix,
  };
  return { status: 'arrived', distanceAlongM, trip, matcher, firstPosition, trailhead, entries };
}

/** Applies one fix: first the matcher, then the status machine. A user who `isGliding` cannot be climbing. */
export function updateProgress(
  routeIndex: RouteIndex,
  previous: ProgressState,
  filteredFix: FilteredFix,
  isGliding = false,
): ProgressState {
  if (filteredFix.quality !== 'usable') return previous;
  const { trailhead, entries } = previous;
  const isUnderway = previous.trip?.hasDeparted === true && previous.status !== 'arrived';
  let matcher = prepareMatcher(routeIndex, previous, filteredFix.fix);
  matcher = updateMatcher(routeIndex, matcher, filteredFix, isUnderway ? [] : entries, isGliding);
  const next = getNextStatus({ routeIndex, previous, matcher, filteredFix });
  const firstPosition = previous.firstPosition ?? matcher.match?.pass ?? null;
  if (next.status === 'arrived' && previous.status !== 'arrived') {
    matcher = resetMatcher(matcher, getRestartM(trailhead, next.distanceAlongM));
  }
  return { ...next, matcher, firstPosition, trailhead, entries };
}
