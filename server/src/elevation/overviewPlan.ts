import { getRasterBounds, type RasterGeometry } from './rasterGeometry';

const FILE_WIDTH = 512;
const REDUCTION_FACTOR = 4;
/** At 16 cells per degree, all of Europe has under a million cells. */
const COARSEST_CELL_SIZE_DEG = 1 / 16;

/** Returns the squares of a worldwide grid that touch any of `sources`. */
function planLevel(sources: readonly RasterGeometry[], cellSizeDeg: number): RasterGeometry[] {
  const fileSizeDeg = FILE_WIDTH * cellSizeDeg;
  const geometries = new Map<string, RasterGeometry>();
  for (const [west, south, east, north] of sources.map(getRasterBounds)) {
    for (let y = Math.floor(south / fileSizeDeg); y < north / fileSizeDeg; y++) {
      for (let x = Math.floor(west / fileSizeDeg); x < east / fileSizeDeg; x++) {
        geometries.set(`${x}/${y}`, {
          west: x * fileSizeDeg,
          north: (y + 1) * fileSizeDeg,
          cellWidthDeg: cellSizeDeg,
          cellHeightDeg: cellSizeDeg,
          width: FILE_WIDTH,
          height: FILE_WIDTH,
        });
      }
    }
  }
  return [...geometries.values()];
}

/** Returns the files of each overview level. The first is 2 to 4 times coarser than `sources`. */
export function planOverviews(sources: readonly RasterGeometry[]): RasterGeometry[][] {
  const finestCellSizeDeg = sources.reduce(
    (size, source) => Math.min(size, source.cellWidthDeg),
    Infinity,
  );
  let cellSizeDeg = 2 ** Math.ceil(Math.log2(2 * finestCellSizeDeg));
  const levels = [planLevel(sources, cellSizeDeg)];
  while (cellSizeDeg < COARSEST_CELL_SIZE_DEG) {
    cellSizeDeg *= REDUCTION_FACTOR;
    levels.push(planLevel(sources, cellSizeDeg));
  }
  return levels;
}
