import { flushPromises, launchStores } from '@forcella/test/builders/stores';
import { createRelaunchedServices } from '@forcella/test/fakes/fakeServices';
import { addPhonePowerServices, launchOuting } from '../../../jest/launchOuting';
import { killProcess, phone, resetPhone } from '../../../jest/nativeModules';

beforeEach(resetPhone);

/** Lets three minutes pass in which no code of the app runs. */
async function suspendApp({ services: { clock } }) {
  await flushPromises();
  await flushPromises();
  clock.setTimestampMs(clock.getTimestampMs() + 3 * 60_000);
}

async function getAlertAfterKill(app) {
  await suspendApp(app);
  killProcess();
  return phone.getDueAlert()?.title;
}

describe('the stop alert', () => {
  it('stays silent while guidance lives', async () => {
    const { advanceMinutes } = await launchOuting();
    for (let minute = 0; minute < 20; minute++) {
      await advanceMinutes(1);
      expect(phone.getDueAlert()).toBeNull();
    }
  });

  it('sounds within three minutes of a kill during guidance', async () => {
    const app = await launchOuting();
    await app.advanceMinutes(10);
    expect(await getAlertAfterKill(app)).toBe('Navigation has stopped');
  });

  it('sounds after a kill during a recording', async () => {
    const app = await launchOuting();
    app.stores.outing.endGuidance();
    expect(await getAlertAfterKill(app)).toBe('Recording has stopped');
  });

  it("does not take Android's sleep during a recording for a kill", async () => {
    const app = await launchOuting();
    app.stores.outing.endGuidance();
    await suspendApp(app);
    expect(phone.getDueAlert() === null).toBe(phone.isAndroid);
  });

  it('is cancelled by Stop', async () => {
    const app = await launchOuting();
    app.stores.outing.stopOuting();
    expect(await getAlertAfterKill(app)).toBeUndefined();
  });

  it('is cancelled by a pause that follows a renewal at once', async () => {
    const app = await launchOuting();
    app.stores.outing.endGuidance();
    app.stores.outing.pauseRecording();
    expect(await getAlertAfterKill(app)).toBeUndefined();
  });

  it('is not scheduled with background location switched off', async () => {
    const app = await launchOuting({ backgroundLocation: false });
    expect(await getAlertAfterKill(app)).toBeUndefined();
  });

  it.each([
    ['is cancelled when the user opens the app again', true, undefined],
    ['survives a launch in the background', false, 'Navigation has stopped'],
  ])('%s', async (_title, isVisible, expectedAlert) => {
    const fakes = createRelaunchedServices((await launchOuting()).services);
    fakes.visibility.setState(isVisible);
    const app = await launchStores(addPhonePowerServices(fakes));
    expect(await getAlertAfterKill(app)).toBe(expectedAlert);
  });
});

if (phone.isAndroid) {
  describe('when Android stops the service and leaves the process alive', () => {
    async function stopService(app) {
      await flushPromises();
      app.services.visibility.setState(false);
      phone.isServiceRunning = false;
      await app.advanceMinutes(3);
    }

    it('sounds the alert during guidance', async () => {
      await stopService(await launchOuting());
      expect(phone.getDueAlert().title).toBe('Navigation has stopped');
    });

    it('sounds the alert during a recording', async () => {
      const app = await launchOuting();
      app.stores.outing.endGuidance();
      await stopService(app);
      expect(phone.getDueAlert().title).toBe('Recording has stopped');
    });
  });
}

describe('the wake lock', () => {
  it.each([
    ['held during guidance', [], true],
    ['held during guidance with a paused recording', ['pauseRecording'], true],
    ['released during a recording', ['endGuidance'], false],
    ['released during a pause', ['endGuidance', 'pauseRecording'], false],
    ['released after Stop', ['stopOuting'], false],
  ])('is %s', async (_title, commandNames, isHeld) => {
    const { stores } = await launchOuting();
    commandNames.forEach((name) => stores.outing[name]());
    expect(phone.isWakeLockHeld).toBe(isHeld);
  });
});

it('raises no fault and logs no error when notifications are refused', async () => {
  phone.areNotificationsRefused = true;
  const { stores, services } = await launchOuting();
  expect(stores.guidance.faults.getState().foregroundService).toBe(false);
  expect(JSON.stringify(await services.errorLog.readEntries())).not.toContain('watchdog');
});
