import {
  FORMAT_VERSION as JUNCTION_FORMAT_VERSION,
  hasEarlierFormat,
} from '@forcella/core/junctions/tileCodec';
import { DATA_TILE_KINDS } from '@forcella/core/offline/dataTiles';
import { z } from 'zod';
import { createEmitter } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { forEachConcurrently } from '../../tasks/forEachConcurrently';
import { createSerialQueue } from '../../tasks/serialQueue';

const CONCURRENT_READ_COUNT = 8;

const INDEX_KEY = {
  name: 'tiles/index',
  schema: z.object({
    junctionFormatVersion: z.int(),
    /** The junction tiles that are stored in an earlier format. */
    outdatedKeys: z.array(z.string()),
    /** The tiles that no owner retains, least recently used first. */
    cachedKeys: z.array(z.string()),
  }),
};

export type TileIndex = ReturnType<typeof createTileIndex>;

/**
 * Which tile files exist, in the order of their last use. The files are authoritative: without
 * the index document, that order is reset and each junction tile's format is read from its file.
 */
export function createTileIndex(
  { tileFiles, errorLog }: Pick<Services, 'tileFiles' | 'errorLog'>,
  storage: DocumentStorage,
) {
  const { enqueue } = createSerialQueue();
  const { emit, subscribe } = createEmitter<ReadonlyMap<string, number>>();
  /** Least recently used first. */
  const sizeBytesByKey = new Map<string, number>();
  /** A server that is not updated yet, or an HTTP cache, can answer with an earlier format. */
  const isOutdatedByDownloadedKey = new Map<string, boolean>();
  let outdatedKeys = new Set<string>();
  let isLoaded = false;
  let hasUnsavedChanges = false;

  const isOutdated = (key: string) => isOutdatedByDownloadedKey.get(key) ?? outdatedKeys.has(key);

  function appendEntry(key: string, sizeBytes: number | undefined): void {
    sizeBytesByKey.delete(key);
    if (sizeBytes !== undefined) sizeBytesByKey.set(key, sizeBytes);
  }

  async function listFileSizes(): Promise<Map<string, number>> {
    const fileSizes = new Map<string, number>();
    for (const kind of DATA_TILE_KINDS) {
      for (const file of await tileFiles.listFiles(kind))
        fileSizes.set(`${kind}/${file.name}`, file.sizeBytes);
    }
    return fileSizes;
  }

  async function loadEntries(cachedKeys: string[]): Promise<void> {
    const fileSizes = await listFileSizes();
    const entriesOfThisLaunch = Array.from(sizeBytesByKey);
    for (const key of Array.from(fileSizes.keys()).concat(cachedKeys))
      appendEntry(key, fileSizes.get(key));
    for (const [key, sizeBytes] of entriesOfThisLaunch) appendEntry(key, sizeBytes);
  }

  async function hasCurrentFormat(key: string): Promise<boolean> {
    const bytes = await tileFiles.readFile(key);
    return bytes !== null && !hasEarlierFormat(bytes);
  }

  /** An empty tile states no format, so it counts as outdated when any other tile does. */
  async function readOutdatedKeys(): Promise<string[]> {
    const keys = Array.from(sizeBytesByKey.keys()).filter((key) => key.startsWith('junctions/'));
    const emptyKeys: string[] = [];
    const foundKeys: string[] = [];
    await forEachConcurrently(keys, CONCURRENT_READ_COUNT, async (key) => {
      if (sizeBytesByKey.get(key) === 0) emptyKeys.push(key);
      else if (!(await errorLog.runBestEffort('tiles.readFormat', () => hasCurrentFormat(key))))
        foundKeys.push(key);
    });
    return foundKeys.length > 0 ? foundKeys.concat(emptyKeys) : [];
  }

  async function loadIndex(): Promise<void> {
    if (isLoaded) return;
    const result = await storage.readDocument(INDEX_KEY);
    const stored = result.status === 'found' ? result.value : undefined;
    await loadEntries(stored?.cachedKeys ?? []);
    const isCurrent = stored?.junctionFormatVersion === JUNCTION_FORMAT_VERSION;
    outdatedKeys = new Set(isCurrent ? stored.outdatedKeys : await readOutdatedKeys());
    hasUnsavedChanges ||= !isCurrent;
    isLoaded = true;
    emit(sizeBytesByKey);
  }

  /** Records a use of the tile. A `sizeBytes` of `undefined` means that its file does not exist. */
  function updateEntry(key: string, sizeBytes: number | undefined): void {
    const previousSizeBytes = sizeBytesByKey.get(key);
    appendEntry(key, sizeBytes);
    if (sizeBytes !== undefined) hasUnsavedChanges = true;
    if (sizeBytes !== previousSizeBytes) emit(sizeBytesByKey);
  }

  return {
    /** The map is changed in place. */
    getState: (): ReadonlyMap<string, number> => sizeBytesByKey,
    subscribe,
    /** Does nothing once it has succeeded. */
    loadIndex: () => enqueue('load', loadIndex),
    updateEntry,
    needsDownload: (key: string) =>
      !sizeBytesByKey.has(key) || (outdatedKeys.has(key) && !isOutdatedByDownloadedKey.has(key)),
    markDownloaded(key: string, isStillOutdated: boolean): void {
      isOutdatedByDownloadedKey.set(key, isStillOutdated);
      emit(sizeBytesByKey);
    },
    isDownloadedSinceLaunch: (key: string) => isOutdatedByDownloadedKey.has(key),
    async saveIndex(cachedKeys: string[]): Promise<void> {
      if (!isLoaded || !hasUnsavedChanges) return;
      hasUnsavedChanges = false;
      await storage.writeDocument(INDEX_KEY, {
        junctionFormatVersion: JUNCTION_FORMAT_VERSION,
        outdatedKeys: Array.from(sizeBytesByKey.keys()).filter(isOutdated),
        cachedKeys,
      });
    },
  };
}
