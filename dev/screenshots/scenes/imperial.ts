import { densifyLine } from '@forcella/core/geometry/densifyLine';
import { START_TIMESTAMP_MS } from '@forcella/test/fakes/fakeClock';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import type { Scene, SceneContext } from '../scene';

const { larchhorn, falkenkofel, zirmkofel } = readSamplePlaces();
export const track = densifyLine([larchhorn, falkenkofel, zirmkofel], 50);

export async function openImperialRoute(
  phone: SceneContext['phone'],
  t: SceneContext['t'],
): Promise<void> {
  await phone.page.evaluate(() =>
    window.forcella.stores.settings.updateState({ units: 'imperial' }),
  );
  await phone.addRoute({ name: 'Traverse', type: 'planned', activity: 'hiking', track });
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.tap(/^Traverse/);
}

/** The widest values: elevations in feet, durations of over 10 hours, and an arrival on the next day. */
export const scene: Scene = {
  phoneOptions: {
    position: track[0],
    isFirstTracking: true,
    timestampMs: START_TIMESTAMP_MS + 11 * 3_600_000,
  },
  async runScene({ phone, t, captureScreenshot }) {
    await openImperialRoute(phone, t);
    await phone.waitForText(t('analysis.findings'));
    await captureScreenshot('imperial-route');
    await phone.tap(t('common.navigate'));
    await captureScreenshot('background-disclosure');
    await phone.tap(t('common.ok'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await phone.walkPath(track.slice(0, 2));
    await captureScreenshot('imperial-guidance');
  },
};
