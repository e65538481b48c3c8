import { getDistanceM } from '../../geometry/sphere';
import type { PathEdge } from '../../junctions/junctionTile';
import type { GraphNode } from '../../junctions/pathGraph';
import { getCoordinateAt, getElevationMAt, type RoutePoint } from '../../route-index/routeIndex';
import type { SlicedTask } from '../../tasks/slicedTask';
import { getCostFactor } from '../../ways/cost';
import { PARAMETERS } from '../progress/parameters';
import type { GuidedRoute } from '../session/guidedRoute';

/** A shorter range counts as 50 m for its gradient, which would otherwise be noise. */
const MIN_GRADIENT_LENGTH_M = 50;
const RANGES_PER_SLICE = 300;

/** A passage of the route through a node of the path network. */
export interface RouteNode extends RoutePoint {
  id: number;
  isJunction: boolean;
  /** The router's cost of the route up to here. */
  routeCost: number;
}

/** Returns the id of the node at which a traversal of `edge` ends. */
export function getEndNodeId(edge: PathEdge, isForward: boolean): number {
  return isForward ? edge.toNodeId : edge.fromNodeId;
}

/** Lists the nodes in route order. One that the route passes twice is listed twice. */
export function* listRouteNodes({
  routeIndex,
  wayRanges,
  profile,
}: GuidedRoute): SlicedTask<RouteNode[]> {
  const nodes: RouteNode[] = [];
  let routeCost = 0;
  let previousEndM = 0;

  function addNode({ coordinate, branches }: GraphNode, id: number, distanceAlongM: number): void {
    const last = nodes.at(-1);
    if (last?.id === id && last.distanceAlongM === distanceAlongM) return;
    // A route that begins, ends or turns within an edge does not reach that edge's node.
    const offsetM = getDistanceM(coordinate, getCoordinateAt(routeIndex, distanceAlongM));
    if (offsetM > PARAMETERS.proximityM) return;
    nodes.push({ ...coordinate, id, distanceAlongM, routeCost, isJunction: branches.length > 2 });
  }

  for (const [index, { startM, endM, branch }] of wayRanges.entries()) {
    if (index % RANGES_PER_SLICE === 0) yield index / wayRanges.length;
    const { edge, isForward, source, target } = branch;
    const riseM =
      (getElevationMAt(routeIndex, endM) ?? NaN) - (getElevationMAt(routeIndex, startM) ?? NaN);
    const gradient = (riseM || 0) / Math.max(MIN_GRADIENT_LENGTH_M, endM - startM);
    routeCost += startM - previousEndM;
    addNode(source, getEndNodeId(edge, !isForward), startM);
    routeCost += (endM - startM) * getCostFactor(edge.way, profile, gradient);
    addNode(target, getEndNodeId(edge, isForward), endM);
    previousEndM = endM;
  }
  return nodes;
}
