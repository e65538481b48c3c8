import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { createTestApp } from '@forcella/test/builders/serverApp';
import { pino } from 'pino';
import request from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createTileCache } from './tiles/tileCache';
import { VECTOR_TILE_CONTENT_TYPE } from './tiles/tileSource';

const TILE_PATH = '/tiles/base/14/8715/5795';
const TILE = Buffer.from('tile '.repeat(100));

function createTileClient(getTile = async () => TILE, overrides = {}) {
  const base = createTileCache().cacheInMemory('base', {
    contentType: VECTOR_TILE_CONTENT_TYPE,
    getTile,
  });
  return request(createTestApp({ tileSources: { base }, ...overrides }));
}

const postRoute = (body) => request(createTestApp()).post('/route').type('json').send(body);

describe('tiles', () => {
  it('sends a vector tile gzipped', async () => {
    const { headers, body } = await createTileClient().get(TILE_PATH).responseType('blob');
    expect([headers['content-encoding'], body]).toEqual(['gzip', TILE]);
  });

  it('decompresses for a client that does not accept gzip', async () => {
    const { headers, body } = await createTileClient()
      .get(TILE_PATH)
      .set('Accept-Encoding', 'identity')
      .responseType('blob');
    expect([headers['content-encoding'], body]).toEqual([undefined, TILE]);
  });

  it('lets any cache and any origin use a tile', async () => {
    expect((await createTileClient().get(TILE_PATH)).headers).toMatchObject({
      'cache-control': expect.stringMatching(/^public, max-age=\d+(?!.*must-revalidate)/),
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers 304 for an unchanged tile', async () => {
    const { headers } = await createTileClient().get(TILE_PATH);
    expect(
      (await createTileClient().get(TILE_PATH).set('If-None-Match', headers.etag)).status,
    ).toBe(304);
  });

  it('gives the compressed size in answer to HEAD', async () => {
    const { headers } = await createTileClient().head(TILE_PATH).set('Accept-Encoding', 'gzip');
    expect(Number(headers['content-length'])).toBeLessThan(TILE.length);
  });

  it('answers an empty tile with a cacheable 204', async () => {
    const { status, headers } = await createTileClient(async () => null).get(TILE_PATH);
    expect([status, headers['cache-control']]).toEqual([204, expect.stringContaining('public')]);
  });

  it.each(['15/0/0', '2/4/0', '2/0/4', '2/-1/0', '2/0.5/0', '2/0/..%2F..', '2/0/%E0'])(
    'rejects the address %s',
    async (address) => {
      const { status, body } = await createTileClient().get(`/tiles/base/${address}`);
      expect([status, body.error.code]).toEqual([400, 'invalidRequest']);
    },
  );
});

describe('errors', () => {
  it('aborts a tile whose client has disconnected', async () => {
    const onAbort = vi.fn();
    const pendingRequest = createTileClient((_address, { signal }) => {
      signal.addEventListener('abort', onAbort);
      pendingRequest.abort();
      return new Promise(() => {});
    }).get(TILE_PATH);
    await expect(pendingRequest).rejects.toThrow();
    await vi.waitFor(() => expect(onAbort).toHaveBeenCalled());
  });

  it('answers an unknown path with a JSON 404', async () => {
    const { status, body } = await request(createTestApp()).get('/unknown');
    expect([status, body.error.code]).toEqual([404, 'notFound']);
  });

  it.each([
    ['malformed', '{"profile":', 400],
    ['deeply nested', '['.repeat(15_000) + ']'.repeat(15_000), 400],
    ['oversized', JSON.stringify({ profile: 'x'.repeat(100_000) }), 413],
  ])('refuses a %s body', async (_kind, body, expectedStatus) => {
    expect((await postRoute(body)).status).toBe(expectedStatus);
  });

  it('keeps the cause of a failure out of the response and of caches', async () => {
    const { status, headers, text } = await createTileClient(() =>
      Promise.reject(new Error('secret')),
    ).get(TILE_PATH);
    expect([status, headers['cache-control'], text]).toEqual([
      500,
      'no-store',
      expect.not.stringContaining('secret'),
    ]);
  });

  it('reports an unreachable database as 503', async () => {
    const checkHealth = () => Promise.reject(Object.assign(new Error(), { code: 'ECONNREFUSED' }));
    expect((await request(createTestApp({ checkHealth })).get('/health')).status).toBe(503);
  });

  it('logs failures without address, coordinate, tile address or search text', async () => {
    const lines = [];
    const failWithInput = (input) =>
      Promise.reject(new Error(`failed\n    at ${JSON.stringify(input)}`));
    const client = createTileClient(failWithInput, {
      logger: pino({ base: null, timestamp: false }, { write: (line) => lines.push(line) }),
      tourRepository: { searchTours: failWithInput },
    });
    await client.get(TILE_PATH);
    await client.get('/tours?q=malbun&near=46.123,11.456');
    expect(lines).toHaveLength(2);
    expect(lines.join()).not.toMatch(/127\.0\.0\.1|8715|malbun|46\.123/);
  });
});

describe('rate limits', () => {
  const rateLimits = { queriesPerMinute: 1, requestsPerMinute: 100 };

  it('answers 429 with Retry-After beyond the limit', async () => {
    const client = createTileClient(undefined, { rateLimits });
    await client.get('/tours');
    const { status, headers } = await client.get('/tours');
    expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
  });

  it('serves tiles after the limit for queries is reached', async () => {
    const client = createTileClient(undefined, { rateLimits });
    await client.get('/tours');
    await client.get('/tours');
    expect((await client.get(TILE_PATH)).status).toBe(200);
  });

  it('ignores an address that a client puts before its own', async () => {
    const client = createTileClient(undefined, { rateLimits });
    await client.get('/tours').set('X-Forwarded-For', '192.0.2.1');
    const { status } = await client.get('/tours').set('X-Forwarded-For', '192.0.2.2, 192.0.2.1');
    expect(status).toBe(429);
  });

  it.each([
    ['192.0.2.1:4000', '192.0.2.1:4001', 429],
    ['192.0.2.1:4000', '192.0.2.2:4000', 200],
    ['[2001:db8::1]:4000', '[2001:db8::2]:4001', 429],
    ['[2001:db8::1]:4000', '[2001:db8:1::1]:4000', 200],
  ])('after %s, answers %s with %i', async (firstAddress, secondAddress, expectedStatus) => {
    const client = createTileClient(undefined, { rateLimits });
    await client.get('/tours').set('X-Forwarded-For', firstAddress);
    const { status } = await client.get('/tours').set('X-Forwarded-For', secondAddress);
    expect(status).toBe(expectedStatus);
  });

  it.each([
    [0, 429],
    [1, 200],
    [undefined, 200],
  ])(
    'with trustedProxyCount %s, answers another forwarded address with %i',
    async (trustedProxyCount, expectedStatus) => {
      const client = createTileClient(undefined, { rateLimits, trustedProxyCount });
      await client.get('/tours').set('X-Forwarded-For', '192.0.2.1');
      expect((await client.get('/tours').set('X-Forwarded-For', '192.0.2.2')).status).toBe(
        expectedStatus,
      );
    },
  );
});

it('describes the region at /info', async () => {
  const { body } = await request(createTestApp()).get('/info');
  expect(serverInfoSchema.parse(body)).toMatchObject({ bounds: [11, 46, 12, 47], premiumMaps: [] });
});
