import { writeFile } from 'node:fs/promises';
import type { RasterGeometry } from '@forcella/server/elevation/rasterGeometry';
import { writeArrayBuffer } from 'geotiff';

const MODEL_TYPE_GEOGRAPHIC = 2;
const WGS_84_CODE = 4326;

export async function writeGeoTiff(
  path: string,
  geometry: RasterGeometry,
  values: Float32Array,
): Promise<void> {
  const bytes = writeArrayBuffer(values, {
    width: geometry.width,
    height: geometry.height,
    ModelPixelScale: [geometry.cellWidthDeg, geometry.cellHeightDeg, 0],
    ModelTiepoint: [0, 0, 0, geometry.west, geometry.north, 0],
    GTModelTypeGeoKey: MODEL_TYPE_GEOGRAPHIC,
    GeographicTypeGeoKey: WGS_84_CODE,
  });
  await writeFile(path, new Uint8Array(bytes));
}
