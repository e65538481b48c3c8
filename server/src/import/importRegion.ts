import { openDatabase, withTransaction } from '../database/database';
import type { StorageConfig } from '../database/storageConfig';
import { getErrorMessage } from '../errors/getErrorMessage';
import { addCheckpoint, readCheckpoints } from './checkpoints';
import { checkDiskSpace, estimateDiskUse, subtractWrittenBytes } from './diskSpace';
import { flushFiles } from './flushFiles';
import {
  createImport,
  findResumableImport,
  finishImport,
  removeUnusedImports,
  type FinishedImport,
  type ImportLocation,
} from './importRecords';
import type { ImportContext, ImportInput, ImportStep } from './importStep';
import { computeFingerprint } from './inputFingerprint';
import { readHeaderBounds, readRegionBounds } from './regionBounds';
import { getStorageArguments, runOsm2pgsql } from './runOsm2pgsql';
import { runStepGraph } from './runStepGraph';
import { runTool } from './runTool';
import { withImportLock } from './withImportLock';

const REQUIRED_TOOLS = ['osm2pgsql', 'osmium'];
const LOAD_TITLE = 'Loading OpenStreetMap data';

interface ImportOptions extends StorageConfig, ImportInput {
  steps: readonly ImportStep[];
  reportProgress: (message: string) => void;
}

/** Gives `work` a pool of its own, so that it never waits for the connections of another step. */
function withContext<Result>(
  options: ImportOptions,
  location: ImportLocation,
  work: (context: ImportContext) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(options.databaseUrl, { schema: location.schema });
  return work({ ...options, ...location, database }).finally(() => database.end());
}

function createLoadStep(steps: readonly ImportStep[]): ImportStep {
  const luaModules = steps.flatMap((step) => step.luaModule ?? []);
  return {
    title: LOAD_TITLE,
    runStep: async (context) =>
      runOsm2pgsql(context, luaModules, await getStorageArguments(context)),
  };
}

async function runWithCheckpoint(
  options: ImportOptions,
  location: ImportLocation,
  { title, runStep }: ImportStep,
): Promise<void> {
  options.reportProgress(title);
  try {
    await withContext(options, location, async (context) => {
      await runStep(context);
      await flushFiles(context.directory);
      await addCheckpoint(context.database, title);
    });
    options.reportProgress(`${title}: finished`);
  } catch (error) {
    options.reportProgress(
      `${title} failed, and the same command resumes there: ${getErrorMessage(error)}`,
    );
    throw error;
  }
}

function publishImport(options: ImportOptions, location: ImportLocation): Promise<FinishedImport> {
  const { steps, reportProgress, elevationAttribution = '' } = options;
  reportProgress('Switching to the new data');
  return withContext(options, location, async (context) => {
    const bounds = await readRegionBounds(context);
    const finishedImport = { ...location, bounds, elevationAttribution };
    await withTransaction(context.database, async (transaction) => {
      for (const step of steps) await step.publishStep?.(transaction);
      await finishImport(transaction, finishedImport);
    });
    for (const step of steps) await step.afterPublish?.(context);
    return finishedImport;
  });
}

/**
 * Imports into a schema and directory of its own. Servers see them only after the last transaction,
 * so a failed or killed import leaves the served data whole. The same input then resumes it.
 */
export async function importRegion(options: ImportOptions): Promise<FinishedImport> {
  const { databaseUrl, dataDirectory, osmPath, steps, reportProgress } = options;
  for (const tool of REQUIRED_TOOLS) await runTool(tool, ['--version']);
  // Rejects a missing or unreadable extract.
  await readHeaderBounds(osmPath);
  for (const step of steps) await step.checkInput?.(options);
  const fingerprint = await computeFingerprint(options, steps);

  return withImportLock(databaseUrl, async (database) => {
    const resumedImport = await findResumableImport(database, dataDirectory, fingerprint);
    await removeUnusedImports(database, dataDirectory, resumedImport?.id);
    const checkpoints = resumedImport
      ? await withContext(options, resumedImport, ({ database }) => readCheckpoints(database))
      : [];
    const remainingSteps = steps.filter(({ title }) => !checkpoints.includes(title));
    const isLoaded = checkpoints.includes(LOAD_TITLE);
    const totalUse = await estimateDiskUse(options, steps, isLoaded);
    const diskUse = resumedImport
      ? await withContext(options, resumedImport, (context) =>
          subtractWrittenBytes(totalUse, context),
        )
      : totalUse;
    reportProgress(await checkDiskSpace(database, dataDirectory, diskUse));

    if (resumedImport) reportProgress(`Resuming import ${resumedImport.id}`);
    const location = resumedImport ?? (await createImport(database, dataDirectory, fingerprint));
    const loading = isLoaded
      ? undefined
      : runWithCheckpoint(options, location, createLoadStep(steps));
    const processing = runStepGraph(remainingSteps, async (step) => {
      if (step.luaModule) await loading;
      await runWithCheckpoint(options, location, step);
    });
    // A failed load usually means a corrupt extract, so it does not wait for the other steps.
    await Promise.all([loading, processing]);
    return publishImport(options, location);
  });
}
