import { launchOuting } from '@forcella/test/builders/runningOuting';
import { flushPromises } from '@forcella/test/builders/stores';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';

// prettier-ignore
const [START, MIDDLE, END, HUT, HOME] = [[0, 0], [0, 300], [0, 600], [400, 300], [3000, 600]];
const ROUTE = [START, END];
const DRIVING = { speedMps: 15 };

async function recordHalfway() {
  const app = await launchOuting();
  app.outing.startRecording('hiking');
  await app.walkPath([START, MIDDLE]);
  return app;
}

async function guideTo(position) {
  const app = await launchOuting();
  await app.startNavigation(ROUTE);
  await app.walkPath([START, position]);
  return app;
}

async function arriveAndDriveHome() {
  const app = await guideTo(END);
  await app.walkPath([END, HOME], DRIVING);
  return app;
}

describe('the clock', () => {
  it('runs with no signal', async () => {
    const app = await recordHalfway();
    const beforeSec = app.recording.getDurationSec();
    await app.advanceSeconds(92);
    expect(app.recording.getDurationSec()).toBe(beforeSec + 92);
  });

  it('saves the time before the first fix and after the last', async () => {
    const app = await launchOuting();
    app.outing.startRecording('hiking');
    await app.advanceSeconds(60);
    await app.walkPath([START, MIDDLE]);
    await app.advanceSeconds(900);
    const elapsedSec = (app.services.clock.getTimestampMs() - START_TIMESTAMP_MS) / 1000;
    expect((await app.saveOuting()).durationSec).toBe(elapsedSec);
  });

  it('saves the time with no signal around a pause, and not the pause', async () => {
    const app = await recordHalfway();
    const beforeSec = app.recording.getDurationSec();
    await app.advanceSeconds(100);
    app.outing.pauseRecording();
    await app.advanceSeconds(500);
    app.outing.resumeRecording();
    await app.advanceSeconds(50);
    expect((await app.saveOuting()).durationSec).toBe(beforeSec + 150);
  });

  it('loses at most 30 s in a kill with no signal', async () => {
    const app = await recordHalfway();
    await app.advanceSeconds(600);
    const lostSec =
      app.recording.getDurationSec() - (await app.relaunchApp()).recording.getDurationSec();
    expect(lostSec).toBeLessThanOrEqual(30);
  });

  it('dates the route by its start', async () => {
    const app = await recordHalfway();
    app.outing.stopOuting();
    app.services.clock.advanceTime(3 * 86_400_000);
    expect((await app.saveOuting()).createdAtMs).toBe(START_TIMESTAMP_MS);
  });
});

describe('after the arrival', () => {
  it('saves the statistics that the summary showed, without the drive home', async () => {
    const app = await guideTo(END);
    const { statistics } = app.getSession();
    await app.walkPath([END, HOME], DRIVING);
    expect(statistics.distanceM).toBeCloseTo(600, -2);
    expect(await app.saveOuting()).toMatchObject(statistics);
  });

  it('leaves out the drive home after a kill too', async () => {
    const app = await (await arriveAndDriveHome()).relaunchApp();
    expect((await app.saveOuting()).distanceM).toBeCloseTo(600, -2);
  });

  it('leaves out the drive home when guidance resumes after a kill', async () => {
    const app = await (await arriveAndDriveHome()).relaunchApp();
    await app.outing.resumeGuidance();
    await app.walkPath([HOME, HUT], DRIVING);
    expect(app.getStatus()).toBe('arrived');
    expect((await app.saveOuting()).distanceM).toBeCloseTo(600, -2);
  });

  it('records the last metres to the end of the route', async () => {
    const app = await arriveAndDriveHome();
    expect((await app.saveOuting()).distanceM).toBeCloseTo(600, -1);
  });

  it('leaves out a later stroll to the very end', async () => {
    const bench = [0, 590];
    const app = await guideTo(bench);
    const { statistics } = app.getSession();
    await app.advanceSeconds(60);
    await app.walkPath([bench, END]);
    expect(await app.saveOuting()).toMatchObject(statistics);
  });

  it('saves the whole way when the user asks for it', async () => {
    const app = await arriveAndDriveHome();
    app.outing.stopOuting();
    app.recording.setEndsAtDestination(false);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(3600, -2);
  });

  it('keeps a moment that is added at the destination', async () => {
    const app = await guideTo(END);
    await app.recording.saveMoment({ note: 'Summit' });
    expect(await app.routes.getMoments((await app.saveOuting()).id)).toHaveLength(1);
  });

  it.each([
    ['keeps recording', (app) => app.outing.resumeRecording()],
    ['reverses the route', (app) => app.outing.reverseRoute()],
    ['takes another route', (app) => app.startNavigation([END, START])],
  ])('records on with no gap when the user %s', async (_, continueOuting) => {
    const app = await guideTo(END);
    await continueOuting(app);
    await app.walkPath([END, MIDDLE]);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(900, -2);
  });
});

