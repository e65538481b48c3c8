import { RADIANS_PER_DEGREE } from '../geometry/angles';
import { convertRowToLat, expandWindow, getCellSizeM, type Grid } from './grid';

interface SlopeClass {
  /** Inclusive. The class ends where the next begins, and the last has no upper limit. */
  minDeg: number;
  color: string;
}

/** From 30° on, the colors follow the avalanche maps that ski tourers know, and get darker. */
export const SLOPE_CLASSES: readonly SlopeClass[] = [
  { minDeg: 10, color: '#B8E6C1' },
  { minDeg: 20, color: '#5CBF7A' },
  { minDeg: 30, color: '#F5E11B' },
  { minDeg: 35, color: '#F58A1F' },
  { minDeg: 40, color: '#DE1738' },
  { minDeg: 45, color: '#6A1B9A' },
];

/** Returns the index in `SLOPE_CLASSES` of a known slope, or -1 below the first class. */
export function getSlopeClassIndex(slopeDeg: number): number {
  let index = SLOPE_CLASSES.length - 1;
  while (index >= 0 && slopeDeg < SLOPE_CLASSES[index].minDeg) index--;
  return index;
}

/**
 * Returns the slope in degrees at every inner sample of `elevations`, by Horn's 3 × 3 gradient.
 * A slope is unknown if any of its nine elevations is.
 */
export function computeSlopes(elevations: Grid): Grid {
  const window = expandWindow(elevations, -1);
  const slopesDeg = new Float32Array(window.width * window.height);
  const { values, width } = elevations;
  const sumWeighted = (index: number, stride: number) =>
    values[index - stride] + 2 * values[index] + values[index + stride];

  for (let row = 0; row < window.height; row++) {
    const cellSizeM = getCellSizeM(convertRowToLat(window.top + row, window.zoom), window.zoom);
    for (let column = 0; column < window.width; column++) {
      const center = (row + 1) * width + column + 1;
      const eastRiseM = sumWeighted(center + 1, width) - sumWeighted(center - 1, width);
      const southRiseM = sumWeighted(center + width, 1) - sumWeighted(center - width, 1);
      const gradient = Math.sqrt(eastRiseM * eastRiseM + southRiseM * southRiseM) / (8 * cellSizeM);
      slopesDeg[row * window.width + column] = Number.isNaN(values[center])
        ? NaN
        : Math.atan(gradient) / RADIANS_PER_DEGREE;
    }
  }
  return { ...window, values: slopesDeg };
}
