import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import { createApp } from './createApp';
import { checkConnection, openDatabase, type Database } from './database/database';
import { getErrorCode } from './errors/getErrorCode';
import { startHttpServer, type RunningServer } from './http/startHttpServer';
import { findCurrentImport } from './import/importRecords';
import { openRegion } from './openRegion';
import { loadPremium } from './premium/loadPremium';
import { serveCurrentImport, type ClosableListener } from './serveCurrentImport';
import { createDatabaseTourRepository } from './tours/catalog/databaseTourRepository';

const STATEMENT_TIMEOUT_MS = 10_000;

async function createListener(
  config: ServerConfig,
  database: Database,
  logger: Logger,
): Promise<ClosableListener> {
  const { dataDirectory, rateLimits, trustedProxyCount } = config;
  await checkConnection(database);
  const sharedDependencies = {
    logger,
    rateLimits,
    trustedProxyCount,
    tourRepository: createDatabaseTourRepository(database),
    premium: await loadPremium(config, logger),
    checkHealth: () => database.query('SELECT 1'),
  };
  return serveCurrentImport({
    logger,
    findImport: () => findCurrentImport(database, dataDirectory),
    async openImport(finishedImport) {
      const region = await openRegion(config, finishedImport, logger);
      return {
        handleRequest: createApp({ ...sharedDependencies, ...region.dependencies }),
        close: region.close,
      };
    },
  });
}

/** The composition root of the real server. */
export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
  // Tiles have a pool of their own, so that a tour search never waits behind them.
  const database = openDatabase(config.databaseUrl, {
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
    onConnectionLost: (error) =>
      logger.warn({ code: getErrorCode(error) }, 'Lost a database connection'),
  });
  let listener: ClosableListener | undefined;
  let server: RunningServer | undefined;

  async function closeServer(): Promise<void> {
    await server?.close();
    await listener?.close();
    await database.end();
  }

  try {
    listener = await createListener(config, database, logger);
    server = await startHttpServer(listener.handleRequest, config);
    return { url: server.url, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
