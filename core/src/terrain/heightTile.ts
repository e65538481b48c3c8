import { TILE_SETS } from '../api/tileSets';
import { METERS_PER_DEGREE } from '../geometry/sphere';
import type { TileAddress } from '../geometry/tiles';
import { clampToRange } from '../math/clampToRange';
import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import { CELLS_PER_TILE, convertLatToRow, convertLonToColumn } from './grid';

export const HEIGHT_TILE_ZOOM = TILE_SETS.heights.maxZoom;
/** Samples lie on cell corners, so a tile is interpolated up to its edges without a neighbour. */
export const HEIGHT_TILE_WIDTH = CELLS_PER_TILE + 1;
/** The largest Int16, so a maximum over samples never hides an unknown one. */
export const UNKNOWN_HEIGHT = 32_767;

export const HEIGHT_TILE_BYTES = HEIGHT_TILE_WIDTH ** 2 * Int16Array.BYTES_PER_ELEMENT;
/** The east and south edges belong to the last cell. */
const MAX_CELL_POSITION = CELLS_PER_TILE - 1e-6;
/** About 100 m, which reaches past the rounded crest that the model gives a ridge. */
const GRADIENT_SPAN_CELLS = 4;

/** Whole metres above sea level, row by row from the north-west. */
export type HeightTile = Int16Array;

/** The terrain at one position. */
export interface Ground {
  heightM: number;
  /** Fall per metre in the steepest direction. On a ridge, it is that of the flanks. */
  gradient: number;
}

/** Rounds elevations to a tile. NaN becomes `UNKNOWN_HEIGHT`. */
export function createHeightTile(elevationsM: Float32Array): HeightTile {
  const tile = new Int16Array(elevationsM.length);
  for (let index = 0; index < tile.length; index++) {
    const elevationM = elevationsM[index];
    // `Math.round` gives the same result, at several times the cost.
    tile[index] = Number.isNaN(elevationM) ? UNKNOWN_HEIGHT : Math.floor(elevationM + 0.5);
  }
  return tile;
}

/** The format is little-endian, the byte order of every supported phone and server. */
export function encodeHeightTile(tile: HeightTile): Uint8Array {
  return new Uint8Array(tile.buffer, tile.byteOffset, tile.byteLength);
}

export function decodeHeightTile(bytes: Uint8Array): HeightTile {
  if (bytes.length !== HEIGHT_TILE_BYTES) {
    throw new RangeError(`bytes must have length ${HEIGHT_TILE_BYTES}, received ${bytes.length}`);
  }
  // The copy starts at an even byte offset, which an Int16Array requires.
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/** Interpolates bilinearly at a position in [0, 256) inside `tile`. Returns NaN where unknown. */
export function interpolateHeightM(tile: HeightTile, column: number, row: number): number {
  const westColumn = column | 0;
  const northRow = row | 0;
  const index = northRow * HEIGHT_TILE_WIDTH + westColumn;
  const northWest = tile[index];
  const northEast = tile[index + 1];
  const southWest = tile[index + HEIGHT_TILE_WIDTH];
  const southEast = tile[index + HEIGHT_TILE_WIDTH + 1];
  if (northWest === UNKNOWN_HEIGHT || northEast === UNKNOWN_HEIGHT) return NaN;
  if (southWest === UNKNOWN_HEIGHT || southEast === UNKNOWN_HEIGHT) return NaN;
  const north = northWest + (northEast - northWest) * (column - westColumn);
  const south = southWest + (southEast - southWest) * (column - westColumn);
  return north + (south - north) * (row - northRow);
}

function getTileColumn({ z, x }: TileAddress, lon: number): number {
  return clampToRange(convertLonToColumn(lon, z) - x * CELLS_PER_TILE, 0, MAX_CELL_POSITION);
}

function getTileRow({ z, y }: TileAddress, lat: number): number {
  return clampToRange(convertLatToRow(lat, z) - y * CELLS_PER_TILE, 0, MAX_CELL_POSITION);
}

/** Returns the elevation at a coordinate inside the tile at `address`. */
export function sampleHeightTile(
  tile: HeightTile,
  address: TileAddress,
  { lat, lon }: Coordinate,
): number | undefined {
  const heightM = interpolateHeightM(tile, getTileColumn(address, lon), getTileRow(address, lat));
  return Number.isNaN(heightM) ? undefined : heightM;
}

/** Returns the larger fall from the sample at `index` to either side, along the axis of `stride`. */
function getFallM(tile: HeightTile, index: number, position: number, stride: number): number {
  const cellsBefore = position < GRADIENT_SPAN_CELLS ? position : GRADIENT_SPAN_CELLS;
  const cellsLeft = CELLS_PER_TILE - position;
  const cellsAfter = cellsLeft < GRADIENT_SPAN_CELLS ? cellsLeft : GRADIENT_SPAN_CELLS;
  const heightM = tile[index];
  return (
    heightM -
    Math.min(heightM, tile[index - stride * cellsBefore], tile[index + stride * cellsAfter])
  );
}

/**
 * Returns the ground at a coordinate inside a tile's `bounds`. Rows are taken as linear in the
 * latitude, which is faster than the projection and within 2 m of it.
 */
export function sampleGround(
  tile: HeightTile,
  bounds: Bounds,
  { lat, lon }: Coordinate,
): Ground | undefined {
  const cellWidthDeg = (bounds[2] - bounds[0]) / CELLS_PER_TILE;
  const cellHeightDeg = (bounds[3] - bounds[1]) / CELLS_PER_TILE;
  const column = clampToRange((lon - bounds[0]) / cellWidthDeg, 0, MAX_CELL_POSITION);
  const row = clampToRange((bounds[3] - lat) / cellHeightDeg, 0, MAX_CELL_POSITION);
  const heightM = interpolateHeightM(tile, column, row);
  if (Number.isNaN(heightM)) return undefined;
  const index = (row | 0) * HEIGHT_TILE_WIDTH + (column | 0);
  const fallM = Math.hypot(
    getFallM(tile, index, column | 0, 1),
    getFallM(tile, index, row | 0, HEIGHT_TILE_WIDTH),
  );
  return { heightM, gradient: fallM / (GRADIENT_SPAN_CELLS * cellHeightDeg * METERS_PER_DEGREE) };
}
