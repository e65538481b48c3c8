import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { writeArrayBuffer } from 'geotiff';
import { describe, expect, it } from 'vitest';
import { inspectGeoTiff, readGeoTiffCells } from './geoTiffFile';

function encodeGeoTiff(tags = {}, values = Float32Array.of(10, 20, 30, 0)) {
  const defaultTags = {
    width: 2,
    height: 2,
    ModelPixelScale: [0.5, 0.5, 0],
    ModelTiepoint: [0, 0, 0, 11, 47, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
  };
  return new Uint8Array(writeArrayBuffer(values, { ...defaultTags, ...tags }));
}

async function writeDem(content) {
  const path = join(await createTemporaryDirectory(), 'dem.tif');
  await writeFile(path, content);
  return path;
}

describe('inspectGeoTiff', () => {
  it('takes the tie point of a PixelIsPoint file as a cell centre', async () => {
    const file = await inspectGeoTiff(await writeDem(encodeGeoTiff({ GTRasterTypeGeoKey: 2 })));

    expect(file).toMatchObject({ west: 10.75, north: 47.25 });
  });

  it.each([
    ['a text file', 'not a TIFF', 'is not a readable GeoTIFF'],
    ['an empty file', '', 'is not a readable GeoTIFF'],
    ['a truncated file', encodeGeoTiff().subarray(0, -4), 'is truncated'],
    [
      'a projected file',
      encodeGeoTiff({ GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 32_632 }),
      'is not a north-up grid in EPSG:4326',
    ],
    ['a picture', encodeGeoTiff({}, new Uint8Array(12)), 'must have 1 band'],
  ])('rejects %s by its name', async (_kind, content, expectedProblem) => {
    const path = await writeDem(content);

    await expect(inspectGeoTiff(path)).rejects.toThrow(`Elevation file ${path} ${expectedProblem}`);
  });

  it('rejects a missing file', async () => {
    await expect(
      inspectGeoTiff(join(await createTemporaryDirectory(), 'none.tif')),
    ).rejects.toThrow('ENOENT');
  });
});

describe('readGeoTiffCells', () => {
  it('reads the declared nodata value as unknown', async () => {
    const path = await writeDem(encodeGeoTiff({ GDAL_NODATA: '0\0' }));

    expect([...(await readGeoTiffCells(path, [0, 0, 2, 2]))]).toEqual([10, 20, 30, NaN]);
  });

  it('rejects a block that does not decompress', async () => {
    const path = await writeDem(encodeGeoTiff({ Compression: 8 }));

    await expect(readGeoTiffCells(path, [0, 0, 2, 2])).rejects.toThrow(
      `${path} is not a readable GeoTIFF`,
    );
  });
});
