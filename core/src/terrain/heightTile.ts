import { TILE_SETS } from '../api/tileSets';
import type { TileAddress } from '../geometry/tiles';
import { clampToRange } from '../math/clampToRange';
import type { Coordinate } from '../model/track';
import { CELLS_PER_TILE, convertLatToRow, convertLonToColumn, getCellSizeM } from './grid';

export const HEIGHT_TILE_ZOOM = TILE_SETS.heights.maxZoom;
/** Samples lie on cell corners, so a tile is interpolated up to its edges without a neighbour. */
export const HEIGHT_TILE_WIDTH = CELLS_PER_TILE + 1;
/** The largest Int16, so a maximum over samples never hides an unknown one. */
export const UNKNOWN_HEIGHT = 32_767;

export const HEIGHT_TILE_BYTES = HEIGHT_TILE_WIDTH ** 2 * Int16Array.BYTES_PER_ELEMENT;
/** The east and south edges belong to the last cell. */
const MAX_CELL_POSITION = CELLS_PER_TILE - 1e-6;

/** Whole metres above sea level, row by row from the north-west. */
export type HeightTile = Int16Array;

/** The terrain at one position. */
export interface Ground {
  heightM: number;
  /** Rise per metre in the steepest direction. */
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

/** Like `sampleHeightTile`, with the gradient of the coordinate's cell. */
export function sampleGround(
  tile: HeightTile,
  address: TileAddress,
  { lat, lon }: Coordinate,
): Ground | undefined {
  const column = getTileColumn(address, lon);
  const row = getTileRow(address, lat);
  const heightM = interpolateHeightM(tile, column, row);
  if (Number.isNaN(heightM)) return undefined;
  const index = (row | 0) * HEIGHT_TILE_WIDTH + (column | 0);
  const southEastRiseM = tile[index + HEIGHT_TILE_WIDTH + 1] - tile[index];
  const southWestRiseM = tile[index + HEIGHT_TILE_WIDTH] - tile[index + 1];
  const diagonalM = Math.SQRT2 * getCellSizeM(lat, address.z);
  return { heightM, gradient: Math.hypot(southEastRiseM, southWestRiseM) / diagonalM };
}
