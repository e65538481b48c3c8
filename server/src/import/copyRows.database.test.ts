import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { expect, it, onTestFinished } from 'vitest';
import { copyRows, formatRow } from './copyRows';
import { withWorkerConnection } from './workerConnection';

it('stores every text unchanged, and tells an empty one from null', async () => {
  const { databaseUrl, removeStorage } = await createTemporaryStorage();
  onTestFinished(removeStorage);
  const rows = ['', null, 'Via "Alta", 1', 'a\n\\.\nb\r', '\\N', 'Höhenweg\t🥾'].map((name) => ({
    name,
  }));

  const result = await withWorkerConnection(
    { connectionString: databaseUrl },
    async (connection) => {
      await connection.query('CREATE TABLE names (name text)');
      await copyRows(
        connection,
        'names',
        rows.map(({ name }) => formatRow([name])),
      );
      return connection.query('TABLE names');
    },
  );

  expect(result.rows).toEqual(rows);
});
