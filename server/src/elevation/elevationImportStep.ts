import { join } from 'node:path';
import { intersectsBounds } from '@forcella/core/geometry/bounds';
import type { ImportStep } from '../import/importStep';
import { type ElevationIndex, indexGeoTiffs, readElevationIndex } from './elevationIndex';
import { estimateElevationBytes, importElevation } from './importElevation';
import { getRasterBounds } from './rasterGeometry';

const SUBDIRECTORY = 'elevation';
const PROGRESS_STEP_PERCENT = 20;

export function readImportedElevation(importDirectory: string): Promise<ElevationIndex> {
  return readElevationIndex(join(importDirectory, SUBDIRECTORY));
}

export const elevationImportStep: ImportStep = {
  title: 'Importing elevation',
  async checkInput({ demPaths }) {
    await indexGeoTiffs(demPaths);
  },
  estimateFileBytes: ({ demPaths }) => estimateElevationBytes(demPaths),
  async runStep({ demPaths, directory, bounds, reportProgress }) {
    let reportedPercent = 0;
    await importElevation({
      filePaths: demPaths,
      outputDirectory: join(directory, SUBDIRECTORY),
      onProgress(fraction) {
        if (fraction * 100 < reportedPercent + PROGRESS_STEP_PERCENT) return;
        reportedPercent = Math.floor(fraction * 100);
        reportProgress(`Wrote ${reportedPercent}% of the elevation files`);
      },
    });
    const [sourceFiles] = (await readImportedElevation(directory)).levels;
    if (!sourceFiles.some((file) => intersectsBounds(getRasterBounds(file), bounds))) {
      throw new Error(`No elevation file overlaps the extract, whose bounds are ${bounds.join()}`);
    }
  },
};
