import type { TileAddress } from '../geometry/tiles';
import { CELLS_PER_TILE } from './grid';
import {
  HEIGHT_TILE_WIDTH,
  type HeightTile,
  interpolateHeightM,
  UNKNOWN_HEIGHT,
} from './heightTile';

/** A block of level n is 2^n cells wide. */
export const MIN_BLOCK_LEVEL = 2;
export const TILE_LEVEL = 8;
const CELL_MASK = CELLS_PER_TILE - 1;

export interface SurfaceTile {
  address: TileAddress;
  heights: HeightTile;
  /** For each block level, the highest sample in or on the edge of each block, row by row. */
  blockMaxima: Int16Array[];
  /** The cache of `getKnownBlockMaxima`. */
  knownBlockMaxima: Int16Array[] | null;
}

/** Height tiles joined into one terrain. Positions are columns and rows of the heights grid. */
export interface TerrainSurface {
  minTileX: number;
  minTileY: number;
  /** Sparse rows of tiles, from `minTileY` and `minTileX`. */
  tileRows: ((SurfaceTile | undefined)[] | undefined)[];
}

/** Returns the maxima of squares of `span` samples whose corners are `stride` samples apart. */
function computeMaxima(values: Int16Array, width: number, stride: number, span: number) {
  const blockCount = Math.floor(width / stride);
  const maxima = new Int16Array(blockCount * blockCount);
  for (let blockRow = 0; blockRow < blockCount; blockRow++) {
    for (let blockColumn = 0; blockColumn < blockCount; blockColumn++) {
      let rowStart = (blockRow * width + blockColumn) * stride;
      let maximum = values[rowStart];
      for (let row = 0; row < span; row++, rowStart += width) {
        for (let index = rowStart, rowEnd = rowStart + span; index < rowEnd; index++) {
          const value = values[index];
          if (value > maximum) maximum = value;
        }
      }
      maxima[blockRow * blockCount + blockColumn] = maximum;
    }
  }
  return maxima;
}

export function createSurfaceTile(address: TileAddress, heights: HeightTile): SurfaceTile {
  const blockWidth = 1 << MIN_BLOCK_LEVEL;
  const blockMaxima: Int16Array[] = [];
  blockMaxima[MIN_BLOCK_LEVEL] = computeMaxima(
    heights,
    HEIGHT_TILE_WIDTH,
    blockWidth,
    blockWidth + 1,
  );
  for (let level = MIN_BLOCK_LEVEL; level < TILE_LEVEL; level++) {
    blockMaxima[level + 1] = computeMaxima(blockMaxima[level], CELLS_PER_TILE >> level, 2, 2);
  }
  return { address, heights, blockMaxima, knownBlockMaxima: null };
}

/** Returns block maxima that leave out unknown heights, which `blockMaxima` counts as highest. */
export function getKnownBlockMaxima(tile: SurfaceTile): Int16Array[] {
  if (!hasUnknownHeights(tile)) return tile.blockMaxima;
  tile.knownBlockMaxima ??= createSurfaceTile(
    tile.address,
    tile.heights.map((heightM) => (heightM === UNKNOWN_HEIGHT ? -UNKNOWN_HEIGHT : heightM)),
  ).blockMaxima;
  return tile.knownBlockMaxima;
}

function hasUnknownHeights({ blockMaxima }: SurfaceTile): boolean {
  return blockMaxima[TILE_LEVEL][0] === UNKNOWN_HEIGHT;
}

export function createSurface(tiles: readonly SurfaceTile[]): TerrainSurface {
  const minTileX = Math.min(...tiles.map(({ address }) => address.x));
  const minTileY = Math.min(...tiles.map(({ address }) => address.y));
  const tileRows: TerrainSurface['tileRows'] = [];
  for (const tile of tiles) {
    const tileRow = (tileRows[tile.address.y - minTileY] ??= []);
    tileRow[tile.address.x - minTileX] = tile;
  }
  return { minTileX, minTileY, tileRows };
}

export function getSurfaceTile(
  surface: TerrainSurface,
  column: number,
  row: number,
): SurfaceTile | undefined {
  const tileX = (column >> TILE_LEVEL) - surface.minTileX;
  const tileY = (row >> TILE_LEVEL) - surface.minTileY;
  // A negative index is a slow lookup by name.
  return tileX >= 0 && tileY >= 0 ? surface.tileRows[tileY]?.[tileX] : undefined;
}

/** Returns NaN where the height is unknown. */
export function getSurfaceHeightM(surface: TerrainSurface, column: number, row: number): number {
  const tile = getSurfaceTile(surface, column, row);
  if (!tile) return NaN;
  const { x, y } = tile.address;
  return interpolateHeightM(tile.heights, column - x * CELLS_PER_TILE, row - y * CELLS_PER_TILE);
}

/**
 * Fills `heightsM` as `getSurfaceHeightM` would, at positions that are whole, non-negative strides
 * apart. In a tile without unknown heights, they share their weights and need no checks.
 */
export function readSurfaceHeights(
  surface: TerrainSurface,
  firstColumn: number,
  firstRow: number,
  columnStride: number,
  rowStride: number,
  heightsM: Float64Array,
): void {
  const eastWeight = firstColumn - Math.floor(firstColumn);
  const southWeight = firstRow - Math.floor(firstRow);
  const tileWidth = HEIGHT_TILE_WIDTH;
  const offsetStride = (rowStride * tileWidth + columnStride) | 0;
  for (let index = 0; index < heightsM.length;) {
    const column = firstColumn + index * columnStride;
    const row = firstRow + index * rowStride;
    const countInTile = Math.min(
      (CELLS_PER_TILE - (column & CELL_MASK)) / columnStride,
      (CELLS_PER_TILE - (row & CELL_MASK)) / rowStride,
    );
    const endIndex = Math.min(heightsM.length, index + Math.ceil(countInTile)) | 0;
    const tile = getSurfaceTile(surface, column, row);
    if (!tile) {
      while (index < endIndex) heightsM[index++] = NaN;
      continue;
    }
    if (hasUnknownHeights(tile)) {
      heightsM[index++] = getSurfaceHeightM(surface, column, row);
      continue;
    }
    const { heights } = tile;
    let offset = (row & CELL_MASK) * tileWidth + (column & CELL_MASK);
    for (; index < endIndex; index++, offset += offsetStride) {
      const northWest = heights[offset];
      const southWest = heights[offset + tileWidth];
      const north = northWest + (heights[offset + 1] - northWest) * eastWeight;
      const south = southWest + (heights[offset + tileWidth + 1] - southWest) * eastWeight;
      heightsM[index] = north + (south - north) * southWeight;
    }
  }
}

/**
 * Returns the highest level up to `maxLevel` whose block at the position has no terrain above
 * `heightM`. The result is below `MIN_BLOCK_LEVEL` if there is none.
 */
export function findClearLevel(
  blockMaxima: Int16Array[],
  column: number,
  row: number,
  heightM: number,
  maxLevel: number,
): number {
  const cellColumn = column & CELL_MASK;
  const cellRow = row & CELL_MASK;
  let level = maxLevel;
  for (; level >= MIN_BLOCK_LEVEL; level--) {
    const index = ((cellRow >> level) << (TILE_LEVEL - level)) + (cellColumn >> level);
    if (blockMaxima[level][index] <= heightM) break;
  }
  return level;
}
