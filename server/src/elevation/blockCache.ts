import { LRUCache } from 'lru-cache';
import { readGeoTiffCells } from './geoTiffFile';
import { OVERVIEW_EXTENSION, readOverviewFile } from './overviewFile';
import type { CellRange, RasterFile } from './rasterGeometry';

const MAX_CACHE_BYTES = 96 * 2 ** 20;

export interface BlockCache {
  /** Returns a copy of the cells in `range`, which lies inside the file. */
  readCells: (file: RasterFile, range: CellRange) => Promise<Float32Array>;
}

function listBlocks(file: RasterFile, [left, top, right, bottom]: CellRange): CellRange[] {
  const { blockWidth, blockHeight, width, height } = file;
  const blocks: CellRange[] = [];
  for (let row = top - (top % blockHeight); row < bottom; row += blockHeight) {
    for (let column = left - (left % blockWidth); column < right; column += blockWidth) {
      blocks.push([
        column,
        row,
        Math.min(column + blockWidth, width),
        Math.min(row + blockHeight, height),
      ]);
    }
  }
  return blocks;
}

function getCellIndex([left, top, right]: CellRange, column: number, row: number): number {
  return (row - top) * (right - left) + column - left;
}

/** Keeps the most recently used decoded blocks of any number of files. No file stays open. */
export function createBlockCache(): BlockCache {
  const cache = new LRUCache<string, Float32Array, { path: string; block: CellRange }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (values) => values.byteLength,
    // A block that is evicted while it loads must still reach its readers.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValues, { context: { path, block } }) =>
      path.endsWith(OVERVIEW_EXTENSION) ? readOverviewFile(path) : readGeoTiffCells(path, block),
  });

  return {
    async readCells(file, range) {
      const { path } = file;
      const [left, top, right, bottom] = range;
      const values = new Float32Array((right - left) * (bottom - top));
      for (const block of listBlocks(file, range)) {
        const blockValues = await cache.forceFetch(`${block.join()}:${path}`, {
          context: { path, block },
        });
        const column = Math.max(left, block[0]);
        const columnCount = Math.min(right, block[2]) - column;
        for (let row = Math.max(top, block[1]); row < Math.min(bottom, block[3]); row++) {
          const start = getCellIndex(block, column, row);
          values.set(
            blockValues.subarray(start, start + columnCount),
            getCellIndex(range, column, row),
          );
        }
      }
      return values;
    },
  };
}
