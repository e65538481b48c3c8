import { findPasses } from '@forcella/core/route-index/projection';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { readSampleTiles } from '../fake-server/sampleTiles';
import { traceItinerary } from '../fake-server/traceItinerary';
import type { PlaceId } from '../sample-region/network/places';
import type { Phone } from './phoneDriver';
import { createRouteWalker } from './routeWalker';

const WRONG_TURN_OFFSET_M = 75;

const tiles = await readSampleTiles();
const traceLine = async (...placeIds: PlaceId[]) =>
  (await traceItinerary(tiles, placeIds, 'hike')).line;
const track = await traceLine('forestEdge', 'chapel', 'larchHut', 'oswinView');
const routeIndex = createRouteIndex(track);
const sidePath = await traceLine('chapel', 'pulpit');

/** A route in the sample valley with a fork at the chapel. */
export const FORKED_ROUTE = {
  route: { name: 'Oswinblick', activity: 'hiking', type: 'imported', track } as const,
  forkM: findPasses(routeIndex, sidePath[0], 30)[0].distanceAlongM,
  wrongTurn: sidePath.slice(
    0,
    1 +
      sidePath.findIndex(
        (point) => findPasses(routeIndex, point, WRONG_TURN_OFFSET_M).length === 0,
      ),
  ),
};

/** Returns a walker at the start of the route that is guided now. */
export async function createGuidedWalker(phone: Phone) {
  const guidedTrack = await phone.page.evaluate(() => {
    const state = window.forcella.stores.guidance.getState();
    return state.status === 'active' ? state.route.routeIndex.track : [];
  });
  return createRouteWalker(phone, guidedTrack);
}
