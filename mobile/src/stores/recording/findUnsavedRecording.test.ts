import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { flushPromises } from '@forcella/test/builders/stores';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

// prettier-ignore
const PATH = [[0, 0], [0, 300], [300, 300]];
const FAILING_KEY_PATTERN = /recording\/.*\/(moments\/.*|points\/[3-9])$/;

const listRecordingKeys = ({ services }) =>
  [...services.storage.entries.keys()].filter((key) => key.includes('recording/'));

/** Records 600 m with a photo, and relaunches on a storage that fails to read some of it. */
async function relaunchWithFailingReads() {
  const first = await launchOuting();
  first.outing.startRecording('hiking');
  await first.walkPath(PATH);
  const { fileName } = await first.services.photos.addPhoto('camera');
  await first.recording.saveMoment({ note: 'Ibex', photoFileName: fileName });

  const services = createRelaunchedServices(first.services);
  const { getMany } = services.storage;
  const failingReads = jest
    .spyOn(services.storage, 'getMany')
    .mockImplementation((keys) =>
      keys.some((key) => FAILING_KEY_PATTERN.test(key))
        ? Promise.reject(new Error('disk I/O error'))
        : getMany(keys),
    );
  return { ...(await launchOuting(services)), restoreReads: () => failingReads.mockRestore() };
}

async function expectWholeRoute({ routes, services }) {
  const [{ id, distanceM }] = routes.getState().summaries;
  expect(distanceM).toBeGreaterThan(585);
  expect(await routes.getMoments(id)).toMatchObject([{ note: 'Ibex' }]);
  expect(await services.photos.listPhotos()).toHaveLength(1);
}

describe('a recording that cannot be read in full at launch', () => {
  it('is marked as incomplete', async () => {
    expect((await relaunchWithFailingReads()).getSession().isIncomplete).toBe(true);
  });

  it('is saved whole when the reads work again by then', async () => {
    const app = await relaunchWithFailingReads();
    app.restoreReads();
    await app.saveOuting();
    await expectWholeRoute(app);
  });

  it('keeps all its records when it is saved in part', async () => {
    const app = await relaunchWithFailingReads();
    const keys = listRecordingKeys(app);
    await app.saveOuting();
    await flushPromises();
    expect(listRecordingKeys(app)).toEqual(keys);
  });

  it('completes its route at the next launch that can read it', async () => {
    const app = await relaunchWithFailingReads();
    await app.saveOuting();
    const relaunched = await app.relaunchApp();
    await expectWholeRoute(relaunched);
    expect([relaunched.getStatus(), listRecordingKeys(relaunched)]).toEqual(['idle', []]);
  });
});

it('reads back the points that were revised after their first flush', async () => {
  const app = await launchOuting();
  const { emitFix } = app.services.location;
  app.services.location.emitFix = (fix) => emitFix({ ...fix, speedMps: null });
  app.outing.startRecording('hiking');
  await app.walkPath(PATH, { speedMps: 1, addError: createGpsError(1, GPS_PROFILES.forest) });
  app.outing.pauseRecording();
  const { pointCount, statistics } = (await app.relaunchApp()).getSession();
  expect(pointCount).toBe(app.getSession().pointCount);
  expect(statistics.distanceM).toBeCloseTo(app.getSession().statistics.distanceM, 0);
});
