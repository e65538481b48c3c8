import { Linking } from 'react-native';
import { phone } from '../jest/nativeModules';
import { openRoute, startGuidance } from './support/scenarios';

const GPS_OFF_WITH_SCREEN = 1;

if (phone.isAndroid) {
  describe('Navigate under a battery saver that turns GPS off', () => {
    async function tapNavigate() {
      const app = await openRoute();
      phone.setLocationPowerSaveMode(GPS_OFF_WITH_SCREEN);
      await app.tap('Navigate');
      return app;
    }

    it('leads to its settings page', async () => {
      const app = await tapNavigate();
      await app.tap('Open settings');
      expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BATTERY_SAVER_SETTINGS');
    });

    it('does not start after Open settings', async () => {
      const app = await tapNavigate();
      await app.tap('Open settings');
      expect(app.stores.outing.getState().status).toBe('idle');
    });

    it('starts when the user insists', async () => {
      const app = await tapNavigate();
      await app.tap('Start anyway');
      expect(app.stores.outing.getState().status).toBe('guiding');
    });
  });
}

describe('Navigate with notifications refused', () => {
  async function tapNavigate() {
    const app = await openRoute();
    phone.areNotificationsRefused = true;
    await app.tap('Navigate');
    return app;
  }

  if (phone.isAndroid) {
    it('starts at once, since the stop alert needs no notification', async () => {
      expect((await tapNavigate()).stores.outing.getState().status).toBe('guiding');
    });
  } else {
    it('says that there will be no stop alert', async () => {
      expect((await tapNavigate()).getText()).toContain('you get no alert');
    });

    it('starts when the user insists', async () => {
      const app = await tapNavigate();
      await app.tap('Start anyway');
      expect(app.stores.outing.getState().status).toBe('guiding');
    });
  }
});

it('does not run the compass while the user follows the route', async () => {
  const { walker } = await startGuidance();
  await walker.walkTo(60);
  expect(phone.isCompassRunning).toBe(false);
});

it('runs the compass at a rest', async () => {
  const { app, walker } = await startGuidance();
  await walker.walkTo(60);
  await app.holdPosition(30);
  expect(phone.isCompassRunning).toBe(true);
});

it('sounds no alert while guidance runs in the background', async () => {
  const { app, walker } = await startGuidance();
  await app.moveToBackground();
  await walker.walkTo(300);
  expect(phone.getDueAlert()).toBeNull();
});

it('sounds an alert three minutes after the system has killed guidance', async () => {
  const { app, walker } = await startGuidance();
  await app.moveToBackground();
  await walker.walkTo(300);
  await app.killApp();
  jest.setSystemTime(Date.now() + 3 * 60_000);
  expect(phone.getDueAlert().title).toBe('Navigation has stopped');
});
