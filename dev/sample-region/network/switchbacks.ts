import { clampToRange } from '@forcella/core/math/clampToRange';
import { getPlaneDistanceM, movePoint, resampleLine, type PlanePoint } from '../plane';
import type { Random } from '../random';
import { getGradient, sampleGrid, type SquareGrid } from '../terrain/grid';
import type { WayType } from './wayTypes';

const STEP_M = 3;
const CONTOUR_STEP_COUNT = 24;
/** Sideways metres per forward metre at which a way returns to the direct line. */
const RETURN_RATE = 0.35;
/** Sideways metres per forward metre at which switchbacks widen from a junction. */
const TAPER_RATE = 0.8;

/** Follows the contour line through `start`. A positive distance has the slope on its right. */
function followContour(elevation: SquareGrid, start: PlanePoint, distanceM: number): PlanePoint {
  const stepM = distanceM / CONTOUR_STEP_COUNT;
  const getDirectionRad = (point: PlanePoint) =>
    getGradient(elevation, point).uphillAngleRad + Math.PI / 2;
  let point = start;
  for (let step = 0; step < CONTOUR_STEP_COUNT; step++) {
    const midpoint = movePoint(point, getDirectionRad(point), stepM / 2);
    point = movePoint(point, getDirectionRad(midpoint), stepM);
  }
  return point;
}

/** Swings `corridor` from side to side along the contours wherever it is too steep for the way. */
export function addSwitchbacks(
  corridor: PlanePoint[],
  { maxSlope, switchbackReachM }: WayType,
  elevation: SquareGrid,
  getRandom: Random,
): PlanePoint[] {
  const points = resampleLine(corridor, STEP_M);
  let offsetM = 0;
  let side = 1;
  let reachM = switchbackReachM;
  return points.map((point, index) => {
    const endDistanceM = Math.min(index, points.length - 1 - index) * STEP_M;
    if (endDistanceM === 0) return point;
    const previous = points[index - 1];
    const slope =
      (sampleGrid(elevation, point) - sampleGrid(elevation, previous)) /
      getPlaneDistanceM(previous, point);
    const excess = (slope / maxSlope) ** 2 - 1;
    if (excess > 0) offsetM += side * STEP_M * Math.sqrt(excess);
    else offsetM -= clampToRange(offsetM, -STEP_M * RETURN_RATE, STEP_M * RETURN_RATE);
    const limitM = Math.min(reachM, endDistanceM * TAPER_RATE);
    if (offsetM * side >= limitM) {
      side = -side;
      reachM = switchbackReachM * getRandom(0.5, 1.4);
    }
    offsetM = clampToRange(offsetM, -endDistanceM * TAPER_RATE, endDistanceM * TAPER_RATE);
    return followContour(elevation, point, offsetM);
  });
}
