import { createGpxRoute, createGpxText } from '@forcella/test/builders/gpx';
import { createRouteWalker } from '../../browser/routeWalker';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const track = readSampleTrack();
const OTHER_GPX = createGpxText({
  routes: [createGpxRoute({ name: 'Oswinkapelle', track: track.slice(0, track.length / 4) })],
});

/** Another app hands over a GPX file during guidance. */
export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.addRoute({ name: 'Lärchenhütte', track, activity: 'hiking', type: 'imported' });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Lärchenhütte/);
    await phone.tap(t('common.navigate'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    const walker = createRouteWalker(phone, track);
    await walker.walkTo(300);

    await phone.page.evaluate(
      (text) => window.forcella.simulator.openFile('Chapel.gpx', text),
      OTHER_GPX,
    );
    await phone.getControl(t('common.navigate')).waitFor();
    await captureScreenshot('switch-route-detail');
    await phone.tap(t('common.navigate'));
    await captureScreenshot('switch-question');
    await phone.tap(t('guidance.start.replace'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await walker.walkTo(350);
    await captureScreenshot('switch-guidance');
    await phone.tap(t('guidance.stop.button'));
    await captureScreenshot('switch-stop');
    await phone.tap(t('guidance.stop.discard'));
    await captureScreenshot('switch-stopped');
    await phone.tap(t('common.back'));
    await captureScreenshot('switch-back');
  },
};
