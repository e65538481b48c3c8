import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { SlicedTask } from '@forcella/core/tasks/slicedTask';
import RNFS from 'react-native-fs';
import { runInSlices } from '../../tasks/runInSlices';
import type { SeekableFile, WriteContent } from './fileService';

// react-native-fs converts every other encoding in JavaScript: 26 s and 2 GB for a 20 MB file.
const ENCODING = 'base64';
/** A multiple of 4, so that each slice is valid base64. */
const CHARACTERS_PER_SLICE = 128 * 1024;

function* decodeBase64(text: string): SlicedTask<Uint8Array> {
  const bytes = new Uint8Array((text.length / 4) * 3);
  let byteCount = 0;
  for (let offset = 0; offset < text.length; offset += CHARACTERS_PER_SLICE) {
    const slice = fromBase64(text.slice(offset, offset + CHARACTERS_PER_SLICE));
    bytes.set(slice, byteCount);
    byteCount += slice.length;
    yield byteCount / bytes.length;
  }
  return bytes.subarray(0, byteCount);
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return runInSlices(decodeBase64(await RNFS.readFile(path, ENCODING)));
}

export async function openSeekableFile(path: string): Promise<SeekableFile> {
  return {
    sizeBytes: (await RNFS.stat(path)).size,
    // Needs our patch of react-native-fs, whose `read` fails on iOS and ends at 2 GB on Android.
    readRange: async (offset, length) =>
      runInSlices(decodeBase64(await RNFS.read(path, length, offset, ENCODING))),
  };
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return RNFS.writeFile(path, toBase64(bytes), ENCODING);
}

export function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  return RNFS.appendFile(path, toBase64(bytes), ENCODING);
}

/** Creates or replaces a file, in a directory that need not exist. */
export async function writeInChunks(path: string, writeContent: WriteContent): Promise<void> {
  await RNFS.mkdir(getParentDirectory(path));
  await writeBytes(path, new Uint8Array(0));
  await writeContent((bytes) => appendBytes(path, bytes));
}

/** Deletes a file, or a directory with its content. A missing path is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** Lists the files directly in `directory`, which need not exist. */
export async function listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]> {
  if (!(await RNFS.exists(directory))) return [];
  const entries = await RNFS.readDir(directory);
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name, size }) => ({ name, sizeBytes: size }));
}

/** react-native-fs removes the `file://` scheme, but does not decode the path. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
