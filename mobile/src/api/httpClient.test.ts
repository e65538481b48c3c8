import { z } from 'zod';
import { createHttpClient } from './httpClient';

const createClient = (fetch) =>
  createHttpClient({ config: { serverUrl: 'https://forcella.example' }, fetch });

function requestCount(fetch, signal?) {
  return createClient(fetch).getJson('/count', z.object({ count: z.number() }), signal);
}

function fetchUntilAborted(_, { signal }) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

const respondWith =
  (body, status = 200) =>
  async () =>
    new Response(body, { status });

afterEach(() => jest.useRealTimers());

it('returns the validated response', async () => {
  await expect(requestCount(respondWith('{"count":2}'))).resolves.toEqual({ count: 2 });
});

it.each(['<html>Hotel Wi-Fi</html>', '{"count":"two"}', ''])(
  'rejects the response body %j',
  async (body) => {
    await expect(requestCount(respondWith(body))).rejects.toThrow();
  },
);

it('rejects an HTML page in response to a tile request', async () => {
  const headers = { 'Content-Type': 'text/html; charset=utf-8' };
  const client = createClient(async () => new Response('', { headers }));
  await expect(client.getBytes('/tile')).rejects.toThrow('text/html');
});

it('rejects an error status with its JSON body', async () => {
  await expect(requestCount(respondWith('{"error":1}', 422))).rejects.toMatchObject({
    status: 422,
    body: { error: 1 },
  });
});

it('aborts a request after 10 s', async () => {
  jest.useFakeTimers();
  const request = requestCount(fetchUntilAborted);
  jest.advanceTimersByTime(10_000);
  await expect(request).rejects.toThrow('Aborted');
});

it("aborts a request with the caller's signal", async () => {
  const controller = new AbortController();
  const request = requestCount(fetchUntilAborted, controller.signal);
  controller.abort();
  await expect(request).rejects.toThrow('Aborted');
});
