import './installZipGlobals';
import {
  configure,
  ERR_UNSAFE_FILENAME,
  ERR_UNSUPPORTED_COMPRESSION,
  Reader,
  Writer,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js';
import type { AppendBytes, SeekableFile } from '../../services/files/fileService';
import { BackupError } from './backupError';

/** One call of the file API. Its checksum and base64 take about 30 ms on Hermes. */
const CHUNK_SIZE_BYTES = 128 * 1024;
const MAX_ENTRY_COUNT = 100_000;

configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_SIZE_BYTES });

class SeekableFileReader extends Reader<SeekableFile> {
  private readonly file: SeekableFile;

  constructor(file: SeekableFile) {
    super(file);
    this.file = file;
    this.size = file.sizeBytes;
  }

  override readUint8Array(offset: number, maxLength: number): Promise<Uint8Array> {
    const length = Math.min(maxLength, this.size - offset);
    return length > 0 ? this.file.readRange(offset, length) : Promise.resolve(new Uint8Array(0));
  }
}

class AppendingWriter extends Writer<void> {
  private readonly append: AppendBytes;

  constructor(append: AppendBytes) {
    super();
    this.append = append;
  }

  override writeUint8Array(bytes: Uint8Array): Promise<void> {
    return this.append(bytes);
  }
}

/**
 * Writes entries one after another, and switches to ZIP64 past 4 GB. It compresses none: deflating
 * allocates large buffers per entry, of which hundreds pile up before Hermes collects them.
 */
export function createArchiveWriter(append: AppendBytes, timestampMs: number) {
  const writer = new ZipWriter(new AppendingWriter(append), { lastModDate: new Date(timestampMs) });
  let entryCount = 0;
  return {
    async addEntry(path: string, file: SeekableFile): Promise<void> {
      if (++entryCount > MAX_ENTRY_COUNT) throw new BackupError('tooLarge', { path });
      await writer.add(path, new SeekableFileReader(file), { level: 0 });
    },
    closeArchive: () => writer.close(),
  };
}

export interface ArchiveEntry {
  path: string;
  sizeBytes: number;
  /** Rejects when the content is not of `sizeBytes` or fails its checksum. */
  extractBytes: (append: AppendBytes) => Promise<void>;
}

function convertEntry(entry: FileEntry): ArchiveEntry {
  const path = entry.filename;
  async function extractEntry(append: AppendBytes): Promise<void> {
    let lastAppend = Promise.resolve();
    try {
      await entry.getData(new AppendingWriter((bytes) => (lastAppend = append(bytes))));
    } catch (cause) {
      // A failure of `append` is no fault of the archive, and is passed on as it is.
      await lastAppend;
      if (cause instanceof Error && cause.message === ERR_UNSUPPORTED_COMPRESSION)
        throw new BackupError('unknownCompression', { path });
      throw new BackupError(entry.encrypted ? 'encrypted' : 'corrupt', { path, cause });
    }
  }
  return { path, sizeBytes: entry.uncompressedSize, extractBytes: extractEntry };
}

/** Lists the files from the central directory. Refuses a path that leads out of the archive. */
export async function listArchiveEntries(file: SeekableFile): Promise<ArchiveEntry[]> {
  const reader = new ZipReader(new SeekableFileReader(file), {
    checkCrc32: true,
    // PowerShell separates with backslashes.
    normalizeFilename: (path) => path.replace(/\\/g, '/'),
  });
  const entries: ArchiveEntry[] = [];
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (!entry.directory && entries.push(convertEntry(entry)) > MAX_ENTRY_COUNT) break;
    }
  } catch (cause) {
    const hasUnsafePath = cause instanceof Error && cause.message === ERR_UNSAFE_FILENAME;
    throw new BackupError(hasUnsafePath ? 'notBackup' : 'notZip', { cause });
  }
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError('tooLarge', { path: entries[MAX_ENTRY_COUNT].path });
  }
  return entries;
}
