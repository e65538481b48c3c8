import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '@forcella/server/database/database';
import { importRegion } from '@forcella/server/import/importRegion';
import type { ImportStep } from '@forcella/server/import/importStep';
import { runTool } from '@forcella/server/import/runTool';
import { createOsmXml, type OsmFixture } from '../builders/osm';
import { createTemporaryStorage } from './temporaryStorage';

/** Writes `fixture` into `directory` and resolves to the path of the `.osm.pbf` file. */
export async function writeOsmFile(directory: string, fixture: OsmFixture): Promise<string> {
  const xmlPath = join(directory, 'fixture.osm');
  await writeFile(xmlPath, createOsmXml(fixture));
  await runTool('osmium', ['sort', xmlPath, '--overwrite', '--output', `${xmlPath}.pbf`]);
  return `${xmlPath}.pbf`;
}

/** Runs `steps` on `fixture` in a temporary database. Call `removeStorage` after the tests. */
export async function importFixture(
  fixture: OsmFixture,
  steps: readonly ImportStep[],
  demPaths: readonly string[] = [],
  seaPath?: string,
) {
  const storage = await createTemporaryStorage();
  try {
    const osmPath = await writeOsmFile(storage.dataDirectory, fixture);
    const options = { ...storage, osmPath, demPaths, seaPath, steps, reportProgress: () => {} };
    const finishedImport = await importRegion(options);
    const database = openDatabase(storage.databaseUrl, { schema: finishedImport.schema });
    const removeStorage = () => database.end().then(storage.removeStorage);
    return { ...options, ...finishedImport, database, removeStorage };
  } catch (error) {
    await storage.removeStorage();
    throw error;
  }
}
