import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';

const MINUTE_MS = 60_000;
const BOUNDS = [11.5, 46.5, 11.51, 46.51];
const PREMIUM_MAP = {
  id: 'austria',
  name: 'Map',
  attribution: '©',
  bounds: BOUNDS,
  minZoom: 8,
  maxZoom: 9,
};

async function launchApp({
  isPro = true,
  premiumMaps = [PREMIUM_MAP],
  isServerUp = true,
  isProofExpired = false,
  baseMapId = 'austria',
} = {}) {
  const server = { tokenCount: 0, isUp: isServerUp, isProofExpired };
  const services = createFakeServices();
  services.billing.setPro(isPro);
  services.fetch = async (url, { headers }) => {
    if (url.endsWith('/info'))
      return Response.json({
        bounds: BOUNDS,
        elevationResolutionM: 30,
        elevationAttribution: '',
        premiumMaps,
      });
    if (!server.isUp) throw new TypeError('Network request failed');
    if (server.isProofExpired) return new Response(null, { status: 403 });
    if (url.endsWith('/premium-token'))
      return Response.json({ token: `token${++server.tokenCount}`, expiresInSec: 3600 });
    return new Response(null, {
      status: url.includes('/premium/') && !headers?.Authorization ? 401 : 204,
    });
  };
  const { stores } = await launchStores(services);
  stores.map.updateState({ baseMapId });
  await flushPromises();
  return {
    server,
    services,
    stores,
    getMapHeader: () =>
      services.mapRequests.getHeaders('/tiles/premium/austria/8/1/1').Authorization,
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      await flushPromises();
    },
  };
}

it('authorizes the map after a purchase', async () => {
  const { stores, getMapHeader } = await launchApp({ isPro: false });
  await stores.entitlement.buyPro();
  await flushPromises();
  expect(getMapHeader()).toBe('Bearer token1');
});

it.each([
  ['for a free user', { isPro: false }],
  ['while a free map is chosen', { baseMapId: 'hiking' }],
  ['to a server without premium maps', { premiumMaps: [] }],
])('sends no proof %s', async (_title, options) => {
  expect((await launchApp(options)).server.tokenCount).toBe(0);
});

it('renews the token before it expires, without reloading the map', async () => {
  const { stores, advanceTime } = await launchApp();
  await advanceTime(20 * MINUTE_MS);
  await advanceTime(20 * MINUTE_MS);
  expect(stores.premiumToken.getState()).toEqual({ token: 'token2', authorizationCount: 1 });
});

it('sends nothing in the background', async () => {
  const { services, server, advanceTime } = await launchApp();
  services.visibility.setState(false);
  await advanceTime(120 * MINUTE_MS);
  expect(server.tokenCount).toBe(1);
});

it('reloads the map when a token follows an expired one', async () => {
  const { services, stores, advanceTime } = await launchApp();
  services.connectivity.setState(false);
  await advanceTime(120 * MINUTE_MS);
  services.connectivity.setState(true);
  await flushPromises();
  expect(stores.premiumToken.getState()).toEqual({ token: 'token2', authorizationCount: 2 });
});

it('keeps Pro offline with an expired token', async () => {
  const { services, stores, advanceTime } = await launchApp();
  services.connectivity.setState(false);
  await advanceTime(120 * MINUTE_MS);
  expect(stores.entitlement.getState().pro).toBe(true);
});

it('tries again after a failed request', async () => {
  const { server, advanceTime, getMapHeader } = await launchApp({ isServerUp: false });
  server.isUp = true;
  await advanceTime(MINUTE_MS);
  expect(getMapHeader()).toBe('Bearer token1');
});

it('authorizes the map once the user has restored a purchase whose proof had expired', async () => {
  const { server, services, stores, getMapHeader } = await launchApp({ isProofExpired: true });
  services.billing.restorePurchase = () => {
    server.isProofExpired = false;
    return services.billing.getStatus();
  };
  stores.prompts.getState().dialogs[0].buttons[0].onPress();
  await flushPromises();
  expect(getMapHeader()).toBe('Bearer token1');
});

it('offers to restore a purchase only once after a launch', async () => {
  const { stores, advanceTime } = await launchApp({ isProofExpired: true });
  await advanceTime(MINUTE_MS);
  expect(stores.prompts.getState().dialogs).toHaveLength(1);
});

it('authorizes the size estimate of a region with a premium map', async () => {
  const { stores } = await launchApp({ baseMapId: 'hiking' });
  const definition = { bounds: BOUNDS, layerIds: ['austria'], maxZoom: 9 };
  expect(await stores.regions.estimateRegion(definition)).toMatchObject({ limitError: null });
});
