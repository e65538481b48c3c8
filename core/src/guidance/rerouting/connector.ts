import { listJunctionTiles } from '../../junctions/tilesAlongTrack';
import type { Coordinate, Track } from '../../model/track';
import { buildRouteIndex, type RouteIndex } from '../../route-index/routeIndex';
import { sliceRoute } from '../../route-index/sliceRoute';
import type { PathStep } from '../../routing/foundPath';
import { loadTiles, type TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import { isFormat1Way } from '../../ways/way';
import { buildManeuversAndWays } from '../maneuvers/buildManeuvers';
import { createGuidedRoute, type GuidedRoute } from '../session/guidedRoute';
import { listSkippedLandmarks } from './skippedLandmarks';
import { addStartManeuvers } from './startManeuvers';

/** A connector goes on along the route for 100 m, so that the turn onto it is a maneuver. */
const OVERLAP_M = 100;
/** Further into that overlap, the route's own maneuvers take over. */
export const MANEUVER_OVERLAP_M = 25;

/** A way from the user's position onto the route. The route itself stays as it is. */
export interface Connector {
  route: GuidedRoute;
  /** The distances along the connector and along the route at which the two meet. */
  lengthM: number;
  joinM: number;
  skippedLandmarks: string[];
  /** Whether it uses tiles of format 1, which tell no bans or closures. */
  hasUnknownAccess: boolean;
}

interface ConnectorLine {
  track: Track;
  /** Set if the router made `track`. */
  steps?: readonly PathStep[];
  leftAtM: number;
  joinM: number;
}

/** A recorded route lies beside its path. The overlap is shifted to `end`, or the step would be a turn. */
function createOverlap(routeIndex: RouteIndex, joinM: number, end: Coordinate): Track {
  const gap = routeIndex.gaps.find(({ distanceAlongM }) => distanceAlongM > joinM);
  const endM = Math.min(joinM + OVERLAP_M, (gap?.distanceAlongM ?? Infinity) - 1);
  const [first, ...points] = sliceRoute(routeIndex, joinM, Math.max(joinM, endM));
  return points.map(({ lat, lon }) => ({
    lat: lat + end.lat - first.lat,
    lon: lon + end.lon - first.lon,
  }));
}

/** `track` leads to `joinM` along `route`, in place of the route from `leftAtM`. */
export function* createConnector(
  graph: TileGraph,
  route: GuidedRoute,
  { track, steps = [], leftAtM, joinM }: ConnectorLine,
): TileTask<Connector> {
  const lastIndex = track.length - 1;
  const routeIndex = yield* buildRouteIndex(
    track.concat(createOverlap(route.routeIndex, joinM, track[lastIndex])),
  );
  const lengthM = routeIndex.distancesM[lastIndex];
  yield* loadTiles(graph, listJunctionTiles(track));
  const { maneuvers, wayRanges } = yield* buildManeuversAndWays(
    routeIndex,
    graph.tiles,
    route.activity,
    { pois: route.pois },
  );
  const ownManeuvers = addStartManeuvers(graph, steps, route.activity, maneuvers).filter(
    ({ type, distanceAlongM }) =>
      type === 'arrival' || distanceAlongM <= lengthM + MANEUVER_OVERLAP_M,
  );
  return {
    route: createGuidedRoute(routeIndex, route.activity, ownManeuvers, wayRanges),
    lengthM,
    joinM,
    skippedLandmarks: listSkippedLandmarks(route, [{ startM: leftAtM, endM: joinM }]),
    hasUnknownAccess: wayRanges.some(({ branch }) => isFormat1Way(branch.edge.way)),
  };
}
