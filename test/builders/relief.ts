import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import {
  convertColumnToLon,
  convertRowToLat,
  getCornerWindow,
  type Grid,
  type GridWindow,
} from '@forcella/core/terrain/grid';
import { createHeightTile, type HeightTile } from '@forcella/core/terrain/heightTile';
import { listShadowCastingTiles } from '@forcella/core/terrain/shadow';
import {
  createSurface,
  createSurfaceTile,
  type TerrainSurface,
} from '@forcella/core/terrain/surface';
import { ORIGIN } from './track';

/** The elevation at an offset from `ORIGIN`. NaN is unknown. */
export type Relief = (eastM: number, northM: number) => number;

const METERS_PER_LON_DEGREE = METERS_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

/** Ridges and valleys from about 600 m to 2,600 m. */
export const MOUNTAINS: Relief = (eastM, northM) =>
  1600 +
  600 * Math.sin(eastM / 1900 + Math.cos(northM / 2700)) +
  300 * Math.sin(northM / 830 + eastM / 1700) +
  80 * Math.sin(eastM / 210) * Math.cos(northM / 260);

/** A valley that runs north to south through `ORIGIN`, with a flat floor between 1,000 m walls. */
export const VALLEY: Relief = (eastM) => 600 + Math.min(1000, Math.max(0, Math.abs(eastM) - 700));

export function sampleRelief(relief: Relief, lons: number[], lats: number[]): Float32Array {
  const values = new Float32Array(lons.length * lats.length);
  lats.forEach((lat, row) => {
    lons.forEach((lon, column) => {
      const eastM = (lon - ORIGIN.lon) * METERS_PER_LON_DEGREE;
      values[row * lons.length + column] = relief(eastM, (lat - ORIGIN.lat) * METERS_PER_DEGREE);
    });
  });
  return values;
}

export function createReliefGrid(relief: Relief, window: GridWindow): Grid {
  const { zoom, left, top, width, height } = window;
  const lons = Array.from({ length: width }, (_, index) => convertColumnToLon(left + index, zoom));
  const lats = Array.from({ length: height }, (_, index) => convertRowToLat(top + index, zoom));
  return { ...window, values: sampleRelief(relief, lons, lats) };
}

export function createReliefTile(relief: Relief, address: TileAddress): HeightTile {
  return createHeightTile(createReliefGrid(relief, getCornerWindow(address, address.z)).values);
}

/** Creates all terrain that can shade `bounds`, by default 2 km around `ORIGIN`. */
export function createReliefSurface(
  relief: Relief,
  bounds: Bounds = expandBounds(getBounds([ORIGIN]), 2000),
): TerrainSurface {
  return createSurface(
    listShadowCastingTiles(bounds).map((address) =>
      createSurfaceTile(address, createReliefTile(relief, address)),
    ),
  );
}
