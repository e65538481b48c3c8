import type { Scene } from '../scene';

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await phone.updateDevice({ hasSignal: false });
    await phone.tap(t('recording.record'));
    await phone.tap(t('recording.moment.add'));
    await phone.fillField(t('recording.moment.note'), 'Breakfast at the hut');
    await captureScreenshot('moment-without-fix');
    await phone.tap(t('common.save'));
    await phone.tap(t('recording.stop'));
    await captureScreenshot('recording-save-without-fix');
  },
};
