import { constants, copyFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createBlockCache } from './blockCache';
import { indexGeoTiffs, writeElevationIndex } from './elevationIndex';
import { type Kernel, LINEAR_KERNEL } from './kernels';
import { createMosaic } from './mosaic';
import { OVERVIEW_EXTENSION, writeOverviewFile } from './overviewFile';
import { planOverviews } from './overviewPlan';
import { listCellLats, listCellLons, type RasterFile } from './rasterGeometry';

const OVERVIEW_KERNEL: Kernel = { ...LINEAR_KERNEL, skipsUnknown: true };

export interface ElevationImport {
  filePaths: readonly string[];
  outputDirectory: string;
  /** Receives the finished share from 0 to 1. */
  onProgress?: (share: number) => void;
}

/**
 * Copies GeoTIFFs into `outputDirectory` and adds overviews for low zooms. Building them decodes
 * every block, so a damaged file fails here and not when a tile is served.
 */
export async function importElevation({
  filePaths,
  outputDirectory,
  onProgress,
}: ElevationImport): Promise<void> {
  const { levels } = await indexGeoTiffs(filePaths);
  const [sourceFiles] = levels;
  const plannedLevels = planOverviews(sourceFiles);
  const fileCount = sourceFiles.length + plannedLevels.flat().length;
  let writtenCount = 0;
  await mkdir(outputDirectory, { recursive: true });

  const blockCache = createBlockCache();
  for (const geometries of plannedLevels) {
    const finerMosaic = createMosaic(levels[levels.length - 1], blockCache);
    const files: RasterFile[] = [];
    for (const geometry of geometries) {
      const path = join(
        outputDirectory,
        `overview-${levels.length}-${files.length}${OVERVIEW_EXTENSION}`,
      );
      const values = await finerMosaic.sampleGrid(
        listCellLons(geometry),
        listCellLats(geometry),
        OVERVIEW_KERNEL,
      );
      files.push(await writeOverviewFile(path, geometry, values));
      onProgress?.(++writtenCount / fileCount);
    }
    levels.push(files);
  }

  const copies: RasterFile[] = [];
  for (const file of sourceFiles) {
    const path = join(outputDirectory, `source-${copies.length}.tif`);
    await copyFile(file.path, path, constants.COPYFILE_FICLONE);
    copies.push({ ...file, path });
    onProgress?.(++writtenCount / fileCount);
  }
  await writeElevationIndex(outputDirectory, { levels: levels.with(0, copies) });
}
