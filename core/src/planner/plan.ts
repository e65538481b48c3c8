import type { RoutingError } from '../api/route';
import { densifyLine } from '../geometry/densifyLine';
import { getDistanceM } from '../geometry/sphere';
import {
  DEFAULT_ACTIVITY_BY_PROFILE,
  getRoutingProfile,
  type Activity,
  type RoutingProfile,
} from '../model/activity';
import type { Grade } from '../model/grades';
import type { RouteSummary } from '../model/route';
import type { Coordinate, Track } from '../model/track';
import type { TravelRules } from '../ways/access';
import { DEFAULT_LIMITS, LIMITS } from '../ways/difficulty';

/** The cell size of the elevation model, so that a straight line's profile misses no ridge. */
const STRAIGHT_POINT_SPACING_M = 30;
const MAX_STRAIGHT_POINT_COUNT = 1000;
const SAME_POSITION_TOLERANCE_M = 1;

export const SEGMENT_MODES = ['routed', 'hand'] as const;
export type SegmentMode = (typeof SEGMENT_MODES)[number];

/**
 * Failures after which a leg may still exist: the server was `unavailable`, routing was `deferred`
 * while offline, or the stored tiles had no path.
 */
export const UNRESOLVED_CODES = ['unavailable', 'deferred', 'notFoundOffline'] as const;

/** `waypointIndex` is 0 for the segment's start and 1 for its end. */
export type RoutingFailure = RoutingError | { code: (typeof UNRESOLVED_CODES)[number] };

export interface PlanPoint extends Coordinate {
  /** Where the user placed the point, if the router has moved it far. */
  requested?: Coordinate;
}

/** The line between two consecutive points of a plan. */
export type Segment = { track: Track } & (
  | { kind: 'hand' }
  /** Straight until the router answers. */
  | { kind: 'pending' }
  /** Straight, because the router gave no line. */
  | { kind: 'failed'; failure: RoutingFailure }
  | {
      kind: 'routed';
      /** Marks a line that was reversed: it serves until the router answers. */
      isStale?: boolean;
      /** It was found on tiles of format 1, so its ways may be forbidden or too hard. */
      hasUnknownAccess?: boolean;
    }
  /** Untouched geometry of an imported, recorded or saved route. */
  | { kind: 'original' }
);

/** Immutable. An edit keeps the identity of every segment that it does not change. */
export interface Plan {
  profile: RoutingProfile;
  /** Read it with `getPlanLimit`. */
  limit?: Grade;
  /** The day of the outing as `YYYY-MM-DD`, if it is not today. */
  date?: string;
  points: readonly PlanPoint[];
  /** `segments[index]` leads from `points[index]` to `points[index + 1]`. */
  segments: readonly Segment[];
  /** The route that is being edited, with the activity that `profile` was derived from. */
  source?: Pick<RouteSummary, 'id' | 'activity'>;
}

export type PlanRules = TravelRules & { date: string };

export function createEmptyPlan(profile: RoutingProfile): Plan {
  return { profile, points: [], segments: [] };
}

/** Returns the activity of the edited route, unless the user has chosen another profile. */
export function getPlanActivity({ profile, source }: Plan): Activity {
  return source && getRoutingProfile(source.activity) === profile
    ? source.activity
    : DEFAULT_ACTIVITY_BY_PROFILE[profile];
}

/** Returns the hardest grade that routed segments may have. */
export function getPlanLimit({ profile, limit }: Plan): Grade {
  return limit && LIMITS[profile].includes(limit) ? limit : DEFAULT_LIMITS[profile];
}

/** A date that has passed counts as `today`. */
export function getPlanRules(plan: Plan, today: string): PlanRules {
  const date = plan.date !== undefined && plan.date > today ? plan.date : today;
  return { profile: plan.profile, limit: getPlanLimit(plan), date };
}

export function createStraightTrack(from: Coordinate, to: Coordinate): Track {
  const spacingM = Math.max(
    STRAIGHT_POINT_SPACING_M,
    getDistanceM(from, to) / MAX_STRAIGHT_POINT_COUNT,
  );
  return densifyLine([from, to].map(copyCoordinate), spacingM);
}

export function createSegment(from: Coordinate, to: Coordinate, mode: SegmentMode): Segment {
  return { kind: mode === 'hand' ? 'hand' : 'pending', track: createStraightTrack(from, to) };
}

/** Returns `undefined` for original geometry, which has no mode. */
export function getSegmentMode({ kind }: Segment): SegmentMode | undefined {
  if (kind === 'original') return undefined;
  return kind === 'hand' ? 'hand' : 'routed';
}

export function needsRouting(segment: Segment): boolean {
  return segment.kind === 'pending' || (segment.kind === 'routed' && segment.isStale === true);
}

export function isRoutingError(failure: RoutingFailure): failure is RoutingError {
  return 'waypointIndex' in failure;
}

/** Whether the segment is straight although a way may exist. */
export function isUnresolved(segment: Segment): boolean {
  return segment.kind === 'failed' && !isRoutingError(segment.failure);
}

/** Drops the other fields of a track point or a fix. */
export function copyCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

export function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return getDistanceM(first, second) < SAME_POSITION_TOLERANCE_M;
}

export function isLoop({ points }: Plan): boolean {
  return points.length > 2 && isSamePosition(points[0], points[points.length - 1]);
}

/** Returns the points that move together with `pointIndex`: a loop's start is also its end. */
export function listLinkedPointIndexes(plan: Plan, pointIndex: number): number[] {
  const endIndexes = [0, plan.points.length - 1];
  return isLoop(plan) && endIndexes.includes(pointIndex) ? endIndexes : [pointIndex];
}

export function replaceSegment(plan: Plan, segment: Segment, replacement: Segment): Plan {
  return {
    ...plan,
    segments: plan.segments.map((other) => (other === segment ? replacement : other)),
  };
}
