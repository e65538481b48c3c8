import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { CELLS_PER_TILE, expandWindow, getPixelWindow } from '@forcella/core/terrain/grid';
import { listSunwardTiles } from '@forcella/core/terrain/shadow';
import { computeShadowMap } from '@forcella/core/terrain/shadowMap';
import { encodeShadowImage } from './shadowImage';
import type { SurfaceReader } from './surfaceReader';

/** Renders a PNG that is opaque in shadow and transparent in the sun, from one ray per cell. */
export async function renderShadowTile(
  { readSurface }: SurfaceReader,
  address: TileAddress,
  timestampMs: number,
): Promise<Uint8Array> {
  const surface = await readSurface(listSunwardTiles(getTileBounds(address), timestampMs));
  const window = expandWindow(getPixelWindow(address, CELLS_PER_TILE), 1);
  return encodeShadowImage(computeShadowMap(surface, window, timestampMs));
}
