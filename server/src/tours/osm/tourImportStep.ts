import type { TourRecord } from '@forcella/core/tours/tourRecord';
import type { ImportContext, ImportStep } from '../../import/importStep';
import { getConnectionConfig } from '../../import/workerConnection';
import { createWorkerCaller, mapConcurrently } from '../../import/workers';
import { deleteTours, publishStagedTours, stageTours, vacuumCatalog } from '../catalog/writeTours';
import { suggestRegionTours } from '../suggestions/suggestRegionTours';
import type * as routeTasks from './convertRouteBatch';
import { readRouteBatches } from './readMappedRoutes';
import { recordFootprints, resolveDuplicates } from './resolveDuplicates';

const TOURS_PER_PROGRESS_REPORT = 2000;

const runTask = createWorkerCaller<typeof routeTasks>(
  new URL('convertRouteBatch.ts', import.meta.url),
);

async function* selectTours(context: ImportContext): AsyncGenerator<TourRecord> {
  const { database, directory } = context;
  const batches = mapConcurrently(readRouteBatches(database), (rows) =>
    runTask('convertRouteBatch', getConnectionConfig(database), directory, rows),
  );
  for await (const records of batches) yield* records;
  yield* suggestRegionTours(context);
}

async function* selectToursWithProgress(context: ImportContext): AsyncGenerator<TourRecord> {
  let tourCount = 0;
  for await (const record of selectTours(context)) {
    yield record;
    tourCount++;
    if (tourCount % TOURS_PER_PROGRESS_REPORT === 0)
      context.reportProgress(`Found ${tourCount} tours`);
  }
}

export const tourImportStep: ImportStep = {
  title: 'Selecting tours',
  luaModule: new URL('tours.lua', import.meta.url),
  async runStep(context) {
    const { database, reportProgress } = context;
    const records = recordFootprints(database, selectToursWithProgress(context));
    const stagedCount = await stageTours(database, records);
    reportProgress(`Selected ${stagedCount - (await resolveDuplicates(database))} tours`);
  },
  async publishStep(transaction) {
    await deleteTours(transaction, 'osm');
    await publishStagedTours(transaction, 'osm');
  },
  async afterPublish({ database }) {
    await database.query('DROP TABLE tour_ways, tour_landmarks');
    await vacuumCatalog(database);
  },
};
