import { getDistanceM, METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { Coordinate } from '@forcella/core/model/track';
import type { MemberWay, TourSegment } from './routeRelation';

/** Relations often lack a road crossing. The limit is below the 50 m of the off-route warning. */
const MAX_GAP_M = 40;

export interface WayGraphNode extends Coordinate {
  /** The edges that leave this node, in member order. */
  edges: Edge[];
}

/** Every edge has a twin in the opposite direction. */
export interface Edge extends TourSegment {
  from: WayGraphNode;
  to: WayGraphNode;
  isWrongWay: boolean;
}

/** The direction, relative to its nodes, in which a way may be used. */
export type WayDirection = 'forward' | 'backward' | 'both';

/** A member that is listed once for each direction may be used in both. */
function addEdge(from: WayGraphNode, to: WayGraphNode, isWrongWay: boolean, way?: MemberWay): void {
  const edge = from.edges.find((candidate) => candidate.to === to);
  if (edge) edge.isWrongWay &&= isWrongWay;
  else from.edges.push({ from, to, distanceM: getDistanceM(from, to), way, isWrongWay });
}

function connectNodes(
  from: WayGraphNode,
  to: WayGraphNode,
  way?: MemberWay,
  direction?: WayDirection,
) {
  if (from === to) return;
  addEdge(from, to, direction === 'backward', way);
  addEdge(to, from, direction === 'forward', way);
}

export function isDeadEnd({ edges }: WayGraphNode): boolean {
  return edges.length === 1;
}

function findReachableNodes(start: WayGraphNode): Set<WayGraphNode> {
  const nodes = new Set([start]);
  for (const node of nodes) node.edges.forEach(({ to }) => nodes.add(to));
  return nodes;
}

/** Returns the possible links from a dead end to one of `targets`, shortest first. */
function findGaps(deadEnds: readonly WayGraphNode[], targets: readonly WayGraphNode[]) {
  return deadEnds
    .flatMap((from) =>
      targets
        .filter((to) => to !== from && Math.abs(to.lat - from.lat) * METERS_PER_DEGREE <= MAX_GAP_M)
        .map((to) => ({ from, to, distanceM: getDistanceM(from, to) })),
    )
    .filter(({ distanceM }) => distanceM <= MAX_GAP_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Joins the parts of the graph over their shortest gaps. Returns whether all are joined. */
function joinComponents(nodes: readonly WayGraphNode[]): boolean {
  const gaps = findGaps(nodes.filter(isDeadEnd), nodes);
  const joinedNodes = findReachableNodes(nodes[0]);
  while (joinedNodes.size < nodes.length) {
    const gap = gaps.find(({ from, to }) => joinedNodes.has(from) !== joinedNodes.has(to));
    if (!gap) return false;
    const component = findReachableNodes(joinedNodes.has(gap.from) ? gap.to : gap.from);
    component.forEach((node) => joinedNodes.add(node));
    connectNodes(gap.from, gap.to);
  }
  return true;
}

function closeLoops(nodes: readonly WayGraphNode[]): void {
  const deadEnds = nodes.filter(isDeadEnd);
  for (const { from, to } of findGaps(deadEnds, deadEnds)) {
    if (isDeadEnd(from) && isDeadEnd(to)) connectNodes(from, to);
  }
}

/** Returns the nodes of a connected graph in member order, or `undefined` if a gap is too wide. */
export function createWayGraph(
  ways: readonly MemberWay[],
  getDirection: (way: MemberWay) => WayDirection,
): WayGraphNode[] | undefined {
  const nodesByPosition = new Map<string, WayGraphNode>();

  function getNode({ lat, lon }: Coordinate): WayGraphNode {
    const key = `${lat},${lon}`;
    const node = nodesByPosition.get(key) ?? { lat, lon, edges: [] };
    nodesByPosition.set(key, node);
    return node;
  }

  for (const way of ways) {
    const wayNodes = way.line.map(getNode);
    for (let index = 1; index < wayNodes.length; index++) {
      connectNodes(wayNodes[index - 1], wayNodes[index], way, getDirection(way));
    }
  }
  const nodes = [...nodesByPosition.values()];
  if (!joinComponents(nodes)) return undefined;
  closeLoops(nodes);
  return nodes;
}
