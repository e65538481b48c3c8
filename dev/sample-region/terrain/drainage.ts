import TinyQueue from 'tinyqueue';
import { createRandom } from '../random';
import type { SquareGrid } from './grid';

export const NO_RECEIVER = -1;

export interface Drainage {
  /** The cell into which each cell drains. `NO_RECEIVER` on the border. */
  receivers: Int32Array;
  /** The area that drains through each cell, in square metres. */
  catchment: SquareGrid;
}

function listNeighborSteps(size: number) {
  return [1, size, size + 1, size - 1].flatMap((offset, index) => {
    const length = index < 2 ? 1 : Math.SQRT2;
    return [
      { offset, length },
      { offset: -offset, length },
    ];
  });
}

/** Priority flood: visits cells from the border upwards, so that depressions drain too. */
function floodFromBorder({ size, values }: SquareGrid) {
  const steps = listNeighborSteps(size);
  const receivers = new Int32Array(values.length).fill(NO_RECEIVER);
  const isQueued = new Uint8Array(values.length);
  const queue = new TinyQueue<number>([], (first, second) => values[first] - values[second]);
  values.forEach((_, cell) => {
    if (cell >= size && cell < values.length - size && (cell + 1) % size > 1) return;
    isQueued[cell] = 1;
    queue.push(cell);
  });
  const visitedCells: number[] = [];
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    visitedCells.push(cell);
    for (const { offset } of steps) {
      if (isQueued[cell + offset] !== 0) continue;
      isQueued[cell + offset] = 1;
      receivers[cell + offset] = cell;
      queue.push(cell + offset);
    }
  }
  return { receivers, visitedCells };
}

/**
 * Routes water down the steepest descent. `jitter` from 0 to 1 randomizes the slopes that are
 * compared; without it, channels align with the grid's eight directions.
 */
export function computeDrainage(elevation: SquareGrid, jitter: number): Drainage {
  const { size, values, cellSizeM } = elevation;
  const { receivers, visitedCells } = floodFromBorder(elevation);
  const steps = listNeighborSteps(size);
  const getRandom = createRandom(size);
  const isDrained = new Uint8Array(values.length);
  for (const cell of visitedCells) {
    isDrained[cell] = 1;
    if (receivers[cell] === NO_RECEIVER) continue;
    let maxSlope = 0;
    for (const { offset, length } of steps) {
      if (!isDrained[cell + offset]) continue;
      const slope = ((values[cell] - values[cell + offset]) / length) * getRandom(1 - jitter, 1);
      if (slope <= maxSlope) continue;
      maxSlope = slope;
      receivers[cell] = cell + offset;
    }
  }
  const areas = new Float32Array(values.length).fill(cellSizeM ** 2);
  for (const cell of visitedCells.reverse()) {
    if (receivers[cell] !== NO_RECEIVER) areas[receivers[cell]] += areas[cell];
  }
  return { receivers, catchment: { ...elevation, values: areas } };
}
