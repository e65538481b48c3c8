import type { RouteInput } from '@forcella/core/model/route';
import type { Coordinate, Track } from '@forcella/core/model/track';
import type { Locator, Page } from 'playwright-core';
import type { MapElement } from '../preview/map/PreviewMapView';
import type { DeviceState } from '../preview/simulator/deviceState';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;
const CONTROL_SELECTOR = `button,input,${CONTROL_ROLES.map((role) => `[role=${role}]`).join()}`;
const MAX_CLICK_COUNT = 3;
const LONG_PRESS_DURATION_MS = 900;

type TextPattern = string | RegExp;
export type Phone = ReturnType<typeof createPhoneDriver>;

function createMapDriver(page: Page, element: Locator) {
  async function getScreenPoint({ lat, lon }: Coordinate) {
    await waitUntilIdle();
    return element.evaluate(
      (container: MapElement, lngLat) => {
        const { x, y } = container.map.project(lngLat);
        const { left, top } = container.getBoundingClientRect();
        return { x: left + x, y: top + y };
      },
      { lat, lon },
    );
  }

  function waitUntilIdle(): Promise<void> {
    return element.evaluate(async ({ map }: MapElement) => {
      map.triggerRepaint();
      await map.once('idle');
    });
  }

  async function pressAt(coordinate: Coordinate, durationMs = 0): Promise<void> {
    const { x, y } = await getScreenPoint(coordinate);
    await page.mouse.click(x, y, { delay: durationMs });
  }

  return {
    element,
    getScreenPoint,
    waitUntilIdle,
    tapAt: (coordinate: Coordinate) => pressAt(coordinate),
    longPressAt: (coordinate: Coordinate) => pressAt(coordinate, LONG_PRESS_DURATION_MS),
    jumpTo: ({ lat, lon }: Coordinate, zoom: number) =>
      element.evaluate(({ map }: MapElement, camera) => void map.jumpTo(camera), {
        center: { lat, lon },
        zoom,
      }),
    getLayerIds: () => element.evaluate(({ map }: MapElement) => map.getLayersOrder()),
  };
}

/** Repeats a click that reached no control, as when the layout shifts between press and release. */
async function clickControl(control: Locator): Promise<void> {
  const clickState = await control.page().evaluateHandle((selector) => {
    const state = { isReceived: false };
    document.addEventListener(
      'click',
      ({ target }) =>
        (state.isReceived ||= target instanceof Element && target.closest(selector) !== null),
      { capture: true },
    );
    return state;
  }, CONTROL_SELECTOR);
  for (let clickCount = 0; clickCount < MAX_CLICK_COUNT; clickCount++) {
    await control.click();
    if ((await clickState.jsonValue()).isReceived) return;
  }
  throw new Error(`${control.toString()} received none of ${MAX_CLICK_COUNT} clicks`);
}

/** Operates the app as a user does. Lookups skip the screens that a screen, sheet or dialog covers. */
export function createPhoneDriver(page: Page, appUrl: string) {
  const uncovered = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  /** A string matches the whole accessible name; use a regular expression for a part of it. */
  function getControl(name: TextPattern): Locator {
    return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
      (all, next) => all.or(next),
    );
  }

  const tapControl = (name: TextPattern) => clickControl(getControl(name).first());

  async function launchApp(): Promise<void> {
    await page.goto(appUrl);
    await page
      .locator('[role="tablist"]')
      .waitFor()
      .catch((error: unknown) => {
        throw pageErrors.at(0) ?? error;
      });
  }

  return {
    page,
    pageErrors,
    getControl,
    tap: tapControl,
    map: createMapDriver(page, page.getByTestId('map').and(uncovered)),
    getText: (text: TextPattern) => page.getByText(text).and(uncovered),
    waitForText: (text: TextPattern) => page.getByText(text).and(uncovered).first().waitFor(),
    fillField: (label: TextPattern, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).fill(text),
    /** Taps `controlName` and answers the file dialog that it opens. */
    async pickFiles(controlName: TextPattern, files: { name: string; content: string | Buffer }[]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapControl(controlName),
      ]);
      await chooser.setFiles(
        files.map(({ name, content }) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
      );
    },
    launchApp,
    /** Kills the app and starts it again. */
    async relaunchApp() {
      // Simulated time passes faster than the browser completes the writes that fall due in it.
      await page.evaluate(() => window.forcella.services.storage.waitUntilIdle());
      await launchApp();
    },
    updateDevice: (changes: Partial<DeviceState>) =>
      page.evaluate((state) => window.forcella.simulator.updateDevice(state), changes),
    walkPath: (path: Track, options: { speedMps?: number; intervalSec?: number } = {}) =>
      page.evaluate((walk) => window.forcella.simulator.walkPath(walk.path, walk.options), {
        path,
        options,
      }),
    holdPosition: (durationSec: number) =>
      page.evaluate((seconds) => window.forcella.simulator.holdPosition(seconds), durationSec),
    addRoute: (input: RouteInput) =>
      page.evaluate((route) => window.forcella.stores.routes.saveRoute(route), input),
    getRoutes: () => page.evaluate(() => window.forcella.stores.routes.getState().summaries),
    getSpokenTexts: () =>
      page.evaluate(() => window.forcella.services.speech.utterances.map(({ text }) => text)),
    getVibrations: () => page.evaluate(() => window.forcella.services.vibration.signals),
    getNotification: () =>
      page.evaluate(() => window.forcella.services.foregroundService.getNotification()),
    getSharedFiles: () => page.evaluate(() => window.forcella.services.files.sharedFiles),
    close: () => page.context().close(),
  };
}
