import { offsetCoordinate } from '@forcella/core/geometry/sphere';
import { createGuidedWalker, FORKED_ROUTE } from '../../browser/forkedRoute';
import { createRouteWalker } from '../../browser/routeWalker';
import type { Scene, SceneContext } from '../scene';

const { route, forkM, wrongTurn } = FORKED_ROUTE;

async function captureWayBack({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  const walker = createRouteWalker(phone, route.track);
  await phone.updateDevice({ isScreenOn: false });
  await walker.walkTo(forkM);
  await phone.walkPath(wrongTurn);
  await phone.updateDevice({ isScreenOn: true });
  await phone.waitForText(t('rerouting.status.turnBack'));
  // The simulated walk is faster than the searches. The next one is due after 30 s.
  await phone.holdPosition(32);
  await captureScreenshot('turn-back');
  const wayBack = [...wrongTurn].reverse();
  const middleIndex = wayBack.length >> 1;
  await phone.walkPath(wayBack.slice(0, middleIndex + 1));
  await captureScreenshot('way-back');
  await phone.walkPath(wayBack.slice(middleIndex));
  await walker.walkTo(forkM + 250);
  await walker.leaveRoute();
  await phone.getControl(t('rerouting.retrace')).waitFor();
  await captureScreenshot('no-way');
  await walker.returnToRoute();
}

async function capturePlanChange({ phone, t, captureScreenshot }: SceneContext): Promise<void> {
  await phone.tap(t('rerouting.plan.title'));
  await phone.tap(new RegExp(`^${t('rerouting.plan.kind.shelter')}`));
  await phone.getControl(t('rerouting.plan.block')).scrollIntoViewIfNeeded();
  await captureScreenshot('plan-change-path-ahead');
  await phone.tap(new RegExp(`^${t('rerouting.plan.kind.detour')}`));
  await captureScreenshot('plan-change');
  await phone.tap(t('rerouting.plan.accept'));
  await phone.getControl(t('guidance.stop.button')).waitFor();
  await (await createGuidedWalker(phone)).walkTo(30);
  await captureScreenshot('detour');
}

export const scene: Scene = {
  phoneOptions: { position: offsetCoordinate(route.track[0], 0, 4500) },
  async runScene(context) {
    const { phone, t, captureScreenshot } = context;
    await phone.addRoute(route);
    await phone.tap(t('common.tabs.myRoutes'));
    await phone.tap(new RegExp(`^${route.name}`));
    await phone.tap(t('common.navigate'));
    await phone.getControl(t('guidance.stop.button')).waitFor();
    await phone.holdPosition(2);
    await captureScreenshot('distant');
    await captureWayBack(context);
    await capturePlanChange(context);
  },
};
