import {
  type Illumination,
  MAX_TERRAIN_HEIGHT_M,
  RAY_STEP_COUNT,
  type SunRay,
} from '@forcella/core/terrain/shadow';
import { getSurfaceHeightM, type TerrainSurface } from '@forcella/core/terrain/surface';

/** The shadow rule with no shortcut but stopping at a hit: the reference for `getIllumination`. */
export function getPlainIllumination(
  surface: TerrainSurface,
  ray: SunRay,
  column: number,
  row: number,
): Illumination {
  if (ray.riseM <= 0) return 'shadow';
  const startHeightM = getSurfaceHeightM(surface, column, row);
  if (Number.isNaN(startHeightM)) return 'unknown';
  let illumination: Illumination = 'sunlit';
  for (let step = 1; step <= RAY_STEP_COUNT; step++) {
    const rayHeightM = startHeightM + step * ray.riseM;
    const heightM = getSurfaceHeightM(
      surface,
      column + step * ray.columnStep,
      row + step * ray.rowStep,
    );
    if (heightM > rayHeightM) return 'shadow';
    if (Number.isNaN(heightM) && rayHeightM < MAX_TERRAIN_HEIGHT_M) illumination = 'unknown';
  }
  return illumination;
}
