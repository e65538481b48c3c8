import type { RouteRefusal } from '../api/route';
import { densifyLine } from '../geometry/densifyLine';
import { getDistanceM } from '../geometry/sphere';
import type { RoutingProfile } from '../model/activity';
import type { Grades } from '../model/grades';
import type { RouteSummary } from '../model/route';
import type { Coordinate, Track } from '../model/track';

/** The cell size of the elevation model, so that a straight line's profile misses no ridge. */
const STRAIGHT_POINT_SPACING_M = 30;
const MAX_STRAIGHT_POINT_COUNT = 1000;
const SAME_POSITION_TOLERANCE_M = 1;

export const SEGMENT_MODES = ['routed', 'hand'] as const;
export type SegmentMode = (typeof SEGMENT_MODES)[number];

/** `waypointIndex` is 0 for the segment's start and 1 for its end. */
export type RoutingFailure = RouteRefusal | { code: 'unavailable' };

/** The line between two consecutive points of a plan. */
export type Segment = { track: Track } & (
  | { kind: 'hand' }
  /** Straight until the router answers. */
  | { kind: 'pending' }
  /** Straight, because the router gave no line. */
  | { kind: 'failed'; failure: RoutingFailure }
  /** `isStale` marks a line that was split or reversed: it serves until the router answers. */
  | { kind: 'routed'; grades: Grades; isStale?: boolean }
  /** Untouched geometry of an imported, recorded or saved route. */
  | { kind: 'original' }
);

/** Immutable. An edit keeps the identity of every segment that it does not change. */
export interface Plan {
  profile: RoutingProfile;
  points: readonly Coordinate[];
  /** `segments[index]` leads from `points[index]` to `points[index + 1]`. */
  segments: readonly Segment[];
  /** The route that is being edited, with the activity that `profile` was derived from. */
  source?: Pick<RouteSummary, 'id' | 'activity'>;
}

export function createEmptyPlan(profile: RoutingProfile): Plan {
  return { profile, points: [], segments: [] };
}

export function createStraightTrack(from: Coordinate, to: Coordinate): Track {
  const spacingM = Math.max(
    STRAIGHT_POINT_SPACING_M,
    getDistanceM(from, to) / MAX_STRAIGHT_POINT_COUNT,
  );
  return densifyLine([from, to], spacingM);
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
