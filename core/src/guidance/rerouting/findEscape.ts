import { listRouteWays } from '../../analysis/wayRanges';
import { getDistanceM } from '../../geometry/sphere';
import { formatTileAddress } from '../../geometry/tiles';
import type { Landmark, PathEdge } from '../../junctions/junctionTile';
import { listJunctionTiles } from '../../junctions/tilesAlongTrack';
import { matchRoute } from '../../map-matching/matchRoute';
import { getRoutingProfile, type Activity } from '../../model/activity';
import type { Coordinate, Track } from '../../model/track';
import { buildRouteIndex } from '../../route-index/routeIndex';
import { findPath, findPathToNearest, type PathResult } from '../../routing/findPath';
import { isEdgeUsable, type PathQuery } from '../../routing/pathQuery';
import { addMissingElevations, createPathTrack } from '../../routing/pathTrack';
import { snapCoordinate } from '../../routing/snapping';
import { loadTiles, type TileGraph } from '../../routing/tileGraph';
import type { TileTask } from '../../routing/tileTask';
import { isOffGround } from '../../ways/way';
import { PARAMETERS } from '../progress/parameters';
import type { AlternativeLine, Destination } from './alternative';
import { createFailure, type SearchFailure } from './searchRules';
import { findSnapRadiusM } from './snapRadius';

/** Limits a search that has no known target, and so spreads in all directions. */
const MAX_ESCAPE_DISTANCES_M = { hike: 12_000, mtb: 20_000, road: 20_000 };
/** A bus stop is chosen over the nearest road if it is at most 1000 m further. */
const MAX_STOP_SURPLUS_M = 1000;
/** A point of the user's track within 12 m of a way lies on it. */
const MAX_TRACK_OFFSET_M = 12;
const TRACK_SAMPLE_SPACING_M = 25;

export type EscapeResult = AlternativeLine | SearchFailure;

function* createLine(graph: TileGraph, result: PathResult<unknown>): TileTask<EscapeResult> {
  if (result.status !== 'found') return createFailure(result);
  return {
    status: 'found',
    track: yield* createPathTrack(graph, result.path),
    ways: result.path.ways,
  };
}

function describeDestination(target: Landmark | PathEdge): Destination {
  if ('way' in target) return { kind: 'road', name: target.way.name };
  const { kind, name, lat, lon } = target;
  if (kind === 'stop') return { kind, name };
  return { kind: kind === 'hut' ? kind : 'shelter', name, coordinate: { lat, lon } };
}

function* createNamedLine(
  graph: TileGraph,
  result: PathResult<Landmark | PathEdge>,
): TileTask<EscapeResult> {
  if (result.status !== 'found') return createFailure(result);
  const line = yield* createLine(graph, result);
  return line.status === 'found'
    ? { ...line, destination: describeDestination(result.path.target) }
    : line;
}

function limitQuery(query: PathQuery): PathQuery {
  return { ...query, maxDistanceM: MAX_ESCAPE_DISTANCES_M[query.rules.profile] };
}

export function* findWayToPoint(
  graph: TileGraph,
  query: PathQuery,
  { lat, lon }: Coordinate,
): TileTask<EscapeResult> {
  return yield* createLine(graph, yield* findPath(graph, query, [{ lat, lon }]));
}

export function* findWayToShelter(
  graph: TileGraph,
  query: PathQuery,
  excludedShelters: readonly Coordinate[] = [],
): TileTask<EscapeResult> {
  const result = yield* findPathToNearest(graph, limitQuery(query), {
    isLandmark: ({ kind, lat, lon }) =>
      (kind === 'hut' || kind === 'shelter') &&
      !excludedShelters.some((other) => other.lat === lat && other.lon === lon),
  });
  return yield* createNamedLine(graph, result);
}

/** A road is one that cars may use, so that a taxi or an ambulance gets there. */
export function* findWayToRoad(graph: TileGraph, query: PathQuery): TileTask<EscapeResult> {
  const isLandmark = ({ kind }: Landmark) => kind === 'stop';
  const nearest = yield* findPathToNearest(graph, limitQuery(query), {
    isLandmark,
    isEdge: ({ way }) => (way.kind === 'road' || way.kind === 'street') && !isOffGround(way),
  });
  if (nearest.status !== 'found') return createFailure(nearest);
  const maxDistanceM = nearest.path.distanceM + MAX_STOP_SURPLUS_M;
  const stop = yield* findPathToNearest(graph, { ...query, maxDistanceM }, { isLandmark });
  return yield* createNamedLine(graph, stop.status === 'found' ? stop : nearest);
}

/** Tells which ways a part of the user's own track lies on. */
export function* matchOwnTrack(
  graph: TileGraph,
  track: Track,
  activity: Activity,
): TileTask<AlternativeLine> {
  const routeIndex = yield* buildRouteIndex(track);
  const addresses = listJunctionTiles(track);
  yield* loadTiles(graph, addresses);
  const match = yield* matchRoute(routeIndex, graph.tiles, getRoutingProfile(activity));
  const { wayRanges, unmappedSamples } = yield* listRouteWays(match, activity);
  const unmappedM = unmappedSamples.reduce((sumM, { startM, endM }) => sumM + endM - startM, 0);
  return {
    status: 'found',
    track: yield* addMissingElevations(graph, track),
    ways: wayRanges.map(({ branch }) => branch.edge.way),
    unmappedM,
    hasMissingTiles: addresses.some(
      (address) => graph.tileStates.get(formatTileAddress(address)) === 'missing',
    ),
  };
}

/**
 * Returns the start of `retracedTrack` up to the first usable way, for a user who is on none. It is
 * the only ground that is known to be passable. It is empty if the user is on a way, or came from none.
 */
export function* findTrackToWay(
  graph: TileGraph,
  query: PathQuery,
  retracedTrack: Track,
): TileTask<Track> {
  function* isAtWay(point: Coordinate, maxOffsetM: number): TileTask<boolean> {
    const { position } = yield* snapCoordinate(graph, point, maxOffsetM, (branch) =>
      isEdgeUsable(query, branch),
    );
    return position !== null;
  }

  const radiusM = yield* findSnapRadiusM(graph, query.from, PARAMETERS.proximityM);
  if (yield* isAtWay(query.from, radiusM)) return [];
  let sample = query.from;
  for (const [index, point] of retracedTrack.entries()) {
    if (getDistanceM(sample, point) < TRACK_SAMPLE_SPACING_M) continue;
    if (yield* isAtWay(point, MAX_TRACK_OFFSET_M)) return retracedTrack.slice(0, index + 1);
    sample = point;
  }
  return [];
}
