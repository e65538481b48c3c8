import { showSampleRoute, waitForTerrain } from '../../browser/terrainViewDriver';
import type { MapElement } from '../../preview/map/PreviewMapView';
import { SAMPLE_PREMIUM_MAP } from '../../sample-region/sampleFiles';
import type { Scene } from '../scene';

/** Faces the slope that the sample route climbs, so that no ridge hides it. */
const ROUTE_CAMERA = { bearing: 100, zoom: 13.6 };

export const scene: Scene = {
  phoneOptions: { isPro: true, isMapDrawn: true },
  async runScene({ phone, t, captureScreenshot }) {
    async function chooseLayer(name: string): Promise<void> {
      await phone.tap(t('map.layers.title'));
      await phone.tap(name);
    }

    await showSampleRoute(phone);
    await phone.map.element.evaluate(
      ({ map }: MapElement, camera) => void map.jumpTo(camera),
      ROUTE_CAMERA,
    );
    await chooseLayer(t('map.layers.terrain3d'));
    await waitForTerrain(phone);
    await captureScreenshot('map-3d');
    await phone.updateDevice({ isOnline: false });
    await captureScreenshot('map-3d-offline');

    await phone.page.evaluate(() => window.forcella.stores.map.updateState({ is3dEnabled: false }));
    await phone.updateDevice({ isOnline: true });
    await phone.tap(t('map.resetNorth'));
    await chooseLayer(SAMPLE_PREMIUM_MAP.name);
    await captureScreenshot('map-premium');
    await chooseLayer(t('map.layers.slope'));
    await chooseLayer(t('map.layers.terrain3d'));
    await waitForTerrain(phone);
    await captureScreenshot('map-3d-premium-slope');
  },
};
