import { keepLocalCopy } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import NativeContentAndroid from '../../specs/NativeContentAndroid';
import type { IncomingFile } from './fileService';
import {
  convertUriToPath,
  deletePath,
  getFileName,
  getParentDirectory,
  readBytes,
} from './phoneFileSystem';

/** Copies the file into a cache directory of its own. On iOS this moves the system's copy. */
export async function createLocalCopy(uri: string) {
  const [copy] = await keepLocalCopy({
    // The file's name comes from another app, so it is no part of the path.
    files: [{ uri, fileName: 'incoming' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying uri ${uri} failed: ${copy.copyError}`);
  const path = convertUriToPath(copy.localUri);
  return {
    path,
    sizeBytes: (await RNFS.stat(path)).size,
    releaseFile: () => deletePath(getParentDirectory(path)),
  };
}

/** Opens a `file://` URI, or a `content://` URI on Android. */
export async function openIncomingFile(uri: string): Promise<IncomingFile> {
  const metadata = uri.startsWith('content:') ? await NativeContentAndroid?.getMetadata(uri) : null;
  const name = metadata?.name ?? getFileName(convertUriToPath(uri));
  // Cloud providers give no size, or 0, for a file that they have not downloaded yet.
  if (!metadata?.size) {
    const { path, sizeBytes, releaseFile } = await createLocalCopy(uri);
    return { name, sizeBytes, releaseFile, readBytes: () => readBytes(path) };
  }
  // Without a copy, an oversized file is refused before any of it is read.
  return {
    name,
    sizeBytes: metadata.size,
    readBytes: () => readBytes(uri),
    releaseFile: () => Promise.resolve(),
  };
}
