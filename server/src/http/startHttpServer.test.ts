import { expect, it } from 'vitest';
import { startHttpServer } from './startHttpServer';

it('answers a running request before it closes', async () => {
  let closing;
  const server = await startHttpServer((_request, response) => {
    closing = server.close();
    setTimeout(() => response.end('answer'), 200);
  });
  expect(await (await fetch(server.url)).text()).toBe('answer');
  await closing;
});
