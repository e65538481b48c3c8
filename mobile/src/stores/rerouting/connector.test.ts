import { getReroutedRemainder } from '@forcella/core/guidance/rerouting/reroutedRemainder';
import { listUpcomingManeuvers } from '@forcella/core/guidance/rerouting/upcomingManeuvers';
import { createWalk } from '@forcella/test/builders/guidedRoute';
import { createLandmark, startNetworkGuidance } from '@forcella/test/builders/networkGuidance';
import { parsePoints } from '@forcella/test/builders/progress';
import { flushPromises } from '@forcella/test/builders/stores';
import { createPoint } from '@forcella/test/builders/track';

/** The route turns right at 0,300. The side path goes straight on, and meets it again at 600,900. */
const ROUTE = '0,0 0,300 600,300 600,900 600,1500';
const SIDE_PATH = '0,300 0,900 600,900';
const WAYS = [ROUTE, SIDE_PATH, '0,900 0,2400'];
const MISSED_FORK = '0,0 0,375';

const getRemainder = (app) => getReroutedRemainder(app.stores.guidance.getState());

describe('after a missed fork', () => {
  it('says to turn back, right after the warning', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath(MISSED_FORK);
    expect(app.getSpokenTexts().slice(-2)).toEqual([
      'You have left the route.',
      'Turn back. The way to the route is 60 metres long.',
    ]);
  });

  it('shows Turn back in the notification', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath(MISSED_FORK);
    expect(app.services.foregroundService.getNotification().title).toBe('Now · Turn back');
  });

  it('announces the turn onto the route, and then that the user is back', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath(`${MISSED_FORK} 0,300 50,300`);
    expect(app.getSpeech()).toMatch(/Turn back.*turn left.*back on the route\. It heads east/);
    expect(app.getBanner().kind).toBe('instruction');
  });

  it('announces a turn within the first 10 m of the way back', async () => {
    const route = '0,0 0,300 60,300 60,355 60,1500';
    const oneWayPath = { points: '0,300 0,355', footAccess: 'forward' };
    const app = await startNetworkGuidance(route, [route, oneWayPath, '0,900 0,355 60,355']);
    await app.walkPath('0,0 0,364 0,355');
    expect(app.getSpeech()).toMatch(/Turn back\.[^.]*\. Now turn left\.$/);
  });

  it('leads all the way to a shallow fork', async () => {
    const app = await startNetworkGuidance('0,0 0,1200', ['0,0 0,300 0,1200', '0,300 150,900']);
    await app.walkPath('0,0 0,300 60,540 15,360');
    expect(app.getBanner()).toMatchObject({
      kind: 'returning',
      step: { maneuver: { sharpness: 'sharp' } },
    });
  });

  it('lists the turn onto the route before the route’s own maneuvers', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath(MISSED_FORK);
    const entries = listUpcomingManeuvers(app.stores.guidance.getState());
    expect([entries[0], entries.at(-1)]).toMatchObject([
      { maneuver: { side: 'left' }, distanceM: expect.closeTo(75, -1) },
      { maneuver: { type: 'arrival' }, distanceM: expect.closeTo(1875, -1) },
    ]);
  });
});

describe('further on', () => {
  it('rejoins ahead, and counts the real way', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath('0,0 0,800');
    expect(getRemainder(app)).toMatchObject({ basis: 'way', distanceM: expect.closeTo(1300, -1) });
  });

  it('says which summit that skips', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS, {
      landmarks: [createLandmark('peak', 'Kofel', '600,300')],
    });
    await app.walkPath('0,0 0,900 100,900');
    expect(app.getSpeech()).toContain('This skips Kofel.');
  });

  it('keeps the route', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    const { target } = app.stores.guidance.getState();
    await app.walkPath('0,0 0,900 600,900 600,1000');
    expect(app.stores.guidance.getState().target).toBe(target);
    expect(getRemainder(app).distanceM).toBeCloseTo(500, -1);
  });

  it('speaks ever less to a user who keeps their own course for half an hour', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath(MISSED_FORK);
    const spokenCount = app.getSpokenTexts().length;
    await app.walkPath('0,375 0,2350');
    expect(app.getSpokenTexts().length - spokenCount).toBeLessThanOrEqual(6);
    expect(app.getBanner()).toMatchObject({ step: { kind: 'turnBack' } });
  });
});

describe('when the user moves on during the search', () => {
  /** Emits the fixes through `points` synchronously, so that the first search ends after the last. */
  async function walkDuringSearch(points) {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath('0,0 0,340');
    const startTimestampMs = app.services.clock.getTimestampMs() + 1000;
    for (const fix of createWalk(parsePoints(`0,340 ${points}`), { startTimestampMs }))
      app.services.location.emitFix(fix);
    while (app.stores.guidance.getState().rerouting.isSearchDue) await flushPromises();
    return app;
  }

  it('announces only the way from the current position', async () => {
    const app = await walkDuringSearch('0,800');
    expect(app.getSpokenTexts().slice(-2)).toEqual([
      'You have left the route.',
      'Carry on straight ahead. The way to the route is 700 metres long.',
    ]);
  });

  it('shows no way along a path that the user has left', async () => {
    const app = await walkDuringSearch('0,500 -200,500');
    expect(app.getBanner()).toMatchObject({ kind: 'offRoute', problem: 'offPath' });
  });
});

describe('on a round trip', () => {
  it('does not rejoin at the finish of a loop that was just begun', async () => {
    const loop = '0,0 0,300 0,1500 900,1500 900,0 300,0 0,0';
    const app = await startNetworkGuidance(loop, [loop, '0,300 300,300 300,0']);
    await app.walkPath('0,0 0,300 300,300 300,80');
    expect(getRemainder(app).distanceM).toBeGreaterThan(4500);
  });

  it('rejoins the outward leg of an out-and-back', async () => {
    const app = await startNetworkGuidance(`${ROUTE} 600,300 0,300 0,0`, WAYS);
    await app.walkPath('0,0 0,900 600,900 600,950');
    expect(app.stores.guidance.getState().session.progress.distanceAlongM).toBeCloseTo(1550, -1);
  });
});

