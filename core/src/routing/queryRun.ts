import type { PathEdge } from '../junctions/junctionTile';
import type { Coordinate } from '../model/track';
import { isFormat1Way } from '../ways/way';
import type { Arrival } from './foundPath';
import { isEdgeUsable, type PathFailure, type PathQuery, type PathTarget } from './pathQuery';
import { searchPaths, type Goal, type SearchGaps } from './searchPaths';
import { snapCoordinate, type GraphPosition } from './snapping';
import type { TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';

/** The state of one query: its arrivals, and the `gaps` in the data that it has read. */
export function createQueryRun<Target>(graph: TileGraph, query: PathQuery) {
  const gaps: SearchGaps = {
    hasMissingTiles: false,
    hasOutdatedTiles: false,
    hasReachedLimit: false,
  };
  const arrivalsByEdge = new Map<PathEdge, Arrival<Target>[]>();

  function* snapToGraph(coordinate: Coordinate): TileTask<GraphPosition | null> {
    const { position, cells } = yield* snapCoordinate(
      graph,
      coordinate,
      query.maxOffsetM,
      (branch) => {
        if (isFormat1Way(branch.edge.way) && !query.acceptsUnknownAccess)
          gaps.hasOutdatedTiles = true;
        return isEdgeUsable(query, branch);
      },
    );
    if (cells.some((cell) => cell.hasMissingTiles)) gaps.hasMissingTiles = true;
    return position;
  }

  function* addTarget(target: Target & PathTarget): TileTask<GraphPosition | null> {
    const position = yield* snapToGraph(target);
    if (!position) return null;
    const { edge } = position.branch;
    const arrival = {
      distanceM: position.distanceM,
      target,
      terminalCost: target.terminalCost ?? 0,
    };
    arrivalsByEdge.set(edge, [...(arrivalsByEdge.get(edge) ?? []), arrival]);
    return position;
  }

  /** Returns `failure` if `gaps` has no flag set, and else the status of that flag. */
  function qualifyFailure(failure: PathFailure): PathFailure {
    if (gaps.hasOutdatedTiles) return { status: 'tilesOutdated' };
    if (gaps.hasMissingTiles) return { status: 'tilesMissing' };
    return gaps.hasReachedLimit ? { status: 'limitReached' } : failure;
  }

  function* searchFrom(start: GraphPosition, goal: Goal<Target>) {
    const path = yield* searchPaths(graph, { query, start, goal }, gaps);
    return path
      ? ({ status: 'found', path, hasMissingTiles: gaps.hasMissingTiles } as const)
      : qualifyFailure({ status: 'noWay' });
  }

  return { gaps, arrivalsByEdge, snapToGraph, addTarget, qualifyFailure, searchFrom };
}
