import { isOnSnow } from '../../analysis/hazard';
import { getDistanceM } from '../../geometry/sphere';
import { clampToRange } from '../../math/clampToRange';
import { findMinimum } from '../../math/findMinimum';
import type { Fix } from '../../model/fix';
import type { Track } from '../../model/track';
import { findPasses } from '../../route-index/projection';
import { getRoutePointAt, type RouteIndex } from '../../route-index/routeIndex';
import { createPathTrack } from '../../routing/pathTrack';
import type { TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import { getSkipNats } from '../progress/costs';
import { PARAMETERS } from '../progress/parameters';
import { getWayToRoute, type ProgressState } from '../progress/progressState';
import { getFinishM } from '../progress/trip';
import type { GuidedRoute } from '../session/guidedRoute';
import { createConnector, type Connector } from './connector';
import { findJoiningPath, type JoinRequest } from './findJoiningPath';
import { retraceTrack } from './retraceTrack';
import { listRouteNodes, type RouteNode } from './routeNodes';
import { createSearchRules, type SearchFailure, type TravelOptions } from './searchRules';
import { findSnapRadiusM } from './snapRadius';

/** Up to 150 m from where they left the route, the user has missed a fork: nothing counts as saved. */
const MISSED_FORK_DISTANCE_M = 150;
/** With each metre beyond that, this many more metres of the route may be saved. */
const SAVING_PER_DISTANCE = 4;
export const MAX_SAVING_M = 2000;
const EXCURSION_COST_PER_M = 0.5;
/** A connector is at most `factor` times as long as the straight line, plus `marginM`. */
const MAX_LENGTHS = {
  onPaths: { factor: 4, marginM: 3000 },
  /** Where the route itself follows no path, a long way round on paths is no help. */
  offPaths: { factor: 2, marginM: 200 },
};
/** Of the distance to the route. The rest allows for a route that lies beside its path. */
const MAX_OFFSET_FRACTION = 0.6;
const POINTS_PER_SLICE = 100;
/** A recording within 8 m of the route's line is on the same path. */
const SAME_PATH_OFFSET_M = 8;

export type ConnectorResult = { status: 'found'; connector: Connector } | SearchFailure;

interface ConnectorRequest {
  route: GuidedRoute;
  progress: ProgressState;
  position: Fix;
}

/** Returns where the user left the route or, if they have yet to reach it, where they will begin. */
export function getAnchorM(progress: ProgressState): number {
  const way = progress.trip ? null : getWayToRoute(progress);
  return (way?.target ?? progress).distanceAlongM;
}

export function isMappedAt({ wayRanges }: GuidedRoute, distanceAlongM: number): boolean {
  return wayRanges.some(({ startM, endM }) => startM <= distanceAlongM && distanceAlongM <= endM);
}

/** Returns where the route may be joined. In its first half, a round trip's last stretch is left out. */
export function selectJoinPoints(
  routeIndex: RouteIndex,
  progress: ProgressState,
  nodes: readonly RouteNode[],
  anchorM: number,
): Pick<JoinRequest, 'anchor' | 'nodes' | 'finish'> {
  const { trailhead, trip } = progress;
  const finishM = getFinishM(routeIndex, trip);
  const maxM =
    trailhead && anchorM < finishM / 2 ? Math.min(finishM, trailhead.lastStretchStartM) : finishM;
  return {
    anchor: getRoutePointAt(routeIndex, anchorM),
    nodes: nodes.filter(({ distanceAlongM }) => distanceAlongM <= maxM),
    finish: maxM === finishM ? getRoutePointAt(routeIndex, finishM) : null,
  };
}

/** The route's own path is out of reach, or the straight line to it would count as a way. */
function getMaxOffsetM(progress: ProgressState, { accuracyM }: Fix): number {
  const { proximityM, offRouteDistanceM } = PARAMETERS;
  const routeDistanceM = getWayToRoute(progress)?.distanceM ?? Infinity;
  return Math.min(proximityM + accuracyM, offRouteDistanceM, routeDistanceM * MAX_OFFSET_FRACTION);
}

/** Finds a way along paths for a user who has left the route, or has yet to reach it. */
export function* findConnector(
  graph: TileGraph,
  { route, progress, position }: ConnectorRequest,
  travelOptions: TravelOptions,
): TileTask<ConnectorResult> {
  const anchorM = getAnchorM(progress);
  const joinPoints = selectJoinPoints(
    route.routeIndex,
    progress,
    yield* listRouteNodes(route),
    anchorM,
  );
  const straightM = getDistanceM(position, joinPoints.anchor);
  const isOnPaths = isMappedAt(route, anchorM) && !isOnSnow(route.activity);
  const { factor, marginM } = MAX_LENGTHS[isOnPaths ? 'onPaths' : 'offPaths'];
  const query = {
    ...createSearchRules(travelOptions, route.wayRanges),
    from: position,
    maxOffsetM: yield* findSnapRadiusM(graph, position, getMaxOffsetM(progress, position)),
    maxDistanceM: straightM * factor + marginM,
  };
  const savingM = progress.trip ? (straightM - MISSED_FORK_DISTANCE_M) * SAVING_PER_DISTANCE : 0;
  const path = yield* findJoiningPath(graph, query, {
    ...joinPoints,
    maxSavingM: clampToRange(savingM, 0, MAX_SAVING_M),
    excursionCostPerM: EXCURSION_COST_PER_M,
  });
  if (path.status === 'failed') {
    // With tiles missing, it is unknown whether the route follows a path.
    const isPathless = isOnSnow(route.activity) || (!isOnPaths && path.reason !== 'noData');
    return isPathless ? { ...path, reason: 'pathlessRoute' } : path;
  }
  const track = yield* createPathTrack(graph, path);
  const connector = yield* createConnector(graph, route, {
    track,
    steps: path.steps,
    leftAtM: anchorM,
    joinM: path.joinM,
  });
  return { status: 'found', connector };
}

/** Follows the user's own track back onto the route. Returns `null` if it does not lead there. */
export function* findRetracingConnector(
  graph: TileGraph,
  { route, progress, position }: ConnectorRequest,
  recordedTrack: Track,
): TileTask<Connector | null> {
  const leftAtM = progress.distanceAlongM;
  const track = yield* retraceTrack(recordedTrack);
  let join: { index: number; joinM: number; offsetM: number } | null = null;
  for (const [index, point] of track.entries()) {
    if (index % POINTS_PER_SLICE === 0) yield index / track.length;
    const isAfterGap =
      (index === 0 || point.isAfterBreak) &&
      getDistanceM(index === 0 ? position : track[index - 1], point) > PARAMETERS.offRouteDistanceM;
    // At a shallow fork, the wrong path is near the route long before the two meet.
    const isPastJoin = join && getDistanceM(track[join.index], point) > PARAMETERS.proximityM;
    if (isAfterGap || isPastJoin) break;
    const pass = findMinimum(findPasses(route.routeIndex, point, PARAMETERS.proximityM), (other) =>
      getSkipNats(leftAtM, other.distanceAlongM, 0),
    );
    if (!pass || pass.offsetM >= (join?.offsetM ?? Infinity)) continue;
    join = { index, joinM: pass.distanceAlongM, offsetM: pass.offsetM };
    if (pass.offsetM <= SAME_PATH_OFFSET_M) break;
  }
  if (!join) return null;
  return yield* createConnector(graph, route, {
    track: track.slice(0, join.index + 1),
    leftAtM,
    joinM: join.joinM,
  });
}
