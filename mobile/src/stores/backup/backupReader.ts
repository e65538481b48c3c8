import { utf8toString } from '@exodus/bytes/utf8.js';
import { readExactTrack } from '@forcella/core/gpx/readExactTrack';
import type { Track } from '@forcella/core/model/track';
import type { z } from 'zod';
import type { SeekableFile } from '../../services/files/fileService';
import { collectBytes } from '../../services/files/memoryFile';
import { runInSlices } from '../../tasks/runInSlices';
import { BackupError } from './backupError';
import {
  BACKUP_VERSION,
  createTextSizeCheck,
  MANIFEST_PATH,
  manifestSchema,
  removeTrackLabel,
  versionSchema,
} from './backupFormat';
import { listArchiveEntries, type ArchiveEntry } from './zipArchive';

export type BackupReader = Awaited<ReturnType<typeof openBackup>>;

/** Paths are relative to the manifest: zipping an unpacked backup adds a directory above it. */
function indexEntries(entries: readonly ArchiveEntry[]): Map<string, ArchiveEntry[]> {
  const manifests = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifests.length !== 1) throw new BackupError('notBackup');
  const rootPath = manifests[0].path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map<string, ArchiveEntry[]>();
  for (const entry of entries.filter(({ path }) => path.startsWith(rootPath))) {
    const path = removeTrackLabel(entry.path.slice(rootPath.length));
    if (entriesByPath.has(path)) entriesByPath.get(path)?.push(entry);
    else entriesByPath.set(path, [entry]);
  }
  return entriesByPath;
}

/** Reads the manifest. An entry is read only on request, so foreign files do no harm. */
export async function openBackup(file: SeekableFile) {
  const entriesByPath = indexEntries(await listArchiveEntries(file));
  const checkTextSize = createTextSizeCheck();

  function getEntry(path: string): ArchiveEntry {
    const entries = entriesByPath.get(path);
    if (entries?.length !== 1) throw new BackupError('corrupt', { path });
    return entries[0];
  }

  async function parseEntry<Value>(
    entryPath: string,
    parseBytes: (bytes: Uint8Array) => Value | Promise<Value>,
  ): Promise<Value> {
    const { path, sizeBytes, extractBytes } = getEntry(entryPath);
    checkTextSize(path, sizeBytes);
    const bytes = await collectBytes(extractBytes);
    try {
      return await parseBytes(bytes);
    } catch (cause) {
      throw new BackupError('corrupt', { path, cause });
    }
  }

  const readJson = <Value>(path: string, schema: z.ZodType<Value>) =>
    parseEntry(path, (bytes) => schema.parse(JSON.parse(utf8toString(bytes))));

  const readTrack = (path: string, pointCount: number): Promise<Track> =>
    parseEntry(path, async (bytes) => {
      const track = await runInSlices(readExactTrack(bytes));
      if (track.length === pointCount) return track;
      throw new RangeError(`pointCount must be ${pointCount}, received ${track.length}`);
    });

  const { version } = await readJson(MANIFEST_PATH, versionSchema);
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');
  return { manifest: await readJson(MANIFEST_PATH, manifestSchema), getEntry, readJson, readTrack };
}
