import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { intersectsBounds, type Bounds } from '@forcella/core/geometry/bounds';
import { createBlockCache } from '../elevation/blockCache';
import type { ElevationIndex } from '../elevation/elevationIndex';
import { LINEAR_KERNEL } from '../elevation/kernels';
import { createMosaic, type Mosaic } from '../elevation/mosaic';
import { getRasterBounds } from '../elevation/rasterGeometry';
import { createPositions } from '../elevation/resample';

// Valhalla reads SRTM's `.hgt` format: per square degree, big-endian Int16 metres by rows from the
// north-west, one arc second apart and including all four edges.

const SAMPLES_PER_DEGREE = 3600;
const SAMPLES_PER_SIDE = SAMPLES_PER_DEGREE + 1;
const UNKNOWN_ELEVATION = -32_768;
/** Few rows, because a 1 m source has 900 cells for each sample. */
const ROWS_PER_READ = 32;

function formatFileName([west, south]: Bounds): string {
  const formatDegrees = (degrees: number, digitCount: number) =>
    String(Math.abs(degrees)).padStart(digitCount, '0');
  const latText = `${south < 0 ? 'S' : 'N'}${formatDegrees(south, 2)}`;
  return `${latText}${west < 0 ? 'W' : 'E'}${formatDegrees(west, 3)}.hgt`;
}

function* listDegreeCells([west, south, east, north]: Bounds): Generator<Bounds> {
  for (let lat = Math.floor(south); lat < north; lat++) {
    for (let lon = Math.floor(west); lon < east; lon++) yield [lon, lat, lon + 1, lat + 1];
  }
}

async function* encodeCell(mosaic: Mosaic, [west, , , north]: Bounds): AsyncGenerator<DataView> {
  const lons = createPositions(SAMPLES_PER_SIDE, (column) => west + column / SAMPLES_PER_DEGREE);
  for (let firstRow = 0; firstRow < SAMPLES_PER_SIDE; firstRow += ROWS_PER_READ) {
    const lats = createPositions(
      Math.min(ROWS_PER_READ, SAMPLES_PER_SIDE - firstRow),
      (row) => north - (firstRow + row) / SAMPLES_PER_DEGREE,
    );
    const elevationsM = await mosaic.sampleGrid(lons, lats, LINEAR_KERNEL);
    const view = new DataView(new ArrayBuffer(elevationsM.length * Int16Array.BYTES_PER_ELEMENT));
    for (let index = 0; index < elevationsM.length; index++) {
      const elevationM = Math.round(elevationsM[index]);
      view.setInt16(
        index * Int16Array.BYTES_PER_ELEMENT,
        Number.isNaN(elevationM) ? UNKNOWN_ELEVATION : elevationM,
      );
    }
    yield view;
  }
}

/** Writes the elevation files, 26 MB each, from which Valhalla takes the gradient of every way. */
export async function writeGraphElevation(
  { levels: [files] }: ElevationIndex,
  bounds: Bounds,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const mosaic = createMosaic(files, createBlockCache());
  const fileBounds = files.map(getRasterBounds);
  for (const cell of listDegreeCells(bounds)) {
    if (!fileBounds.some((coveredBounds) => intersectsBounds(coveredBounds, cell))) continue;
    await writeFile(join(outputDirectory, formatFileName(cell)), encodeCell(mosaic, cell));
  }
}
