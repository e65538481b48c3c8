import { RADIANS_PER_DEGREE } from '../../geometry/angles';
import { getDistanceM } from '../../geometry/sphere';
import { findPasses, type Pass } from '../../route-index/projection';
import { getRoutePointAt, type RouteIndex, type RoutePoint } from '../../route-index/routeIndex';
import { PARAMETERS } from './parameters';

/** Whether the move from `from` to `to` is within 90° of the route's direction at `pass`. */
export function isAlongPass(pass: Pass, { from, to }: Pick<Pass, 'from' | 'to'>): boolean {
  const lonScale = Math.cos(pass.lat * RADIANS_PER_DEGREE);
  const eastProduct = (pass.to.lon - pass.from.lon) * (to.lon - from.lon) * lonScale * lonScale;
  return eastProduct + (pass.to.lat - pass.from.lat) * (to.lat - from.lat) > 0;
}

/** Whether two distances along the route are too far apart to lie on one pass. */
export function isJump(fromM: number, toM: number): boolean {
  return Math.abs(toM - fromM) > 2 * PARAMETERS.searchRadiusM;
}

/** Whether two points lie on the same path on the ground, which the route uses twice. */
export function isOverlap(
  first: RoutePoint,
  second: RoutePoint,
  maxSeparationM = PARAMETERS.maxOverlapSeparationM,
): boolean {
  const routeDistanceM = Math.abs(first.distanceAlongM - second.distanceAlongM);
  const maxDivergenceM = routeDistanceM * PARAMETERS.maxOverlapDivergence;
  return getDistanceM(first, second) < Math.min(maxDivergenceM, maxSeparationM);
}

/** Whether the route uses the path at `distanceAlongM` in the opposite direction too. */
export function isTwoWayAt(
  routeIndex: RouteIndex,
  distanceAlongM: number,
  maxSeparationM = PARAMETERS.maxOverlapSeparationM,
): boolean {
  const to = getRoutePointAt(routeIndex, Math.max(0, distanceAlongM));
  const from = getRoutePointAt(routeIndex, to.distanceAlongM + PARAMETERS.proximityM);
  return findPasses(routeIndex, to, maxSeparationM).some(
    (pass) =>
      isJump(to.distanceAlongM, pass.distanceAlongM) &&
      isOverlap(to, pass, maxSeparationM) &&
      isAlongPass(pass, { from, to }),
  );
}
