import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import type { z } from 'zod';
import type { AppendBytes, SeekableFile } from '../../services/files/fileService';
import { createMemoryFile, joinBytes } from '../../services/files/memoryFile';
import { runInSlices } from '../../tasks/runInSlices';
import { createTextSizeCheck } from './backupFormat';
import { createArchiveWriter } from './zipArchive';

export type BackupWriter = ReturnType<typeof createBackupWriter>;

function* encodeText(parts: readonly string[]): SlicedTask<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (const part of parts) yield chunks.push(utf8fromStringLoose(part)) / parts.length;
  return joinBytes(chunks);
}

export function createBackupWriter(append: AppendBytes, timestampMs: number) {
  const archive = createArchiveWriter(append, timestampMs);
  const checkTextSize = createTextSizeCheck();

  async function addText(path: string, parts: readonly string[]): Promise<void> {
    const file = createMemoryFile(await runInSlices(encodeText(parts)));
    checkTextSize(path, file.sizeBytes);
    await archive.addEntry(path, file);
  }

  return {
    addText,
    addJson: <Value>(path: string, schema: z.ZodType<Value>, value: NoInfer<Value>) =>
      addText(path, [JSON.stringify(schema.encode(value))]),
    addPhoto: (path: string, file: SeekableFile) => archive.addEntry(path, file),
    closeArchive: archive.closeArchive,
  };
}
