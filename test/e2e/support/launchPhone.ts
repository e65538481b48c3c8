import { launchBrowser } from '@forcella/dev/browser/launchBrowser';
import { openPhone, type PhoneOptions } from '@forcella/dev/browser/openPhone';
import { afterAll, expect, inject, onTestFinished } from 'vitest';

/** WebGL runs in software, where a frame's cost grows with its pixel count. */
const DEVICE_SCALE_FACTOR = 0.5;

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Opens a fresh install for the current test, which fails on any uncaught error in the app. */
export async function launchPhone(options?: PhoneOptions) {
  const phone = await openPhone(browser, inject('previewUrl'), {
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    ...options,
  });
  onTestFinished(async () => {
    await phone.close();
    expect(phone.pageErrors).toEqual([]);
  });
  return phone;
}
