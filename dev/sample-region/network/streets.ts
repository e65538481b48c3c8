import { movePoint, type PlanePoint } from '../plane';
import { createRandom } from '../random';
import { getGradient, type SquareGrid } from '../terrain/grid';

const CORNER_COUNT = 7;
const MAX_STREET_SLOPE = 0.22;
const MIN_RADIUS_M = 110;

/** Returns the ends of the streets that ring a village, drawn in where the ground gets steep. */
export function listStreetEnds(
  center: PlanePoint,
  elevation: SquareGrid,
): [PlanePoint, PlanePoint][] {
  const getRandom = createRandom(center.y);
  const corners = Array.from({ length: CORNER_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + getRandom(0, 0.4))) / CORNER_COUNT;
    let radiusM = getRandom(150, 200) * (1 + 0.6 * Math.abs(Math.sin(angleRad)));
    const isSteep = () =>
      getGradient(elevation, movePoint(center, angleRad, radiusM)).slope > MAX_STREET_SLOPE;
    while (radiusM > MIN_RADIUS_M && isSteep()) radiusM *= 0.9;
    return movePoint(center, angleRad, radiusM);
  });
  return corners.map((corner, index) => [corner, corners[(index + 1) % CORNER_COUNT]]);
}
