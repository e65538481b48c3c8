import { contours } from 'd3-contour';
import { TERRAIN_RADIUS_M, type PlanePoint } from '../plane';
import type { SquareGrid } from './grid';

/** Rings of fewer than 16 points are dropped. A ring has about one point per cell. */
const MIN_RING_POINT_COUNT = 16;

/** Returns the polygons in which the grid exceeds `threshold`, each as its outer ring and its holes. */
export function tracePolygons(
  { size, cellSizeM, values }: SquareGrid,
  threshold: number,
): PlanePoint[][][] {
  const isLarge = (ring: number[][]) => ring.length >= MIN_RING_POINT_COUNT;
  const convertRing = (ring: number[][]) =>
    ring.map(([column, row]) => ({
      x: column * cellSizeM - TERRAIN_RADIUS_M,
      y: TERRAIN_RADIUS_M - row * cellSizeM,
    }));
  return contours()
    .size([size, size])
    .contour([...values], threshold)
    .coordinates.filter(([outerRing]) => isLarge(outerRing))
    .map((rings) => rings.filter(isLarge).map(convertRing));
}
