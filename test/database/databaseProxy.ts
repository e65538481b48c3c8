import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards to a database. To a client, `stop` and `start` look like a database restart. */
export async function startDatabaseProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listenOnPort = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const { port } = server.address();
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    start: () => listenOnPort(port),
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
