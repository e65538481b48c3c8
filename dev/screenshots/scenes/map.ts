import { SAMPLE_PREMIUM_MAP } from '../../sample-region/sampleFiles';
import type { Scene } from '../scene';

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await captureScreenshot('map');
    await phone.tap(t('map.layers.title'));
    await captureScreenshot('map-layers');
    await phone.tap(t('map.layers.mtb'));
    await phone.tap(t('common.close'));
    await phone.tap(t('map.locate'));
    await captureScreenshot('map-mtb');
    await phone.updateDevice({ isPro: true });
    await phone.tap(t('map.layers.title'));
    await phone.tap(SAMPLE_PREMIUM_MAP.name);
    await phone.map.waitUntilIdle();
    await phone.map.jumpTo({ lat: 48.2, lon: 16.4 }, 12);
    await captureScreenshot('map-premium-not-covered');
    await phone.updateDevice({ locationAccess: 'approximate' });
    await phone.tap(t('map.locate'));
    await captureScreenshot('map-location-approximate');
  },
};
