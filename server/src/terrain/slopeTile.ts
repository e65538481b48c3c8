import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import { clampToRange } from '@forcella/core/math/clampToRange';
import {
  CELLS_PER_TILE,
  expandWindow,
  getCellSizeM,
  getPixelWindow,
} from '@forcella/core/terrain/grid';
import { computeSlopes, getSlopeClassIndex, SLOPE_CLASSES } from '@forcella/core/terrain/slope';
import type { ElevationModel } from '../elevation/elevationModel';
import { CUBIC_KERNEL, LINEAR_KERNEL } from '../elevation/kernels';
import { resampleGrid } from '../elevation/resample';
import {
  createOverlayEncoder,
  createPixel,
  createScanlines,
  getByteOffset,
  getHatchIndex,
  packPixels,
} from './overlayPng';

/** Limits a tile's grid to 2,048 cells a side. */
const MAX_ZOOM_DIFFERENCE = 3;
/** One cell for the gradient, and the rest for scaling the slopes to pixels. */
const MARGIN_CELL_COUNT = 4;
const TRANSPARENT_PIXEL = 0;
/** Index 0 is for slopes below the first class. */
export const SLOPE_PALETTE = [
  TRANSPARENT_PIXEL,
  ...SLOPE_CLASSES.map(({ color }) => createPixel(color)),
];

const encodePng = createOverlayEncoder(SLOPE_PALETTE);

function encodeSlopeImage(slopesDeg: Float32Array): Uint8Array {
  function getPaletteIndex(column: number, row: number): number {
    const slopeDeg = slopesDeg[row * RASTER_TILE_SIZE_PX + column];
    return Number.isNaN(slopeDeg) ? getHatchIndex(column, row) : getSlopeClassIndex(slopeDeg) + 1;
  }

  const scanlines = createScanlines();
  for (let row = 0; row < RASTER_TILE_SIZE_PX; row++) {
    for (let column = 0; column < RASTER_TILE_SIZE_PX; column += 2) {
      scanlines[getByteOffset(column, row)] = packPixels(
        getPaletteIndex(column, row),
        getPaletteIndex(column + 1, row),
      );
    }
  }
  return encodePng(scanlines);
}

/**
 * Reads the slopes in degrees of a tile and a margin around it. The gradient is taken at the model's
 * own resolution at every zoom, because coarser cells would make steep faces look gentle.
 */
export async function readSlopes(model: ElevationModel, address: TileAddress) {
  const modelZoom = Math.round(Math.log2(getCellSizeM(0, 0) / model.resolutionM));
  const gridWidth =
    CELLS_PER_TILE *
    2 ** clampToRange(modelZoom - address.z, -MAX_ZOOM_DIFFERENCE, MAX_ZOOM_DIFFERENCE);
  const window = expandWindow(getPixelWindow(address, gridWidth), MARGIN_CELL_COUNT);
  return computeSlopes(await model.readGrid(window, CUBIC_KERNEL));
}

/** Renders a PNG of the slope classes. */
export async function renderSlopeTile(
  model: ElevationModel,
  address: TileAddress,
): Promise<Uint8Array> {
  const { values } = resampleGrid(
    await readSlopes(model, address),
    getPixelWindow(address, RASTER_TILE_SIZE_PX),
    LINEAR_KERNEL,
  );
  return encodeSlopeImage(values);
}
