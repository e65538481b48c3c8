import { startGuidance } from '@forcella/test/builders/runningGuidance';

// prettier-ignore
const ROUTE = [[0, 0], [0, 300], [-300, 300], [-300, 600]];

async function walkOffRoute(guidanceMode) {
  const app = await startGuidance(ROUTE, { settings: { guidanceMode } });
  app.services.visibility.setState(false);
  await app.walkPath([0, 0], [0, 450]);
  return app.services.vibration.signals;
}

describe('vibration', () => {
  it('tells left from right', async () => {
    const app = await startGuidance(ROUTE);
    await app.walkPath(...ROUTE);
    expect(app.services.vibration.signals).toEqual(['left', 'right', 'notice']);
  });

  it('signals off route once, with no component mounted and no timer firing', async () => {
    expect(await walkOffRoute('voice')).toEqual(['left', 'offRoute']);
  });

  it('also signals the reminders when there is no voice', async () => {
    expect(await walkOffRoute('vibration')).toEqual(['left', 'offRoute', 'offRoute']);
  });

  it('signals no turn in the warnings mode', async () => {
    expect(await walkOffRoute('warnings')).toEqual(['offRoute']);
  });

  it('signals once that fixes have stopped', async () => {
    const { services } = await startGuidance(ROUTE);
    for (let tickIndex = 0; tickIndex < 20; tickIndex++) services.clock.advanceTime(5000);
    expect(services.vibration.signals).toEqual(['signalLost']);
  });

  it('does not take a clock change for a lost signal', async () => {
    const { services, walkPath } = await startGuidance(ROUTE);
    await walkPath([0, 0], [0, 50]);
    services.clock.setTimestampMs(services.clock.getTimestampMs() + 3_600_000);
    services.clock.advanceTime(5000);
    expect(services.vibration.signals).toEqual([]);
  });
});
