import type { KeyValueStorage } from '@forcella/mobile/src/services/storage/keyValueStorage';
import type { TileFileStorage } from '@forcella/mobile/src/services/tile-files/tileFileStorage';
import { listDirectory } from '@forcella/test/fakes/fakeTileFiles';
import { createStore, del, delMany, entries, get, getMany, keys, set, setMany } from 'idb-keyval';

export function createBrowserKeyValueStorage(): KeyValueStorage & {
  setDiskFull: (isFull: boolean) => void;
} {
  const store = createStore('forcella-storage', 'records');
  let isDiskFull = false;
  const writeEntries = (newEntries: [key: string, value: string][]) =>
    isDiskFull ? Promise.reject(new Error('The disk is full')) : setMany(newEntries, store);
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    getAllKeys: () => keys<string>(store),
    setItem: (key, value) => writeEntries([[key, value]]),
    setMany: (valueByKey) => writeEntries(Object.entries(valueByKey)),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}

export function createBrowserTileFiles(): TileFileStorage {
  const store = createStore('forcella-tile-files', 'files');
  return {
    readFile: async (path) => (await get<Uint8Array>(path, store)) ?? null,
    writeFile: (path, bytes) => set(path, bytes, store),
    deleteFile: (path) => del(path, store),
    listFiles: async (directory) =>
      listDirectory(await entries<string, Uint8Array>(store), directory),
  };
}
