import { checkConnection, openDatabase, withConnection, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';

/** Migrates the database and runs `work` as its only writer. A killed process frees the lock. */
export async function withImportLock<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl);
  try {
    await checkConnection(database);
    return await withConnection(database, async (connection) => {
      const { rows } = await connection.query<{ isAcquired: boolean }>(
        `SELECT pg_try_advisory_lock(hashtext('forcella import')) AS "isAcquired"`,
      );
      if (!rows[0].isAcquired) throw new Error('Another import is running on this database');
      await migrateDatabase(database);
      return work(database);
    });
  } finally {
    await database.end();
  }
}
