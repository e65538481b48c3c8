import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { expandBounds, getBounds } from '../geometry/bounds';
import { offsetCoordinate } from '../geometry/sphere';
import { getTileRange, listTiles, type TileAddress, type TileRange } from '../geometry/tiles';
import type { Bounds } from '../model/bounds';
import type { Coordinate } from '../model/track';
import { getCellSizeM } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { getSunPosition } from './sun';
import {
  findClearLevel,
  getKnownBlockMaxima,
  getSurfaceHeightM,
  getSurfaceTile,
  MIN_BLOCK_LEVEL,
  type TerrainSurface,
  TILE_LEVEL,
} from './surface';

const RAY_LENGTH_M = 10_000;
export const RAY_STEP_M = 30;
export const RAY_STEP_COUNT = Math.floor(RAY_LENGTH_M / RAY_STEP_M);
/** Covers the change of the map's scale with latitude, and rays that start just outside a tile. */
const CASTING_TOLERANCE_M = 500;
/** Elbrus. Terrain of unknown height may block any ray that is lower than this. */
export const MAX_TERRAIN_HEIGHT_M = 5642;
/** Keeps a rounding error from skipping a sample that lies just beyond a block. */
const STEP_TOLERANCE = 1e-3;

export type Illumination = 'sunlit' | 'shadow' | 'unknown';

/** One 30 m step toward the sun, on the heights grid. Nearby points can share a ray. */
export interface SunRay {
  columnStep: number;
  rowStep: number;
  riseM: number;
  /** The step at which the previous trace hit terrain, or 0. The next trace tests it first. */
  lastHitStep: number;
}

export function createRay(lat: number, azimuthDeg: number, elevationDeg: number): SunRay {
  const cellsPerStep = RAY_STEP_M / getCellSizeM(lat, HEIGHT_TILE_ZOOM);
  return {
    columnStep: Math.sin(azimuthDeg * RADIANS_PER_DEGREE) * cellsPerStep,
    rowStep: -Math.cos(azimuthDeg * RADIANS_PER_DEGREE) * cellsPerStep,
    riseM: Math.tan(elevationDeg * RADIANS_PER_DEGREE) * RAY_STEP_M,
    lastHitStep: 0,
  };
}

export function createSunRay(coordinate: Coordinate, timestampMs: number): SunRay {
  const { azimuthDeg, elevationDeg } = getSunPosition(coordinate, timestampMs);
  return createRay(coordinate.lat, azimuthDeg, elevationDeg);
}

/** Returns the height tiles whose terrain can cast a shadow into `bounds`. */
export function getShadowCastingRange(bounds: Bounds): TileRange {
  return getTileRange(expandBounds(bounds, RAY_LENGTH_M + CASTING_TOLERANCE_M), HEIGHT_TILE_ZOOM);
}

export function listShadowCastingTiles(bounds: Bounds): TileAddress[] {
  return listTiles(getShadowCastingRange(bounds));
}

/** Returns the height tiles whose terrain can cast a shadow into `bounds` at `timestampMs`. */
export function listSunwardTiles(bounds: Bounds, timestampMs: number): TileAddress[] {
  const [west, south, east, north] = bounds;
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon })));
  const rayEnds = corners.map((corner) => {
    const { azimuthDeg } = getSunPosition(corner, timestampMs);
    const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
    return offsetCoordinate(
      corner,
      Math.sin(azimuthRad) * RAY_LENGTH_M,
      Math.cos(azimuthRad) * RAY_LENGTH_M,
    );
  });
  const castingBounds = expandBounds(getBounds([...corners, ...rayEnds]), CASTING_TOLERANCE_M);
  return listTiles(getTileRange(castingBounds, HEIGHT_TILE_ZOOM));
}

/** Returns the fractional number of steps from `position` to its block's far edge, on one axis. */
function countStepsToEdge(position: number, stepSize: number, level: number): number {
  const offset = position - ((position >> level) << level);
  if (stepSize === 0) return Infinity;
  return (stepSize < 0 ? -offset : (1 << level) - offset) / stepSize;
}

/** Returns how many further steps of `ray` stay in the block of `level` at the position. */
export function countStepsInBlock(ray: SunRay, column: number, row: number, level: number): number {
  const columnSteps = countStepsToEdge(column, ray.columnStep, level);
  const rowSteps = countStepsToEdge(row, ray.rowStep, level);
  return ((columnSteps < rowSteps ? columnSteps : rowSteps) - STEP_TOLERANCE) | 0;
}

/**
 * The ray only rises, so once it is above a block's maximum, its other samples in that block are
 * skipped. Each skip is followed by a try with a block twice as wide.
 */
export function traceRay(
  surface: TerrainSurface,
  ray: SunRay,
  startColumn: number,
  startRow: number,
  startHeightM: number,
  stepCount = RAY_STEP_COUNT,
): Illumination {
  const { columnStep, rowStep, riseM } = ray;
  let illumination: Illumination = 'sunlit';
  let level = MIN_BLOCK_LEVEL;
  for (let step = 1; step <= stepCount; step++) {
    const column = startColumn + step * columnStep;
    const row = startRow + step * rowStep;
    const rayHeightM = startHeightM + step * riseM;
    const tile = getSurfaceTile(surface, column, row);
    if (!tile && rayHeightM < MAX_TERRAIN_HEIGHT_M) illumination = 'unknown';
    // Once the result is unknown, only known terrain can change it.
    const maxima =
      tile && illumination === 'unknown' ? getKnownBlockMaxima(tile) : tile?.blockMaxima;
    level = maxima ? findClearLevel(maxima, column, row, rayHeightM, level) : TILE_LEVEL;

    if (level >= MIN_BLOCK_LEVEL) {
      step += countStepsInBlock(ray, column, row, level);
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
  ray.lastHitStep = 0;
  return illumination;
}

/**
 * A point is in shadow if the sun is at or below the horizontal, or if a ray toward it, sampled
 * every 30 m, hits terrain within 10 km. It is unknown if only missing terrain could decide that.
 */
export function getIllumination(
  surface: TerrainSurface,
  ray: SunRay,
  column: number,
  row: number,
): Illumination {
  const { columnStep, rowStep, riseM, lastHitStep } = ray;
  if (riseM <= 0) return 'shadow';
  const heightM = getSurfaceHeightM(surface, column, row);
  if (Number.isNaN(heightM)) return 'unknown';
  const isHitAgain =
    lastHitStep > 0 &&
    getSurfaceHeightM(surface, column + lastHitStep * columnStep, row + lastHitStep * rowStep) >
      heightM + lastHitStep * riseM;
  return isHitAgain ? 'shadow' : traceRay(surface, ray, column, row, heightM);
}
