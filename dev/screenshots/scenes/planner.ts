import { createPoint } from '@forcella/test/builders/track';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const MAP_CENTER = createPoint([650, -1300]);
const PATHLESS_SLOPE = createPoint([-1750, -250]);

export const scene: Scene = {
  async run({ phone, t, capture }) {
    const places = readSamplePlaces();
    await phone.tap(t('map.plan'));
    await capture('planner-empty');
    await phone.map.jumpTo(MAP_CENTER, 12.4);
    for (const place of [places.stOswin, places.larchHut, places.oswinSouth]) {
      await phone.map.tapAt(place);
    }
    await phone.tap(t('planner.menu.title'));
    await capture('planner-menu');
    await phone.tap(t('planner.menu.closeLoop'));
    await phone.map.jumpTo(createPoint([550, -1150]), 12.9);
    await capture('planner');
    await phone.map.jumpTo(MAP_CENTER, 12.6);
    await phone.tap(t('planner.point.name', { number: 2 }));
    await capture('planner-point');
    await phone.map.jumpTo(createPoint([-700, -1700]), 12);
    await phone.map.tapAt(PATHLESS_SLOPE);
    await capture('planner-no-path');
    await phone.updateDevice({ isOnline: false });
    await capture('planner-offline');
    await phone.updateDevice({ isOnline: true });
    await phone.tap(t('common.back'));
    await capture('planner-leave');
    await phone.tap(t('common.discard'));

    await phone.addRoute({
      name: 'Lärchenhütte',
      type: 'imported',
      activity: 'hiking',
      track: readSampleTrack(),
    });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Lärchenhütte/);
    await phone.tap(t('routes.detail.edit'));
    await phone.getControl(t('planner.menu.title')).waitFor();
    await capture('planner-imported');
    await phone.tap(t('common.save'));
    await capture('planner-save');
  },
};
