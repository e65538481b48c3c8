import { clampToRange } from '@forcella/core/math/clampToRange';
import { getAngleRad, getPlaneDistanceM, movePoint, type PlanePoint } from '../plane';
import { createGrid, type SquareGrid } from './grid';

const CENTER: PlanePoint = { x: -3230, y: 1620 };
const HALF_LENGTH_M = 520;
const HALF_WIDTH_M = 220;
const AXIS_ANGLE_RAD = -0.4;
const SHORE_WIDTH_M = 220;
const OUTLINE_POINT_COUNT = 120;
export const LAKE_ELEVATION_M = 1412;

function getShoreRadiusM(angleRad: number): number {
  const axisAngleRad = angleRad - AXIS_ANGLE_RAD;
  const ellipseRadiusM =
    1 / Math.hypot(Math.cos(axisAngleRad) / HALF_LENGTH_M, Math.sin(axisAngleRad) / HALF_WIDTH_M);
  const bayFraction =
    0.1 * Math.sin(3 * angleRad + 1) +
    0.06 * Math.sin(5 * angleRad) +
    0.03 * Math.sin(11 * angleRad);
  return ellipseRadiusM * (1 + bayFraction);
}

/** Negative on the water. */
export function getShoreDistanceM(point: PlanePoint): number {
  return getPlaneDistanceM(CENTER, point) - getShoreRadiusM(getAngleRad(CENTER, point));
}

export function getLakeOutline(): PlanePoint[] {
  const points = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    return movePoint(CENTER, angleRad, getShoreRadiusM(angleRad));
  });
  return [...points, points[0]];
}

export function flattenLake({ size, values }: SquareGrid): SquareGrid {
  return createGrid(size, (point, cell) => {
    const landFraction = clampToRange(getShoreDistanceM(point) / SHORE_WIDTH_M, 0, 1);
    return LAKE_ELEVATION_M + (values[cell] - LAKE_ELEVATION_M) * landFraction;
  });
}
