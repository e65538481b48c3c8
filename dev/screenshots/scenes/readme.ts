import { createPoint } from '@forcella/test/builders/track';
import { findNextDecisionM } from '../../browser/findNextDecisionM';
import { createRouteWalker } from '../../browser/routeWalker';
import { addValleyRoute, VALLEY_ROUTE_NAME } from '../../browser/shadowPlannerDriver';
import { readSamplePlaces } from '../../sample-region/readSamplePlaces';
import { readSampleTrack } from '../../sample-region/readSampleTrack';
import type { Scene, SceneContext } from '../scene';

async function capturePlanner({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const { stOswin, larchHut, oswinSouth } = readSamplePlaces();
  await phone.tap(t('map.plan'));
  await phone.getControl(t('planner.menu.title')).waitFor();
  await phone.map.jumpTo(createPoint([650, -1300]), 12.4);
  for (const place of [stOswin, larchHut, oswinSouth]) await phone.map.tapAt(place);
  await phone.tap(t('planner.menu.title'));
  await phone.tap(t('planner.menu.closeLoop'));
  await phone.map.jumpTo(createPoint([550, -1350]), 12.8);
  await captureScreenshot('readme/planner');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.discard'));
}

async function captureShadowPlanner({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await addValleyRoute(phone);
  await phone.tap(t('map.layers.title'));
  await phone.tap(t('map.layers.shadowPlanner'));
  await phone.tap(t('terrain.shadow.chooseRoute'));
  await phone.tap(new RegExp(VALLEY_ROUTE_NAME));
  await phone.getControl(/%/).waitFor();
  await captureScreenshot('readme/shadow');
  await phone.tap(t('common.back'));
}

async function captureGuidance({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const route = {
    name: 'Lärchenhütte',
    type: 'imported',
    activity: 'hiking',
    track: readSampleTrack(),
  } as const;
  await phone.updateDevice({ position: route.track[0] });
  await phone.addRoute(route);
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.tap(new RegExp(`^${route.name}`));
  await phone.tap(t('common.navigate'));
  await phone.getControl(t('guidance.stop.button')).waitFor();
  const walker = createRouteWalker(phone, route.track);
  await walker.walkTo(300);
  await walker.walkTo((await findNextDecisionM(phone, 400)) - 60);
  await captureScreenshot('readme/guidance');
}

/** The pictures in docs/images: the `light` variant with `--scale 1.5`, converted to WebP. */
export const scene: Scene = {
  phoneOptions: { isPro: true, timestampMs: Date.parse('2027-10-15T09:45+02:00') },
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await captureScreenshot('readme/map');
    await capturePlanner(context);
    await captureShadowPlanner(context);
    await phone.tap(t('common.tabs.tours'));
    await phone
      .getControl(new RegExp(t('common.ascent')))
      .first()
      .waitFor();
    await captureScreenshot('readme/tours');
    await captureGuidance(context);
  },
};
