import { simulateWalk } from '@forcella/dev/simulation/simulateWalk';
import { flushPromises } from '@forcella/test/builders/stores';
import { createStationaryFix } from '@forcella/test/builders/track';
import { act } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { phone } from '../../jest/nativeModules';
import { updateMaps } from './nativeMap';
import { layOutViews, listNativeViews } from './views';

/** Longer than the debounce delays, the animations and a modal's double-tap timeout. */
const ACTION_DURATION_MS = 1000;
/** A walk renders once for this many fixes. */
const FIXES_PER_RENDER = 50;
const MAX_RENDER_PASS_COUNT = 30;

/** Unlike `flushPromises`, this does not let React's scheduler render. */
const flushMicrotasks = () => new Promise(process.nextTick);

/** Passes simulated time. None passes during a request, so no result depends on the CPU load. */
export function createSimulator(network, initialPosition) {
  const state = { position: initialPosition, hasSignal: true, isMounted: false };

  function emitFix({ lat, lon, altitudeM, speedMps, headingDeg }) {
    state.position = { lat, lon, ele: altitudeM };
    if (!state.hasSignal) return;
    phone.emitPosition({
      latitude: lat,
      longitude: lon,
      speed: speedMps,
      ...(altitudeM !== null && { altitude: altitudeM }),
      ...(headingDeg !== null && { heading: headingDeg }),
    });
  }

  async function completeRequests() {
    await flushMicrotasks();
    while (await network.waitForResponses()) await flushPromises();
  }

  async function advanceTime(durationMs, fix = createStationaryFix(state.position)) {
    phone.endUtterance();
    await completeRequests();
    // JavaScript timers stop in the background. Native timers do not.
    if (AppState.currentState === 'active') jest.advanceTimersByTime(durationMs);
    else jest.setSystemTime(Date.now() + durationMs);
    phone.advanceNativeTime(durationMs);
    emitFix(fix);
    await completeRequests();
  }

  async function runAndRender(action) {
    let result;
    await act(async () => {
      result = await action();
      await completeRequests();
    });
    return result;
  }

  async function updateNativeViews() {
    if (await network.waitForResponses()) return true;
    const views = state.isMounted ? listNativeViews() : [];
    return layOutViews(views) || updateMaps(views);
  }

  async function runUntilIdle(action) {
    await runAndRender(action);
    for (let passCount = 0; passCount < MAX_RENDER_PASS_COUNT; passCount++)
      if (!(await runAndRender(updateNativeViews))) return;
    throw new Error(`The app is not idle after ${MAX_RENDER_PASS_COUNT} render passes`);
  }

  async function replayFixes(fixes, intervalSec) {
    for (let index = 0; index < fixes.length; index += FIXES_PER_RENDER) {
      await runUntilIdle(async () => {
        for (const fix of fixes.slice(index, index + FIXES_PER_RENDER))
          await advanceTime(intervalSec * 1000, fix);
      });
    }
  }

  return {
    state,
    /** Runs `action`, lets one second pass, and resolves once the app is idle. */
    async runAction(action) {
      await runUntilIdle(action);
      await runUntilIdle(() => advanceTime(ACTION_DURATION_MS));
    },
    walkPath: (path, { speedMps = 1.2, intervalSec = 2 } = {}) =>
      replayFixes(simulateWalk(path, { speedMps, intervalSec }), intervalSec),
    holdPosition: (durationSec) =>
      replayFixes(
        Array.from({ length: durationSec }, () => createStationaryFix(state.position)),
        1,
      ),
  };
}
