import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { AppendBytes, AppendRange, SeekableFile } from '../../../services/files/fileService';
import { BackupError } from '../backupError';
import { DEFLATED_METHOD, readDataOffset, STORED_METHOD, type ZipEntry } from './zipDirectory';

/** The base64 and the checksum of one read take about 20 ms on Hermes. */
const STORED_CHUNK_BYTES = 128 * 1024;
/** One read inflates to about 130 kB of GPX, and to 17 MB at most. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

const createCorruptError = ({ path }: ZipEntry, cause?: unknown) =>
  new BackupError('corrupt', { path, cause });

async function locateData(file: SeekableFile, entry: ZipEntry): Promise<number> {
  const { path, method, sizeBytes, compressedSizeBytes } = entry;
  if (entry.isEncrypted) throw new BackupError('encrypted', { path });
  if (method !== STORED_METHOD && method !== DEFLATED_METHOD) {
    throw new BackupError('unknownCompression', { path });
  }
  if (method === STORED_METHOD && sizeBytes !== compressedSizeBytes) {
    throw createCorruptError(entry);
  }
  return readDataOffset(file, entry).catch((cause: unknown) => {
    throw createCorruptError(entry, cause);
  });
}

/** Returns a function that converts each chunk of the entry's data into its content. */
function createDecoder(entry: ZipEntry): (chunk: Uint8Array, isFinal: boolean) => Uint8Array[] {
  if (entry.method === STORED_METHOD) return (chunk) => [chunk];
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => outputChunks.push(bytes));
  return (chunk, isFinal) => {
    try {
      inflate.push(chunk, isFinal);
    } catch (cause) {
      throw createCorruptError(entry, cause);
    }
    return outputChunks.splice(0);
  };
}

/** Never appends more than `entry.sizeBytes`. A rejection of `append` is passed on as it is. */
async function streamEntry(file: SeekableFile, entry: ZipEntry, append: AppendBytes) {
  const dataOffset = await locateData(file, entry);
  const endOffset = dataOffset + entry.compressedSizeBytes;
  const chunkBytes = entry.method === STORED_METHOD ? STORED_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  const decodeChunk = createDecoder(entry);
  let sizeBytes = 0;
  let crc32 = 0;
  for (let offset = dataOffset; offset < endOffset; offset += chunkBytes) {
    const chunk = await file.readRange(offset, Math.min(chunkBytes, endOffset - offset));
    for (const bytes of decodeChunk(chunk, offset + chunkBytes >= endOffset)) {
      sizeBytes += bytes.length;
      if (sizeBytes > entry.sizeBytes) throw createCorruptError(entry);
      crc32 = updateCrc32(bytes, crc32) >>> 0;
      await append(bytes);
    }
  }
  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) throw createCorruptError(entry);
}

/**
 * Allocates `entry.sizeBytes`, which the caller must have limited. Rejects when the content has
 * another size or checksum than stated.
 */
export async function readEntry(file: SeekableFile, entry: ZipEntry): Promise<Uint8Array> {
  const content = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  await streamEntry(file, entry, (bytes) => {
    content.set(bytes, offset);
    offset += bytes.length;
    return Promise.resolve();
  });
  return content;
}

/** Writes an entry of any size to a file, with the checks of `readEntry`. */
export async function extractEntry(
  file: SeekableFile,
  entry: ZipEntry,
  append: AppendBytes,
  appendRange: AppendRange,
): Promise<void> {
  if (entry.method !== STORED_METHOD) return streamEntry(file, entry, append);
  const crc32 = await appendRange(file, await locateData(file, entry), entry.sizeBytes);
  if (crc32 !== entry.crc32) throw createCorruptError(entry);
}
