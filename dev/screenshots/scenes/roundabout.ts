import { createJunctionTiles } from '@forcella/test/builders/junctionTiles';
import { createTrack } from '@forcella/test/builders/track';
import type { Scene } from '../scene';
import { servePathTiles } from '../servePathTiles';

const tiles = createJunctionTiles([
  { kind: 'roundabout', points: '0,-15 15,0 0,15 -15,0 0,-15' },
  { kind: 'road', points: '0,-300 0,-15' },
  { kind: 'road', points: '15,0 300,0' },
  { kind: 'road', points: '0,15 0,300' },
  { kind: 'road', points: '-15,0 -300,0', name: 'Talstraße' },
]);
// prettier-ignore
const track = createTrack([[0, -200, 900], [0, -15, 900], [15, 0, 900], [0, 15, 900], [-15, 0, 900], [-300, 0, 910]], 10);

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    await servePathTiles(phone.page, tiles);
    await phone.addRoute({ name: 'Ride', type: 'planned', activity: 'roadCycling', track });
    await phone.walkPath(track.slice(0, 2));
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(/^Ride/);
    await phone.tap(t('common.navigate'));
    await phone.walkPath(track.slice(1, 10));
    await captureScreenshot('roundabout');
  },
};
