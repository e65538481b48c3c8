import { createStores } from '@forcella/mobile/src/stores/createStores';
import { createFakeServices } from '../fakes/fakeServices';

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
