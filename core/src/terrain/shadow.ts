import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { type Bounds, expandBounds } from '../geometry/bounds';
import { getTileRange, listTiles, type TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';
import { CELLS_PER_TILE, getCellSizeM } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { getSunPosition } from './sun';
import {
  getSurfaceHeightM,
  getSurfaceTile,
  MIN_BLOCK_LEVEL,
  type Surface,
  TILE_LEVEL,
} from './surface';

export const RAY_LENGTH_M = 10_000;
const RAY_STEP_M = 30;
export const RAY_STEP_COUNT = Math.floor(RAY_LENGTH_M / RAY_STEP_M);
/** Elbrus. Terrain of unknown height may block any ray that is lower than this. */
export const MAX_TERRAIN_HEIGHT_M = 5642;
/** Keeps a rounding error from skipping a sample that lies on the far edge of a block. */
const STEP_TOLERANCE = 1e-6;

export type Illumination = 'sunlit' | 'shadow' | 'unknown';

/** One 30 m step toward the sun, on the heights grid. Nearby points can share a ray. */
export interface SunRay {
  columnStep: number;
  rowStep: number;
  riseM: number;
  /** The step at which the previous trace hit terrain, or 0. The next trace tests it first. */
  lastHitStep: number;
}

export function createSunRay(coordinate: Coordinate, timestampMs: number): SunRay {
  const { azimuthDeg, elevationDeg } = getSunPosition(coordinate, timestampMs);
  const cellsPerStep = RAY_STEP_M / getCellSizeM(coordinate.lat, HEIGHT_TILE_ZOOM);
  return {
    columnStep: Math.sin(azimuthDeg * RADIANS_PER_DEGREE) * cellsPerStep,
    rowStep: -Math.cos(azimuthDeg * RADIANS_PER_DEGREE) * cellsPerStep,
    riseM: Math.tan(elevationDeg * RADIANS_PER_DEGREE) * RAY_STEP_M,
    lastHitStep: 0,
  };
}

/** Lists the height tiles whose terrain can cast a shadow into `bounds`. */
export function listShadowCastingTiles(bounds: Bounds): TileAddress[] {
  return listTiles(getTileRange(expandBounds(bounds, RAY_LENGTH_M * 1.05), HEIGHT_TILE_ZOOM));
}

/**
 * A point is in shadow if the sun is at or below the horizontal, or if a ray toward it, sampled
 * every 30 m, hits terrain within 10 km. The ray only rises, so once it is above a block's maximum
 * its other samples in that block are skipped. That changes the cost and never the result.
 */
export function getIllumination(
  surface: Surface,
  ray: SunRay,
  startColumn: number,
  startRow: number,
): Illumination {
  const { columnStep, rowStep, riseM, lastHitStep } = ray;
  if (riseM <= 0) return 'shadow';
  const startHeightM = getSurfaceHeightM(surface, startColumn, startRow);
  if (Number.isNaN(startHeightM)) return 'unknown';
  if (lastHitStep > 0) {
    const heightM = getSurfaceHeightM(
      surface,
      startColumn + lastHitStep * columnStep,
      startRow + lastHitStep * rowStep,
    );
    if (heightM > startHeightM + lastHitStep * riseM) return 'shadow';
    ray.lastHitStep = 0;
  }

  let illumination: Illumination = 'sunlit';
  let level = MIN_BLOCK_LEVEL;
  const stepsPerColumn = 1 / Math.abs(columnStep);
  const stepsPerRow = 1 / Math.abs(rowStep);
  for (let step = 1; step <= RAY_STEP_COUNT; step++) {
    const column = startColumn + step * columnStep;
    const row = startRow + step * rowStep;
    const rayHeightM = startHeightM + step * riseM;
    const tile = getSurfaceTile(surface, column, row);
    if (tile) {
      const x = column & (CELLS_PER_TILE - 1),
        y = row & (CELLS_PER_TILE - 1);
      while (
        level >= MIN_BLOCK_LEVEL &&
        tile.blockMaxima[level][((y >> level) << (TILE_LEVEL - level)) + (x >> level)] > rayHeightM
      )
        level--;
    } else {
      level = TILE_LEVEL;
      if (rayHeightM < MAX_TERRAIN_HEIGHT_M) illumination = 'unknown';
    }
    if (level >= MIN_BLOCK_LEVEL) {
      const x = column - ((column >> level) << level),
        y = row - ((row >> level) << level);
      const a = (columnStep < 0 ? x : (1 << level) - x) * stepsPerColumn;
      const b = (rowStep < 0 ? y : (1 << level) - y) * stepsPerRow;
      step += ((a < b ? a : b) - STEP_TOLERANCE) | 0;
    } else {
      const heightM = getSurfaceHeightM(surface, column, row);
      if (heightM > rayHeightM) {
        ray.lastHitStep = step;
        return 'shadow';
      }
      if (Number.isNaN(heightM) && rayHeightM < MAX_TERRAIN_HEIGHT_M) illumination = 'unknown';
    }
    if (level < TILE_LEVEL) level++;
  }
  return illumination;
}
