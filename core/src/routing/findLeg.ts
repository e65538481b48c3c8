import { MAX_SNAP_DISTANCE_M } from '../api/route';
import type { PathEdge } from '../junctions/junctionTile';
import type { Branch } from '../junctions/pathGraph';
import type { Coordinate } from '../model/track';
import { findPath, type PathResult } from './findPath';
import { isEdgeUsable, type EdgeRules, type PathQuery } from './pathQuery';
import { snapCoordinate } from './snapping';
import { getCellKey, openCell, type TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';

/** A part of the network with at most this many nodes is an island, as it is for Valhalla. */
const MAX_ISLAND_NODE_COUNT = 50;
const MAX_SKIPPED_ISLAND_COUNT = 8;

export interface LegQuery extends Omit<EdgeRules, 'getPenaltyFactor'> {
  from: Coordinate;
  to: Coordinate;
}

/** Returns the edges of the island that holds `start`, or `null` if it is on none. */
function* findIsland(
  graph: TileGraph,
  start: Branch,
  isUsable: (branch: Branch) => boolean,
): TileTask<Set<PathEdge> | null> {
  const edges = new Set<PathEdge>();
  const nodes = new Set([start.source]);
  for (const node of nodes) {
    const cell = yield* openCell(graph, getCellKey(node.coordinate.lat, node.coordinate.lon));
    if (cell.hasMissingTiles || nodes.size > MAX_ISLAND_NODE_COUNT) return null;
    for (const { edge, target } of node.branches.filter(isUsable)) {
      edges.add(edge);
      nodes.add(target);
    }
  }
  return edges;
}

/** Returns the smaller island among those of the two ends, unless both lie on the same. */
function* findSeparateIsland(graph: TileGraph, query: PathQuery, to: Coordinate) {
  const isUsable = (branch: Branch) => isEdgeUsable(query, branch);
  const { position: start } = yield* snapCoordinate(graph, query.from, query.maxOffsetM, isUsable);
  const { position: end } = yield* snapCoordinate(graph, to, query.maxOffsetM, isUsable);
  if (!start || !end) return null;
  const startIsland = yield* findIsland(graph, start.branch, isUsable);
  if (startIsland?.has(end.branch.edge)) return null;
  const endIsland = yield* findIsland(graph, end.branch, isUsable);
  if (!startIsland || !endIsland) return startIsland ?? endIsland;
  return startIsland.size < endIsland.size ? startIsland : endIsland;
}

/**
 * Finds a leg of a plan as `POST /route` does: both ends move to the nearest usable way, by at most
 * `MAX_SNAP_DISTANCE_M`, passing over small parts of the network that lead nowhere.
 */
export function* findLeg(
  graph: TileGraph,
  { to, ...legQuery }: LegQuery,
): TileTask<PathResult<Coordinate>> {
  const skippedEdges = new Set<PathEdge>();
  const query: PathQuery = { ...legQuery, maxOffsetM: MAX_SNAP_DISTANCE_M };
  for (let islandCount = 0; islandCount < MAX_SKIPPED_ISLAND_COUNT; islandCount++) {
    const island = yield* findSeparateIsland(graph, query, to);
    if (!island) break;
    island.forEach((edge) => skippedEdges.add(edge));
    query.getPenaltyFactor = (edge) => (skippedEdges.has(edge) ? Infinity : 1);
  }
  const result = yield* findPath(graph, query, [to]);
  return result.status === 'noPathNearby' && skippedEdges.size > 0 ? { status: 'noWay' } : result;
}
