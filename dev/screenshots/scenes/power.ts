import { createRouteWalker } from '../../browser/routeWalker';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const NAME = 'Larchtal high trail';
const track = readSampleTrack();

export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.addRoute({ name: NAME, type: 'imported', activity: 'hiking', track });
    await phone.page.evaluate(async () => {
      const { services, stores } = window.forcella;
      services.power.setRestriction('batterySaver');
      services.power.batteryLevel = 0.04;
      await stores.settings.updateState({ hasRequestedBackgroundAccess: true });
    });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(new RegExp(`^${NAME}`));
    await phone.tap(t('common.navigate'));
    await captureScreenshot('battery-saver');

    await phone.tap(t('power.startAnyway'));
    await phone.getControl(t('guidance.minimize')).waitFor();
    await createRouteWalker(phone, track).walkTo(100);
    await phone.holdPosition(30);
    await phone.waitForText(t('guidance.warning.batteryInsufficient'));
    await captureScreenshot('battery-insufficient');
  },
};
