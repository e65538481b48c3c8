import { getSunTimes } from '@forcella/core/terrain/sun';
import { startNetworkGuidance } from '@forcella/test/builders/networkGuidance';
import { createPoint } from '@forcella/test/builders/track';

const SUMMER = { mode: 'foot', firstDay: '03-15', lastDay: '09-15', weekdays: null };
const WINTER = { ...SUMMER, firstDay: '12-01', lastDay: '04-30' };

/** Walks up to a way with the properties `way`, which begins after 600 m and is 300 m long. */
async function walkToWay(way, activity = 'hiking') {
  const ways = ['0,0 0,600', { points: '0,600 0,900', ...way }, '0,900 0,1500'];
  const app = await startNetworkGuidance('0,0 0,1500', ways, { target: { activity } });
  await app.stores.settings.updateState({ guidanceMode: 'warnings' });
  await app.walkPath('0,0 0,590');
  return app;
}

describe('a forbidden section of the route', () => {
  it('is announced at the start, and again before it', async () => {
    const app = await walkToWay({ closures: [SUMMER] });
    expect(app.getSpokenTexts().slice(1)).toEqual([
      'Caution, further on: path closed today, for 300 metres. It begins in 600 metres.',
      'Caution: in 50 metres, path closed today, for 300 metres.',
    ]);
  });

  it('is silent in a season in which it is open', async () => {
    expect((await walkToWay({ closures: [WINTER] })).getSpeech()).not.toMatch(/Caution/);
  });

  it.each([
    ['hiking', { footAccess: 'none' }, /no access on foot/],
    ['mountainBiking', { bikeAccess: 'none' }, /no cycling/],
  ])('names the ban for %s', async (activity, way, expected) => {
    expect((await walkToWay(way, activity)).getSpeech()).toMatch(expected);
  });

  it('is announced once when the route begins on it', async () => {
    const app = await startNetworkGuidance('0,0 0,900', [
      { points: '0,0 0,900', closures: [SUMMER] },
    ]);
    await app.walkPath('0,0 0,200');
    expect(app.getSpeech().match(/closed today/g)).toHaveLength(1);
  });
});

describe('a trail for experts', () => {
  it('is announced as EE', async () => {
    const speech = (await walkToWay({ caiGrade: 'EE' })).getSpeech();
    expect(speech).toMatch(/Hardest part of the route: path for experts only, EE\..*Caution.*EE/);
  });
});

describe('on the way back to the route', () => {
  const route = '0,0 0,300 600,300';

  it('warns when the arrival slips past sunset', async () => {
    const app = await startNetworkGuidance(route, [route, '0,300 0,1500']);
    const { clock } = app.services;
    const { sunsetMs } = getSunTimes(createPoint([0, 0]), clock.getTimestampMs());
    clock.setTimestampMs(sunsetMs - 25 * 60_000);
    await app.walkPath('0,0 0,400');
    expect(app.getSpeech()).not.toMatch(/sun/i);
    await app.walkPath('0,400 0,1300');
    expect(app.getSpokenTexts().filter((text) => /sun/i.test(text))).toHaveLength(1);
  });

  it('does not call its hardest part that of the route', async () => {
    const app = await startNetworkGuidance(route, [route, { points: '0,300 0,900', sacGrade: 3 }]);
    await app.walkPath('0,0 0,400');
    expect(app.getSpeech()).toMatch(/Hardest part of the way to the route/);
  });
});
