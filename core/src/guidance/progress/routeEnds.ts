import { getDistanceM } from '../../geometry/sphere';
import type { Fix } from '../../model/fix';
import type { RouteIndex } from '../route-index/routeIndex';
import type { Candidate, Dwell } from './progressState';

/** The end is reached at this remaining distance plus the fix's accuracy. */
const ARRIVAL_DISTANCE_M = 15;
/** On the final stretch, being at the last point counts too, and so does stopping close to it. */
const LAST_POINT_RADIUS_M = { moving: 12, resting: 40 };
/** A route whose ends lie this close together is a round trip. */
const MAX_ROUND_TRIP_OPENING_M = 150;
/** Being at the end is an arrival only after this share of the route, or the distances below. */
const MIN_COVERED_SHARE = 0.2;
const SUFFICIENT_COVERED_M = { oneWay: 150, roundTrip: 600 };

/** Tells a user who has followed the route from one who is still finding its start. */
export function isUnderway({ track, totalDistanceM }: RouteIndex, candidate: Candidate): boolean {
  if (candidate.coveredM >= SUFFICIENT_COVERED_M.roundTrip) return true;
  if (candidate.coveredM >= (totalDistanceM - ARRIVAL_DISTANCE_M) * MIN_COVERED_SHARE) return true;
  return (
    candidate.coveredM >= SUFFICIENT_COVERED_M.oneWay &&
    getDistanceM(track[0], track[track.length - 1]) > MAX_ROUND_TRIP_OPENING_M
  );
}

function isAtEnd(
  { track, totalDistanceM, finishDistanceM }: RouteIndex,
  { distanceAlongM }: Candidate,
  fix: Fix,
  dwell: Dwell | null,
): boolean {
  if (totalDistanceM - distanceAlongM <= ARRIVAL_DISTANCE_M + fix.accuracyM) return true;
  if (distanceAlongM < finishDistanceM) return false;
  const lastPoint = track[track.length - 1];
  if (getDistanceM(fix, lastPoint) <= LAST_POINT_RADIUS_M.moving) return true;
  return (
    dwell?.isRest === true && getDistanceM(dwell.center, lastPoint) <= LAST_POINT_RADIUS_M.resting
  );
}

export function hasArrived(
  routeIndex: RouteIndex,
  candidate: Candidate,
  fix: Fix,
  dwell: Dwell | null,
): boolean {
  return isAtEnd(routeIndex, candidate, fix, dwell) && isUnderway(routeIndex, candidate);
}
