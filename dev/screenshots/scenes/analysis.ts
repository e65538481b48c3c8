import { addSampleRoute, type SampleRoute } from '../../browser/addSampleRoute';
import type { Scene, SceneContext } from '../scene';

const RIDGE_HIKE: SampleRoute = {
  name: 'Larchhorn',
  activity: 'hiking',
  via: ['topStation', 'larchhornHut', 'forcella', 'larchhorn', 'sheepNotch'],
};
const SKI_TOUR: SampleRoute = {
  name: 'Falkenkofel',
  activity: 'skiTouring',
  via: ['waterfall', 'horseAlp', 'falkenkofel'],
};

async function openRoute({ phone }: SceneContext, route: SampleRoute): Promise<void> {
  await addSampleRoute(phone, route);
  await phone.tap(new RegExp(`^${route.name}`));
}

function scrollToText({ phone }: SceneContext, text: string): Promise<void> {
  return phone.getText(text).first().evaluate((element) => element.scrollIntoView());
}

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async run(context) {
    const { phone, t, capture } = context;
    await phone.tap(t('common.tabs.myRoutes'));
    await openRoute(context, RIDGE_HIKE);
    await phone.waitForText(t('analysis.findings'));
    await capture('analysis-overview');
    await scrollToText(context, t('analysis.findings'));
    await phone.tap(new RegExp(t('legend.names.T4')));
    await capture('analysis-finding');
    await scrollToText(context, t('analysis.ways'));
    await capture('analysis-ways');
    await phone.tap(t('common.back'));

    await openRoute(context, SKI_TOUR);
    await scrollToText(context, t('analysis.findings'));
    await capture('analysis-ski-tour');
  },
};
