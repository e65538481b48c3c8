import { reverseTrack, type Track } from '@forcella/core/model/track';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene, SceneContext } from '../scene';

const track = readSampleTrack();
const summitElevationM = Math.max(...track.map(({ ele = 0 }) => ele));
const summitIndex = track.findIndex(({ ele }) => ele === summitElevationM);
const climb = track.slice(0, summitIndex + 1);
/** The sample's paths are too gentle for a longer time, so the heights are doubled. */
const steepDescent = reverseTrack(climb).map((point) => ({ ...point, ele: 2 * (point.ele ?? 0) }));
const partialClimb = climb.map(({ lat, lon, ele }, index) =>
  index < summitIndex / 2 ? { lat, lon, ele } : { lat, lon },
);

async function openRoute(
  { phone, t }: SceneContext,
  name: string,
  routeTrack: Track,
): Promise<void> {
  await phone.addRoute({ name, type: 'planned', activity: 'hiking', track: routeTrack });
  await phone.tap(new RegExp(`^${name}`));
  await phone.waitForText(t('common.navigate'));
}

export const scene: Scene = {
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await phone.page.route('**/tiles/heights/**', (route) => route.fulfill({ status: 204 }));
    await phone.tap(t('common.tabs.myRoutes'));
    await openRoute(context, 'Down from the hut', steepDescent);
    await captureScreenshot('route-longer-time');
    await phone.tap(t('common.back'));

    await openRoute(context, 'Up to the hut', partialClimb);
    await captureScreenshot('route-missing-heights');
    await phone.tap(t('common.back'));
    await captureScreenshot('my-routes-missing-heights');
    await phone.tap(/^Up to the hut/);
    await phone.walkPath(climb.slice(0, 2));
    await phone.tap(t('common.navigate'));
    await phone.walkPath(climb.slice(1, 4));
    await captureScreenshot('guidance-missing-heights');
  },
};
