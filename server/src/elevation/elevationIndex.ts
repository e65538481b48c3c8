import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { z } from 'zod';
import { inspectGeoTiff } from './geoTiffFile';
import type { RasterFile } from './rasterGeometry';

const INDEX_FILE_NAME = 'index.json';

/** The files of an elevation model, as plain data that a worker thread can receive. */
export interface ElevationIndex {
  /** The source files first, then ever coarser overviews of them. */
  levels: RasterFile[][];
  /** Holds the surface tiles. Without it, each is computed when it is needed. */
  surfaceDirectory?: string;
  /** Holds the horizon tiles. Without it, shadows of every zoom take a sweep. */
  horizonDirectory?: string;
}

const fileSchema = z.object({
  path: z.string(),
  west: z.number(),
  north: z.number(),
  cellWidthDeg: z.number().positive(),
  cellHeightDeg: z.number().positive(),
  width: z.int().positive(),
  height: z.int().positive(),
  blockWidth: z.int().positive(),
  blockHeight: z.int().positive(),
});
const indexSchema = z.object({
  levels: z.array(z.array(fileSchema).min(1)).min(1),
  surfaceDirectory: z.string().optional(),
  horizonDirectory: z.string().optional(),
});

function mapPaths(
  { levels, surfaceDirectory, horizonDirectory }: ElevationIndex,
  mapPath: (path: string) => string,
): ElevationIndex {
  return {
    levels: levels.map((files) => files.map((file) => ({ ...file, path: mapPath(file.path) }))),
    surfaceDirectory: surfaceDirectory && mapPath(surfaceDirectory),
    horizonDirectory: horizonDirectory && mapPath(horizonDirectory),
  };
}

/** Indexes files where they are. With no overviews, this suits a small area only. */
export async function indexGeoTiffs(filePaths: readonly string[]): Promise<ElevationIndex> {
  if (filePaths.length === 0) throw new RangeError('filePaths must not be empty');
  const files: RasterFile[] = [];
  for (const path of filePaths) files.push(await inspectGeoTiff(path));
  return { levels: [files] };
}

/** Stores file names without `directory`, so that it can be moved. */
export async function writeElevationIndex(directory: string, index: ElevationIndex): Promise<void> {
  await writeFile(join(directory, INDEX_FILE_NAME), JSON.stringify(mapPaths(index, basename)));
}

export async function readElevationIndex(directory: string): Promise<ElevationIndex> {
  const json = await readFile(join(directory, INDEX_FILE_NAME), 'utf8');
  return mapPaths(indexSchema.parse(JSON.parse(json)), (fileName) => join(directory, fileName));
}
