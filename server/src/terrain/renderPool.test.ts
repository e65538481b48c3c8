import { getTileAddress } from '@forcella/core/geometry/tiles';
import { createElevationIndex } from '@forcella/test/builders/elevationFile';
import { VALLEY } from '@forcella/test/builders/relief';
import { ORIGIN } from '@forcella/test/builders/track';
import { expect, it, onTestFinished } from 'vitest';
import { MAX_WAITING_COUNT_PER_LANE } from '../http/fairQueue';
import { createRenderPool } from './renderPool';

it("renders a client's map tile while its overlay tiles are refused with status 503", async () => {
  const pool = createRenderPool(await createElevationIndex({ relief: VALLEY }));
  onTestFinished(pool.close);
  function requestTile(name) {
    const controller = new AbortController();
    onTestFinished(() => controller.abort());
    const request = { layer: { name }, address: getTileAddress(ORIGIN, 12) };
    return pool.renderTile(request, { clientId: 'a', signal: controller.signal });
  }
  await requestTile('heights');

  const overlayTiles = Array.from({ length: 2 * MAX_WAITING_COUNT_PER_LANE }, () =>
    requestTile('slope'),
  );

  await expect(Promise.all(overlayTiles)).rejects.toMatchObject({ status: 503 });
  expect(await requestTile('heights')).toBeInstanceOf(Uint8Array);
});
