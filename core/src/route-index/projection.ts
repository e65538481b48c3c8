import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { createSegmentProjector } from '../geometry/segmentProjector';
import { interpolateCoordinate, METERS_PER_DEGREE } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import type { RouteIndex, RoutePoint } from './routeIndex';

/** Closest points less than this far apart along the route belong to the same pass. */
const MIN_PASS_SEPARATION_M = 10;
/** The nearest segment is sought among this many segments with the nearest bounding boxes. */
const NEAREST_BOX_COUNT = 16;

/** The point of a stretch of the route that is closest to some position. */
interface Projection extends RoutePoint {
  /** Distance from the projected position. */
  offsetM: number;
}

/** A point where the route comes closest to some position before it moves away again. */
export interface Pass extends Projection {
  /** The ends of the segment that holds the point, in route order. */
  from: Coordinate;
  to: Coordinate;
  /**
   * The run of segments around the point whose joints all lie within the search radius. Passes share
   * it at a hairpin, and where a recording drifted during a rest.
   */
  stretch: { startM: number; endM: number };
}

export function isOnStretch({ stretch }: Pass, distanceAlongM: number): boolean {
  return distanceAlongM >= stretch.startM && distanceAlongM <= stretch.endM;
}

function getRoutePoint(
  { track, distancesM, segments }: RouteIndex,
  segmentIndex: number,
  fraction: number,
): RoutePoint {
  const fromIndex = segments.fromIndexes[segmentIndex];
  const toIndex = segments.toIndexes[segmentIndex];
  const { lat, lon } = interpolateCoordinate(track[fromIndex], track[toIndex], fraction);
  const distanceAlongM = distancesM[fromIndex] * (1 - fraction) + distancesM[toIndex] * fraction;
  return { lat, lon, distanceAlongM };
}

/** Returns the indexes of the segments whose bounding boxes lie within `radiusM`, ascending. */
function findSegments({ segments }: RouteIndex, position: Coordinate, radiusM: number): number[] {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(position.lat * RADIANS_PER_DEGREE);
  return segments.tree
    .search(
      (position.lon - lonRadius) * segments.lonScale,
      position.lat - latRadius,
      (position.lon + lonRadius) * segments.lonScale,
      position.lat + latRadius,
    )
    .sort((first, second) => first - second);
}

function addPass(passes: Pass[], pass: Pass): void {
  const last = passes.at(-1);
  if (!last || pass.distanceAlongM - last.distanceAlongM >= MIN_PASS_SEPARATION_M) {
    passes.push(pass);
  } else if (pass.offsetM < last.offsetM) {
    passes[passes.length - 1] = pass;
  }
}

/** Returns the passes of the route within `radiusM`, in route order. */
export function findPasses(routeIndex: RouteIndex, position: Coordinate, radiusM: number): Pass[] {
  const { track, distancesM } = routeIndex;
  const { fromIndexes, toIndexes } = routeIndex.segments;
  const segmentIndexes = findSegments(routeIndex, position, radiusM);
  const project = createSegmentProjector(position);
  const projections = segmentIndexes.map((segmentIndex) =>
    project(track[fromIndexes[segmentIndex]], track[toIndexes[segmentIndex]]),
  );
  const passes: Pass[] = [];
  let stretch = { startM: 0, endM: 0 };
  let isJoinedToNext = false;
  for (let index = 0; index < segmentIndexes.length; index++) {
    const segmentIndex = segmentIndexes[index];
    const fromIndex = fromIndexes[segmentIndex];
    const toIndex = toIndexes[segmentIndex];
    const from = track[fromIndex];
    const isJoinedToPrevious = isJoinedToNext;
    isJoinedToNext =
      index + 1 < segmentIndexes.length && fromIndexes[segmentIndexes[index + 1]] === toIndex;
    const { fraction, offsetM } = projections[index];
    if (offsetM > radiusM) continue;
    const jointOffsetM = fraction === 0 ? offsetM : project(from, from).offsetM;
    if (!isJoinedToPrevious || jointOffsetM > radiusM) {
      stretch = { startM: distancesM[fromIndex], endM: 0 };
    }
    stretch.endM = distancesM[toIndex];

    // A projection onto a segment's end is no closest point if the adjoining segment comes closer.
    if (fraction === 0 && isJoinedToPrevious && projections[index - 1].offsetM < offsetM) continue;
    if (fraction === 1 && isJoinedToNext && projections[index + 1].offsetM < offsetM) continue;
    const { lat, lon, distanceAlongM } = getRoutePoint(routeIndex, segmentIndex, fraction);
    addPass(passes, { lat, lon, distanceAlongM, offsetM, from, to: track[toIndex], stretch });
  }
  return passes;
}

interface NearestPoint extends Projection {
  segmentIndex: number;
}

type GetPenaltyM = (distanceAlongM: number) => number;

function projectOntoSegments(
  routeIndex: RouteIndex,
  segmentIndexes: readonly number[],
  position: Coordinate,
  getPenaltyM: GetPenaltyM = () => 0,
): NearestPoint {
  const { track } = routeIndex;
  const { fromIndexes, toIndexes } = routeIndex.segments;
  const project = createSegmentProjector(position);
  let nearest = { index: 0, fraction: 0, offsetM: 0, weightM: Infinity };
  segmentIndexes.forEach((index) => {
    const { fraction, offsetM } = project(track[fromIndexes[index]], track[toIndexes[index]]);
    if (offsetM >= nearest.weightM) return;
    const weightM =
      offsetM + getPenaltyM(getRoutePoint(routeIndex, index, fraction).distanceAlongM);
    if (weightM < nearest.weightM) nearest = { index, fraction, offsetM, weightM };
  });
  const { lat, lon, distanceAlongM } = getRoutePoint(routeIndex, nearest.index, nearest.fraction);
  return { lat, lon, distanceAlongM, offsetM: nearest.offsetM, segmentIndex: nearest.index };
}

/**
 * Returns the point of the route that is closest to `position`, however far away that is.
 * `getPenaltyM` makes a point count as further away, by its distance along the route.
 */
export function findNearestPoint(
  routeIndex: RouteIndex,
  position: Coordinate,
  getPenaltyM?: GetPenaltyM,
): NearestPoint {
  const { tree, lonScale } = routeIndex.segments;
  const segmentIndexes = tree.neighbors(position.lon * lonScale, position.lat, NEAREST_BOX_COUNT);
  return projectOntoSegments(routeIndex, segmentIndexes, position, getPenaltyM);
}

/** Returns the closest point of the segment `segmentIndex` and its two neighbours, with no search. */
export function slideNearestPoint(
  routeIndex: RouteIndex,
  position: Coordinate,
  segmentIndex: number,
): NearestPoint {
  const lastIndex = routeIndex.segments.fromIndexes.length - 1;
  const neighbours = [Math.max(0, segmentIndex - 1), Math.min(lastIndex, segmentIndex + 1)];
  return projectOntoSegments(routeIndex, [segmentIndex, ...neighbours], position);
}
