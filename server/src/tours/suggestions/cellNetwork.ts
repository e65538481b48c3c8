import type { PathEdge } from '@forcella/core/junctions/junctionTile';
import { connectNewEdge, type Branch, type GraphNode } from '@forcella/core/junctions/pathGraph';
import { splitWays, type PathWay } from '@forcella/core/junctions/splitWays';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import { getCellKey } from '@forcella/core/routing/tileGraph';
import type { ElevationModel } from '../../elevation/elevationModel';
import { createFootprint, mergeFootprints, type Footprint } from '../catalog/footprint';
import { createLandmarkLookup, type TourLandmark, type NearbyLandmark } from '../osm/landmarks';
import { isBusyRoad } from './activityRules';

export interface NetworkEdge extends PathEdge {
  /** The index in `CellNetwork.edges`. */
  index: number;
  /** The keys of its footprint, computed on first use. */
  cellKeys: number[] | undefined;
}

export interface NetworkBranch extends Branch {
  edge: NetworkEdge;
  source: NetworkNode;
  target: NetworkNode;
}

export interface NetworkNode extends GraphNode {
  /** The index in `CellNetwork.nodes`. */
  index: number;
  branches: NetworkBranch[];
  elevationM: number;
  /** The landmarks to which the node is the closest of its way. */
  landmarks: readonly NearbyLandmark[];
}

const NO_LANDMARKS: readonly NearbyLandmark[] = [];

/** All ways around a cell that the elevation data covers, whatever the activity. */
export interface CellNetwork {
  nodes: readonly NetworkNode[];
  edges: readonly NetworkEdge[];
  /** The indexes of both nodes of each edge. */
  edgeNodeIndexes: readonly number[];
  busyRoadFootprint: Footprint;
}

/** Cuts each way where it is closest to a landmark, so that a search can start or end there. */
function cutAtLandmarks(ways: readonly PathWay[], landmarks: readonly TourLandmark[]) {
  const listNearby = createLandmarkLookup(landmarks);
  const landmarksByNodeId = new Map<number, NearbyLandmark[]>();
  const pieces = ways.flatMap(({ way, nodes }) => {
    const approaches = new Map<TourLandmark, { offsetM: number; index: number }>();
    nodes.forEach((node, index) => {
      for (const { landmark, offsetM } of way.isTunnel ? [] : listNearby(node)) {
        if (offsetM < (approaches.get(landmark)?.offsetM ?? Infinity))
          approaches.set(landmark, { offsetM, index });
      }
    });
    if (approaches.size === 0) return { way, nodes };
    const cutIndexes = new Set([0, nodes.length - 1]);
    for (const [landmark, { offsetM, index }] of approaches) {
      const { id } = nodes[index];
      landmarksByNodeId.set(id, [...(landmarksByNodeId.get(id) ?? []), { landmark, offsetM }]);
      cutIndexes.add(index);
    }
    const indexes = [...cutIndexes].sort((first, second) => first - second);
    return indexes
      .slice(1)
      .map((endIndex, index) => ({ way, nodes: nodes.slice(indexes[index], endIndex + 1) }));
  });
  return { pieces, landmarksByNodeId };
}

export async function createCellNetwork(
  ways: readonly PathWay[],
  bounds: Bounds,
  landmarks: readonly TourLandmark[],
  elevationModel: Pick<ElevationModel, 'getElevations'>,
): Promise<CellNetwork> {
  const { pieces, landmarksByNodeId } = cutAtLandmarks(ways, landmarks);
  const nodesById = new Map<number, NetworkNode>();

  function getNode(id: number, coordinate: Coordinate): NetworkNode {
    let node = nodesById.get(id);
    if (!node) {
      const nearbyLandmarks = landmarksByNodeId.get(id) ?? NO_LANDMARKS;
      node = { index: 0, coordinate, branches: [], elevationM: NaN, landmarks: nearbyLandmarks };
      nodesById.set(id, node);
    }
    return node;
  }

  const connections = splitWays(pieces, bounds).map((pathEdge) => ({
    pathEdge,
    source: getNode(pathEdge.fromNodeId, pathEdge.line[0]),
    target: getNode(pathEdge.toNodeId, pathEdge.line[pathEdge.line.length - 1]),
  }));

  // The elevation model reads neighbouring coordinates together.
  const getKey = ({ coordinate }: GraphNode) => getCellKey(coordinate.lat, coordinate.lon);
  const nodes = [...nodesById.values()].sort((first, second) => getKey(first) - getKey(second));
  const elevationsM = await elevationModel.getElevations(nodes.map(({ coordinate }) => coordinate));
  nodes.forEach((node, index) => {
    node.index = index;
    node.elevationM = elevationsM[index] ?? NaN;
  });

  const edges: NetworkEdge[] = [];
  const edgeNodeIndexes: number[] = [];
  for (const { pathEdge, source, target } of connections) {
    if (Number.isNaN(source.elevationM + target.elevationM)) continue;
    const { way, fromNodeId, toNodeId, line } = pathEdge;
    const edge = { way, fromNodeId, toNodeId, line, index: edges.length, cellKeys: undefined };
    if (!connectNewEdge(edge, nodesById)) continue;
    edges.push(edge);
    edgeNodeIndexes.push(source.index, target.index);
  }
  const busyRoads = ways.filter(({ way }) => isBusyRoad(way) && !way.isTunnel);
  const busyRoadFootprint = mergeFootprints(busyRoads.map((road) => createFootprint(road.nodes)));
  return { nodes, edges, edgeNodeIndexes, busyRoadFootprint };
}
