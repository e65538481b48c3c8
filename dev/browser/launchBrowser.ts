import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium at `CHROMIUM_PATH`, or else the one on `PATH`, with software WebGL. */
export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is not set and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      '--font-render-hinting=none',
    ],
  });
}
