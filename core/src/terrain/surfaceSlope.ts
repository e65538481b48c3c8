import type { Coordinate } from '../model/track';
import { convertLatToRow, convertLonToColumn } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { computeSlopes } from './slope';
import { getSurfaceHeightM, type TerrainSurface } from './surface';

const KERNEL_WIDTH = 3;

/** Returns the slope of the terrain at a coordinate, or NaN where a height around it is unknown. */
export function getSurfaceSlopeDeg(surface: TerrainSurface, { lat, lon }: Coordinate): number {
  const zoom = HEIGHT_TILE_ZOOM;
  const left = convertLonToColumn(lon, zoom) - 1;
  const top = convertLatToRow(lat, zoom) - 1;
  const values = new Float32Array(KERNEL_WIDTH * KERNEL_WIDTH);
  for (let row = 0; row < KERNEL_WIDTH; row++) {
    for (let column = 0; column < KERNEL_WIDTH; column++) {
      values[row * KERNEL_WIDTH + column] = getSurfaceHeightM(surface, left + column, top + row);
    }
  }
  const elevations = { zoom, left, top, width: KERNEL_WIDTH, height: KERNEL_WIDTH, values };
  return computeSlopes(elevations).values[0];
}
