import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import type { Scene } from '../scene';

const { zirmkofel } = readSamplePlaces();

export const scene: Scene = {
  phoneOptions: { position: zirmkofel },
  async runScene({ phone, t, captureScreenshot }) {
    const searchLabel = t('places.search.label');
    await phone.tap(searchLabel);
    await captureScreenshot('places-search-start');
    await phone.fillField(searchLabel, 'zirm');
    await phone.waitForText('Zirmkofelhütte');
    await captureScreenshot('places-search');
    await phone.tap(/^Zirmkofelhütte/);
    await captureScreenshot('places-card');
    await phone.tap(t('places.routeHere'));
    await phone.getControl(t('common.navigate')).click({ trial: true });
    await captureScreenshot('places-trip');

    await phone.tap(searchLabel);
    await phone.fillField(searchLabel, '46°30′N 11°30′E');
    await phone.tap(/^46.50000/);
    await captureScreenshot('places-planner-card');
    await phone.tap(t('common.close'));

    await phone.tap(t('common.navigate'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await phone.walkPath([zirmkofel, offsetCoordinate(zirmkofel, 15, 0)]);
    await captureScreenshot('places-guidance');
    await phone.tap(new RegExp(`${t('position.altitude')}$`));
    await phone.waitForText('Zirmkofel');
    await captureScreenshot('my-position');
    await phone.updateDevice({ hasSignal: false });
    await phone.holdPosition(300);
    await captureScreenshot('my-position-old');
  },
};
