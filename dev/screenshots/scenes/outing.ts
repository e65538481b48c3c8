import { createRouteWalker } from '../../browser/routeWalker';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene, SceneContext } from '../scene';

const NAME = 'Larch meadow';
const sampleTrack = readSampleTrack();
const endIndex = Math.floor(sampleTrack.length / 10);
const track = sampleTrack.slice(0, endIndex + 1);

async function captureWay({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const walker = createRouteWalker(phone, track);
  await phone.tap(t('common.navigate'));
  await phone.getControl(t('guidance.minimize')).waitFor();
  await walker.walkTo(300);
  await phone.tap(t('guidance.minimize'));
  await phone.tap(t('common.tabs.map'));
  await phone.map.jumpTo(track[endIndex >> 1], 14);
  await phone.page.evaluate(() => window.forcella.stores.outing.pauseRecording());
  await captureScreenshot('map-guided');
  await phone.tap(new RegExp(`^${t('guidance.open')}`));
  await phone.map.waitUntilIdle();
  await phone.updateDevice({ isOnline: false, hasSignal: false });
  await phone.holdPosition(40);
  await captureScreenshot('paused-offline');
  await phone.tap(t('recording.moment.add'));
  await captureScreenshot('moment-uncertain');
  await phone.tap(t('common.close'));
  await phone.updateDevice({ isOnline: true, hasSignal: true });
  await phone.tap(t('recording.resume'));
  await walker.walkToEnd();
  await captureScreenshot('outing-arrived');
}

async function captureEnd({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.walkPath(sampleTrack.slice(endIndex, endIndex * 1.5));
  await phone.tap(t('common.done'));
  await phone.tap(t('guidance.stop.save'));
  await captureScreenshot('save-at-destination');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.tabs.myRoutes'));
  await captureScreenshot('unsaved-bar');
  await phone.tap(new RegExp(`^${NAME}`));
  await phone.tap(t('common.navigate'));
  await captureScreenshot('unsaved-question');
}

export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene(context) {
    const { phone, t } = context;
    await phone.addRoute({ name: NAME, track, activity: 'hiking', type: 'imported' });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(new RegExp(`^${NAME}`));
    await captureWay(context);
    await captureEnd(context);
  },
};
