import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import type { Fix } from '../../model/fix';
import { findPasses } from '../route-index/projection';
import type { RouteIndex } from '../route-index/routeIndex';
import type { Entry } from './candidates';
import { resetMatcher, updateMatcher, type Matcher } from './matcher';
import { PARAMETERS } from './parameters';
import { getWayToRoute, type ProgressState } from './progressState';
import { getNextStatus } from './status';

/** Returns the matcher with what the status says about the user's next move. */
function prepareMatcher(routeIndex: RouteIndex, state: ProgressState, fix: Fix): Matcher {
  const { matcher, trip } = state;
  if (!getWayToRoute(state)) return matcher;
  // A user who has left the route has to come back to the line, so that the status cannot flap.
  if (trip) return { ...matcher, match: null };
  const isAtStart = getDistanceM(fix, routeIndex.track[0]) <= PARAMETERS.proximityM;
  return isAtStart ? resetMatcher(matcher, 0) : matcher;
}

/**
 * A user who is not underway may begin a round trip on either arm, and another route at its end,
 * unless that lies on its first half too.
 */
function listEntries(routeIndex: RouteIndex, { trailhead, trip, status }: ProgressState): Entry[] {
  if (trip?.hasDeparted && status !== 'arrived') return [];
  const start: Entry = { distanceAlongM: 0, direction: 1 };
  if (trailhead) return [start, { distanceAlongM: trailhead.returnM, direction: -1 }];
  const { track, totalDistanceM } = routeIndex;
  const [firstPass] = findPasses(routeIndex, track[track.length - 1], PARAMETERS.searchRadiusM);
  const end: Entry = { distanceAlongM: totalDistanceM, direction: 1 };
  return firstPass.distanceAlongM > totalDistanceM / 2 ? [start, end] : [start];
}

/** Applies one fix: first the matcher, then the status machine. */
export function updateProgress(
  routeIndex: RouteIndex,
  previous: ProgressState,
  filteredFix: FilteredFix,
): ProgressState {
  if (filteredFix.quality !== 'usable') return previous;
  const { trailhead } = previous;
  let matcher = prepareMatcher(routeIndex, previous, filteredFix.fix);
  matcher = updateMatcher(routeIndex, matcher, filteredFix, listEntries(routeIndex, previous));
  const next = getNextStatus({ routeIndex, previous, matcher, filteredFix });
  if (next.status === 'arrived' && previous.status !== 'arrived') {
    matcher = resetMatcher(matcher, trailhead ? 0 : next.distanceAlongM);
  }
  return { ...next, matcher, trailhead };
}
