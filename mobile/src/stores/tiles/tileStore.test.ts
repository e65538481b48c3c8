import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import { HEIGHT_TILE_BYTES } from '@forcella/core/terrain/heightTile';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createTileStore } from './tileStore';

const ADDRESS = { z: 14, x: 8715, y: 5795 };
const BYTES = encodeJunctionTile({ address: ADDRESS, edges: [], landmarks: [], sanctuaries: [] });
const HTML_BYTES = new TextEncoder().encode('<html>Hotel Wi-Fi</html>');

function createCache(services = createFakeServices(), bytes = BYTES) {
  const getBytes = jest.fn().mockResolvedValue(bytes);
  const cache = createTileStore(services, { getBytes });
  return { services, getBytes, cache, getTile: () => cache.getTile('junctions', ADDRESS) };
}

it('returns a stored tile offline after a relaunch', async () => {
  const { services, getTile } = createCache();
  await getTile();
  services.connectivity.setState(false);
  expect(await createCache(services).getTile()).toEqual(BYTES);
});

it('returns null for a tile that is neither stored nor reachable', async () => {
  const { getBytes, getTile } = createCache();
  getBytes.mockRejectedValue(new Error('Aborted'));
  expect(await getTile()).toBeNull();
});

it('shares one request between concurrent calls', async () => {
  const { getBytes, getTile } = createCache();
  await Promise.all([getTile(), getTile()]);
  expect(getBytes).toHaveBeenCalledTimes(1);
});

it('refreshes a stored tile in the background after a relaunch', async () => {
  const { services, getTile } = createCache();
  await getTile();
  const relaunched = createCache(services, new Uint8Array());
  await relaunched.getTile();
  await flushPromises();
  expect(await relaunched.getTile()).toEqual(new Uint8Array());
});

it('returns a downloaded tile that cannot be stored', async () => {
  const { services, getTile } = createCache();
  services.tileFiles.writeFile = () => Promise.reject(new Error('ENOSPC'));
  expect(await getTile()).toEqual(BYTES);
});

it('rejects an explicit download that cannot be stored', async () => {
  const { services, cache } = createCache();
  services.tileFiles.writeFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(cache.downloadTile('junctions', ADDRESS)).rejects.toThrow('junctions/14-8715-5795');
});

describe.each([
  ['junctions', BYTES],
  ['heights', new Uint8Array(HEIGHT_TILE_BYTES)],
])('an invalid %s tile', (kind, validBytes) => {
  it.each([
    ['HTML', HTML_BYTES],
    ['truncated', validBytes.slice(0, -1)],
  ])('is not stored when it is %s', async (_, bytes) => {
    const { cache } = createCache(createFakeServices(), bytes);
    expect(await cache.getTile(kind, ADDRESS)).toBeNull();
    expect(await cache.getSizeBytes()).toBe(0);
  });

  it('does not replace the stored tile in a background refresh', async () => {
    const { services, cache } = createCache(createFakeServices(), validBytes);
    await cache.downloadTile(kind, ADDRESS);
    await createCache(services, HTML_BYTES).cache.getTile(kind, ADDRESS);
    await flushPromises();
    expect(await cache.getSizeBytes()).toBe(validBytes.length);
  });
});
