import { flushPromises } from '@forcella/test/builders/stores';
import { launchOuting } from '../../../jest/launchOuting';
import { phone, resetPhone } from '../../../jest/nativeModules';

const LOCATION_MODES = { noChange: 0, gpsOff: 1, allOff: 2, foregroundOnly: 3, throttled: 4 };
/** iOS has neither restriction. */
const EXPECTED_RESTRICTION_COUNT = phone.isAndroid ? 1 : 0;

const countSpoken = (app, text) =>
  app.getSpokenTexts().filter((spokenText) => spokenText.includes(text)).length;

async function setLocationMode(name) {
  phone.setLocationPowerSaveMode(LOCATION_MODES[name]);
  await flushPromises();
}

beforeEach(resetPhone);

describe('battery saver', () => {
  it.each(['gpsOff', 'allOff', 'throttled'])('is announced once in the mode %s', async (name) => {
    const app = await launchOuting();
    await setLocationMode(name);
    await app.advanceMinutes(3);
    expect(countSpoken(app, 'Battery saver is on')).toBe(EXPECTED_RESTRICTION_COUNT);
  });

  it('is not announced when it spares foreground services', async () => {
    const app = await launchOuting();
    await setLocationMode('foregroundOnly');
    expect(countSpoken(app, 'Battery saver')).toBe(0);
  });

  it('is not announced again when the user started in spite of it', async () => {
    await setLocationMode('gpsOff');
    const app = await launchOuting();
    await app.advanceMinutes(3);
    expect(countSpoken(app, 'Battery saver')).toBe(0);
  });

  it('is not announced with background location switched off', async () => {
    const app = await launchOuting({ backgroundLocation: false });
    await setLocationMode('gpsOff');
    await app.advanceMinutes(1);
    expect(countSpoken(app, 'Battery saver')).toBe(0);
  });

  it('is announced during a recording, whose tickers may be asleep', async () => {
    const app = await launchOuting();
    app.stores.outing.endGuidance();
    await setLocationMode('gpsOff');
    expect(countSpoken(app, 'Battery saver is on')).toBe(EXPECTED_RESTRICTION_COUNT);
  });

  it('is announced when it began after the arrival and the outing continues', async () => {
    const app = await launchOuting({}, 200);
    await app.walkPath([0, 30], [0, 200]);
    expect(app.stores.outing.getState().status).toBe('arrived');
    await setLocationMode('gpsOff');
    expect(countSpoken(app, 'Battery saver')).toBe(0);
    app.stores.outing.resumeRecording();
    await app.advanceMinutes(1);
    expect(countSpoken(app, 'Battery saver is on')).toBe(EXPECTED_RESTRICTION_COUNT);
  });

  it('is a warning on screen until it is switched off', async () => {
    const { powerWarnings } = (await launchOuting()).stores.guidance;
    await setLocationMode('gpsOff');
    expect(powerWarnings.getState().batterySaver).toBe(phone.isAndroid);
    await setLocationMode('noChange');
    expect(powerWarnings.getState().batterySaver).toBe(false);
  });
});

it('announces a background restriction, which has no event, within 30 s', async () => {
  const app = await launchOuting();
  phone.isBackgroundRestricted = true;
  await app.advanceMinutes(0.5);
  expect(countSpoken(app, 'Allow background use')).toBe(EXPECTED_RESTRICTION_COUNT);
});

describe('the battery warning', () => {
  async function drainBattery(app, percentPerHour) {
    for (let minute = 0; minute < 60; minute++) {
      phone.battery.batteryLevel = Math.round(50 - (percentPerHour * minute) / 60) / 100;
      await app.advanceMinutes(1);
    }
  }

  it.each([
    [1, 30],
    [0, 8],
  ])('is spoken %i times when 50%% drain by %i an hour', async (expectedCount, percentPerHour) => {
    phone.battery.batteryLevel = 0.5;
    const app = await launchOuting({ guidanceMode: 'warnings' });
    await drainBattery(app, percentPerHour);
    expect(countSpoken(app, 'will probably not last until you arrive')).toBe(expectedCount);
  });

  it.each([
    ['on a charger', { batteryLevel: 0.05, batteryState: 'charging' }],
    ['with an unknown level', { batteryLevel: -1, batteryState: 'unplugged' }],
  ])('is not spoken %s', async (_title, battery) => {
    phone.battery = battery;
    const app = await launchOuting();
    await app.advanceMinutes(2);
    expect(countSpoken(app, 'Your battery')).toBe(0);
  });
});
