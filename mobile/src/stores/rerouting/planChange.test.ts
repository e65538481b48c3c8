import {
  createLandmark,
  recordOnNetwork,
  startNetworkGuidance,
} from '@forcella/test/builders/networkGuidance';
import { flushPromises } from '@forcella/test/builders/stores';

const ROUTE = '0,0 0,300 0,900 0,1500';
const BYPASS = { points: '0,300 200,300 200,900 0,900', sacGrade: 2 };
const WAYS = [ROUTE, BYPASS];

const expectDistance = (distanceM: number) => expect.closeTo(distanceM, -1.5);

async function walkTo(path: string, { route = ROUTE, ways = WAYS, ...options } = {}) {
  const app = await startNetworkGuidance(route, ways, options);
  await app.walkPath(`0,0 ${path}`);
  return app;
}

describe('a detour', () => {
  it('has statistics up to the finish', async () => {
    const app = await walkTo('0,500');
    expect(await app.findAlternative('detour')).toMatchObject({
      distanceM: expectDistance(1800),
      ascentM: 0,
      durationSec: expect.closeTo(1500, -3),
      hardestGrade: 'T2',
      uncertainty: 'ungraded',
    });
  });

  it('uses the junction at which the user stands', async () => {
    const app = await walkTo('0,290');
    expect(await app.findAlternative('detour')).toMatchObject({ distanceM: expectDistance(1610) });
  });

  it('avoids the closure on the return of an out-and-back too', async () => {
    const app = await walkTo('0,500', { route: '0,0 0,1500 0,0' });
    expect(await app.findAlternative('detour')).toMatchObject({
      distanceM: expectDistance(1800 + 1900),
    });
  });

  it('names the hut that it skips', async () => {
    const app = await walkTo('0,500', { landmarks: [createLandmark('hut', 'Alm', '0,700')] });
    expect((await app.findAlternative('detour')).skippedLandmarks).toEqual(['Alm']);
  });

  it('avoids a closure on the way back to the route', async () => {
    const app = await walkTo('0,300 200,300 200,800');
    expect(await app.findAlternative('detour')).toMatchObject({
      distanceM: expectDistance(700 + 1200),
    });
  });

  it('tells a trail for experts from a plain T3', async () => {
    const app = await walkTo('0,500', { ways: [ROUTE, { ...BYPASS, caiGrade: 'EE' }] });
    expect(await app.findAlternative('detour')).toMatchObject({ isForExperts: true });
  });

  it('uses no forbidden way', async () => {
    const app = await walkTo('0,500', { ways: [ROUTE, { ...BYPASS, footAccess: 'none' }] });
    expect(await app.findAlternative('detour')).toEqual({ status: 'failed', reason: 'noWay' });
  });

  it('keeps the recording running', async () => {
    const app = await walkTo('0,500');
    await app.changePlan('detour');
    await app.walkPath('0,500 0,300');
    expect(app.stores.recording.getState().session.statistics.distanceM).toBeCloseTo(700, -2);
  });

  it('survives a kill', async () => {
    const app = await walkTo('0,500');
    await app.changePlan('detour');
    const resumed = await app.killAndResume();
    await resumed.walkPath('0,500 0,300 200,300');
    expect(resumed.stores.guidance.getState().session.progress).toMatchObject({
      status: 'onRoute',
      distanceAlongM: expectDistance(400),
    });
  });
});

describe('a reported closure', () => {
  it('stays blocked after a kill', async () => {
    const app = await walkTo('0,500');
    await app.changePlan('detour');
    const resumed = await app.killAndResume();
    await resumed.walkPath('0,500 0,300 200,300 200,900 0,900');
    expect(await resumed.findAlternative('start')).toMatchObject({
      distanceM: expectDistance(1300),
    });
  });

  it('concerns only the choices that use the path ahead', async () => {
    const app = await walkTo('0,500', { landmarks: [createLandmark('hut', 'Ahead', '0,1000')] });
    expect((await app.openPlanChange()).results).toMatchObject({
      detour: { usesPathAhead: false },
      start: { usesPathAhead: false },
      shelter: { usesPathAhead: true },
    });
  });

  it('can be avoided with no detour', async () => {
    const landmarks = [
      createLandmark('hut', 'Ahead', '0,700'),
      createLandmark('shelter', 'Behind', '0,100'),
    ];
    const app = await walkTo('0,500', { ways: [ROUTE], landmarks });
    await (await app.openPlanChange()).planChange.blockPathAhead();
    expect((await app.findAlternative('shelter')).destination.name).toBe('Behind');
  });

  it('ends with the outing', async () => {
    const app = await walkTo('0,500');
    await app.changePlan('detour');
    await app.stores.outing.discardOuting();
    await flushPromises();
    expect((await app.relaunchApp()).stores.rerouting.getState().blockedLines).toEqual([]);
  });
});

