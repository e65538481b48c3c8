import { openDatabase } from '@forcella/server/database/database';
import { createDatabasePlaceRepository } from '@forcella/server/places/databasePlaceRepository';
import { createPlaceTable, indexPlaces, insertPlaces } from '@forcella/server/places/placeTables';
import { afterAll } from 'vitest';
import { createTemporaryStorage } from '../database/temporaryStorage';
import { CONTRACT_PLACES, describePlacesContract } from './placesContract';

const storage = await createTemporaryStorage();
const database = openDatabase(storage.databaseUrl);
afterAll(() => database.end().then(storage.removeStorage));

describePlacesContract('places API of the real server', async () => {
  await createPlaceTable(database);
  await insertPlaces(database, CONTRACT_PLACES);
  await indexPlaces(database);
  return createDatabasePlaceRepository(database);
});
