/**
 * Usage: tsx dev/checks/checkTerrain.ts DIRECTORY
 *
 * On DIRECTORY/dem.tif, compares the served slope classes with `gdaldem slope`, and the shadow
 * with plain 30 m sampling. Needs GDAL.
 */
import { join } from 'node:path';
import { expandBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds, getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { getPixelWindow } from '@forcella/core/terrain/grid';
import { HEIGHT_TILE_ZOOM } from '@forcella/core/terrain/heightTile';
import { computeShadowMap } from '@forcella/core/terrain/shadowMap';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { createGeoTiffElevationModel } from '@forcella/server/elevation/geoTiffElevationModel';
import { getSlopePixel, renderSlopeTile } from '@forcella/server/terrain/slopeTile';
import { createSurfaceReader } from '@forcella/server/terrain/surfaceReader';
import sharp from 'sharp';
import { computeGdalSlopes } from '../terrain/gdalSlopes';
import { getPlainIllumination } from '../terrain/plainIllumination';

const MIN_SLOPE_AGREEMENT = 0.98;
/** More than a tile's width, so that every checked tile lies inside the data. */
const EDGE_MARGIN_M = 8000;
const SHADOW_SAMPLES_PER_SIDE = 64;
const SHADOW_TIMES = [
  '2027-03-15T06:30Z',
  '2027-03-15T12:00Z',
  '2027-06-21T18:30Z',
  '2027-10-15T14:30Z',
  '2027-12-21T09:00Z',
];

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: checkTerrain.ts DIRECTORY');
const demPath = join(directory, 'dem.tif');
const model = createGeoTiffElevationModel(await indexGeoTiffs([demPath]));
const readSurface = createSurfaceReader(model);
const addresses = listTiles(
  getTileRange(expandBounds(model.bounds, -EDGE_MARGIN_M), HEIGHT_TILE_ZOOM),
);

function createTally() {
  let equalCount = 0;
  let totalCount = 0;
  return {
    compareValues(actual: ArrayLike<number>, expected: ArrayLike<number>): void {
      totalCount += expected.length;
      for (let index = 0; index < expected.length; index++) {
        if (Object.is(actual[index], expected[index])) equalCount++;
      }
    },
    reportAgreement(title: string, minAgreement: number): void {
      const agreement = totalCount === 0 ? 0 : equalCount / totalCount;
      console.log(
        `${title}: ${(agreement * 100).toFixed(2)}% of ${totalCount}, needs ${minAgreement * 100}%`,
      );
      if (agreement < minAgreement) process.exitCode = 1;
    },
  };
}

const slopeTally = createTally();
const shadowTally = createTally();
for (const address of addresses) {
  const bytes = await sharp(await renderSlopeTile(model, address))
    .raw()
    .toBuffer();
  const expectedPixels = Uint32Array.from(await computeGdalSlopes(demPath, address), getSlopePixel);
  slopeTally.compareValues(new Uint32Array(new Uint8Array(bytes).buffer), expectedPixels);

  const surface = await readSurface(getTileBounds(address));
  const window = getPixelWindow(address, SHADOW_SAMPLES_PER_SIDE);
  for (const timestampMs of SHADOW_TIMES.map(Date.parse)) {
    shadowTally.compareValues(
      computeShadowMap(surface, window, timestampMs).values,
      computeShadowMap(surface, window, timestampMs, getPlainIllumination).values,
    );
  }
}
slopeTally.reportAgreement('Slope pixels in the class of gdaldem slope', MIN_SLOPE_AGREEMENT);
shadowTally.reportAgreement('Shadow rays equal to plain 30 m sampling', 1);
