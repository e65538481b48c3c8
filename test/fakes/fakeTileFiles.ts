import type { TileFileStorage } from '@forcella/mobile/src/services/tile-files/tileFileStorage';

export function listDirectory(
  files: Iterable<[path: string, bytes: Uint8Array]>,
  directory: string,
) {
  return [...files]
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, bytes]) => ({ name: path.slice(directory.length + 1), sizeBytes: bytes.length }));
}

export interface FakeTileFiles extends TileFileStorage {
  setDiskFull: (isFull: boolean) => void;
}

export function addDiskFullControl(tileFiles: TileFileStorage): FakeTileFiles {
  let isDiskFull = false;
  return {
    ...tileFiles,
    writeFile: (path, bytes) =>
      isDiskFull ? Promise.reject(new Error(`ENOSPC: ${path}`)) : tileFiles.writeFile(path, bytes),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}

export function createFakeTileFiles(files = new Map<string, Uint8Array>()): FakeTileFiles {
  return addDiskFullControl({
    readFile: (path) => Promise.resolve(files.get(path) ?? null),
    writeFile: (path, bytes) => Promise.resolve(void files.set(path, bytes)),
    deleteFile: (path) => Promise.resolve(void files.delete(path)),
    listFiles: (directory) => Promise.resolve(listDirectory(files, directory)),
  });
}
