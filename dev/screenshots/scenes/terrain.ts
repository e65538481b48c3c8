import {
  addValleyRoute,
  VALLEY_ROUTE_NAME,
  waitForShadow,
} from '../../browser/shadowPlannerDriver';
import type { Scene } from '../scene';

export const scene: Scene = {
  phoneOptions: { isPro: true, timestampMs: Date.parse('2027-10-15T09:30+02:00') },
  async runScene({ phone, t, captureScreenshot }) {
    async function toggleLayer(layer: 'slope' | 'shadow'): Promise<void> {
      await phone.tap(t('map.layers.title'));
      await phone.tap(t(`map.layers.${layer}`));
    }

    await toggleLayer('slope');
    await captureScreenshot('slope');
    await phone.tap(t('terrain.slope.showDetails'));
    await captureScreenshot('slope-options');
    await phone.tap(t('map.plan'));
    await captureScreenshot('slope-planner');
    await phone.tap(t('common.back'));
    await toggleLayer('slope');
    await toggleLayer('shadow');
    await captureScreenshot('shadow');

    await addValleyRoute(phone);
    await phone.tap(t('terrain.shadow.title'));
    await captureScreenshot('shadow-planner');
    await phone.tap(t('terrain.shadow.chooseRoute'));
    await phone.tap(new RegExp(VALLEY_ROUTE_NAME));
    await phone.getControl(/%/).waitFor();
    await phone.tap(t('terrain.shadow.later'));
    await waitForShadow(phone, '2027-10-15T09:45+02:00');
    await captureScreenshot('shadow-planner-route');
    await phone.updateDevice({ isOnline: false });
    await captureScreenshot('shadow-planner-offline');
  },
};
