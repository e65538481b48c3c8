import { simulateWalk, type WalkOptions } from '@forcella/dev/simulation/simulateWalk';
import { createFakeServices, createRelaunchedServices } from '../fakes/fakeServices';
import { flushPromises, launchStores } from './stores';
import { createTrack, type LocalPoint } from './track';

/** Launches the app's stores with no component mounted, on a phone whose tickers run. */
export async function launchOuting(fakeServices = createFakeServices()) {
  const { services, stores } = await launchStores(fakeServices);
  const { clock } = services;

  async function advanceSeconds(durationSec: number): Promise<void> {
    for (let second = 0; second < durationSec; second++) {
      clock.advanceTime(1000);
      await flushPromises();
    }
  }

  return {
    ...stores,
    services,
    advanceSeconds,
    async walkPath(vertices: LocalPoint[], options: WalkOptions = {}) {
      const startTimestampMs = clock.getTimestampMs() + 1000;
      const path = createTrack(vertices);
      for (const fix of simulateWalk(path, { speedMps: 2, startTimestampMs, ...options })) {
        clock.advanceTimeTo(fix.timestampMs);
        services.location.emitFix(fix);
        await flushPromises();
      }
    },
    async startNavigation(vertices: LocalPoint[], name = 'Test') {
      await stores.outing.startNavigation({
        name,
        activity: 'hiking',
        track: createTrack(vertices, 10),
      });
      await flushPromises();
    },
    saveOuting: () => stores.outing.saveOuting({ name: 'Walk', activity: 'hiking' }),
    getStatus: () => stores.outing.getState().status,
    getSession: () => stores.recording.getState().session,
    async relaunchApp() {
      await flushPromises();
      return launchOuting(createRelaunchedServices(services));
    },
  };
}
