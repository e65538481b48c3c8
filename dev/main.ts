import { createServer } from 'vite';
import { startFakeServer } from './fake-server/startFakeServer';
import { createViteConfig } from './preview/createViteConfig';

const DEFAULT_SERVER_PORT = 3000;

const serverUrl =
  process.env.SERVER_URL ??
  (
    await startFakeServer({
      host: process.env.HOST,
      port: Number(process.env.PORT ?? DEFAULT_SERVER_PORT),
    })
  ).url;
const previewServer = await createServer(createViteConfig(serverUrl));
await previewServer.listen();

console.log(`Server:  ${serverUrl}`);
console.log(`Preview: ${previewServer.resolvedUrls?.local[0]}`);
