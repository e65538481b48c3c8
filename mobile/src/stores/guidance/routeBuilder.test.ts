import { encodeHeightTile } from '@forcella/core/terrain/heightTile';
import { createReliefTile } from '@forcella/test/builders/relief';
import { createPoint } from '@forcella/test/builders/track';
import { createFakeErrorLog } from '@forcella/test/fakes/fakeErrorLog';
import { createRouteBuilder } from './routeBuilder';

it('rebuilds a route that has no elevations once height tiles are in reach', async () => {
  const target = { activity: 'hiking', track: [createPoint([0, 0]), createPoint([500, 0])] };
  const getTile = async (kind, address) =>
    kind === 'heights'
      ? encodeHeightTile(createReliefTile((eastM) => 1000 + 0.2 * eastM, address))
      : null;
  const builder = createRouteBuilder(target, { getTile }, createFakeErrorLog());
  const request = { isReversed: false, distanceAlongM: 0 };
  let route = await builder.buildRoute(request);

  await builder.loadTiles(async () => (route = await builder.buildRoute(request)));

  expect(route.routeIndex.totalAscentM).toBeCloseTo(100, -0.5);
});
