import { isDriving } from '../../outing/arrivalEvent';
import { PARAMETERS } from '../progress/parameters';
import { isMovingBackward } from '../progress/progressQueries';
import { getSnappedPosition, type ProgressState } from '../progress/progressState';
import type { GuidedRoute } from './guidedRoute';
import type { Session } from './session';

/** Skis are often left below the summit, so `commitmentM` before it counts as reached. */
export function hasReachedSummit(
  { skiSummitM }: GuidedRoute,
  previous: Session,
  { status, distanceAlongM }: ProgressState,
): boolean {
  if (skiSummitM === null || status === 'arrived') return false;
  const isAtSummit = status === 'onRoute' && distanceAlongM >= skiSummitM - PARAMETERS.commitmentM;
  return previous.hasReachedSummit || isAtSummit;
}

/**
 * Whether going backward is the way home and no mistake: from the end of a one-way route, or down
 * the ascent of a ski tour after its summit.
 */
export function isReturning(route: GuidedRoute, previous: Session, next: ProgressState): boolean {
  const isBackward = next.status === 'wrongDirection';
  if (previous.progress.status === 'arrived') {
    const speedMps = next.matcher.lastFix?.motion.speedMps ?? 0;
    return isBackward && next.trailhead === null && !isDriving(route.activity, speedMps);
  }
  if (!previous.hasReachedSummit || route.skiSummitM === null) return false;
  const summitDistanceM = route.skiSummitM - next.distanceAlongM;
  if (isBackward) return summitDistanceM > 0;
  // At a join, the matcher has no evidence of the direction yet, so the course decides.
  const isJoining = getSnappedPosition(previous.progress) === null;
  return isJoining && summitDistanceM > PARAMETERS.commitmentM && isMovingBackward(route.routeIndex, next);
}
