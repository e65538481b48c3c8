import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { clampToRange } from '@forcella/core/math/clampToRange';
import { CELLS_PER_TILE, type Grid } from '@forcella/core/terrain/grid';
import { SHADOW_COLOR } from '@forcella/core/terrain/overlayColors';
import { SPLINE_KERNEL } from '../elevation/kernels';
import { BITS_PER_PIXEL, createPalettePngEncoder, SCANLINE_BYTES } from './palettePng';
import { createPixel, getHatchPixel, HATCH_GAP_PIXEL, HATCH_STRIPE_PIXEL } from './tileImage';

/** Narrows the blur of interpolation to an outline about one cell wide. */
const EDGE_CONTRAST = 1.8;
const MAX_ALPHA_LEVEL = 13;
const PALETTE = [
  ...Array.from({ length: MAX_ALPHA_LEVEL + 1 }, (_, level) =>
    createPixel(SHADOW_COLOR, (level / MAX_ALPHA_LEVEL) * 255),
  ),
  HATCH_GAP_PIXEL,
  HATCH_STRIPE_PIXEL,
];
/** A pattern has one bit for each of 3 × 3 cells in shadow, column by column from the north-west. */
const PATTERN_BIT_COUNT = 9;
const PATTERN_MASK = 2 ** PATTERN_BIT_COUNT - 1;
/** From the centre of a cell to the centres of its 2 × 2 pixels. */
const PIXEL_OFFSET = 0.25;

const encodePng = createPalettePngEncoder(PALETTE);

function packPixels(westIndex: number, eastIndex: number): number {
  return (westIndex << BITS_PER_PIXEL) | eastIndex;
}

function getAlphaLevel(pattern: number, columnOffset: number, rowOffset: number): number {
  let coverage = 0;
  for (let bit = 0; bit < PATTERN_BIT_COUNT; bit++) {
    const [column, row] = [1 - Math.floor(bit / 3), 1 - (bit % 3)];
    coverage +=
      ((pattern >> bit) & 1) *
      SPLINE_KERNEL.getWeight(Math.abs(column - columnOffset)) *
      SPLINE_KERNEL.getWeight(Math.abs(row - rowOffset));
  }
  return Math.round(clampToRange(0.5 + (coverage - 0.5) * EDGE_CONTRAST, 0, 1) * MAX_ALPHA_LEVEL);
}

/** For each pattern, the two pixels in one half of its central cell. */
const [NORTH_PIXELS, SOUTH_PIXELS] = [-PIXEL_OFFSET, PIXEL_OFFSET].map((rowOffset) =>
  Uint8Array.from({ length: PATTERN_MASK + 1 }, (_, pattern) =>
    packPixels(
      getAlphaLevel(pattern, -PIXEL_OFFSET, rowOffset),
      getAlphaLevel(pattern, PIXEL_OFFSET, rowOffset),
    ),
  ),
);

function getHatchPixels(column: number, pixelRow: number): number {
  const index = pixelRow * RASTER_TILE_SIZE_PX + 2 * column;
  return packPixels(
    PALETTE.lastIndexOf(getHatchPixel(index)),
    PALETTE.lastIndexOf(getHatchPixel(index + 1)),
  );
}

/** Scales the shadow map of a `getShadowWindow` to a PNG with smooth outlines. */
export function encodeShadowImage({ values, width }: Grid): Uint8Array {
  const getColumnBits = (index: number) =>
    (values[index - width] > 0 ? 4 : 0) |
    (values[index] > 0 ? 2 : 0) |
    (values[index + width] > 0 ? 1 : 0);
  const scanlines = new Uint8Array(RASTER_TILE_SIZE_PX * SCANLINE_BYTES);
  for (let row = 0; row < CELLS_PER_TILE; row++) {
    const firstIndex = (row + 1) * width + 1;
    let pattern = (getColumnBits(firstIndex - 1) << 3) | getColumnBits(firstIndex);
    for (let column = 0; column < CELLS_PER_TILE; column++) {
      pattern = ((pattern << 3) | getColumnBits(firstIndex + column + 1)) & PATTERN_MASK;
      const isUnknown = Number.isNaN(values[firstIndex + column]);
      const offset = 2 * row * SCANLINE_BYTES + 1 + column;
      scanlines[offset] = isUnknown ? getHatchPixels(column, 2 * row) : NORTH_PIXELS[pattern];
      scanlines[offset + SCANLINE_BYTES] = isUnknown
        ? getHatchPixels(column, 2 * row + 1)
        : SOUTH_PIXELS[pattern];
    }
  }
  return encodePng(scanlines);
}
