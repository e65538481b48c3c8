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
  isTextPath,
  MANIFEST_PATH,
  manifestSchema,
  removeTrackLabel,
  versionSchema,
} from './backupFormat';
import { checkNotAborted } from './backupTask';
import { readArchiveEntries, type ArchiveEntry } from './zipArchive';

export type BackupReader = Awaited<ReturnType<typeof openBackup>>;

async function parseEntry<Value>(
  { path, extractBytes }: ArchiveEntry,
  parseBytes: (bytes: Uint8Array) => Value | Promise<Value>,
): Promise<Value> {
  const bytes = await collectBytes(extractBytes);
  try {
    return await parseBytes(bytes);
  } catch (cause) {
    throw new BackupError('corrupt', { path, cause });
  }
}

export function readJson<Value>(entry: ArchiveEntry, schema: z.ZodType<Value>): Promise<Value> {
  return parseEntry(entry, (bytes) => schema.parse(JSON.parse(utf8toString(bytes))));
}

export function readTrack(entry: ArchiveEntry, pointCount: number): Promise<Track> {
  return parseEntry(entry, async (bytes) => {
    const track = await runInSlices(readExactTrack(bytes));
    if (track.length === pointCount) return track;
    throw new RangeError(`pointCount must be ${pointCount}, received ${track.length}`);
  });
}

/** Returns the manifest's entry, and the path and size of every file. */
async function listFiles(file: SeekableFile) {
  const files: Pick<ArchiveEntry, 'path' | 'sizeBytes'>[] = [];
  let manifestEntry: ArchiveEntry | undefined;
  for await (const entry of readArchiveEntries(file)) {
    files.push({ path: entry.path, sizeBytes: entry.sizeBytes });
    if (!`/${entry.path}`.endsWith(`/${MANIFEST_PATH}`)) continue;
    if (manifestEntry) throw new BackupError('notBackup');
    manifestEntry = entry;
  }
  if (!manifestEntry) throw new BackupError('notBackup');
  return { files, manifestEntry };
}

/**
 * Reads the manifest, and ignores each entry that is never requested. Paths are relative to the
 * manifest, since zipping an unpacked backup adds a directory above it.
 */
export async function openBackup(file: SeekableFile, signal?: AbortSignal) {
  const { files, manifestEntry } = await listFiles(file);
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const getRelativePath = (path: string) =>
    path.startsWith(rootPath) ? removeTrackLabel(path.slice(rootPath.length)) : '';
  const checkTextSize = createTextSizeCheck();
  /** `null` for a path that several entries share. */
  const sizeBytesByPath = new Map<string, number | null>();
  for (const { path, sizeBytes } of files) {
    const relativePath = getRelativePath(path);
    if (isTextPath(relativePath)) checkTextSize(path, sizeBytes);
    sizeBytesByPath.set(relativePath, sizeBytesByPath.has(relativePath) ? null : sizeBytes);
  }

  function getSizeBytes(path: string): number {
    const sizeBytes = sizeBytesByPath.get(path);
    if (typeof sizeBytes !== 'number') throw new BackupError('corrupt', { path });
    return sizeBytes;
  }

  /** Yields each of `items` with the entry at its path, in the archive's order. */
  async function* findEntries<Item>(items: Iterable<Item>, getPath: (item: Item) => string) {
    const itemsByPath = new Map<string, Item[]>();
    for (const item of items) {
      const path = getPath(item);
      getSizeBytes(path); // Throws for a missing or ambiguous path.
      if (!itemsByPath.has(path)) itemsByPath.set(path, []);
      itemsByPath.get(path)?.push(item);
    }
    if (itemsByPath.size === 0) return;
    for await (const entry of readArchiveEntries(file)) {
      checkNotAborted(signal);
      for (const item of itemsByPath.get(getRelativePath(entry.path)) ?? []) yield { item, entry };
    }
  }

  const { version } = await readJson(manifestEntry, versionSchema);
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');
  return { manifest: await readJson(manifestEntry, manifestSchema), getSizeBytes, findEntries };
}
