import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { formatTileAddress, type TileAddress } from '@forcella/core/geometry/tiles';
import { LRUCache } from 'lru-cache';
import { getTileFilePath, readTileFile, writeTileFile } from './tileFiles';
import type { TileSource } from './tileSource';

const DEFAULT_MAX_MEMORY_BYTES = 128 * 1024 * 1024;
/** The key and bookkeeping of an entry. Counting them bounds the number of empty tiles. */
const ENTRY_OVERHEAD_BYTES = 512;

const compress = promisify(gzip);

interface TileCacheOptions {
  maxMemoryBytes?: number;
  /** Without it, tiles are cached in memory only. */
  disk?: {
    /** Tiles are stored in it as `tiles/<name>/<z>/<x>/<y>`. */
    importDirectory: string;
    onWriteFailed: (error: unknown) => void;
  };
}

/** Both functions return a source that renders each tile once and gzips all but images. */
export interface TileCache {
  cacheOnDisk: (name: string, source: TileSource) => TileSource;
  /** For sets of unbounded number, such as the shadow at each time. */
  cacheInMemory: (name: string, source: TileSource) => TileSource;
}

type TileLoader = (key: string) => Promise<Uint8Array | null>;

function needsCompression({ contentType, contentEncoding }: TileSource): boolean {
  return contentEncoding === undefined && !contentType.startsWith('image/');
}

async function renderTile(source: TileSource, address: TileAddress): Promise<Uint8Array | null> {
  const tile = await source.getTile(address);
  if (tile === null || tile.length === 0) return null;
  // zlib returns a view of a 16 kB buffer; the copy keeps the cache's byte count true.
  return needsCompression(source) ? new Uint8Array(await compress(tile)) : tile;
}

function addDiskCache(load: TileLoader, disk: TileCacheOptions['disk']): TileLoader {
  if (!disk) return load;
  return async (key) => {
    const path = getTileFilePath(disk.importDirectory, key);
    const storedTile = await readTileFile(path);
    if (storedTile) return storedTile;
    const tile = await load(key);
    // The response does not wait for the disk.
    if (tile) writeTileFile(path, tile).catch(disk.onWriteFailed);
    return tile;
  };
}

export function createTileCache(options: TileCacheOptions = {}): TileCache {
  // `fetch` shares one load among concurrent requests and does not cache a failure.
  const entries = new LRUCache<string, { tile: Uint8Array | null }, TileLoader>({
    maxSize: options.maxMemoryBytes ?? DEFAULT_MAX_MEMORY_BYTES,
    sizeCalculation: ({ tile }) => ENTRY_OVERHEAD_BYTES + (tile?.length ?? 0),
    fetchMethod: async (key, _staleEntry, { context: load }) => ({ tile: await load(key) }),
    // A load that is evicted before it ends must still answer its requests.
    ignoreFetchAbort: true,
  });

  function cacheSource(
    name: string,
    source: TileSource,
    disk?: TileCacheOptions['disk'],
  ): TileSource {
    return {
      contentType: source.contentType,
      contentEncoding: needsCompression(source) ? 'gzip' : source.contentEncoding,
      async getTile(address) {
        const context = addDiskCache(() => renderTile(source, address), disk);
        const entry = await entries.forceFetch(`${name}/${formatTileAddress(address)}`, {
          context,
        });
        return entry.tile;
      },
    };
  }

  return {
    cacheOnDisk: (name, source) => cacheSource(name, source, options.disk),
    cacheInMemory: (name, source) => cacheSource(name, source),
  };
}
