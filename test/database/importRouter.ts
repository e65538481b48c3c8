import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { elevationImportStep } from '@forcella/server/elevation/elevationImportStep';
import { routingImportStep } from '@forcella/server/routing/routingImportStep';
import { openValhallaRouter } from '@forcella/server/routing/valhallaRouter';
import { wayImportStep } from '@forcella/server/ways/wayImportStep';
import { afterAll } from 'vitest';
import { writeElevationFile } from '../builders/elevationFile';
import type { OsmFixture } from '../builders/osm';
import type { Relief } from '../builders/relief';
import { importFixture } from './importFixture';

/** Builds a graph that lasts for the test file. `relief` covers 3 km around `ORIGIN`. */
export async function importRouter(fixture: OsmFixture, relief: Relief = () => 1000) {
  const demDirectory = await mkdtemp(join(tmpdir(), 'forcella-'));
  afterAll(() => rm(demDirectory, { recursive: true }));
  const demPath = await writeElevationFile(demDirectory, relief);
  const region = await importFixture(
    fixture,
    [elevationImportStep, wayImportStep, routingImportStep],
    [demPath],
  );
  afterAll(region.removeStorage);
  return openValhallaRouter(region.directory, region.database);
}
