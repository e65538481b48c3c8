import { reverseTrack, type Coordinate, type Track } from '../model/track';
import {
  copyCoordinate,
  createSegment,
  getPlanLimit,
  getSegmentMode,
  isLoop,
  isSamePosition,
  isUnresolved,
  listLinkedPointIndexes,
  type Plan,
  type Segment,
  type SegmentMode,
} from './plan';
import { splitTrack } from './splitTrack';

// Where an edit takes a `mode`, it applies to new segments and to original geometry that has to be
// replaced. Every other segment keeps its own mode.

function spliceItems<Item>(
  items: readonly Item[],
  start: number,
  count: number,
  replacements: Item[] = [],
): Item[] {
  return [...items.slice(0, start), ...replacements, ...items.slice(start + count)];
}

/** Recreates each segment for which `selectMode` returns a mode. */
function rebuildSegments(
  plan: Plan,
  selectMode: (segment: Segment, index: number) => SegmentMode | false,
): Plan {
  const segments = plan.segments.map((segment, index) => {
    const mode = selectMode(segment, index);
    return mode ? createSegment(plan.points[index], plan.points[index + 1], mode) : segment;
  });
  return { ...plan, segments };
}

/** Returns `segment` with a part of its track, or with its reverse. */
function deriveSegment(segment: Segment, track: Track): Segment {
  return segment.kind === 'failed' ? { kind: 'pending', track } : { ...segment, track };
}

function reverseSegment(segment: Segment): Segment {
  const reversed = deriveSegment(segment, reverseTrack(segment.track));
  // The reverse can run against a one-way street.
  return reversed.kind === 'routed' ? { ...reversed, isStale: true } : reversed;
}

export function appendPoint(plan: Plan, coordinate: Coordinate, mode: SegmentMode): Plan {
  const point = copyCoordinate(coordinate);
  const lastPoint = plan.points.at(-1);
  if (!lastPoint) return { ...plan, points: [point] };
  if (isSamePosition(lastPoint, point)) return plan;
  const segments = [...plan.segments, createSegment(lastPoint, point, mode)];
  return { ...plan, points: [...plan.points, point], segments };
}

export function prependPoint(plan: Plan, coordinate: Coordinate, mode: SegmentMode): Plan {
  const point = copyCoordinate(coordinate);
  if (plan.points.length === 0) return { ...plan, points: [point] };
  if (isSamePosition(plan.points[0], point)) return plan;
  const segments = [createSegment(point, plan.points[0], mode), ...plan.segments];
  return { ...plan, points: [point, ...plan.points], segments };
}

/** Adds a point on a segment, where it is nearest to `coordinate`. The line stays as it is. */
export function insertPoint(plan: Plan, segmentIndex: number, coordinate: Coordinate): Plan {
  const segment = plan.segments[segmentIndex];
  const tracks = splitTrack(segment.track, coordinate);
  return {
    ...plan,
    points: spliceItems(plan.points, segmentIndex + 1, 0, [copyCoordinate(tracks[1][0])]),
    segments: spliceItems(
      plan.segments,
      segmentIndex,
      1,
      tracks.map((track) => deriveSegment(segment, track)),
    ),
  };
}

export function movePoint(
  plan: Plan,
  pointIndex: number,
  coordinate: Coordinate,
  mode: SegmentMode,
): Plan {
  const movedIndexes = listLinkedPointIndexes(plan, pointIndex);
  const isMoved = (index: number) => movedIndexes.includes(index);
  const points = plan.points.map((point, index) =>
    isMoved(index) ? copyCoordinate(coordinate) : point,
  );
  return rebuildSegments(
    { ...plan, points },
    (segment, index) => (isMoved(index) || isMoved(index + 1)) && (getSegmentMode(segment) ?? mode),
  );
}

/** The segment that closes a gap is routed if either of the two that it replaces was. */
function getGapMode(replacedSegments: readonly Segment[], mode: SegmentMode): SegmentMode {
  const modes = replacedSegments.map((segment) => getSegmentMode(segment) ?? mode);
  return modes.includes('routed') ? 'routed' : 'hand';
}

