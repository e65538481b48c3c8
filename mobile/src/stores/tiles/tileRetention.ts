import { sumValues } from '@forcella/core/math/sumValues';
import type { Services } from '../../services/services';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { TileIndex } from './tileIndex';

/** The limit for tiles with no owner. It holds the largest plan of the shadow planner. */
export const MAX_CACHE_BYTES = 50e6;
/** A file counts as at least one disk block, which limits the number of empty tiles. */
const BLOCK_BYTES = 4096;

/** Something that needs tiles offline: a route, a downloaded tour, a region or guidance. */
export interface TileOwner {
  id: string;
  tileKeys: readonly string[];
}

/** Counts each tile's owners, and deletes only tiles that have none. */
export function createTileRetention(
  { tileFiles, errorLog }: Pick<Services, 'tileFiles' | 'errorLog'>,
  index: TileIndex,
) {
  const { enqueue } = createSerialQueue();
  const tileKeysByOwnerId = new Map<string, readonly string[]>();
  const ownerCountByKey = new Map<string, number>();
  let areAllOwnersKnown = false;

  const isCached = (key: string) => areAllOwnersKnown && !ownerCountByKey.get(key);
  const listCachedKeys = () => Array.from(index.getState().keys()).filter(isCached);
  const getFileBytes = (key: string) => index.getState().get(key) ?? 0;
  const getDiskBytes = (key: string) => Math.max(getFileBytes(key), BLOCK_BYTES);

  function evictTiles(maxBytes: number): Promise<void> {
    return enqueue('eviction', async () => {
      const keys = listCachedKeys();
      let excessBytes = sumValues(keys.map(getDiskBytes)) - maxBytes;
      for (const key of keys) {
        if (excessBytes <= 0) return;
        excessBytes -= getDiskBytes(key);
        // An owner can appear while an earlier file is being deleted.
        if (!isCached(key)) continue;
        index.updateEntry(key, undefined);
        await tileFiles.deleteFile(key);
        // A read that began before the deletion has added the entry again.
        index.updateEntry(key, undefined);
      }
    });
  }

  const trimCache = () => errorLog.runBestEffort('tiles.evict', () => evictTiles(MAX_CACHE_BYTES));

  function changeOwnerCounts(keys: readonly string[], difference: number): void {
    for (const key of keys) ownerCountByKey.set(key, (ownerCountByKey.get(key) ?? 0) + difference);
  }

  function releaseTiles({ id }: Pick<TileOwner, 'id'>): void {
    changeOwnerCounts(tileKeysByOwnerId.get(id) ?? [], -1);
    tileKeysByOwnerId.delete(id);
  }

  function retainTiles(owner: TileOwner): void {
    releaseTiles(owner);
    tileKeysByOwnerId.set(owner.id, owner.tileKeys);
    changeOwnerCounts(owner.tileKeys, 1);
  }

  function setAllOwnersKnown(areKnown: boolean): void {
    areAllOwnersKnown = areKnown;
    if (areKnown) void trimCache();
  }

  async function measureTiles() {
    await index.loadIndex();
    const cachedBytes = sumValues(listCachedKeys().map(getFileBytes));
    const totalBytes = sumValues(Array.from(index.getState().values()));
    return { retainedBytes: totalBytes - cachedBytes, cachedBytes };
  }

  return {
    retainTiles,
    releaseTiles,
    setAllOwnersKnown,
    isCached,
    listCachedKeys,
    trimCache,
    measureTiles: () => enqueue('eviction', measureTiles),
    clearCache: () => index.loadIndex().then(() => evictTiles(0)),
  };
}
