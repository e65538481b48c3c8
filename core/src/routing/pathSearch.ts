import FlatQueue from 'flatqueue';

/** The end of a path from a start of the search. */
export interface SearchLabel<Node, Edge> {
  node: Node;
  cost: number;
  /** The last edge of the path and the label before it. `previous` is `null` at a start. */
  edge: Edge | null;
  previous: this | null;
}

interface PathSearch<Label extends SearchLabel<unknown, unknown>> {
  /** The cheapest label of each node that `settleNext` has returned. */
  settledLabels: ReadonlyMap<Label['node'], Label>;
  /** Paths are the cheapest as long as `remainingCost` never overestimates the cost to the goal. */
  addLabel: (label: Label, remainingCost?: number) => void;
  /** Returns the cheapest label of the next node, or `undefined` when no node is left. */
  settleNext: () => Label | undefined;
}

/**
 * Dijkstra's algorithm, or A* where labels are added with a remaining cost. The caller expands each
 * settled label, and so decides on edges, limits and when to pause.
 */
export function createPathSearch<Label extends SearchLabel<unknown, unknown>>(): PathSearch<Label> {
  const queue = new FlatQueue<Label>();
  const settledLabels = new Map<Label['node'], Label>();
  return {
    settledLabels,
    addLabel: (label, remainingCost) => queue.push(label, label.cost + (remainingCost ?? 0)),
    settleNext() {
      for (let label = queue.pop(); label; label = queue.pop()) {
        if (settledLabels.has(label.node)) continue;
        settledLabels.set(label.node, label);
        return label;
      }
      return undefined;
    },
  };
}

/** Returns the edges from the start to `label`. */
export function listPathEdges<Edge>(label: SearchLabel<unknown, Edge>): Edge[] {
  const edges: Edge[] = [];
  for (let current: typeof label | null = label; current; current = current.previous) {
    if (current.edge !== null) edges.push(current.edge);
  }
  return edges.reverse();
}