/** The start is also the end. The loop then starts and ends at its second point. */
function deleteLoopStart(plan: Plan, mode: SegmentMode): Plan {
  const { points, segments } = plan;
  return closeLoop(
    { ...plan, points: points.slice(1, -1), segments: segments.slice(1, -1) },
    getGapMode([segments[0], segments[segments.length - 1]], mode),
  );
}

/** What is planned afterwards is another route, so the plan loses its source. */
export function clearPlan(plan: Plan): Plan {
  return { ...plan, points: [], segments: [], source: undefined };
}

export function deletePoint(plan: Plan, pointIndex: number, mode: SegmentMode): Plan {
  if (plan.points.length === 1) return clearPlan(plan);
  if (pointIndex === 0 && isLoop(plan)) return deleteLoopStart(plan, mode);
  const points = spliceItems(plan.points, pointIndex, 1);
  if (pointIndex === 0) return { ...plan, points, segments: plan.segments.slice(1) };
  if (pointIndex === points.length)
    return { ...plan, points, segments: plan.segments.slice(0, -1) };
  const [from, to] = points.slice(pointIndex - 1);
  // The turning point of an out-and-back stretch leaves no gap.
  if (isSamePosition(from, to)) {
    const segments = spliceItems(plan.segments, pointIndex - 1, 2);
    return { ...plan, points: spliceItems(points, pointIndex, 1), segments };
  }
  const replacedSegments = plan.segments.slice(pointIndex - 1, pointIndex + 1);
  const segment = createSegment(from, to, getGapMode(replacedSegments, mode));
  return { ...plan, points, segments: spliceItems(plan.segments, pointIndex - 1, 2, [segment]) };
}

export function setSegmentMode(plan: Plan, segmentIndex: number, mode: SegmentMode): Plan {
  if (getSegmentMode(plan.segments[segmentIndex]) === mode) return plan;
  return rebuildSegments(plan, (_, index) => index === segmentIndex && mode);
}

/** Returns a point that the router has moved to where the user placed it. */
export function restorePoint(plan: Plan, pointIndex: number): Plan {
  const { requested } = plan.points[pointIndex];
  return requested ? movePoint(plan, pointIndex, requested, 'routed') : plan;
}

export type RuleChanges = Partial<Pick<Plan, 'profile' | 'limit' | 'date'>>;

/** Routes again, between the points as the user placed them. A new profile has its default limit. */
export function setRules(plan: Plan, changes: RuleChanges): Plan {
  const { profile = plan.profile, date = plan.date } = changes;
  const limit = changes.limit ?? (profile === plan.profile ? plan.limit : undefined);
  const changedPlan: Plan = { ...plan, profile, limit, date };
  if (
    profile === plan.profile &&
    date === plan.date &&
    getPlanLimit(changedPlan) === getPlanLimit(plan)
  )
    return plan;
  return rebuildSegments(
    plan.points.reduce((result, _, index) => restorePoint(result, index), changedPlan),
    (segment) => getSegmentMode(segment) === 'routed' && 'routed',
  );
}

export function reversePlan(plan: Plan): Plan {
  const segments = plan.segments.map(reverseSegment);
  return { ...plan, points: [...plan.points].reverse(), segments: segments.reverse() };
}

export function closeLoop(plan: Plan, mode: SegmentMode): Plan {
  return plan.points.length > 1 ? appendPoint(plan, plan.points[0], mode) : plan;
}

/**
 * Requests again the segments that failed as `unavailable` or have `hasUnknownAccess`. A
 * `RoutingError` is deterministic, so it is not retried.
 */
export function retryUnavailable(plan: Plan): Plan {
  const segments = plan.segments.map((segment) =>
    segment.kind === 'routed' && segment.hasUnknownAccess ? { ...segment, isStale: true } : segment,
  );
  return rebuildSegments(
    { ...plan, segments },
    (segment) => segment.kind === 'failed' && segment.failure.code === 'unavailable' && 'routed',
  );
}

/** Routes every segment that fell back to a straight line. */
export function retryUnresolvedSegments(plan: Plan): Plan {
  return rebuildSegments(plan, (segment) => isUnresolved(segment) && 'routed');
}
