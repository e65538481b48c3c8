import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the 60 s of common reverse proxies, so the proxy is the side that closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Refuses new connections and resolves once the running requests are answered. */
  close: () => Promise<void>;
}

export async function startHttpServer(
  handleRequest: RequestListener,
  { host = '127.0.0.1', port = 0 } = {},
): Promise<RunningServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    handleRequest,
  );
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    async close() {
      // `close` alone leaves a keep-alive connection open after its last response.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
