import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { reverseTrack } from '@forcella/core/model/track';
import { createRouteIndex, getCoordinateAt } from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import { createRouteWalker } from '../../browser/routeWalker';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene } from '../scene';

const NAME = 'There and back';
const sampleIndex = createRouteIndex(readSampleTrack());
const outwardLeg = sliceRoute(sampleIndex, 0, 1500);
const track = [...outwardLeg, ...reverseTrack(outwardLeg)];

export const scene: Scene = {
  async runScene({ phone, t, captureScreenshot }) {
    const walker = createRouteWalker(phone, track);
    await walker.walkTo(5);
    await phone.addRoute({ name: NAME, track, activity: 'hiking', type: 'imported' });
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(new RegExp(`^${NAME}`));
    await phone.tap(t('common.navigate'));
    await walker.walkTo(700);
    await captureScreenshot('way-home-ahead');
    await walker.walkTo(1700);
    await captureScreenshot('return-leg');
    const exit = getCoordinateAt(sampleIndex, 1300);
    await phone.walkPath([exit, offsetCoordinate(exit, -500, 300)]);
    await captureScreenshot('off-return-leg');
  },
};
