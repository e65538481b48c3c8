import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { STOP_ON_DISCONNECT_OPTION, type Queryable } from '../database/database';
import type { ImportContext } from './importStep';
import { chooseNodeStorage } from './nodeStorage';
import { runTool } from './runTool';

/** Holds about 250 million nodes, and spares their look-ups in the table. */
const NODE_CACHE_MB = 2000;
const PROGRESS_INTERVAL_MS = 10_000;
/** `ANALYZE` samples 3,000 rows per table instead of 30,000, which suffices for index lookups. */
const STATISTICS_OPTION = '-c default_statistics_target=10';

/** Only one run of an import may use the result, because it names the same tables each time. */
export async function getStorageArguments({ osmPath, schema, directory }: ImportContext) {
  const { kind } = chooseNodeStorage((await stat(osmPath)).size);
  const slimArguments = ['--slim', '--drop', `--middle-schema=${schema}`];
  return {
    memory: [],
    table: [...slimArguments, `--cache=${NODE_CACHE_MB}`],
    flatFile: [...slimArguments, '--cache=0', `--flat-nodes=${join(directory, 'nodes.bin')}`],
  }[kind];
}

/** LZ4 compresses large geometries several times faster than the default, but a server can lack it. */
async function getCompressionOption(database: Queryable): Promise<string> {
  const { rowCount } = await database.query(
    `SELECT FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY (enumvals)`,
  );
  return rowCount ? '-c default_toast_compression=lz4' : '';
}

/** Moves the password to the environment, because other users can read a command line. */
function splitPassword(databaseUrl: string): { url: string; environment: Record<string, string> } {
  const url = URL.parse(databaseUrl);
  if (!url?.password) return { url: databaseUrl, environment: {} };
  const environment = { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  return { url: url.href, environment };
}

export async function runOsm2pgsql(
  context: ImportContext,
  luaModules: readonly URL[],
  storageArguments: readonly string[] = [],
): Promise<void> {
  const { database, databaseUrl, schema, osmPath, reportProgress } = context;
  if (luaModules.length === 0) return;
  const { url, environment } = splitPassword(databaseUrl);
  const commandArguments = [
    `--database=${url}`,
    '--output=flex',
    `--style=${fileURLToPath(new URL('dispatch.lua', import.meta.url))}`,
    '--log-progress=true',
    ...storageArguments,
    osmPath,
  ];
  const compressionOption = await getCompressionOption(database);
  let lastReportMs = Date.now();
  await runTool('osm2pgsql', commandArguments, {
    environment: {
      ...environment,
      PGOPTIONS: `${STOP_ON_DISCONNECT_OPTION} ${STATISTICS_OPTION} ${compressionOption}`,
      FORCELLA_SCHEMA: schema,
      FORCELLA_LUA_MODULES: luaModules.map((module) => fileURLToPath(module)).join('\n'),
    },
    onLog(line) {
      if (Date.now() - lastReportMs < PROGRESS_INTERVAL_MS) return;
      lastReportMs = Date.now();
      reportProgress(line.trim());
    },
  });
}
