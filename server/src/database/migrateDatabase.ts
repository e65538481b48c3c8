import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { pino } from 'pino';
import { getErrorMessage } from '../errors/getErrorMessage';
import { withConnection, type Database } from './database';

const REQUIRED_EXTENSIONS = ['postgis', 'pg_trgm'];

async function createExtension(database: Database, name: string): Promise<void> {
  try {
    await database.query(`CREATE EXTENSION IF NOT EXISTS ${name} SCHEMA public`);
  } catch (cause) {
    const instruction = `install it and run CREATE EXTENSION ${name} as a superuser`;
    throw new Error(`PostgreSQL lacks ${name} (${getErrorMessage(cause)}): ${instruction}`, {
      cause,
    });
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  for (const name of REQUIRED_EXTENSIONS) await createExtension(database, name);
  await withConnection(database, (dbClient) =>
    runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      logger: pino({ enabled: false }),
    }),
  );
}
