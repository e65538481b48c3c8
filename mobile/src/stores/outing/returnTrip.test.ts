import { launchOuting } from '@forcella/test/builders/runningOuting';
import { createTrack } from '@forcella/test/builders/track';

// prettier-ignore
const [CAR, FOREST, RIDGE, SUMMIT] = [[0, 0, 1000], [0, 300, 1100], [0, 600, 1200], [0, 900, 1300]];
const BOWL = [500, 450, 1150];
const LOOP = [CAR, SUMMIT, BOWL, CAR];
const SKIING = { speedMps: 8 };
const ALARM = 'You are going the wrong way.';

async function startTour(vertices, activity, top = SUMMIT) {
  const app = await launchOuting();
  await app.outing.startNavigation({ name: 'Tour', activity, track: createTrack(vertices, 10) });
  await app.walkPath([CAR, top]);
  return app;
}

function getSpeech({ services }) {
  return services.speech.utterances.map(({ text }) => text).join(' ');
}

describe('on the way back along a one-way route', () => {
  it('reverses the route and gives the distance to its start', async () => {
    const app = await startTour([CAR, SUMMIT], 'hiking');
    await app.walkPath([SUMMIT, RIDGE]);
    expect(getSpeech(app)).toMatch(/destination\. Route reversed\. You have 750 metres to go\.$/);
  });

  it('saves both ways, without the drive home', async () => {
    const app = await startTour([CAR, SUMMIT], 'skiTouring');
    await app.walkPath([SUMMIT, CAR], SKIING);
    await app.walkPath([CAR, [2000, 0, 1000]], { speedMps: 25 });
    expect((await app.saveOuting()).distanceM).toBeCloseTo(1800, -2);
  });

  it('arrives at the end again after fetching something from 300 m before it', async () => {
    const app = await startTour([CAR, SUMMIT], 'hiking');
    await app.walkPath([SUMMIT, RIDGE, SUMMIT]);
    expect(getSpeech(app)).not.toContain(ALARM);
    expect(app.getStatus()).toBe('arrived');
  });

  it('leads home a user who turns towards the end again and then gives up', async () => {
    const app = await startTour([CAR, SUMMIT], 'hiking');
    await app.walkPath([SUMMIT, RIDGE, [0, 750, 1250], FOREST]);
    expect(getSpeech(app)).not.toContain(ALARM);
    expect(app.guidance.getState().isReversed).toBe(true);
  });

  it('leads home a skier who climbs a part of it again', async () => {
    const app = await startTour([CAR, SUMMIT], 'skiTouring');
    await app.walkPath([SUMMIT, [200, 800, 1250], [200, 300, 1100], FOREST], SKIING);
    await app.walkPath([FOREST, RIDGE]);
    await app.walkPath([RIDGE, FOREST], SKIING);
    expect(getSpeech(app)).not.toContain(ALARM);
  });

  it('leaves a drive to the start out of the recording', async () => {
    const app = await startTour([CAR, SUMMIT], 'hiking');
    await app.walkPath([SUMMIT, CAR], { speedMps: 12 });
    expect((await app.saveOuting()).distanceM).toBeCloseTo(900, -2);
  });
});

describe('on the way down the ascent of a loop', () => {
  it('guides a skier to the start with no alarm', async () => {
    const app = await startTour(LOOP, 'skiTouring');
    await app.walkPath([SUMMIT, CAR], SKIING);
    expect(getSpeech(app)).not.toContain(ALARM);
    expect(app.getStatus()).toBe('arrived');
  });

  it('remembers the summit after a kill', async () => {
    const first = await startTour(LOOP, 'skiTouring');
    const app = await first.relaunchApp();
    await app.outing.resumeGuidance();
    await app.walkPath([RIDGE, FOREST], SKIING);
    expect(getSpeech(app)).not.toContain(ALARM);
    expect(app.guidance.getState().isReversed).toBe(true);
  });

  it('leads a skier who joins it from the side downhill', async () => {
    const app = await startTour(LOOP, 'skiTouring');
    await app.walkPath([SUMMIT, [-150, 700, 1230], FOREST], SKIING);
    expect(getSpeech(app)).toMatch(/back on the route\..* heading south\. You have 400 metres/);
  });

  it('lets a skier cross over to the descent', async () => {
    const app = await startTour(LOOP, 'skiTouring');
    await app.walkPath([SUMMIT, RIDGE, BOWL, CAR], SKIING);
    expect(getSpeech(app)).not.toContain(ALARM);
    expect(app.getStatus()).toBe('arrived');
  });

  it('remembers the summit when a skier crosses to the descent and back', async () => {
    const app = await startTour(LOOP, 'skiTouring');
    await app.walkPath([SUMMIT, RIDGE, BOWL, [0, 650, 1140], FOREST], SKIING);
    expect(getSpeech(app)).not.toContain(ALARM);
  });

  it('warns a skier who has not reached the summit', async () => {
    const app = await startTour(LOOP, 'skiTouring', RIDGE);
    await app.walkPath([RIDGE, FOREST], SKIING);
    expect(getSpeech(app)).toContain(ALARM);
  });

  it('warns a walker', async () => {
    const app = await startTour(LOOP, 'hiking');
    await app.walkPath([SUMMIT, RIDGE]);
    expect(getSpeech(app)).toContain(ALARM);
  });
});
