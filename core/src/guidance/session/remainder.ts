import { estimateOffRouteSec, estimateRemainingSec, type Pace } from '../arrival/pace';
import { getWayToRoute, type ProgressState } from '../progress/progressState';
import { getFinishM } from '../progress/trip';
import { getRemainingAscentM } from '../route-index/routeIndex';
import type { GuidedRoute } from './guidedRoute';

/** What lies between the user and the finish. */
export interface Remainder {
  distanceM: number;
  ascentM: number;
  /** Moving time at the user's pace. */
  durationSec: number;
}

/** Away from the route, this is the way to it plus the route from where that way ends. */
export function getRemainder(
  { routeIndex, timeProfile, activity }: GuidedRoute,
  { progress, pace }: { progress: ProgressState; pace: Pace },
): Remainder {
  // A gap of the track, such as a cable car ride, counts in none of the route's figures.
  const isInGap = progress.status === 'approaching' && progress.trip !== null;
  const way = isInGap ? null : getWayToRoute(progress);
  const finishM = getFinishM(routeIndex, progress.trip);
  const fromM = Math.min((way?.target ?? progress).distanceAlongM, finishM);
  const distanceM = finishM - fromM;
  const ascentM = getRemainingAscentM(routeIndex, fromM) - getRemainingAscentM(routeIndex, finishM);
  const durationSec = estimateRemainingSec(timeProfile, pace, fromM, finishM);
  if (!way) return { distanceM, ascentM, durationSec };
  return {
    distanceM: distanceM + way.distanceM,
    ascentM: ascentM + Math.max(0, way.riseM),
    durationSec: durationSec + estimateOffRouteSec(activity, pace, way.distanceM, way.riseM),
  };
}
