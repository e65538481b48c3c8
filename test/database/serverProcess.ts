import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { StorageConfig } from '@forcella/server/database/storageConfig';

const SERVER_ENTRY = new URL('../../server/src/main.ts', import.meta.url);
const UNREACHABLE_RATE_LIMIT = '1000000000';

/** Starts a script whose first line of output is JSON with the `url` that it listens on. */
export async function spawnListener(entry: URL, scriptArguments: string[], environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(entry), ...scriptArguments],
    {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const log = createInterface({ input: child.stdout }).on('line', (line) => logLines.push(line));
  await Promise.race([once(log, 'line'), exit]);
  if (logLines.length === 0)
    throw new Error(`${entry.pathname} exited with code ${child.exitCode}`);

  return {
    url: (JSON.parse(logLines[0]) as { url: string }).url,
    processId: child.pid,
    logLines,
    /** Sends SIGTERM and resolves to the exit code. */
    async stop() {
      child.kill();
      await exit;
      return child.exitCode;
    },
  };
}

/** Starts the real server on a free port, without rate limits. */
export function spawnServer({ databaseUrl, dataDirectory }: StorageConfig) {
  return spawnListener(SERVER_ENTRY, [], {
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    QUERIES_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    REQUESTS_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
  });
}