describe('back at the start of a loop', () => {
  // prettier-ignore
  const LOOP = [START, END, [600, 600], [600, 0], START];

  async function finishLoop() {
    const app = await launchOuting();
    await app.startNavigation(LOOP);
    await app.walkPath(LOOP, { intervalSec: 4 });
    expect(app.getStatus()).toBe('arrived');
    return app;
  }

  it('records on for a walker who sets off along the route again', async () => {
    const app = await finishLoop();
    await app.walkPath([START, END]);
    expect((await app.saveOuting()).distanceM).toBeCloseTo(3000, -2);
  });

  it('leaves out a drive home that follows the route', async () => {
    const app = await finishLoop();
    await app.walkPath([START, END, HOME], DRIVING);
    expect((await app.saveOuting()).distanceM).toBeLessThan(2400);
  });

  it('leaves out a drive home that passes the finish again', async () => {
    const app = await finishLoop();
    await app.walkPath([START, END, START, HOME], DRIVING);
    expect((await app.saveOuting()).distanceM).toBeLessThan(2400);
  });

  it('leaves out a ride along the route and the few steps after it', async () => {
    const app = await finishLoop();
    await app.walkPath([START, END], DRIVING);
    await app.walkPath([END, [200, 600]]);
    expect((await app.saveOuting()).distanceM).toBeLessThan(2400);
  });

  it('records on for a runner who sets off as fast as a car', async () => {
    const app = await finishLoop();
    await app.walkPath([START, MIDDLE], { speedMps: 6 });
    await app.walkPath([MIDDLE, END, [600, 600]], { speedMps: 4 });
    expect((await app.saveOuting()).distanceM).toBeCloseTo(3600, -2);
  });

  it('keeps a pause when the user sets off again', async () => {
    const app = await launchOuting();
    await app.startNavigation(LOOP);
    await app.walkPath([START, END], { intervalSec: 4 });
    app.outing.pauseRecording();
    await app.walkPath([...LOOP.slice(1), END], { intervalSec: 4 });
    expect(app.getStatus()).toBe('guidingPaused');
  });
});

it('publishes the recording for fewer than half of the fixes of a walk', async () => {
  const app = await recordHalfway();
  const listener = jest.fn();
  app.recording.subscribe(listener);
  await app.walkPath([MIDDLE, END], { speedMps: 1 });
  expect(listener.mock.calls.length).toBeLessThan(150);
});

it('remembers a dismissed warning for the rest of the route', async () => {
  const app = await guideTo(MIDDLE);
  app.guidance.dismissWarning('afterSunset');
  await app.outing.reverseRoute();
  expect(app.guidance.getState().dismissedWarnings).toEqual(['afterSunset']);
});

