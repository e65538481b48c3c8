// The table `checkpoints` in an import's schema names the work that a resumed import skips.
import { withTransaction, type Database, type Queryable } from '../database/database';

export async function createCheckpointTable(database: Queryable, schema: string): Promise<void> {
  await database.query(`CREATE TABLE ${schema}.checkpoints (name text PRIMARY KEY)`);
}

export async function readCheckpoints(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>('SELECT name FROM checkpoints');
  return rows.map(({ name }) => name);
}

export async function addCheckpoint(database: Queryable, name: string): Promise<void> {
  await database.query('INSERT INTO checkpoints VALUES ($1)', [name]);
}

/** Makes `work` idempotent: it commits together with the checkpoint `name`, or not at all. */
export async function runOnce(
  database: Database,
  name: string,
  work: (transaction: Queryable) => Promise<unknown>,
): Promise<void> {
  if ((await readCheckpoints(database)).includes(name)) return;
  await withTransaction(database, async (transaction) => {
    await work(transaction);
    await addCheckpoint(transaction, name);
  });
}
