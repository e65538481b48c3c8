import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@forcella/server/database/database';
import type { StorageConfig } from '@forcella/server/database/storageConfig';

interface TemporaryStorage extends StorageConfig {
  removeStorage: () => Promise<void>;
}

/** Creates an empty data directory, and an empty database on the server at `DATABASE_URL`. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error('DATABASE_URL must name a role that may create databases');
  const name = `forcella_test_${randomUUID().replaceAll('-', '')}`;
  const server = openDatabase(serverUrl);
  await server.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = name;
  const dataDirectory = await mkdtemp(join(tmpdir(), 'forcella-'));

  return {
    databaseUrl: databaseUrl.href,
    dataDirectory,
    async removeStorage() {
      await server.query(`DROP DATABASE ${name} WITH (FORCE)`);
      await server.end();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
