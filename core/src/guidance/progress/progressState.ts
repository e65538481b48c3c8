import { z } from 'zod';
import type { Coordinate } from '../../model/track';
import type { RouteIndex } from '../../route-index/routeIndex';
import { createMatcher, type Matcher } from './matcher';
import { PARAMETERS } from './parameters';
import type { Entry } from './prior';
import { findTrailhead, getRestartM, listEntries, type TrailheadStretches } from './trailhead';
import { tripSchema, type Trip } from './trip';
import type { WayToRoute } from './wayToRoute';

/**
 * No status is final. `distanceAlongM` is 0 before the route is reached, and keeps its value while
 * the user is away from it. `trip` is `null` before the route is reached.
 */
export type StatusState = { distanceAlongM: number } & (
  | { status: 'locating'; trip: Trip | null }
  /** Before the route is reached, and within a gap of the track. */
  | { status: 'approaching'; trip: Trip | null; wayToRoute: WayToRoute }
  | {
      status: 'onRoute' | 'wrongDirection';
      trip: Trip;
      snappedPosition: Coordinate;
      /** Since when the fixes are beyond the off-route distance, on the location filter's clock. */
      deviatingSinceSec: number | null;
    }
  | { status: 'offRoute'; trip: Trip; wayToRoute: WayToRoute }
  | { status: 'arrived'; trip: Trip }
);

export type ProgressState = StatusState & {
  matcher: Matcher;
  /** The first position that was matched to the route. */
  firstPosition: Coordinate | null;
  /** `trailhead` and `entries` depend on the route alone. */
  trailhead: TrailheadStretches | null;
  entries: readonly Entry[];
};

/** All that is stored of progress. It holds no costs, so the model can change between versions. */
export const progressCheckpointSchema = z.object({
  distanceAlongM: z.number(),
  trip: tripSchema.nullable(),
  hasArrived: z.boolean().optional(),
});
type ProgressCheckpoint = z.infer<typeof progressCheckpointSchema>;

const START: ProgressCheckpoint = { distanceAlongM: 0, trip: null };

export function createProgressState(
  routeIndex: RouteIndex,
  { distanceAlongM, trip, hasArrived } = START,
): ProgressState {
  const trailhead = findTrailhead(routeIndex);
  return {
    ...(trip && hasArrived ? { status: 'arrived', trip } : { status: 'locating', trip }),
    distanceAlongM,
    matcher: createMatcher(hasArrived ? getRestartM(trailhead, distanceAlongM) : distanceAlongM),
    firstPosition: null,
    trailhead,
    entries: listEntries(routeIndex, trailhead),
  };
}

/** Returns the user's position on the line while they follow it, in either direction. */
export function getSnappedPosition(state: StatusState): Coordinate | null {
  return state.status === 'onRoute' || state.status === 'wrongDirection'
    ? state.snappedPosition
    : null;
}

export function getWayToRoute(state: StatusState): WayToRoute | null {
  return state.status === 'approaching' || state.status === 'offRoute' ? state.wayToRoute : null;
}

/**
 * Continues `state` on the reversed track: the distance that lay behind the user now remains. A user
 * who is still at the start, or has arrived, begins anew, so that a whole round trip lies ahead.
 */
export function reverseProgress(reversedIndex: RouteIndex, state: ProgressState): ProgressState {
  const { totalDistanceM } = reversedIndex;
  const distanceAlongM = totalDistanceM - state.distanceAlongM;
  if (Math.min(distanceAlongM, state.distanceAlongM) <= PARAMETERS.proximityM) {
    return createProgressState(reversedIndex);
  }
  const trip = { joinedAtM: 0, finishM: totalDistanceM, hasDeparted: true };
  return createProgressState(reversedIndex, { distanceAlongM, trip });
}
