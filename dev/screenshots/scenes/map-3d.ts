import { showSampleRoute, waitForTerrain } from '../../browser/terrainViewDriver';
import { SAMPLE_PREMIUM_MAP } from '../../sample-region/sampleFiles';
import type { Scene } from '../scene';

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async run({ phone, t, capture }) {
    async function chooseLayer(name: string): Promise<void> {
      await phone.tap(t('map.layers.title'));
      await phone.tap(name);
    }

    await showSampleRoute(phone);
    await chooseLayer(t('map.layers.terrain3d'));
    await waitForTerrain(phone);
    await capture('map-3d');
    await phone.updateDevice({ isOnline: false });
    await capture('map-3d-offline');

    await phone.page.evaluate(() => window.forcella.stores.map.update({ is3dEnabled: false }));
    await phone.updateDevice({ isOnline: true });
    await chooseLayer(SAMPLE_PREMIUM_MAP.name);
    await capture('map-premium');
    await chooseLayer(t('map.layers.slope'));
    await chooseLayer(t('map.layers.terrain3d'));
    await waitForTerrain(phone);
    await capture('map-3d-premium-slope');
  },
};
