import { readFileSync } from 'node:fs';
import { importGpx } from '@forcella/core/gpx/importGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { findNextDecisionM } from '../../browser/findNextDecisionM';
import { createRouteWalker, type RouteWalker } from '../../browser/routeWalker';
import { SAMPLE_FILES } from '../../sample-region/sampleFiles';
import type { Scene, SceneContext } from '../scene';

const EVENING_MS = Date.parse('2027-07-10T20:50:00+02:00');
const [{ name, track }] = runToCompletion(importGpx(readFileSync(SAMPLE_FILES.track), '')).routes;

async function captureInstructions(
  { phone, t, captureScreenshot }: SceneContext,
  walker: RouteWalker,
): Promise<void> {
  await walker.leaveRoute();
  await phone.addRoute({ name, track, activity: 'hiking', type: 'imported' });
  await phone.tap(t('common.tabs.myRoutes'));
  await phone.tap(new RegExp(`^${name}`));
  await phone.tap(t('common.navigate'));
  await phone.holdPosition(2);
  await captureScreenshot('approaching');

  await walker.returnToRoute();
  await walker.walkTo((await findNextDecisionM(phone, 400)) - 60);
  await captureScreenshot('instruction');
  await phone.tap(t('guidance.options'));
  await captureScreenshot('options');
  await phone.tap(t('guidance.instructions'));
  await captureScreenshot('instruction-list');
  await phone.tap(t('common.close'));
  await phone.tap(t('recording.moment.add'));
  await phone.fillField(t('recording.moment.note'), 'Marmots');
  await phone.tap(t('common.save'));
  await captureScreenshot('instruction-toast');
  await phone.tap(t('guidance.minimize'));
  await captureScreenshot('bar');
  await phone.tap(new RegExp(`^${t('guidance.open')}`));
}

async function captureWarnings(
  { phone, t, captureScreenshot }: SceneContext,
  walker: RouteWalker,
): Promise<void> {
  await phone.page.evaluate(
    `forcella.services.speech.speakText = () => Promise.reject(new Error('No voice is installed'))`,
  );
  await walker.walkTo(2000);
  await phone.waitForText(t('guidance.warning.speech'));
  await captureScreenshot('voice-missing');
  await walker.leaveRoute();
  await captureScreenshot('voice-missing-off-route');
  await phone.tap(t('common.ok'));
  await captureScreenshot('off-route');
  await walker.returnToRoute();
  await walker.walkTo(2600);
  await walker.walkTo(2430);
  await captureScreenshot('wrong-direction');

  await phone.updateDevice({ timestampMs: EVENING_MS });
  await walker.walkTo(2800);
  await captureScreenshot('after-sunset');
  await phone.tap(t('common.ok'));
  await phone.tap(t('guidance.overview'));
  await phone.updateDevice({ hasSignal: false });
  await phone.holdPosition(40);
  await captureScreenshot('signal-lost-overview');
  await phone.updateDevice({ hasSignal: true, locationAccess: 'denied' });
  await captureScreenshot('access-lost');
  await phone.updateDevice({ locationAccess: 'granted' });
}

async function captureEnd(
  { phone, t, captureScreenshot }: SceneContext,
  walker: RouteWalker,
): Promise<void> {
  await phone.updateDevice({ hasSignal: false });
  await phone.relaunchApp();
  await captureScreenshot('resume');
  await phone.tap(t('guidance.resume.confirm'));
  await phone.waitForText(t('guidance.status.locating'));
  await captureScreenshot('locating');
  await phone.updateDevice({ hasSignal: true });
  await walker.walkToEnd();
  await captureScreenshot('arrived');
  await phone.tap(t('common.done'));
  await captureScreenshot('stop');
  await phone.tap(t('common.cancel'));
  await phone.page.evaluate(() => window.forcella.stores.map.updateState({ isSlopeEnabled: true }));
  await captureScreenshot('arrived-slope');
}

export const scene: Scene = {
  phoneOptions: { isPro: true },
  async runScene(context) {
    const walker = createRouteWalker(context.phone, track);
    await captureInstructions(context, walker);
    await captureWarnings(context, walker);
    await captureEnd(context, walker);
  },
};
