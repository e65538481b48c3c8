// The parts of an elevation import that run in worker threads.
import type { TileAddress } from '@forcella/core/geometry/tiles';
import { writeHorizonTile } from './horizonTiles';
import { createSurfaceReader } from './surfaceReader';
import { createBlockCache } from './blockCache';
import type { ElevationIndex } from './elevationIndex';
import { createGeoTiffElevationModel } from './geoTiffElevationModel';
import { type Kernel, LINEAR_KERNEL } from './kernels';
import { createMosaic } from './mosaic';
import { listCellLats, listCellLons, type RasterFile, type RasterGeometry } from './rasterGeometry';
import { convertGeoTiff, writeRawRaster } from './rawRasterFile';
import { computeSurfaceTile, writeSurfaceTile } from './surfaceTiles';

const OVERVIEW_KERNEL: Kernel = { ...LINEAR_KERNEL, skipsUnknown: true };

export { convertGeoTiff };

export async function writeOverview(
  finerFiles: RasterFile[],
  geometry: RasterGeometry,
  path: string,
): Promise<RasterFile> {
  const { sampleGrid } = createMosaic(finerFiles, createBlockCache());
  const values = await sampleGrid(listCellLons(geometry), listCellLats(geometry), OVERVIEW_KERNEL);
  return writeRawRaster(path, geometry, values);
}

export async function writeSurfaceTiles(
  levels: RasterFile[][],
  addresses: TileAddress[],
  directory: string,
): Promise<void> {
  const model = createGeoTiffElevationModel({ levels });
  for (const address of addresses) {
    const tile = await computeSurfaceTile(model, address);
    if (tile) await writeSurfaceTile(directory, tile);
  }
}

export function writeHorizons(
  index: ElevationIndex,
  address: TileAddress,
  directory: string,
): Promise<void> {
  const model = createGeoTiffElevationModel(index);
  return writeHorizonTile(createSurfaceReader(model, index.surfaceDirectory), address, directory);
}
