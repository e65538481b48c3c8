import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { clampToRange } from '@forcella/core/math/clampToRange';
import { CELLS_PER_TILE } from '@forcella/core/terrain/grid';
import { SHADOW_COLOR } from '@forcella/core/terrain/overlayColors';
import { ILLUMINATION_CODES, type ShadowMap } from '@forcella/core/terrain/shadowMap';
import { SPLINE_KERNEL } from '../elevation/kernels';
import {
  createOverlayEncoder,
  createPixel,
  createScanlines,
  getByteOffset,
  getHatchIndex,
  MAX_COLOR_COUNT,
  packPixels,
} from './overlayPng';

/** Narrows the blur of interpolation to an outline about one cell wide. */
const EDGE_CONTRAST = 1.8;
const MAX_ALPHA_LEVEL = MAX_COLOR_COUNT - 1;
const PALETTE = Array.from({ length: MAX_COLOR_COUNT }, (_, level) =>
  createPixel(SHADOW_COLOR, (level / MAX_ALPHA_LEVEL) * 255),
);
/** A pattern has one bit for each cell in shadow, in columns of 3 from the north-west. */
const PATTERN_HEIGHT = 3;
const CELL_PATTERN_BIT_COUNT = 3 * PATTERN_HEIGHT;
const PAIR_PATTERN_BIT_COUNT = 4 * PATTERN_HEIGHT;
/** From the centre of a cell to the centres of its 2 × 2 pixels. */
const PIXEL_OFFSET = 0.25;

/** Selects the shadow bits of four adjacent cells in one word. */
const SHADOW_MASK = ILLUMINATION_CODES.shadow * 0x01010101;

const encodePng = createOverlayEncoder(PALETTE);

function getAlphaLevel(pattern: number, columnOffset: number, rowOffset: number): number {
  let coverage = 0;
  for (let bit = 0; bit < CELL_PATTERN_BIT_COUNT; bit++) {
    const [column, row] = [Math.floor(bit / PATTERN_HEIGHT) - 1, (bit % PATTERN_HEIGHT) - 1];
    coverage +=
      ((pattern >> bit) & 1) *
      SPLINE_KERNEL.getWeight(Math.abs(column - columnOffset)) *
      SPLINE_KERNEL.getWeight(Math.abs(row - rowOffset));
  }
  return Math.round(clampToRange(0.5 + (coverage - 0.5) * EDGE_CONTRAST, 0, 1) * MAX_ALPHA_LEVEL);
}

/** For each pattern of 4 columns, the 4 pixels in one half of its two central cells. */
const [NORTH_PIXELS, SOUTH_PIXELS] = [-PIXEL_OFFSET, PIXEL_OFFSET].map((rowOffset) => {
  const cellPixels = Uint8Array.from({ length: 2 ** CELL_PATTERN_BIT_COUNT }, (_, pattern) =>
    packPixels(
      getAlphaLevel(pattern, -PIXEL_OFFSET, rowOffset),
      getAlphaLevel(pattern, PIXEL_OFFSET, rowOffset),
    ),
  );
  return Uint16Array.from(
    { length: 2 ** PAIR_PATTERN_BIT_COUNT },
    (_, pattern) =>
      (cellPixels[pattern % cellPixels.length] << 8) | cellPixels[pattern >> PATTERN_HEIGHT],
  );
});

/** Reused, because an image is encoded in one synchronous call. */
const scanlines = createScanlines();
const scanlineView = new DataView(scanlines.buffer);

/** Draws a row of cells, two at a time. `cells` has `width` columns and a margin of one cell. */
function drawShadowRow(cells: DataView, width: number, row: number): void {
  const northOffset = getByteOffset(0, 2 * row);
  const southOffset = getByteOffset(0, 2 * row + 1);
  for (let column = 0, index = row * width; column < width - 2; column += 2, index += 2) {
    // Each byte holds the three bits of one column. The shifts then close the gaps between them.
    const columns =
      (cells.getInt32(index, true) & SHADOW_MASK) |
      ((cells.getInt32(index + width, true) & SHADOW_MASK) << 1) |
      ((cells.getInt32(index + 2 * width, true) & SHADOW_MASK) << 2);
    const columnPairs = (columns | (columns >> 5)) & 0x3f003f;
    const pattern = (columnPairs | (columnPairs >> 10)) & 0xfff;
    scanlineView.setUint16(northOffset + column, NORTH_PIXELS[pattern]);
    scanlineView.setUint16(southOffset + column, SOUTH_PIXELS[pattern]);
  }
}

function hatchUnknownCells({ values, width }: ShadowMap): void {
  for (let row = 0; row < RASTER_TILE_SIZE_PX; row++) {
    const firstIndex = ((row >> 1) + 1) * width + 1;
    for (let column = 0; column < RASTER_TILE_SIZE_PX; column += 2) {
      if (values[firstIndex + (column >> 1)] !== ILLUMINATION_CODES.unknown) continue;
      scanlines[getByteOffset(column, row)] = packPixels(
        getHatchIndex(column, row),
        getHatchIndex(column + 1, row),
      );
    }
  }
}

/** Scales the shadow map of a `getShadowWindow` to a PNG with smooth outlines. */
export function encodeShadowImage(map: ShadowMap): Uint8Array {
  const cells = new DataView(map.values.buffer);
  for (let row = 0; row < CELLS_PER_TILE; row++) drawShadowRow(cells, map.width, row);
  if (Buffer.from(cells.buffer).includes(ILLUMINATION_CODES.unknown)) hatchUnknownCells(map);
  return encodePng(scanlines);
}
