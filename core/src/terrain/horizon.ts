// A horizon holds, for one direction, the lowest sun that reaches each sample of a window. It does
// not depend on the date, so it is computed once.
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { convertRowToLat, type Grid, type GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import {
  countStepsInBlock,
  createRay,
  getIllumination,
  RAY_STEP_COUNT,
  RAY_STEP_M,
  type SunRay,
} from './shadow';
import { traceShadowMap } from './shadowMap';
import {
  findClearLevel,
  getSurfaceHeightM,
  getSurfaceTile,
  MIN_BLOCK_LEVEL,
  type TerrainSurface,
  TILE_LEVEL,
} from './surface';

/** Directions are numbered clockwise from north. */
const DIRECTION_COUNT = 48;
const DEGREES_PER_DIRECTION = 360 / DIRECTION_COUNT;
const MAX_SUN_DECLINATION_RAD = 23.5 * RADIANS_PER_DEGREE;
const ANGLE_UNITS_PER_DEGREE = 4;
/** Also stands for an angle that does not fit a byte. */
const UNKNOWN_ANGLE = 255;
/** The rounding error of an angle. A sun this close to a horizon is tested with a ray. */
const ANGLE_MARGIN = 0.5;

/** Elevation angles in quarter degrees, row by row. */
export type Horizon = Uint8Array;

/** Lists the directions that enclose every azimuth of a risen sun at latitude `lat`. */
export function listSunDirections(lat: number): number[] {
  const sunriseCosine = Math.sin(MAX_SUN_DECLINATION_RAD) / Math.cos(lat * RADIANS_PER_DEGREE);
  const sunriseAzimuthDeg = Math.acos(Math.min(1, sunriseCosine)) / RADIANS_PER_DEGREE;
  const firstDirection = Math.floor(sunriseAzimuthDeg / DEGREES_PER_DIRECTION);
  const length = Math.min(DIRECTION_COUNT, DIRECTION_COUNT + 1 - 2 * firstDirection);
  return Array.from({ length }, (_, index) => firstDirection + index);
}

function convertRiseToAngle(riseM: number): number {
  return (Math.atan(riseM / RAY_STEP_M) / RADIANS_PER_DEGREE) * ANGLE_UNITS_PER_DEGREE;
}

/** Returns the least rise at which `ray` clears the terrain, or NaN if it meets unknown terrain. */
function findHorizonRiseM(
  surface: TerrainSurface,
  ray: SunRay,
  startColumn: number,
  startRow: number,
): number {
  const { columnStep, rowStep, lastHitStep } = ray;
  const startHeightM = getSurfaceHeightM(surface, startColumn, startRow);
  if (Number.isNaN(startHeightM)) return NaN;
  // The occluder of the previous sample gives a lower bound, which lets more blocks be skipped.
  const occluderHeightM = getSurfaceHeightM(
    surface,
    startColumn + lastHitStep * columnStep,
    startRow + lastHitStep * rowStep,
  );
  let riseM = occluderHeightM > startHeightM ? (occluderHeightM - startHeightM) / lastHitStep : 0;
  for (let step = 1, level = MIN_BLOCK_LEVEL; step <= RAY_STEP_COUNT; step++) {
    const column = startColumn + step * columnStep;
    const row = startRow + step * rowStep;
    const tile = getSurfaceTile(surface, column, row);
    if (!tile) return NaN;
    level = findClearLevel(tile, column, row, startHeightM + step * riseM, level);
    if (level >= MIN_BLOCK_LEVEL) {
      step += countStepsInBlock(ray, column, row, level);
    } else {
      const sampleRiseM = (getSurfaceHeightM(surface, column, row) - startHeightM) / step;
      if (Number.isNaN(sampleRiseM)) return NaN;
      if (sampleRiseM > riseM) {
        riseM = sampleRiseM;
        ray.lastHitStep = step;
      }
    }
    if (level < TILE_LEVEL) level++;
  }
  return riseM;
}

export function computeHorizon(
  surface: TerrainSurface,
  { zoom, left, top, width, height }: GridWindow,
  direction: number,
): Horizon {
  const spacing = 2 ** (HEIGHT_TILE_ZOOM - zoom);
  const horizon = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const ray = createRay(convertRowToLat(top + row, zoom), direction * DEGREES_PER_DIRECTION, 0);
    for (let column = 0; column < width; column++) {
      const riseM = findHorizonRiseM(
        surface,
        ray,
        (left + column) * spacing,
        (top + row) * spacing,
      );
      const angle = Math.round(convertRiseToAngle(riseM));
      horizon[row * width + column] = angle < UNKNOWN_ANGLE ? angle : UNKNOWN_ANGLE;
    }
  }
  return horizon;
}

/**
 * Like `traceShadowMap`, but a sample takes a ray only if the sun is close to its interpolated
 * horizon. `getHorizon` returns a horizon of `window`, or `undefined` if `direction` has none.
 */
export function computeShadowMapFromHorizons(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
  getHorizon: (direction: number) => Horizon | undefined,
): Grid {
  const { zoom, left, top, width } = window;
  const samplesPerCell = 2 ** (zoom - HEIGHT_TILE_ZOOM);

  function locateSun(ray: SunRay) {
    const azimuthDeg = 180 + Math.atan2(-ray.columnStep, ray.rowStep) / RADIANS_PER_DEGREE;
    const direction = Math.floor(azimuthDeg / DEGREES_PER_DIRECTION);
    return {
      ray,
      rightWeight: azimuthDeg / DEGREES_PER_DIRECTION - direction,
      angle: convertRiseToAngle(ray.riseM),
      leftHorizon: getHorizon(direction % DIRECTION_COUNT),
      rightHorizon: getHorizon((direction + 1) % DIRECTION_COUNT),
    };
  }

  let sun: ReturnType<typeof locateSun> | undefined;
  return traceShadowMap(surface, window, timestampMs, (_surface, ray, column, row) => {
    if (sun?.ray !== ray) sun = locateSun(ray);
    const index = ((row * samplesPerCell - top) * width + column * samplesPerCell - left) | 0;
    const leftAngle = sun.leftHorizon?.[index] ?? UNKNOWN_ANGLE;
    const rightAngle = sun.rightHorizon?.[index] ?? UNKNOWN_ANGLE;
    if (leftAngle !== UNKNOWN_ANGLE && rightAngle !== UNKNOWN_ANGLE) {
      const angleOffset = (rightAngle - leftAngle) * sun.rightWeight;
      const clearance = sun.angle - leftAngle - angleOffset;
      // Interpolation errs most halfway between two horizons that differ much.
      const margin = ANGLE_MARGIN + Math.abs(angleOffset) * (1 - sun.rightWeight);
      if (Math.abs(clearance) > margin) return clearance > 0 ? 'sunlit' : 'shadow';
    }
    return getIllumination(surface, ray, column, row);
  });
}
