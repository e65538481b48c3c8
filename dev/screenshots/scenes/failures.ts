import type { Scene, SceneContext } from '../scene';

async function capturePlaceSearch({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('places.search.label'));
  await phone.fillField(t('places.search.label'), 'Matterhorn');
  await phone.waitForText(t('places.search.empty'));
  await captureScreenshot('places-offline-no-match');
  await phone.tap(t('common.back'));
}

async function capturePaywall({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('common.tabs.settings'));
  await phone.tap(new RegExp(`^${t('pro.title')}`));
  await phone.waitForText(t('pro.storeUnreachable'));
  await captureScreenshot('paywall-offline');
  await phone.tap(t('common.back'));
}

export const scene: Scene = {
  phoneOptions: { locationAccess: 'denied' },
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await phone.tap(t('recording.record'));
    await captureScreenshot('location-denied');
    await phone.tap(t('common.cancel'));

    await phone.updateDevice({ isOnline: false });
    await captureScreenshot('map-offline-free');
    await capturePlaceSearch(context);
    await capturePaywall(context);

    await phone.page.evaluate(() => {
      window.forcella.stores.routes.getState = () => {
        throw new Error('Simulated render error');
      };
    });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.waitForText(t('common.renderFailure.title'));
    await captureScreenshot('render-failure');
    // The simulated error is expected, and is the last entry.
    phone.pageErrors.pop();
  },
};
