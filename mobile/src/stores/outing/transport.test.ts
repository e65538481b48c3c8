import { getDistanceM } from '@forcella/core/geometry/sphere';
import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createPoint } from '@forcella/test/builders/track';

// prettier-ignore
const [HOME, CAR_PARK, START, MIDDLE, END] = [[-6000, -200, 700], [0, -200, 1000], [0, 0, 1000], [0, 800, 1000], [0, 1200, 1000]];
const ROAD_END = [6000, 800, 1200];
const WALKING = { intervalSec: 4 };
const DRIVING = { speedMps: 15 };

async function startAtHome() {
  const app = await launchOuting();
  await app.startNavigation([START, END]);
  await app.walkPath([HOME, CAR_PARK], DRIVING);
  return app;
}

async function driveAwayMidway() {
  const app = await launchOuting();
  await app.startNavigation([START, END]);
  await app.walkPath([START, MIDDLE], WALKING);
  await app.walkPath([MIDDLE, ROAD_END], DRIVING);
  return app;
}

describe('the drive to the route', () => {
  const FROM_CAR_PARK = {
    distanceM: expect.closeTo(1400, -2),
    ascentM: expect.closeTo(0, -2),
    durationSec: expect.closeTo(700, -2),
  };

  it('is not saved', async () => {
    const app = await startAtHome();
    await app.walkPath([CAR_PARK, END], WALKING);
    expect(await app.saveOuting()).toMatchObject(FROM_CAR_PARK);
  });

  it('is not stored', async () => {
    const app = await startAtHome();
    await app.walkPath([CAR_PARK, END], WALKING);
    expect(await (await app.relaunchApp()).saveOuting()).toMatchObject(FROM_CAR_PARK);
  });

  it('is not saved after a kill on the way', async () => {
    const app = await (await startAtHome()).relaunchApp();
    await app.outing.resumeGuidance();
    await app.walkPath([CAR_PARK, END], WALKING);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(1400, -2);
  });

  it('leaves the live figures when the route is reached', async () => {
    const app = await startAtHome();
    await app.walkPath([CAR_PARK, MIDDLE], WALKING);
    expect(app.getSession().statistics.distanceM).toBeCloseTo(1000, -2);
  });

  it('leaves the trailhead as the start that a way back leads to', async () => {
    const app = await startAtHome();
    await app.walkPath([CAR_PARK, MIDDLE], WALKING);
    const start = app.recording.getTrack()[app.rerouting.getState().startPointIndex];
    expect(getDistanceM(start, createPoint(START))).toBeLessThan(60);
  });

  it('stays in a recording that the user started', async () => {
    const app = await launchOuting();
    app.outing.startRecording('hiking');
    await app.startNavigation([START, END]);
    await app.walkPath([HOME, CAR_PARK], DRIVING);
    await app.walkPath([CAR_PARK, END], WALKING);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(7400, -2);
  });

  it('is not confused with fast travel along an earlier route', async () => {
    const app = await launchOuting();
    await app.startNavigation([HOME, CAR_PARK, [6000, -200, 1000]]);
    await app.walkPath([HOME, CAR_PARK], DRIVING);
    await app.startNavigation([START, END]);
    await app.walkPath([CAR_PARK, END], WALKING);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(7400, -2);
  });
});

describe('the drive home with no arrival', () => {
  it('is not saved', async () => {
    const app = await driveAwayMidway();
    app.outing.stopOuting();
    expect((await app.saveOuting()).distanceM).toBeCloseTo(800, -2);
  });

  it('is not saved after a kill on the way', async () => {
    const app = await (await driveAwayMidway()).relaunchApp();
    app.outing.stopOuting();
    expect((await app.saveOuting()).distanceM).toBeCloseTo(800, -2);
  });

  it('is saved when the user includes it', async () => {
    const app = await driveAwayMidway();
    app.outing.stopOuting();
    app.recording.setEndsAtDestination(false);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(6800, -2);
  });

  it('is not confused with a fast ride along the route', async () => {
    const app = await launchOuting();
    await app.startNavigation([START, MIDDLE, [12_000, 800, 1000]]);
    await app.walkPath([START, MIDDLE], WALKING);
    await app.walkPath([MIDDLE, ROAD_END], { speedMps: 10 });
    app.outing.stopOuting();
    expect((await app.saveOuting()).distanceM).toBeCloseTo(6800, -2);
  });
});
