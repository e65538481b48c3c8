import type { GeoTIFFImage } from 'geotiff';

const MODEL_TYPE_GEOGRAPHIC = 2;
/** WGS 84 and ETRS89, in 2D and 3D. They differ by less than a metre. */
const SUPPORTED_CRS_CODES: unknown[] = [4326, 4979, 4258, 4937];
const METRE_CODE = 9001;
const MIN_BITS_PER_SAMPLE = 16;
/** A tile or strip is decoded whole. This many cells take 64 MiB. */
const MAX_TILE_CELL_COUNT = 4096 * 4096;

function findGeometryProblem(image: GeoTIFFImage): string | undefined {
  const geoKeys = image.getGeoKeys();
  const isGeographic =
    geoKeys?.GTModelTypeGeoKey === MODEL_TYPE_GEOGRAPHIC &&
    SUPPORTED_CRS_CODES.includes(geoKeys.GeographicTypeGeoKey);
  const [cellWidth = 0, cellHeight = 0] = image.fileDirectory.getValue('ModelPixelScale') ?? [];
  const [tieColumn, tieRow] = image.fileDirectory.getValue('ModelTiepoint') ?? [];
  const isNorthUp = cellWidth > 0 && cellHeight > 0 && tieColumn === 0 && tieRow === 0;
  return isGeographic && isNorthUp
    ? undefined
    : 'is not a north-up grid in EPSG:4326; convert it with gdalwarp -t_srs EPSG:4326 -r cubic';
}

async function findValueProblem(image: GeoTIFFImage): Promise<string | undefined> {
  const bandCount = image.getSamplesPerPixel();
  const bitCount = image.getBitsPerSample();
  if (bandCount !== 1 || bitCount < MIN_BITS_PER_SAMPLE) {
    return `must have 1 band of at least ${MIN_BITS_PER_SAMPLE} bits, has ${bandCount} of ${bitCount} bits`;
  }
  const metadata = await image.getGDALMetadata(0);
  if (Number(metadata?.SCALE ?? 1) !== 1 || Number(metadata?.OFFSET ?? 0) !== 0) {
    return 'has scaled values; convert it with gdal_translate -unscale -ot Float32';
  }
  const unitCode: unknown = image.getGeoKeys()?.VerticalUnitsGeoKey ?? METRE_CODE;
  return unitCode === METRE_CODE
    ? undefined
    : `must be in metres, has unit EPSG:${String(unitCode)}`;
}

function findLayoutProblem(image: GeoTIFFImage): string | undefined {
  const tileCellCount = image.getTileWidth() * image.getTileHeight();
  const isOneStrip = !image.isTiled && image.getTileHeight() === image.getHeight();
  // geotiff misreads a list of block offsets, and the predictor, in a big-endian file.
  const isDecodable =
    image.littleEndian || (isOneStrip && !image.fileDirectory.hasTag('Predictor'));
  return isDecodable && tileCellCount <= MAX_TILE_CELL_COUNT
    ? undefined
    : 'is big-endian or has oversized blocks; convert it with gdal_translate -co TILED=YES';
}

/** Returns why `image` cannot serve as elevation data, as the predicate of a sentence. */
export async function findUnsupportedFeature(image: GeoTIFFImage): Promise<string | undefined> {
  return findGeometryProblem(image) ?? (await findValueProblem(image)) ?? findLayoutProblem(image);
}
