import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import { convertLatToRow, convertLonToColumn } from '@forcella/core/terrain/grid';
import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it } from 'vitest';
import { createHorizonReader, HORIZON_TILE_ZOOM } from './horizonTiles';
import { indexGeoTiffs, readElevationIndex } from './elevationIndex';
import { createGeoTiffElevationModel } from './geoTiffElevationModel';
import { importElevation } from './importElevation';
import { CUBIC_KERNEL } from './kernels';
import { computeSurfaceTile, readSurfaceTile } from './surfaceTiles';

async function importRamp() {
  const directory = await createTemporaryDirectory();
  const inputPath = await writeElevationFile(
    directory,
    (eastM, northM) => 1500 + 0.3 * eastM + 0.1 * northM,
    { southWest: [-5000, -5000], northEast: [5000, 7000] },
  );
  const outputDirectory = join(directory, 'output');
  await importElevation({ filePaths: [inputPath], outputDirectory });
  return { inputPath, outputDirectory };
}

it('works after the input is deleted and the output is moved', async () => {
  const { inputPath, outputDirectory } = await importRamp();
  await rm(inputPath);
  await rename(outputDirectory, `${outputDirectory}-moved`);

  const model = createGeoTiffElevationModel(await readElevationIndex(`${outputDirectory}-moved`));

  expect(await model.getElevations([ORIGIN])).toEqual([expect.closeTo(1500)]);
});

it('serves a low zoom from the overviews alone', async () => {
  const index = await readElevationIndex((await importRamp()).outputDirectory);
  await rm(index.levels[0][0].path);
  const window = {
    zoom: 7,
    left: convertLonToColumn(ORIGIN.lon, 7),
    top: convertLatToRow(ORIGIN.lat, 7),
    width: 2,
    height: 2,
  };

  const { values } = await createGeoTiffElevationModel(index).readGrid(window, CUBIC_KERNEL);

  expect(values[0]).toBeCloseTo(1500, -1);
});

it('stores the surface tile that the GeoTIFF itself gives', async () => {
  const { inputPath, outputDirectory } = await importRamp();
  const { surfaceDirectory } = await readElevationIndex(outputDirectory);
  const address = getTileAddress(ORIGIN, 12);
  const sourceModel = createGeoTiffElevationModel(await indexGeoTiffs([inputPath]));

  expect(readSurfaceTile(surfaceDirectory, address)).toEqual(
    await computeSurfaceTile(sourceModel, address),
  );
});

it('stores horizons toward the south and none toward the north', async () => {
  const { horizonDirectory } = await readElevationIndex((await importRamp()).outputDirectory);
  const readHorizon = createHorizonReader(
    horizonDirectory,
    getTileAddress(ORIGIN, HORIZON_TILE_ZOOM),
  );

  expect([24, 0].map((direction) => readHorizon(direction)?.length)).toEqual([258 ** 2, undefined]);
});
