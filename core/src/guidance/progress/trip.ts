import { z } from 'zod';
import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import { findPasses, isOnStretch } from '../route-index/projection';
import { getCoordinateAt, type RouteIndex } from '../route-index/routeIndex';
import type { Match } from './candidates';
import { getPosition } from './matcher';
import { PARAMETERS } from './parameters';
import { isAtTrailhead, isOnLastStretch, type Trailhead } from './trailhead';

/** One traversal of the route, from joining it to the arrival. */
export const tripSchema = z.object({
  /** Where the user began to follow the route. */
  joinedAtM: z.number(),
  /** The point of a round trip where the user first joined it. `null` is the route's end. */
  finishM: z.number().nullable(),
  hasDeparted: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;

/** The result of the matcher, with the route and the fix that it refers to. */
export interface MatchContext {
  routeIndex: RouteIndex;
  trailhead: Trailhead | null;
  filteredFix: FilteredFix;
  match: Match;
  followedFromM: number;
}

export function getFinishM(routeIndex: RouteIndex, trip: Trip | null): number {
  return trip?.finishM ?? routeIndex.totalDistanceM;
}

function getFollowedM({ match }: MatchContext, fromM: number): number {
  return (match.pass.distanceAlongM - fromM) * match.direction;
}

/** Before the departure, a round trip's last stretch is a way to its start, or else away from it. */
export function isHeadingForStart(context: MatchContext): boolean {
  const { trailhead, match, followedFromM } = context;
  if (!trailhead || !isOnLastStretch(trailhead, match.pass.distanceAlongM)) return false;
  const fromM =
    match.direction > 0 ? Math.max(trailhead.returnM, followedFromM) : trailhead.returnM;
  return getFollowedM(context, fromM) < PARAMETERS.commitmentM;
}

/** Departure: the user has followed the route, and on a round trip has left the trailhead. */
function isDeparture(context: MatchContext): boolean {
  const { routeIndex, trailhead, match, followedFromM } = context;
  const followedM = getFollowedM(context, followedFromM);
  return trailhead
    ? followedM >= PARAMETERS.commitmentM && !isAtTrailhead(trailhead, match.pass.distanceAlongM)
    : followedM >= Math.min(PARAMETERS.proximityM, routeIndex.totalDistanceM / 2);
}

/**
 * The user is at a point of the route if they are near it and the route stays near it in between,
 * as where a recording was left running. One who rests is near from further away than one who passes.
 */
function isAtPoint({ routeIndex, filteredFix, match }: MatchContext, pointM: number): boolean {
  if (!isOnStretch(match.pass, pointM)) return false;
  const { offRouteDistanceM, arrivalRadiusM, searchRadiusM } = PARAMETERS;
  const point = getCoordinateAt(routeIndex, pointM);
  const distanceM = Math.min(
    getDistanceM(match.pass, point),
    getDistanceM(getPosition(filteredFix), point),
  );
  const { fix, motion } = filteredFix;
  const radiusM = motion.kind === 'resting' ? offRouteDistanceM : arrivalRadiusM + fix.accuracyM;
  if (distanceM > radiusM) return false;
  return findPasses(routeIndex, point, searchRadiusM).some(
    (pass) => isOnStretch(pass, pointM) && isOnStretch(pass, match.pass.distanceAlongM),
  );
}

/** Arrival: a user who has departed comes to the finish, or to either end of a round trip. */
export function isArrival(context: MatchContext, trip: Trip): boolean {
  if (!trip.hasDeparted) return false;
  const isAtFinish = isAtPoint(context, getFinishM(context.routeIndex, trip));
  return context.trailhead
    ? isAtFinish || isAtPoint(context, 0)
    : isAtFinish && context.match.direction > 0;
}

/** Returns the trip that a user begins by following the route on from an arrival, if they do. */
export function findNextTrip(context: MatchContext, { joinedAtM }: Trip): Trip | null {
  const { routeIndex, trailhead, match, followedFromM } = context;
  const { totalDistanceM } = routeIndex;
  const isUnderway =
    getFollowedM(context, followedFromM) >= PARAMETERS.commitmentM &&
    !isAtPoint(context, totalDistanceM) &&
    (match.direction > 0
      ? !isOnLastStretch(trailhead, match.pass.distanceAlongM)
      : isDeparture(context));
  if (!isUnderway) return null;
  const hasRestOfLoop = trailhead !== null && !isAtTrailhead(trailhead, joinedAtM);
  return { joinedAtM: 0, finishM: hasRestOfLoop ? joinedAtM : null, hasDeparted: false };
}

/** Starts or continues the trip of a user who is on the route. */
export function updateTrip(context: MatchContext, trip: Trip | null): Trip {
  const { match, followedFromM } = context;
  const finishM = trip?.finishM ?? null;
  const isFinishAhead =
    finishM !== null && match.pass.distanceAlongM <= finishM + PARAMETERS.proximityM;
  return {
    joinedAtM: trip?.hasDeparted ? trip.joinedAtM : followedFromM,
    finishM: isFinishAhead ? finishM : null,
    hasDeparted: trip?.hasDeparted === true || isDeparture(context),
  };
}
