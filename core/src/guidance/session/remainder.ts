import { estimateRemainingSec, type Pace } from '../arrival/pace';
import type { ProgressState } from '../progress/progressState';
import { getRemainingAscentM, getRemainingDistanceM } from '../route-index/routeIndex';
import type { GuidedRoute } from './guidedRoute';

/** What is left of the route. */
export interface Remainder {
  distanceM: number;
  ascentM: number;
  /** Moving time at the user's pace. */
  durationSec: number;
}

export function getRemainder(
  { routeIndex, timeProfile }: GuidedRoute,
  { progress, pace }: { progress: ProgressState; pace: Pace },
): Remainder {
  const distanceM = getRemainingDistanceM(routeIndex, progress.distanceAlongM);
  const ascentM = getRemainingAscentM(routeIndex, progress.distanceAlongM);
  const durationSec = estimateRemainingSec(timeProfile, pace, progress.distanceAlongM);
  return { distanceM, ascentM, durationSec };
}
