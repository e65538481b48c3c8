import { expandBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { CameraTarget, MapPadding } from '../views/mapDescription';

const DEFAULT_PADDING: MapPadding = { top: 32, right: 32, bottom: 32, left: 32 };
/** `bounds` grow by 60 m on each side, which limits the zoom for a very short line. */
const MARGIN_M = 60;

export function createFittingCamera(bounds: Bounds, padding?: Partial<MapPadding>): CameraTarget {
  return {
    bounds: expandBounds(bounds, MARGIN_M),
    bearingDeg: 0,
    padding: { ...DEFAULT_PADDING, ...padding },
  };
}
