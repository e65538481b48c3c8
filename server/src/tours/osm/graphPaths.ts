import {
  createPathSearch,
  listPathEdges,
  type SearchLabel,
} from '@forcella/core/routing/pathSearch';
import { sumDistanceM } from './routeRelation';
import type { Edge, WayGraphNode } from './wayGraph';

/** Makes a path take the other branch of a one-way pair. */
const WRONG_WAY_COST_FACTOR = 10;

type PathEnd = SearchLabel<WayGraphNode, Edge>;

function getDirectedCost({ distanceM, isWrongWay }: Edge): number {
  return isWrongWay ? distanceM * WRONG_WAY_COST_FACTOR : distanceM;
}

function getLengthCost({ distanceM }: Edge): number {
  return distanceM;
}

function* visitNearestFirst(
  start: WayGraphNode,
  getCost: (edge: Edge) => number,
): Generator<PathEnd> {
  const search = createPathSearch<PathEnd>();
  search.addLabel({ node: start, cost: 0, edge: null, previous: null });
  for (let end = search.settleNext(); end; end = search.settleNext()) {
    yield end;
    for (const edge of end.node.edges) {
      search.addLabel({ node: edge.to, cost: end.cost + getCost(edge), edge, previous: end });
    }
  }
}

export function findFarthestNode(start: WayGraphNode): WayGraphNode {
  let farthestNode = start;
  for (const { node } of visitNearestFirst(start, getLengthCost)) farthestNode = node;
  return farthestNode;
}

/** Returns the shortest path to the nearest of `targets`. */
export function findShortestPath(
  start: WayGraphNode,
  targets: ReadonlySet<WayGraphNode>,
  getCost = getDirectedCost,
): Edge[] {
  for (const end of visitNearestFirst(start, getCost)) {
    if (targets.has(end.node)) return listPathEdges(end);
  }
  throw new RangeError('targets must hold a node that is connected to start');
}

function getTwinEdge({ from, to }: Edge): Edge {
  return to.edges.filter((edge) => edge.to === from)[0];
}

export function reversePath(path: readonly Edge[]): Edge[] {
  return path.map(getTwinEdge).reverse();
}

/**
 * Yields paths that pair the nodes of odd degree, closest pairs first. One-way signs do not count,
 * because the direction in which the circuit repeats a path is not known yet.
 */
function* pairOddNodes(nodes: readonly WayGraphNode[]): Generator<Edge[]> {
  const oddNodes = new Set(nodes.filter(({ edges }) => edges.length % 2 === 1));
  while (oddNodes.size > 0) {
    const paths = [...oddNodes].map((node, index, unpairedNodes) =>
      findShortestPath(node, new Set(unpairedNodes.toSpliced(index, 1)), getLengthCost),
    );
    for (const path of paths.sort((first, second) => sumDistanceM(first) - sumDistanceM(second))) {
      const ends = [path[0].from, path[path.length - 1].to];
      if (!ends.every((node) => oddNodes.has(node))) continue;
      ends.forEach((node) => oddNodes.delete(node));
      yield path;
    }
  }
}

/**
 * Returns a closed walk over every edge. Nodes of odd degree are paired by short paths, which are
 * walked twice; Hierholzer's algorithm then finds an Euler circuit.
 */
export function findCircuit(nodes: readonly WayGraphNode[], start: WayGraphNode): Edge[] {
  const passCounts = new Map<Edge, number>();
  const getPassCount = (edge: Edge) => passCounts.get(edge) ?? 1;

  function addPasses(edge: Edge, count: number): void {
    const passCount = getPassCount(edge) + count;
    passCounts.set(edge, passCount).set(getTwinEdge(edge), passCount);
  }

  for (const path of pairOddNodes(nodes)) {
    // Where two paths overlap, their repetitions cancel out.
    path.forEach((edge) => addPasses(edge, getPassCount(edge) === 1 ? 1 : -1));
  }

  const circuit: Edge[] = [];
  const stack: Edge[] = [];
  for (;;) {
    const openEdges = (stack.at(-1)?.to ?? start).edges.filter((edge) => getPassCount(edge) > 0);
    const nextEdge = openEdges.find(({ isWrongWay }) => !isWrongWay) ?? openEdges.at(0);
    if (nextEdge) {
      addPasses(nextEdge, -1);
      stack.push(nextEdge);
      continue;
    }
    const finishedEdge = stack.pop();
    if (!finishedEdge) return circuit.reverse();
    circuit.push(finishedEdge);
  }
}
