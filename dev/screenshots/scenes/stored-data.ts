import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene, SceneContext } from '../scene';

const ROUTE = { id: 'trail', name: 'Larchtal high trail', track: readSampleTrack() };

async function captureOfflineDirections({
  phone,
  t,
  captureScreenshot,
}: SceneContext): Promise<void> {
  async function captureStatus(status: 'missing' | 'partial' | 'readyOnceStarted'): Promise<void> {
    await phone.getText(t(`offline.directions.${status}`)).scrollIntoViewIfNeeded();
    await captureScreenshot(`offline-directions-${status}`);
  }
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.updateDevice({ isOnline: false });
  await phone.addRoute({ ...ROUTE, type: 'imported', activity: 'hiking' });
  await phone.tap(new RegExp(`^${ROUTE.name}`));
  await captureStatus('missing');
  await phone.page.route('**/tiles/heights/**', (route) => route.abort());
  await phone.updateDevice({ isOnline: true });
  await captureStatus('partial');
  await phone.page.unroute('**/tiles/heights/**');
  await phone.tap(new RegExp(t('offline.directions.partial')));
  await captureStatus('readyOnceStarted');
  await phone.tap(t('common.back'));
}

async function captureLongRoute({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const laps = Array.from({ length: 550 }, () =>
    ROUTE.track.filter((_, index) => index % 20 === 0),
  );
  const name = 'Grand traverse';
  await phone.addRoute({ name, track: laps.flat(), type: 'imported', activity: 'hiking' });
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.tap(new RegExp(`^${name}`));
  await phone.waitForText(t('analysis.ways'));
  await phone.getText(t('offline.directions.tooLong')).scrollIntoViewIfNeeded();
  await captureScreenshot('offline-directions-tooLong');
  await phone.tap(t('common.back'));
}

async function captureIncompleteTour({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.page.route('**/tiles/junctions/**', (route) => route.abort());
  await phone.tap(t('common.tabs.tours'));
  await phone.tap(new RegExp(t('common.ascent')));
  await phone.getText(t('offline.directions.needsTourHint')).scrollIntoViewIfNeeded();
  await captureScreenshot('offline-directions-tour');
  await phone.tap(new RegExp(t('offline.directions.needsTour')));
  await phone.waitForText(t('offline.directions.missing'));
  await captureScreenshot('offline-directions-failed');
  await phone.tap(t('common.back'));
  await captureScreenshot('tours-partly-downloaded');
  await phone.page.unroute('**/tiles/junctions/**');
}

async function captureCache({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.page.evaluate((id) => window.forcella.stores.routes.deleteRoute(id), ROUTE.id);
  await phone.tap(t('common.tabs.settings'));
  await phone.tap(t('settings.storage.title'));
  await captureScreenshot('storage-cache');
  await phone.tap(new RegExp(t('settings.storage.cache.hint')));
  await captureScreenshot('storage-cache-confirmation');
  await phone.tap(t('settings.storage.cache.clear'));
  await phone.waitForText(t('settings.storage.cache.empty'));
  await phone.tap(t('common.back'));
}

async function captureUnreadableData({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.page.evaluate(() =>
    window.forcella.services.storage.setMany({
      'document/settings': '{',
      'document/tours/summaries/corrupt': '{',
    }),
  );
  await phone.relaunchApp();
  await phone.tap(t('common.tabs.tours'));
  await phone.waitForText(t('settings.unreadable.tours'));
  await captureScreenshot('tours-unreadable');
  await phone.tap(t('common.tabs.settings'));
  await captureScreenshot('settings-unreadable');
  await phone.tap(new RegExp(`^${t('settings.mail.feedback')}`));
  await captureScreenshot('feedback-error-log');
}

export const scene: Scene = {
  async runScene(context) {
    await captureOfflineDirections(context);
    await captureCache(context);
    await captureIncompleteTour(context);
    await captureLongRoute(context);
    await captureUnreadableData(context);
  },
};
