import { densifyLine } from '@forcella/core/geometry/densifyLine';
import { addSampleRoute, type SampleRoute } from '../../browser/addSampleRoute';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import type { Scene, SceneContext } from '../scene';

const RIDGE_HIKE: SampleRoute = {
  name: 'Larchhorn',
  activity: 'hiking',
  via: ['topStation', 'larchhornHut', 'forcella', 'larchhorn', 'sheepNotch'],
};

function scrollToText({ phone }: SceneContext, text: string): Promise<void> {
  return phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await phone.tap(t('common.tabs.myRoutes'));
    await addSampleRoute(phone, RIDGE_HIKE);
    await phone.tap(/^Larchhorn/);
    await phone.waitForText(t('analysis.findings'));
    await captureScreenshot('analysis-overview');
    await scrollToText(context, t('analysis.findings'));
    await phone.tap(new RegExp(t('legend.names.T4')));
    await captureScreenshot('analysis-finding');
    await scrollToText(context, t('analysis.ways'));
    await captureScreenshot('analysis-ways');
    await phone.tap(t('common.back'));

    const { waterfall, horseAlp, falkenkofel } = readSamplePlaces();
    const track = densifyLine([waterfall, horseAlp, falkenkofel], 50);
    await phone.addRoute({ name: 'Falkenkofel', type: 'planned', activity: 'skiTouring', track });
    await phone.tap(/^Falkenkofel/);
    await phone.waitForText(t('analysis.slopes.steepest', { degrees: 40 }));
    await captureScreenshot('analysis-ski-tour-overview');
    await scrollToText(context, t('analysis.findings'));
    await captureScreenshot('analysis-ski-tour');
  },
};
