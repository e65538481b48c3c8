import type { Edge, GraphNode } from './wayGraph';

/** Makes a path take the other branch of a one-way pair. */
const WRONG_WAY_COST_FACTOR = 10;

interface PathEnd {
  node: GraphNode;
  cost: number;
  previous?: { end: PathEnd; edge: Edge };
}

function getDirectedCost({ distanceM, isWrongWay }: Edge): number {
  return isWrongWay ? distanceM * WRONG_WAY_COST_FACTOR : distanceM;
}

/** Dijkstra's algorithm. A route is mostly a chain, so its frontier is too short to need a heap. */
function* visitNearestFirst(start: GraphNode, getCost: (edge: Edge) => number): Generator<PathEnd> {
  const visitedNodes = new Set<GraphNode>();
  const frontier: PathEnd[] = [{ node: start, cost: 0 }];
  for (let end = frontier.pop(); end; end = frontier.pop()) {
    if (visitedNodes.has(end.node)) continue;
    visitedNodes.add(end.node);
    yield end;
    for (const edge of end.node.edges) {
      frontier.push({ node: edge.to, cost: end.cost + getCost(edge), previous: { end, edge } });
    }
    frontier.sort((first, second) => second.cost - first.cost);
  }
}

export function findFarthestNode(start: GraphNode): GraphNode {
  let farthestNode = start;
  for (const { node } of visitNearestFirst(start, (edge) => edge.distanceM)) farthestNode = node;
  return farthestNode;
}

/** Returns the shortest path to the nearest of `targets`. */
export function findShortestPath(start: GraphNode, targets: ReadonlySet<GraphNode>): Edge[] {
  for (const end of visitNearestFirst(start, getDirectedCost)) {
    if (!targets.has(end.node)) continue;
    const edges: Edge[] = [];
    for (let link = end.previous; link; link = link.end.previous) edges.push(link.edge);
    return edges.reverse();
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
 * Returns a closed walk over every edge. Nodes of odd degree are paired by short paths, which are
 * walked twice; Hierholzer's algorithm then finds an Euler circuit.
 */
export function findCircuit(nodes: readonly GraphNode[], start: GraphNode): Edge[] {
  const passCounts = new Map<Edge, number>();
  const getPassCount = (edge: Edge) => passCounts.get(edge) ?? 1;

  function addPasses(edge: Edge, count: number): void {
    const passCount = getPassCount(edge) + count;
    passCounts.set(edge, passCount).set(getTwinEdge(edge), passCount);
  }

  const oddNodes = new Set(nodes.filter(({ edges }) => edges.length % 2 === 1));
  for (const node of oddNodes) {
    oddNodes.delete(node);
    const path = findShortestPath(node, oddNodes);
    oddNodes.delete(path[path.length - 1].to);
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
