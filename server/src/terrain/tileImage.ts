import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';
import sharp from 'sharp';

/** Divides the tile size, so the stripes continue across tile edges. */
const HATCH_PERIOD_PX = 8;
const HATCH_STRIPE_WIDTH_PX = 3;
const HATCH_GAP_ALPHA = 64;

/** Packs a `#RRGGBB` color so that a Uint32Array holds its bytes in RGBA order. */
export function createPixel(color: string, alpha = 255): number {
  return new Uint32Array(Uint8Array.of(...Buffer.from(color.slice(1), 'hex'), alpha).buffer)[0];
}

export const HATCH_STRIPE_PIXEL = createPixel(UNKNOWN_TERRAIN_COLOR);
export const HATCH_GAP_PIXEL = createPixel(UNKNOWN_TERRAIN_COLOR, HATCH_GAP_ALPHA);

export function getHatchPixel(index: number): number {
  const diagonal = index + Math.floor(index / RASTER_TILE_SIZE_PX);
  return diagonal % HATCH_PERIOD_PX < HATCH_STRIPE_WIDTH_PX ? HATCH_STRIPE_PIXEL : HATCH_GAP_PIXEL;
}

export function createTileImage(bytes: Uint8Array, channels: 3 | 4) {
  return sharp(bytes, {
    raw: { width: RASTER_TILE_SIZE_PX, height: RASTER_TILE_SIZE_PX, channels },
  });
}

/** Encodes a PNG with a pixel for each of `values`. Unknown ones are hatched. */
export function encodeOverlayTile(
  values: Float32Array,
  getPixel: (value: number) => number,
): Promise<Buffer> {
  const pixels = new Uint32Array(values.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Number.isNaN(values[index]) ? getHatchPixel(index) : getPixel(values[index]);
  }
  return createTileImage(new Uint8Array(pixels.buffer), 4).png().toBuffer();
}
