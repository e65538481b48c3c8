import type { RequestListener } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { getErrorMessage } from './errors/getErrorMessage';
import type { FinishedImport } from './import/importRecords';

/** Polling, unlike LISTEN, works on a replica and needs no recovery after a database restart. */
const POLL_INTERVAL_MS = 2000;
/** How long a replaced import stays open for the requests that it is answering. */
const DRAIN_DURATION_MS = 30_000;

export interface ClosableListener {
  handleRequest: RequestListener;
  close: () => Promise<void>;
}

interface ImportServingOptions {
  findImport: () => Promise<FinishedImport | undefined>;
  openImport: (finishedImport: FinishedImport) => Promise<ClosableListener>;
  logger: Logger;
}

/** Resolves to `true` after `durationMs`, or to `false` as soon as `signal` aborts. */
function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<boolean> {
  return setTimeout(durationMs, true, { signal }).catch(() => false);
}

/** Passes each request to the newest finished import, so its data and caches change together. */
export async function serveCurrentImport(options: ImportServingOptions): Promise<ClosableListener> {
  const { findImport, openImport, logger } = options;
  const firstImport = await findImport();
  if (!firstImport) throw new Error('The database holds no region: run npm run import-region');
  let current = { id: firstImport.id, listener: await openImport(firstImport) };
  const shutdown = new AbortController();
  const pendingCloses: Promise<void>[] = [];

  function logFailure(error: unknown): void {
    logger.warn({ reason: getErrorMessage(error) }, 'Cannot check for or switch to a new import');
  }

  async function switchImport(): Promise<void> {
    const nextImport = await findImport();
    if (!nextImport || nextImport.id === current.id) return;
    const { close } = current.listener;
    current = { id: nextImport.id, listener: await openImport(nextImport) };
    logger.info({ importId: current.id }, 'Switched to a new import');
    pendingCloses.push(
      waitUnlessAborted(DRAIN_DURATION_MS, shutdown.signal).then(close).catch(logFailure),
    );
  }

  async function pollImports(): Promise<void> {
    while (await waitUnlessAborted(POLL_INTERVAL_MS, shutdown.signal)) {
      await switchImport().catch(logFailure);
    }
  }

  const polling = pollImports();
  return {
    handleRequest: (request, response) => current.listener.handleRequest(request, response),
    async close() {
      shutdown.abort();
      await polling;
      await Promise.all([...pendingCloses, current.listener.close()]);
    },
  };
}
