import { createGpsError, GPS_PROFILES } from '@forcella/dev/simulation/gpsError';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { flushPromises } from '@forcella/test/builders/stores';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

// prettier-ignore
const PATH = [[0, 0], [0, 300], [300, 300]];
const FAILING_KEY_PATTERN = /recording\/.*\/(moments\/.*|points\/[3-9])$/;

const listRecordingKeys = ({ services }) =>
  [...services.storage.entries.keys()].filter((key) => key.includes('recording/'));

/** Records 600 m with a photo. */
async function recordWalk() {
  const first = await launchOuting();
  first.outing.startRecording('hiking');
  await first.walkPath(PATH);
  const { fileName } = await first.services.photos.addPhoto('camera');
  await first.recording.saveMoment({ note: 'Ibex', photoFileName: fileName });
  return first;
}

/** Relaunches `killed` on a storage that fails to read the keys that match `keyPattern`. */
async function relaunchWithFailingReads(keyPattern = FAILING_KEY_PATTERN, killed?) {
  const services = createRelaunchedServices((killed ?? (await recordWalk())).services);
  const { getMany } = services.storage;
  const failingReads = jest
    .spyOn(services.storage, 'getMany')
    .mockImplementation((keys) =>
      keys.some((key) => keyPattern.test(key))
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

describe('a recording that is resumed while none of it can be read', () => {
  async function resumeNextDay() {
    const app = await relaunchWithFailingReads(/recording/);
    app.services.clock.advanceTime(86_400_000);
    app.outing.resumeRecording();
    await app.walkPath(PATH);
    return app;
  }

  it('is dated by its start when the reads work again at Save', async () => {
    const app = await resumeNextDay();
    app.restoreReads();
    expect((await app.saveOuting()).createdAtMs).toBe(START_TIMESTAMP_MS);
  });

  it('is dated by its start once a later launch has completed its route', async () => {
    const app = await resumeNextDay();
    await app.saveOuting();
    const { summaries } = (await app.relaunchApp()).routes.getState();
    expect(summaries).toMatchObject([{ createdAtMs: START_TIMESTAMP_MS }]);
  });
});

describe('a recording whose records are left over', () => {
  it('is not resumed while its route is unreadable', async () => {
    const saved = await relaunchWithFailingReads();
    await saved.saveOuting();
    const app = await relaunchWithFailingReads(/routes/, saved);
    expect(app.getStatus()).toBe('idle');
    await expectWholeRoute(await app.relaunchApp());
  });

  it('is not resumed after Discard while reads fail', async () => {
    const discarded = await relaunchWithFailingReads();
    await discarded.outing.discardOuting();
    expect((await relaunchWithFailingReads(/recording/, discarded)).getStatus()).toBe('idle');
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
