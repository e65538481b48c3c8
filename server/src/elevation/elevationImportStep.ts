import { intersectsBounds } from '@forcella/core/geometry/bounds';
import type { ImportStep } from '../import/importStep';
import { readHeaderBounds } from '../import/regionBounds';
import { indexGeoTiffs } from './elevationIndex';
import { getElevationDirectory } from './importedElevation';
import { estimateElevationBytes, importElevation } from './importElevation';
import { getRasterBounds } from './rasterGeometry';

const PROGRESS_STEP_PERCENT = 20;

export const elevationImportStep: ImportStep = {
  title: 'Importing elevation',
  async checkInput({ demPaths, osmPath }) {
    const [files] = (await indexGeoTiffs(demPaths)).levels;
    const bounds = await readHeaderBounds(osmPath);
    if (bounds && !files.some((file) => intersectsBounds(getRasterBounds(file), bounds))) {
      throw new Error(`No elevation file overlaps the extract, whose bounds are ${bounds.join()}`);
    }
  },
  estimateFileBytes: ({ demPaths }) => estimateElevationBytes(demPaths),
  async runStep({ demPaths, directory, reportProgress }) {
    let reportedPercent = 0;
    await importElevation({
      filePaths: demPaths,
      outputDirectory: getElevationDirectory(directory),
      onProgress(fraction) {
        if (fraction * 100 < reportedPercent + PROGRESS_STEP_PERCENT) return;
        reportedPercent = Math.floor(fraction * 100);
        reportProgress(`Wrote ${reportedPercent}% of the elevation files`);
      },
    });
  },
};
