// A surface tile file holds the Int16 heights, followed by the block maxima of each level.
import { join } from 'node:path';
import { intersectsBounds } from '@forcella/core/geometry/bounds';
import { formatTileAddress, getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { CELLS_PER_TILE, getCornerWindow } from '@forcella/core/terrain/grid';
import {
  createHeightTile,
  encodeHeightTile,
  HEIGHT_TILE_WIDTH,
} from '@forcella/core/terrain/heightTile';
import {
  createSurfaceTile,
  MIN_BLOCK_LEVEL,
  TILE_LEVEL,
  type SurfaceTile,
} from '@forcella/core/terrain/surface';
import { readTileFileSync, writeTileFile } from '../tiles/tileFiles';
import type { ElevationModel } from './elevationModel';
import { CUBIC_KERNEL } from './kernels';

/** Resolves to `undefined` if the whole tile is unknown. */
export async function computeSurfaceTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<SurfaceTile | undefined> {
  if (!intersectsBounds(model.bounds, getTileBounds(address))) return undefined;
  const { values } = await model.readGrid(getCornerWindow(address, address.z), CUBIC_KERNEL);
  if (values.every(Number.isNaN)) return undefined;
  return createSurfaceTile(address, createHeightTile(values));
}

export function writeSurfaceTile(
  directory: string,
  { address, heights, blockMaxima }: SurfaceTile,
): Promise<void> {
  const parts = [heights, ...blockMaxima.slice(MIN_BLOCK_LEVEL)].map(encodeHeightTile);
  return writeTileFile(join(directory, formatTileAddress(address)), Buffer.concat(parts));
}

function decodeSurfaceTile(address: TileAddress, bytes: Buffer): SurfaceTile | undefined {
  const values = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1);
  let offset = 0;
  const readSquare = (width: number) => values.subarray(offset, (offset += width ** 2));
  const heights = readSquare(HEIGHT_TILE_WIDTH);
  const blockMaxima: Int16Array[] = [];
  for (let level = MIN_BLOCK_LEVEL; level <= TILE_LEVEL; level++) {
    blockMaxima[level] = readSquare(CELLS_PER_TILE >> level);
  }
  return offset === values.length
    ? { address, heights, blockMaxima, knownBlockMaxima: null }
    : undefined;
}

/** Returns `undefined` for a missing or truncated file. It blocks, so it is for worker threads. */
export function readSurfaceTile(directory: string, address: TileAddress): SurfaceTile | undefined {
  const bytes = readTileFileSync(join(directory, formatTileAddress(address)));
  return bytes && decodeSurfaceTile(address, bytes);
}
