import simplify from 'simplify-js';
import type { Coordinate } from '../model/track';
import { getBounds } from './bounds';

const MAX_OUTLINE_POINT_COUNT = 40;
/** Longer lines are subsampled first, so the cost does not grow with their length. */
const MAX_SAMPLE_COUNT = 1000;
const INITIAL_TOLERANCE_FRACTION = 1 / 100;
const TOLERANCE_GROWTH_FACTOR = 1.4;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

/** Reduces a non-empty line to the few points that a card's thumbnail needs. */
export function createOutline(line: readonly Coordinate[]): Coordinate[] {
  const stride = Math.ceil(line.length / MAX_SAMPLE_COUNT);
  const samples: Coordinate[] = [];
  for (let index = 0; index < line.length - 1; index += stride) samples.push(line[index]);
  samples.push(line[line.length - 1]);

  const [west, south, east, north] = getBounds(samples);
  let toleranceDeg = Math.max(east - west, north - south) * INITIAL_TOLERANCE_FRACTION;
  let points = samples.map(({ lat, lon }) => ({ x: lon, y: lat }));
  do {
    points = simplify(points, toleranceDeg);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  } while (points.length > MAX_OUTLINE_POINT_COUNT);
  return points.map(({ x, y }) => ({ lat: roundDegrees(y), lon: roundDegrees(x) }));
}
