import Flatbush from 'flatbush';
import { getPlaneDistanceM, interpolatePoint, type PlanePoint } from '../plane';

type PlaneSegment = [from: PlanePoint, to: PlanePoint];

/** Segments that only touch at an end do not cross. */
function findCrossing(
  [from, to]: PlaneSegment,
  [otherFrom, otherTo]: PlaneSegment,
): PlanePoint | undefined {
  const getSide = (start: PlanePoint, end: PlanePoint, point: PlanePoint) =>
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  const fromSide = getSide(otherFrom, otherTo, from);
  const toSide = getSide(otherFrom, otherTo, to);
  const isCrossing =
    fromSide * toSide < 0 && getSide(from, to, otherFrom) * getSide(from, to, otherTo) < 0;
  return isCrossing ? interpolatePoint(from, to, fromSide / (fromSide - toSide)) : undefined;
}

function getBox([from, to]: PlaneSegment): [number, number, number, number] {
  return [
    Math.min(from.x, to.x),
    Math.min(from.y, to.y),
    Math.max(from.x, to.x),
    Math.max(from.y, to.y),
  ];
}

function listSegments(line: PlanePoint[]): PlaneSegment[] {
  return line.slice(1).map((to, index) => [line[index], to]);
}

/** Cuts out every stretch between two passes of `line` through the same point. */
export function removeLoops(line: PlanePoint[]): PlanePoint[] {
  const segments = listSegments(line);
  for (const [index, segment] of segments.entries()) {
    const laterIndex = segments.findLastIndex((other) => findCrossing(segment, other));
    if (laterIndex > index) return removeLoops(line.toSpliced(index + 1, laterIndex - index));
  }
  return line;
}

/** Returns `lines` with a shared point wherever two of them cross. */
export function connectCrossings(lines: PlanePoint[][]): PlanePoint[][] {
  const segments = lines.flatMap(listSegments);
  const segmentIndex = new Flatbush(segments.length);
  for (const segment of segments) segmentIndex.add(...getBox(segment));
  segmentIndex.finish();

  const listCrossings = (segment: PlaneSegment) =>
    segmentIndex
      .search(...getBox(segment))
      .flatMap((index) => findCrossing(segment, segments[index]) ?? [])
      .sort(
        (first, second) =>
          getPlaneDistanceM(segment[0], first) - getPlaneDistanceM(segment[0], second),
      );
  return lines.map((line) => [
    line[0],
    ...listSegments(line).flatMap((segment) => [...listCrossings(segment), segment[1]]),
  ]);
}
