import { createFakeServices } from '../fakes/fakeServices';
import { flushPromises, launchStores } from './stores';

/** Launches the stores. Each tour request stays pending until the test calls its `sendResponse`. */
export async function launchTourCatalog(services = createFakeServices()) {
  const requests = [];
  const rejectRequest = services.fetch;
  const holdRequest = (url, { signal }) => {
    if (!url.includes('/tours')) return rejectRequest(url);
    return new Promise((resolve, reject) => {
      const sendResponse = (body, status = 200) => {
        resolve({ ok: status === 200, status, headers: new Headers(), json: async () => body });
        return flushPromises();
      };
      requests.push({ path: url.replace(services.config.serverUrl, ''), sendResponse });
      signal.addEventListener('abort', reject);
    });
  };
  const { stores } = await launchStores({ ...services, fetch: holdRequest });
  return {
    ...stores.tours,
    settings: stores.settings,
    map: stores.map,
    location: stores.location,
    services,
    requests,
  };
}
