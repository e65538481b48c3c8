import type { GridWindow } from '@forcella/core/terrain/grid';
import simplify from 'simplify-js';

/** In tile units, of which 8 make a pixel. */
export const TILE_EXTENT = 4096;
export const GEOMETRY_TYPES = { line: 2, polygon: 3 } as const;
/** A tile's grid continues past its edge, so the caps of lines are clipped away. */
export const BUFFER_CELL_COUNT = 2;
/** In tile units. Small enough for two levels of overzoom. */
const SIMPLIFY_TOLERANCE = 1.5;

export type TilePoint = [x: number, y: number];

export interface TileFeature {
  type: (typeof GEOMETRY_TYPES)[keyof typeof GEOMETRY_TYPES];
  /** Lines, or rings with each outer ring before its holes. */
  geometry: TilePoint[][];
  tags: Record<string, number | boolean>;
}

export function getUnitsPerCell({ width }: GridWindow): number {
  return TILE_EXTENT / (width - 1 - 2 * BUFFER_CELL_COUNT);
}

/** Also rounds to whole tile units. */
export function simplifyLine(points: TilePoint[]): TilePoint[] {
  return simplify(
    points.map(([x, y]) => ({ x, y })),
    SIMPLIFY_TOLERANCE,
  ).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}
