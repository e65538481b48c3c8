import type { Bounds } from '@forcella/core/model/bounds';

/** A north-up rectangle of cells in geographic coordinates. */
export interface RasterGeometry {
  /** The outer edge of the first column. */
  west: number;
  /** The outer edge of the first row. */
  north: number;
  cellWidthDeg: number;
  cellHeightDeg: number;
  width: number;
  height: number;
}

export interface RasterFile extends RasterGeometry {
  path: string;
  /** The unit of reading and caching: one or more of the file's own tiles or strips. */
  blockWidth: number;
  blockHeight: number;
}

/** A rectangle of a raster's cells. `right` and `bottom` are exclusive. */
export type CellRange = [left: number, top: number, right: number, bottom: number];

export function getRasterBounds(geometry: RasterGeometry): Bounds {
  const { west, north, cellWidthDeg, cellHeightDeg, width, height } = geometry;
  return [west, north - height * cellHeightDeg, west + width * cellWidthDeg, north];
}

export function getCombinedBounds(geometries: readonly RasterGeometry[]): Bounds {
  return geometries
    .map(getRasterBounds)
    .reduce((first, second) => [
      Math.min(first[0], second[0]),
      Math.min(first[1], second[1]),
      Math.max(first[2], second[2]),
      Math.max(first[3], second[3]),
    ]);
}

/** Returns the fractional column of `lon`. Cell centres are integers. */
export function getRasterColumn({ west, cellWidthDeg }: RasterGeometry, lon: number): number {
  return (lon - west) / cellWidthDeg - 0.5;
}

/** Returns the fractional row of `lat`. Cell centres are integers. */
export function getRasterRow({ north, cellHeightDeg }: RasterGeometry, lat: number): number {
  return (north - lat) / cellHeightDeg - 0.5;
}

export function listCellLons({ west, cellWidthDeg, width }: RasterGeometry): number[] {
  return Array.from({ length: width }, (_, column) => west + (column + 0.5) * cellWidthDeg);
}

export function listCellLats({ north, cellHeightDeg, height }: RasterGeometry): number[] {
  return Array.from({ length: height }, (_, row) => north - (row + 0.5) * cellHeightDeg);
}

/** Returns the cells, also beyond the raster's own, whose centres are in `bounds` and `limits`. */
export function getCellRange(geometry: RasterGeometry, bounds: Bounds, limits: Bounds): CellRange {
  const left = Math.ceil(getRasterColumn(geometry, Math.max(bounds[0], limits[0])));
  const bottom = Math.floor(getRasterRow(geometry, Math.max(bounds[1], limits[1]))) + 1;
  const right = Math.floor(getRasterColumn(geometry, Math.min(bounds[2], limits[2]))) + 1;
  const top = Math.ceil(getRasterRow(geometry, Math.min(bounds[3], limits[3])));
  return [left, top, Math.max(left, right), Math.max(top, bottom)];
}

export function cropGeometry(
  { west, north, cellWidthDeg, cellHeightDeg }: RasterGeometry,
  [left, top, right, bottom]: CellRange,
): RasterGeometry {
  return {
    west: west + left * cellWidthDeg,
    north: north - top * cellHeightDeg,
    cellWidthDeg,
    cellHeightDeg,
    width: right - left,
    height: bottom - top,
  };
}