describe.each([
  ['guidance', () => guideTo(MIDDLE)],
  ['a plain recording', recordHalfway],
])('a new route during %s', (_, startOuting) => {
  it('continues the same recording with no break', async () => {
    const app = await startOuting();
    await app.startNavigation([MIDDLE, HUT]);
    await app.walkPath([MIDDLE, HUT]);
    expect(app.getSession().statistics.distanceM).toBeCloseTo(700, -2);
    expect(app.recording.getTrack().filter((point) => point.isAfterBreak)).toEqual([]);
  });

  it('survives a kill', async () => {
    const app = await startOuting();
    await app.startNavigation([MIDDLE, HUT], 'To the hut');
    const relaunched = await app.relaunchApp();
    await relaunched.outing.resumeGuidance();
    expect(relaunched.guidance.getState().target.name).toBe('To the hut');
    expect(relaunched.getSession().id).toBe(app.getSession().id);
  });

  it('changes nothing when it cannot be built', async () => {
    const app = await startOuting();
    const status = app.getStatus();
    await expect(
      app.outing.startNavigation({ name: '', activity: 'hiking', track: [] }),
    ).rejects.toThrow();
    expect(app.getStatus()).toBe(status);
  });
});

it('leaves no outing behind when its first route cannot be built', async () => {
  const app = await launchOuting();
  await expect(
    app.outing.startNavigation({ name: '', activity: 'hiking', track: [] }),
  ).rejects.toThrow();
  expect([app.getStatus(), app.getSession()]).toEqual(['idle', null]);
});

it('starts no guidance that was stopped while its route was being built', async () => {
  const app = await launchOuting();
  const start = app.startNavigation(ROUTE);
  app.outing.stopOuting();
  await start;
  expect(app.guidance.getState().status).toBe('idle');
});

describe('an unsaved recording', () => {
  it.each([
    ['stopped', (app) => (app.outing.stopOuting(), app)],
    ['interrupted', (app) => app.relaunchApp()],
  ])('takes no new route while it is %s', async (status, leaveRecording) => {
    const app = await leaveRecording(await recordHalfway());
    await expect(app.startNavigation(ROUTE)).rejects.toThrow(status);
  });

  it("becomes the user's own once it runs without guidance", async () => {
    const app = await guideTo(MIDDLE);
    app.outing.stopOuting();
    app.outing.resumeRecording();
    await app.startNavigation([MIDDLE, HUT]);
    expect(app.getSession().origin).toBe('user');
  });

  it('keeps the name and the activity being entered through a kill', async () => {
    const app = await recordHalfway();
    const details = { name: 'Up the Kuhg', activity: 'running' };
    app.outing.stopOuting();
    app.recording.updateDetails(details);
    expect((await app.relaunchApp()).getSession()).toMatchObject(details);
  });
});

it('guides on while the recording is paused', async () => {
  const app = await guideTo(MIDDLE);
  app.outing.pauseRecording();
  await app.walkPath([MIDDLE, END]);
  expect(app.guidance.getState().session.progress.status).toBe('arrived');
  expect(app.getSession().statistics.distanceM).toBeCloseTo(300, -1);
});

it('says that the permission is missing, and not the signal', async () => {
  const app = await guideTo(MIDDLE);
  app.services.speech.utterances.length = 0;
  app.services.permissions.setLocationAccess('denied');
  await app.advanceSeconds(60);
  expect(app.services.speech.utterances.map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Location access is off/),
  ]);
});

describe('when the location permission has expired with a kill', () => {
  async function relaunchWithoutPermission() {
    const services = createRelaunchedServices((await guideTo(MIDDLE)).services);
    services.permissions.setLocationAccess('denied');
    jest.spyOn(services.foregroundService, 'showNotification');
    return launchOuting(services);
  }

  it.each([
    ['Save', (app) => app.saveOuting()],
    ['Discard', (app) => app.outing.discardOuting()],
    ['Resume', (app) => app.outing.resumeGuidance()],
  ])('%s starts no foreground service', async (_, runCommand) => {
    const app = await relaunchWithoutPermission();
    await runCommand(app);
    expect(app.services.foregroundService.showNotification).not.toHaveBeenCalled();
  });

  it('starts the service once the permission is granted', async () => {
    const { services, outing, location } = await relaunchWithoutPermission();
    await outing.resumeGuidance();
    services.permissions.setLocationAccess('granted');
    await location.requestAccess();
    await flushPromises();
    expect(services.foregroundService.getNotification()).not.toBeNull();
  });
});
