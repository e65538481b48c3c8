import { launchBrowser } from '@forcella/dev/browser/launchBrowser';
import { openPhone, type PhoneOptions } from '@forcella/dev/browser/openPhone';
import { afterAll, expect, inject, onTestFinished } from 'vitest';

/** WebGL runs in software, where a frame's cost grows with its pixel count. */
const DEVICE_SCALE_FACTOR = 0.5;

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Opens a fresh install that stays open until the file's last test has finished. */
export function openSharedPhone(options?: PhoneOptions) {
  return openPhone(browser, inject('previewUrl'), {
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    isMapDrawn: false,
    ...options,
  });
}

/** Opens a fresh install for the current test, which fails on any uncaught error in the app. */
export async function launchPhone(options?: PhoneOptions) {
  const phone = await openSharedPhone(options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail')
      console.error(`Screen at the failure:\n${await phone.page.locator('body').ariaSnapshot()}`);
    await phone.close();
    expect(phone.pageErrors).toEqual([]);
  });
  return phone;
}
