import { convertLatToTileY, convertLonToTileX } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';

/** The width of the Web Mercator plane, EPSG:3857, in its own metres. */
export const WORLD_SIZE = 40_075_016.68557849;

export function projectCoordinate({ lat, lon }: Coordinate): [x: number, y: number] {
  return [
    (convertLonToTileX(lon, 0) - 0.5) * WORLD_SIZE,
    (0.5 - convertLatToTileY(lat, 0)) * WORLD_SIZE,
  ];
}

export function projectBounds([west, south, east, north]: Bounds): Bounds {
  return [
    ...projectCoordinate({ lat: south, lon: west }),
    ...projectCoordinate({ lat: north, lon: east }),
  ];
}
