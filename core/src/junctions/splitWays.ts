import { containsCoordinate, getBounds, intersectsBounds } from '../geometry/bounds';
import { simplifyLine } from '../geometry/simplifyLine';
import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import type { Way } from '../ways/way';
import type { PathEdge } from './junctionTile';

/** An edge has at most 24 nodes, which keeps its bounding box small for the nearest-edge search. */
const MAX_EDGE_NODE_COUNT = 24;
const SIMPLIFICATION_TOLERANCE_M = 0.7;

export interface PathNode extends Coordinate {
  id: number;
}

export interface PathWay {
  way: Way;
  nodes: PathNode[];
}

function findSharedNodeIds(ways: readonly PathWay[]): Set<number> {
  const seenIds = new Set<number>();
  const sharedIds = new Set<number>();
  for (const { nodes } of ways) {
    for (const { id } of nodes) (seenIds.has(id) ? sharedIds : seenIds).add(id);
  }
  return sharedIds;
}

function createEdge(way: Way, nodes: PathNode[]): PathEdge {
  return {
    way,
    fromNodeId: nodes[0].id,
    toNodeId: nodes[nodes.length - 1].id,
    line: simplifyLine(nodes, SIMPLIFICATION_TOLERANCE_M).map(({ lat, lon }) => ({ lat, lon })),
  };
}

/** Cuts the edges of one tile from `ways`, which must include every way that touches `bounds`. */
export function splitWays(ways: readonly PathWay[], bounds: Bounds): PathEdge[] {
  const sharedIds = findSharedNodeIds(ways);
  const edges: PathEdge[] = [];
  for (const { way, nodes } of ways) {
    const isInside = nodes.map((node) => containsCoordinate(bounds, node));
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      const isInterior = isInside[index - 1] && isInside[index] && isInside[index + 1];
      const isFull = index - startIndex + 1 === MAX_EDGE_NODE_COUNT;
      if (isInterior && !isFull && !sharedIds.has(nodes[index].id)) continue;
      const edgeNodes = nodes.slice(startIndex, index + 1);
      if (intersectsBounds(getBounds(edgeNodes), bounds)) edges.push(createEdge(way, edgeNodes));
      startIndex = index;
    }
  }
  return edges;
}
