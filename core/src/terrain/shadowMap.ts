import { convertColumnToLon, convertRowToLat, type Grid, type GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { createSunRay, getIllumination, type Illumination, type SunRay } from './shadow';
import { getSweepIndex, sweepWindow, type Sweep } from './shadowSweep';
import { getSurfaceHeightM, type TerrainSurface } from './surface';

/** The sun's position is shared by a square of this many samples, too small to leave a seam. */
const PATCH_WIDTH = 32;
/** A sun 2° high. Lower, its change across a window is too large for one sweep. */
const MIN_SWEEP_RISE_M = 1;
/** A sample follows its two lines if both are this clear, per cell between them. */
const SWEEP_MARGIN_M = 2;
/** A ray that passes an occluder more closely is traced in full. */
const MIN_CLEARANCE_M = 1.5;

const SUNLIT = 0;
const SHADOW = 1;
const UNDECIDED = -1;

/** `column` and `row` count samples of `window`. */
function createWindowRay(
  { zoom, left, top }: GridWindow,
  column: number,
  row: number,
  timestampMs: number,
): SunRay {
  const lat = convertRowToLat(top + row, zoom);
  return createSunRay({ lat, lon: convertColumnToLon(left + column, zoom) }, timestampMs);
}

function createUndecidedGrid(window: GridWindow): Grid {
  return { ...window, values: new Float32Array(window.width * window.height).fill(UNDECIDED) };
}

function applySweep({ values, width, height }: Grid, sweep: Sweep, marginM: number): void {
  const { clearancesM, pointCount } = sweep;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = (getSweepIndex(sweep, column, row) + 0.5) | 0;
      const firstM = clearancesM[index];
      const secondM = clearancesM[index + pointCount];
      if (firstM > marginM && secondM > marginM) values[row * width + column] = SUNLIT;
      else if (firstM < -marginM && secondM < -marginM) values[row * width + column] = SHADOW;
    }
  }
}

/** Tests a ray at the occluders of the two lines around it and at its first step, before tracing it. */
function testOccluders(
  surface: TerrainSurface,
  ray: SunRay,
  column: number,
  row: number,
  { clearancesM, occluderSteps, pointCount, stride }: Sweep,
  sweepIndex: number,
): Illumination {
  const index = (sweepIndex + 0.5) | 0;
  const stepOffset = (index - sweepIndex) * stride;
  const startHeightM = getSurfaceHeightM(surface, column, row);
  const hasOccluders = !Number.isNaN(clearancesM[index] + clearancesM[index + pointCount]);
  let isClear = hasOccluders;
  let previousStep = 0;
  for (let side = 0; hasOccluders && side <= 2; side++) {
    const step = side < 2 ? (occluderSteps[index + side * pointCount] + stepOffset + 0.5) | 0 : 1;
    if (step === previousStep) continue;
    previousStep = step;
    const heightM = getSurfaceHeightM(
      surface,
      column + step * ray.columnStep,
      row + step * ray.rowStep,
    );
    const clearanceM = startHeightM + step * ray.riseM - heightM;
    if (clearanceM < 0) return 'shadow';
    isClear &&= clearanceM > MIN_CLEARANCE_M;
  }
  return isClear ? 'sunlit' : getIllumination(surface, ray, column, row);
}

/** `illuminate` receives positions on the heights grid. */
function fillUndecided(
  grid: Grid,
  timestampMs: number,
  illuminate: (ray: SunRay, column: number, row: number) => Illumination,
): Grid {
  const { zoom, left, top, width, height, values } = grid;
  const spacing = 2 ** (HEIGHT_TILE_ZOOM - zoom);
  for (let patchTop = 0; patchTop < height; patchTop += PATCH_WIDTH) {
    for (let patchLeft = 0; patchLeft < width; patchLeft += PATCH_WIDTH) {
      const ray = createWindowRay(
        grid,
        patchLeft + PATCH_WIDTH / 2,
        patchTop + PATCH_WIDTH / 2,
        timestampMs,
      );
      const patchRight = Math.min(width, patchLeft + PATCH_WIDTH);
      const patchBottom = Math.min(height, patchTop + PATCH_WIDTH);
      for (let row = patchTop; row < patchBottom; row++) {
        for (let column = patchLeft; column < patchRight; column++) {
          const index = row * width + column;
          if (values[index] !== UNDECIDED) continue;
          const illumination = illuminate(ray, (left + column) * spacing, (top + row) * spacing);
          if (illumination === 'unknown') values[index] = NaN;
          else values[index] = illumination === 'shadow' ? SHADOW : SUNLIT;
        }
      }
    }
  }
  return grid;
}

/** Returns a grid that is 1 in shadow and 0 in the sun, from a whole ray for each sample. */
export function traceShadowMap(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
  illuminate = getIllumination,
): Grid {
  return fillUndecided(createUndecidedGrid(window), timestampMs, (ray, column, row) =>
    illuminate(surface, ray, column, row),
  );
}

/**
 * Like `traceShadowMap`, but a sweep decides most samples, and rays only those near a shadow's
 * outline. Under 1% of the samples differ, where terrain between two lines of the sweep matters.
 */
export function computeShadowMap(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
): Grid {
  const { zoom, left, top, width, height } = window;
  const centerRay = createWindowRay(window, width / 2, height / 2, timestampMs);
  if (centerRay.riseM < MIN_SWEEP_RISE_M) return traceShadowMap(surface, window, timestampMs);
  const spacing = 2 ** (HEIGHT_TILE_ZOOM - zoom);
  const sweep = sweepWindow(surface, window, centerRay);
  const grid = createUndecidedGrid(window);
  applySweep(grid, sweep, SWEEP_MARGIN_M * spacing);
  return fillUndecided(grid, timestampMs, (ray, column, row) => {
    const sweepIndex = getSweepIndex(sweep, column / spacing - left, row / spacing - top);
    return testOccluders(surface, ray, column, row, sweep, sweepIndex);
  });
}
