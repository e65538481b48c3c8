import { getRemainingAscentM } from '../../route-index/routeIndex';
import { estimateOffRouteSec, estimateRemainingSec, type Pace } from '../arrival/pace';
import { getWayToRoute, type ProgressState } from '../progress/progressState';
import { getFinishM } from '../progress/trip';
import type { GuidedRoute } from './guidedRoute';

/** What lies between the user and the finish. */
export interface Remainder {
  distanceM: number;
  ascentM: number;
  /** Moving time at the user's pace. */
  durationSec: number;
}

interface PacedProgress {
  progress: ProgressState;
  pace: Pace;
}

/** Returns what the route alone holds from `distanceAlongM` on. */
export function getRemainderFrom(
  { routeIndex, timeProfile }: GuidedRoute,
  { progress, pace }: PacedProgress,
  distanceAlongM: number,
): Remainder {
  const finishM = getFinishM(routeIndex, progress.trip);
  const fromM = Math.min(distanceAlongM, finishM);
  return {
    distanceM: finishM - fromM,
    ascentM: getRemainingAscentM(routeIndex, fromM) - getRemainingAscentM(routeIndex, finishM),
    durationSec: estimateRemainingSec(timeProfile, pace, fromM, finishM),
  };
}

/** Away from the route, this is the straight line to it plus the route from where that ends. */
export function getRemainder(route: GuidedRoute, session: PacedProgress): Remainder {
  const { progress, pace } = session;
  // A gap of the track, such as a cable car ride, counts in none of the route's statistics.
  const isInGap = progress.status === 'approaching' && progress.trip !== null;
  const way = isInGap ? null : getWayToRoute(progress);
  const remainder = getRemainderFrom(route, session, (way?.target ?? progress).distanceAlongM);
  if (!way) return remainder;
  return {
    distanceM: remainder.distanceM + way.distanceM,
    ascentM: remainder.ascentM + Math.max(0, way.riseM),
    durationSec:
      remainder.durationSec + estimateOffRouteSec(route.activity, pace, way.distanceM, way.riseM),
  };
}
