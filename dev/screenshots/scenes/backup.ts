import { readFile } from 'node:fs/promises';
import { getBounds } from '@forcella/core/geometry/bounds';
import { getContentKey } from '@forcella/mobile/src/stores/routes/routeDocuments';
import { createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { createTour } from '@forcella/test/builders/tour';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const track = readSampleTrack();
const faultyTrack = track.map((point, index) => {
  if (index === 40) return { lat: 0, lon: 0 };
  return index % 50 === 0 ? { ...point, ele: 0 } : point;
});
const LIBRARY_TEXT = createGpxText({
  routes: [
    { name: 'Lärchenhütte', track: faultyTrack },
    { name: 'Evening walk', track: track.slice(0, 100) },
  ],
  waypoints: [createGpxWaypoint()],
});

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    const openBackupScreen = async () => {
      await phone.tap(t('common.tabs.settings'));
      await phone.tap(new RegExp(t('backup.hint')));
    };
    const restoreFile = (content: string | Buffer) =>
      phone.pickFiles(new RegExp(`^${t('backup.restore.action')}`), [
        { name: 'backup.zip', content },
      ]);

    await phone.tap(t('common.tabs.myRoutes'));
    await phone.pickFiles(t('routes.import.action'), [
      { name: 'Tours.gpx', content: LIBRARY_TEXT },
    ]);
    await phone.waitForText(t('routes.import.skipped.title'));
    await captureScreenshot('import-skipped-values');
    await phone.tap(t('common.ok'));

    await phone.page.evaluate(
      async ({ tour, bounds }) => {
        const { tours, regions } = window.forcella.stores;
        await tours.downloads.addTour(tour, 'en');
        const estimate = await regions.estimateRegion({ bounds, layerIds: [], maxZoom: 14 });
        await regions.addRegion('Valley', estimate);
      },
      { tour: createTour(), bounds: getBounds(track) },
    );
    await openBackupScreen();
    await captureScreenshot('backup');
    const download = phone.page.waitForEvent('download');
    await phone.tap(t('backup.save.action'));
    const archive = await readFile(await (await download).path());
    await phone.waitForText(t('backup.save.finished'));
    await captureScreenshot('backup-saved');
    await phone.tap(t('common.ok'));

    await restoreFile(archive.subarray(0, -100));
    await phone.waitForText(t('backup.restore.failed'));
    await captureScreenshot('backup-not-restored');
    await phone.tap(t('common.ok'));

    await phone.page.evaluate(() => {
      const { routes, tours, regions } = window.forcella.stores;
      return Promise.all([
        ...routes.getState().summaries.map(({ id }) => routes.deleteRoute(id)),
        ...tours.downloads.getState().map(({ id }) => tours.downloads.removeTour(id)),
        ...regions.getState().regions.map(({ id }) => regions.deleteRegion(id)),
      ]);
    });
    await restoreFile(archive);
    await phone.waitForText(t('backup.restore.finished'));
    await captureScreenshot('backup-restored');
    await phone.tap(t('common.ok'));

    await phone.page.evaluate(
      (key) => window.forcella.services.storage.setItem(key, '{'),
      `document/${getContentKey((await phone.getRoutes())[0]).name}`,
    );
    await restoreFile(archive);
    await phone.waitForText(t('backup.restore.finished'));
    await captureScreenshot('backup-repaired');
    await phone.tap(t('common.ok'));

    await phone.page.evaluate(
      `forcella.services.files.saveArchive = (_, write, count = 0) => write(() => new Promise((done) => ++count < 12 && done())); 0`,
    );
    await phone.tap(t('backup.save.action'));
    await captureScreenshot('backup-running');
  },
};
