import { createGpxText } from '@forcella/test/builders/gpx';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const track = readSampleTrack()
  .filter((_, index) => index % 80 === 0)
  .map(({ lat, lon }) => ({ lat, lon }));

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.pickFiles(t('routes.import.action'), [
      { name: 'route.gpx', content: createGpxText({ routes: [{ name: 'Lärchenhütte', track }] }) },
    ]);
    await phone.waitForText(t('routes.turnPoints.action'));
    await captureScreenshot('turn-points-offer');
    await phone.tap(t('routes.turnPoints.action'));
    await phone.page.waitForFunction(() => {
      const { segments } = window.forcella.stores.planner.getState().plan;
      return segments.length > 0 && segments.every(({ kind }) => kind === 'routed');
    });
    await captureScreenshot('turn-points-routed');
  },
};
