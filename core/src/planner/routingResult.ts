import type { RouteResponse } from '../api/route';
import { getDistanceM } from '../geometry/sphere';
import type { Coordinate, Track } from '../model/track';
import {
  copyCoordinate,
  createStraightTrack,
  isRoutingError,
  isSamePosition,
  listLinkedPointIndexes,
  replaceSegment,
  type Plan,
  type PlanPoint,
  type RoutingFailure,
  type Segment,
} from './plan';

/** An offset below 50 m between a point and its path is within the precision of a tap. */
export const MIN_REPORTED_OFFSET_M = 50;

/** The answer of the server's router or of the phone's. */
export interface RoutedLeg extends Pick<RouteResponse, 'gradeDistancesM'> {
  track: Track;
  hasUnknownAccess?: boolean;
}

/** A point that was placed far from the path that the router took. */
export interface PointOffset {
  pointIndex: number;
  distanceM: number;
  /** Whether the point was moved onto the path. Otherwise a straight line leads to it. */
  isMoved: boolean;
}

/** A point stays in place once a hand-drawn, original or routed line ends at it. */
function isAnchored(plan: Plan, pointIndex: number): boolean {
  return listLinkedPointIndexes(plan, pointIndex)
    .flatMap((index) => plan.segments.slice(Math.max(0, index - 1), index + 1))
    .some(({ kind }) => kind !== 'pending' && kind !== 'failed');
}

/** Pending neighbours keep their identity, so that their running requests stay valid. */
function snapPoint(plan: Plan, pointIndex: number, pathPoint: Coordinate): Plan {
  if (isAnchored(plan, pointIndex)) return plan;
  const movedIndexes = listLinkedPointIndexes(plan, pointIndex);
  const requested = plan.points[pointIndex].requested ?? plan.points[pointIndex];
  const movedPoint: PlanPoint = copyCoordinate(pathPoint);
  if (getDistanceM(requested, pathPoint) >= MIN_REPORTED_OFFSET_M) movedPoint.requested = requested;
  const points = plan.points.map((point, index) =>
    movedIndexes.includes(index) ? movedPoint : point,
  );
  const segments = plan.segments.map((segment, index) =>
    segment.kind === 'failed' && (movedIndexes.includes(index) || movedIndexes.includes(index + 1))
      ? { ...segment, track: createStraightTrack(points[index], points[index + 1]) }
      : segment,
  );
  return { ...plan, points, segments };
}

function extendTrack(from: Coordinate, track: Track, to: Coordinate): Track {
  const end = track[track.length - 1];
  const approach = isSamePosition(from, track[0]) ? [] : createStraightTrack(from, track[0]);
  const departure = isSamePosition(end, to) && track.length > 1 ? [] : createStraightTrack(end, to);
  return approach.slice(0, -1).concat(track, departure.slice(1));
}

/** Gives a segment the router's line, and moves its free end points onto that line. */
export function applyRoute(
  plan: Plan,
  segment: Segment,
  { track, hasUnknownAccess }: RoutedLeg,
): { plan: Plan; offsets: PointOffset[] } {
  const segmentIndex = plan.segments.indexOf(segment);
  const pathPoints = [track[0], track[track.length - 1]];
  const offsets = pathPoints
    .map((pathPoint, end) => ({
      pointIndex: segmentIndex + end,
      distanceM: getDistanceM(plan.points[segmentIndex + end], pathPoint),
      isMoved: !isAnchored(plan, segmentIndex + end),
    }))
    .filter(({ distanceM }) => distanceM >= MIN_REPORTED_OFFSET_M);
  const snappedPlan = pathPoints.reduce(
    (result, pathPoint, end) => snapPoint(result, segmentIndex + end, pathPoint),
    plan,
  );
  const routedSegment: Segment = {
    kind: 'routed',
    track: extendTrack(
      snappedPlan.points[segmentIndex],
      track,
      snappedPlan.points[segmentIndex + 1],
    ),
    ...(hasUnknownAccess && { hasUnknownAccess }),
  };
  return { plan: replaceSegment(snappedPlan, segment, routedSegment), offsets };
}

/** Leaves the segment straight. A stale line is kept unless the router has refused it. */
export function applyRoutingFailure(plan: Plan, segment: Segment, failure: RoutingFailure): Plan {
  if (segment.kind === 'routed' && !isRoutingError(failure)) return plan;
  const segmentIndex = plan.segments.indexOf(segment);
  const track = createStraightTrack(plan.points[segmentIndex], plan.points[segmentIndex + 1]);
  return replaceSegment(plan, segment, { kind: 'failed', failure, track });
}
