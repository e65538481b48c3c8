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
import { yieldToEventLoop } from '../../tasks/runInSlices';
import { BackupError } from './backupError';
import { InflateStream } from './inflateStream';

/** One call of the file API. Its checksum and base64 take about 30 ms on Hermes. */
const CHUNK_SIZE_BYTES = 128 * 1024;
const MAX_ENTRY_COUNT = 100_000;
/** Reading or writing this many records of the central directory takes about 20 ms on Hermes. */
const ENTRIES_PER_SLICE = 100;

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  chunkSize: CHUNK_SIZE_BYTES,
  DecompressionStreamFallback: InflateStream,
});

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

  /** zip.js passes the central directory as one array, whatever its `chunkSize`. */
  override async writeUint8Array(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      await this.append(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    }
  }
}

/** zip.js processes the central directory with no file access, so it never yields by itself. */
async function yieldAfterSlice(entryCount: number): Promise<void> {
  if (entryCount % ENTRIES_PER_SLICE === 0) await yieldToEventLoop();
}

const hasMessage = (error: unknown, message: string) =>
  error instanceof Error && error.message === message;

/**
 * Writes entries one after another, and switches to ZIP64 past 4 GB. It compresses none: deflating
 * allocates large buffers per entry, of which hundreds pile up before Hermes collects them.
 */
export function createArchiveWriter(append: AppendBytes, timestampMs: number) {
  const writer = new ZipWriter(new AppendingWriter(append), {
    level: 0,
    lastModDate: new Date(timestampMs),
    extendedTimestamp: false,
  });
  let entryCount = 0;
  return {
    async addEntry(path: string, file: SeekableFile): Promise<void> {
      if (++entryCount > MAX_ENTRY_COUNT) throw new BackupError('tooLarge', { path });
      await writer.add(path, new SeekableFileReader(file));
    },
    closeArchive: () => writer.close(undefined, { onprogress: yieldAfterSlice }),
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
      if (hasMessage(cause, ERR_UNSUPPORTED_COMPRESSION))
        throw new BackupError('unknownCompression', { path });
      throw new BackupError(entry.encrypted ? 'encrypted' : 'corrupt', { path, cause });
    }
  }
  return { path, sizeBytes: entry.uncompressedSize, extractBytes: extractEntry };
}

/**
 * Yields the files in the order of the central directory. Refuses a path that leads out of the
 * archive. An entry takes about 4 kB of memory, so a caller must not keep them all.
 */
export async function* readArchiveEntries(file: SeekableFile): AsyncGenerator<ArchiveEntry> {
  const reader = new ZipReader(new SeekableFileReader(file), {
    checkCrc32: true,
    // This check keeps every extracted entry. Callers limit the total of `sizeBytes` instead.
    checkOverlappingEntry: false,
    // PowerShell separates with backslashes.
    normalizeFilename: (path) => path.replace(/\\/g, '/'),
  });
  let entryCount = 0;
  try {
    for await (const entry of reader.getEntriesGenerator()) {
      if (entry.directory) continue;
      if (++entryCount > MAX_ENTRY_COUNT)
        throw new BackupError('tooLarge', { path: entry.filename });
      yield convertEntry(entry);
      await yieldAfterSlice(entryCount);
    }
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    throw new BackupError(hasMessage(cause, ERR_UNSAFE_FILENAME) ? 'notBackup' : 'notZip', {
      cause,
    });
  }
}
