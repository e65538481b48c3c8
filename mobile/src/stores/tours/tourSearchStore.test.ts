import { createTour } from '@forcella/test/builders/tour';
import { launchTourCatalog } from '@forcella/test/builders/tourCatalog';
import { createFix, createPoint } from '@forcella/test/builders/track';

const EASY_TOUR = createTour({ id: 'easy' });
const HARD_TOUR = createTour({ id: 'hard', difficulty: 'hard' });

const createPage = (tours, nextCursor = null) => ({ tours, nextCursor });

/** Starts a search with both tours downloaded. Its first request is still open. */
async function startSearch(filters = {}) {
  const catalog = await launchTourCatalog();
  const { search, downloads } = catalog;
  await Promise.all([EASY_TOUR, HARD_TOUR].map((tour) => downloads.addTour(tour, 'en')));
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  search.resetFilters(filters);
  jest.advanceTimersByTime(0);
  const getResult = () => [
    search.getState().status,
    ...search.getState().tours.map(({ id }) => id),
  ];
  return { ...catalog, getResult };
}

afterEach(() => jest.useRealTimers());

it('sends one request for quickly typed text', async () => {
  const { search, requests } = await startSearch();
  for (const text of ['s', 'se', 'see']) search.updateFilters({ text });
  jest.advanceTimersByTime(250);
  expect(requests.slice(1).map(({ path }) => path)).toEqual(['/tours?q=see&lang=en']);
});

it('never lets a slow response replace a newer one', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].sendResponse(
    new Promise((resolve) => setTimeout(resolve, 5000, createPage([EASY_TOUR]))),
  );
  search.updateFilters({ difficulties: ['hard'] });
  jest.advanceTimersByTime(250);
  await requests[1].sendResponse(createPage([HARD_TOUR]));
  await jest.advanceTimersByTimeAsync(5000);
  expect(getResult()).toEqual(['loaded', 'hard']);
});

it('shows no row that contradicts the filters while it loads', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].sendResponse(createPage([EASY_TOUR, HARD_TOUR]));
  search.updateFilters({ difficulties: ['hard'] });
  expect(getResult()).toEqual(['loading', 'hard']);
});

it('appends the next page without duplicates', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].sendResponse(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  await requests[1].sendResponse(createPage([HARD_TOUR, EASY_TOUR]));
  expect(getResult()).toEqual(['loaded', 'hard', 'easy']);
});

it('requests a page once while it loads', async () => {
  const { search, requests } = await startSearch();
  await requests[0].sendResponse(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  search.loadNextPage();
  expect(requests.slice(1).map(({ path }) => path)).toEqual(['/tours?lang=en&cursor=1~hard']);
});

it('keeps the list when the next page fails', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].sendResponse(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  await requests[1].sendResponse(null, 503);
  expect(getResult()).toEqual(['nextPageFailed', 'hard']);
});

it('filters the downloaded tours after 10 s without a response', async () => {
  const { getResult } = await startSearch({ difficulties: ['hard'] });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getResult()).toEqual(['failed', 'hard']);
});

it('treats a malformed response as a failure', async () => {
  const { requests, getResult } = await startSearch();
  await requests[0].sendResponse({ tours: [{ id: 1 }] });
  expect(getResult()).toEqual(['failed', 'easy', 'hard']);
});

it('follows the downloads while offline', async () => {
  const { services, downloads, getResult } = await startSearch();
  services.connectivity.setState(false);
  await downloads.removeTour('easy');
  expect(getResult()).toEqual(['offline', 'hard']);
});

it('searches again when the connection returns', async () => {
  const { services, requests } = await startSearch();
  services.connectivity.setState(false);
  services.connectivity.setState(true);
  jest.advanceTimersByTime(0);
  expect(requests).toHaveLength(2);
});

it('searches again in a new language', async () => {
  const { settings, requests } = await startSearch();
  await settings.updateState({ locale: 'it' });
  jest.advanceTimersByTime(0);
  expect(requests.at(-1).path).toBe('/tours?lang=it');
});

it('finds a download offline by its name in another language', async () => {
  const { services, search, downloads, getResult } = await startSearch();
  const name = { de: 'Seerunde', en: 'Lake loop', it: 'Giro del lago' };
  await downloads.addTour(createTour({ id: 'lake', name }), 'en');
  services.connectivity.setState(false);
  search.updateFilters({ text: 'seerunde' });
  expect(getResult()).toEqual(['offline', 'lake']);
});

describe('area', () => {
  const NEAR_ME = { kind: 'nearMe', radiusM: 20_000 };

  /** Each step moves the user or the map. Returns the query of each request that follows. */
  async function listQueries(area, steps) {
    const { services, search, location, map, requests } = await startSearch({ area });
    location.watchFixes(search.updateArea);
    for (const { userPoint, mapLat } of steps) {
      if (userPoint) services.location.emitFix(createFix(createPoint(userPoint)));
      if (mapLat) {
        const bounds = [11, mapLat - 0.25, 12, mapLat + 0.25];
        const center = { lat: mapLat, lon: 11.5 };
        map.setViewport({ center, bounds, zoom: 9, bearingDeg: 0, pitchDeg: 0 });
      }
      await jest.advanceTimersByTimeAsync(0);
      search.updateArea();
      jest.advanceTimersByTime(0);
    }
    return requests.slice(1).map(({ path }) => decodeURIComponent(/\?(.*)&lang/.exec(path)[1]));
  }

  it('follows the user with "Near me", but not GPS jitter', async () => {
    const steps = [
      [0, 270],
      [0, 290],
      [0, 11_100],
    ].map((userPoint) => ({ userPoint }));
    expect(await listQueries(NEAR_ME, steps)).toEqual([
      'near=46.5,11.5&radius=20000',
      'near=46.6,11.5&radius=20000',
    ]);
  });

  it('follows the map with "In map area"', async () => {
    expect(await listQueries({ kind: 'mapArea' }, [{ mapLat: 46 }, { mapLat: 47 }])).toEqual([
      'bbox=11,45.75,12,46.25',
      'bbox=11,46.75,12,47.25',
    ]);
  });

  it('begins around the user with no filter, until the map shows another region', async () => {
    const steps = [{ userPoint: [300, 700] }, { mapLat: 46.6 }, { mapLat: 48 }];
    expect(await listQueries(undefined, steps)).toEqual(['near=46.5,11.5', 'near=48,11.5']);
  });
});
