import {
  analyzeRoute,
  type AnalysisOptions,
  type RouteAnalysis,
} from '@forcella/core/analysis/analyzeRoute';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { decodeJunctionTileInSlices } from '@forcella/core/junctions/tileCodec';
import { JUNCTION_MARGIN_M, listTilesAlongTrack } from '@forcella/core/junctions/tilesAlongTrack';
import type { Track } from '@forcella/core/model/track';
import type { DataTileKind } from '@forcella/core/offline/dataTiles';
import { buildRouteIndex } from '@forcella/core/route-index/routeIndex';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { listCoveringHeightTiles } from '@forcella/core/terrain/trackTiles';
import { runInSlices } from '../../tasks/runInSlices';
import { decodeSurface } from '../terrain/heightSource';
import type { TileStore } from '../tiles/tileStore';

/** Limits the download to about 350 km of route. The rest of a longer route is `unknown`. */
const MAX_PATH_TILE_COUNT = 300;

export interface AnalysisTarget extends Pick<AnalysisOptions, 'activity' | 'date'> {
  track: Track;
}

export interface LoadedAnalysis {
  analysis: RouteAnalysis;
  /** Whether a tile was neither stored nor reachable, so that a later attempt can tell more. */
  hasMissingTiles: boolean;
}

function* decodePathTiles(encodedTiles: Iterable<Uint8Array>): SlicedTask<JunctionTile[]> {
  const tiles: JunctionTile[] = [];
  for (const bytes of encodedTiles) {
    if (bytes.length > 0) tiles.push(yield* decodeJunctionTileInSlices(bytes));
  }
  return tiles;
}

/** Only tile addresses leave the device. */
export async function loadRouteAnalysis(
  getTile: TileStore['getTile'],
  { track, activity, date }: AnalysisTarget,
): Promise<LoadedAnalysis> {
  let hasMissingTiles = false;
  async function loadTiles(kind: DataTileKind, addresses: TileAddress[]) {
    const results = await Promise.all(addresses.map((address) => getTile(kind, address)));
    const encodedTiles = new Map<TileAddress, Uint8Array>();
    results.forEach((bytes, index) => {
      if (bytes) encodedTiles.set(addresses[index], bytes);
      else hasMissingTiles = true;
    });
    return encodedTiles;
  }

  const routeIndex = await runInSlices(buildRouteIndex(track));
  const listing = listTilesAlongTrack(track, TILE_SETS.junctions.maxZoom, JUNCTION_MARGIN_M);
  const addresses = (await runInSlices(listing)).slice(0, MAX_PATH_TILE_COUNT);
  const [pathTiles, heightTiles] = await Promise.all([
    loadTiles('junctions', addresses),
    loadTiles('heights', listCoveringHeightTiles(addresses)),
  ]);
  const tiles = await runInSlices(decodePathTiles(pathTiles.values()));
  const terrain = await runInSlices(decodeSurface(heightTiles));
  const analysis = await runInSlices(analyzeRoute(routeIndex, tiles, { activity, date, terrain }));
  return { analysis, hasMissingTiles };
}
