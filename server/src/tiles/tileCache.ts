import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import { LRUCache } from 'lru-cache';
import type { Requester } from '../http/requester';
import { createDiskCache, type DiskCache, type DiskCacheOptions } from './diskCache';
import { createSharedLoads } from './sharedLoads';
import type { TileSource } from './tileSource';

const DEFAULT_MAX_MEMORY_BYTES = 128 * 1024 * 1024;
/** The key and bookkeeping of an entry. Counting them bounds the number of empty tiles. */
const ENTRY_OVERHEAD_BYTES = 512;
/** The part of the memory for `cacheInMemory`, whose tiles must not evict the map's. */
const MEMORY_ONLY_FRACTION = 0.25;

const compress = promisify(gzip);

interface TileCacheOptions {
  maxMemoryBytes?: number;
  /** Without it, tiles are cached in memory only. */
  disk?: DiskCacheOptions;
}

/** Both functions return a source that renders each tile once and gzips all but images. */
export interface TileCache {
  cacheOnDisk: (name: string, source: TileSource) => TileSource;
  /** For sets of unbounded number, such as the shadow at each time. */
  cacheInMemory: (name: string, source: TileSource) => TileSource;
}

function needsCompression({ contentType, contentEncoding }: TileSource): boolean {
  return contentEncoding === undefined && !contentType.startsWith('image/');
}

/** Resolves to a tile as the cache stores it. */
export async function renderTile(
  source: TileSource,
  address: TileAddress,
  requester?: Requester,
): Promise<Uint8Array | null> {
  const tile = await source.getTile(address, requester);
  if (tile === null || tile.length === 0) return null;
  // zlib returns a view of a 16 kB buffer; the copy frees the rest.
  return needsCompression(source) ? new Uint8Array(await compress(tile)) : tile;
}

function createMemoryCache(maxBytes: number) {
  return new LRUCache<string, { tile: Uint8Array | null }>({
    maxSize: Math.ceil(maxBytes),
    sizeCalculation: ({ tile }) => ENTRY_OVERHEAD_BYTES + (tile?.buffer.byteLength ?? 0),
  });
}

export function createTileCache(options: TileCacheOptions = {}): TileCache {
  const { maxMemoryBytes = DEFAULT_MAX_MEMORY_BYTES } = options;
  const diskBackedEntries = createMemoryCache(maxMemoryBytes * (1 - MEMORY_ONLY_FRACTION));
  const memoryOnlyEntries = createMemoryCache(maxMemoryBytes * MEMORY_ONLY_FRACTION);
  const diskCache = options.disk && createDiskCache(options.disk);
  const shareLoad = createSharedLoads<Uint8Array | null>();

  function cacheSource(
    name: string,
    source: TileSource,
    entries: ReturnType<typeof createMemoryCache>,
    disk?: DiskCache,
  ): TileSource {
    async function loadTile(key: string, address: TileAddress, requester: Requester) {
      const storedTile = await disk?.readTile(key);
      const tile = storedTile ?? (await renderTile(source, address, requester));
      // The response does not wait for the disk.
      if (tile && !storedTile) void disk?.writeTile(key, tile);
      entries.set(key, { tile });
      return tile;
    }

    return {
      contentType: source.contentType,
      contentEncoding: needsCompression(source) ? 'gzip' : source.contentEncoding,
      async getTile(address, requester) {
        const key = `${name}/${formatTileAddress(address)}`;
        const entry = entries.get(key);
        if (entry) return entry.tile;
        return shareLoad(
          key,
          (sharedRequester) => loadTile(key, address, sharedRequester),
          requester,
        );
      },
    };
  }

  return {
    cacheOnDisk: (name, source) => cacheSource(name, source, diskBackedEntries, diskCache),
    cacheInMemory: (name, source) => cacheSource(name, source, memoryOnlyEntries),
  };
}
