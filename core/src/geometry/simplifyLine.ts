import simplify from 'simplify-js';
import type { Coordinate } from '../model/track';
import { RADIANS_PER_DEGREE } from './angles';
import { METERS_PER_DEGREE } from './sphere';

/** Returns the points of `line` that the Douglas-Peucker algorithm keeps. */
export function simplifyLine<Point extends Coordinate>(
  line: readonly Point[],
  toleranceM: number,
): Point[] {
  if (line.length <= 2) return line.slice();
  const lonScale = Math.cos(line[0].lat * RADIANS_PER_DEGREE);
  const planePoints = line.map(({ lat, lon }) => ({ x: lon * lonScale, y: lat }));
  const keptPoints = new Set(simplify(planePoints, toleranceM / METERS_PER_DEGREE, true));
  return line.filter((_, index) => keptPoints.has(planePoints[index]));
}
