import { getBounds } from '@forcella/core/geometry/bounds';
import { addRegion, waitForRegion } from '../../browser/offlineRegionDriver';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene, SceneContext } from '../scene';

const ROUTE_NAME = 'Larchtal high trail';
const track = readSampleTrack();

async function captureEditor({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('common.tabs.settings'));
  await phone.tap(t('map.layers.offlineRegions'));
  await captureScreenshot('offline-empty');
  await phone.tap(t('offline.add'));
  await phone.waitForText(/MB$/);
  await phone.map.jumpTo({ lat: 40, lon: -20 }, 12);
  await phone.waitForText(t('offline.refusal.noMapData'));
  await captureScreenshot('offline-editor-refused');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));

  await phone.addRoute({ name: ROUTE_NAME, type: 'imported', activity: 'hiking', track });
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.tap(new RegExp(`^${ROUTE_NAME}`));
  await phone.tap(new RegExp(t('offline.coverage.noneHint')));
  await phone.waitForText(/MB$/);
  await captureScreenshot('offline-editor');
  await phone.tap(t('offline.editor.next'));
  await captureScreenshot('offline-editor-options');
  await phone.tap(t('offline.editor.download'));
  await waitForRegion(phone, 'complete');
  await phone.tap(t('offline.rename.label', { name: ROUTE_NAME }));
  await captureScreenshot('offline-rename');
  await phone.tap(t('common.save'));
}

async function captureList({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.page.route('**/glyphs/NotoSans-Medium/**', (route) => route.abort());
  await addRegion(
    phone,
    'Ski tours around the upper Larchtal and its side valleys',
    getBounds(track),
    ['slope', 'publisher'],
  );
  await phone.getControl(t('offline.pause')).waitFor();
  await captureScreenshot('offline-downloading');
  while ((await phone.getText(t('offline.retryingHint')).count()) === 0)
    await phone.holdPosition(5);
  await captureScreenshot('offline-retrying');
  while (!(await phone.getControl(t('common.retry')).isVisible())) await phone.holdPosition(15);
  await captureScreenshot('offline-failed');
  await phone.updateDevice({ isOnline: false });
  await phone.tap(t('common.retry'));
  await captureScreenshot('offline-waiting');

  await phone.tap(t('offline.showOnMap', { name: ROUTE_NAME }));
  await phone.waitForText(t('offline.mapNotice.pro'));
  await captureScreenshot('offline-map');
}

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async runScene(context) {
    await captureEditor(context);
    await captureList(context);
  },
};
