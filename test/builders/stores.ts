import { createStores } from '@forcella/mobile/src/stores/createStores';
import { createFakeServices } from '../fakes/fakeServices';

// A sliced task yields after 16 ms of real time. Resuming it in a microtask lets `flushPromises`
// cover it on a slow machine too.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => Promise.resolve().then(callback),
});

/** Launches the app's stores with no component mounted. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  await stores.loading;
  return { services, stores };
}

/** Resolves once the pending promise callbacks have run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
