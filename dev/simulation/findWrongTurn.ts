import { listRouteNodes } from '@forcella/core/guidance/rerouting/routeNodes';
import type { GuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { listContinuations, type Branch } from '@forcella/core/junctions/pathGraph';
import type { Coordinate, Track } from '@forcella/core/model/track';
import { findPasses } from '@forcella/core/route-index/projection';
import { createPathTrack } from '@forcella/core/routing/pathTrack';
import { getCellKey, openCell, type TileGraph } from '@forcella/core/routing/tileGraph';
import type { TileTask } from '@forcella/core/routing/tileTask';

/** A wrong turn ends where it is this far from the route. */
const FINAL_OFFSET_M = 110;
const MAX_BRANCH_COUNT = 30;

export function listBranchPoints({ edge, isForward }: Branch): Coordinate[] {
  return isForward ? edge.line : [...edge.line].reverse();
}

function* followDivergingPath(
  graph: TileGraph,
  { routeIndex }: GuidedRoute,
  first: Branch,
): TileTask<Coordinate[] | null> {
  const line = [first.source.coordinate];
  let branch: Branch | undefined = first;
  for (let count = 0; branch && count < MAX_BRANCH_COUNT; count++) {
    for (const point of listBranchPoints(branch).slice(1)) {
      line.push(point);
      if (findPasses(routeIndex, point, FINAL_OFFSET_M).length === 0) return line;
    }
    const end: Coordinate = branch.target.coordinate;
    if (findPasses(routeIndex, end, 1).length > 0) return null;
    yield* openCell(graph, getCellKey(end.lat, end.lon));
    branch = listContinuations(branch).at(0);
  }
  return null;
}

/** Finds the first junction after `fromM` with a path that leads away from the route. */
export function* findWrongTurn(
  graph: TileGraph,
  route: GuidedRoute,
  fromM: number,
): TileTask<{ forkM: number; track: Track } | null> {
  for (const { id, lat, lon, isJunction, distanceAlongM } of yield* listRouteNodes(route)) {
    if (!isJunction || distanceAlongM <= fromM) continue;
    yield* openCell(graph, getCellKey(lat, lon));
    for (const branch of graph.nodes.get(id)?.branches ?? []) {
      const line = yield* followDivergingPath(graph, route, branch);
      if (line) return { forkM: distanceAlongM, track: yield* createPathTrack(graph, { line }) };
    }
  }
  return null;
}
