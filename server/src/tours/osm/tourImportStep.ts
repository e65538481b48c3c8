import type { TourRecord } from '@forcella/core/tours/tourRecord';
import { readImportedElevation } from '../../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../../elevation/geoTiffElevationModel';
import type { ImportContext, ImportStep } from '../../import/importStep';
import { deleteTours, publishStagedTours, stageTours, vacuumCatalog } from '../catalog/writeTours';
import { convertRelation } from './convertRelation';
import { readRouteRelations } from './readRouteRelations';

const RELATIONS_PER_PROGRESS_REPORT = 2000;

async function* selectTours({
  database,
  directory,
  reportProgress,
}: ImportContext): AsyncGenerator<TourRecord> {
  const elevationModel = createGeoTiffElevationModel(await readImportedElevation(directory));
  let relationCount = 0;
  for await (const relation of readRouteRelations(database)) {
    const record = await convertRelation(relation, elevationModel);
    if (record) yield record;
    relationCount++;
    if (relationCount % RELATIONS_PER_PROGRESS_REPORT === 0)
      reportProgress(`Read ${relationCount} routes`);
  }
}

export const tourImportStep: ImportStep = {
  title: 'Selecting tours',
  luaModule: new URL('tours.lua', import.meta.url),
  async run(context) {
    const { database, reportProgress } = context;
    await database.query('CREATE INDEX ON tour_relations (relation_id)');
    reportProgress(`Selected ${await stageTours(database, selectTours(context))} tours`);
    await database.query('DROP TABLE tour_relations, tour_ways, tour_landmarks');
  },
  async publish(transaction) {
    await deleteTours(transaction, 'osm');
    await publishStagedTours(transaction, 'osm');
  },
  afterPublish: vacuumCatalog,
};
