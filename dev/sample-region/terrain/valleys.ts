import { getPlaneDistanceM, smoothLine } from '../plane';
import { createFractalNoise, createWarp } from '../random';
import { createGrid, getCellCenter, listCellsWithin, type SquareGrid } from './grid';

type ValleyVertex = [x: number, y: number, floorElevationM: number, halfWidthM: number];

/** The valley floors, from head to mouth. Erosion grows all ridges and side valleys from them. */
// prettier-ignore
const VALLEYS: ValleyVertex[][] = [
  // The main valley runs north to south, so its floor is in shadow on spring mornings.
  [[-3500, 16000, 1350, 60], [-3200, 12000, 1230, 160], [-1500, 8500, 1120, 200], [-700, 5200, 1030, 200], [300, 2600, 970, 260], [-250, 0, 900, 520], [-600, -2200, 820, 260], [300, -4300, 680, 330], [1500, -6200, 600, 200], [2300, -10500, 520, 350]],
  [[-5000, 3500, 1800, 30], [-4400, 2400, 1470, 120], [-3500, 1750, 1412, 330], [-2600, 1500, 1400, 200], [-1700, 1350, 1150, 40], [-150, 700, 918, 90]],
  [[4700, -900, 1800, 40], [3400, -1700, 1440, 240], [2300, -2000, 1290, 170], [1000, -1900, 1020, 40], [-500, -2400, 808, 70]],
  [[3900, 4900, 1750, 30], [2100, 4300, 1330, 80], [0, 3300, 986, 60]],
  [[-4300, -4900, 1500, 30], [-2200, -4700, 1050, 50], [400, -4500, 672, 60]],
  [[-16000, -9000, 760, 300], [-9000, -11500, 660, 400], [-3000, -10000, 580, 420], [2300, -10500, 520, 520], [9000, -12500, 460, 450], [16000, -11000, 400, 500]],
  [[-8500, 11000, 1650, 40], [-10500, 5500, 1280, 160], [-8600, 0, 1050, 220], [-10600, -6000, 840, 160], [-9000, -11500, 660, 240]],
  [[8000, 10500, 1700, 40], [10500, 5000, 1280, 180], [8600, -500, 1020, 220], [10500, -6500, 720, 160], [9000, -12500, 460, 260]],
  [[8000, 15000, 1750, 40], [3500, 11500, 1400, 140], [-1500, 8500, 1120, 90]],
  [[-15500, 14500, 1700, 60], [-9000, 15000, 1450, 140], [-3200, 12000, 1230, 90]],
  [[-16000, 8000, 1650, 40], [-13500, 5000, 1400, 100], [-9700, 3000, 1175, 80]],
  [[-16000, -1500, 1450, 40], [-13000, -3000, 1150, 100], [-9900, -4500, 892, 80]],
  [[16000, 12000, 1750, 40], [13500, 8000, 1500, 120], [10500, 5000, 1280, 80]],
  [[16000, 500, 1500, 40], [13000, -2200, 1150, 120], [9600, -3500, 870, 80]],
  [[4800, -5600, 1450, 30], [7500, -6300, 1050, 80], [10300, -7200, 690, 60]],
];

const MEANDER_AMPLITUDE_M = 130;
const WIDTH_VARIATION = 0.5;
const SMOOTHING_PASS_COUNT = 7;
/** The floor rises from its axis, which keeps the river there. */
const FLOOR_CROSS_SLOPE = 0.07;

const warpPoint = createWarp(11, 2200, 2);
const getWidthVariation = createFractalNoise(13, 2200, 2);

function listAxisPoints(vertices: ValleyVertex[]) {
  // Elevation and width are smoothed as a second line, so that they stay paired with the axis.
  const axis = smoothLine(
    vertices.map(([x, y]) => ({ x, y })),
    SMOOTHING_PASS_COUNT,
  );
  const sections = smoothLine(
    vertices.map(([, , x, y]) => ({ x, y })),
    SMOOTHING_PASS_COUNT,
  );
  return axis.map((point, index) => ({
    center: warpPoint(point, MEANDER_AMPLITUDE_M),
    elevationM: sections[index].x,
    halfWidthM: sections[index].y * (1 + WIDTH_VARIATION * getWidthVariation(point)),
  }));
}

/** Gives each cell of the floor the elevation of the nearest point on the valley's axis. */
function rasterizeValley(grid: SquareGrid, vertices: ValleyVertex[]) {
  const floorCells = new Map<number, { distanceM: number; elevationM: number }>();
  for (const { center, elevationM, halfWidthM } of listAxisPoints(vertices)) {
    for (const cell of listCellsWithin(grid, center, Math.max(halfWidthM, grid.cellSizeM))) {
      const distanceM = getPlaneDistanceM(center, getCellCenter(grid, cell));
      if (distanceM < (floorCells.get(cell)?.distanceM ?? Infinity)) {
        floorCells.set(cell, { distanceM, elevationM });
      }
    }
  }
  return floorCells;
}

/** Returns the elevation of the valley floors, and `Infinity` in every other cell. */
export function createValleyFloors(size: number): SquareGrid {
  const floors = createGrid(size, () => Infinity);
  const { values } = floors;
  for (const vertices of VALLEYS) {
    for (const [cell, { distanceM, elevationM }] of rasterizeValley(floors, vertices)) {
      values[cell] = Math.min(values[cell], elevationM + distanceM * FLOOR_CROSS_SLOPE);
    }
  }
  return floors;
}
