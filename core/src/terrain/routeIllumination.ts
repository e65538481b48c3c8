import { getDistanceM } from '../geometry/sphere';
import type { Coordinate } from '../model/track';
import type { SlicedTask } from '../tasks/slicedTask';
import { isSunlitFractionStep } from './daySteps';
import { convertLatToRow, convertLonToColumn } from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import type { RouteSegment } from './routeSegments';
import { createSunRay, getIllumination, type Illumination, type SunRay } from './shadow';
import type { TerrainSurface } from './surface';

/** Over this distance the sun's position changes by 0.02°, so the rays are reused. */
const MAX_RAY_REUSE_DISTANCE_M = 2000;

export interface IlluminatedSegment extends RouteSegment {
  /** One for each step of the day. */
  illuminations: Illumination[];
  /** The fraction of the steps from 08:00 to 18:00 that are sunlit. `null` if one is unknown. */
  sunlitFraction: number | null;
}

function getSunlitFraction(illuminations: readonly Illumination[]): number | null {
  if (illuminations.includes('unknown')) return null;
  return illuminations.filter((value) => value === 'sunlit').length / illuminations.length;
}

/** Traces every segment at every time in `dayStepsMs`, a result of `listDayStepsMs`. */
export function* illuminateSegments(
  surface: TerrainSurface,
  segments: readonly RouteSegment[],
  dayStepsMs: readonly number[],
): SlicedTask<IlluminatedSegment[]> {
  const fractionStartIndex = dayStepsMs.findIndex(isSunlitFractionStep);
  const fractionEndIndex = fractionStartIndex + dayStepsMs.filter(isSunlitFractionStep).length;
  const illuminatedSegments: IlluminatedSegment[] = [];
  let rayOrigin: Coordinate | undefined;
  let rays: SunRay[] = [];
  for (const segment of segments) {
    const { center } = segment;
    if (!rayOrigin || getDistanceM(rayOrigin, center) > MAX_RAY_REUSE_DISTANCE_M) {
      rayOrigin = center;
      rays = dayStepsMs.map((timestampMs) => createSunRay(center, timestampMs));
    }
    const column = convertLonToColumn(center.lon, HEIGHT_TILE_ZOOM);
    const row = convertLatToRow(center.lat, HEIGHT_TILE_ZOOM);
    const illuminations = rays.map((ray) => getIllumination(surface, ray, column, row));
    const sunlitFraction = getSunlitFraction(
      illuminations.slice(fractionStartIndex, fractionEndIndex),
    );
    illuminatedSegments.push({ ...segment, illuminations, sunlitFraction });
    yield illuminatedSegments.length / segments.length;
  }
  return illuminatedSegments;
}
