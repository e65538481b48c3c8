import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createPoint, createTrack } from '@forcella/test/builders/track';
import type { Scene } from '../scene';
import { servePathTiles } from '../servePathTiles';

const HUT = { ...createPoint([200, 200]), kind: 'hut', name: 'Gratshütte', ele: 900 } as const;
const HUT_RECORD = {
  ...HUT,
  name: { local: HUT.name },
  importance: 1,
  searchText: '',
  season: 'closed',
};
const CLOSURE = { mode: 'foot', firstDay: '01-01', lastDay: '12-31', weekdays: null } as const;
const tiles = createJunctionTiles(
  [
    { points: '0,0 0,80', hasFord: true },
    { points: '0,80 0,110', closures: [CLOSURE] },
    '0,110 0,200 0,400',
    { points: '0,200 200,200', kind: 'street' },
    { points: '0,400 0,600', sacGrade: 4, hasLadder: true },
  ],
  [HUT],
);
// prettier-ignore
const track = createTrack([[0, 0, 900], [0, 600, 960]], 10);

export const scene: Scene = {
  phoneOptions: { position: track[0] },
  async runScene({ phone, t, captureScreenshot }) {
    await servePathTiles(phone.page, tiles);
    await phone.page.route('**/tiles/places/**', (route) => route.fulfill({ json: [HUT_RECORD] }));
    await phone.addRoute({ name: 'Ridge', type: 'planned', activity: 'hiking', track });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Ridge/);
    await phone.getText(t('analysis.findings')).evaluate((element) => element.scrollIntoView());
    await captureScreenshot('hazard-findings');

    await phone.tap(t('common.navigate'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await phone.walkPath(track.slice(0, 4));
    await captureScreenshot('hazard-closure');
    await phone.walkPath(track.slice(3, 16));
    await captureScreenshot('hazard-last-exit');
    await phone.tap(t('rerouting.plan.title'));
    await phone.tap(new RegExp(`^${t('rerouting.plan.kind.shelter')}`));
    await captureScreenshot('hazard-hut-season');
  },
};
