import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { EARTH_RADIUS_M } from '../geometry/sphere';
import {
  convertLatToTileY,
  convertLonToTileX,
  convertTileXToLon,
  convertTileYToLat,
  type TileAddress,
} from '../geometry/tiles';

/** The grid at a zoom has this many square Web Mercator cells along each tile of that zoom. */
export const CELLS_PER_TILE = 256;

/** A rectangle of samples, one cell apart, on the grid of `zoom`. */
export interface GridWindow {
  zoom: number;
  /** Column of the first sample. An integer is a cell's edge, and a half is its centre. */
  left: number;
  /** Row of the first sample. */
  top: number;
  width: number;
  height: number;
}

export interface Grid extends GridWindow {
  /** Row by row from the north-west. NaN is unknown. */
  values: Float32Array;
}

export function convertLonToColumn(lon: number, zoom: number): number {
  return convertLonToTileX(lon, zoom) * CELLS_PER_TILE;
}

export function convertLatToRow(lat: number, zoom: number): number {
  return convertLatToTileY(lat, zoom) * CELLS_PER_TILE;
}

export function convertColumnToLon(column: number, zoom: number): number {
  return convertTileXToLon(column / CELLS_PER_TILE, zoom);
}

export function convertRowToLat(row: number, zoom: number): number {
  return convertTileYToLat(row / CELLS_PER_TILE, zoom);
}

/** Returns a cell's side on the ground. Web Mercator is conformal, so both sides are equal. */
export function getCellSizeM(lat: number, zoom: number): number {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (CELLS_PER_TILE * 2 ** zoom);
}

/** Returns the cell corners of a tile on the grid of `zoom`. Neighbours share their edge samples. */
export function getCornerWindow({ z, x, y }: TileAddress, zoom: number): GridWindow {
  const size = CELLS_PER_TILE * 2 ** (zoom - z);
  return { zoom, left: x * size, top: y * size, width: size + 1, height: size + 1 };
}

/** Returns the pixel centres of a tile image. `sizePx` is a power of two. */
export function getPixelWindow({ z, x, y }: TileAddress, sizePx: number): GridWindow {
  const zoom = z + Math.log2(sizePx / CELLS_PER_TILE);
  return { zoom, left: x * sizePx + 0.5, top: y * sizePx + 0.5, width: sizePx, height: sizePx };
}

/** Adds `sampleCount` samples on every side. A negative count removes them. */
export function expandWindow(window: GridWindow, sampleCount: number): GridWindow {
  return {
    zoom: window.zoom,
    left: window.left - sampleCount,
    top: window.top - sampleCount,
    width: window.width + 2 * sampleCount,
    height: window.height + 2 * sampleCount,
  };
}
