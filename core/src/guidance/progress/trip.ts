import { z } from 'zod';
import { getDistanceM } from '../../geometry/sphere';
import type { FilteredFix } from '../../location/locationFilter';
import { MAX_ERROR_PER_ACCURACY } from '../../location/outlierGate';
import { clampToRange } from '../../math/clampToRange';
import type { Coordinate } from '../../model/track';
import { findPasses, isOnStretch } from '../../route-index/projection';
import { getCoordinateAt, type RouteIndex } from '../../route-index/routeIndex';
import type { Match } from './candidates';
import { getPosition } from './matcher';
import { isJump } from './overlap';
import { PARAMETERS } from './parameters';
import { isAtTrailhead, isOnLastStretch, type TrailheadStretches } from './trailhead';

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
  trailhead: TrailheadStretches | null;
  filteredFix: FilteredFix;
  match: Match;
  followedFromM: number;
  firstPosition: Coordinate | null;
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
  if (match.direction < 0 && trailhead.hasStem) return true;
  const fromM =
    match.direction > 0 ? Math.max(trailhead.returnM, followedFromM) : trailhead.returnM;
  return getFollowedM(context, fromM) < PARAMETERS.commitmentM;
}

/**
 * Whether a user who `isHeadingForStart` may instead be setting out on a loop's wrong arm. The
 * matcher jumps to that arm before it has evidence of the direction.
 */
export function mayBeOnWrongArm(context: MatchContext): boolean {
  const { trailhead, match, followedFromM } = context;
  if (trailhead?.hasStem) return false;
  return match.direction < 0 || getFollowedM(context, followedFromM) < PARAMETERS.proximityM;
}

/** Departure: the user has followed the route, and on a round trip has left the trailhead. */
function isDeparture(context: MatchContext): boolean {
  const { routeIndex, trailhead, match, followedFromM } = context;
  const followedM = getFollowedM(context, followedFromM);
  return trailhead
    ? followedM >= PARAMETERS.commitmentM && !isAtTrailhead(trailhead, match.pass.distanceAlongM)
    : followedM >= Math.min(PARAMETERS.proximityM, routeIndex.totalDistanceM / 2);
}

/** One who rests is near from further away than one who passes. */
function getArrivalRadiusM({ fix, motion }: FilteredFix): number {
  if (motion.kind === 'resting') return PARAMETERS.offRouteDistanceM;
  // The recorded point and the fix can each be off by the largest error.
  const errorM = 2 * MAX_ERROR_PER_ACCURACY * fix.accuracyM;
  return clampToRange(errorM, PARAMETERS.minArrivalRadiusM, PARAMETERS.proximityM);
}

/**
 * The user is at a point of the route if they are near it and the route stays near it in between,
 * as where a recording was left running.
 */
function isAtPoint({ routeIndex, filteredFix, match }: MatchContext, pointM: number): boolean {
  if (!isOnStretch(match.pass, pointM)) return false;
  const point = getCoordinateAt(routeIndex, pointM);
  const distanceM = Math.min(
    getDistanceM(match.pass, point),
    getDistanceM(getPosition(filteredFix), point),
  );
  if (distanceM > getArrivalRadiusM(filteredFix)) return false;
  return findPasses(routeIndex, point, PARAMETERS.searchRadiusM).some(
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

/** Returns the distances at which the route passes the user's first position, ascending. */
function listJoinsM({ routeIndex, firstPosition }: MatchContext): number[] {
  const passes = firstPosition ? findPasses(routeIndex, firstPosition, PARAMETERS.proximityM) : [];
  return passes.map(({ distanceAlongM }) => distanceAlongM);
}

/** Returns where `trip` joined a round trip away from its trailhead, or else `null`. */
function findMidwayJoinM(context: MatchContext, { joinedAtM }: Trip): number | null {
  if (!context.trailhead || isAtTrailhead(context.trailhead, joinedAtM)) return null;
  // On a path that the route uses twice, `joinedAtM` is where the direction became known.
  return listJoinsM(context).find((distanceM) => !isJump(distanceM, joinedAtM)) ?? joinedAtM;
}

/** A user who came to the start along the last stretch finishes where they joined that. */
export function createTrip(context: MatchContext): Trip {
  const { trailhead, followedFromM } = context;
  const trip = { joinedAtM: followedFromM, finishM: null, hasDeparted: false };
  if (!trailhead || followedFromM > trailhead.firstStretchEndM) return trip;
  const finishM = listJoinsM(context).at(-1) ?? 0;
  const isBeforeEnd = finishM <= trailhead.returnM - PARAMETERS.commitmentM;
  return isBeforeEnd && isOnLastStretch(trailhead, finishM) ? { ...trip, finishM } : trip;
}

/** The distance followed is not enough: the GPS drift of a recorded rest adds it on one spot. */
function isUnderway(context: MatchContext, finishM: number): boolean {
  const { routeIndex, match, followedFromM } = context;
  const displacementM = getDistanceM(getCoordinateAt(routeIndex, finishM), match.pass);
  return (
    getFollowedM(context, followedFromM) >= PARAMETERS.commitmentM &&
    displacementM > PARAMETERS.proximityM &&
    (match.direction > 0 || isDeparture(context))
  );
}

/** Returns the trip that a user begins by following the route on from an arrival, if they do. */
export function findNextTrip(context: MatchContext, trip: Trip): Trip | null {
  const { routeIndex, trailhead, match } = context;
  const finishM = getFinishM(routeIndex, trip);
  if (!isUnderway(context, finishM)) return null;
  const nextTrip = { joinedAtM: 0, finishM: null, hasDeparted: false };
  if (isOnLastStretch(trailhead, match.pass.distanceAlongM)) {
    const isEndAhead = finishM < routeIndex.totalDistanceM;
    return isEndAhead ? { ...nextTrip, hasDeparted: true } : null;
  }
  return { ...nextTrip, finishM: findMidwayJoinM(context, trip) };
}

/**
 * Continues the trip of a user who is on the route and was last at `previousM`. One who jumps back
 * over the point where they joined has bypassed the trailhead, and goes round to that point.
 */
export function updateTrip(context: MatchContext, trip: Trip, previousM: number): Trip {
  const { match, followedFromM } = context;
  const { joinedAtM, hasDeparted } = trip;
  const { distanceAlongM } = match.pass;
  const hasWrapped =
    hasDeparted &&
    distanceAlongM < joinedAtM &&
    joinedAtM < previousM &&
    isJump(previousM, distanceAlongM);
  const finishM = trip.finishM ?? (hasWrapped ? findMidwayJoinM(context, trip) : null);
  const isFinishAhead = finishM !== null && distanceAlongM <= finishM + PARAMETERS.proximityM;
  return {
    joinedAtM: hasDeparted ? joinedAtM : followedFromM,
    finishM: isFinishAhead ? finishM : null,
    hasDeparted: hasDeparted || isDeparture(context),
  };
}

/** A user who goes their own way has departed too, once no trailhead reaches as far as they are. */
export function updateTripOffRoute(routeIndex: RouteIndex, trip: Trip, position: Coordinate): Trip {
  if (trip.hasDeparted) return trip;
  const distanceM = getDistanceM(position, getCoordinateAt(routeIndex, trip.joinedAtM));
  return distanceM > 2 * PARAMETERS.trailheadRadiusM ? { ...trip, hasDeparted: true } : trip;
}
