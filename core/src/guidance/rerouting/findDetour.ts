import type { DistanceRange } from '../../analysis/ranges';
import type { Coordinate, Track } from '../../model/track';
import { getElevationMAt, getRoutePointAt, type RouteIndex } from '../../route-index/routeIndex';
import { sliceRoute } from '../../route-index/sliceRoute';
import type { PathQuery } from '../../routing/pathQuery';
import { createPathTrack } from '../../routing/pathTrack';
import type { TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import type { SlicedTask } from '../../tasks/slicedTask';
import type { ProgressState } from '../progress/progressState';
import { getFinishM } from '../progress/trip';
import type { GuidedRoute } from '../session/guidedRoute';
import type { AlternativeLine } from './alternative';
import { listBlockedDistancesM } from './blockedDistances';
import { MAX_SAVING_M, selectJoinPoints } from './findConnector';
import { findJoiningPath, splitPath, type JoiningPath } from './findJoiningPath';
import { getEndNodeId, listRouteNodes, type RouteNode } from './routeNodes';
import type { SearchFailure } from './searchRules';
import { listSkippedLandmarks } from './skippedLandmarks';

/** A user within 20 m before a junction stands at it, and means the path beyond it. */
const JUNCTION_TOLERANCE_M = 20;
/** A closure keeps 15 m from the user and from junctions, so that it blocks no side path. */
const CLOSURE_MARGIN_M = 15;
const MAX_CLOSURE_LENGTH_M = 300;
/** A detour of this many metres is worth a metre of the excursion that it keeps. */
const EXCURSION_COST_PER_M = 3;

export interface ReportedClosure {
  line: Coordinate[];
  /** The next junction, from which the line that the user follows is open again. */
  endM: number;
}

/** A path that replaces a range of the route. */
interface Bypass extends DistanceRange {
  path: JoiningPath;
}

/** Returns the stretch that "the path ahead is closed" means at `distanceAlongM`. */
export function* findClosureAhead(
  route: GuidedRoute,
  distanceAlongM: number,
): SlicedTask<ReportedClosure> {
  const junctionsM = (yield* listRouteNodes(route))
    .filter((node) => node.isJunction && node.distanceAlongM > distanceAlongM)
    .map((node) => node.distanceAlongM);
  const { totalDistanceM } = route.routeIndex;
  const nextM = junctionsM.at(0) ?? Infinity;
  const isAtJunction = nextM - distanceAlongM <= JUNCTION_TOLERANCE_M && nextM < totalDistanceM;
  const startM = isAtJunction ? nextM : distanceAlongM;
  const endM = junctionsM.find((junctionM) => junctionM > startM) ?? totalDistanceM;
  const marginM = Math.min(CLOSURE_MARGIN_M, (endM - startM) / 3);
  const points = sliceRoute(
    route.routeIndex,
    startM + marginM,
    Math.min(endM - marginM, startM + MAX_CLOSURE_LENGTH_M),
  );
  return { line: points.map(({ lat, lon }) => ({ lat, lon })), endM };
}

/** A path that begins by going back along `passedNodes` leaves the route at the last one it meets. */
function trimBacktracking(
  path: JoiningPath,
  passedNodes: readonly RouteNode[],
  startM: number,
): Bypass {
  const distancesM = new Map(passedNodes.map(({ id, distanceAlongM }) => [id, distanceAlongM]));
  let exit = { startM, stepCount: 0 };
  for (const { edge, isForward } of path.steps) {
    const nodeM = distancesM.get(getEndNodeId(edge, isForward));
    if (nodeM === undefined || nodeM > exit.startM) break;
    exit = { startM: nodeM, stepCount: exit.stepCount + 1 };
  }
  return {
    startM: exit.startM,
    endM: path.joinM,
    path: { ...path, ...splitPath(path, exit.stepCount)[1] },
  };
}

function sliceWithElevations(routeIndex: RouteIndex, { startM, endM }: DistanceRange): Track {
  if (endM <= startM) return [];
  const points = sliceRoute(routeIndex, startM, endM).slice(1);
  const ele = getElevationMAt(routeIndex, endM);
  if (ele !== null) points[points.length - 1].ele = ele;
  return points;
}

function* joinBypasses(
  graph: TileGraph,
  route: GuidedRoute,
  bypasses: Bypass[],
  finishM: number,
): TileTask<AlternativeLine> {
  const tracks: Track[] = [];
  const edges = [];
  let unmappedM = 0;
  for (const [index, { path, endM }] of bypasses.entries()) {
    const kept = { startM: endM, endM: bypasses.at(index + 1)?.startM ?? finishM };
    const keptRanges = route.wayRanges.filter(
      (range) => range.endM > kept.startM && range.startM < kept.endM,
    );
    unmappedM += keptRanges.reduce(
      (sumM, range) =>
        sumM - (Math.min(range.endM, kept.endM) - Math.max(range.startM, kept.startM)),
      kept.endM - kept.startM,
    );
    tracks.push(yield* createPathTrack(graph, path), sliceWithElevations(route.routeIndex, kept));
    edges.push(
      path.steps.map(({ edge }) => edge),
      keptRanges.map(({ branch }) => branch.edge),
    );
  }
  return {
    status: 'found',
    track: tracks.flat(),
    ways: edges.flat().map(({ way }) => way),
    unmappedM,
    skippedLandmarks: listSkippedLandmarks(route, bypasses),
  };
}

/**
 * Finds a way from `query.from` onto the route at or after `openFromM`, and then around each later
 * passage through a blocked line, as on the return of an out-and-back.
 */
export function* findDetour(
  graph: TileGraph,
  query: PathQuery,
  {
    route,
    progress,
    openFromM,
  }: { route: GuidedRoute; progress: ProgressState; openFromM: number },
): TileTask<AlternativeLine | SearchFailure> {
  const { routeIndex } = route;
  const finishM = getFinishM(routeIndex, progress.trip);
  const nodes = yield* listRouteNodes(route);

  function findPathFrom(from: Coordinate, minJoinM: number) {
    const openNodes = nodes.filter(({ distanceAlongM }) => distanceAlongM >= minJoinM);
    return findJoiningPath(
      graph,
      { ...query, from },
      {
        ...selectJoinPoints(routeIndex, progress, openNodes, Math.min(minJoinM, finishM)),
        maxSavingM: MAX_SAVING_M,
        excursionCostPerM: EXCURSION_COST_PER_M,
      },
    );
  }

  const firstPath = yield* findPathFrom(query.from, openFromM);
  if (firstPath.status === 'failed') return firstPath;
  const bypasses = [{ startM: progress.distanceAlongM, endM: firstPath.joinM, path: firstPath }];
  for (const blockedM of listBlockedDistancesM(routeIndex, query.blockedLines)) {
    const joinM = bypasses[bypasses.length - 1].endM;
    if (blockedM <= joinM || blockedM >= finishM) continue;
    const passedNodes = nodes.filter(
      (node) => node.distanceAlongM >= joinM && node.distanceAlongM < blockedM,
    );
    const exit =
      passedNodes.filter(({ isJunction }) => isJunction).at(-1) ??
      getRoutePointAt(routeIndex, joinM);
    const entry = nodes.find((node) => node.isJunction && node.distanceAlongM > blockedM);
    const path = yield* findPathFrom(exit, entry?.distanceAlongM ?? finishM);
    if (path.status === 'failed') return path;
    bypasses.push(trimBacktracking(path, passedNodes, exit.distanceAlongM));
  }
  return yield* joinBypasses(graph, route, bypasses, finishM);
}
