import { convertColumnToLon, convertRowToLat, type Grid, type GridWindow } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { createSunRay, getIllumination, type Illumination } from './shadow';
import type { Surface } from './surface';

/** The sun's position is shared by a square of this many samples, too small to leave a seam. */
const PATCH_WIDTH = 32;

const SHADOW_VALUES: Record<Illumination, number> = { sunlit: 0, shadow: 1, unknown: NaN };

/** Returns a grid that is 1 in shadow and 0 in the sun. */
export function computeShadowMap(
  surface: Surface,
  window: GridWindow,
  timestampMs: number,
  illuminate = getIllumination,
): Grid {
  const { zoom, left, top, width, height } = window;
  const scale = 2 ** (HEIGHT_TILE_ZOOM - zoom);
  const values = new Float32Array(width * height);
  for (let patchTop = 0; patchTop < height; patchTop += PATCH_WIDTH) {
    for (let patchLeft = 0; patchLeft < width; patchLeft += PATCH_WIDTH) {
      const lat = convertRowToLat(top + patchTop + PATCH_WIDTH / 2, zoom);
      const lon = convertColumnToLon(left + patchLeft + PATCH_WIDTH / 2, zoom);
      const ray = createSunRay({ lat, lon }, timestampMs);
      const patchRight = Math.min(width, patchLeft + PATCH_WIDTH);
      const patchBottom = Math.min(height, patchTop + PATCH_WIDTH);
      for (let row = patchTop; row < patchBottom; row++) {
        for (let column = patchLeft; column < patchRight; column++) {
          const illumination = illuminate(
            surface,
            ray,
            (left + column) * scale,
            (top + row) * scale,
          );
          values[row * width + column] = SHADOW_VALUES[illumination];
        }
      }
    }
  }
  return { ...window, values };
}
