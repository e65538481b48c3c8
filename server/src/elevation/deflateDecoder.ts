import { inflateSync } from 'node:zlib';
import { addDecoder, BaseDecoder } from 'geotiff';

const DEFLATE_COMPRESSIONS = [8, 32_946];

class ZlibDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    return new Uint8Array(inflateSync(new Uint8Array(buffer))).buffer;
  }
}

/** geotiff's own decoder is written in JavaScript, and is several times slower. */
export function registerDeflateDecoder(): void {
  addDecoder(DEFLATE_COMPRESSIONS, () => Promise.resolve(ZlibDecoder));
}
