import { readFileSync } from 'node:fs';
import { POI_CATEGORIES } from '@forcella/core/model/poi';
import {
  getContentKey,
  getMomentKey,
  getSummaryKey,
} from '@forcella/mobile/src/stores/routes/routeDocuments';
import { createGpxText, createGpxWaypoint } from '@forcella/test/builders/gpx';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import { SAMPLE_FILES } from '../../sample-region/sampleFiles';
import type { Scene, SceneContext } from '../scene';

const track = readSampleTrack();
const SAMPLE_FILE = { name: 'Lärchenhütte.gpx', content: readFileSync(SAMPLE_FILES.track) };
const LONG_NAME = 'From St. Oswin through the larch forest and over the pastures to the hut';
const POI_NAMES = [
  'Sunset bench',
  'Winter room',
  'Last spring',
  'Trailhead',
  'Loose rock',
  'Chanterelles',
];

async function captureImport({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.pickFiles(t('routes.import.action'), [
    { name: 'Packing list.gpx', content: 'Boots, map, tea' },
    { name: 'Alpine crossing.gpx', content: createGpxText({}) },
  ]);
  await phone.waitForText(t('routes.import.invalid'));
  await captureScreenshot('import-failed');
  await phone.tap(t('common.ok'));
  await phone.pickFiles(t('routes.import.action'), [SAMPLE_FILE, SAMPLE_FILE]);
  await phone.waitForText(t('routes.import.duplicates.title'));
  await captureScreenshot('import-duplicate');
  await phone.tap(t('routes.import.duplicates.skip'));
}

async function captureRouteDetail({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.waitForText(t('common.navigate'));
  await captureScreenshot('route-detail');
  await phone.getControl(t('common.delete')).scrollIntoViewIfNeeded();
  await captureScreenshot('route-detail-actions');
  await phone.tap(t('common.delete'));
  await captureScreenshot('route-delete');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.back'));
}

async function captureRouteList({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const getPart = (startFraction: number, endFraction: number) =>
    track.slice(startFraction * track.length, endFraction * track.length);
  await phone.addRoute({
    name: LONG_NAME,
    type: 'planned',
    activity: 'skiTouring',
    track: getPart(0, 0.5),
  });
  await phone.addRoute({
    name: 'Evening ride',
    type: 'recorded',
    activity: 'mountainBiking',
    track: getPart(0.3, 1),
  });
  await captureScreenshot('my-routes');
  const activityChip = new RegExp(`^${t('common.activityLabel')}:`);
  await phone.tap(activityChip);
  await captureScreenshot('my-routes-filter');
  await phone.tap(t('common.activity.skiTouring'));
  await captureScreenshot('my-routes-filtered');
  await phone.tap(activityChip);
  await phone.tap(t('routes.filter.all'));
  await phone.tap(t('routes.moreActions', { name: LONG_NAME }));
  await captureScreenshot('route-menu');
  await phone.tap(new RegExp(t('routes.rename')));
  await captureScreenshot('route-rename');
  await phone.tap(t('common.save'));
}

async function capturePois({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const waypoints = POI_CATEGORIES.map((category, index) =>
    createGpxWaypoint({
      ...track[index * 20],
      name: POI_NAMES[index],
      category,
      note: index === 2 ? 'Runs all summer' : '',
    }),
  );
  await phone.pickFiles(t('routes.import.action'), [
    { name: 'POIs.gpx', content: createGpxText({ waypoints }) },
  ]);
  await phone.waitForText(POI_NAMES[0]);
  await captureScreenshot('pois');
  await phone.tap(new RegExp(`^${POI_NAMES[2]}`));
  await captureScreenshot('poi-editor');
  await phone.fillField(t('common.name'), '');
  await phone.fillField(t('routes.poi.coordinates'), '46,5');
  await phone.tap(t('common.save'));
  await captureScreenshot('poi-editor-errors');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.discard'));
  await phone.tap(t('routes.export.title'));
  await captureScreenshot('export');
}

async function captureCorruption({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const contentNames = (await phone.getRoutes()).map((summary) => getContentKey(summary).name);
  const moments = ['Ibex', 'Marmot'].map((id) => ({ ...track[0], id, timestampMs: 0, note: id }));
  const outing = { track, moments, type: 'recorded', activity: 'hiking' } as const;
  await phone.addRoute({ ...outing, id: 'recoverable', name: 'Recoverable' });
  await phone.addRoute({ ...outing, id: 'walk', name: 'Morning walk' });
  const summaryNames = ['corrupt', 'recoverable'].map((id) => getSummaryKey(id).name);
  for (const name of [...summaryNames, ...contentNames, getMomentKey('walk', 'Ibex').name]) {
    await phone.page.evaluate(
      (key) => window.forcella.services.storage.setItem(key, '{'),
      `document/${name}`,
    );
  }
  await phone.relaunchApp();
  await phone.tap(t('common.tabs.myRoutes'));
  await captureScreenshot('my-routes-corrupt');
  await phone.tap(t('routes.repair.action'));
  await captureScreenshot('repair-confirmation');
  await phone.tap(t('common.delete'));
  await captureScreenshot('repair-finished');
  await phone.tap(/^Morning walk/);
  await phone.waitForText(t('analysis.ways'));
  await phone.getText(t('routes.moment.unreadable', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreenshot('route-unreadable-moment');
  await phone.tap(t('common.back'));
  await phone.tap(/^Evening ride/);
  await phone.waitForText(t('routes.detail.corrupt'));
  await captureScreenshot('route-corrupt');
  await phone.page.evaluate(
    `forcella.stores.routes.getRoute = async () => ({ status: 'corrupt', isReadFailure: true })`,
  );
  await phone.tap(t('common.retry'));
  await captureScreenshot('route-read-failure');
  await phone.tap(t('common.back'));
}

async function captureSearchAndSlowImport({
  phone,
  t,
  captureScreenshot,
}: SceneContext): Promise<void> {
  await phone.fillField(t('routes.search'), 'Matterhorn');
  await captureScreenshot('my-routes-no-match');
  await phone.page.evaluate(
    `forcella.services.files.openFile({ name: 'Alpine crossing.gpx', sizeBytes: 1, readBytes: () => new Promise(() => {}) })`,
  );
  await captureScreenshot('import-running');
}

export const scene: Scene = {
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await phone.tap(t('common.tabs.myRoutes'));
    await captureScreenshot('my-routes-empty');
    await phone.tap(t('routes.poisTab'));
    await captureScreenshot('pois-empty');
    await captureImport(context);
    await captureRouteDetail(context);
    await captureRouteList(context);
    await capturePois(context);
    await captureCorruption(context);
    await captureSearchAndSlowImport(context);
  },
};
