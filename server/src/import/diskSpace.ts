import { existsSync } from 'node:fs';
import { mkdir, stat, statfs } from 'node:fs/promises';
import { sumValues } from '@forcella/core/math/sumValues';
import type { Queryable } from '../database/database';
import type { ImportContext, ImportInput, ImportStep } from './importStep';
import { chooseNodeStorage } from './nodeStorage';
import { runTool } from './runTool';

/** The peak size of an import's own tables, per byte of the extract. */
const TABLE_RATIO = 7;

interface DiskUse {
  tableBytes: number;
  fileBytes: number;
}

function formatGigabytes(byteCount: number): string {
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

/** Estimates what `steps` will write. An import that `isLoaded` needs no node storage. */
export async function estimateDiskUse(
  input: ImportInput,
  steps: readonly ImportStep[],
  isLoaded: boolean,
): Promise<DiskUse> {
  const { size: osmBytes } = await stat(input.osmPath);
  const { temporaryFileBytes, temporaryTableBytes } = chooseNodeStorage(isLoaded ? 0 : osmBytes);
  let fileBytes = temporaryFileBytes;
  for (const step of steps)
    fileBytes += (await step.estimateFileBytes?.({ ...input, osmBytes })) ?? 0;
  return { fileBytes, tableBytes: TABLE_RATIO * osmBytes + temporaryTableBytes };
}

/** Subtracts what a resumed import has written, also in the steps that did not finish. */
export async function subtractWrittenBytes(
  { fileBytes, tableBytes }: DiskUse,
  { database, directory }: ImportContext,
): Promise<DiskUse> {
  const { rows } = await database.query<{ byteCount: number }>(
    `SELECT sum(pg_total_relation_size(relid))::float8 AS "byteCount"
     FROM pg_stat_user_tables WHERE schemaname = current_schema`,
  );
  const writtenFileBytes = parseInt(await runTool('du', ['-sk', directory])) * 1024;
  return {
    fileBytes: Math.max(0, fileBytes - writtenFileBytes),
    tableBytes: Math.max(0, tableBytes - rows[0].byteCount),
  };
}

/** Resolves to PostgreSQL's directory if it is on this machine and the role may read the setting. */
async function findDatabaseDirectory(database: Queryable): Promise<string | undefined> {
  const { rows } = await database.query<{ setting: string }>(
    `SELECT setting FROM pg_settings
     WHERE name = 'data_directory' AND inet_server_addr() IS NOT DISTINCT FROM inet_client_addr()`,
  );
  return rows.find(({ setting }) => existsSync(setting))?.setting;
}

/** Rejects if a file system has less free space than its directories need together. */
export async function assertFreeSpace(
  requirements: readonly { directory: string; byteCount: number }[],
): Promise<void> {
  const deviceIds = await Promise.all(
    requirements.map(async ({ directory }) => (await stat(directory)).dev),
  );
  for (const [index, { directory }] of requirements.entries()) {
    const onSameDevice = requirements.filter((_, other) => deviceIds[other] === deviceIds[index]);
    const requiredBytes = sumValues(onSameDevice.map(({ byteCount }) => byteCount));
    const { bavail, bsize } = await statfs(directory);
    if (requiredBytes <= bavail * bsize) continue;
    throw new Error(
      `The import needs about ${formatGigabytes(requiredBytes)} on the disk of ${directory}, which has ${formatGigabytes(bavail * bsize)} free`,
    );
  }
}

/** Rejects if the disks are too small. Otherwise resolves to a line for the operator. */
export async function checkDiskSpace(
  database: Queryable,
  dataDirectory: string,
  { fileBytes, tableBytes }: DiskUse,
): Promise<string> {
  await mkdir(dataDirectory, { recursive: true });
  const requirements = [{ directory: dataDirectory, byteCount: fileBytes }];
  const directory = await findDatabaseDirectory(database);
  if (directory) requirements.push({ directory, byteCount: tableBytes });
  await assertFreeSpace(requirements);
  const summary = `Needs about ${formatGigabytes(fileBytes)} for files and ${formatGigabytes(tableBytes)} for tables`;
  return directory ? summary : `${summary}. The free space of PostgreSQL is unknown`;
}
