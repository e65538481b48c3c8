import { convertColumnToLon, convertRowToLat, type GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { createSunRay, getIllumination, type Illumination } from './shadow';
import type { Surface } from './surface';

/** The sun's position is shared by a square of this many samples, too small to leave a seam. */
const PATCH_WIDTH = 32;

/** Returns the illumination of every sample of `window`, row by row. */
export function computeShadowMap(
  surface: Surface,
  window: GridWindow,
  timestampMs: number,
  traceRay = getIllumination,
): Illumination[] {
  const { zoom, left, top, width, height } = window;
  const scale = 2 ** (HEIGHT_TILE_ZOOM - zoom);
  const illuminations = new Array<Illumination>(width * height);
  for (let patchTop = 0; patchTop < height; patchTop += PATCH_WIDTH) {
    for (let patchLeft = 0; patchLeft < width; patchLeft += PATCH_WIDTH) {
      const lat = convertRowToLat(top + patchTop + PATCH_WIDTH / 2, zoom);
      const lon = convertColumnToLon(left + patchLeft + PATCH_WIDTH / 2, zoom);
      const ray = createSunRay({ lat, lon }, timestampMs);
      const patchRight = Math.min(width, patchLeft + PATCH_WIDTH);
      const patchBottom = Math.min(height, patchTop + PATCH_WIDTH);
      for (let row = patchTop; row < patchBottom; row++) {
        for (let column = patchLeft; column < patchRight; column++) {
          illuminations[row * width + column] = traceRay(
            surface,
            ray,
            (left + column) * scale,
            (top + row) * scale,
          );
        }
      }
    }
  }
  return illuminations;
}
