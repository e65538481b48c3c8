import { launchBrowser } from '@forcella/dev/browser/launchBrowser';
import { openPhone, type PhoneOptions } from '@forcella/dev/browser/openPhone';
import { afterAll, expect, inject, onTestFinished } from 'vitest';

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Opens a fresh install for the current test, which fails on any uncaught error in the app. */
export async function launchPhone(options?: PhoneOptions) {
  const phone = await openPhone(browser, inject('previewUrl'), options);
  onTestFinished(async () => {
    await phone.close();
    expect(phone.pageErrors).toEqual([]);
  });
  return phone;
}
