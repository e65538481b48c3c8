import { TILE_SETS } from '../api/tileSets';
import type { TileAddress } from '../geometry/tiles';
import { JUNCTION_MARGIN_M, listTilesAlongTrack } from '../junctions/tilesAlongTrack';
import { clampToRange } from '../math/clampToRange';
import { findFirstIndex } from '../math/findFirstIndex';
import type { RouteIndex } from '../route-index/routeIndex';
import type { SlicedTask } from '../tasks/slicedTask';

const MAX_WINDOW_LENGTH_M = 200_000;
/** A window is matched 10 km beyond both ends, so that no section or connector is truncated. */
const MARGIN_M = 10_000;
/** These limits bound time and memory. A line of more than 20,000 km gets longer windows. */
const MAX_WINDOW_COUNT = 100;
const MAX_WINDOW_TILE_COUNT = 600;

/** A part of a route whose tiles are in memory together. Most routes are one window. */
export interface RouteWindow {
  startM: number;
  endM: number;
  /** The track points that cover the window and its margins. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

export function createRouteWindow(
  { track, distancesM, totalDistanceM }: RouteIndex,
  startM = 0,
  endM = totalDistanceM,
): RouteWindow {
  const countPointsUpTo = (limitM: number) => findFirstIndex(distancesM, (atM) => atM > limitM);
  return {
    startM,
    endM,
    startIndex: Math.max(0, countPointsUpTo(startM - MARGIN_M) - 1),
    endIndex: Math.min(track.length, countPointsUpTo(endM + MARGIN_M) + 1),
  };
}

/** Divides the route into windows of equal length. */
export function listRouteWindows(routeIndex: RouteIndex): RouteWindow[] {
  const { totalDistanceM } = routeIndex;
  const count = clampToRange(Math.ceil(totalDistanceM / MAX_WINDOW_LENGTH_M), 1, MAX_WINDOW_COUNT);
  const getStartM = (index: number) => totalDistanceM * (index / count);
  return Array.from({ length: count }, (_, index) =>
    createRouteWindow(routeIndex, getStartM(index), getStartM(index + 1)),
  );
}

/** Whether at least half of the window's margin remains on both sides of `distanceAlongM`. */
export function isInWindow({ startM, endM }: RouteWindow, distanceAlongM: number): boolean {
  return startM - MARGIN_M / 2 <= distanceAlongM && distanceAlongM <= endM + MARGIN_M / 2;
}

/** Lists the path tiles of `window`, in the order of travel. */
export function* listWindowTiles(
  { track }: RouteIndex,
  { startIndex, endIndex }: RouteWindow,
): SlicedTask<TileAddress[]> {
  const addresses = yield* listTilesAlongTrack(
    track.slice(startIndex, endIndex),
    TILE_SETS.junctions.maxZoom,
    JUNCTION_MARGIN_M,
  );
  return addresses.slice(0, MAX_WINDOW_TILE_COUNT);
}
