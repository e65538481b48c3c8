import {
  formatTileAddress,
  listTiles,
  type TileAddress,
  type TileRange,
} from '@forcella/core/geometry/tiles';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import { decodeHeightTile, HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import {
  getPatchCastingRange,
  traceShadowPatch,
  type ShadowFeature,
} from '@forcella/core/terrain/shadowPatches';
import {
  createSurface,
  createSurfaceTile,
  type TerrainSurface,
  type SurfaceTile,
} from '@forcella/core/terrain/surface';
import { createObservable } from '../../events/observable';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { createCoalescedTask } from '../../tasks/coalescedTask';
import { runInSlices } from '../../tasks/runInSlices';
import type { TileStore } from '../tiles/tileStore';

interface ShadowRequest {
  patches: TileRange;
  timestampMs: number;
}

interface GroundShadow {
  request: ShadowRequest;
  features: ShadowFeature[];
}

function* traceShadows(
  surface: TerrainSurface,
  { patches, timestampMs }: ShadowRequest,
): SlicedTask<ShadowFeature[]> {
  const addresses = listTiles(patches);
  const features: ShadowFeature[] = [];
  for (const [index, address] of addresses.entries()) {
    features.push(...traceShadowPatch(surface, address, timestampMs));
    yield index / addresses.length;
  }
  return features;
}

/** Shades the ground from stored height tiles. The state is the last finished result. */
export function createGroundShadowStore(
  { readStoredTile }: Pick<TileStore, 'readStoredTile'>,
  errorLog: Pick<ErrorLog, 'runBestEffort'>,
) {
  const { getState, setState, subscribe } = createObservable<GroundShadow | null>(null);
  let latestRequest: ShadowRequest | null = null;
  /** The decoded tiles of the last request, which the next one reuses. */
  let surfaceTiles = new Map<string, SurfaceTile>();

  async function readSurfaceTile(address: TileAddress): Promise<SurfaceTile | null> {
    const bytes = await readStoredTile('heights', address);
    return bytes?.length === HEIGHT_TILE_BYTES
      ? createSurfaceTile(address, decodeHeightTile(bytes))
      : null;
  }

  async function readSurface(patches: TileRange): Promise<TerrainSurface> {
    const tiles = new Map<string, SurfaceTile>();
    for (const address of listTiles(getPatchCastingRange(patches))) {
      const key = formatTileAddress(address);
      const tile = surfaceTiles.get(key) ?? (await readSurfaceTile(address));
      if (tile) tiles.set(key, tile);
    }
    surfaceTiles = tiles;
    return createSurface([...tiles.values()]);
  }

  async function updateShadow(): Promise<void> {
    const request = latestRequest;
    if (!request) {
      surfaceTiles.clear();
      return setState(null);
    }
    const features = await runInSlices(traceShadows(await readSurface(request.patches), request));
    setState({ request, features });
  }

  const { requestRun } = createCoalescedTask(() =>
    errorLog.runBestEffort('groundShadow.update', updateShadow),
  );

  return {
    getState,
    subscribe,
    /** A request that is replaced before it starts is skipped. `null` frees the memory. */
    setRequest(request: ShadowRequest | null): void {
      latestRequest = request;
      requestRun();
    },
  };
}
