import type { TileFileStorage } from '@forcella/mobile/src/services/tile-files/tileFileStorage';

export function listDirectory(
  files: Iterable<[path: string, bytes: Uint8Array]>,
  directory: string,
) {
  return [...files]
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, bytes]) => ({ name: path.slice(directory.length + 1), sizeBytes: bytes.length }));
}

export function createFakeTileFiles(): TileFileStorage & {
  setDiskFull: (isFull: boolean) => void;
} {
  const files = new Map<string, Uint8Array>();
  let isDiskFull = false;
  return {
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    readFile: (path) => Promise.resolve(files.get(path) ?? null),
    writeFile: (path, bytes) =>
      isDiskFull
        ? Promise.reject(new Error(`ENOSPC: ${path}`))
        : Promise.resolve(void files.set(path, bytes)),
    deleteFile: (path) => Promise.resolve(void files.delete(path)),
    listFiles: (directory) => Promise.resolve(listDirectory(files, directory)),
  };
}
