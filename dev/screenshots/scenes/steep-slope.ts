import { densifyLine } from '@forcella/core/geometry/densifyLine';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import type { Scene } from '../scene';

const { horseAlp, falkenkofel } = readSamplePlaces();
const track = densifyLine([horseAlp, falkenkofel], 20);

export const scene: Scene = {
  phoneOptions: { isPro: true, position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.addRoute({ name: 'Falkenkofel', type: 'planned', activity: 'skiTouring', track });
    await phone.page.evaluate(() => {
      window.forcella.services.stopAlert.canAlert = () => Promise.resolve(false);
    });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Falkenkofel/);
    await phone.waitForText(t('analysis.slopes.title'));
    await captureScreenshot('route-guidance-time');
    await phone.tap(t('common.navigate'));
    await captureScreenshot('notifications-off');
    await phone.tap(t('power.startAnyway'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await phone.walkPath(track.slice(0, 2));
    await captureScreenshot('steep-slope');
  },
};
