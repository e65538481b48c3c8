import { interpolateCoordinate } from '../../geometry/sphere';
import { findPasses } from '../../route-index/projection';
import type { RouteIndex } from '../../route-index/routeIndex';
import type { PathQuery } from '../../routing/pathQuery';

/** A route that comes within 15 m of the middle of a closure runs through it. */
const MAX_CLOSURE_OFFSET_M = 15;

/** Lists where the route runs through one of `lines`, in route order. */
export function listBlockedDistancesM(
  routeIndex: RouteIndex,
  lines: PathQuery['blockedLines'] = [],
): number[] {
  return lines
    .flatMap((line) => {
      const index = line.length >> 1;
      const middle = interpolateCoordinate(line[index - 1], line[index], 0.5);
      return findPasses(routeIndex, middle, MAX_CLOSURE_OFFSET_M);
    })
    .map(({ distanceAlongM }) => distanceAlongM)
    .sort((first, second) => first - second);
}
