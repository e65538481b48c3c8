import { getTileAddress } from '@forcella/core/geometry/tiles';
import { createElevationIndex } from '@forcella/test/builders/elevationFile';
import { VALLEY } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it, onTestFinished } from 'vitest';
import { createRenderPool } from './renderPool';

it('renders the tiles that fit its queue and refuses the rest with status 503', async () => {
  const pool = createRenderPool(await createElevationIndex({ relief: VALLEY }), 1);
  onTestFinished(pool.close);
  const request = { layer: { name: 'heights' }, address: getTileAddress(ORIGIN, 12) };

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => pool.renderTile(request)),
  );

  expect(results[0].value).toBeInstanceOf(Uint8Array);
  expect(results[19].reason).toMatchObject({ status: 503 });
});
