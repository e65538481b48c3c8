import type { Branch, GraphNode } from './pathGraph';
import type { EdgePosition } from './pathNetwork';

/** Consecutive samples are never connected by a longer path. */
const MAX_CONNECTION_M = 50;

/** The shortest path between two positions. */
interface Connection {
  lengthM: number;
  /** Includes the edges of both positions. Empty if they lie on the same edge. */
  branches: Branch[];
}

export type ConnectionFinder = (from: EdgePosition, to: EdgePosition) => Connection | null;

function findShortestPaths(source: GraphNode): Map<GraphNode, Connection> {
  const paths = new Map<GraphNode, Connection>();
  const queue = [{ node: source, lengthM: 0, branches: new Array<Branch>() }];
  for (let index = 0; index < queue.length; index++) {
    const path = queue[index];
    if (path.lengthM >= (paths.get(path.node)?.lengthM ?? Infinity)) continue;
    paths.set(path.node, path);
    for (const branch of path.node.branches) {
      const lengthM = path.lengthM + branch.lengthM;
      if (lengthM > MAX_CONNECTION_M) continue;
      queue.push({ node: branch.target, lengthM, branches: path.branches.concat(branch) });
    }
  }
  return paths;
}

/** The returned function caches the paths around each node that it has seen. */
export function createConnectionFinder(): ConnectionFinder {
  const pathsBySource = new Map<GraphNode, Map<GraphNode, Connection>>();
  function getShortestPaths(source: GraphNode): Map<GraphNode, Connection> {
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
        const lengthM = exitM + path.lengthM + entryM;
        if (lengthM >= (shortest?.lengthM ?? MAX_CONNECTION_M)) continue;
        shortest = { lengthM, branches: [exit].concat(path.branches, entry) };
      }
    }
    return shortest;
  };
}
