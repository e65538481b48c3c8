import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createPoint } from '@forcella/test/builders/track';

const ROUTE = [
  [0, 0],
  [1000, 0],
];

/** The POI is saved while guidance runs. */
async function walkPastPoi(category, guidanceMode) {
  const app = await startGuidance(ROUTE, { settings: { guidanceMode } });
  await app.stores.pois.savePoi({
    name: 'Old bridge',
    category,
    note: '',
    ...createPoint([300, 40]),
  });
  await flushPromises();
  await app.walkPath([0, 0], [400, 0]);
  return {
    texts: app.getSpokenTexts().filter((text) => text.includes('Old bridge')),
    signals: app.services.vibration.signals,
  };
}

it('announces a POI beside the route once', async () => {
  expect((await walkPastPoi('viewpoint', 'voice')).texts).toEqual(['Coming up: Old bridge.']);
});

it('is silent about a harmless POI in the mode warnings', async () => {
  expect(await walkPastPoi('viewpoint', 'warnings')).toEqual({ texts: [], signals: [] });
});

it.each(['voice', 'warnings'])('speaks and vibrates for a danger in the mode %s', async (mode) => {
  expect(await walkPastPoi('danger', mode)).toEqual({
    texts: ['Caution: in 50 metres, Old bridge.'],
    signals: ['notice'],
  });
});

it('vibrates for a danger in the mode vibration', async () => {
  expect(await walkPastPoi('danger', 'vibration')).toEqual({ texts: [], signals: ['notice'] });
});
