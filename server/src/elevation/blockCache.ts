import { LRUCache } from 'lru-cache';
import { copyCells, createCells, listBlocks } from './blocks';
import { readGeoTiffCells } from './geoTiffFile';
import type { CellRange, RasterFile } from './rasterGeometry';
import { RAW_RASTER_EXTENSION, readRawBlock } from './rawRasterFile';

const MAX_CACHE_BYTES = 48 * 2 ** 20;

export interface BlockCache {
  /** Returns a copy of the cells in `range`, which lies inside the file. */
  readCells: (file: RasterFile, range: CellRange) => Promise<Float32Array>;
}

/** Keeps the most recently used blocks of any number of files. No file stays open. */
export function createBlockCache(): BlockCache {
  const cache = new LRUCache<string, Float32Array, { file: RasterFile; block: CellRange }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (values) => values.byteLength,
    // A block that is evicted while it loads must still reach its readers.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValues, { context: { file, block } }) =>
      file.path.endsWith(RAW_RASTER_EXTENSION)
        ? readRawBlock(file, block)
        : readGeoTiffCells(file.path, block),
  });

  return {
    async readCells(file, range) {
      const values = createCells(range);
      for (const block of listBlocks(file, range)) {
        const key = `${block.join()}:${file.path}`;
        copyCells(await cache.forceFetch(key, { context: { file, block } }), block, values, range);
      }
      return values;
    },
  };
}
