/**
 * Usage: tsx dev/checks/checkTerrain.ts DIRECTORY
 *
 * On DIRECTORY/dem.tif, compares the served slope classes with `gdaldem slope`, rays with plain
 * 30 m sampling, and the shadow that an import serves at each zoom with rays. Needs GDAL.
 *
 * Slope is compared twice. On the server's own cells, the classes must be equal. A UTM grid shares
 * no projection or scale with the server, but any two grids sample different points and so differ
 * along class limits. There the server must agree with GDAL as well as GDAL does with itself in the
 * next UTM zone.
 */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getShadowTileSet } from '@forcella/core/api/tileSets';
import { expandBounds, getBoundsCenter } from '@forcella/core/geometry/bounds';
import {
  getTileAddress,
  getTileBounds,
  getTileRange,
  listTiles,
  type TileAddress,
} from '@forcella/core/geometry/tiles';
import { getPixelWindow } from '@forcella/core/terrain/grid';
import { HEIGHT_TILE_ZOOM } from '@forcella/core/terrain/heightTile';
import { listShadowCastingTiles, listSunwardTiles } from '@forcella/core/terrain/shadow';
import { ILLUMINATION_CODES, traceShadowMap } from '@forcella/core/terrain/shadowMap';
import { getSlopeClassIndex } from '@forcella/core/terrain/slope';
import {
  type ElevationIndex,
  indexGeoTiffs,
  readElevationIndex,
} from '@forcella/server/elevation/elevationIndex';
import { createGeoTiffElevationModel } from '@forcella/server/elevation/geoTiffElevationModel';
import { importElevation } from '@forcella/server/elevation/importElevation';
import { createSurfaceReader, type SurfaceReader } from '@forcella/server/elevation/surfaceReader';
import { computeTileShadow } from '@forcella/server/terrain/shadowTile';
import { renderSlopeTile, SLOPE_PALETTE } from '@forcella/server/terrain/slopeTile';
import sharp from 'sharp';
import { computeGdalSlopes, getTileGrid, getUtmGrid } from '../terrain/gdalSlopes';
import { getPlainIllumination } from '../terrain/plainIllumination';

const MIN_SLOPE_AGREEMENT = 0.98;
/** Agreement varies by this much with the size and position of the cells. */
const GRID_TOLERANCE = 0.005;
/** More than a tile's width, so that every checked tile lies inside the data. */
const EDGE_MARGIN_M = 8000;
const SHADOW_SAMPLES_PER_SIDE = 64;
const MIN_SHADOW_AGREEMENT = 0.99;
const SHADOW_TIMESTAMPS_MS = [
  '2027-03-15T05:35Z',
  '2027-03-15T05:50Z',
  '2027-03-15T06:05Z',
  '2027-03-15T06:30Z',
  '2027-03-15T12:00Z',
  '2027-06-21T18:00Z',
  '2027-06-21T18:30Z',
  '2027-10-15T14:30Z',
  '2027-12-21T09:00Z',
].map(Date.parse);

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: checkTerrain.ts DIRECTORY');
const demPath = join(directory, 'dem.tif');
const model = createGeoTiffElevationModel(await indexGeoTiffs([demPath]));
const addresses = listTiles(
  getTileRange(expandBounds(model.bounds, -EDGE_MARGIN_M), HEIGHT_TILE_ZOOM),
);

function getMatchFraction(actual: ArrayLike<number>[], expected: ArrayLike<number>[]): number {
  let equalCount = 0;
  let totalCount = 0;
  expected.forEach((values, tileIndex) => {
    totalCount += values.length;
    for (let index = 0; index < values.length; index++) {
      if (Object.is(actual[tileIndex][index], values[index])) equalCount++;
    }
  });
  return totalCount === 0 ? 0 : equalCount / totalCount;
}

function reportAgreement(title: string, agreement: number, minAgreement: number): void {
  const formatPercent = (fraction: number) => `${(fraction * 100).toFixed(2)}%`;
  console.log(`${title}: ${formatPercent(agreement)}, needs ${formatPercent(minAgreement)}`);
  if (agreement < minAgreement) process.exitCode = 1;
}

