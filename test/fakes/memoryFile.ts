import { sumValues } from '@forcella/core/math/sumValues';
import type { SeekableFile, WriteContent } from '@forcella/mobile/src/services/files/fileService';
import Crc32 from 'crc-32';

function joinBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumValues(chunks.map(({ length }) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the file that `writeContent` writes. */
export async function collectBytes(writeContent: WriteContent): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await writeContent(
    (bytes) => Promise.resolve(void chunks.push(bytes)),
    async (source, offset, length) => {
      const bytes = await source.readRange(offset, length);
      if (bytes.length < length) throw new RangeError(`source ends before length ${length}`);
      chunks.push(bytes);
      return Crc32.buf(bytes) >>> 0;
    },
  );
  return joinBytes(chunks);
}

export function createMemoryFile(bytes: Uint8Array): SeekableFile {
  return {
    path: '/memory',
    sizeBytes: bytes.length,
    readRange: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}
