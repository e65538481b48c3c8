import { readFile } from 'node:fs/promises';
import type { ImportStep } from '../import/importStep';
import { getConnectionConfig } from '../import/workerConnection';
import { createWorkerCaller, mapConcurrently } from '../import/workers';
import type * as placeTasks from './describePlaceBatch';
import { createPlaceTable, indexPlaces, insertPlaces } from './placeTables';

const BATCH_SIZE = 5000;

const runTask = createWorkerCaller<typeof placeTasks>(
  new URL('describePlaceBatch.ts', import.meta.url),
);

/** Follows the elevation step. */
export const placeImportStep: ImportStep = {
  title: 'Indexing places',
  luaModule: new URL('places.lua', import.meta.url),
  async runStep({ database, directory }) {
    await database.query(await readFile(new URL('mergeFeatures.sql', import.meta.url), 'utf8'));
    await createPlaceTable(database);
    const { rows } = await database.query<{ id: number }>(
      `SELECT generate_series(1, max(id), ${BATCH_SIZE}) AS id FROM merged_places`,
    );
    const batches = mapConcurrently(rows, ({ id }) =>
      runTask('describePlaceBatch', getConnectionConfig(database), directory, id, BATCH_SIZE),
    );
    for await (const records of batches) await insertPlaces(database, records);
    await database.query('DROP TABLE merged_places');
    await indexPlaces(database);
  },
  async afterPublish({ database }) {
    await database.query('DROP TABLE place_features');
  },
};
