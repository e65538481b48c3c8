// A horizon holds, for one direction, the lowest sun that reaches each sample of a window. It does
// not depend on the date, so it is computed once.
import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { convertRowToLat, type GridWindow } from './grid';
import {
  countStepsInBlock,
  createRay,
  getIllumination,
  RAY_STEP_COUNT,
  RAY_STEP_M,
  type SunRay,
} from './shadow';
import {
  createShadowMap,
  getSampleSpacing,
  ILLUMINATION_CODES,
  listSunPatches,
  type ShadowMap,
  type SunPatch,
} from './shadowMap';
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
const ANGLE_ROUNDING_ERROR = 0.5;
/**
 * A sample takes a ray if the sun is within this many times the horizon's estimated error of it. The
 * factor halves at `MARGIN_HALF_ANGLE`, because a higher sun is near the horizon of fewer samples.
 */
const MAX_MARGIN_FACTOR = 2;
const MARGIN_HALF_ANGLE = 2 * ANGLE_UNITS_PER_DEGREE;

const { shadow: SHADOW } = ILLUMINATION_CODES;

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
    level = findClearLevel(tile.blockMaxima, column, row, startHeightM + step * riseM, level);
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
  window: GridWindow,
  direction: number,
): Horizon {
  const { zoom, left, top, width, height } = window;
  const spacing = getSampleSpacing(window);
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

/** Returns a horizon of the window, or `undefined` if `direction` has none. */
type HorizonReader = (direction: number) => Horizon | undefined;

function shadePatch(
  surface: TerrainSurface,
  map: ShadowMap,
  { ray, firstColumn, firstRow, endColumn, endRow }: SunPatch,
  getHorizon: HorizonReader,
): void {
  const { left, top, width, values } = map;
  const spacing = getSampleSpacing(map);
  const azimuthDeg = 180 + Math.atan2(-ray.columnStep, ray.rowStep) / RADIANS_PER_DEGREE;
  const direction = Math.floor(azimuthDeg / DEGREES_PER_DIRECTION);
  const rightWeight = azimuthDeg / DEGREES_PER_DIRECTION - direction;
  const leftHorizon = getHorizon(direction % DIRECTION_COUNT);
  const rightHorizon = getHorizon((direction + 1) % DIRECTION_COUNT);
  const sunAngle = convertRiseToAngle(ray.riseM);
  const marginFactor = MAX_MARGIN_FACTOR / (1 + Math.max(0, sunAngle) / MARGIN_HALF_ANGLE);
  const minMargin = marginFactor * ANGLE_ROUNDING_ERROR;
  // Interpolation errs most halfway between two horizons that differ much.
  const marginPerDifference = marginFactor * rightWeight * (1 - rightWeight);
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const index = row * width + column;
      const leftAngle = leftHorizon ? leftHorizon[index] : UNKNOWN_ANGLE;
      const rightAngle = rightHorizon ? rightHorizon[index] : UNKNOWN_ANGLE;
      const difference = rightAngle - leftAngle;
      const clearance = sunAngle - leftAngle - difference * rightWeight;
      const isDecided =
        leftAngle !== UNKNOWN_ANGLE &&
        rightAngle !== UNKNOWN_ANGLE &&
        Math.abs(clearance) > minMargin + Math.abs(difference) * marginPerDifference;
      if (isDecided) {
        // At this zoom the sign changes every few samples, so a branch would be mispredicted.
        values[index] = Number(clearance < 0) * SHADOW;
      } else {
        const illumination = getIllumination(
          surface,
          ray,
          (left + column) * spacing,
          (top + row) * spacing,
        );
        values[index] = ILLUMINATION_CODES[illumination];
      }
    }
  }
}

/** Like `traceShadowMap`, but a sample takes a ray only if the sun is near its interpolated horizon. */
export function computeShadowMapFromHorizons(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
  getHorizon: HorizonReader,
): ShadowMap {
  const map = createShadowMap(window);
  for (const patch of listSunPatches(window, timestampMs))
    shadePatch(surface, map, patch, getHorizon);
  return map;
}
