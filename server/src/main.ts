import { once } from 'node:events';
import { pino } from 'pino';
import { runCommand } from './commands/runCommand';
import { readConfig } from './config';
import { startServer } from './startServer';

await runCommand(async () => {
  const logger = pino();
  const server = await startServer(readConfig(process.env), logger);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ url: server.url }, 'Listening');
  await stopSignal;
  logger.info('Shutting down');
  await server.close();
});
