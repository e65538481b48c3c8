import type { Bounds } from '@forcella/core/geometry/bounds';
import type { StorageConfig } from '../config';
import { openDatabase, withTransaction } from '../database/database';
import { getErrorMessage } from '../errors/getErrorMessage';
import {
  createImport,
  finishImport,
  removeUnusedImports,
  type FinishedImport,
  type ImportLocation,
} from './importRecords';
import type { ImportInput, ImportStep } from './importStep';
import { HIGHWAY_BOUNDS_MODULE, measureHighwayBounds, readHeaderBounds } from './regionBounds';
import { runOsm2pgsql } from './runOsm2pgsql';
import { runTool } from './runTool';
import { withImportLock } from './withImportLock';

const REQUIRED_TOOLS = ['osm2pgsql', 'osmium'];

interface ImportOptions extends StorageConfig, ImportInput {
  steps: readonly ImportStep[];
  reportProgress: (message: string) => void;
}

async function runSteps(
  options: ImportOptions,
  location: ImportLocation,
  headerBounds: Bounds | undefined,
): Promise<FinishedImport> {
  const { databaseUrl, steps, reportProgress, elevationAttribution = '' } = options;
  const luaModules = steps.flatMap((step) => step.luaModule ?? []);
  if (!headerBounds) luaModules.push(HIGHWAY_BOUNDS_MODULE);
  reportProgress('Loading OpenStreetMap data');
  await runOsm2pgsql({ ...options, ...location, luaModules });

  const database = openDatabase(databaseUrl, { schema: location.schema });
  try {
    const bounds = headerBounds ?? (await measureHighwayBounds(database));
    for (const step of steps) {
      reportProgress(step.title);
      await step.run({ ...options, database, directory: location.directory, bounds });
    }
    reportProgress('Switching to the new data');
    const finishedImport = { ...location, bounds, elevationAttribution };
    await withTransaction(database, async (transaction) => {
      for (const step of steps) await step.publish?.(transaction);
      await finishImport(transaction, finishedImport);
    });
    for (const step of steps) await step.afterPublish?.(database);
    return finishedImport;
  } finally {
    await database.end();
  }
}

/**
 * Imports into a new schema and directory. Servers see them only after the last transaction, so a
 * failed or killed import leaves the served data whole.
 */
export async function importRegion(options: ImportOptions): Promise<FinishedImport> {
  const { databaseUrl, dataDirectory, osmPath, steps, reportProgress } = options;
  for (const tool of REQUIRED_TOOLS) await runTool(tool, ['--version']);
  const headerBounds = await readHeaderBounds(osmPath);
  for (const step of steps) await step.checkInput?.(options);

  return withImportLock(databaseUrl, async (database) => {
    await removeUnusedImports(database, dataDirectory);
    try {
      return await runSteps(options, await createImport(database, dataDirectory), headerBounds);
    } catch (error) {
      await removeUnusedImports(database, dataDirectory).catch((cleanupError: unknown) => {
        reportProgress(`Cleanup is left to the next import: ${getErrorMessage(cleanupError)}`);
      });
      throw error;
    }
  });
}
