import { sumValues } from '@forcella/core/math/sumValues';
import type { Grid, GridWindow } from '@forcella/core/terrain/grid';
import type { Kernel } from './kernels';

/** A cell this close to the kernel's edge has no weight, so it may be unknown. */
const EDGE_TOLERANCE = 1e-4;

export interface Raster {
  width: number;
  height: number;
  /** Row by row from the north-west. NaN is unknown. */
  values: Float32Array;
}

/** The consecutive source cells that make one result. */
interface Taps {
  firstIndex: number;
  /** Their sum is 1. Empty if the result is unknown. */
  weights: number[];
}

export function createPositions(count: number, getPosition: (index: number) => number): number[] {
  return Array.from({ length: count }, (_, index) => getPosition(index));
}

function createTaps(positions: readonly number[], sourceCount: number, kernel: Kernel): Taps[] {
  return positions.map((position, index) => {
    // A kernel that is widened to the result's spacing averages, which prevents aliasing.
    const neighbor = positions.at(index === 0 ? 1 : index - 1) ?? position;
    const scale = Math.max(1, Math.abs(position - neighbor));
    const radius = (kernel.radius - EDGE_TOLERANCE) * scale;
    const isInside = position - radius > -1 && position + radius < sourceCount;
    if (!isInside && !kernel.skipsUnknown) return { firstIndex: 0, weights: [] };

    const firstIndex = Math.max(0, Math.ceil(position - radius));
    const lastIndex = Math.min(sourceCount - 1, Math.floor(position + radius));
    const weights: number[] = [];
    for (let cell = firstIndex; cell <= lastIndex; cell++) {
      weights.push(kernel.getWeight(Math.abs(cell - position) / scale));
    }
    const weightSum = sumValues(weights);
    return { firstIndex, weights: weights.map((weight) => weight / weightSum) };
  });
}

function convolveValues(
  values: Float32Array,
  start: number,
  stride: number,
  weights: number[],
  kernel: Kernel,
): number {
  let sum = 0;
  let knownWeight = 0;
  for (let tap = 0; tap < weights.length; tap++) {
    const value = values[start + tap * stride];
    if (kernel.skipsUnknown && Number.isNaN(value)) continue;
    sum += value * weights[tap];
    knownWeight += weights[tap];
  }
  return sum / knownWeight;
}

/** Samples `source` at every pair of the fractional `columns` and `rows`, one axis at a time. */
export function resampleRaster(
  source: Raster,
  columns: readonly number[],
  rows: readonly number[],
  kernel: Kernel,
): Float32Array {
  const width = columns.length;
  const columnTaps = createTaps(columns, source.width, kernel);
  const resampledRows = new Float32Array(width * source.height);
  for (let row = 0; row < source.height; row++) {
    for (let column = 0; column < width; column++) {
      const { firstIndex, weights } = columnTaps[column];
      const start = row * source.width + firstIndex;
      resampledRows[row * width + column] = convolveValues(
        source.values,
        start,
        1,
        weights,
        kernel,
      );
    }
  }

  const values = new Float32Array(width * rows.length);
  createTaps(rows, source.height, kernel).forEach(({ firstIndex, weights }, row) => {
    for (let column = 0; column < width; column++) {
      const start = firstIndex * width + column;
      values[row * width + column] = convolveValues(resampledRows, start, width, weights, kernel);
    }
  });
  return values;
}

export function resampleGrid(source: Grid, window: GridWindow, kernel: Kernel): Grid {
  const scale = 2 ** (source.zoom - window.zoom);
  const columns = createPositions(
    window.width,
    (index) => (window.left + index) * scale - source.left,
  );
  const rows = createPositions(window.height, (index) => (window.top + index) * scale - source.top);
  return { ...window, values: resampleRaster(source, columns, rows, kernel) };
}
