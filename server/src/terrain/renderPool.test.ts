import { getTileAddress } from '@forcella/core/geometry/tiles';
import { createElevationIndex } from '@forcella/test/builders/elevationFile';
import { VALLEY } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it, onTestFinished } from 'vitest';
import { createRenderPool } from './renderPool';

async function createPool(queuedTilesPerThread?) {
  const pool = createRenderPool(
    await createElevationIndex({ relief: VALLEY }),
    queuedTilesPerThread,
  );
  const address = getTileAddress(ORIGIN, 12);
  const requestTiles = (name, length) =>
    Array.from({ length }, () => pool.renderTile({ layer: { name }, address }));
  return { close: pool.close, requestTiles };
}

it.each(['heights', 'slope'])(
  'renders the %s tiles that fit its queue and refuses the rest with status 503',
  async (name) => {
    const { close, requestTiles } = await createPool(1);
    onTestFinished(close);

    const results = await Promise.allSettled(requestTiles(name, 20));

    expect(results[0].value).toBeInstanceOf(Uint8Array);
    expect(results[19].reason).toMatchObject({ status: 503 });
  },
);

it('renders a map tile while the overlay queue is full', async () => {
  const { close, requestTiles } = await createPool(1);
  onTestFinished(close);

  const results = await Promise.allSettled([
    ...requestTiles('slope', 20),
    ...requestTiles('heights', 1),
  ]);

  expect(results.at(-1).value).toBeInstanceOf(Uint8Array);
});

it('renders the queued overlay tiles before it closes', async () => {
  const { close, requestTiles } = await createPool();
  const tiles = Promise.all(requestTiles('slope', 6));

  await close();

  await expect(tiles).resolves.toHaveLength(6);
});
