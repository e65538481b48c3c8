import type { TourRecord } from '@forcella/core/tours/tourRecord';
import { readImportedElevation } from '../../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../../elevation/geoTiffElevationModel';
import type { ImportContext, ImportStep } from '../../import/importStep';
import { deleteTours, publishStagedTours, stageTours, vacuumCatalog } from '../catalog/writeTours';
import { suggestRegionTours } from '../suggestions/suggestRegionTours';
import { convertRelation } from './convertRelation';
import { readMappedRoutes } from './readMappedRoutes';
import { recordFootprints, resolveDuplicates } from './resolveDuplicates';

const TOURS_PER_PROGRESS_REPORT = 2000;

async function* selectTours(context: ImportContext): AsyncGenerator<TourRecord> {
  const { database, directory } = context;
  const elevationModel = createGeoTiffElevationModel(await readImportedElevation(directory));
  for await (const relation of readMappedRoutes(database)) {
    const record = await convertRelation(relation, elevationModel);
    if (record) yield record;
  }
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
  async afterPublish(database) {
    await database.query('DROP TABLE IF EXISTS tour_relations, tour_ways, tour_landmarks');
    await vacuumCatalog(database);
  },
};
