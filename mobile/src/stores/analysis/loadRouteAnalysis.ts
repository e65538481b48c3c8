import {
  analyzeRoute,
  type AnalysisOptions,
  type RouteAnalysis,
} from '@forcella/core/analysis/analyzeRoute';
import { joinAnalyses } from '@forcella/core/analysis/joinAnalyses';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import { decodeJunctionTiles } from '@forcella/core/junctions/tileCodec';
import { listRouteWindows, listWindowTiles } from '@forcella/core/map-matching/routeWindows';
import type { Track } from '@forcella/core/model/track';
import type { DataTileKind } from '@forcella/core/offline/dataTiles';
import { buildRouteIndex } from '@forcella/core/route-index/routeIndex';
import { listCoveringHeightTiles } from '@forcella/core/terrain/trackTiles';
import { runInSlices } from '../../tasks/runInSlices';
import { decodeSurface } from '../terrain/heightSource';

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

/** Resolves to `null` for a tile that is unavailable. */
export type WindowTileReader = (
  kind: DataTileKind,
  address: TileAddress,
  windowIndex: number,
) => Promise<Uint8Array | null>;

/** Only tile addresses leave the device. The tiles of one window at a time are in memory. */
export async function loadRouteAnalysis(
  getTile: WindowTileReader,
  { track, activity, date }: AnalysisTarget,
  isCancelled = () => false,
): Promise<LoadedAnalysis | undefined> {
  let hasMissingTiles = false;
  async function loadTiles(kind: DataTileKind, addresses: TileAddress[], windowIndex: number) {
    const results = await Promise.all(
      addresses.map((address) => getTile(kind, address, windowIndex)),
    );
    const encodedTiles = new Map<TileAddress, Uint8Array>();
    results.forEach((bytes, index) => {
      if (bytes) encodedTiles.set(addresses[index], bytes);
      else hasMissingTiles = true;
    });
    return encodedTiles;
  }

  const routeIndex = await runInSlices(buildRouteIndex(track));
  const analyses: RouteAnalysis[] = [];
  for (const [windowIndex, window] of listRouteWindows(routeIndex).entries()) {
    if (isCancelled()) return undefined;
    const addresses = await runInSlices(listWindowTiles(routeIndex, window));
    const [pathTiles, heightTiles] = await Promise.all([
      loadTiles('junctions', addresses, windowIndex),
      loadTiles('heights', listCoveringHeightTiles(addresses), windowIndex),
    ]);
    const tiles = await runInSlices(decodeJunctionTiles(pathTiles.values()));
    const terrain = await runInSlices(decodeSurface(heightTiles));
    const task = analyzeRoute(routeIndex, tiles, { activity, date, terrain, window });
    analyses.push(await runInSlices(task));
  }
  return { analysis: joinAnalyses(analyses), hasMissingTiles };
}
