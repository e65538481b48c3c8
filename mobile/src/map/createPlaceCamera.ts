import type { FoundPlace } from '@forcella/core/places/foundPlace';
import type { CameraTarget } from '../views/mapDescription';

const DEFAULT_ZOOM = 14;
const ZOOMS: Partial<Record<FoundPlace['kind'], number>> = {
  city: 12,
  town: 13,
  stop: 15.5,
  parking: 15.5,
};
/** `bottom` estimates the place card's height in dp, since the camera moves before its layout. */
const PADDING = { top: 80, right: 0, bottom: 300, left: 0 };

/** Shows `place` above its card. */
export function createPlaceCamera(
  { kind, lat, lon }: FoundPlace,
  zoom = ZOOMS[kind] ?? DEFAULT_ZOOM,
): CameraTarget {
  return { center: { lat, lon }, zoom, padding: PADDING };
}
