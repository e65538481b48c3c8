import { utf8toString } from '@exodus/bytes/utf8.js';
import { readExactTrack } from '@forcella/core/gpx/readExactTrack';
import type { Track } from '@forcella/core/model/track';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import type { z } from 'zod';
import type { SeekableFile } from '../../services/files/fileService';
import { collectBytes } from '../../services/files/memoryFile';
import { runInSlices } from '../../tasks/runInSlices';
import { BackupError } from './backupError';
import {
  BACKUP_VERSION,
  createTextSizeCheck,
  isTextPath,
  MANIFEST_PATH,
  manifestSchema,
  removeTrackLabel,
  versionSchema,
} from './backupFormat';
import { listArchiveEntries, type ArchiveEntry } from './zipArchive';

export type BackupReader = Awaited<ReturnType<typeof openBackup>>;

/**
 * Paths are relative to the manifest: zipping an unpacked backup adds a directory above it. A path
 * that several entries share maps to `null`.
 */
function* indexEntries(
  entries: readonly ArchiveEntry[],
): SlicedTask<Map<string, ArchiveEntry | null>> {
  const manifestSuffix = `/${MANIFEST_PATH}`;
  const manifests = entries.filter(
    ({ path }) => path === MANIFEST_PATH || path.endsWith(manifestSuffix),
  );
  if (manifests.length !== 1) throw new BackupError('notBackup');
  const rootPath = manifests[0].path.slice(0, -MANIFEST_PATH.length);
  const checkTextSize = createTextSizeCheck();
  const entryByPath = new Map<string, ArchiveEntry | null>();
  for (const entry of entries) {
    if (!entry.path.startsWith(rootPath)) continue;
    const path = removeTrackLabel(entry.path.slice(rootPath.length));
    if (isTextPath(path)) checkTextSize(entry.path, entry.sizeBytes);
    entryByPath.set(path, entryByPath.has(path) ? null : entry);
    yield entryByPath.size / entries.length;
  }
  return entryByPath;
}

/** Reads the manifest. An entry is read only on request, so unknown entries are ignored. */
export async function openBackup(file: SeekableFile) {
  const entryByPath = await runInSlices(indexEntries(await listArchiveEntries(file)));

  function getEntry(path: string): ArchiveEntry {
    const entry = entryByPath.get(path);
    if (!entry) throw new BackupError('corrupt', { path });
    return entry;
  }

  async function parseEntry<Value>(
    entryPath: string,
    parseBytes: (bytes: Uint8Array) => Value | Promise<Value>,
  ): Promise<Value> {
    const entry = getEntry(entryPath);
    const bytes = await collectBytes(entry.extractBytes);
    try {
      return await parseBytes(bytes);
    } catch (cause) {
      throw new BackupError('corrupt', { path: entry.path, cause });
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
  const manifest = await readJson(MANIFEST_PATH, manifestSchema);
  return { manifest, getEntry, readJson, readTrack };
}
