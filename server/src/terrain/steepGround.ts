// Few rock faces are mapped as cliffs, so the map takes them from the elevation model.
import { STEEP_SLOPE_DEG } from '@forcella/core/map-style/tileSchema';
import type { Grid } from '@forcella/core/terrain/grid';
import { contours } from 'd3-contour';
import {
  BUFFER_CELL_COUNT,
  GEOMETRY_TYPES,
  getUnitsPerCell,
  simplifyLine,
  TILE_EXTENT,
  type TileFeature,
  type TilePoint,
} from './tileGeometry';

/** In tile units. */
const HACHURE_SPACING = 32;
const HACHURE_LENGTH = { min: 24, max: 56 };
/** d3-contour puts a sample at the centre of its cell. */
const RING_OFFSET_CELLS = BUFFER_CELL_COUNT + 0.5;

export function traceSteepAreas(slopes: Grid): TileFeature[] {
  const unitsPerCell = getUnitsPerCell(slopes);
  const toUnits = (cells: number) => (cells - RING_OFFSET_CELLS) * unitsPerCell;
  const { coordinates } = contours()
    .size([slopes.width, slopes.height])
    .contour(
      Array.from(slopes.values, (slopeDeg) => slopeDeg || 0),
      STEEP_SLOPE_DEG,
    );
  return coordinates.map((rings) => ({
    type: GEOMETRY_TYPES.polygon,
    // A vector tile winds its rings the other way.
    geometry: rings.map((ring) =>
      simplifyLine(ring.map(([x, y]) => [toUnits(x), toUnits(y)])).reverse(),
    ),
    tags: {},
  }));
}

/** Returns a pseudorandom number from 0 to 1 that depends only on its arguments. */
function getNoise(x: number, y: number, seed: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43_758.5453) % 1;
}

/** Both grids have the same window. The strokes are jittered, since rows would read as a fence. */
export function traceHachures(slopes: Grid, { values, width }: Grid): TileFeature[] {
  const unitsPerCell = getUnitsPerCell(slopes);
  const toCell = (units: number) => Math.round(units / unitsPerCell) + BUFFER_CELL_COUNT;
  const lines: TilePoint[][] = [];
  for (let top = 0; top < TILE_EXTENT; top += HACHURE_SPACING) {
    for (let left = 0; left < TILE_EXTENT; left += HACHURE_SPACING) {
      const x = left + HACHURE_SPACING * getNoise(left, top, 1);
      const y = top + HACHURE_SPACING * getNoise(left, top, 2);
      const index = toCell(y) * width + toCell(x);
      if (!(slopes.values[index] >= STEEP_SLOPE_DEG)) continue;
      const fallRad = Math.atan2(
        values[index + width] - values[index - width],
        values[index + 1] - values[index - 1],
      );
      if (Number.isNaN(fallRad)) continue;
      const { min, max } = HACHURE_LENGTH;
      const radius = (min + (max - min) * getNoise(left, top, 3)) / 2;
      lines.push(
        [-radius, radius].map((offset) => [
          Math.round(x + offset * Math.cos(fallRad)),
          Math.round(y + offset * Math.sin(fallRad)),
        ]),
      );
    }
  }
  return lines.length > 0 ? [{ type: GEOMETRY_TYPES.line, geometry: lines, tags: {} }] : [];
}
