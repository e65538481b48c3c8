import { METERS_PER_DEGREE } from '@forcella/core/geometry/sphere';
import { CELLS_PER_TILE, convertColumnToLon, convertRowToLat } from '@forcella/core/terrain/grid';
import { createBlockCache } from './blockCache';
import type { ElevationIndex } from './elevationIndex';
import type { ElevationModel } from './elevationModel';
import { readLineElevations } from './lineElevations';
import { createMosaic } from './mosaic';
import { getCombinedBounds } from './rasterGeometry';
import { createPositions } from './resample';

export function createGeoTiffElevationModel({ levels }: ElevationIndex): ElevationModel {
  const blockCache = createBlockCache();
  const mosaics = levels.map((files) => createMosaic(files, blockCache));
  const [sourceFiles] = levels;
  const [sourceMosaic] = mosaics;
  const cellHeightDeg = sourceFiles.reduce((size, file) => Math.max(size, file.cellHeightDeg), 0);

  return {
    bounds: getCombinedBounds(sourceFiles),
    resolutionM: Math.max(1, Math.round(cellHeightDeg * METERS_PER_DEGREE)),
    getElevations: (coordinates) => readLineElevations(sourceMosaic, coordinates),
    async readGrid(window, kernel) {
      const { zoom, left, top, width, height } = window;
      const spacingDeg = 360 / (CELLS_PER_TILE * 2 ** zoom);
      const mosaic =
        mosaics.findLast(({ cellWidthDeg }) => cellWidthDeg <= spacingDeg) ?? sourceMosaic;
      const lons = createPositions(width, (index) => convertColumnToLon(left + index, zoom));
      const lats = createPositions(height, (index) => convertRowToLat(top + index, zoom));
      return { ...window, values: await mosaic.sampleGrid(lons, lats, kernel) };
    },
  };
}
