import type { PathEdge } from '../junctions/junctionTile';
import {
  getBranchCoordinate,
  reverseBranch,
  type Branch,
  type GraphNode,
} from '../junctions/pathGraph';
import type { Coordinate } from '../model/track';
import { createFoundPath, type Arrival, type FoundPath } from './foundPath';
import { getHeightM } from './graphHeights';
import type { PathQuery } from './pathQuery';
import { createPathSearch } from './pathSearch';
import { findEdgesAlong, type GraphPosition } from './snapping';
import { getCellKey, openCell, type TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';
import { convertDistanceM, createTraversal, type TravelLabel } from './traversal';

/** Keeps the memory of one search on the phone below 150 MB. */
const MAX_NODE_COUNT = 50_000;
const NODES_PER_SLICE = 100;

/** The targets of a search, with its cost estimate. */
export interface Goal<Target> {
  /** Estimates the cost from `coordinate`, with the terminal cost. */
  estimateCost: (coordinate: Coordinate) => number;
  /** Runs before `listArrivals` is called for the edges of `branches`. */
  loadArrivals?: (branches: readonly Branch[]) => TileTask<void>;
  /** The search enters `edge` at `entryDistanceM` from its first point. */
  listArrivals: (edge: PathEdge, entryDistanceM: number) => Arrival<Target>[] | undefined;
}

/** The reasons why a search did not cover the whole network. */
export interface SearchGaps {
  hasMissingTiles: boolean;
  /** Ways from tiles of format 1 were left out. */
  hasOutdatedTiles: boolean;
  hasReachedLimit: boolean;
}

interface PathSearchRequest<Target> {
  query: PathQuery;
  start: GraphPosition;
  goal: Goal<Target>;
}

/** Returns the cheapest path to an arrival, and sets the flags of `gaps`. */
export function* searchPaths<Target>(
  graph: TileGraph,
  { query, start, goal }: PathSearchRequest<Target>,
  gaps: SearchGaps,
): TileTask<FoundPath<Target> | null> {
  // An arrival is a node of its own, so it is settled in the order of its total cost.
  type Label = TravelLabel<GraphNode | Arrival<Target>>;
  const { settledLabels, addLabel, settleNext } = createPathSearch<Label>();
  const blockedDistancesM = yield* findEdgesAlong(graph, query.blockedLines ?? []);
  const traverseBranch = createTraversal<Arrival<Target>>(query, graph.heights, blockedDistancesM);

  function extendLabel(label: Label, branch: Branch, fromM: number, toM: number): Label | null {
    const result = traverseBranch(label, branch, fromM, toM);
    if (typeof result === 'object') return result;
    if (result === 'tooFar') gaps.hasReachedLimit = true;
    if (result === 'unknownAccess') gaps.hasOutdatedTiles = true;
    return null;
  }

  function addArrivals(label: Label, branch: Branch, fromM: number, arrivals: Arrival<Target>[]) {
    for (const arrival of arrivals) {
      const toM = convertDistanceM(branch, arrival.distanceM);
      const next = toM >= fromM && extendLabel(label, branch, fromM, toM);
      if (next) addLabel({ ...next, node: arrival, cost: next.cost + arrival.terminalCost });
    }
  }

  /** `entryDistanceM` counts from the edge's first point. */
  function expandBranch(label: Label, branch: Branch, entryDistanceM: number): void {
    const fromM = convertDistanceM(branch, entryDistanceM);
    const arrivals = goal.listArrivals(branch.edge, entryDistanceM);
    if (arrivals) addArrivals(label, branch, fromM, arrivals);
    if (settledLabels.has(branch.target)) return;
    const next = extendLabel(label, branch, fromM, branch.lengthM);
    if (next) addLabel(next, goal.estimateCost(branch.target.coordinate));
  }

  function expandNode(label: Label, { branches }: GraphNode): void {
    for (let index = 0; index < branches.length; index++) {
      const branch = branches[index];
      expandBranch(label, branch, branch.isForward ? 0 : branch.lengthM);
    }
  }

  const startLabel: Label = {
    node: start.branch.source,
    cost: 0,
    edge: null,
    previous: null,
    distanceM: 0,
    heightM: getHeightM(graph.heights, getBranchCoordinate(start.branch, start.distanceM)),
    gradient: 0,
  };
  if (goal.loadArrivals) yield* goal.loadArrivals([start.branch]);
  expandBranch(startLabel, start.branch, start.distanceM);
  expandBranch(startLabel, reverseBranch(start.branch), start.distanceM);

  for (let nodeCount = 1; nodeCount <= MAX_NODE_COUNT; nodeCount++) {
    const label = settleNext();
    if (!label) return null;
    const { node } = label;
    if (!('branches' in node)) return createFoundPath(start, label, node);
    const key = getCellKey(node.coordinate.lat, node.coordinate.lon);
    const cell = graph.openCells.get(key) ?? (yield* openCell(graph, key));
    if (cell.hasMissingTiles) gaps.hasMissingTiles = true;
    if (goal.loadArrivals) yield* goal.loadArrivals(node.branches);
    expandNode(label, node);
    if (nodeCount % NODES_PER_SLICE === 0) yield nodeCount / MAX_NODE_COUNT;
  }
  gaps.hasReachedLimit = true;
  return null;
}
