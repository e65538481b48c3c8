import type { Coordinate } from '@forcella/core/model/track';
import type { WayAttributes } from '@forcella/server/routing/wayRules';
import TinyQueue from 'tinyqueue';
import type { Vertex, WayFilter } from './sampleGraph';

export interface GraphPath {
  line: Coordinate[];
  /** The way of each segment of `line`. */
  ways: WayAttributes[];
}

interface Label {
  vertex: Vertex;
  distanceM: number;
  arrival?: { previous: Label; way: WayAttributes };
}

function unwindPath(goalLabel: Label): GraphPath {
  const line = [goalLabel.vertex.coordinate];
  const ways: WayAttributes[] = [];
  for (let { arrival } = goalLabel; arrival; arrival = arrival.previous.arrival) {
    line.push(arrival.previous.vertex.coordinate);
    ways.push(arrival.way);
  }
  return { line: line.reverse(), ways: ways.reverse() };
}

/** Dijkstra's algorithm. Returns `undefined` when no usable ways connect the two vertices. */
export function findShortestPath(
  start: Vertex,
  goal: Vertex,
  isUsable: WayFilter,
): GraphPath | undefined {
  const settledVertices = new Set<Vertex>();
  const queue = new TinyQueue<Label>(
    [{ vertex: start, distanceM: 0 }],
    (first, second) => first.distanceM - second.distanceM,
  );
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (label.vertex === goal) return unwindPath(label);
    if (settledVertices.has(label.vertex)) continue;
    settledVertices.add(label.vertex);
    for (const { target, distanceM, way } of label.vertex.edges) {
      if (settledVertices.has(target) || !isUsable(way)) continue;
      queue.push({
        vertex: target,
        distanceM: label.distanceM + distanceM,
        arrival: { previous: label, way },
      });
    }
  }
  return undefined;
}
