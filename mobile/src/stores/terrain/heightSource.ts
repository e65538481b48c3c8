import { planSampling, type LinePoint } from '@forcella/core/elevation/samplingPlan';
import { applyTerrainElevations } from '@forcella/core/elevation/terrainElevations';
import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import type { Coordinate, Track } from '@forcella/core/model/track';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import {
  decodeHeightTile,
  HEIGHT_TILE_BYTES,
  sampleHeightTile,
} from '@forcella/core/terrain/heightTile';
import {
  createSurface,
  createSurfaceTile,
  type TerrainSurface,
  type SurfaceTile,
} from '@forcella/core/terrain/surface';
import { groupByHeightTile, type CoordinateGroup } from '@forcella/core/terrain/trackTiles';
import { forEachConcurrently } from '../../tasks/forEachConcurrently';
import { runInSlices } from '../../tasks/runInSlices';
import type { TileStore } from '../tiles/tileStore';
import { markOffGround } from './markOffGround';

/** Limits one call to a download of about 20 MB. */
export const MAX_HEIGHT_TILE_COUNT = 256;
const SAMPLES_PER_SLICE = 500;
const CONCURRENT_TILE_COUNT = 4;

/** Terrain heights on the device. Only tile addresses are sent to the server. */
export interface HeightSource {
  /**
   * Adds a terrain elevation to each point with no `ele`, unless its tile is unavailable or has no
   * data. Returns `track` itself if nothing was added, as it does for a track across more than
   * `MAX_HEIGHT_TILE_COUNT` tiles.
   *
   * Bridges and tunnels are found in the path tiles. With `needsPathTiles`, nothing is added while
   * one of those is unavailable.
   */
  fillElevations: (
    track: readonly LinePoint[],
    options?: { needsPathTiles: boolean },
  ) => Promise<Track>;
  /** Rejects if a tile is neither stored nor reachable. */
  readSurface: (addresses: readonly TileAddress[]) => Promise<TerrainSurface>;
}

/** A tile that the server does not cover has zero bytes. One that failed to load is absent. */
type EncodedTiles = Map<TileAddress, Uint8Array>;

function* sampleTiles(
  coordinates: readonly Coordinate[],
  groups: readonly CoordinateGroup[],
  encodedTiles: EncodedTiles,
): SlicedTask<(number | undefined)[]> {
  const elevationsM = new Array<number | undefined>(coordinates.length).fill(undefined);
  let sampledCount = 0;
  for (const { address, indexes } of groups) {
    const bytes = encodedTiles.get(address);
    if (!bytes?.length) continue;
    const tile = decodeHeightTile(bytes);
    for (const index of indexes) {
      if (sampledCount++ % SAMPLES_PER_SLICE === 0) yield sampledCount / coordinates.length;
      elevationsM[index] = sampleHeightTile(tile, address, coordinates[index]);
    }
  }
  return elevationsM;
}

async function planTileSampling(line: readonly LinePoint[]) {
  const plan = await runInSlices(planSampling(line));
  return { plan, groups: await runInSlices(groupByHeightTile(plan.coordinates)) };
}

export function* decodeSurface(encodedTiles: EncodedTiles): SlicedTask<TerrainSurface> {
  const tiles: SurfaceTile[] = [];
  for (const [address, bytes] of encodedTiles) {
    if (bytes.length > 0) tiles.push(createSurfaceTile(address, decodeHeightTile(bytes)));
    yield tiles.length / encodedTiles.size;
  }
  return createSurface(tiles);
}

export function createHeightSource(tileStore: Pick<TileStore, 'getTile'>): HeightSource {
  async function loadTiles(
    addresses: readonly TileAddress[],
    onMissing?: (address: TileAddress) => void,
  ): Promise<EncodedTiles> {
    const encodedTiles: EncodedTiles = new Map();
    await forEachConcurrently(addresses, CONCURRENT_TILE_COUNT, async (address) => {
      const bytes = await tileStore.getTile('heights', address);
      if (bytes?.length === 0 || bytes?.length === HEIGHT_TILE_BYTES)
        encodedTiles.set(address, bytes);
      else onMissing?.(address);
    });
    return encodedTiles;
  }

  return {
    async fillElevations(track, options) {
      const onGround = await planTileSampling(track);
      if (onGround.groups.length > MAX_HEIGHT_TILE_COUNT) return track;
      const { line, hasMissingTiles } = await markOffGround(tileStore.getTile, onGround.plan);
      if (hasMissingTiles && options?.needsPathTiles) return track;
      const isUnchanged = line.every((point, index) => point === track[index]);
      const { plan, groups } = isUnchanged ? onGround : await planTileSampling(line);
      const encodedTiles = await loadTiles(groups.map(({ address }) => address));
      const elevationsM = await runInSlices(sampleTiles(plan.coordinates, groups, encodedTiles));
      const filledTrack = await runInSlices(applyTerrainElevations(plan, elevationsM));
      return filledTrack === plan.line ? track : filledTrack;
    },
    async readSurface(addresses) {
      const encodedTiles = await loadTiles(addresses, (address) => {
        throw new Error(`Height tile ${formatTileAddress(address)} is not available`);
      });
      return runInSlices(decodeSurface(encodedTiles));
    },
  };
}
