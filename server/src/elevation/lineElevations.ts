import { getBounds } from '@forcella/core/geometry/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { GeoRaster, Mosaic } from './mosaic';
import { getRasterColumn, getRasterRow } from './rasterGeometry';

/** Consecutive coordinates within this many cells of the first share one read. */
const BATCH_RADIUS_CELL_COUNT = 48;

function splitIntoBatches(coordinates: readonly Coordinate[], radiusDeg: number): Coordinate[][] {
  const batches: Coordinate[][] = [];
  for (const coordinate of coordinates) {
    const batch = batches.at(-1);
    const isNearby =
      batch &&
      Math.abs(coordinate.lat - batch[0].lat) < radiusDeg &&
      Math.abs(coordinate.lon - batch[0].lon) < radiusDeg;
    if (isNearby) batch.push(coordinate);
    else batches.push([coordinate]);
  }
  return batches;
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function interpolateElevation(raster: GeoRaster, { lat, lon }: Coordinate): number | undefined {
  const { values, width, height } = raster;
  const column = getRasterColumn(raster, lon);
  const row = getRasterRow(raster, lat);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) return undefined;
  const index = Math.floor(row) * width + Math.floor(column);
  const northM = interpolateValue(values[index], values[index + 1], column % 1);
  const southM = interpolateValue(values[index + width], values[index + width + 1], column % 1);
  const elevationM = interpolateValue(northM, southM, row % 1);
  return Number.isNaN(elevationM) ? undefined : elevationM;
}

export async function readLineElevations(
  mosaic: Mosaic,
  coordinates: readonly Coordinate[],
): Promise<(number | undefined)[]> {
  const elevationsM: (number | undefined)[] = [];
  for (const batch of splitIntoBatches(
    coordinates,
    BATCH_RADIUS_CELL_COUNT * mosaic.cellWidthDeg,
  )) {
    const raster = await mosaic.readRaster(getBounds(batch));
    for (const coordinate of batch)
      elevationsM.push(raster && interpolateElevation(raster, coordinate));
  }
  return elevationsM;
}
