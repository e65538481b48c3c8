import { openDatabase } from '@forcella/server/database/database';
import { migrateDatabase } from '@forcella/server/database/migrateDatabase';
import { createDatabaseTourRepository } from '@forcella/server/tours/catalog/databaseTourRepository';
import { publishStagedTours, stageTours } from '@forcella/server/tours/catalog/writeTours';
import { afterAll } from 'vitest';
import { createTemporaryStorage } from '../database/temporaryStorage';
import { CONTRACT_TOURS, describeToursContract } from './toursContract';

const storage = await createTemporaryStorage();
const database = openDatabase(storage.databaseUrl);
afterAll(() => database.end().then(storage.removeStorage));

describeToursContract('tours API of the real server', async () => {
  await migrateDatabase(database);
  await stageTours(database, CONTRACT_TOURS);
  await publishStagedTours(database, 'editorial');
  return createDatabaseTourRepository(database);
});
