import type { Scene } from '../scene';

export const scene: Scene = {
  async runScene({ phone, t, capture }) {
    await phone.tap(t('common.tabs.settings'));
    await capture('settings');
    await phone.tap(new RegExp(`^${t('settings.guidanceMode')}`));
    await capture('settings-guidance-mode');
    await phone.tap(t('common.close'));
    for (const page of ['storage', 'legacy', 'privacy', 'licences'] as const) {
      await phone.tap(t(`settings.${page}.title`));
      await capture(`settings-${page}`);
      await phone.tap(t('common.back'));
    }
    await phone.tap(t('settings.licences.title'));
    await phone.tap(/^flatbush/);
    await capture('settings-licence-notice');
    await phone.tap(t('common.close'));
    await phone.tap(t('common.back'));
    await capture('settings-end');
    await phone.tap(new RegExp(`^${t('pro.title')}`));
    await capture('paywall');
    await phone.updateDevice({ purchaseOutcome: 'pending' });
    await phone.tap(/29,99/);
    await capture('paywall-pending');
  },
};
