import { readFile, writeFile } from 'node:fs/promises';
import type { RasterFile, RasterGeometry } from './rasterGeometry';

/** An overview file is one block of raw Float32 values. The index holds its geometry. */
export const OVERVIEW_EXTENSION = '.f32';

export async function writeOverviewFile(
  path: string,
  geometry: RasterGeometry,
  values: Float32Array,
): Promise<RasterFile> {
  await writeFile(path, values);
  return { ...geometry, path, blockWidth: geometry.width, blockHeight: geometry.height };
}

export async function readOverviewFile(path: string): Promise<Float32Array> {
  return new Float32Array(new Uint8Array(await readFile(path)).buffer);
}
