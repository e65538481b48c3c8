import type { Scene } from '../scene';

export const scene: Scene = {
  async run({ phone, t, capture }) {
    await capture('map');
    await phone.tap(t('map.layers.title'));
    await capture('map-layers');
    await phone.tap(t('map.layers.mtb'));
    await phone.tap(t('common.close'));
    await phone.tap(t('map.locate'));
    await capture('map-mtb');
    await phone.updateDevice({ locationAccess: 'approximate' });
    await phone.tap(t('map.locate'));
    await capture('map-location-approximate');
  },
};
