import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runTool } from './runTool';

/** osm2pgsql needs about 2.5 times the file size in memory, unless it keeps nodes on disk. */
const MAX_IN_MEMORY_FILE_BYTES = 1024 ** 3;
const PROGRESS_INTERVAL_MS = 10_000;

interface Osm2pgsqlOptions {
  databaseUrl: string;
  schema: string;
  directory: string;
  osmPath: string;
  luaModules: readonly URL[];
  reportProgress: (message: string) => void;
}

async function getStorageArguments({ osmPath, schema, directory }: Osm2pgsqlOptions) {
  if ((await stat(osmPath)).size <= MAX_IN_MEMORY_FILE_BYTES) return [];
  const nodesPath = join(directory, 'nodes.bin');
  return [
    '--slim',
    '--drop',
    '--cache=0',
    `--flat-nodes=${nodesPath}`,
    `--middle-schema=${schema}`,
  ];
}

/** Moves the password to the environment, because other users can read a command line. */
function splitPassword(databaseUrl: string): { url: string; environment: Record<string, string> } {
  const url = URL.parse(databaseUrl);
  if (!url?.password) return { url: databaseUrl, environment: {} };
  const environment = { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  return { url: url.href, environment };
}

export async function runOsm2pgsql(options: Osm2pgsqlOptions): Promise<void> {
  const { databaseUrl, schema, osmPath, luaModules, reportProgress } = options;
  if (luaModules.length === 0) return;
  const { url, environment } = splitPassword(databaseUrl);
  const commandArguments = [
    `--database=${url}`,
    '--output=flex',
    `--style=${fileURLToPath(new URL('dispatch.lua', import.meta.url))}`,
    '--log-progress=true',
    ...(await getStorageArguments(options)),
    osmPath,
  ];
  let lastReportMs = Date.now();
  await runTool('osm2pgsql', commandArguments, {
    environment: {
      ...environment,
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
