import { sumValues } from '@forcella/core/math/sumValues';
import type { SeekableFile, WriteContent } from './fileService';

export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumValues(chunks.map(({ length }) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function collectBytes(writeContent: WriteContent): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await writeContent((bytes) => Promise.resolve(void chunks.push(bytes)));
  return joinBytes(chunks);
}

export function createMemoryFile(bytes: Uint8Array): SeekableFile {
  return {
    sizeBytes: bytes.length,
    readRange: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
  };
}
