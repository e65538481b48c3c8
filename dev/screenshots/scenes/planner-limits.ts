import { createPoint } from '@forcella/test/builders/track';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import type { Scene } from '../scene';

const PATHLESS_SLOPE = createPoint([2700, 2300]);

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    const { larchhornHut, sassFurcia } = readSamplePlaces();
    await phone.tap(t('map.plan'));
    await phone.map.jumpTo(createPoint([3900, -200]), 11.7);
    await phone.map.tapAt(larchhornHut);
    await phone.map.tapAt(sassFurcia);
    await phone.getControl(t('planner.harderWay.accept')).waitFor();
    await captureScreenshot('planner-harder-way');
    await phone.tap(t('planner.harderWay.accept'));
    await captureScreenshot('planner-harder-way-accepted');
    await phone.tap(new RegExp(t('planner.profile.title')));
    await captureScreenshot('planner-rules');
    await phone.tap(t('common.close'));

    await phone.updateDevice({ isOnline: false });
    await phone.map.tapAt(PATHLESS_SLOPE);
    await phone.updateDevice({ isOnline: true });
    await captureScreenshot('planner-unrouted');

    await phone.tap(t('common.save'));
    await phone.fillField(t('common.name'), 'Sass Furcia');
    await phone.tap(t('common.save'));
    await phone.tap(t('routes.detail.edit'));
    await phone.tap(t('common.save'));
    await phone.fillField(t('common.name'), 'Sass Furcia 2');
    await captureScreenshot('planner-save-as-new');
  },
};
