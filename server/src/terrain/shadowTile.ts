import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { computeShadowMapFromHorizons } from '@forcella/core/terrain/horizon';
import { listSunwardTiles } from '@forcella/core/terrain/shadow';
import { computeShadowMap } from '@forcella/core/terrain/shadowMap';
import { getShadowWindow } from '@forcella/core/terrain/shadowWindow';
import { createHorizonReader, HORIZON_TILE_ZOOM } from '../elevation/horizonTiles';
import { encodeShadowImage } from './shadowImage';
import type { SurfaceReader } from '../elevation/surfaceReader';

/** Renders a PNG that is opaque in shadow and transparent in the sun. */
export async function renderShadowTile(
  { readSurface }: SurfaceReader,
  address: TileAddress,
  timestampMs: number,
  horizonDirectory?: string,
): Promise<Uint8Array> {
  const surface = await readSurface(listSunwardTiles(getTileBounds(address), timestampMs));
  const window = getShadowWindow(address);
  if (!horizonDirectory || address.z !== HORIZON_TILE_ZOOM) {
    return encodeShadowImage(computeShadowMap(surface, window, timestampMs));
  }
  const readHorizon = createHorizonReader(horizonDirectory, address);
  return encodeShadowImage(computeShadowMapFromHorizons(surface, window, timestampMs, readHorizon));
}
