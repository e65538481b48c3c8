import { resampleLine, type PlanePoint } from './plane';
import { createWarp } from './random';

const POINT_SPACING_M = 15;

const warpPoint = createWarp(51, 280, 2);

export function addMeanders(line: PlanePoint[], amplitudeM: number): PlanePoint[] {
  const points = resampleLine(line, POINT_SPACING_M);
  return points.map((point, index) => {
    // The amplitude grows by a metre per point from both ends, which stay where they are.
    const endDistance = Math.min(index, points.length - 1 - index);
    return warpPoint(point, Math.min(amplitudeM, endDistance));
  });
}
