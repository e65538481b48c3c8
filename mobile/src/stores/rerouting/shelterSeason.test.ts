import { createLandmark } from '@forcella/test/builders/networkGuidance';
import { createTileReader } from '@forcella/test/builders/routing';
import { launchGuidance, startGuidance } from '@forcella/test/builders/runningGuidance';
import { createFix, createPoint } from '@forcella/test/builders/track';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { createFakeTileServer } from '@forcella/test/fakes/fakeTileServer';
import { listAlternativeWarnings } from '../../i18n/instructions/reroutingText';

const NEAR_HUT = createLandmark('hut', 'Near', '0,300');
const FAR_HUT = createLandmark('hut', 'Far', '0,900');
const LOCKED = { season: 'closed', hasWinterRoom: false };

function createServer(nearDetails, landmarks = [NEAR_HUT, FAR_HUT]) {
  const record = { ...NEAR_HUT, ele: 1000, name: { local: 'Near' }, importance: 1, searchText: '' };
  return createFakeTileServer(
    createTileReader(['0,0 0,300 0,900'], { landmarks, relief: () => 1000 }),
    Uint8Array.from(Buffer.from(JSON.stringify([{ ...record, ...nearDetails }]))),
  );
}

async function describeShelter(stores, northM) {
  const results = {};
  await stores.rerouting
    .createPlanChange(createFix(createPoint([0, northM])))
    .searchAlternatives((kind, result) => (results[kind] = result));
  const { t } = stores.localization.getState();
  return [results.shelter.destination.name, ...listAlternativeWarnings(t, results.shelter)];
}

async function findShelter(nearDetails, { landmarks, northM = 0 } = {}) {
  const server = createServer(nearDetails, landmarks);
  const { stores } = await launchGuidance({ ...createFakeServices(), fetch: server.fetch });
  await stores.outing.startRecording('hiking');
  return describeShelter(stores, northM);
}

it.each([
  [{}, ['Near', 'The hut may be closed.']],
  [{ season: 'Jan-Dec', hasWinterRoom: false }, ['Near', 'The hut may be closed.']],
  [{ season: 'closed', hasWinterRoom: true }, ['Near', 'Out of season: winter room only.']],
  [{ season: 'closed' }, ['Near', 'Out of season: closed, no winter room known.']],
  [LOCKED, ['Far', 'The hut may be closed.']],
])('with %j for the nearest hut, offers %j', async (details, expected) => {
  expect(await findShelter(details)).toEqual(expected);
});

it('leads on from a locked hut at which the user stands', async () => {
  expect(await findShelter(LOCKED, { northM: 300 })).toContain('Far');
});

it('offers a locked hut with a warning if there is no other', async () => {
  expect(await findShelter(LOCKED, { landmarks: [NEAR_HUT] })).toEqual([
    'Near',
    'Out of season: closed, no winter room.',
  ]);
});

it('knows the season offline, from the tiles of the guided route', async () => {
  const services = { ...createFakeServices(), fetch: createServer(LOCKED).fetch };
  // prettier-ignore
  const { stores } = await startGuidance([[0, 0], [0, 900]], { services });
  services.connectivity.setState(false);
  expect(await describeShelter(stores, 0)).toContain('Far');
});
