import RNFS from 'react-native-fs';
import { createSerialQueue } from '../../tasks/serialQueue';
import {
  deletePath,
  getParentDirectory,
  listFiles,
  readBytes,
  writeBytes,
} from '../files/phoneFileSystem';
import type { TileFileStorage } from './tileFileStorage';

/** Not the cache directory, which the system empties when space runs low. */
const resolvePath = (path: string) => `${RNFS.DocumentDirectoryPath}/tiles/${path}`;

async function readFile(path: string) {
  return (await RNFS.exists(resolvePath(path))) ? readBytes(resolvePath(path)) : null;
}

async function writeFile(path: string, bytes: Uint8Array) {
  const temporaryPath = `${RNFS.CachesDirectoryPath}/${path.replaceAll('/', '-')}.partial`;
  await writeBytes(temporaryPath, bytes);
  await RNFS.mkdir(getParentDirectory(resolvePath(path)));
  // The move replaces the file atomically, on iOS through our patch of react-native-fs.
  await RNFS.moveFile(temporaryPath, resolvePath(path));
}

export function createPhoneTileFileStorage(): TileFileStorage {
  // Each operation is several native calls, which must not interleave on one path.
  const { enqueue } = createSerialQueue();
  return {
    readFile: (path) => enqueue(path, () => readFile(path)),
    writeFile: (path, bytes) => enqueue(path, () => writeFile(path, bytes)),
    deleteFile: (path) => enqueue(path, () => deletePath(resolvePath(path))),
    listFiles: (directory) => listFiles(resolvePath(directory)),
  };
}
