import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import {
  buildManeuversAndWays,
  type ManeuverOptions,
} from '@forcella/core/guidance/maneuvers/buildManeuvers';
import { createGuidedRoute, type GuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { listMilestones } from '@forcella/core/guidance/session/milestones';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { JunctionTile } from '@forcella/core/junctions/junctionTile';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { listJunctionTiles } from '@forcella/core/junctions/tilesAlongTrack';
import { reverseTrack, type Track } from '@forcella/core/model/track';
import { buildRouteIndex, type RouteIndex } from '@forcella/core/route-index/routeIndex';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { runInSlices } from '../../tasks/runInSlices';
import { createHeightSource } from '../terrain/heightSource';
import type { TileStore } from '../tiles/tileStore';
import type { GuidanceTarget } from './guidanceState';

const FIRST_BATCH_TILE_COUNT = 8;

/** Builds the guided route of one target from the tiles that have arrived so far. */
export interface RouteBuilder {
  buildRoute: (isReversed: boolean, options?: ManeuverOptions) => Promise<GuidedRoute>;
  /**
   * Loads the missing tiles and elevations; concurrent calls share one run. `onTilesAdded` is awaited after each
   * batch. A batch doubles the number of tiles, so a long route is rebuilt only a few times.
   */
  loadTiles: (onTilesAdded: () => Promise<void>) => Promise<void>;
  hasMissingTiles: () => boolean;
  cancel: () => void;
}

export function createRouteBuilder(
  target: GuidanceTarget,
  tileStore: Pick<TileStore, 'getTile'>,
  errorLog: ErrorLog,
): RouteBuilder {
  const { activity } = target;
  let { track } = target;
  /** `null` stands for a tile outside the server's data. */
  const tiles = new Map<TileAddress, JunctionTile | null>();
  let addresses: TileAddress[] | undefined;
  let indexed: { track: Track; isReversed: boolean; routeIndex: RouteIndex } | undefined;
  let pendingLoad: Promise<void> | null = null;
  let isCancelled = false;

  async function addTile(address: TileAddress): Promise<void> {
    const bytes = await tileStore.getTile('junctions', address);
    if (bytes) tiles.set(address, bytes.length > 0 ? decodeJunctionTile(bytes) : null);
  }

  /** Resolves to whether the track has changed. */
  async function addMissingElevations(): Promise<boolean> {
    if (getElevationCoverage(track) === 'complete') return false;
    const previousTrack = track;
    track = await createHeightSource(tileStore).fillElevations(track);
    return track !== previousTrack;
  }

  async function loadMissingTiles(onTilesAdded: () => Promise<void>): Promise<void> {
    addresses ??= listJunctionTiles(track);
    const missingAddresses = addresses.filter((address) => !tiles.has(address));
    while (missingAddresses.length > 0 && !isCancelled) {
      const loadedCount = tiles.size;
      const batch = missingAddresses.splice(0, Math.max(FIRST_BATCH_TILE_COUNT, loadedCount));
      // A tile that is unreachable or corrupt stays missing, and its stretch uses geometry.
      await Promise.all(
        batch.map((address) => errorLog.runBestEffort('guidance.addTile', () => addTile(address))),
      );
      if (tiles.size > loadedCount) await onTilesAdded();
    }
    if (!isCancelled && (await addMissingElevations())) await onTilesAdded();
  }

  return {
    async buildRoute(isReversed, options = {}) {
      if (indexed?.track !== track || indexed.isReversed !== isReversed) {
        indexed = {
          track,
          isReversed,
          routeIndex: await runInSlices(buildRouteIndex(isReversed ? reverseTrack(track) : track)),
        };
      }
      const { routeIndex } = indexed;
      const junctionTiles = [...tiles.values()].filter((tile) => tile !== null);
      const { maneuvers, wayRanges } = await runInSlices(
        buildManeuversAndWays(routeIndex, junctionTiles, activity, options),
      );
      const milestones = listMilestones(routeIndex, junctionTiles, maneuvers);
      return createGuidedRoute(routeIndex, activity, maneuvers, wayRanges, {
        milestones,
        pois: options.pois,
      });
    },
    loadTiles(onTilesAdded) {
      pendingLoad ??= loadMissingTiles(onTilesAdded).finally(() => (pendingLoad = null));
      return pendingLoad;
    },
    hasMissingTiles: () => tiles.size !== addresses?.length,
    cancel() {
      isCancelled = true;
    },
  };
}
