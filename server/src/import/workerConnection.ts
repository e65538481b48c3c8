import pg from 'pg';
import type { Database } from '../database/database';

/** Returns the settings of `database` as plain data, which a worker thread can receive. */
export function getConnectionConfig(database: Database): pg.ClientConfig {
  const { connectionString, options } = database.options;
  return { connectionString, options };
}

export async function withWorkerConnection<Result>(
  config: pg.ClientConfig,
  work: (connection: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const connection = new pg.Client(config);
  await connection.connect();
  const connectionLoss = new Promise<never>((_resolve, reject) => connection.on('error', reject));
  return Promise.race([work(connection), connectionLoss]).finally(() => connection.end());
}
