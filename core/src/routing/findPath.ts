import { expandBounds, getBounds } from '../geometry/bounds';
import { getDistanceM } from '../geometry/sphere';
import type { Landmark, PathEdge } from '../junctions/junctionTile';
import { getBranchCoordinate, type Branch } from '../junctions/pathGraph';
import { createCostEstimate } from './costEstimate';
import type { FoundPath } from './foundPath';
import type { PathFailure, PathQuery, PathTarget } from './pathQuery';
import { createQueryRun } from './queryRun';
import type { Goal } from './searchPaths';
import { listCellKeys, openCell, type TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';

/** With `hasMissingTiles`, a better path may lead through tiles that are out of reach. */
export type PathResult<Target> =
  { status: 'found'; path: FoundPath<Target>; hasMissingTiles: boolean } | PathFailure;

interface NearestCriteria {
  isLandmark?: (landmark: Landmark) => boolean;
  /** The path ends where it meets such an edge, whether or not the rules allow that edge. */
  isEdge?: (edge: PathEdge) => boolean;
}

/** Finds the path for which its own cost plus the target's `terminalCost` is least. */
export function* findPath<Target extends PathTarget>(
  graph: TileGraph,
  query: PathQuery,
  targets: readonly Target[],
): TileTask<PathResult<Target>> {
  const run = createQueryRun<Target>(graph, query);
  const start = yield* run.snapToGraph(query.from);
  if (!start) return run.qualifyFailure({ status: 'noPathNearby', end: 'from' });

  const rangeM = (query.maxDistanceM ?? Infinity) + 2 * query.maxOffsetM;
  const targetsInRange = targets.filter((target) => getDistanceM(query.from, target) <= rangeM);
  run.gaps.hasReachedLimit = targetsInRange.length < targets.length;
  const destinations = [];
  for (const target of targetsInRange) {
    const position = yield* run.addTarget(target);
    if (!position) continue;
    const coordinate = getBranchCoordinate(position.branch, position.distanceM);
    destinations.push({ coordinate, terminalCost: target.terminalCost ?? 0 });
  }
  if (destinations.length === 0) return run.qualifyFailure({ status: 'noPathNearby', end: 'to' });

  const goal: Goal<Target> = {
    estimateCost: createCostEstimate(destinations),
    listArrivals: (edge) => run.arrivalsByEdge.get(edge),
  };
  return yield* run.searchFrom(start, goal);
}

/** Finds the cheapest path to any landmark or edge that meets the criteria. */
export function* findPathToNearest(
  graph: TileGraph,
  query: PathQuery,
  { isLandmark, isEdge }: NearestCriteria,
): TileTask<PathResult<Landmark | PathEdge>> {
  const run = createQueryRun<Landmark | PathEdge>(graph, query);
  const start = yield* run.snapToGraph(query.from);
  if (!start) return run.qualifyFailure({ status: 'noPathNearby', end: 'from' });
  const seenEdges = new Set<PathEdge>();
  const seenCellKeys = new Set<number>();

  function listNewCellKeys({ edge }: Branch): number[] {
    if (seenEdges.has(edge)) return [];
    seenEdges.add(edge);
    const keys = listCellKeys(expandBounds(getBounds(edge.line), query.maxOffsetM));
    return keys.filter((key) => !seenCellKeys.has(key) && seenCellKeys.add(key));
  }

  function* addLandmarks(branches: readonly Branch[]): TileTask<void> {
    if (!isLandmark) return;
    for (const key of branches.flatMap(listNewCellKeys)) {
      const { landmarks } = yield* openCell(graph, key);
      for (const landmark of landmarks.filter(isLandmark)) yield* run.addTarget(landmark);
    }
  }

  const goal: Goal<Landmark | PathEdge> = {
    estimateCost: () => 0,
    loadArrivals: addLandmarks,
    listArrivals: (edge, entryDistanceM) =>
      isEdge?.(edge)
        ? [{ target: edge, distanceM: entryDistanceM, terminalCost: 0 }]
        : run.arrivalsByEdge.get(edge),
  };
  return yield* run.searchFrom(start, goal);
}
