import { clampToRange } from '@forcella/core/math/clampToRange';
import type { Bounds } from '@forcella/core/model/bounds';
import Flatbush from 'flatbush';
import type { BlockCache } from './blockCache';
import { type Kernel, LINEAR_KERNEL } from './kernels';
import {
  cropGeometry,
  getCellRange,
  getCombinedBounds,
  getRasterBounds,
  getRasterColumn,
  getRasterRow,
  listCellLats,
  listCellLons,
  type RasterFile,
  type RasterGeometry,
} from './rasterGeometry';
import { type Raster, resampleRaster } from './resample';

export type GeoRaster = Raster & RasterGeometry;

/** Many files read as one raster. Where they overlap, the finest known value wins. */
export interface Mosaic {
  /** Width of the finest cells. */
  cellWidthDeg: number;
  /** Reads the cells in `bounds` and those that interpolation needs around them. */
  readRaster: (bounds: Bounds) => Promise<GeoRaster | undefined>;
  /** Samples every pair of `lons` (west to east) and `lats` (north to south), row by row. */
  sampleGrid: (lons: number[], lats: number[], kernel: Kernel) => Promise<Float32Array>;
}

/** The widest kernel's radius, and one cell for joining files with different grids. */
const MARGIN_CELL_COUNT = 3;
/** Half a cell, with a tolerance for rounding. */
const EDGE_CELL_REACH = 0.501;

function padBounds([west, south, east, north]: Bounds, lonDeg: number, latDeg: number): Bounds {
  return [west - lonDeg, south - latDeg, east + lonDeg, north + latDeg];
}

function getMaxSpacing(positions: number[]): number {
  return Math.max(
    0,
    ...positions.slice(1).map((position, index) => Math.abs(position - positions[index])),
  );
}

/** Moves a position in the outer half of an edge cell to its centre, so files join without a gap. */
function snapToEdgeCell(position: number, cellCount: number): number {
  const edgePosition = clampToRange(position, 0, cellCount - 1);
  return Math.abs(position - edgePosition) <= EDGE_CELL_REACH ? edgePosition : position;
}

function fillUnknownCells(target: GeoRaster, source: GeoRaster): void {
  const range = getCellRange(
    target,
    padBounds(getRasterBounds(source), source.cellWidthDeg, source.cellHeightDeg),
    getRasterBounds(target),
  );
  const overlap = cropGeometry(target, range);
  const values = resampleRaster(
    source,
    listCellLons(overlap).map((lon) => snapToEdgeCell(getRasterColumn(source, lon), source.width)),
    listCellLats(overlap).map((lat) => snapToEdgeCell(getRasterRow(source, lat), source.height)),
    LINEAR_KERNEL,
  );
  const [left, top] = range;
  for (let row = 0; row < overlap.height; row++) {
    for (let column = 0; column < overlap.width; column++) {
      const index = (top + row) * target.width + left + column;
      if (Number.isNaN(target.values[index]))
        target.values[index] = values[row * overlap.width + column];
    }
  }
}

export function createMosaic(unsortedFiles: readonly RasterFile[], blockCache: BlockCache): Mosaic {
  const files = unsortedFiles.toSorted((first, second) => first.cellWidthDeg - second.cellWidthDeg);
  const spatialIndex = new Flatbush(files.length);
  let marginDeg = 0;
  for (const file of files) {
    spatialIndex.add(...getRasterBounds(file));
    marginDeg = Math.max(
      marginDeg,
      MARGIN_CELL_COUNT * Math.max(file.cellWidthDeg, file.cellHeightDeg),
    );
  }
  spatialIndex.finish();

  async function readFileRaster(file: RasterFile, bounds: Bounds): Promise<GeoRaster> {
    const range = getCellRange(file, bounds, getRasterBounds(file));
    return { ...cropGeometry(file, range), values: await blockCache.readCells(file, range) };
  }

  async function readRaster(innerBounds: Bounds): Promise<GeoRaster | undefined> {
    const bounds = padBounds(innerBounds, marginDeg, marginDeg);
    const matches = spatialIndex
      .search(...bounds)
      .sort((first, second) => first - second)
      .map((index) => files[index]);
    if (matches.length === 0) return undefined;
    const [finestFile] = matches;
    if (matches.length === 1) return readFileRaster(finestFile, bounds);

    const geometry = cropGeometry(
      finestFile,
      getCellRange(finestFile, bounds, getCombinedBounds(matches)),
    );
    const raster = {
      ...geometry,
      values: new Float32Array(geometry.width * geometry.height).fill(NaN),
    };
    for (const file of matches) fillUnknownCells(raster, await readFileRaster(file, bounds));
    return raster;
  }

  async function sampleGrid(lons: number[], lats: number[], kernel: Kernel): Promise<Float32Array> {
    const bounds: Bounds = [lons[0], lats[lats.length - 1], lons[lons.length - 1], lats[0]];
    const raster = await readRaster(
      padBounds(bounds, kernel.radius * getMaxSpacing(lons), kernel.radius * getMaxSpacing(lats)),
    );
    if (!raster) return new Float32Array(lons.length * lats.length).fill(NaN);
    const columns = lons.map((lon) => getRasterColumn(raster, lon));
    const rows = lats.map((lat) => getRasterRow(raster, lat));
    return resampleRaster(raster, columns, rows, kernel);
  }

  return { cellWidthDeg: files[0].cellWidthDeg, readRaster, sampleGrid };
}
