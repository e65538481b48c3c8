import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';
import type { AppendBytes, AppendRange } from '../../services/files/fileService';
import { createTextSizeCheck } from './backupFormat';
import { createZipWriter } from './zip/zipWriter';

/** The checksum and the base64 of one chunk take about 15 ms on Hermes. */
const TEXT_CHUNK_BYTES = 128 * 1024;

export type BackupWriter = ReturnType<typeof createBackupWriter>;

export function createBackupWriter(
  append: AppendBytes,
  appendRange: AppendRange,
  timestampMs: number,
) {
  const { addChunks, addFile, closeArchive } = createZipWriter(append, appendRange, timestampMs);
  const checkTextSize = createTextSizeCheck();

  function* encodeText(path: string, parts: readonly string[]): Iterable<Uint8Array> {
    let sizeBytes = 0;
    for (const part of parts) {
      const bytes = utf8fromStringLoose(part);
      sizeBytes += bytes.length;
      for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + TEXT_CHUNK_BYTES);
      }
    }
    checkTextSize(path, sizeBytes);
  }

  const addText = (path: string, parts: readonly string[]) =>
    addChunks(path, encodeText(path, parts));

  return {
    addText,
    addJson: <Value>(path: string, schema: z.ZodType<Value>, value: NoInfer<Value>) =>
      addText(path, [JSON.stringify(schema.encode(value))]),
    addFile,
    closeArchive,
  };
}
