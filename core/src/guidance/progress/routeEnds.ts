import { getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { RouteIndex } from '../route-index/routeIndex';
import type { Candidate } from './progressState';

/** The end is reached at this remaining distance plus the fix's accuracy. */
const ARRIVAL_DISTANCE_M = 15;
/** The position can lag on final switchbacks, so standing at the last point counts as well. */
const FINAL_STRETCH_M = 70;
const LAST_POINT_RADIUS_M = 12;
/** A route whose ends lie this close together is a round trip. */
const MAX_ROUND_TRIP_OPENING_M = 150;
/** Being at the end is an arrival only after this share of the route, or the distances below. */
const MIN_COVERED_SHARE = 0.2;
const SUFFICIENT_COVERED_M = { oneWay: 60, roundTrip: 600 };

/** Tells a user who has followed the route from one who is still finding its start. */
export function isUnderway({ track, totalDistanceM }: RouteIndex, candidate: Candidate): boolean {
  if (candidate.coveredM >= SUFFICIENT_COVERED_M.roundTrip) return true;
  if (candidate.coveredM >= (totalDistanceM - ARRIVAL_DISTANCE_M) * MIN_COVERED_SHARE) return true;
  return (
    candidate.coveredM >= SUFFICIENT_COVERED_M.oneWay &&
    getDistanceM(track[0], track[track.length - 1]) > MAX_ROUND_TRIP_OPENING_M
  );
}

export function hasArrived(routeIndex: RouteIndex, candidate: Candidate, fix: Fix): boolean {
  const { track, totalDistanceM, finishDistanceM } = routeIndex;
  const { distanceAlongM } = candidate;
  const isNearAlongRoute = totalDistanceM - distanceAlongM <= ARRIVAL_DISTANCE_M + fix.accuracyM;
  const isOnFinalStretch =
    distanceAlongM >= Math.min(finishDistanceM, totalDistanceM - FINAL_STRETCH_M);
  const isAtLastPoint =
    isOnFinalStretch && getDistanceM(fix, track[track.length - 1]) <= LAST_POINT_RADIUS_M;
  return (isNearAlongRoute || isAtLastPoint) && isUnderway(routeIndex, candidate);
}
