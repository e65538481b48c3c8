import type { RouteIndex } from '../route-index/routeIndex';
import { FORWARD } from './direction';
import type { ProgressState } from './progressState';

/**
 * Returns the state for `reverseTrack(routeIndex.track)` at the same position on the same pass: the
 * distance that lay behind the user now remains.
 */
export function reverseProgress(routeIndex: RouteIndex, state: ProgressState): ProgressState {
  if (state.candidates.length === 0) return state;
  const distanceAlongM = routeIndex.totalDistanceM - state.distanceAlongM;
  return {
    ...state,
    status: state.snappedPosition ? 'onRoute' : state.status,
    distanceAlongM,
    candidates: [{ ...state.candidates[0], distanceAlongM, ...FORWARD }],
  };
}
