import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { SeekableFile } from '../../../services/files/fileService';
import { BackupError } from '../backupError';

// fflate reads a central directory only from an archive that is in memory as a whole. The layouts
// are those of PKWARE's APPNOTE.TXT, section 4.3, and their fields are offsets in bytes.

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22, entryCount: 10, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  sizeBytes: 56,
  entryCount: 32,
  directoryOffset: 48,
};
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  sizeBytes: 46,
  flags: 8,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
/** A 32-bit field with this value has its true value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_CHUNK_BYTES = 64 * 1024;

export const STORED_METHOD = 0;
export const DEFLATED_METHOD = 8;
export const MAX_ENTRY_COUNT = 100_000;

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
  method: number;
  crc32: number;
  isEncrypted: boolean;
}

type Fields = ReturnType<typeof createFields>;

/** Each getter throws a `RangeError` for an offset outside `bytes`. */
function createFields(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (offset: number) => view.getUint32(offset, true);
  return {
    bytes,
    getUint16: (offset: number) => view.getUint16(offset, true),
    getUint32,
    getUint64: (offset: number) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
  };
}

/** Reads up to `maxLength` bytes from `offset`, where a record with `signature` must start. */
async function readRecord(
  file: SeekableFile,
  offset: number,
  { signature, sizeBytes }: { signature: number; sizeBytes: number },
  maxLength = sizeBytes,
): Promise<Fields> {
  const length = Math.min(maxLength, file.sizeBytes - offset);
  const fields = length < sizeBytes ? null : createFields(await file.readRange(offset, length));
  if (fields?.getUint32(0) === signature) return fields;
  throw new RangeError(`offset ${offset} must hold signature 0x${signature.toString(16)}`);
}

/** The end record is followed by a comment of any length, and preceded by the ZIP64 locator. */
async function locateDirectory(file: SeekableFile) {
  const maxTailLength = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_BYTES;
  const tailLength = Math.min(maxTailLength, file.sizeBytes);
  if (tailLength === 0) throw new RangeError('file must not be empty');
  const tail = createFields(await file.readRange(file.sizeBytes - tailLength, tailLength));
  let endOffset = tailLength - END_RECORD.sizeBytes;
  while (tail.getUint32(endOffset) !== END_RECORD.signature) endOffset--;

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(endOffset + END_RECORD.entryCount),
      directoryOffset: tail.getUint32(endOffset + END_RECORD.directoryOffset),
    };
  }
  const zip64Offset = tail.getUint64(locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  const { getUint64 } = await readRecord(file, zip64Offset, ZIP64_END_RECORD);
  return {
    entryCount: getUint64(ZIP64_END_RECORD.entryCount),
    directoryOffset: getUint64(ZIP64_END_RECORD.directoryOffset),
  };
}

/** An extra field is a 16-bit id, a 16-bit length and its data. */
function listZip64Values(fields: Fields, startOffset: number, endOffset: number): number[] {
  for (let offset = startOffset; offset + 4 <= endOffset;) {
    const length = fields.getUint16(offset + 2);
    if (fields.getUint16(offset) === ZIP64_EXTRA_ID) {
      const getValue = (_: unknown, index: number) => fields.getUint64(offset + 4 + 8 * index);
      return Array.from({ length: Math.floor(length / 8) }, getValue);
    }
    offset += 4 + length;
  }
  return [];
}

/** Returns `null` when `fields` ends before the header at `offset` does. */
function parseCentralHeader(fields: Fields, offset: number) {
  const { bytes, getUint16, getUint32 } = fields;
  const nameOffset = offset + CENTRAL_HEADER.sizeBytes;
  if (nameOffset > bytes.length || getUint32(offset) !== CENTRAL_HEADER.signature) return null;
  const extraOffset = nameOffset + getUint16(offset + CENTRAL_HEADER.nameLength);
  const commentOffset = extraOffset + getUint16(offset + CENTRAL_HEADER.extraLength);
  if (commentOffset > bytes.length) return null;

  const zip64Values = listZip64Values(fields, extraOffset, commentOffset);
  function getExtendedValue(fieldOffset: number): number {
    const value = getUint32(offset + fieldOffset);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }
  const entry: ZipEntry = {
    // PowerShell separates with backslashes.
    path: utf8toStringLoose(bytes.subarray(nameOffset, extraOffset)).replace(/\\/g, '/'),
    // `zip64Values` has these three in this order.
    sizeBytes: getExtendedValue(CENTRAL_HEADER.uncompressedSize),
    compressedSizeBytes: getExtendedValue(CENTRAL_HEADER.compressedSize),
    localHeaderOffset: getExtendedValue(CENTRAL_HEADER.localHeaderOffset),
    method: getUint16(offset + CENTRAL_HEADER.method),
    crc32: getUint32(offset + CENTRAL_HEADER.crc32),
    isEncrypted: (getUint16(offset + CENTRAL_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
  };
  return { entry, endOffset: commentOffset + getUint16(offset + CENTRAL_HEADER.commentLength) };
}

async function readDirectory(file: SeekableFile): Promise<ZipEntry[]> {
  const { entryCount, directoryOffset } = await locateDirectory(file);
  const entries: ZipEntry[] = [];
  for (let chunkOffset = directoryOffset; entries.length < entryCount;) {
    const chunk = await readRecord(file, chunkOffset, CENTRAL_HEADER, DIRECTORY_CHUNK_BYTES);
    let header = parseCentralHeader(chunk, 0);
    if (!header) throw new RangeError(`offset ${chunkOffset} must hold a complete header`);
    if (entryCount > MAX_ENTRY_COUNT) throw new BackupError('tooLarge', header.entry);
    let parsedBytes = 0;
    for (; header; header = parseCentralHeader(chunk, parsedBytes)) {
      entries.push(header.entry);
      parsedBytes = header.endOffset;
    }
    chunkOffset += parsedBytes;
  }
  return entries;
}

/** Lists the files and directories. Refuses a path that leads out of the archive. */
export async function listZipEntries(file: SeekableFile): Promise<ZipEntry[]> {
  const entries = await readDirectory(file).catch((cause: unknown) => {
    throw cause instanceof BackupError ? cause : new BackupError('notZip', { cause });
  });
  const hasUnsafePath = entries.some(({ path }) => /^(\/|[a-z]:)|(^|\/)\.\.(\/|$)/i.test(path));
  if (hasUnsafePath) throw new BackupError('notBackup');
  return entries;
}

/** Returns where the entry's data starts. Throws when that data does not lie within `file`. */
export async function readDataOffset(file: SeekableFile, entry: ZipEntry): Promise<number> {
  const { getUint16 } = await readRecord(file, entry.localHeaderOffset, LOCAL_HEADER);
  const variableBytes = getUint16(LOCAL_HEADER.nameLength) + getUint16(LOCAL_HEADER.extraLength);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER.sizeBytes + variableBytes;
  if (dataOffset + entry.compressedSizeBytes <= file.sizeBytes) return dataOffset;
  throw new RangeError(`compressedSizeBytes ${entry.compressedSizeBytes} exceeds the file`);
}
