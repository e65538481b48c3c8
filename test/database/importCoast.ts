import { join } from 'node:path';
import { getBounds } from '@forcella/core/geometry/bounds';
import { baseMapImportStep } from '@forcella/server/base-map/baseMapImportStep';
import { openDatabase } from '@forcella/server/database/database';
import { importRegion } from '@forcella/server/import/importRegion';
import type { ImportStep } from '@forcella/server/import/importStep';
import { runOsmium } from '@forcella/server/import/runTool';
import { wayImportStep } from '@forcella/server/ways/wayImportStep';
import type { OsmFixture } from '../builders/osm';
import { createPoint, type LocalPoint } from '../builders/track';
import { writeOsmFile } from './importFixture';
import { createTemporaryStorage } from './temporaryStorage';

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
}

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

/** Cuts an extract out of `coast` and builds its base map. Call `removeStorage` after the tests. */
export async function importCoast(coast: Coast, earlierSteps: readonly ImportStep[] = []) {
  const { box, cutArguments = ['--set-bounds'] } = coast;
  const storage = await createTemporaryStorage();
  try {
    const sourcePath = await writeOsmFile(storage.dataDirectory, createFixture(coast));
    const osmPath = join(storage.dataDirectory, 'extract.osm.pbf');
    const bounds = getBounds(box.map((corner) => createPoint(corner)));
    await runOsmium(['extract', `--bbox=${bounds.join()}`, ...cutArguments, sourcePath], osmPath);
    const messages: string[] = [];
    const { schema } = await importRegion({
      ...storage,
      osmPath,
      demPaths: [],
      steps: [...earlierSteps, wayImportStep, baseMapImportStep],
      reportProgress: (message) => messages.push(message),
    });
    const database = openDatabase(storage.databaseUrl, { schema });
    return {
      database,
      warning: messages.find((message) => message.startsWith('Warning')),
      removeStorage: () => database.end().then(storage.removeStorage),
    };
  } catch (error) {
    await storage.removeStorage();
    throw error;
  }
}
