import { launchOuting } from '@forcella/test/builders/runningOuting';

// prettier-ignore
const [START, MIDDLE, END, HOME] = [[0, 0, 1000], [0, 300, 1000], [0, 600, 1000], [-3000, 600, 700]];
// prettier-ignore
const LOOP = [START, END, [600, 600, 1000], [600, 0, 1000], START];
const WALKING = { intervalSec: 4 };
const DRIVING = { speedMps: 15 };

async function finishRoute(vertices) {
  const app = await launchOuting();
  await app.startNavigation(vertices);
  await app.walkPath(vertices, WALKING);
  expect(app.getStatus()).toBe('arrived');
  app.services.speech.utterances.length = 0;
  return app;
}

async function driveHomeAndBack(app) {
  await app.walkPath([START, HOME], DRIVING);
  await app.walkPath([HOME, HOME], {
    intervalSec: 20,
    rests: [{ distanceM: 0, durationSec: 3600 }],
  });
  await app.walkPath([HOME, START], DRIVING);
}

describe('on a drive along the route after the arrival', () => {
  it.each([
    ['a loop', LOOP, [START, END, HOME]],
    ['a one-way route', [START, END], [END, START, HOME]],
  ])('says nothing on %s', async (_, route, road) => {
    const app = await finishRoute(route);
    await app.walkPath(road, DRIVING);
    expect(app.services.speech.utterances).toEqual([]);
  });

  it('says nothing when the car slows down for 200 m', async () => {
    const app = await finishRoute(LOOP);
    const village = [0, 500, 1000];
    await app.walkPath([START, MIDDLE], DRIVING);
    await app.walkPath([MIDDLE, village], { speedMps: 3 });
    await app.walkPath([village, END, HOME], DRIVING);
    expect(app.services.speech.utterances).toEqual([]);
  });

  it('guides a user who gets out and walks on', async () => {
    const app = await finishRoute(LOOP);
    await app.walkPath([START, END], DRIVING);
    await app.walkPath([END, LOOP[2]], WALKING);
    expect(app.guidance.getState().session.progress).toMatchObject({
      status: 'onRoute',
      distanceAlongM: expect.closeTo(1200, -1),
    });
  });
});

describe('when the route is walked again after a drive', () => {
  const BOTH_LAPS = { distanceM: expect.closeTo(4800, -2), ascentM: expect.closeTo(0, -1) };

  it('saves both walks without the drive', async () => {
    const app = await finishRoute(LOOP);
    await driveHomeAndBack(app);
    await app.walkPath(LOOP, WALKING);
    expect(await app.saveOuting()).toMatchObject(BOTH_LAPS);
  });

  it('leaves out a drive that was recorded before a kill', async () => {
    const first = await finishRoute(LOOP);
    await driveHomeAndBack(first);
    const app = await first.relaunchApp();
    await app.outing.resumeGuidance();
    await app.walkPath(LOOP, WALKING);
    expect(await app.saveOuting()).toMatchObject(BOTH_LAPS);
  });

  it('stores the recording without the drive', async () => {
    const app = await finishRoute(LOOP);
    await driveHomeAndBack(app);
    await app.walkPath(LOOP, WALKING);
    expect(await (await app.relaunchApp()).saveOuting()).toMatchObject(BOTH_LAPS);
  });

  it('leaves out the drive when the user walks a one-way route back', async () => {
    const app = await finishRoute([END, START]);
    await driveHomeAndBack(app);
    await app.walkPath([START, END], WALKING);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(1200, -2);
  });
});
