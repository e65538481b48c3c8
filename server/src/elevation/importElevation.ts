import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  formatTileAddress,
  getTileRange,
  listTiles,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import { sumValues } from '@forcella/core/math/sumValues';
import { HEIGHT_TILE_BYTES, HEIGHT_TILE_ZOOM } from '@forcella/core/terrain/heightTile';
import { createWorkerCaller } from '../import/workers';
import { getHorizonTileBytes, HORIZON_TILE_ZOOM } from './horizonTiles';
import { indexGeoTiffs, writeElevationIndex } from './elevationIndex';
import type * as importTasks from './importTasks';
import { planOverviews } from './overviewPlan';
import { getRasterBounds, type RasterFile } from './rasterGeometry';
import { RAW_RASTER_EXTENSION } from './rawRasterFile';

/** One task writes a square of up to this many surface tiles a side. */
const BATCH_WIDTH = 16;
/** A height tile, plus 10% for its block maxima. */
const SURFACE_TILE_BYTES = 1.1 * HEIGHT_TILE_BYTES;

const runTask = createWorkerCaller<typeof importTasks>(new URL('importTasks.ts', import.meta.url));

interface ElevationImport {
  filePaths: readonly string[];
  outputDirectory: string;
  /** Receives the finished fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Lists each tile of `zoom` that `files` touch once, in batches of adjacent tiles. */
function planTiles(files: readonly RasterFile[], zoom: number): TileAddress[][] {
  const batches = new Map<string, Map<string, TileAddress>>();
  for (const file of files) {
    for (const address of listTiles(getTileRange(getRasterBounds(file), zoom))) {
      const key = [address.x, address.y].map((index) => Math.floor(index / BATCH_WIDTH)).join();
      const batch = batches.get(key) ?? new Map<string, TileAddress>();
      batches.set(key, batch.set(formatTileAddress(address), address));
    }
  }
  return [...batches.values()].map((batch) => [...batch.values()]);
}

export async function estimateElevationBytes(filePaths: readonly string[]): Promise<number> {
  const [files] = (await indexGeoTiffs(filePaths)).levels;
  const rasters = [files, ...planOverviews(files)].flat();
  const cellCount = sumValues(rasters.map(({ width, height }) => width * height));
  const surfaceTileCount = planTiles(files, HEIGHT_TILE_ZOOM).flat().length;
  const horizonBytes = sumValues(
    planTiles(files, HORIZON_TILE_ZOOM).flat().map(getHorizonTileBytes),
  );
  return (
    cellCount * Float32Array.BYTES_PER_ELEMENT +
    surfaceTileCount * SURFACE_TILE_BYTES +
    horizonBytes
  );
}

/**
 * Decodes GeoTIFFs into `outputDirectory`, and adds overviews for low zooms and the surface and
 * horizon tiles for shadows. A corrupt file therefore fails here and not when a tile is served.
 */
export async function importElevation({
  filePaths,
  outputDirectory,
  onProgress,
}: ElevationImport): Promise<void> {
  const [geoTiffs] = (await indexGeoTiffs(filePaths)).levels;
  const overviewLevels = planOverviews(geoTiffs);
  const surfaceBatches = planTiles(geoTiffs, HEIGHT_TILE_ZOOM);
  const horizonAddresses = planTiles(geoTiffs, HORIZON_TILE_ZOOM).flat();
  const taskCount =
    geoTiffs.length +
    overviewLevels.flat().length +
    surfaceBatches.length +
    horizonAddresses.length;
  let finishedCount = 0;

  const getPath = (level: number, index: number) =>
    join(outputDirectory, `level-${level}-${index}${RAW_RASTER_EXTENSION}`);
  const waitForTasks = <Result>(tasks: Promise<Result>[]) =>
    Promise.all(tasks.map((task) => task.finally(() => onProgress?.(++finishedCount / taskCount))));

  await mkdir(outputDirectory, { recursive: true });
  const levels = [
    await waitForTasks(
      geoTiffs.map((file, index) => runTask('convertGeoTiff', file, getPath(0, index))),
    ),
  ];
  for (const [finerLevel, geometries] of overviewLevels.entries()) {
    const tasks = geometries.map((geometry, index) =>
      runTask('writeOverview', levels[finerLevel], geometry, getPath(finerLevel + 1, index)),
    );
    levels.push(await waitForTasks(tasks));
  }
  const surfaceDirectory = join(outputDirectory, 'surface');
  await waitForTasks(
    surfaceBatches.map((batch) => runTask('writeSurfaceTiles', levels, batch, surfaceDirectory)),
  );
  const horizonDirectory = join(outputDirectory, 'horizon');
  await waitForTasks(
    horizonAddresses.map((address) =>
      runTask('writeHorizons', { levels, surfaceDirectory }, address, horizonDirectory),
    ),
  );
  await writeElevationIndex(outputDirectory, { levels, surfaceDirectory, horizonDirectory });
}
