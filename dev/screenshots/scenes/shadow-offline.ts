import { expandBounds, getBounds } from '@forcella/core/geometry/bounds';
import { addRegion, waitForRegion } from '../../browser/offlineRegionDriver';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

export const scene: Scene = {
  phoneOptions: { isPro: true, timestampMs: Date.parse('2027-10-15T09:30+02:00') },
  async runScene({ phone, t, captureScreenshot }) {
    const [start] = readSampleTrack();
    await addRegion(phone, 'St. Oswin', expandBounds(getBounds([start]), 2500));
    await waitForRegion(phone, 'complete');
    await phone.map.jumpTo(start, 12);
    await phone.tap(t('map.layers.title'));
    await phone.tap(t('map.layers.shadow'));
    await phone.tap(t('terrain.shadow.title'));
    await captureScreenshot('shadow-planner-region-online');
    await phone.updateDevice({ isOnline: false });
    await captureScreenshot('shadow-planner-region-offline');
  },
};