describe('the limit', () => {
  const alpinePath = { points: SIDE_PATH, sacGrade: 4 };

  it.each([
    ['is the default', [ROUTE, alpinePath], {}, 'offRoute'],
    ['rises to the user’s', [ROUTE, alpinePath], { limit: 'T4' }, 'returning'],
    [
      'rises to the route’s hardest section',
      [{ points: ROUTE, sacGrade: 4 }, alpinePath],
      {},
      'returning',
    ],
    [
      'does not rise for a via ferrata',
      [{ points: ROUTE, isViaFerrata: true }, alpinePath],
      {},
      'offRoute',
    ],
    ['admits no trail on skis', WAYS, { activity: 'skiTouring' }, 'offRoute'],
    [
      'admits a forest track on skis',
      [ROUTE, { points: SIDE_PATH, kind: 'track' }],
      { activity: 'skiTouring' },
      'returning',
    ],
  ])('%s', async (_, ways, target, expected) => {
    const app = await startNetworkGuidance(ROUTE, ways, { target });
    await app.walkPath(MISSED_FORK);
    expect(app.getBanner().kind).toBe(expected);
  });
});

describe('with no way', () => {
  it('announces that there is no suitable path', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE]);
    await app.walkPath(MISSED_FORK);
    expect(app.getSpokenTexts().at(-1)).toMatch(/^There is no suitable path here\..*retrace/);
  });

  it('bases the remainder on the straight line', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE]);
    await app.walkPath(MISSED_FORK);
    expect(getRemainder(app).basis).toBe('straightLine');
  });

  it('tells missing tiles from missing paths', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS, { isMissing: true });
    await app.walkPath(MISSED_FORK);
    expect(app.getBanner().problem).toBe('noData');
  });

  it('leads back along the user’s track on request', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE]);
    await app.walkPath('0,0 0,500 200,500');
    app.stores.rerouting.retraceToRoute();
    await flushPromises();
    await app.walkPath('200,500 0,500 0,300 50,300');
    expect(app.getSpeech()).toMatch(
      /Turn back\. The way to the route is 400 metres long.*turn left.*back on the route/,
    );
  });

  async function startRetracing() {
    const app = await startNetworkGuidance(ROUTE, [ROUTE]);
    await app.walkPath('0,0 0,500 200,500');
    app.stores.rerouting.retraceToRoute();
    await flushPromises();
    return app;
  }

  it('still leads along the user’s track after a kill', async () => {
    const app = await (await startRetracing()).killAndResume();
    await app.walkPath('200,500 150,500');
    expect(app.getBanner()).toMatchObject({
      kind: 'returning',
      distanceM: expect.closeTo(350, -2),
    });
  });

  it('does not retrace unasked when the user leaves the route again', async () => {
    const app = await startRetracing();
    await app.walkPath('200,500 0,500 0,300 200,300 200,150');
    expect(app.getBanner().problem).toBe('offPath');
  });

  it('finds one as soon as the user reaches a path', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE, '0,500 0,900 600,900']);
    await app.walkPath('0,0 0,550');
    expect(app.getSpokenTexts().at(-1)).toContain('Carry on straight ahead.');
  });

  it('does not take a user on a ridge to be on the path below it', async () => {
    const app = await startNetworkGuidance(ROUTE, [
      '0,0 0,300 25,300 600,300 600,1500',
      { points: SIDE_PATH, sacGrade: 5 },
      '25,300 25,600',
    ]);
    await app.walkPath(MISSED_FORK);
    expect(app.getBanner().problem).toBe('offPath');
  });

  it('calls the last metres across open ground no way', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE]);
    await app.walkPath('0,0 0,200 -94,200 0,200');
    expect(app.getSpeech()).not.toContain('The way to the route');
  });

  it('offers the user’s track beside a way that is far longer', async () => {
    const app = await startNetworkGuidance(ROUTE, [ROUTE, '0,340 0,900 600,900']);
    await app.walkPath(MISSED_FORK);
    expect(app.getBanner()).toMatchObject({ kind: 'returning', isRetraceOffered: true });
  });

  it('offers no long way round to a route that follows no path', async () => {
    const app = await startNetworkGuidance(ROUTE, ['0,340 0,900 600,900 600,1500']);
    await app.walkPath(MISSED_FORK);
    expect(app.getBanner()).toMatchObject({ kind: 'offRoute', problem: 'pathlessRoute' });
  });
});

describe('before the start', () => {
  it('guides to the route along paths', async () => {
    const app = await startNetworkGuidance(ROUTE, [
      ROUTE,
      '-400,0 -400,-300 0,-300 0,0',
      '-400,-300 -400,-900',
    ]);
    await app.walkPath('-400,0 -400,-300 0,-300 0,30');
    expect(app.getSpeech()).toMatch(
      /The way to the route is one kilometre long.*turn left.*You are on the route/,
    );
  });

  it('offers the trailhead from far away', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath('0,40000 0,40010');
    expect(app.getBanner()).toMatchObject({ kind: 'distant', destination: createPoint([0, 0]) });
  });

  it('gives no time of arrival from far away', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath('0,40000 0,40010');
    expect(getRemainder(app)).toMatchObject({
      basis: 'routeOnly',
      distanceM: expect.closeTo(2100, -1),
    });
    expect(app.services.foregroundService.getNotification().body).not.toContain('arrival');
  });
});
