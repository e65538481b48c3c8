import { expect, it } from 'vitest';
import { listen } from './listen';

it('answers a running request before it closes', async () => {
  let closing;
  const server = await listen((_request, response) => {
    closing = server.close();
    setTimeout(() => response.end('answer'), 200);
  });
  expect(await (await fetch(server.url)).text()).toBe('answer');
  await closing;
});
