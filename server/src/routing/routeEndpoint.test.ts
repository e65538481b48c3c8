import { once } from 'node:events';
import { createTestApp } from '@forcella/test/builders/serverApp';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startHttpServer } from '../http/startHttpServer';
import { MAX_CONCURRENT_ROUTES } from './routeEndpoint';

const WAIT_TIMEOUT_MS = 4000;

it('never searches for a route that was abandoned while it waited', async () => {
  let finishSearches;
  const result = new Promise((resolve) => (finishSearches = resolve));
  const findLeg = vi.fn(() => result);
  const app = createTestApp({ router: { findLeg } });
  const requests = [];
  const server = await startHttpServer((request, response) => {
    requests.push(request);
    app(request, response);
  });
  onTestFinished(() => void server.close());
  const postRoute = (profile, signal) =>
    fetch(`${server.url}/route`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ profile, waypoints: [ORIGIN, ORIGIN] }),
      signal,
    }).catch((error) => error);
  const responses = Array.from({ length: MAX_CONCURRENT_ROUTES }, () => postRoute('hike'));
  await vi.waitUntil(() => findLeg.mock.calls.length === MAX_CONCURRENT_ROUTES, WAIT_TIMEOUT_MS);
  const controller = new AbortController();
  responses.push(postRoute('mtb', controller.signal));
  await vi.waitUntil(() => requests[MAX_CONCURRENT_ROUTES]?.body, WAIT_TIMEOUT_MS);

  controller.abort();
  await once(requests[MAX_CONCURRENT_ROUTES].res, 'close');
  finishSearches({ status: 'noConnection' });
  await Promise.all(responses);

  expect(findLeg.mock.calls.map(([{ rules }]) => rules.profile)).not.toContain('mtb');
});
