import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getSnappedPosition } from '@forcella/core/guidance/progress/progressState';
import { getBearingDegAt } from '@forcella/core/guidance/route-index/routeIndex';
import type { Fix } from '@forcella/core/model/fix';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';

/** Further from the line, the dot shows the real position, so a wrong fork is seen early. */
const MAX_SNAP_DISTANCE_M = 12;

export function getShownPosition({ fix, session }: ActiveGuidance): Fix | null {
  const snappedPosition = getSnappedPosition(session.progress);
  if (!fix || !snappedPosition) return fix;
  return getDistanceM(fix, snappedPosition) <= MAX_SNAP_DISTANCE_M
    ? { ...fix, ...snappedPosition }
    : fix;
}

/** The route's bearing is the steadiest while the user follows it; the compass serves at a rest. */
export function getTravelBearingDeg(
  { route, session, motion }: ActiveGuidance,
  compassHeadingDeg: number | null,
): number {
  const { status, distanceAlongM } = session.progress;
  const courseDeg = motion?.courseDeg ?? null;
  if (courseDeg === null && compassHeadingDeg !== null) return compassHeadingDeg;
  const isFollowing = status === 'onRoute' && session.cursor.isAdvancing;
  return isFollowing ? getBearingDegAt(route.routeIndex, distanceAlongM) : (courseDeg ?? 0);
}
