import type { CellRange, RasterFile } from './rasterGeometry';

/** Lists the blocks of `file` that overlap a range. */
export function listBlocks(file: RasterFile, [left, top, right, bottom]: CellRange): CellRange[] {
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

/** Copies the cells that lie in both ranges. */
export function copyCells(
  source: Float32Array,
  sourceRange: CellRange,
  target: Float32Array,
  targetRange: CellRange,
): void {
  const left = Math.max(sourceRange[0], targetRange[0]);
  const columnCount = Math.min(sourceRange[2], targetRange[2]) - left;
  const bottom = Math.min(sourceRange[3], targetRange[3]);
  for (let row = Math.max(sourceRange[1], targetRange[1]); row < bottom; row++) {
    const start = getCellIndex(sourceRange, left, row);
    target.set(source.subarray(start, start + columnCount), getCellIndex(targetRange, left, row));
  }
}

export function createCells([left, top, right, bottom]: CellRange): Float32Array {
  return new Float32Array((right - left) * (bottom - top));
}
