import { join } from 'node:path';
import { readElevationIndex, type ElevationIndex } from './elevationIndex';
import type { ElevationModel } from './elevationModel';
import { createGeoTiffElevationModel } from './geoTiffElevationModel';

export function getElevationDirectory(importDirectory: string): string {
  return join(importDirectory, 'elevation');
}

export function readImportedElevation(importDirectory: string): Promise<ElevationIndex> {
  return readElevationIndex(getElevationDirectory(importDirectory));
}

export async function openImportedElevation(importDirectory: string): Promise<ElevationModel> {
  return createGeoTiffElevationModel(await readImportedElevation(importDirectory));
}
