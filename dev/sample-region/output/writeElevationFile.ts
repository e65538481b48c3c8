import { rm } from 'node:fs/promises';
import { writeGeoTiff } from '../../terrain/writeGeoTiff';
import { runTool } from '@forcella/server/import/runTool';
import { getSquareBounds, TERRAIN_RADIUS_M } from '../plane';
import { SAMPLE_FILES } from '../sampleFiles';
import type { SquareGrid } from '../terrain/grid';

const COMPRESSION_OPTIONS = '-ot Int16 -co TILED=YES -co COMPRESS=DEFLATE -co PREDICTOR=2';

export async function writeElevationFile({ size, values }: SquareGrid): Promise<void> {
  const [west, south, east, north] = getSquareBounds(TERRAIN_RADIUS_M);
  const cellSize = { cellWidthDeg: (east - west) / size, cellHeightDeg: (north - south) / size };
  const uncompressedPath = `${SAMPLE_FILES.elevation}.uncompressed`;
  await writeGeoTiff(
    uncompressedPath,
    { west, north, ...cellSize, width: size, height: size },
    values,
  );
  // The geotiff package writes neither tiles nor compression.
  await runTool('gdal_translate', [
    ...COMPRESSION_OPTIONS.split(' '),
    uncompressedPath,
    SAMPLE_FILES.elevation,
  ]).finally(() => rm(uncompressedPath));
}
