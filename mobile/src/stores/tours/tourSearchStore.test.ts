import { createTour } from '@forcella/test/builders/tour';
import { launchTourCatalog } from '@forcella/test/builders/tourCatalog';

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
  await requests[0].respond(
    new Promise((resolve) => setTimeout(resolve, 5000, createPage([EASY_TOUR]))),
  );
  search.updateFilters({ difficulties: ['hard'] });
  jest.advanceTimersByTime(250);
  await requests[1].respond(createPage([HARD_TOUR]));
  await jest.advanceTimersByTimeAsync(5000);
  expect(getResult()).toEqual(['loaded', 'hard']);
});

it('shows no row that contradicts the filters while it loads', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].respond(createPage([EASY_TOUR, HARD_TOUR]));
  search.updateFilters({ difficulties: ['hard'] });
  expect(getResult()).toEqual(['loading', 'hard']);
});

it('appends the next page without duplicates', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].respond(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  await requests[1].respond(createPage([HARD_TOUR, EASY_TOUR]));
  expect(getResult()).toEqual(['loaded', 'hard', 'easy']);
});

it('requests a page once while it loads', async () => {
  const { search, requests } = await startSearch();
  await requests[0].respond(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  search.loadNextPage();
  expect(requests.slice(1).map(({ path }) => path)).toEqual(['/tours?lang=en&cursor=1~hard']);
});

it('keeps the list when the next page fails', async () => {
  const { search, requests, getResult } = await startSearch();
  await requests[0].respond(createPage([HARD_TOUR], '1~hard'));
  search.loadNextPage();
  await requests[1].respond(null, 503);
  expect(getResult()).toEqual(['nextPageFailed', 'hard']);
});

it('filters the downloaded tours after 10 s without a response', async () => {
  const { getResult } = await startSearch({ difficulties: ['hard'] });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getResult()).toEqual(['failed', 'hard']);
});

it('treats a malformed response as a failure', async () => {
  const { requests, getResult } = await startSearch();
  await requests[0].respond({ tours: [{ id: 1 }] });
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
  await settings.update({ locale: 'it' });
  jest.advanceTimersByTime(0);
  expect(requests.at(-1).path).toBe('/tours?lang=it');
});
