import type { Branch, GraphNode } from '../junctions/pathGraph';
import { createPathSearch, listPathEdges, type SearchLabel } from '../routing/pathSearch';
import type { EdgePosition } from './pathNetwork';

/** The longest path between the positions of two consecutive samples. */
const MAX_CONNECTION_M = 50;

/** The shortest path between two positions. */
interface Connection {
  lengthM: number;
  /** Includes the edges of both positions. Empty if they lie on the same edge. */
  branches: Branch[];
}

export type ConnectionFinder = (from: EdgePosition, to: EdgePosition) => Connection | null;

/** `cost` is the length in metres. */
type ConnectionLabel = SearchLabel<GraphNode, Branch>;
type ShortestPaths = ReadonlyMap<GraphNode, ConnectionLabel>;

function findShortestPaths(source: GraphNode): ShortestPaths {
  const search = createPathSearch<ConnectionLabel>();
  search.addLabel({ node: source, cost: 0, edge: null, previous: null });
  for (let label = search.settleNext(); label; label = search.settleNext()) {
    for (const branch of label.node.branches) {
      const cost = label.cost + branch.lengthM;
      if (cost <= MAX_CONNECTION_M)
        search.addLabel({ node: branch.target, cost, edge: branch, previous: label });
    }
  }
  return search.settledLabels;
}

/** The returned function caches the paths around each node that it has seen. */
export function createConnectionFinder(): ConnectionFinder {
  const pathsBySource = new Map<GraphNode, ShortestPaths>();
  function getShortestPaths(source: GraphNode): ShortestPaths {
    let paths = pathsBySource.get(source);
    if (!paths) {
      paths = findShortestPaths(source);
      pathsBySource.set(source, paths);
    }
    return paths;
  }

  return (from, to) => {
    if (from.pair === to.pair)
      return { lengthM: Math.abs(to.distanceM - from.distanceM), branches: [] };
    let shortest: Connection | null = null;
    for (let exitIndex = 0; exitIndex < 2; exitIndex++) {
      const exit = from.pair[exitIndex];
      const exitM = exit.isForward ? exit.lengthM - from.distanceM : from.distanceM;
      if (exitM > MAX_CONNECTION_M) continue;
      const paths = getShortestPaths(exit.target);
      for (let entryIndex = 0; entryIndex < 2; entryIndex++) {
        const entry = to.pair[entryIndex];
        const path = paths.get(entry.source);
        if (!path) continue;
        const entryM = entry.isForward ? to.distanceM : entry.lengthM - to.distanceM;
        const lengthM = exitM + path.cost + entryM;
        if (lengthM >= (shortest?.lengthM ?? MAX_CONNECTION_M)) continue;
        shortest = { lengthM, branches: [exit].concat(listPathEdges(path), entry) };
      }
    }
    return shortest;
  };
}
