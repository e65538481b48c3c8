import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getBounds } from '@forcella/core/geometry/bounds';
import { baseMapImportStep } from '@forcella/server/base-map/baseMapImportStep';
import { openDatabase } from '@forcella/server/database/database';
import type { StorageConfig } from '@forcella/server/database/storageConfig';
import { indexGeoTiffs, writeElevationIndex } from '@forcella/server/elevation/elevationIndex';
import { getElevationDirectory } from '@forcella/server/elevation/importedElevation';
import { importRegion } from '@forcella/server/import/importRegion';
import type { ImportStep } from '@forcella/server/import/importStep';
import { runOsmium } from '@forcella/server/import/runTool';
import { wayImportStep } from '@forcella/server/ways/wayImportStep';
import { writeElevationFile, type ElevationFile } from '../builders/elevationFile';
import type { OsmFixture } from '../builders/osm';
import { createPoint, type LocalPoint } from '../builders/track';
import { writeOsmFile } from './importFixture';

interface Coast {
  coastlines: LocalPoint[][];
  /** `borders` are the member ways of a national boundary. */
  countries: { borders: LocalPoint[][]; tags?: Record<string, string> }[];
  /** A short path starts at each. */
  pathStarts: LocalPoint[];
  /** The opposite corners of the extract. */
  box: LocalPoint[];
  /** For `osmium extract`. */
  cutArguments?: string[];
  /** By default, land and sea are both at 0 m. */
  elevation?: ElevationFile;
}

const SEA_LEVEL_FILE: ElevationFile = {
  relief: () => 0,
  southWest: [-25_000, -25_000],
  northEast: [65_000, 25_000],
  cellWidthArcSec: 60,
};
const COUNTRY_TAGS = { type: 'boundary', boundary: 'administrative', admin_level: '2' };

function createFixture({ coastlines, countries, pathStarts }: Coast): OsmFixture {
  const borders = countries.flatMap((country) => country.borders);
  return {
    ways: [
      ...borders.map((points) => ({ points, tags: {} })),
      ...coastlines.map((points) => ({ points, tags: { natural: 'coastline' } })),
      ...pathStarts.map((start) => ({
        points: [start, [start[0], start[1] + 10] as LocalPoint],
        tags: { highway: 'path' },
      })),
    ],
    relations: countries.map((country) => ({
      members: country.borders.map((border) => borders.indexOf(border) + 1),
      tags: { ...COUNTRY_TAGS, ...country.tags },
    })),
  };
}

/** The real step would also compute the shadow tiles. */
function createElevationStep(file: ElevationFile): ImportStep {
  return {
    title: 'Indexing elevation',
    async runStep({ directory }) {
      const outputDirectory = getElevationDirectory(directory);
      await mkdir(outputDirectory);
      const demPath = await writeElevationFile(outputDirectory, file.relief, file);
      await writeElevationIndex(outputDirectory, await indexGeoTiffs([demPath]));
    },
  };
}

/** Cuts an extract out of `coast` and builds its base map. The caller ends `database`. */
export async function importCoast(storage: StorageConfig, coast: Coast) {
  const { box, cutArguments = ['--set-bounds'], elevation = SEA_LEVEL_FILE } = coast;
  const sourcePath = await writeOsmFile(storage.dataDirectory, createFixture(coast));
  const osmPath = join(storage.dataDirectory, 'extract.osm.pbf');
  const bounds = getBounds(box.map((corner) => createPoint(corner)));
  await runOsmium(
    ['extract', '--overwrite', `--bbox=${bounds.join()}`, ...cutArguments, sourcePath],
    osmPath,
  );
  const messages: string[] = [];
  const { schema } = await importRegion({
    ...storage,
    osmPath,
    demPaths: [],
    steps: [createElevationStep(elevation), wayImportStep, baseMapImportStep],
    reportProgress: (message) => messages.push(message),
  });
  return {
    database: openDatabase(storage.databaseUrl, { schema }),
    warning: messages.find((message) => message.startsWith('Warning')),
  };
}
