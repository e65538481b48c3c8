import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import type { Browser, Request } from 'playwright-core';
import { DEVICE_STATE_KEY, type DeviceState } from '../preview/simulator/deviceState';
import { disableWebGlDrawing } from './webGlDrawing';
import { createPhoneDriver, type Phone } from './phoneDriver';

const ACTION_TIMEOUT_MS = 40_000;

export interface PhoneOptions extends Partial<DeviceState> {
  locale?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  safeAreaInsets?: { top: number; bottom: number };
  /** With `false`, maps stay blank and cost far less CPU time. */
  isMapDrawn?: boolean;
  /** Whether the first recording or guidance still shows the background location disclosure. */
  isFirstTracking?: boolean;
  /** Receives every network request, from the first launch on. */
  onRequest?: (request: Request) => void;
}

/** Opens a fresh install of the app on a simulated phone. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: PhoneOptions = {},
): Promise<Phone> {
  const {
    locale = 'en-GB',
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
    deviceScaleFactor = 1,
    safeAreaInsets,
    isMapDrawn = true,
    isFirstTracking,
    onRequest,
    ...deviceState
  } = options;
  const context = await browser.newContext({
    locale,
    colorScheme,
    viewport,
    deviceScaleFactor,
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (!isMapDrawn) await disableWebGlDrawing(context);
  if (onRequest) context.on('request', onRequest);
  await context.addInitScript(
    ([key, value]) => {
      if (window === window.top && !sessionStorage.getItem(key)) sessionStorage.setItem(key, value);
    },
    [DEVICE_STATE_KEY, JSON.stringify({ timestampMs: START_TIMESTAMP_MS, ...deviceState })],
  );

  const page = await context.newPage();
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }
  const phone = createPhoneDriver(page, new URL('app.html', previewUrl).href);
  await phone.launchApp();
  if (!isFirstTracking) {
    await page.evaluate(() =>
      window.forcella.stores.settings.updateState({ hasRequestedBackgroundAccess: true }),
    );
  }
  return phone;
}
