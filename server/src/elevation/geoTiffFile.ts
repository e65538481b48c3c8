import { stat } from 'node:fs/promises';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { getErrorMessage } from '../errors/getErrorMessage';
import { registerDeflateDecoder } from './deflateDecoder';
import type { CellRange, RasterFile } from './rasterGeometry';
import { findUnsupportedFeature } from './geoTiffSupport';

/** Values outside this range are undeclared nodata, such as -9999 or -32768. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
/** Strips of a few rows are joined, because each read opens the file. */
const MIN_BLOCK_CELL_COUNT = 256 * 256;
const RASTER_TYPE_POINT = 2;

registerDeflateDecoder();

class ElevationFileError extends Error {
  constructor(path: string, problem: string, options?: ErrorOptions) {
    super(`Elevation file ${path} ${problem}`, options);
  }
}

async function readImage<Result>(
  path: string,
  read: (image: GeoTIFFImage) => Promise<Result>,
): Promise<Result> {
  try {
    const tiff = await fromFile(path);
    try {
      return await read(await tiff.getImage());
    } finally {
      await tiff.close();
    }
  } catch (cause) {
    if (cause instanceof ElevationFileError) throw cause;
    const reason = getErrorMessage(cause);
    throw new ElevationFileError(path, `is not a readable GeoTIFF: ${reason}`, { cause });
  }
}

/** geotiff reads zeros past the end of a file, which would pass for sea level. */
async function assertComplete(
  path: string,
  { fileDirectory, isTiled }: GeoTIFFImage,
): Promise<void> {
  const offsets = (await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [];
  const byteCounts =
    (await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts')) ?? [];
  const { size } = await stat(path);
  for (let index = 0; index < offsets.length; index++) {
    if (Number(offsets[index]) + Number(byteCounts[index]) > size) {
      throw new ElevationFileError(path, `is truncated after ${size} bytes`);
    }
  }
}

/** Reads and validates a file's header. */
export function inspectGeoTiff(path: string): Promise<RasterFile> {
  return readImage(path, async (image) => {
    const problem = await findUnsupportedFeature(image);
    if (problem) throw new ElevationFileError(path, problem);
    await assertComplete(path, image);

    const [originLon, originLat] = image.getOrigin();
    const [cellWidthDeg, cellHeightDeg] = image.getResolution().map(Math.abs);
    const originOffset = image.getGeoKeys()?.GTRasterTypeGeoKey === RASTER_TYPE_POINT ? 0.5 : 0;
    const tileWidth = image.getTileWidth();
    const tileHeight = image.getTileHeight();
    return {
      path,
      west: originLon - originOffset * cellWidthDeg,
      north: originLat + originOffset * cellHeightDeg,
      cellWidthDeg,
      cellHeightDeg,
      width: image.getWidth(),
      height: image.getHeight(),
      blockWidth: tileWidth,
      blockHeight: tileHeight * Math.ceil(MIN_BLOCK_CELL_COUNT / (tileWidth * tileHeight)),
    };
  });
}

/** Reads the elevations in `range`, with NaN for nodata. */
export function readGeoTiffCells(path: string, range: CellRange): Promise<Float32Array> {
  return readImage(path, async (image) => {
    const nodata = Math.fround(image.getGDALNoData() ?? NaN);
    const values = new Float32Array(await image.readRasters({ window: range, interleave: true }));
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (value === nodata || value < MIN_ELEVATION_M || value > MAX_ELEVATION_M)
        values[index] = NaN;
    }
    return values;
  });
}
