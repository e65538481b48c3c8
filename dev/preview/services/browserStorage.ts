import type { KeyValueStorage } from '@forcella/mobile/src/services/storage/keyValueStorage';
import {
  addDiskFullControl,
  type FakeTileFiles,
  listDirectory,
} from '@forcella/test/fakes/fakeTileFiles';
import {
  createStore,
  del,
  delMany,
  entries,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';

/** Longer than the interval between two operations of one write queue. */
const IDLE_DURATION_MS = 100;

interface BrowserKeyValueStorage extends KeyValueStorage {
  setDiskFull: (isFull: boolean) => void;
  waitUntilIdle: () => Promise<void>;
}

export function createBrowserKeyValueStorage(): BrowserKeyValueStorage {
  const runTransaction = createStore('forcella-storage', 'records');
  let lastTransaction: Promise<unknown> | undefined;
  let isDiskFull = false;
  const runTrackedTransaction: UseStore = (mode, callback) =>
    (lastTransaction = runTransaction(mode, callback));
  const writeEntries = (newEntries: [key: string, value: string][]) =>
    isDiskFull
      ? Promise.reject(new Error('The disk is full'))
      : setMany(newEntries, runTrackedTransaction);
  return {
    getItem: async (key) => (await get<string>(key, runTrackedTransaction)) ?? null,
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, runTrackedTransaction);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    getAllKeys: () => keys<string>(runTrackedTransaction),
    setItem: (key, value) => writeEntries([[key, value]]),
    setMany: (valueByKey) => writeEntries(Object.entries(valueByKey)),
    removeMany: (removedKeys) => delMany(removedKeys, runTrackedTransaction),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    async waitUntilIdle() {
      let awaitedTransaction;
      while (awaitedTransaction !== lastTransaction) {
        awaitedTransaction = lastTransaction;
        await Promise.allSettled([awaitedTransaction]);
        await new Promise((resolve) => setTimeout(resolve, IDLE_DURATION_MS));
      }
    },
  };
}

export function createBrowserTileFiles(): FakeTileFiles {
  const fileStore = createStore('forcella-tile-files', 'files');
  return addDiskFullControl({
    readFile: async (path) => (await get<Uint8Array>(path, fileStore)) ?? null,
    writeFile: (path, bytes) => set(path, bytes, fileStore),
    deleteFile: (path) => del(path, fileStore),
    listFiles: async (directory) =>
      listDirectory(await entries<string, Uint8Array>(fileStore), directory),
  });
}
