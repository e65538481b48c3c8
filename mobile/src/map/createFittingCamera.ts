import { expandBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { CameraTarget, MapPadding } from '../views/mapDescription';

const DEFAULT_PADDING: MapPadding = { top: 32, right: 32, bottom: 32, left: 32 };
/** Keeps a very short line from being shown at the highest zoom. */
const MARGIN_M = 60;

export function createFittingCamera(bounds: Bounds, padding?: Partial<MapPadding>): CameraTarget {
  return {
    bounds: expandBounds(bounds, MARGIN_M),
    bearingDeg: 0,
    padding: { ...DEFAULT_PADDING, ...padding },
  };
}
