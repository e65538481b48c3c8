import { createTileReader } from '@forcella/test/builders/routing';
import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createTrack } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';
import { loadRouteAnalysis } from '../analysis/loadRouteAnalysis';

// The route has three windows of 150 km. The T4 section crosses the border of the first two.
// prettier-ignore
const TRACK = createTrack([[0, 0, 1000], [0, 450_000, 1000]], 1000);
const readTile = createTileReader([
  { points: '0,149500 0,150500', sacGrade: 4 },
  { points: '0,430000 0,430500', sacGrade: 5 },
]);

async function startOnLongRoute() {
  const app = await startGuidance([[0, 0]], {
    services: { ...createFakeServices(), fetch: createFakeTileServer(readTile).fetch },
    target: { track: TRACK },
  });
  const listHazards = () =>
    app.stores.guidance.getState().route.warnings.map(({ hazard }) => hazard);
  async function waitForHazard(hazard) {
    while (!listHazards().includes(hazard)) await flushPromises();
  }
  await waitForHazard('T4');
  return { ...app, listHazards, waitForHazard };
}

describe('a route of 450 km', () => {
  it('is analysed to its end, with one section across the border of two windows', async () => {
    const target = { track: TRACK, activity: 'hiking', date: '2027-07-10' };
    const { analysis } = await loadRouteAnalysis(readTile, target);
    expect(analysis.findings).toMatchObject([
      { grade: 'T5', sections: [{ startM: expect.closeTo(430_000, -2) }] },
      { grade: 'T4', sections: [{}], lengthM: expect.closeTo(1050, -2) },
    ]);
  });

  it('says how far ahead its hardest part is known', async () => {
    const app = await startOnLongRoute();
    await app.walkPath([0, 0], [0, 10]);
    expect(app.getSpokenTexts().join(' ')).toContain('Hardest part of the next 160 kilometres');
  });

  async function walkIntoLastWindow() {
    const app = await startOnLongRoute();
    await app.walkPath([0, 429_800], [0, 429_810]);
    await app.waitForHazard('T5');
    await app.walkPath([0, 429_810], [0, 429_990]);
    return app;
  }

  it('warns after 430 km', async () => {
    const app = await walkIntoLastWindow();
    expect(app.getSpokenTexts().at(-1)).toContain('in 50 metres, demanding alpine section, T5');
  });

  it('releases the first window', async () => {
    const app = await walkIntoLastWindow();
    expect(app.listHazards()).toEqual(['T5']);
  });
});
