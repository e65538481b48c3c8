import { getDistanceM } from '@forcella/core/geometry/sphere';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createPoint } from '@forcella/test/builders/track';

// prettier-ignore
const [BEFORE_GAP, AFTER_GAP] = [[[0, 0], [0, 100]], [[0, 1300], [0, 1320]]];
const getMoment = (app) => app.getSession().moments[0];

async function startRecording() {
  const app = await launchOuting();
  app.outing.startRecording('hiking');
  await app.walkPath(BEFORE_GAP);
  return app;
}

/** At 2 m/s, the moment lies 900 m into a gap of 1,200 m. */
async function addMomentInGap() {
  const app = await startRecording();
  await app.advanceSeconds(450);
  await app.recording.saveMoment({ note: 'Gorge' });
  await app.advanceSeconds(150);
  return app;
}

describe('a moment with no signal', () => {
  it('is saved as uncertain when no fix follows', async () => {
    const app = await addMomentInGap();
    const [moment] = await app.routes.getMoments((await app.saveOuting()).id);
    expect(moment.isPositionUncertain).toBe(true);
  });

  it.each([
    ['once fixes return', async (app) => app],
    ['after a kill too', (app) => app.relaunchApp()],
  ])('is corrected %s', async (_, interrupt) => {
    const app = await interrupt(await addMomentInGap());
    app.outing.resumeRecording();
    await app.walkPath(AFTER_GAP);
    const moment = getMoment(await app.relaunchApp());
    expect(getDistanceM(moment, createPoint([0, 1000]))).toBeLessThan(20);
    expect(moment.isPositionUncertain).toBeUndefined();
  });
});

describe('a moment after a kill with no signal', () => {
  async function addMomentAfterKill() {
    const killed = await startRecording();
    await killed.advanceSeconds(450);
    killed.services.visibility.setState(false);
    const app = await killed.relaunchApp();
    app.outing.resumeRecording();
    await app.recording.saveMoment({ note: 'Gorge' });
    return app;
  }

  it('is uncertain', async () => {
    expect(getMoment(await addMomentAfterKill()).isPositionUncertain).toBe(true);
  });

  it('is corrected by the time since the last fix', async () => {
    const app = await addMomentAfterKill();
    await app.advanceSeconds(150);
    await app.walkPath(AFTER_GAP);
    expect(getDistanceM(getMoment(app), createPoint([0, 1000]))).toBeLessThan(20);
  });
});

describe('a moment before the first fix', () => {
  async function addMomentAndRelaunch() {
    const app = await launchOuting();
    app.outing.startRecording('hiking');
    await app.recording.saveMoment({ id: 'draft', note: 'Hut' });
    await app.recording.takePhoto('draft');
    return app.relaunchApp();
  }

  it('survives a kill with its photo', async () => {
    const app = await addMomentAndRelaunch();
    const [{ fileName }] = await app.services.photos.listPhotos();
    expect(getMoment(app)).toMatchObject({ note: 'Hut', photoFileName: fileName });
  });

  it.each([
    [20, undefined],
    [600, true],
  ])('gets the position of a first fix after %i s', async (delaySec, isPositionUncertain) => {
    const app = await addMomentAndRelaunch();
    app.outing.resumeRecording();
    await app.advanceSeconds(delaySec);
    await app.walkPath(BEFORE_GAP);
    const [moment] = await app.routes.getMoments((await app.saveOuting()).id);
    expect(getDistanceM(moment, createPoint([0, 0]))).toBeLessThan(10);
    expect(moment.isPositionUncertain).toBe(isPositionUncertain);
  });

  it('is saved at the start of a track whose signal never became steady', async () => {
    const app = await addMomentAndRelaunch();
    app.outing.resumeRecording();
    await app.advanceSeconds(60);
    await app.walkPath(BEFORE_GAP, { intervalSec: 50 });
    const [moment] = await app.routes.getMoments((await app.saveOuting()).id);
    expect(getDistanceM(moment, createPoint([0, 0]))).toBeLessThan(1);
  });

  it('stays stored when saving is refused for lack of a position', async () => {
    const app = await addMomentAndRelaunch();
    await expect(app.saveOuting()).rejects.toThrow('pointCount');
    expect(getMoment(await app.relaunchApp()).note).toBe('Hut');
  });
});

it('keeps the position and the time of a moment whose note changes', async () => {
  const app = await startRecording();
  await app.recording.saveMoment({ id: 'draft', note: 'Ib' });
  const draft = getMoment(app);
  await app.advanceSeconds(60);
  await app.recording.saveMoment({ id: 'draft', note: 'Ibex' });
  expect(app.getSession().moments).toEqual([{ ...draft, note: 'Ibex' }]);
});

it('deletes a moment with its photo on a full disk', async () => {
  const app = await startRecording();
  const { fileName } = await app.services.photos.addPhoto('camera');
  await app.recording.saveMoment({ note: '', photoFileName: fileName });
  app.services.storage.setDiskFull(true);
  await app.recording.deleteMoment(getMoment(app).id);
  expect(await app.services.photos.listPhotos()).toEqual([]);
  expect((await app.relaunchApp()).getSession().moments).toEqual([]);
});
