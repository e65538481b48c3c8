import TinyQueue from 'tinyqueue';
import { getPlaneDistanceM, type PlanePoint } from '../plane';
import { getCell, getCellCenter, type SquareGrid } from '../terrain/grid';

/** Above 0.5, a steady climb costs less than a level stretch followed by a steep one. */
const STEEPNESS_EXPONENT = 0.62;

/** King and knight moves, so that a corridor has sixteen directions. */
const STEPS = [-2, -1, 0, 1, 2]
  .flatMap((rows, _, offsets) => offsets.map((columns) => ({ rows, columns })))
  .filter(({ rows, columns }) => rows % 2 !== 0 || columns % 2 !== 0)
  .map((step) => ({ ...step, length: Math.hypot(step.rows, step.columns) }));

interface CorridorOptions {
  elevation: SquareGrid;
  /** A cost factor of at least 1 for each cell. */
  costs: SquareGrid;
  maxSlope: number;
}

/** Finds the cheapest line over the terrain with A*. */
export function findCorridor(
  from: PlanePoint,
  to: PlanePoint,
  { elevation, costs, maxSlope }: CorridorOptions,
): PlanePoint[] {
  const { size, cellSizeM, values } = elevation;
  const startCell = getCell(elevation, from);
  const goalCell = getCell(elevation, to);
  const totalCosts = new Float64Array(values.length).fill(Infinity);
  const previousCells = new Int32Array(values.length);
  const queue = new TinyQueue(
    [{ cell: startCell, cost: 0, priority: 0 }],
    (first, second) => first.priority - second.priority,
  );
  totalCosts[startCell] = 0;
  for (let entry = queue.pop(); entry && entry.cell !== goalCell; entry = queue.pop()) {
    if (entry.cost > totalCosts[entry.cell]) continue;
    for (const { rows, columns, length } of STEPS) {
      const cell = entry.cell + rows * size + columns;
      if (cell < 0 || cell >= values.length || Math.abs((cell % size) - (entry.cell % size)) > 2)
        continue;
      const slope = (values[cell] - values[entry.cell]) / (length * cellSizeM);
      const steepness = (1 + (slope / maxSlope) ** 2) ** STEEPNESS_EXPONENT;
      const cost = entry.cost + length * steepness * costs.values[cell];
      if (cost >= totalCosts[cell]) continue;
      totalCosts[cell] = cost;
      previousCells[cell] = entry.cell;
      queue.push({
        cell,
        cost,
        priority: cost + getPlaneDistanceM(getCellCenter(elevation, cell), to) / cellSizeM,
      });
    }
  }
  const innerPoints: PlanePoint[] = [];
  for (let cell = previousCells[goalCell]; cell !== startCell; cell = previousCells[cell]) {
    innerPoints.push(getCellCenter(elevation, cell));
  }
  return [from, ...innerPoints.reverse(), to];
}
