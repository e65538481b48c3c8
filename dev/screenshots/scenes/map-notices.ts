import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { createPoint } from '@forcella/test/builders/track';
import { addRegion, waitForRegion } from '../../browser/offlineRegionDriver';
import { SAMPLE_PREMIUM_MAP } from '../../sample-region/sampleFiles';
import type { Scene } from '../scene';

const SKI_AREA = createPoint([1100, 1400]);

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.map.waitUntilIdle();
    await phone.map.jumpTo(SKI_AREA, 13);
    await phone.tap(t('map.layers.title'));
    await phone.tap(new RegExp(`^${t('map.layers.winter')}`));
    await captureScreenshot('map-layers-winter');
    await phone.tap(t('common.close'));
    await captureScreenshot('map-winter');

    await phone.page.route('**/tiles/base/**', (route) => route.abort());
    await phone.map.jumpTo(createPoint([-3000, 1500]), 14);
    await phone.waitForText(t('map.serverUnreachable'));
    await captureScreenshot('map-server-failing');
    await phone.tap(t('map.plan'));
    await captureScreenshot('planner-server-failing');
    await phone.tap(t('common.back'));
    await phone.page.unrouteAll();

    await addRegion(phone, 'Larchtal', expandBounds(getBounds([SKI_AREA]), 600));
    await waitForRegion(phone, 'complete');
    await phone.updateDevice({ isOnline: false });
    await phone.map.jumpTo(SKI_AREA, 14);
    await phone.page.evaluate(
      (baseMapId) => window.forcella.stores.map.updateState({ baseMapId, isSlopeEnabled: true }),
      SAMPLE_PREMIUM_MAP.id,
    );
    await captureScreenshot('map-layers-not-downloaded');
    await phone.tap(t('map.layers.title'));
    await phone.tap(t('legend.title'));
    await captureScreenshot('legend-winter');
  },
};