describe('back to the start', () => {
  const bothWays = {
    start: { distanceM: expectDistance(1500) },
    retrace: { distanceM: expect.closeTo(1900, -2) },
  };

  it('offers both ways after a one-way arrival', async () => {
    const app = await walkTo(`${BYPASS.points} 0,1500`);
    const { planChange, results } = await app.openPlanChange();
    expect(results).toMatchObject(bothWays);
    expect(planChange.kinds).not.toContain('detour');
  });

  it('offers both ways in a plain recording', async () => {
    const app = await walkTo('0,100');
    app.endGuidance();
    await app.walkPath(`0,100 ${BYPASS.points} 0,1500`);
    expect((await app.openPlanChange()).results).toMatchObject(bothWays);
  });

  it('stores the tiles along a plain recording while there is a connection', async () => {
    const app = await recordOnNetwork('0,0 0,4000', ['0,0 0,4000 0,5000']);
    await app.walkPath('0,4000 0,4500');
    expect(await app.findAlternative('start')).toMatchObject({
      distanceM: expectDistance(4500),
      elevationCoverage: 'complete',
    });
  });

  it('leaves out a dead end that the user tried', async () => {
    const app = await walkTo('0,300 150,300 0,300 0,600');
    expect(await app.findAlternative('retrace')).toMatchObject({
      distanceM: expect.closeTo(600, -2),
    });
  });

  it('leads to the trailhead, not to where the journey there began', async () => {
    const app = await startNetworkGuidance(ROUTE, WAYS);
    await app.walkPath('0,-3200 0,500');
    expect((await app.findAlternative('retrace')).distanceM).toBeLessThan(560);
  });

  it('retraces with no tiles, and calls the difficulty unknown', async () => {
    const app = await walkTo('0,300', { isMissing: true });
    expect((await app.openPlanChange()).results).toMatchObject({
      retrace: { uncertainty: 'unknown' },
      start: { reason: 'noData' },
    });
  });

  it('gives a recording with no altitudes the heights of the terrain', async () => {
    const app = await walkTo('0,300');
    expect((await app.findAlternative('retrace')).elevationCoverage).toBe('complete');
  });

  it('is reached while the user is still there', async () => {
    const app = await walkTo('0,20');
    expect(await app.findAlternative('start')).toEqual({ status: 'reached' });
  });
});

describe('an escape', () => {
  const street = { points: '600,-2000 600,300 600,700', kind: 'street', name: 'Talstraße' };
  const ways = [...WAYS, '200,300 600,300', street];

  it('leads to the hut that is nearest along paths', async () => {
    const landmarks = [
      createLandmark('hut', 'Across', '200,600'),
      createLandmark('hut', 'Along', '0,1000'),
    ];
    const app = await walkTo('0,600', { landmarks });
    await app.changePlan('shelter');
    await app.walkPath('0,600 0,1000');
    expect(app.getBanner()).toEqual({ kind: 'arrived', name: 'Along' });
  });

  it.each([
    ['a bus stop close to the road', '600,700', { kind: 'stop', name: 'Post' }],
    ['the road, if the bus stop is far', '600,-1200', { kind: 'road', name: 'Talstraße' }],
  ])('leads to %s', async (_, point, expected) => {
    const app = await walkTo('0,400', { ways, landmarks: [createLandmark('stop', 'Post', point)] });
    expect((await app.findAlternative('road')).destination).toEqual(expected);
  });

  it('begins on the user’s own track where they are on no path', async () => {
    const app = await walkTo('0,200 -300,200', { ways });
    expect(await app.findAlternative('road')).toMatchObject({
      distanceM: expectDistance(1000),
      uncertainty: 'offPath',
    });
  });
});
