import type { Scene } from '../scene';

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await phone.tap(t('common.tabs.settings'));
    await captureScreenshot('settings');
    await phone.tap(new RegExp(`^${t('settings.guidanceMode')}`));
    await captureScreenshot('settings-guidance-mode');
    await phone.tap(t('common.close'));
    for (const page of ['storage', 'legacy', 'privacy', 'licences'] as const) {
      await phone.tap(t(`settings.${page}.title`));
      await captureScreenshot(`settings-${page}`);
      await phone.tap(t('common.back'));
    }
    await phone.tap(t('settings.licences.title'));
    await phone.tap(/^flatbush/);
    await captureScreenshot('settings-licence-notice');
    await phone.tap(t('common.close'));
    await phone.tap(t('common.back'));
    await captureScreenshot('settings-end');
    await phone.tap(new RegExp(`^${t('pro.title')}`));
    await captureScreenshot('paywall');
    await phone.updateDevice({ purchaseOutcome: 'pending' });
    await phone.tap(/29,99/);
    await captureScreenshot('paywall-pending');
  },
};
