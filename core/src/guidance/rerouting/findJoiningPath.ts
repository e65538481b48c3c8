import type { WayPoint } from '../../geometry/densifyOnGround';
import { getDistanceM } from '../../geometry/sphere';
import type { PathEdge } from '../../junctions/junctionTile';
import { connectEdge } from '../../junctions/pathGraph';
import type { RoutePoint } from '../../route-index/routeIndex';
import { createCostEstimate } from '../../routing/costEstimate';
import type { Arrival, FoundPath, PathStep } from '../../routing/foundPath';
import type { PathQuery } from '../../routing/pathQuery';
import { createQueryRun } from '../../routing/queryRun';
import type { TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import { MIN_STEP_M } from '../../routing/traversal';
import { getSkipNats } from '../progress/costs';
import { createJoinCost, type JoinPreference } from './joinCost';
import { getEndNodeId, type RouteNode } from './routeNodes';
import { createFailure, type SearchFailure } from './searchRules';

/** Nodes that lie 3000 m further from the user than the anchor are no candidates. */
const CANDIDATE_MARGIN_M = 3000;
/** A recorded route is up to this much longer than the ways under it. */
const LENGTH_TOLERANCE_FACTOR = 1.3;

export interface JoinRequest extends JoinPreference {
  /** Those at which the route may be joined. */
  nodes: readonly RouteNode[];
  /** Given when the path may lead straight to it. */
  finish: RoutePoint | null;
}

interface PathSection {
  line: WayPoint[];
  steps: PathStep[];
}

export interface JoiningPath extends PathSection {
  status: 'found';
  /** The distance along the route at which the path ends. */
  joinM: number;
}

function sumLengthsM(steps: readonly PathStep[]): number {
  return steps.reduce((sumM, { lengthM }) => sumM + lengthM, 0);
}

/** Splits a path after `stepCount` steps. */
export function splitPath(
  { line, steps }: PathSection,
  stepCount: number,
): [PathSection, PathSection] {
  let remainingM = sumLengthsM(steps.slice(0, stepCount));
  let index = 0;
  for (; remainingM > MIN_STEP_M && index + 1 < line.length; index++) {
    remainingM -= getDistanceM(line[index], line[index + 1]);
  }
  return [
    { line: line.slice(0, index + 1), steps: steps.slice(0, stepCount) },
    { line: line.slice(index), steps: steps.slice(stepCount) },
  ];
}

/** Of several passages through one node, keeps the one that follows the anchor, as progress does. */
function indexPassages(nodes: readonly RouteNode[], anchor: RoutePoint): Map<number, RouteNode> {
  const getNats = (node: RouteNode) => getSkipNats(anchor.distanceAlongM, node.distanceAlongM, 0);
  const passages = new Map<number, RouteNode>();
  for (const node of nodes) {
    const other = passages.get(node.id);
    if (!other || getNats(node) < getNats(other)) passages.set(node.id, node);
  }
  return passages;
}

/** Ends the path where it first meets the part of the route that it leads to. It crosses others. */
function endAtFirstContact(
  path: FoundPath<RoutePoint>,
  passages: Map<number, RouteNode>,
  anchor: RoutePoint,
): JoiningPath {
  const targetM = path.target.distanceAlongM;
  let remainingM = path.distanceM;
  for (const [index, { edge, isForward, lengthM }] of path.steps.entries()) {
    remainingM -= lengthM;
    const joinM = passages.get(getEndNodeId(edge, isForward))?.distanceAlongM;
    if (joinM === undefined) continue;
    const isBeforeTarget = joinM >= anchor.distanceAlongM && joinM <= targetM;
    if (isBeforeTarget || Math.abs(joinM - targetM) <= remainingM * LENGTH_TOLERANCE_FACTOR) {
      return { status: 'found', ...splitPath(path, index + 1)[0], joinM };
    }
  }
  return { status: 'found', line: path.line, steps: path.steps, joinM: targetM };
}

/** Finds the path onto the route with which the whole remaining way is best. */
export function* findJoiningPath(
  graph: TileGraph,
  query: PathQuery,
  request: JoinRequest,
): TileTask<JoiningPath | SearchFailure> {
  const { nodes, anchor, finish } = request;
  const run = createQueryRun<RoutePoint>(graph, query);
  const start = yield* run.snapToGraph(query.from);
  if (!start) return createFailure(run.qualifyFailure({ status: 'noPathNearby', end: 'from' }));

  const anchorDistanceM = getDistanceM(query.from, anchor);
  const isWithin = (marginM: number) => (point: RoutePoint) =>
    getDistanceM(query.from, point) <= anchorDistanceM + marginM;
  const getJoinCost = createJoinCost(nodes, request);
  const passages = indexPassages(nodes.filter(isWithin(CANDIDATE_MARGIN_M)), anchor);
  const destinations: RoutePoint[] = Array.from(passages.values());
  // These two can lie within an edge. Nodes need no snapping, so their tiles stay unread.
  for (const point of [anchor].concat(finish ?? []).filter(isWithin(request.maxSavingM))) {
    if (yield* run.addTarget({ ...point, terminalCost: getJoinCost(point) }))
      destinations.push(point);
  }
  if (destinations.length === 0) return createFailure(run.qualifyFailure({ status: 'noWay' }));
  yield 0;

  function createArrival(target: RouteNode | undefined, distanceM: number): Arrival<RoutePoint>[] {
    return target ? [{ target, distanceM, terminalCost: getJoinCost(target) }] : [];
  }

  function listArrivals(edge: PathEdge): Arrival<RoutePoint>[] | undefined {
    const first = passages.get(edge.fromNodeId);
    const last = passages.get(edge.toNodeId);
    const snapped = run.arrivalsByEdge.get(edge);
    if (!first && !last) return snapped;
    const { lengthM } = connectEdge(edge, graph.nodes);
    return createArrival(first, 0).concat(createArrival(last, lengthM), snapped ?? []);
  }

  const estimateCost = createCostEstimate(
    destinations.map((point) => ({ coordinate: point, terminalCost: getJoinCost(point) })),
  );
  const result = yield* run.searchFrom(start, { estimateCost, listArrivals });
  return result.status === 'found'
    ? endAtFirstContact(result.path, passages, anchor)
    : createFailure(result);
}
