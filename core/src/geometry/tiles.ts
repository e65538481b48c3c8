import { clampToRange } from '../math/clampToRange';
import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import { RADIANS_PER_DEGREE } from './angles';

/** A Web Mercator tile in the XYZ scheme. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles at zoom `z`. All limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export const MAX_MERCATOR_LAT = 85.0511287798;

/** Returns the fractional tile column of `lon`. */
export function convertLonToTileX(lon: number, zoom: number): number {
  return ((lon + 180) / 360) * 2 ** zoom;
}

/** Returns the fractional tile row of `lat`. */
export function convertLatToTileY(lat: number, zoom: number): number {
  const latRad = clampToRange(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return ((1 - Math.asinh(Math.tan(latRad)) / Math.PI) / 2) * 2 ** zoom;
}

export function convertTileXToLon(tileX: number, zoom: number): number {
  return (tileX / 2 ** zoom) * 360 - 180;
}

export function convertTileYToLat(tileY: number, zoom: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * tileY) / 2 ** zoom))) / RADIANS_PER_DEGREE;
}

export function getTileAddress({ lat, lon }: Coordinate, zoom: number): TileAddress {
  const maxIndex = 2 ** zoom - 1;
  return {
    z: zoom,
    x: clampToRange(Math.floor(convertLonToTileX(lon, zoom)), 0, maxIndex),
    y: clampToRange(Math.floor(convertLatToTileY(lat, zoom)), 0, maxIndex),
  };
}

export function getTileBounds({ z, x, y }: TileAddress): Bounds {
  return [
    convertTileXToLon(x, z),
    convertTileYToLat(y + 1, z),
    convertTileXToLon(x + 1, z),
    convertTileYToLat(y, z),
  ];
}

export function getTileRange([west, south, east, north]: Bounds, zoom: number): TileRange {
  const northWest = getTileAddress({ lat: north, lon: west }, zoom);
  const southEast = getTileAddress({ lat: south, lon: east }, zoom);
  return { z: zoom, minX: northWest.x, minY: northWest.y, maxX: southEast.x, maxY: southEast.y };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function listTiles({ z, minX, minY, maxX, maxY }: TileRange): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** Returns `z/x/y`, as used in URLs and cache keys. */
export function formatTileAddress({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}
