import type { ServerInfo } from '../api/serverInfo';
import { getTilePath, TILE_SETS, type TileSet } from '../api/tileSets';
import {
  countTiles,
  getTileRange,
  listTiles,
  type TileAddress,
  type TileRange,
} from '../geometry/tiles';
import { sumValues } from '../math/sumValues';
import type { Bounds } from '../model/bounds';
import { HEIGHT_TILE_BYTES } from '../terrain/heightTile';
import { getRegionTileRanges, type RegionDefinition } from './regionDefinition';

export const MAX_REGION_BYTES = 2e9;
export const RESERVED_SPACE_BYTES = 500e6;
/** Limits a region whose tiles are mostly empty. With data, `MAX_REGION_BYTES` is reached first. */
export const MAX_REGION_TILE_COUNT = 500_000;

/** The style, the sprites and all glyph ranges, compressed. */
const STYLE_ASSET_BYTES = 2.5e6;
/** Sampled tiles of a tile set's highest zoom. Each lower zoom has a quarter of the tiles. */
const MAX_SAMPLE_COUNT = 12;
const SAMPLE_DIVISOR_PER_ZOOM = 3;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface SizeEstimate {
  tileCount: number;
  sizeBytes: number;
}

export type DownloadLimitError = 'tooLarge' | 'tooManyTiles' | 'notEnoughSpace';

interface Stratum {
  tileCount: number;
  samples: TileAddress[];
}

/** Resolves to the transfer size of the tile at a server path. */
type MeasureTile = (path: string) => Promise<number>;

/** Spreads `sampleCount` tiles evenly over `range`, on a Fibonacci lattice. */
function sampleTiles(range: TileRange, sampleCount: number): TileAddress[] {
  if (countTiles(range) <= sampleCount) return listTiles(range);
  const { z, minX, minY, maxX, maxY } = range;
  return Array.from({ length: sampleCount }, (_, index) => ({
    z,
    x: minX + Math.floor(((index * GOLDEN_RATIO + 0.5) % 1) * (maxX - minX + 1)),
    y: minY + Math.floor(((index + 0.5) / sampleCount) * (maxY - minY + 1)),
  }));
}

function intersectRanges(first: TileRange, second: TileRange): TileRange | null {
  const minX = Math.max(first.minX, second.minX);
  const minY = Math.max(first.minY, second.minY);
  const maxX = Math.min(first.maxX, second.maxX);
  const maxY = Math.min(first.maxY, second.maxY);
  return minX <= maxX && minY <= maxY ? { z: first.z, minX, minY, maxX, maxY } : null;
}

function containsTile({ minX, minY, maxX, maxY }: TileRange, { x, y }: TileAddress): boolean {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/**
 * Samples `range` inside and outside the server's map separately. Outside it, tiles are empty
 * unless the elevation data or a premium map reaches further.
 */
function createStrata(range: TileRange, serverBounds: Bounds, sampleCount: number): Stratum[] {
  const samples = sampleTiles(range, sampleCount);
  const inside = intersectRanges(range, getTileRange(serverBounds, range.z));
  if (!inside) return [{ tileCount: countTiles(range), samples }];
  return [
    { tileCount: countTiles(inside), samples: sampleTiles(inside, sampleCount) },
    {
      tileCount: countTiles(range) - countTiles(inside),
      samples: samples.filter((tile) => !containsTile(inside, tile)),
    },
  ];
}

async function estimateStratumBytes(
  tileSet: TileSet,
  { tileCount, samples }: Stratum,
  measureTile: MeasureTile,
) {
  if (samples.length === 0) return 0;
  const sizesBytes = await Promise.all(
    samples.map(async (address) => {
      const transferBytes = await measureTile(getTilePath(tileSet, address));
      // The app stores height tiles uncompressed.
      return tileSet === TILE_SETS.heights && transferBytes > 0 ? HEIGHT_TILE_BYTES : transferBytes;
    }),
  );
  return (sumValues(sizesBytes) / samples.length) * tileCount;
}

/**
 * Estimates a region's size from a sample of its own tiles, because the mean tile size differs by a
 * factor of 10 or more between a city, a plain and a mountain range.
 */
export async function estimateRegionSize(
  definition: RegionDefinition,
  server: Pick<ServerInfo, 'bounds' | 'premiumMaps'>,
  measureTile: MeasureTile,
): Promise<SizeEstimate> {
  const tileSetRanges = getRegionTileRanges(definition, server.premiumMaps);
  const stratumSizes = tileSetRanges.flatMap(({ tileSet, ranges }) =>
    ranges.flatMap((range, zoomOffset) => {
      const sampleCount = Math.ceil(MAX_SAMPLE_COUNT / SAMPLE_DIVISOR_PER_ZOOM ** zoomOffset);
      return createStrata(range, server.bounds, sampleCount).map((stratum) =>
        estimateStratumBytes(tileSet, stratum, measureTile),
      );
    }),
  );
  return {
    tileCount: sumValues(tileSetRanges.flatMap(({ ranges }) => ranges.map(countTiles))),
    sizeBytes: Math.round(STYLE_ASSET_BYTES + sumValues(await Promise.all(stratumSizes))),
  };
}

export function getDownloadLimitError(
  { tileCount, sizeBytes }: SizeEstimate,
  freeSpaceBytes: number,
): DownloadLimitError | null {
  if (sizeBytes > MAX_REGION_BYTES) return 'tooLarge';
  if (tileCount > MAX_REGION_TILE_COUNT) return 'tooManyTiles';
  return sizeBytes > freeSpaceBytes - RESERVED_SPACE_BYTES ? 'notEnoughSpace' : null;
}
