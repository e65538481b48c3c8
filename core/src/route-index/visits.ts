import type { Coordinate } from '../model/track';
import { findPasses, type Pass } from './projection';
import type { RouteIndex } from './routeIndex';

/** A visit with a `distanceAlongM` below 100 m is not announced. */
export const MIN_DISTANCE_FROM_START_M = 100;
const DEFAULT_REVISIT_DISTANCE_M = 400;

interface PointVisit<Point> {
  point: Point;
  /** The closest of the visit's passes. */
  pass: Pass;
}

/** Passes of points with one name are one visit within `revisitDistanceM` along the route. */
export function listVisits<Point extends Coordinate & { name: string | null }>(
  routeIndex: RouteIndex,
  points: readonly Point[],
  getMaxOffsetM: (point: Point) => number,
  revisitDistanceM = DEFAULT_REVISIT_DISTANCE_M,
): PointVisit<Point>[] {
  const candidates = points
    .flatMap((point) =>
      findPasses(routeIndex, point, getMaxOffsetM(point)).map((pass) => ({ point, pass })),
    )
    .sort((first, second) => first.pass.offsetM - second.pass.offsetM);

  const visits: PointVisit<Point>[] = [];
  for (const candidate of candidates) {
    const isListed = visits.some(
      ({ point, pass }) =>
        point.name === candidate.point.name &&
        Math.abs(pass.distanceAlongM - candidate.pass.distanceAlongM) < revisitDistanceM,
    );
    if (!isListed) visits.push(candidate);
  }
  return visits;
}
