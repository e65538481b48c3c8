import { RADIANS_PER_DEGREE } from '@forcella/core/geometry/angles';
import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';

/** MapLibre draws the world this wide at zoom 0. */
const WORLD_WIDTH_DP = 512;

export function getMetersPerDp(lat: number, zoom: number): number {
  return (
    (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_WIDTH_DP * 2 ** zoom)
  );
}
