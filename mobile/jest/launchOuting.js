import { startGuidance } from '@forcella/test/builders/runningGuidance';
import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeServices } from '@forcella/test/fakes/fakeServices';
import { jest } from '@jest/globals';
import { createPhoneForegroundService } from '../src/services/foreground/phoneForegroundService';
import { createPhoneStopAlertService } from '../src/services/foreground/phoneStopAlertService';
import { phonePowerService } from '../src/services/power/phonePowerService';

const STEP_MS = 30_000;

/** Adds the phone's own notification and power services to `fakes`, on the fake clock. */
export function addPhonePowerServices(fakes) {
  jest.spyOn(Date, 'now').mockImplementation(fakes.clock.getTimestampMs);
  return {
    ...fakes,
    foregroundService: createPhoneForegroundService(fakes.visibility),
    stopAlert: createPhoneStopAlertService(),
    power: phonePowerService,
  };
}

/** Starts a guided walk, of three hours by default, with no component mounted. */
export async function launchOuting(settings = {}, routeLengthM = 12_000) {
  const services = addPhonePowerServices(createFakeServices());
  // prettier-ignore
  const app = await startGuidance([[0, 0], [0, routeLengthM]], { services, settings });
  await app.walkPath([0, 0], [0, 30]);
  return {
    ...app,
    async advanceMinutes(minuteCount) {
      for (let elapsedMs = 0; elapsedMs < minuteCount * 60_000; elapsedMs += STEP_MS) {
        await flushPromises();
        services.clock.advanceTime(STEP_MS);
      }
      await flushPromises();
    },
  };
}
