import { getPlaneDistanceM, type PlanePoint } from '../plane';
import { createFractalNoise } from '../random';
import { computeDrainage } from './drainage';
import { createGrid, sampleGrid, type SquareGrid } from './grid';
import { createValleyFloors } from './valleys';

/** Coarse grids settle the side valleys, fine grids add the gullies. */
const LEVELS = [
  { size: 128, iterationCount: 12 },
  { size: 256, iterationCount: 6 },
  { size: 512, iterationCount: 3 },
  { size: 1024, iterationCount: 2 },
];
const HILLSIDE_SLOPE = 0.8;
/** Above this catchment, water cuts a channel that is flatter than the hillside. */
const CHANNEL_CATCHMENT_M2 = 70_000;
const CHANNEL_CONCAVITY = 0.33;
const SWEEP_COUNT = 12;
const DRAINAGE_JITTER = 0.7;

/** Areas with a higher maximum slope, which raises summits close to the main valley. */
const MASSIFS = [
  { x: -2900, y: -500, radiusM: 1100, hardness: 0.95 },
  { x: 2700, y: 900, radiusM: 1100, hardness: 1.1 },
  { x: -2700, y: 3600, radiusM: 900, hardness: 0.8 },
  { x: 3100, y: -3600, radiusM: 900, hardness: 0.6 },
];

const getHardnessVariation = createFractalNoise(21, 4200, 3);
const getRoughness = createFractalNoise(22, 520, 3);

/** Solves the eikonal equation for a cell from its lowest neighbours on two perpendicular axes. */
function solveElevationM(firstM: number, secondM: number, riseM: number): number {
  const differenceM = Math.abs(firstM - secondM);
  return differenceM < riseM
    ? (firstM + secondM + Math.sqrt(2 * riseM ** 2 - differenceM ** 2)) / 2
    : Math.min(firstM, secondM) + riseM;
}

/** Fast sweeping: returns the surface that rises from `floors` with the given `slopes`. */
function raiseSlopes(floors: SquareGrid, slopes: Float32Array): SquareGrid {
  const { size, cellSizeM } = floors;
  const values = floors.values.slice();
  const getLowerM = (cell: number, offset: number) =>
    Math.min(values[cell - offset], values[cell + offset]);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let rowStep = 1; rowStep < size - 1; rowStep++) {
      const row = sweep % 4 < 2 ? rowStep : size - 1 - rowStep;
      for (let columnStep = 1; columnStep < size - 1; columnStep++) {
        const cell = row * size + (sweep % 2 === 0 ? columnStep : size - 1 - columnStep);
        if (floors.values[cell] !== Infinity) continue;
        const riseM = slopes[cell] * cellSizeM;
        values[cell] = Math.min(
          solveElevationM(getLowerM(cell, 1), getLowerM(cell, size), riseM),
          solveElevationM(getLowerM(cell, size + 1), getLowerM(cell, size - 1), riseM * Math.SQRT2),
        );
      }
    }
  }
  return fillBorder({ ...floors, values });
}

function fillBorder(grid: SquareGrid): SquareGrid {
  const { size, values } = grid;
  values.copyWithin(0, size, 2 * size).copyWithin(-size, -2 * size, -size);
  for (let rowStart = 0; rowStart < values.length; rowStart += size) {
    values[rowStart] = values[rowStart + 1];
    values[rowStart + size - 1] = values[rowStart + size - 2];
  }
  return grid;
}

function getRockHardness(point: PlanePoint): number {
  return MASSIFS.reduce(
    (sum, massif) =>
      sum + massif.hardness * Math.exp(-((getPlaneDistanceM(point, massif) / massif.radiusM) ** 2)),
    1 + 0.3 * getHardnessVariation(point) + 0.3 * getRoughness(point),
  );
}

function createHillsideSlopes(size: number): Float32Array {
  return createGrid(size, (point) => HILLSIDE_SLOPE * getRockHardness(point)).values;
}

/**
 * Approaches the steady state of the stream power law, in which a channel's slope falls with its
 * catchment: route the water, rebuild the surface from the resulting slopes, and repeat.
 */
export function createErodedSurface(): SquareGrid {
  const initialSize = LEVELS[0].size;
  let surface = raiseSlopes(createValleyFloors(initialSize), createHillsideSlopes(initialSize));
  for (const { size, iterationCount } of LEVELS) {
    const floors = createValleyFloors(size);
    const hillsideSlopes = createHillsideSlopes(size);
    surface = createGrid(size, (point) => sampleGrid(surface, point));
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      const areas = computeDrainage(surface, DRAINAGE_JITTER).catchment.values;
      const slopes = hillsideSlopes.map(
        (slope, cell) => slope / (1 + areas[cell] / CHANNEL_CATCHMENT_M2) ** CHANNEL_CONCAVITY,
      );
      surface = raiseSlopes(floors, slopes);
    }
  }
  return surface;
}
