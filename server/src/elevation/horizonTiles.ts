// A horizon tile is a directory with one file for each direction of the sun.
import { join } from 'node:path';
import { formatTileAddress, getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { computeHorizon, type Horizon, listSunDirections } from '@forcella/core/terrain/horizon';
import { listShadowCastingTiles } from '@forcella/core/terrain/shadow';
import { getShadowWindow } from '@forcella/core/terrain/shadowWindow';
import { readTileFileSync, writeTileFile } from '../tiles/tileFiles';
import type { SurfaceReader } from './surfaceReader';

/** The zoom at which a sweep costs most. Each zoom above would take four times the import time. */
export const HORIZON_TILE_ZOOM = 9;

function listTileDirections(address: TileAddress): number[] {
  const [, , , north] = getTileBounds(address);
  return listSunDirections(north);
}

function getHorizonPath(directory: string, address: TileAddress, direction: number): string {
  return join(directory, formatTileAddress(address), `${direction}`);
}

export function getHorizonTileBytes(address: TileAddress): number {
  const { width, height } = getShadowWindow(address);
  return listTileDirections(address).length * width * height;
}

export async function writeHorizonTile(
  { readSurface }: SurfaceReader,
  address: TileAddress,
  directory: string,
): Promise<void> {
  const surface = await readSurface(listShadowCastingTiles(getTileBounds(address)));
  for (const direction of listTileDirections(address)) {
    const horizon = computeHorizon(surface, getShadowWindow(address), direction);
    await writeTileFile(getHorizonPath(directory, address, direction), horizon);
  }
}

/** The reader blocks, so it is for worker threads. It reads each direction once. */
export function createHorizonReader(directory: string, address: TileAddress) {
  const horizons = new Map<number, Horizon | undefined>();
  return (direction: number): Horizon | undefined => {
    if (!horizons.has(direction)) {
      horizons.set(direction, readTileFileSync(getHorizonPath(directory, address, direction)));
    }
    return horizons.get(direction);
  };
}
