// sharp reaches a palette only by quantizing RGBA, which takes longer than tracing a shadow tile.
import { constants, crc32, deflateSync } from 'node:zlib';
import { RASTER_TILE_SIZE_PX } from '@forcella/core/api/tileSets';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
export const BITS_PER_PIXEL = 4;
const INDEXED_COLOR_TYPE = 3;
/** A scanline starts with its filter type, which stays 0. */
export const SCANLINE_BYTES = 1 + (RASTER_TILE_SIZE_PX * BITS_PER_PIXEL) / 8;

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

/** Returns an encoder of tile images whose pixels are indexes into up to 16 `createPixel` colors. */
export function createPalettePngEncoder(palette: readonly number[]) {
  const channels = new Uint8Array(Uint32Array.from(palette).buffer);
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
