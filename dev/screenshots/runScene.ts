import { join } from 'node:path';
import { createObservable } from '@forcella/mobile/src/events/observable';
import { createLocalizationStore } from '@forcella/mobile/src/stores/localization/localizationStore';
import type { Browser, Page } from 'playwright-core';
import { openPhone } from '../browser/openPhone';
import type { MapElement } from '../preview/map/PreviewMapView';
import { findScreenProblems } from './findScreenProblems';
import { scaleFonts } from './scaleFonts';
import type { Scene } from './scene';
import { takeScreenshot } from './takeScreenshot';
import type { Variant } from './variants';

/** Longer than the entrance of a sheet and the fade of a map label. */
const ANIMATION_DURATION_MS = 400;

interface SceneRun {
  browser: Browser;
  previewUrl: string;
  variant: Variant;
  outputDirectory: string;
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(
    () =>
      [...document.querySelectorAll<MapElement>('[data-testid="map"]')].every(
        ({ map }) => map.loaded() && !map.isMoving(),
      ),
    undefined,
    { polling: 100 },
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Runs `scene` in one variant, and returns the problems that its captures found. */
export async function runScene(
  scene: Scene,
  { browser, previewUrl, variant, outputDirectory }: SceneRun,
): Promise<string[]> {
  const { fontScale, ...phoneOptions } = { ...variant, ...scene.phoneOptions };
  const phone = await openPhone(browser, previewUrl, {
    isMapDrawn: false,
    ...phoneOptions,
  });
  const settings = createObservable({ locale: 'system', units: 'metric' } as const);
  const { t } = createLocalizationStore(settings, {
    getLanguageTags: () => [phoneOptions.locale],
  }).getState();
  const problems: string[] = [];

  async function captureScreenshot(name: string): Promise<void> {
    if (fontScale) await scaleFonts(phone.page, fontScale);
    await waitUntilSettled(phone.page);
    await takeScreenshot(phone.page, { path: join(outputDirectory, `${name}.png`) });
    problems.push(
      ...(await findScreenProblems(phone.page)).map((problem) => `${name}: ${problem}`),
    );
    await phone.page.evaluate(() => window.forcella.stores.prompts.dismissToast());
  }

  try {
    if (fontScale) await scaleFonts(phone.page, fontScale);
    await scene.runScene({ phone, t, captureScreenshot });
  } catch (error) {
    await takeScreenshot(phone.page, { path: join(outputDirectory, 'failure.png') });
    problems.push(`${String(error)}\nSee failure.png`);
  }
  await phone.close();
  return [...problems, ...phone.pageErrors.map((error) => `uncaught: ${error.stack}`)];
}
