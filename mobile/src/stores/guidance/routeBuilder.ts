import { isOnSnow } from '@forcella/core/analysis/hazard';
import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import {
  buildManeuversAndWays,
  type ManeuverOptions,
} from '@forcella/core/guidance/maneuvers/buildManeuvers';
import { createGuidedRoute, type GuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { listMilestones } from '@forcella/core/guidance/session/milestones';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import {
  isInWindow,
  listRouteWindows,
  listWindowTiles,
  type RouteWindow,
} from '@forcella/core/map-matching/routeWindows';
import { reverseTrack, type Track } from '@forcella/core/model/track';
import { buildRouteIndex, type RouteIndex } from '@forcella/core/route-index/routeIndex';
import { decodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createSurface, createSurfaceTile } from '@forcella/core/terrain/surface';
import { listCoveringHeightTiles } from '@forcella/core/terrain/trackTiles';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { runInSlices } from '../../tasks/runInSlices';
import { createHeightSource } from '../terrain/heightSource';
import type { TileStore } from '../tiles/tileStore';
import type { ActiveGuidance, GuidanceTarget } from './guidanceState';
import { createWindowTiles } from './windowTiles';

interface RouteRequest extends Pick<ManeuverOptions, 'pois' | 'date' | 'hasSlopeClasses'> {
  isReversed: boolean;
  /** The user's position, which selects the window of a long route. */
  distanceAlongM: number;
}

/** Builds the guided route of one target from the tiles that have arrived so far. */
export interface RouteBuilder {
  buildRoute: (request: RouteRequest) => Promise<GuidedRoute>;
  /**
   * Loads the tiles and elevations that the last built route lacks; concurrent calls share one run.
   * `onTilesAdded` is awaited after each batch.
   */
  loadTiles: (onTilesAdded: () => Promise<void>) => Promise<void>;
  getTileStatus: () => Pick<ActiveGuidance, 'hasMissingTiles' | 'hasUnknownSlopes'>;
  cancelLoading: () => void;
}

interface IndexedWindow {
  track: Track;
  isReversed: boolean;
  routeIndex: RouteIndex;
  window: RouteWindow;
}

export function createRouteBuilder(
  target: GuidanceTarget,
  tileStore: Pick<TileStore, 'getTile'>,
  errorLog: ErrorLog,
): RouteBuilder {
  const { activity } = target;
  let { track } = target;
  const pathTiles = createWindowTiles(
    (address) => tileStore.getTile('junctions', address),
    decodeJunctionTile,
    errorLog,
  );
  const heightTiles = createWindowTiles(
    (address) => tileStore.getTile('heights', address),
    (bytes, address) => createSurfaceTile(address, decodeHeightTile(bytes)),
    errorLog,
  );
  let current: IndexedWindow | undefined;
  let pendingLoad: Promise<void> | null = null;
  let isCancelled = false;

  async function selectWindow({ isReversed, distanceAlongM }: RouteRequest) {
    const sourceTrack = track;
    const previous = current?.track === track && current.isReversed === isReversed ? current : null;
    if (previous && isInWindow(previous.window, distanceAlongM)) return previous;
    const routeIndex =
      previous?.routeIndex ??
      (await runInSlices(buildRouteIndex(isReversed ? reverseTrack(track) : track)));
    const window = listRouteWindows(routeIndex).reduce((selected, next) =>
      next.startM <= distanceAlongM ? next : selected,
    );
    const addresses = await runInSlices(listWindowTiles(routeIndex, window));
    pathTiles.setAddresses(addresses);
    if (isOnSnow(activity)) heightTiles.setAddresses(listCoveringHeightTiles(addresses));
    current = { track: sourceTrack, isReversed, routeIndex, window };
    return current;
  }

  /** Resolves to whether the track has changed. */
  async function addMissingElevations(): Promise<boolean> {
    if (isCancelled || getElevationCoverage(track) === 'complete') return false;
    const previousTrack = track;
    track = await createHeightSource(tileStore).fillElevations(track);
    return track !== previousTrack;
  }

  async function loadMissingData(onTilesAdded: () => Promise<void>): Promise<void> {
    const initial = current;
    await pathTiles.loadMissingTiles(onTilesAdded);
    await heightTiles.loadMissingTiles(onTilesAdded);
    if (await addMissingElevations()) await onTilesAdded();
    if (current !== initial && !isCancelled) await loadMissingData(onTilesAdded);
  }

  return {
    async buildRoute(request) {
      const { routeIndex, window } = await selectWindow(request);
      const tiles = pathTiles.listTiles();
      const terrain = isOnSnow(activity) ? createSurface(heightTiles.listTiles()) : undefined;
      const { maneuvers, wayRanges } = await runInSlices(
        buildManeuversAndWays(routeIndex, tiles, activity, { ...request, window, terrain }),
      );
      return createGuidedRoute(routeIndex, activity, maneuvers, wayRanges, {
        milestones: listMilestones(routeIndex, tiles, maneuvers),
        pois: request.pois,
        window,
      });
    },
    loadTiles(onTilesAdded) {
      pendingLoad ??= loadMissingData(onTilesAdded).finally(() => (pendingLoad = null));
      return pendingLoad;
    },
    getTileStatus: () => ({
      hasMissingTiles: pathTiles.hasMissingTiles(),
      hasUnknownSlopes: !heightTiles.hasFullCoverage(),
    }),
    cancelLoading() {
      isCancelled = true;
      pathTiles.setAddresses([]);
      heightTiles.setAddresses([]);
    },
  };
}
