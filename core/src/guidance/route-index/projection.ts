import { RADIANS_PER_DEGREE } from '../../geometry/angles';
import { createSegmentProjector } from '../../geometry/segmentProjector';
import { interpolateCoordinate, METERS_PER_DEGREE } from '../../geometry/sphere';
import type { Coordinate } from '../../model/track';
import type { RouteIndex, RoutePoint } from './routeIndex';

/** Closest points less than this far apart along the route belong to the same pass. */
const MIN_PASS_SEPARATION_M = 10;
/** The nearest segment is sought among this many segments with the nearest bounding boxes. */
const NEAREST_BOX_COUNT = 16;

/** The point of a stretch of the route that is closest to some position. */
export interface Projection extends RoutePoint {
  /** Distance from the projected position. */
  offsetM: number;
}

function projectOntoSegments(
  { track, distancesM, segments }: RouteIndex,
  segmentIndexes: number[],
  position: Coordinate,
): Projection[] {
  const project = createSegmentProjector(position);
  return segmentIndexes.map((segmentIndex) => {
    const fromIndex = segments.fromIndexes[segmentIndex];
    const toIndex = segments.toIndexes[segmentIndex];
    const { fraction, offsetM } = project(track[fromIndex], track[toIndex]);
    const { lat, lon } = interpolateCoordinate(track[fromIndex], track[toIndex], fraction);
    const distanceAlongM = distancesM[fromIndex] * (1 - fraction) + distancesM[toIndex] * fraction;
    return { lat, lon, distanceAlongM, offsetM };
  });
}

/** Returns the closest point of each pass of the route within `radiusM`, in route order. */
export function findPasses(
  routeIndex: RouteIndex,
  position: Coordinate,
  radiusM: number,
): Projection[] {
  const { tree, lonScale, fromIndexes, toIndexes } = routeIndex.segments;
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentIndexes = tree
    .search(
      (position.lon - lonRadius) * lonScale,
      position.lat - latRadius,
      (position.lon + lonRadius) * lonScale,
      position.lat + latRadius,
    )
    .sort((first, second) => first - second);
  const projections = projectOntoSegments(routeIndex, segmentIndexes, position);
  const isJoinedToNext = (index: number) =>
    index >= 0 &&
    index + 1 < segmentIndexes.length &&
    toIndexes[segmentIndexes[index]] === fromIndexes[segmentIndexes[index + 1]];

  const passes: Projection[] = [];
  projections.forEach((projection, index) => {
    const { offsetM, distanceAlongM } = projection;
    if (offsetM > radiusM) return;
    // A projection onto a segment's end is no closest point if the adjoining segment comes closer.
    const isAtStart = distanceAlongM <= routeIndex.distancesM[fromIndexes[segmentIndexes[index]]];
    const isAtEnd = distanceAlongM >= routeIndex.distancesM[toIndexes[segmentIndexes[index]]];
    if (isAtStart && isJoinedToNext(index - 1) && projections[index - 1].offsetM < offsetM) return;
    if (isAtEnd && isJoinedToNext(index) && projections[index + 1].offsetM < offsetM) return;

    const lastIndex = passes.length - 1;
    if (
      lastIndex < 0 ||
      distanceAlongM - passes[lastIndex].distanceAlongM >= MIN_PASS_SEPARATION_M
    ) {
      passes.push(projection);
    } else if (offsetM < passes[lastIndex].offsetM) {
      passes[lastIndex] = projection;
    }
  });
  return passes;
}

/** Returns the point of the route that is closest to `position`, however far away that is. */
export function findNearestPoint(routeIndex: RouteIndex, position: Coordinate): Projection {
  const { tree, lonScale } = routeIndex.segments;
  const segmentIndexes = tree.neighbors(position.lon * lonScale, position.lat, NEAREST_BOX_COUNT);
  return projectOntoSegments(routeIndex, segmentIndexes, position).reduce((nearest, next) =>
    next.offsetM < nearest.offsetM ? next : nearest,
  );
}
