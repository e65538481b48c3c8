import type { JunctionTile } from '../junctions/junctionTile';
import { matchRoute } from '../map-matching/matchRoute';
import type { RouteWindow } from '../map-matching/routeWindows';
import { findFirstIndex } from '../math/findFirstIndex';
import type { RouteIndex } from '../route-index/routeIndex';
import type { SlicedTask } from '../tasks/slicedTask';
import { isOffGround } from '../ways/way';
import { mergeRanges } from './ranges';
import { listMatchedRanges } from './wayRanges';

/** A segment that overlaps a bridge or tunnel by at most 5 m only ends at it. */
const MIN_OVERLAP_M = 5;

/** Lists the index of the last point of each segment of `window` on a bridge or in a tunnel. */
export function* listOffGroundIndexes(
  routeIndex: RouteIndex,
  tiles: readonly JunctionTile[],
  window: RouteWindow,
): SlicedTask<number[]> {
  const { parts } = yield* matchRoute(routeIndex, tiles, 'hike', window);
  const ranges = listMatchedRanges(parts).filter(({ branch }) => isOffGround(branch.edge.way));
  const findIndexAfter = (limitM: number) =>
    findFirstIndex(routeIndex.distancesM, (distanceM) => distanceM > limitM);
  return mergeRanges(ranges).flatMap(({ startM, endM }) => {
    const firstIndex = findIndexAfter(startM + MIN_OVERLAP_M);
    const length = findIndexAfter(endM - MIN_OVERLAP_M) - firstIndex + 1;
    return Array.from({ length }, (_, offset) => firstIndex + offset);
  });
}
