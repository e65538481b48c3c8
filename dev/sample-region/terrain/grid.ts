import { clampToRange } from '@forcella/core/math/clampToRange';
import { getPlaneDistanceM, TERRAIN_RADIUS_M, type PlanePoint } from '../plane';

/** A square raster over the whole terrain, in rows from north to south. */
export interface SquareGrid {
  size: number;
  cellSizeM: number;
  values: Float32Array;
}

export function createGrid(
  size: number,
  getValue?: (point: PlanePoint, cell: number) => number,
): SquareGrid {
  const values = new Float32Array(size * size);
  const grid = { size, cellSizeM: (2 * TERRAIN_RADIUS_M) / size, values };
  if (getValue)
    values.forEach((_, cell) => (values[cell] = getValue(getCellCenter(grid, cell), cell)));
  return grid;
}

export function getCellCenter({ size, cellSizeM }: SquareGrid, cell: number): PlanePoint {
  return {
    x: ((cell % size) + 0.5) * cellSizeM - TERRAIN_RADIUS_M,
    y: TERRAIN_RADIUS_M - (Math.floor(cell / size) + 0.5) * cellSizeM,
  };
}

export function getCell({ size, cellSizeM }: SquareGrid, { x, y }: PlanePoint): number {
  const column = clampToRange(Math.floor((x + TERRAIN_RADIUS_M) / cellSizeM), 0, size - 1);
  const row = clampToRange(Math.floor((TERRAIN_RADIUS_M - y) / cellSizeM), 0, size - 1);
  return row * size + column;
}

export function listCellsWithin(grid: SquareGrid, center: PlanePoint, radiusM: number): number[] {
  const northWestCell = getCell(grid, { x: center.x - radiusM, y: center.y + radiusM });
  const southEastCell = getCell(grid, { x: center.x + radiusM, y: center.y - radiusM });
  const columnSpan = (southEastCell - northWestCell) % grid.size;
  const cells: number[] = [];
  for (let rowStart = northWestCell; rowStart <= southEastCell; rowStart += grid.size) {
    for (let cell = rowStart; cell <= rowStart + columnSpan; cell++) {
      if (getPlaneDistanceM(center, getCellCenter(grid, cell)) <= radiusM) cells.push(cell);
    }
  }
  return cells;
}

/** Interpolates bilinearly between cell centres. */
export function sampleGrid({ size, cellSizeM, values }: SquareGrid, { x, y }: PlanePoint): number {
  const maxPosition = size - 1.001;
  const column = clampToRange((x + TERRAIN_RADIUS_M) / cellSizeM - 0.5, 0, maxPosition);
  const row = clampToRange((TERRAIN_RADIUS_M - y) / cellSizeM - 0.5, 0, maxPosition);
  const cell = Math.floor(row) * size + Math.floor(column);
  const north = values[cell] + (values[cell + 1] - values[cell]) * (column % 1);
  const south =
    values[cell + size] + (values[cell + size + 1] - values[cell + size]) * (column % 1);
  return north + (south - north) * (row % 1);
}

/** Returns the rise per metre in the steepest direction, and that direction. */
export function getGradient(grid: SquareGrid, { x, y }: PlanePoint, radiusM = grid.cellSizeM) {
  const eastRise =
    sampleGrid(grid, { x: x + radiusM, y }) - sampleGrid(grid, { x: x - radiusM, y });
  const northRise =
    sampleGrid(grid, { x, y: y + radiusM }) - sampleGrid(grid, { x, y: y - radiusM });
  return {
    slope: Math.hypot(eastRise, northRise) / (2 * radiusM),
    uphillAngleRad: Math.atan2(northRise, eastRise),
  };
}

/** Applies a 3 × 3 binomial filter `passCount` times. The border cells stay. */
export function blurGrid(grid: SquareGrid, passCount: number): SquareGrid {
  const { size } = grid;
  let { values } = grid;
  for (let pass = 0; pass < 2 * passCount; pass++) {
    const stride = pass % 2 === 0 ? 1 : size;
    const source = values;
    values = source.slice();
    for (let row = 1; row < size - 1; row++) {
      for (let cell = row * size + 1; cell < (row + 1) * size - 1; cell++) {
        values[cell] = (source[cell - stride] + 2 * source[cell] + source[cell + stride]) / 4;
      }
    }
  }
  return { ...grid, values };
}
