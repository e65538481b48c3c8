import { connectEdge, type GraphNode } from '@forcella/core/junctions/pathGraph';
import { splitWays, type PathWay } from '@forcella/core/junctions/splitWays';
import type { Bounds } from '@forcella/core/model/bounds';
import { getCellKey } from '@forcella/core/routing/tileGraph';
import type { ElevationModel } from '../../elevation/elevationModel';
import { createFootprint, mergeFootprints, type Footprint } from '../catalog/footprint';
import { createLandmarkLookup, type TourLandmark, type NearbyLandmark } from '../osm/landmarks';
import { isBusyRoad } from './activityRules';

/** All ways around a cell, whatever the activity. */
export interface CellNetwork {
  /** Holds every node that the elevation data covers, and no other. */
  elevationsM: ReadonlyMap<GraphNode, number>;
  /** The landmarks to which a node is the closest of its way. */
  landmarksByNode: ReadonlyMap<GraphNode, NearbyLandmark[]>;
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
  const nodesById = new Map<number, GraphNode>();
  for (const edge of splitWays(pieces, bounds)) connectEdge(edge, nodesById);

  const landmarksByNode = new Map<GraphNode, NearbyLandmark[]>();
  for (const [id, nearbyLandmarks] of landmarksByNodeId) {
    const node = nodesById.get(id);
    if (node) landmarksByNode.set(node, nearbyLandmarks);
  }

  // The elevation model reads neighbouring coordinates together.
  const getKey = ({ coordinate }: GraphNode) => getCellKey(coordinate.lat, coordinate.lon);
  const nodes = [...nodesById.values()].sort((first, second) => getKey(first) - getKey(second));
  const values = await elevationModel.getElevations(nodes.map(({ coordinate }) => coordinate));
  const elevationsM = new Map<GraphNode, number>();
  values.forEach((elevationM, index) => {
    if (elevationM !== undefined) elevationsM.set(nodes[index], elevationM);
  });
  const busyRoads = ways.filter(({ way }) => isBusyRoad(way) && !way.isTunnel);
  const busyRoadFootprint = mergeFootprints(busyRoads.map((road) => createFootprint(road.nodes)));
  return { elevationsM, landmarksByNode, busyRoadFootprint };
}
