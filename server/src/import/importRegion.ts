import type { Bounds } from '@forcella/core/model/bounds';
import { openDatabase, withTransaction, type Database } from '../database/database';
import type { StorageConfig } from '../database/storageConfig';
import { getErrorMessage } from '../errors/getErrorMessage';
import { addCheckpoint, readCheckpoints } from './checkpoints';
import { checkDiskSpace, estimateDiskUse } from './diskSpace';
import {
  createImport,
  findResumableImport,
  finishImport,
  markImportResumable,
  removeUnusedImports,
  type FinishedImport,
  type ImportLocation,
  type LoadedImport,
} from './importRecords';
import type { ImportInput, ImportStep } from './importStep';
import { computeFingerprint } from './inputFingerprint';
import { HIGHWAY_BOUNDS_MODULE, measureHighwayBounds, readHeaderBounds } from './regionBounds';
import { runOsm2pgsql } from './runOsm2pgsql';
import { runStepGraph } from './runStepGraph';
import { runTool } from './runTool';
import { withImportLock } from './withImportLock';

const REQUIRED_TOOLS = ['osm2pgsql', 'osmium'];

interface ImportOptions extends StorageConfig, ImportInput {
  steps: readonly ImportStep[];
  reportProgress: (message: string) => void;
}

/** Gives `work` a pool of its own, so that it never waits for the connections of another step. */
function withImportSchema<Result>(
  { databaseUrl }: ImportOptions,
  { schema }: ImportLocation,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl, { schema });
  return work(database).finally(() => database.end());
}

/** Starts a new import. A failure here leaves nothing to resume, so it leaves nothing behind. */
async function loadOsmData(
  options: ImportOptions,
  database: Database,
  headerBounds: Bounds | undefined,
): Promise<LoadedImport> {
  const { dataDirectory, steps, reportProgress } = options;
  const luaModules = steps.flatMap((step) => step.luaModule ?? []);
  if (!headerBounds) luaModules.push(HIGHWAY_BOUNDS_MODULE);
  reportProgress('Loading OpenStreetMap data');
  try {
    const location = await createImport(database, dataDirectory);
    await runOsm2pgsql({ ...options, ...location, luaModules });
    const bounds =
      headerBounds ?? (await withImportSchema(options, location, measureHighwayBounds));
    return { ...location, bounds };
  } catch (error) {
    await removeUnusedImports(database, dataDirectory).catch((cleanupError: unknown) => {
      reportProgress(`Cleanup is left to the next import: ${getErrorMessage(cleanupError)}`);
    });
    throw error;
  }
}

async function runStep(
  options: ImportOptions,
  loadedImport: LoadedImport,
  { title, runStep }: ImportStep,
): Promise<void> {
  options.reportProgress(title);
  try {
    await withImportSchema(options, loadedImport, async (database) => {
      await runStep({ ...options, ...loadedImport, database });
      await addCheckpoint(database, title);
    });
    options.reportProgress(`${title}: finished`);
  } catch (error) {
    options.reportProgress(
      `${title} failed, and the same command resumes there: ${getErrorMessage(error)}`,
    );
    throw error;
  }
}

async function publishImport(
  options: ImportOptions,
  loadedImport: LoadedImport,
): Promise<FinishedImport> {
  const { steps, reportProgress, elevationAttribution = '' } = options;
  const finishedImport = { ...loadedImport, elevationAttribution };
  reportProgress('Switching to the new data');
  await withImportSchema(options, loadedImport, async (database) => {
    await withTransaction(database, async (transaction) => {
      for (const step of steps) await step.publishStep?.(transaction);
      await finishImport(transaction, finishedImport);
    });
    for (const step of steps) await step.afterPublish?.(database);
  });
  return finishedImport;
}

/**
 * Imports into a schema and directory of its own. Servers see them only after the last transaction,
 * so a failed or killed import leaves the served data whole. The same input then resumes it.
 */
export async function importRegion(options: ImportOptions): Promise<FinishedImport> {
  const { databaseUrl, dataDirectory, osmPath, steps, reportProgress } = options;
  for (const tool of REQUIRED_TOOLS) await runTool(tool, ['--version']);
  const headerBounds = await readHeaderBounds(osmPath);
  for (const step of steps) await step.checkInput?.(options);
  const fingerprint = await computeFingerprint(options, steps);

  return withImportLock(databaseUrl, async (database) => {
    const resumedImport = await findResumableImport(database, dataDirectory, fingerprint);
    await removeUnusedImports(database, dataDirectory, resumedImport?.id);
    const checkpoints = resumedImport
      ? await withImportSchema(options, resumedImport, readCheckpoints)
      : [];
    const remainingSteps = steps.filter(({ title }) => !checkpoints.includes(title));
    const diskUse = await estimateDiskUse(options, remainingSteps, resumedImport !== undefined);
    reportProgress(await checkDiskSpace(database, dataDirectory, diskUse));

    if (resumedImport) reportProgress(`Resuming import ${resumedImport.id}`);
    const loadedImport = resumedImport ?? (await loadOsmData(options, database, headerBounds));
    await markImportResumable(database, loadedImport, fingerprint);
    await runStepGraph(remainingSteps, (step) => runStep(options, loadedImport, step));
    return publishImport(options, loadedImport);
  });
}
