import simplify from 'simplify-js';
import { findMinimum } from '../findMinimum';
import { addMeanders } from '../meanders';
import type { SampleOsmWay, SampleTags } from '../osmData';
import { smoothLine, type PlanePoint } from '../plane';
import { NO_RECEIVER } from '../terrain/drainage';
import { getCellCenter, listCellsWithin } from '../terrain/grid';
import { getLakeOutline, LAKE_ELEVATION_M } from '../terrain/lake';
import type { SampleTerrain } from '../terrain/terrain';

export const STREAM_CATCHMENT_M2 = 450_000;
export const RIVER_CATCHMENT_M2 = 45_000_000;
const MIN_STREAM_CELL_COUNT = 8;
const NAME_SEARCH_RADIUS_M = 400;
const MEANDER_AMPLITUDE_M = 16;

/** Each name goes to the largest stream near its point. */
const STREAM_NAMES = [
  { x: -350, y: 0, name: 'Larcher Ache' },
  { x: -1800, y: 1350, name: 'Zirmbach' },
  { x: 2000, y: -2000, name: 'Falder Bach' },
  { x: 2000, y: 4200, name: 'Ochsenbach' },
  { x: -2200, y: -4700, name: 'Rio Planac' },
  { x: 1100, y: 50, name: 'Oswinbach' },
];
const CELL_PATH_TOLERANCE_M = 12;
const WATERCOURSE_TOLERANCE_M = 1.5;

/** Returns the cells of each stream, from its source to where it joins a larger one. */
function traceStreams({ receivers, catchment }: SampleTerrain): number[][] {
  const areas = catchment.values;
  const streamCells = [...areas.keys()].filter((cell) => areas[cell] > STREAM_CATCHMENT_M2);
  const mainDonors = new Map(
    streamCells
      .toSorted((first, second) => areas[first] - areas[second])
      .map((cell) => [receivers[cell], cell]),
  );
  return streamCells
    .filter((cell) => !mainDonors.has(cell))
    .map((sourceCell) => {
      const cells = [sourceCell];
      for (let cell = sourceCell; receivers[cell] !== NO_RECEIVER; cell = receivers[cell]) {
        cells.push(receivers[cell]);
        if (mainDonors.get(receivers[cell]) !== cell) break;
      }
      return cells;
    });
}

function createWatercourse(cellPath: PlanePoint[]): PlanePoint[] {
  const line = smoothLine(simplify(cellPath, CELL_PATH_TOLERANCE_M, true), 2);
  return simplify(addMeanders(line, MEANDER_AMPLITUDE_M), WATERCOURSE_TOLERANCE_M, true);
}

export function createWaterWays(terrain: SampleTerrain): SampleOsmWay[] {
  const { catchment } = terrain;
  const namedCells = STREAM_NAMES.map(({ name, ...point }) => ({
    name,
    cell: findMinimum(
      listCellsWithin(catchment, point, NAME_SEARCH_RADIUS_M),
      (cell) => -catchment.values[cell],
    ),
  }));
  const waterways = traceStreams(terrain)
    .filter((cells) => cells.length >= MIN_STREAM_CELL_COUNT)
    .flatMap((cells) => {
      const ownCells = cells.slice(0, -1);
      const name = namedCells.find(({ cell }) => ownCells.includes(cell))?.name;
      const nameTags: SampleTags = name ? { name } : {};
      const riverStart = ownCells.filter(
        (cell) => catchment.values[cell] < RIVER_CATCHMENT_M2,
      ).length;
      const points = cells.map((cell) => getCellCenter(catchment, cell));
      return [
        { points: points.slice(0, riverStart + 1), tags: { waterway: 'stream', ...nameTags } },
        { points: points.slice(riverStart), tags: { waterway: 'river', ...nameTags } },
      ];
    })
    .filter(({ points }) => points.length > 1)
    .map(({ points, tags }) => ({ points: createWatercourse(points), tags }));
  const lakeTags = {
    natural: 'water',
    water: 'lake',
    name: 'Zirmsee',
    ele: String(LAKE_ELEVATION_M),
  };
  return [...waterways, { points: getLakeOutline(), tags: lakeTags }];
}
