import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { getPixelWindow } from '@forcella/core/terrain/grid';
import { SHADOW_COLOR } from '@forcella/core/terrain/overlayColors';
import { computeShadowMap } from '@forcella/core/terrain/shadowMap';
import type { SurfaceReader } from './surfaceReader';
import { createPixel, encodeOverlayTile, TRANSPARENT_PIXEL } from './tileImage';

const SHADOW_PIXEL = createPixel(SHADOW_COLOR);

/** Renders a PNG that is opaque in shadow and transparent in the sun. */
export async function renderShadowTile(
  readSurface: SurfaceReader,
  address: TileAddress,
  timestampMs: number,
): Promise<Uint8Array> {
  const surface = await readSurface(getTileBounds(address));
  const window = getPixelWindow(address, RASTER_TILE_SIZE_PX);
  const illuminations = computeShadowMap(surface, window, timestampMs);
  return encodeOverlayTile((index) => {
    if (illuminations[index] === 'unknown') return undefined;
    return illuminations[index] === 'shadow' ? SHADOW_PIXEL : TRANSPARENT_PIXEL;
  });
}
