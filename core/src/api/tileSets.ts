import type { TileAddress } from '../geometry/tiles';

export interface TileSet {
  /** Path on the server, with `{z}`, `{x}` and `{y}` placeholders. */
  path: string;
  minZoom: number;
  /** The highest zoom that the server has. The map overzooms beyond it. */
  maxZoom: number;
}

export const RASTER_TILE_SIZE_PX = 512;

export const TILE_SETS = {
  base: { path: '/tiles/base/{z}/{x}/{y}', minZoom: 0, maxZoom: 14 },
  contours: { path: '/tiles/contours/{z}/{x}/{y}', minZoom: 10, maxZoom: 14 },
  /** Terrarium-encoded images for hillshade and 3D terrain. */
  elevation: { path: '/tiles/elevation/{z}/{x}/{y}', minZoom: 0, maxZoom: 12 },
  /** Raw Int16 grids for computations on the device. */
  heights: { path: '/tiles/heights/{z}/{x}/{y}', minZoom: 12, maxZoom: 12 },
  junctions: { path: '/tiles/junctions/{z}/{x}/{y}', minZoom: 14, maxZoom: 14 },
  /** JSON arrays of `PlaceRecord`, for the place card and for the search with no connection. */
  places: { path: '/tiles/places/{z}/{x}/{y}', minZoom: 12, maxZoom: 12 },
  slope: { path: '/terrain/{z}/{x}/{y}?layer=slope', minZoom: 9, maxZoom: 13 },
} as const satisfies Record<string, TileSet>;

export function getShadowTileSet(timestampMs: number): TileSet {
  const time = new Date(timestampMs).toISOString();
  return { path: `/terrain/{z}/{x}/{y}?layer=shadow&time=${time}`, minZoom: 9, maxZoom: 12 };
}

export function getTilePath({ path }: Pick<TileSet, 'path'>, { z, x, y }: TileAddress): string {
  return path.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}
