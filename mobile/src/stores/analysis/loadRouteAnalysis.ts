import {
  analyzeRoute,
  type AnalysisOptions,
  type RouteAnalysis,
} from '@forcella/core/analysis/analyzeRoute';
import { joinAnalyses } from '@forcella/core/analysis/joinAnalyses';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { decodeJunctionTileInSlices } from '@forcella/core/junctions/tileCodec';
import { listRouteWindows, listWindowTiles } from '@forcella/core/map-matching/routeWindows';
import type { Track } from '@forcella/core/model/track';
import type { DataTileKind } from '@forcella/core/offline/dataTiles';
import { buildRouteIndex } from '@forcella/core/route-index/routeIndex';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { listCoveringHeightTiles } from '@forcella/core/terrain/trackTiles';
import { runInSlices } from '../../tasks/runInSlices';
import { decodeSurface } from '../terrain/heightSource';
import type { TileStore } from '../tiles/tileStore';

export interface AnalysisTarget extends Pick<AnalysisOptions, 'activity' | 'date'> {
  track: Track;
}

export interface LoadedAnalysis {
  analysis: RouteAnalysis;
  /**
   * Whether a tile was neither stored nor downloadable, so that a retry can complete `analysis`.
   */
  hasMissingTiles: boolean;
}

function* decodePathTiles(encodedTiles: Iterable<Uint8Array>): SlicedTask<JunctionTile[]> {
  const tiles: JunctionTile[] = [];
  for (const bytes of encodedTiles) {
    if (bytes.length > 0) tiles.push(yield* decodeJunctionTileInSlices(bytes));
  }
  return tiles;
}

/** Only tile addresses leave the device. The tiles of one window at a time are in memory. */
export async function loadRouteAnalysis(
  getTile: TileStore['getTile'],
  { track, activity, date }: AnalysisTarget,
  isCancelled = () => false,
): Promise<LoadedAnalysis | undefined> {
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
  const analyses: RouteAnalysis[] = [];
  for (const window of listRouteWindows(routeIndex)) {
    if (isCancelled()) return undefined;
    const addresses = await runInSlices(listWindowTiles(routeIndex, window));
    const [pathTiles, heightTiles] = await Promise.all([
      loadTiles('junctions', addresses),
      loadTiles('heights', listCoveringHeightTiles(addresses)),
    ]);
    const tiles = await runInSlices(decodePathTiles(pathTiles.values()));
    const terrain = await runInSlices(decodeSurface(heightTiles));
    const task = analyzeRoute(routeIndex, tiles, { activity, date, terrain, window });
    analyses.push(await runInSlices(task));
  }
  return { analysis: joinAnalyses(analyses), hasMissingTiles };
}
