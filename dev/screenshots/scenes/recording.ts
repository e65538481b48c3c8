import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';
import { takeScreenshot } from '../takeScreenshot';

const track = readSampleTrack();
const midIndex = Math.floor(track.length / 5);

export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await phone.tap(t('recording.record'));
    await phone.waitForText(t('recording.status.recording'));
    await phone.walkPath(track.slice(0, midIndex + 1));
    await phone.map.waitUntilIdle();
    const photo = await takeScreenshot(phone.page, {
      clip: { x: 0, y: 120, width: 320, height: 200 },
    });
    await phone.tap(t('recording.moment.add'));
    await captureScreenshot('moment-empty');
    await phone.pickFiles(t('recording.moment.library'), [{ name: 'photo.png', content: photo }]);
    await phone.fillField(t('recording.moment.note'), 'Larches in the morning light');
    await captureScreenshot('moment');
    await phone.tap(t('common.save'));
    await phone.walkPath(track.slice(midIndex, midIndex * 1.3));
    await captureScreenshot('recording');
    await phone.updateDevice({ hasSignal: false });
    await phone.holdPosition(40);
    await captureScreenshot('recording-signal-lost');
    await phone.tap(t('recording.pause'));
    await phone.tap(t('common.back'));
    await captureScreenshot('recording-bar');
    await phone.relaunchApp();
    await captureScreenshot('recording-interrupted');
    await phone.tap(t('common.save'));
    await captureScreenshot('recording-save');
    await phone.tap(t('common.save'));
    await phone.waitForText(t('common.navigate'));
    await captureScreenshot('recording-saved');
    await phone.tap(new RegExp(`^${t('recording.moment.photo')}`));
    await captureScreenshot('moment-gallery');
    await phone.tap(t('routes.moment.editNote'));
    await captureScreenshot('moment-note');
    await phone.tap(t('common.save'));
    await phone.tap(t('recording.moment.delete'));
    await captureScreenshot('moment-delete');
  },
};
