import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createTrack } from '@forcella/test/builders/track';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

const FIXES = simulateWalk(
  createTrack([
    [0, 0, 1000],
    [0, 1000, 1200],
  ]),
  { speedMps: 1 },
);
const DETAILS = { name: 'Morning walk', activity: 'walking' };

async function emitFixes({ services }, fromSec, toSec, clockOffsetSec = 0) {
  for (const fix of FIXES.slice(fromSec, toSec + 1)) {
    const timestampMs = fix.timestampMs + clockOffsetSec * 1000;
    services.clock.setTimestampMs(timestampMs);
    services.location.emitFix({ ...fix, timestampMs });
    await flushPromises();
  }
}

async function recordWalk(durationSec) {
  const app = await launchStores();
  app.services.clock.setTimestampMs(0);
  app.stores.outing.startRecording('hiking');
  await emitFixes(app, 0, durationSec);
  return app;
}

async function addPhotoMoment({ services, stores }) {
  const { fileName } = await services.photos.addPhoto('camera');
  await stores.recording.saveMoment({ note: 'Summit', photoFileName: fileName });
}

async function waitWithoutFixes({ services }, durationSec) {
  for (let second = 0; second < durationSec; second++) services.clock.advanceTime(1000);
  await flushPromises();
}

const relaunchApp = ({ services }) => launchStores(createRelaunchedServices(services));
const getSession = ({ stores }) => stores.recording.getState().session;
const getOuting = ({ stores }) => stores.outing.getState();
const listRecordingKeys = ({ services }) =>
  [...services.storage.entries.keys()].filter((key) => key.includes('recording/'));

it.each([29, 58, 120, 149])('loses at most 30 s in a kill after %i s', async (durationSec) => {
  const relaunched = await relaunchApp(await recordWalk(durationSec));
  expect(getSession(relaunched).statistics.durationSec).toBeGreaterThanOrEqual(durationSec - 30);
});

it('marks a recording found at launch as interrupted', async () => {
  expect(getOuting(await relaunchApp(await recordWalk(60))).status).toBe('interrupted');
});

it('keeps moments through a kill', async () => {
  const app = await recordWalk(10);
  await addPhotoMoment(app);
  expect(getSession(await relaunchApp(app)).moments).toEqual(getSession(app).moments);
});

it('adds no distance for the movement between a kill and the resume', async () => {
  const app = await relaunchApp(await recordWalk(100));
  app.stores.outing.resumeRecording();
  await emitFixes(app, 900, 950);
  expect(getSession(app).statistics.distanceM).toBeLessThan(150);
});

it('leaves earlier blocks untouched in a flush', async () => {
  const app = await recordWalk(100);
  const earlierKeys = listRecordingKeys(app);
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  await emitFixes(app, 101, 125);
  expect(setItem.mock.calls.map(([key]) => earlierKeys.includes(key))).toEqual([false]);
});

it('reports a failed flush', async () => {
  const app = await recordWalk(10);
  app.services.storage.setDiskFull(true);
  await emitFixes(app, 11, 60);
  expect(app.stores.recording.getState().hasFlushFailed).toBe(true);
});

it('writes the points of a failed flush with the next one', async () => {
  const app = await recordWalk(10);
  app.services.storage.setDiskFull(true);
  await emitFixes(app, 11, 100);
  app.services.storage.setDiskFull(false);
  app.stores.outing.pauseRecording();
  await flushPromises();
  expect(getSession(await relaunchApp(app)).pointCount).toBe(getSession(app).pointCount);
});

it('recovers the blocks after a corrupt one', async () => {
  const app = await recordWalk(120);
  app.services.storage.entries.set(
    listRecordingKeys(app).find((key) => key.endsWith('points/1')),
    '{',
  );
  const track = (await relaunchApp(app)).stores.recording.getTrack();
  expect(track.at(-1).timestampMs).toBeGreaterThanOrEqual(90_000);
});

it('saves a recorded route with the live statistics', async () => {
  const app = await recordWalk(300);
  app.stores.outing.pauseRecording();
  const { statistics } = getSession(app);
  expect(await app.stores.outing.saveOuting(DETAILS)).toMatchObject({
    ...DETAILS,
    ...statistics,
    type: 'recorded',
  });
});

it('keeps the session when saving fails', async () => {
  const app = await recordWalk(60);
  app.services.storage.setDiskFull(true);
  await expect(app.stores.outing.saveOuting(DETAILS)).rejects.toThrow('full');
  expect(getOuting(app).status).toBe('stopped');
});

it('removes the blocks of a saved recording', async () => {
  const app = await recordWalk(60);
  await app.stores.outing.saveOuting(DETAILS);
  await flushPromises();
  expect(listRecordingKeys(app)).toEqual([]);
});

it('deletes the photos of a discarded recording', async () => {
  const app = await recordWalk(10);
  await addPhotoMoment(app);
  await app.stores.outing.discardOuting();
  expect(await app.services.photos.listPhotos()).toEqual([]);
});

it('stops the sensor during a pause', async () => {
  const app = await recordWalk(10);
  app.stores.outing.pauseRecording();
  expect(app.services.location.isWatching()).toBe(false);
});

it('writes the last points when the fixes stop', async () => {
  const app = await recordWalk(35);
  await waitWithoutFixes(app, 25);
  const { distanceM } = getSession(app).statistics;
  expect(getSession(await relaunchApp(app)).statistics.distanceM).toBeCloseTo(distanceM, 1);
});

it('reports a lost signal after 30 s with no accurate fix', async () => {
  const app = await recordWalk(10);
  await waitWithoutFixes(app, 20);
  app.services.location.emitFix({ ...FIXES[30], accuracyM: 200 });
  await waitWithoutFixes(app, 10);
  expect(getOuting(app).reception).toBe('signalLost');
});

it('clears a lost signal after three accurate fixes', async () => {
  const app = await recordWalk(10);
  await waitWithoutFixes(app, 30);
  await emitFixes(app, 40, 42);
  expect(getOuting(app).reception).toBe('available');
});

it.each([-3600, 600, 86_400])(
  'keeps the duration when the clock changes by %i s',
  async (offsetSec) => {
    const app = await recordWalk(60);
    await emitFixes(app, 61, 120, offsetSec);
    expect((await app.stores.outing.saveOuting(DETAILS)).durationSec).toBeCloseTo(120, -1);
  },
);

it('includes the time without a signal in the duration', async () => {
  const app = await recordWalk(60);
  await waitWithoutFixes(app, 600);
  await emitFixes(app, 660, 720);
  expect(getSession(app).statistics.durationSec).toBe(720);
});

it('continues when a revoked location permission is granted again', async () => {
  const app = await recordWalk(60);
  app.services.permissions.setLocationAccess('denied');
  await waitWithoutFixes(app, 60);
  app.services.permissions.setLocationAccess('granted');
  await app.stores.location.requestAccess();
  await emitFixes(app, 120, 200);
  expect(getSession(app).statistics.distanceM).toBeCloseTo(200, -1);
});
