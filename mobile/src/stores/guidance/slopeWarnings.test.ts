import { createTileReader } from '@forcella/test/builders/routing';
import { launchGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createTrack } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';

// prettier-ignore
const ROUTE = [[0, 0], [0, 1200]];

/** Starts on level ground that has a slope of `slopeDeg` from 600 to 900 m. */
async function startTour(slopeDeg, { isPro = true, activity = 'skiTouring', status = 200 } = {}) {
  const gradient = Math.tan((slopeDeg * Math.PI) / 180);
  const getHeightM = (_, northM) => 1000 + gradient * Math.min(300, Math.max(0, northM - 600));
  const server = createFakeTileServer(createTileReader(['0,0 0,1200'], { relief: getHeightM }));
  if (status !== 200) server.getStatus = () => status;
  const app = await launchGuidance({ ...createFakeServices(), fetch: server.fetch });
  if (isPro) await app.stores.entitlement.buyPro();
  await app.stores.outing.startNavigation({
    name: 'Test',
    activity,
    track: createTrack(ROUTE, 10),
  });
  await flushPromises();
  return app;
}

async function listCautions(app) {
  await app.walkPath([0, 0], [0, 950]);
  return app.getSpokenTexts().flatMap((text) => text.match(/Caution.*/) ?? []);
}

describe('a steep slope', () => {
  it('is announced at the start and 50 m ahead, with its class for a Pro user', async () => {
    expect(await listCautions(await startTour(42))).toEqual([
      'Caution, further on: steep slope, over 40 degrees in places, for 300 metres. It begins in 600 metres.',
      'Caution: in 50 metres, steep slope, over 40 degrees in places, for 300 metres.',
    ]);
  });

  it('is announced with no angle to a free user', async () => {
    const cautions = await listCautions(await startTour(42, { isPro: false }));
    expect(cautions.at(-1)).toMatch(/^Caution: in 50 metres, very steep slope, for \d+ metres\.$/);
  });

  it('gets its class once Pro is bought on the way', async () => {
    const app = await startTour(32, { isPro: false });
    await app.stores.entitlement.buyPro();
    await flushPromises();
    expect((await listCautions(app)).at(-1)).toContain('over 30 degrees');
  });

  it('begins at 30°', async () => {
    expect(await listCautions(await startTour(27))).toEqual([]);
  });

  it('is not announced on a hike', async () => {
    expect(await listCautions(await startTour(42, { activity: 'hiking' }))).toEqual([]);
  });

  it.each([
    [503, true],
    [200, false],
  ])('counts as unknown after status %i of the height tiles: %s', async (status, expected) => {
    const { stores } = await startTour(42, { status });
    expect(stores.guidance.getState().hasUnknownSlopes).toBe(expected);
  });
});
