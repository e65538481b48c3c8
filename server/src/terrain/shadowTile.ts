import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { computeShadowMapFromHorizons } from '@forcella/core/terrain/horizon';
import { listSunwardTiles } from '@forcella/core/terrain/shadow';
import type { ShadowMap } from '@forcella/core/terrain/shadowMap';
import { computeShadowMap } from '@forcella/core/terrain/shadowSweep';
import { getShadowWindow } from '@forcella/core/terrain/shadowWindow';
import { createHorizonReader, HORIZON_TILE_ZOOM } from '../elevation/horizonTiles';
import type { SurfaceReader } from '../elevation/surfaceReader';

/** Resolves to the shadow map of the tile's `getShadowWindow`. */
export async function computeTileShadow(
  { readSurface }: SurfaceReader,
  address: TileAddress,
  timestampMs: number,
  horizonDirectory?: string,
): Promise<ShadowMap> {
  const surface = await readSurface(listSunwardTiles(getTileBounds(address), timestampMs));
  const window = getShadowWindow(address);
  if (!horizonDirectory || address.z !== HORIZON_TILE_ZOOM) {
    return computeShadowMap(surface, window, timestampMs);
  }
  const readHorizon = createHorizonReader(horizonDirectory, address);
  return computeShadowMapFromHorizons(surface, window, timestampMs, readHorizon);
}
