import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const track = readSampleTrack();
const walk = track.slice(0, Math.floor(track.length / 5));
const carPark = walk[walk.length - 1];
const home = { ...carPark, ...offsetCoordinate(carPark, 4000, -3000) };
const name = 'Evening walk';

export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.addRoute({ name, track, activity: 'hiking', type: 'imported' });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(new RegExp(`^${name}`));
    await phone.tap(t('common.navigate'));
    await phone.walkPath(walk);
    await phone.walkPath([carPark, home], { speedMps: 15 });
    await phone.tap(t('guidance.stop.button'));
    await phone.tap(t('guidance.stop.save'));
    await phone.waitForText(t('recording.save.endAtDrive'));
    await captureScreenshot('drive-home');
  },
};
