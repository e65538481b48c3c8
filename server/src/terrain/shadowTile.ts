import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import { clamp } from '@forcella/core/math/clamp';
import { CELLS_PER_TILE, expandWindow, getPixelWindow } from '@forcella/core/terrain/grid';
import { SHADOW_COLOR } from '@forcella/core/terrain/overlayColors';
import { listSunwardTiles } from '@forcella/core/terrain/shadow';
import { computeShadowMap } from '@forcella/core/terrain/shadowMap';
import { SPLINE_KERNEL } from '../elevation/kernels';
import { resampleGrid } from '../elevation/resample';
import type { SurfaceReader } from './surfaceReader';
import { createPixel, encodeOverlayTile } from './tileImage';

/** Narrows the blur of interpolation to an outline about one cell wide. */
const EDGE_CONTRAST = 1.8;
/** Few levels keep the PNG small. */
const MAX_ALPHA_LEVEL = 15;
const SHADOW_PIXELS = Array.from({ length: MAX_ALPHA_LEVEL + 1 }, (_, level) =>
  createPixel(SHADOW_COLOR, (level / MAX_ALPHA_LEVEL) * 255),
);

/**
 * Renders a PNG that is opaque in shadow and transparent in the sun. One ray is traced per cell,
 * and the result is scaled to pixels with smooth outlines.
 */
export async function renderShadowTile(
  readSurface: SurfaceReader,
  address: TileAddress,
  timestampMs: number,
): Promise<Uint8Array> {
  const surface = await readSurface(listSunwardTiles(getTileBounds(address), timestampMs));
  const cellWindow = expandWindow(getPixelWindow(address, CELLS_PER_TILE), SPLINE_KERNEL.radius);
  const shadowMap = computeShadowMap(surface, cellWindow, timestampMs);
  const { values } = resampleGrid(
    shadowMap,
    getPixelWindow(address, RASTER_TILE_SIZE_PX),
    SPLINE_KERNEL,
  );
  return encodeOverlayTile(values, (coverage) => {
    const opacity = clamp(0.5 + (coverage - 0.5) * EDGE_CONTRAST, 0, 1);
    return SHADOW_PIXELS[Math.round(opacity * MAX_ALPHA_LEVEL)];
  });
}
