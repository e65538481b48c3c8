import type { Fix } from '@forcella/core/model/fix';
import type { GuidanceTarget } from '@forcella/mobile/src/stores/guidance/guidanceState';
import type { Settings } from '@forcella/mobile/src/stores/settings/settingsStore';
import {
  createFakeServices,
  createRelaunchedServices,
  type FakeServices,
} from '../fakes/fakeServices';
import { createWalk } from './guidedRoute';
import { flushPromises, launchStores } from './stores';
import { createTrack, type LocalPoint } from './track';

export async function launchGuidance(fakeServices: FakeServices) {
  const { services, stores } = await launchStores(fakeServices);

  /** Sets the clock without firing a ticker, as on a phone whose timers have stopped. */
  function emitFix(fix: Fix): void {
    services.clock.setTimestampMs(fix.timestampMs);
    services.location.emitFix(fix);
  }

  return {
    services,
    stores,
    async walkPath(...vertices: LocalPoint[]) {
      const startTimestampMs = services.clock.getTimestampMs() + 1000;
      for (const fix of createWalk(vertices, { startTimestampMs })) {
        const utteranceCount = services.speech.utterances.length;
        emitFix(fix);
        // An utterance or a search ends while the user walks on.
        const hasSpoken = services.speech.utterances.length > utteranceCount;
        const state = stores.guidance.getState();
        if (hasSpoken || (state.status === 'active' && state.rerouting?.isSearchDue))
          await flushPromises();
      }
      await flushPromises();
    },
    getSpokenTexts: () => services.speech.utterances.map(({ text }) => text),
    relaunchApp: () => launchGuidance(createRelaunchedServices(services)),
  };
}

/** Launches the app's stores with no component mounted, and starts guidance through `vertices`. */
export async function startGuidance(
  vertices: LocalPoint[],
  {
    settings = {},
    services = createFakeServices(),
    target = {},
  }: {
    settings?: Partial<Settings>;
    services?: FakeServices;
    target?: Partial<GuidanceTarget>;
  } = {},
) {
  const app = await launchGuidance(services);
  await app.stores.settings.updateState(settings);
  await app.stores.outing.startNavigation({
    name: 'Test',
    activity: 'hiking',
    track: createTrack(vertices, 10),
    ...target,
  });
  await flushPromises();
  return app;
}
