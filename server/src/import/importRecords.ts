import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Database, Queryable } from '../database/database';
import { getErrorCode } from '../errors/getErrorCode';
import { createCheckpointTable } from './checkpoints';
import { flushFiles } from './flushFiles';
import { markImportFormat } from './importFormat';

const UNDEFINED_TABLE = '42P01';
/** Running servers have switched to a finished import within this time. */
const SWITCH_DURATION_SEC = 60;

export interface ImportLocation {
  id: number;
  schema: string;
  directory: string;
}

interface ImportResult {
  bounds: Bounds;
  elevationAttribution: string;
}

export type FinishedImport = ImportLocation & ImportResult;

function getImportLocation(dataDirectory: string, id: number): ImportLocation {
  return { id, schema: `import_${id}`, directory: join(dataDirectory, 'imports', String(id)) };
}

export async function createImport(
  database: Database,
  dataDirectory: string,
  fingerprint: string,
): Promise<ImportLocation> {
  const { rows } = await database.query<{ id: number }>(
    'INSERT INTO imports DEFAULT VALUES RETURNING id',
  );
  const location = getImportLocation(dataDirectory, rows[0].id);
  await database.query(`CREATE SCHEMA ${location.schema}`);
  await createCheckpointTable(database, location.schema);
  // A recreated database counts from 1 again, and must not inherit cached tiles.
  await rm(location.directory, { recursive: true, force: true });
  await mkdir(location.directory, { recursive: true });
  await markImportFormat(location.directory);
  await flushFiles(location.directory);
  // Set last, because an import with a fingerprint can be resumed.
  await database.query('UPDATE imports SET fingerprint = $2 WHERE id = $1', [
    location.id,
    fingerprint,
  ]);
  return location;
}

export async function findResumableImport(
  database: Database,
  dataDirectory: string,
  fingerprint: string,
): Promise<ImportLocation | undefined> {
  const { rows } = await database.query<{ id: number }>(
    'SELECT id FROM imports WHERE finished_at IS NULL AND fingerprint = $1',
    [fingerprint],
  );
  return rows
    .map(({ id }) => getImportLocation(dataDirectory, id))
    .find(({ directory }) => existsSync(directory));
}

export async function finishImport(
  transaction: Queryable,
  { id, bounds, elevationAttribution }: FinishedImport,
): Promise<void> {
  await transaction.query(
    `UPDATE imports SET bounds = $2, elevation_attribution = $3, finished_at = clock_timestamp()
     WHERE id = $1`,
    [id, bounds, elevationAttribution],
  );
}

/** Resolves to the import that is to be served, if any has finished. */
export async function findCurrentImport(
  database: Database,
  dataDirectory: string,
): Promise<FinishedImport | undefined> {
  try {
    const { rows } = await database.query<ImportResult & { id: number }>(
      `SELECT id, bounds, elevation_attribution AS "elevationAttribution"
       FROM imports WHERE finished_at IS NOT NULL ORDER BY id DESC LIMIT 1`,
    );
    const row = rows.at(0);
    return row && { ...row, ...getImportLocation(dataDirectory, row.id) };
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) return undefined;
    throw error;
  }
}

/** Removes failed, killed and replaced imports but `keptId`. The caller holds the import lock. */
export async function removeUnusedImports(
  database: Database,
  dataDirectory: string,
  keptId?: number,
): Promise<void> {
  const { rows } = await database.query<{ id: number }>(
    `SELECT id FROM imports
     WHERE finished_at IS NULL
        OR id < (SELECT max(id) FROM imports WHERE finished_at < now() - make_interval(secs => $1))`,
    [SWITCH_DURATION_SEC],
  );
  for (const { id } of rows) {
    if (id === keptId) continue;
    const { schema, directory } = getImportLocation(dataDirectory, id);
    await database.query(`DROP SCHEMA IF EXISTS ${schema} CASCADE`);
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    await database.query('DELETE FROM imports WHERE id = $1', [id]);
  }
}
