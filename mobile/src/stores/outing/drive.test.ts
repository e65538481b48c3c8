import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createTrack } from '@forcella/test/builders/track';

// prettier-ignore
const [START, MIDDLE, END, HOME] = [[0, 0, 1000], [0, 300, 1000], [0, 600, 1000], [-3000, 600, 700]];
// prettier-ignore
const LOOP = [START, END, [600, 600, 1000], [600, 0, 1000], START];
const WALKING = { intervalSec: 4 };
const DRIVING = { speedMps: 15 };

async function finishRoute(vertices, activity = 'hiking') {
  const app = await launchOuting();
  await app.outing.startNavigation({ name: 'Test', activity, track: createTrack(vertices, 10) });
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

async function resumeAfterKill(killedApp, downtimeSec = 0) {
  const app = await killedApp.relaunchApp();
  app.services.clock.advanceTime(downtimeSec * 1000);
  await app.outing.resumeGuidance();
  return app;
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

  it('stays arrived when the car slows down for 200 m after a kill', async () => {
    const first = await finishRoute(LOOP);
    await first.walkPath([START, END], DRIVING);
    const app = await resumeAfterKill(first);
    await app.walkPath([END, [200, 600, 1000]], { speedMps: 3 });
    expect(app.getStatus()).toBe('arrived');
  });

  it('guides a user who walks on an hour after a kill', async () => {
    const first = await finishRoute(LOOP);
    await first.walkPath([START, END], DRIVING);
    const app = await resumeAfterKill(first, 3600);
    await app.walkPath([END, [200, 600, 1000]], WALKING);
    expect(app.getStatus()).toBe('guiding');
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

describe('on a drive that begins slowly along the route', () => {
  const VALLEY = [-3000, 600, 1000];
  const SLOW = { speedMps: 4 };

  async function driveAway(app) {
    await app.walkPath([START, MIDDLE], SLOW);
    await app.walkPath([MIDDLE, END, VALLEY], { speedMps: 18 });
  }

  it.each(['hiking', 'mountainBiking', 'skiTouring'])(
    'saves only the loop of %s',
    async (activity) => {
      const app = await finishRoute(LOOP, activity);
      const { statistics } = app.getSession();
      await driveAway(app);
      expect(await app.saveOuting()).toMatchObject(statistics);
    },
  );

  it('saves only a one-way route, which the drive has reversed', async () => {
    const app = await finishRoute([[0, 1200, 1000], START]);
    await driveAway(app);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(1200, -2);
  });

  it('says nothing once it is recognized', async () => {
    const app = await finishRoute(LOOP);
    await driveAway(app);
    app.services.speech.utterances.length = 0;
    await app.walkPath([VALLEY, [-9000, 600, 1000]], DRIVING);
    expect(app.services.speech.utterances).toEqual([]);
  });

  describe('and that a kill interrupts', () => {
    async function departSlowly(route = LOOP, activity = 'hiking') {
      const app = await finishRoute(route, activity);
      const { statistics } = app.getSession();
      await app.walkPath([START, MIDDLE], SLOW);
      return { app, statistics };
    }

    it.each([
      ['a loop', 'hiking', LOOP],
      ['a loop', 'mountainBiking', LOOP],
      ['a one-way route', 'hiking', [[0, 1200, 1000], START]],
    ])('saves only %s of %s', async (_, activity, route) => {
      const departure = await departSlowly(route, activity);
      const app = await resumeAfterKill(departure.app);
      await app.walkPath([MIDDLE, END, VALLEY], { speedMps: 18 });
      expect((await app.saveOuting()).distanceM).toBeCloseTo(departure.statistics.distanceM, 0);
    });

    it('saves only the loop when all of the fast part is unrecorded', async () => {
      const departure = await departSlowly();
      const app = await resumeAfterKill(departure.app, 200);
      await app.walkPath([VALLEY, [-3020, 600, 1000]]);
      expect((await app.saveOuting()).distanceM).toBeCloseTo(departure.statistics.distanceM, 0);
    });

    it('keeps a second walk that has passed 3 km meanwhile', async () => {
      const app = await resumeAfterKill((await departSlowly()).app, 3600);
      await app.walkPath([VALLEY, [-6000, 600, 1000]], DRIVING);
      expect(app.getSession().destination.isEnd).toBe(false);
    });

    it('keeps everything after Keep recording', async () => {
      const first = await finishRoute(LOOP);
      first.outing.resumeRecording();
      await first.walkPath([START, MIDDLE], SLOW);
      const app = await resumeAfterKill(first);
      await app.walkPath([MIDDLE, END, VALLEY], { speedMps: 18 });
      expect(app.getSession().destination.isEnd).toBe(false);
    });
  });

  it('keeps everything after a pause and a resume', async () => {
    const app = await finishRoute(LOOP);
    await app.walkPath([START, MIDDLE], SLOW);
    app.outing.pauseRecording();
    app.outing.resumeRecording();
    await app.walkPath([MIDDLE, END, VALLEY], { speedMps: 18 });
    expect((await app.saveOuting()).distanceM).toBeCloseTo(6000, -2);
  });

  it('keeps everything after Keep recording', async () => {
    const app = await finishRoute(LOOP);
    app.outing.resumeRecording();
    await driveAway(app);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(6000, -2);
  });
});

it('keeps a second walk of over 3 km that ends in a drive', async () => {
  const [carPark, road] = [
    [-3500, 600, 1000],
    [-6000, 600, 1000],
  ];
  const app = await finishRoute(LOOP);
  await app.walkPath([START, END, carPark], WALKING);
  await app.walkPath([carPark, road], DRIVING);
  expect((await app.saveOuting()).distanceM).toBeGreaterThan(6400);
});

describe('back down a one-way climb as fast as a car', () => {
  const PASS = [0, 3000, 1240];

  it.each(['mountainBiking', 'roadCycling', 'crossCountrySkiing'])(
    'saves the descent of %s',
    async (activity) => {
      const app = await finishRoute([START, PASS], activity);
      await app.walkPath([PASS, START], DRIVING);
      expect((await app.saveOuting()).distanceM).toBeCloseTo(6000, -2);
    },
  );

  it('leaves out the drive of a hiker', async () => {
    const app = await finishRoute([START, PASS]);
    await app.walkPath([PASS, START], DRIVING);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(3000, -2);
  });
});

it('leaves out the drive of a rider back along a level one-way route', async () => {
  const app = await finishRoute([START, END], 'roadCycling');
  await app.walkPath([END, START], DRIVING);
  expect((await app.saveOuting()).distanceM).toBeCloseTo(600, -2);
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

  it('leaves out the drive when another route is started after a kill', async () => {
    const first = await finishRoute(LOOP);
    await driveHomeAndBack(first);
    const app = await first.relaunchApp();
    await app.startNavigation(LOOP);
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
