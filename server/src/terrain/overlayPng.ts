// sharp reaches a palette only by quantizing RGBA, which takes longer than computing an overlay.
import { constants, crc32, deflateSync } from 'node:zlib';
import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';
import { UNKNOWN_TERRAIN_COLOR } from '@forcella/core/terrain/overlayColors';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BITS_PER_PIXEL = 4;
const INDEXED_COLOR_TYPE = 3;
/** A scanline starts with its filter type, which stays 0. */
const SCANLINE_BYTES = 1 + (RASTER_TILE_SIZE_PX * BITS_PER_PIXEL) / 8;

/** The last two of a palette's 16 colors hatch unknown terrain. */
export const MAX_COLOR_COUNT = 14;
const HATCH_GAP_INDEX = MAX_COLOR_COUNT;
const HATCH_STRIPE_INDEX = MAX_COLOR_COUNT + 1;
/** Divides the tile size, so the stripes continue across tile edges. */
const HATCH_PERIOD_PX = 8;
const HATCH_STRIPE_WIDTH_PX = 3;
const HATCH_GAP_ALPHA = 64;

/** Packs a `#RRGGBB` color so that a Uint32Array holds its bytes in RGBA order. */
export function createPixel(color: string, alpha = 255): number {
  return new Uint32Array(Uint8Array.of(...Buffer.from(color.slice(1), 'hex'), alpha).buffer)[0];
}

/** Returns the palette index of a pixel on unknown terrain. */
export function getHatchIndex(column: number, row: number): number {
  return (column + row) % HATCH_PERIOD_PX < HATCH_STRIPE_WIDTH_PX
    ? HATCH_STRIPE_INDEX
    : HATCH_GAP_INDEX;
}

export function createScanlines(): Uint8Array {
  return new Uint8Array(RASTER_TILE_SIZE_PX * SCANLINE_BYTES);
}

/** Returns the offset in the scanlines of the two pixels that start at the even `column`. */
export function getByteOffset(column: number, row: number): number {
  return row * SCANLINE_BYTES + 1 + (column >> 1);
}

export function packPixels(westIndex: number, eastIndex: number): number {
  return (westIndex << BITS_PER_PIXEL) | eastIndex;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...data: Uint8Array[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  const length = content.length - type.length;
  return Buffer.concat([encodeUint32(length), content, encodeUint32(crc32(content))]);
}

/** Returns an encoder of tile images with up to `MAX_COLOR_COUNT` colors from `createPixel`. */
export function createOverlayEncoder(colors: readonly number[]) {
  const palette = new Uint32Array(2 ** BITS_PER_PIXEL);
  palette.set(colors);
  palette[HATCH_GAP_INDEX] = createPixel(UNKNOWN_TERRAIN_COLOR, HATCH_GAP_ALPHA);
  palette[HATCH_STRIPE_INDEX] = createPixel(UNKNOWN_TERRAIN_COLOR);
  const channels = new Uint8Array(palette.buffer);
  const size = encodeUint32(RASTER_TILE_SIZE_PX);
  const header = Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', size, size, Uint8Array.of(BITS_PER_PIXEL, INDEXED_COLOR_TYPE, 0, 0, 0)),
    encodeChunk(
      'PLTE',
      channels.filter((_, index) => index % 4 < 3),
    ),
    encodeChunk(
      'tRNS',
      channels.filter((_, index) => index % 4 === 3),
    ),
  ]);
  const trailer = encodeChunk('IEND');
  return (scanlines: Uint8Array): Uint8Array => {
    const data = deflateSync(scanlines, { strategy: constants.Z_RLE });
    return Buffer.concat([header, encodeChunk('IDAT', data), trailer]);
  };
}