async function readServedPixels(address: TileAddress): Promise<Uint32Array> {
  const image = sharp(await renderSlopeTile(model, address));
  return new Uint32Array(new Uint8Array(await image.raw().toBuffer()).buffer);
}

function computeGdalPixels(getGrid: typeof getTileGrid): Promise<Uint32Array[]> {
  return Promise.all(
    addresses.map(async (address) =>
      Uint32Array.from(
        await computeGdalSlopes(demPath, address, getGrid(address)),
        (slopeDeg) => SLOPE_PALETTE[getSlopeClassIndex(slopeDeg) + 1],
      ),
    ),
  );
}

async function checkSlope(): Promise<void> {
  const servedPixels = await Promise.all(addresses.map(readServedPixels));
  reportAgreement(
    'Slope classes equal to gdaldem on the same grid',
    getMatchFraction(servedPixels, await computeGdalPixels(getTileGrid)),
    MIN_SLOPE_AGREEMENT,
  );
  const utmPixels = await computeGdalPixels(getUtmGrid);
  const nextZonePixels = await computeGdalPixels((address) => getUtmGrid(address, 1));
  reportAgreement(
    'Slope classes equal to gdaldem on a UTM grid',
    getMatchFraction(servedPixels, utmPixels),
    getMatchFraction(nextZonePixels, utmPixels) - GRID_TOLERANCE,
  );
}

async function checkRays({ readSurface }: SurfaceReader): Promise<void> {
  const fastValues: Uint8Array[] = [];
  const plainValues: Uint8Array[] = [];
  for (const address of addresses) {
    const bounds = getTileBounds(address);
    const window = getPixelWindow(address, SHADOW_SAMPLES_PER_SIDE);
    const surface = await readSurface(listShadowCastingTiles(bounds));
    for (const timestampMs of SHADOW_TIMESTAMPS_MS) {
      const sunwardSurface = await readSurface(listSunwardTiles(bounds, timestampMs));
      fastValues.push(traceShadowMap(sunwardSurface, window, timestampMs).values);
      plainValues.push(traceShadowMap(surface, window, timestampMs, getPlainIllumination).values);
    }
  }
  reportAgreement(
    'Shadow rays equal to plain 30 m sampling',
    getMatchFraction(fastValues, plainValues),
    1,
  );
}

/** Checks the central tile of `zoom`. Samples that are unknown in both maps do not count. */
async function checkShadowTile(
  reader: SurfaceReader,
  { horizonDirectory }: ElevationIndex,
  zoom: number,
): Promise<void> {
  const address = getTileAddress(getBoundsCenter(model.bounds), zoom);
  const surface = await reader.readSurface(listShadowCastingTiles(getTileBounds(address)));
  const agreements: number[] = [];
  for (const timestampMs of SHADOW_TIMESTAMPS_MS) {
    const served = await computeTileShadow(reader, address, timestampMs, horizonDirectory);
    const traced = traceShadowMap(surface, served, timestampMs);
    const isKnown = (_value: number, index: number) =>
      [served, traced].some(({ values }) => values[index] !== ILLUMINATION_CODES.unknown);
    agreements.push(
      getMatchFraction([served.values.filter(isKnown)], [traced.values.filter(isKnown)]),
    );
  }
  const title = `Shadow tile of zoom ${zoom} equal to rays, at the worst time`;
  reportAgreement(title, Math.min(...agreements), MIN_SHADOW_AGREEMENT);
}

async function checkShadow(): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'forcella-'));
  try {
    await importElevation({ filePaths: [demPath], outputDirectory });
    const index = await readElevationIndex(outputDirectory);
    const reader = createSurfaceReader(model, index.surfaceDirectory);
    await checkRays(reader);
    const { minZoom, maxZoom } = getShadowTileSet(0);
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) await checkShadowTile(reader, index, zoom);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

console.log(`Checking ${addresses.length} tiles of zoom ${HEIGHT_TILE_ZOOM}`);
await checkShadow();
await checkSlope();
