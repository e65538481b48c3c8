import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getSnappedPosition } from '@forcella/core/guidance/progress/progressState';
import {
  getActiveLeg,
  getConnectorGuidance,
} from '@forcella/core/guidance/rerouting/reroutingState';
import type { Fix } from '@forcella/core/model/fix';
import { getBearingDegAt } from '@forcella/core/route-index/routeIndex';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';

/** Further from the line, the dot shows the real position, so a wrong fork is seen early. */
const MAX_SNAP_DISTANCE_M = 12;

export function getShownPosition(guidance: ActiveGuidance): Fix | null {
  const { fix } = guidance;
  const snappedPosition = getSnappedPosition(getActiveLeg(guidance).session.progress);
  if (!fix || !snappedPosition) return fix;
  return getDistanceM(fix, snappedPosition) <= MAX_SNAP_DISTANCE_M
    ? { ...fix, ...snappedPosition }
    : fix;
}

/** The route's bearing is the steadiest while the user follows it. */
export function getTravelBearingDeg(guidance: ActiveGuidance): number {
  const { route, session } = getActiveLeg(guidance);
  const { status, distanceAlongM } = session.progress;
  const courseDeg = guidance.motion?.courseDeg ?? null;
  const hasSetOut = !getConnectorGuidance(guidance.rerouting)?.departure;
  const isFollowing = status === 'onRoute' && session.cursor.isAdvancing && hasSetOut;
  return isFollowing ? getBearingDegAt(route.routeIndex, distanceAlongM) : (courseDeg ?? 0);
}
