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

/** Paths are relative to the manifest, since zipping an unpacked backup adds a directory above it. */
function getRelativePath(path: string, rootPath: string): string {
  return path.startsWith(rootPath) ? removeTrackLabel(path.slice(rootPath.length)) : '';
}

/**
 * Returns the manifest, and each file's size: `null` for a path that several share. It returns no
 * entry, since one retains the whole central directory.
 */
async function readIndex(file: SeekableFile) {
  const files: Pick<ArchiveEntry, 'path' | 'sizeBytes'>[] = [];
  let manifestEntry: ArchiveEntry | undefined;
  for await (const entry of readArchiveEntries(file)) {
    files.push({ path: entry.path, sizeBytes: entry.sizeBytes });
    if (!`/${entry.path}`.endsWith(`/${MANIFEST_PATH}`)) continue;
    if (manifestEntry) throw new BackupError('notBackup');
    manifestEntry = entry;
  }
  if (!manifestEntry) throw new BackupError('notBackup');
  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const checkTextSize = createTextSizeCheck();
  const sizeBytesByPath = new Map<string, number | null>();
  for (const { path, sizeBytes } of files) {
    const relativePath = getRelativePath(path, rootPath);
    if (isTextPath(relativePath)) checkTextSize(path, sizeBytes);
    sizeBytesByPath.set(relativePath, sizeBytesByPath.has(relativePath) ? null : sizeBytes);
  }
  const { version } = await readJson(manifestEntry, versionSchema);
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');
  return { manifest: await readJson(manifestEntry, manifestSchema), rootPath, sizeBytesByPath };
}

/** Reads the manifest, and ignores each entry that is never requested. */
export async function openBackup(file: SeekableFile, signal?: AbortSignal) {
  const { manifest, rootPath, sizeBytesByPath } = await readIndex(file);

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
      const samePathItems = itemsByPath.get(path);
      if (samePathItems) samePathItems.push(item);
      else itemsByPath.set(path, [item]);
    }
    if (itemsByPath.size === 0) return;
    for await (const entry of readArchiveEntries(file)) {
      checkNotAborted(signal);
      const path = getRelativePath(entry.path, rootPath);
      for (const item of itemsByPath.get(path) ?? []) yield { item, entry };
    }
  }

  return { manifest, getSizeBytes, findEntries };
}
