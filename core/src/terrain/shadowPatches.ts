// The phone draws shadows as polygons, in patches that are small enough for one slice of work.
import { contours } from 'd3-contour';
import type { Feature, MultiPolygon } from 'geojson';
import { getBounds, intersectsBounds } from '../geometry/bounds';
import {
  countTiles,
  getTileBounds,
  getTileRange,
  type TileAddress,
  type TileRange,
} from '../geometry/tiles';
import { clampToRange } from '../math/clampToRange';
import type { Bounds } from '../model/bounds';
import {
  convertColumnToLon,
  convertRowToLat,
  expandWindow,
  getCornerWindow,
  type GridWindow,
} from './grid';
import { HEIGHT_TILE_ZOOM } from './heightTile';
import { getShadowCastingRange, type Illumination } from './shadow';
import { ILLUMINATION_CODES } from './shadowMap';
import { computeShadowMap } from './shadowSweep';
import type { TerrainSurface } from './surface';

/** A patch is a tile of this many zooms above its grid, so it has 32 cells a side. */
const PATCH_ZOOM_OFFSET = 3;
/** About 50,000 rays, which is one for every 2 to 5 dp of a phone's map. */
const MAX_PATCH_COUNT = 48;
/** Blending a sample with its four neighbours rounds the outlines, and leaves it on its side. */
const NEIGHBOR_WEIGHT = 0.12;
const HATCH_PERIOD_CELLS = 4;
const COORDINATE_STEPS_PER_DEGREE = 1e6;

const { shadow: SHADOW, unknown: UNKNOWN } = ILLUMINATION_CODES;

export type ShadowFeature = Feature<MultiPolygon, { illumination: Illumination }>;

/** Returns the patches that cover the parts of `regions` inside `view`, or `null` if there are none. */
export function planShadowPatches(view: Bounds, regions: readonly Bounds[]): TileRange | null {
  const corners = regions
    .filter((region) => intersectsBounds(region, view))
    .flatMap(([west, south, east, north]) => [
      { lon: Math.max(west, view[0]), lat: Math.max(south, view[1]) },
      { lon: Math.min(east, view[2]), lat: Math.min(north, view[3]) },
    ]);
  if (corners.length === 0) return null;
  for (let zoom = HEIGHT_TILE_ZOOM + PATCH_ZOOM_OFFSET; ; zoom--) {
    const range = getTileRange(getBounds(corners), zoom);
    if (countTiles(range) <= MAX_PATCH_COUNT) return range;
  }
}

/** Returns the height tiles whose terrain can cast a shadow into the patches of a range. */
export function getPatchCastingRange({ z, minX, minY, maxX, maxY }: TileRange): TileRange {
  const [west, , , north] = getTileBounds({ z, x: minX, y: minY });
  const [, south, east] = getTileBounds({ z, x: maxX, y: maxY });
  return getShadowCastingRange([west, south, east, north]);
}

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_STEPS_PER_DEGREE) / COORDINATE_STEPS_PER_DEGREE;
}

/** Outlines the values above 0.5. Patches share their edge samples, so their polygons meet exactly. */
function traceOutlines(
  illumination: Illumination,
  values: number[],
  { zoom, left, top, width, height }: GridWindow,
): ShadowFeature[] {
  if (!values.some(Boolean)) return [];
  const { coordinates: polygons } = contours().size([width, height]).contour(values, 0.5);
  // d3-contour puts a sample at the centre of its cell, and closes rings around the outer cells.
  const toPosition = ([x, y]: number[]) => [
    roundCoordinate(convertColumnToLon(left + clampToRange(x - 0.5, 0, width - 1), zoom)),
    roundCoordinate(convertRowToLat(top + clampToRange(y - 0.5, 0, height - 1), zoom)),
  ];
  const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(toPosition)));
  if (coordinates.length === 0) return [];
  return [
    {
      type: 'Feature',
      properties: { illumination },
      geometry: { type: 'MultiPolygon', coordinates },
    },
  ];
}

/** Returns the shaded ground of a patch, and diagonal stripes where its illumination is unknown. */
export function traceShadowPatch(
  surface: TerrainSurface,
  patch: TileAddress,
  timestampMs: number,
): ShadowFeature[] {
  const window = getCornerWindow(patch, patch.z - PATCH_ZOOM_OFFSET);
  const { values, width } = computeShadowMap(surface, expandWindow(window, 1), timestampMs);
  const shadowValues: number[] = [];
  const hatchValues: number[] = [];
  for (let row = 1; row <= window.height; row++) {
    for (let column = 1; column <= window.width; column++) {
      const index = row * width + column;
      const value = values[index] & SHADOW;
      const neighborSum =
        (values[index - 1] & SHADOW) +
        (values[index + 1] & SHADOW) +
        (values[index - width] & SHADOW) +
        (values[index + width] & SHADOW);
      shadowValues.push(value + NEIGHBOR_WEIGHT * (neighborSum - 4 * value));
      const isStripe = (row + column) % HATCH_PERIOD_CELLS < HATCH_PERIOD_CELLS / 2;
      hatchValues.push(isStripe && values[index] === UNKNOWN ? 1 : 0);
    }
  }
  return [
    ...traceOutlines('shadow', shadowValues, window),
    ...traceOutlines('unknown', hatchValues, window),
  ];
}
