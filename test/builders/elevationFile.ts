import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { getBounds } from '@forcella/core/geometry/bounds';
import { writeGeoTiff } from '@forcella/dev/terrain/writeGeoTiff';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { createGeoTiffElevationModel } from '@forcella/server/elevation/geoTiffElevationModel';
import {
  cropGeometry,
  getCellRange,
  listCellLats,
  listCellLons,
} from '@forcella/server/elevation/rasterGeometry';
import { type Relief, sampleRelief } from './relief';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createPoint, type LocalPoint, ORIGIN } from './track';

interface ElevationFileOptions {
  southWest?: LocalPoint;
  northEast?: LocalPoint;
  cellWidthArcSec?: number;
}

/** Writes a GeoTIFF of `relief`, by default 3 km around `ORIGIN`, and returns its path. */
export async function writeElevationFile(
  directory: string,
  relief: Relief,
  options: ElevationFileOptions = {},
): Promise<string> {
  const { southWest = [-3000, -3000], northEast = [3000, 3000], cellWidthArcSec = 1 } = options;
  const bounds = getBounds([createPoint(southWest), createPoint(northEast)]);
  const originGeometry = {
    west: ORIGIN.lon,
    north: ORIGIN.lat,
    cellWidthDeg: cellWidthArcSec / 3600,
    cellHeightDeg: 1 / 3600,
    width: 0,
    height: 0,
  };
  const geometry = cropGeometry(originGeometry, getCellRange(originGeometry, bounds, bounds));
  const path = join(directory, `${randomUUID()}.tif`);
  await writeGeoTiff(
    path,
    geometry,
    sampleRelief(relief, listCellLons(geometry), listCellLats(geometry)),
  );
  return path;
}

export type ElevationFile = ElevationFileOptions & { relief: Relief };

/** Writes and indexes GeoTIFFs that are removed when the current test ends. */
export async function createElevationIndex(...files: ElevationFile[]) {
  const directory = await createTemporaryDirectory();
  return indexGeoTiffs(
    await Promise.all(files.map((file) => writeElevationFile(directory, file.relief, file))),
  );
}

export async function createElevationModel(...files: ElevationFile[]) {
  return createGeoTiffElevationModel(await createElevationIndex(...files));
}
