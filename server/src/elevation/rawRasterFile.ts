// A raw raster file holds blocks of Float32 values, row by row. The index holds its geometry.
// Reading a block needs no decoding, which takes over 100 ms for a block of a Copernicus GeoTIFF.
import { open, writeFile } from 'node:fs/promises';
import { copyCells, createCells, listBlocks } from './blocks';
import { readGeoTiffCells } from './geoTiffFile';
import type { CellRange, RasterFile, RasterGeometry } from './rasterGeometry';

export const RAW_RASTER_EXTENSION = '.f32';
const BLOCK_SIZE = 256;

function getByteOffset({ width }: RasterFile, [left, top, , bottom]: CellRange): number {
  return (top * width + left * (bottom - top)) * Float32Array.BYTES_PER_ELEMENT;
}

/** Writes `values` as one block. */
export async function writeRawRaster(
  path: string,
  geometry: RasterGeometry,
  values: Float32Array,
): Promise<RasterFile> {
  await writeFile(path, values);
  return { ...geometry, path, blockWidth: geometry.width, blockHeight: geometry.height };
}

export async function convertGeoTiff(source: RasterFile, path: string): Promise<RasterFile> {
  const file = { ...source, path, blockWidth: BLOCK_SIZE, blockHeight: BLOCK_SIZE };
  const roundUp = (size: number) => Math.ceil(size / BLOCK_SIZE) * BLOCK_SIZE;
  const windows = listBlocks(
    { ...source, blockWidth: roundUp(source.blockWidth), blockHeight: roundUp(source.blockHeight) },
    [0, 0, source.width, source.height],
  );
  const handle = await open(path, 'w');
  try {
    for (const window of windows) {
      const values = await readGeoTiffCells(source.path, window);
      for (const block of listBlocks(file, window)) {
        const blockValues = createCells(block);
        copyCells(values, window, blockValues, block);
        const bytes = new Uint8Array(blockValues.buffer);
        const { bytesWritten } = await handle.write(
          bytes,
          0,
          bytes.length,
          getByteOffset(file, block),
        );
        if (bytesWritten < bytes.length) throw new Error(`The disk of ${path} is full`);
      }
    }
  } finally {
    await handle.close();
  }
  return file;
}

export async function readRawBlock(file: RasterFile, block: CellRange): Promise<Float32Array> {
  const values = createCells(block);
  const handle = await open(file.path);
  try {
    const { bytesRead } = await handle.read(
      values,
      0,
      values.byteLength,
      getByteOffset(file, block),
    );
    if (bytesRead < values.byteLength) throw new Error(`Elevation file ${file.path} is truncated`);
    return values;
  } finally {
    await handle.close();
  }
}
