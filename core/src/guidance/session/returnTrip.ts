import { PARAMETERS } from '../progress/parameters';
import { isMovingBackward } from '../progress/progressQueries';
import { getWayToRoute, type ProgressState } from '../progress/progressState';
import type { GuidedRoute } from './guidedRoute';
import type { Session } from './session';

/** A ski tour's ascent is a way home from `commitmentM` before the summit, where skis are often left. */
export function getReversibleUntilM(
  { skiSummitM }: GuidedRoute,
  previous: Session,
  { status, distanceAlongM, trailhead }: ProgressState,
): number {
  // At the end of a one-way route, the way home still lies ahead.
  if (status === 'arrived') return trailhead ? 0 : skiSummitM;
  const hasReachedSummit =
    status === 'onRoute' && distanceAlongM >= skiSummitM - PARAMETERS.commitmentM;
  return Math.max(previous.reversibleUntilM, hasReachedSummit ? skiSummitM : 0);
}

/**
 * Returns `reversibleUntilM` for the route that `pendingReturn` reverses. Within `trailheadRadiusM`
 * of the former finish, the user may come to it again. From there, all of the route is the way home.
 * A skier has been at the summit by then.
 */
export function getReversibleAgainUntilM(
  { routeIndex, skiSummitM }: GuidedRoute,
  pendingReturn: ProgressState,
): number {
  const isHeadingForFormerFinish = pendingReturn.distanceAlongM < PARAMETERS.trailheadRadiusM;
  return isHeadingForFormerFinish
    ? routeIndex.totalDistanceM
    : Math.max(PARAMETERS.trailheadRadiusM, skiSummitM);
}

/**
 * Whether going backward is the way home and no mistake: from the end of a one-way route, or down
 * the ascent of a ski tour after its summit.
 */
export function isReturning(route: GuidedRoute, previous: Session, next: ProgressState): boolean {
  const isBackward = next.status === 'wrongDirection';
  if (previous.progress.status === 'arrived') return isBackward && next.trailhead === null;
  const marginM = previous.reversibleUntilM - next.distanceAlongM;
  if (isBackward) return marginM > 0;
  // At a join, the matcher has no evidence of the direction yet, so the course decides.
  const isJoining = getWayToRoute(previous.progress) !== null;
  return isJoining && marginM > PARAMETERS.commitmentM && isMovingBackward(route.routeIndex, next);
}
