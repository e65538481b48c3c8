import { buf as updateCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import type { AppendBytes, AppendRange, SeekableFile } from '../../../services/files/fileService';
import { BackupError } from '../backupError';
import { MAX_ENTRY_COUNT, STORED_METHOD } from './zipDirectory';

/** fflate computes offsets from the chunks that it receives. These stand in for an entry's content. */
const PLACEHOLDER_BYTES = new Uint8Array(64 * 1024);
/** With fflate's default of MS-DOS, Info-ZIP's unzip decodes a UTF-8 name as an OEM code page. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o100644 << 16 };

type WriteEntryContent = () => Promise<Pick<ZipInputFile, 'size' | 'crc'>>;

/**
 * Writes uncompressed entries, one at a time. fflate encodes the headers and the central directory,
 * with ZIP64 where it is needed. The content bypasses it, so that a file can be copied natively.
 */
export function createZipWriter(
  append: AppendBytes,
  appendRange: AppendRange,
  timestampMs: number,
) {
  const pendingHeaders: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.buffer !== PLACEHOLDER_BYTES.buffer) pendingHeaders.push(chunk);
  });
  let entryCount = 0;

  async function flushHeaders(): Promise<void> {
    for (const header of pendingHeaders.splice(0)) await append(header);
  }

  async function addEntry(path: string, writeContent: WriteEntryContent): Promise<void> {
    if (++entryCount > MAX_ENTRY_COUNT) throw new BackupError('tooLarge', { path });
    const entry: ZipInputFile = {
      ...UNIX_FILE_ATTRIBUTES,
      filename: path,
      mtime: timestampMs,
      compression: STORED_METHOD,
      size: 0,
      crc: 0,
    };
    const pushPlaceholder = (maxLength: number, isFinal = false) =>
      entry.ondata?.(null, PLACEHOLDER_BYTES.subarray(0, maxLength), isFinal);

    zip.add(entry);
    // The first chunk emits the local header, and the final one the data descriptor.
    pushPlaceholder(0);
    await flushHeaders();
    Object.assign(entry, await writeContent());
    for (let offset = 0; offset < entry.size; offset += PLACEHOLDER_BYTES.length) {
      pushPlaceholder(entry.size - offset);
    }
    pushPlaceholder(0, true);
  }

  return {
    addChunks: (path: string, chunks: Iterable<Uint8Array>) =>
      addEntry(path, async () => {
        let size = 0;
        let crc = 0;
        for (const chunk of chunks) {
          size += chunk.length;
          crc = updateCrc32(chunk, crc);
          await append(chunk);
        }
        return { size, crc };
      }),
    addFile: (path: string, file: SeekableFile) =>
      addEntry(path, async () => ({
        size: file.sizeBytes,
        crc: await appendRange(file, 0, file.sizeBytes),
      })),
    closeArchive: () => {
      zip.end();
      return flushHeaders();
    },
  };
}
