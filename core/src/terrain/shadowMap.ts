import { convertColumnToLon, convertRowToLat, type GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { createSunRay, getIllumination, type Illumination, type SunRay } from './shadow';
import type { TerrainSurface } from './surface';

/** The sun's position is shared by a square of this many samples, too small to leave a seam. */
export const SUN_PATCH_WIDTH = 32;

/** Each code but 0 is one bit, so it can be used as a mask. */
export const ILLUMINATION_CODES = {
  sunlit: 0,
  shadow: 1,
  unknown: 2,
} as const satisfies Record<Illumination, number>;

export interface ShadowMap extends GridWindow {
  /** `ILLUMINATION_CODES`, row by row from the north-west. */
  values: Uint8Array;
}

/** The samples of a window that share `ray`. The end column and row are exclusive. */
export interface SunPatch {
  ray: SunRay;
  firstColumn: number;
  firstRow: number;
  endColumn: number;
  endRow: number;
}

export function createShadowMap({ zoom, left, top, width, height }: GridWindow): ShadowMap {
  return { zoom, left, top, width, height, values: new Uint8Array(width * height) };
}

/** Returns the distance between two samples of a window, in cells of the heights grid. */
export function getSampleSpacing({ zoom }: GridWindow): number {
  return 2 ** (HEIGHT_TILE_ZOOM - zoom);
}

/** Divides `window` into patches, row by row from the north-west. */
export function listSunPatches(window: GridWindow, timestampMs: number): SunPatch[] {
  const { zoom, left, top, width, height } = window;
  const patches: SunPatch[] = [];
  for (let firstRow = 0; firstRow < height; firstRow += SUN_PATCH_WIDTH) {
    const lat = convertRowToLat(top + firstRow + SUN_PATCH_WIDTH / 2, zoom);
    for (let firstColumn = 0; firstColumn < width; firstColumn += SUN_PATCH_WIDTH) {
      const lon = convertColumnToLon(left + firstColumn + SUN_PATCH_WIDTH / 2, zoom);
      patches.push({
        ray: createSunRay({ lat, lon }, timestampMs),
        firstColumn,
        firstRow,
        endColumn: Math.min(width, firstColumn + SUN_PATCH_WIDTH),
        endRow: Math.min(height, firstRow + SUN_PATCH_WIDTH),
      });
    }
  }
  return patches;
}

/** Returns the patch of a sample, from the `listSunPatches` of its window. */
export function getSunPatch(
  patches: SunPatch[],
  { width }: GridWindow,
  column: number,
  row: number,
): SunPatch {
  const patchesPerRow = Math.ceil(width / SUN_PATCH_WIDTH);
  return patches[((row / SUN_PATCH_WIDTH) | 0) * patchesPerRow + ((column / SUN_PATCH_WIDTH) | 0)];
}

/** Traces a whole ray for each sample of `window`. */
export function traceShadowMap(
  surface: TerrainSurface,
  window: GridWindow,
  timestampMs: number,
  getSampleIllumination = getIllumination,
): ShadowMap {
  const map = createShadowMap(window);
  const { left, top, width, values } = map;
  const spacing = getSampleSpacing(window);
  for (const patch of listSunPatches(window, timestampMs)) {
    for (let row = patch.firstRow; row < patch.endRow; row++) {
      for (let column = patch.firstColumn; column < patch.endColumn; column++) {
        const illumination = getSampleIllumination(
          surface,
          patch.ray,
          (left + column) * spacing,
          (top + row) * spacing,
        );
        values[row * width + column] = ILLUMINATION_CODES[illumination];
      }
    }
  }
  return map;
}
