import { formatTourQuery, type TourFilters } from '@forcella/core/api/tourQuery';
import { TOUR_PAGE_SIZE, tourPageSchema, type TourSummary } from '@forcella/core/api/tours';
import type { Language } from '@forcella/core/model/language';
import { createSearchText } from '@forcella/core/tours/searchText';
import { searchTours } from '@forcella/core/tours/searchTours';
import type { HttpClient } from '../../api/httpClient';
import { createObservable, type Observable } from '../../events/observable';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { LocationStore } from '../location/locationStore';
import type { MapState } from '../map/mapStore';
import { resolveArea, type AreaFilters, type SearchArea } from './searchArea';

/** Filter changes are debounced by 250 ms, so that typing or sliding sends one request. */
const DEBOUNCE_DELAY_MS = 250;

export type ListFilters = Omit<TourFilters, keyof AreaFilters> & { area?: SearchArea };

interface TourSearchState {
  filters: ListFilters;
  /** `filters`, with the area as it was when the search started. */
  query: TourFilters;
  /** With `offline` and `failed`, `tours` are the downloaded tours that match `filters`. */
  status: 'idle' | 'loading' | 'loaded' | 'nextPageFailed' | 'failed' | 'offline';
  tours: readonly TourSummary[];
  nextCursor: string | null;
}

interface TourSearchStore extends Observable<TourSearchState> {
  /** Searches from the first page. Nothing is requested before the first call or change. */
  refreshResults: () => void;
  /** Searches if no search has started, or if the user or the map has moved since. */
  updateArea: () => void;
  updateFilters: (changes: ListFilters) => void;
  /** Removes every filter but `keptFilters`. */
  resetFilters: (keptFilters?: ListFilters) => void;
  loadNextPage: () => void;
}

export interface TourSearchDependencies {
  location: Pick<LocationStore, 'getRecentFix'>;
  map: Observable<MapState>;
  http: HttpClient;
  connectivity: Observable<boolean>;
  errorLog: ErrorLog;
  localization: Observable<{ language: Language }>;
  downloads: Observable<readonly TourSummary[]>;
}

function filterTours(tours: readonly TourSummary[], filters: TourFilters): TourSummary[] {
  const candidates = tours.map((tour) => ({ tour, searchText: createSearchText(tour) }));
  return searchTours(candidates, filters).map(({ tour }) => tour);
}

/** A catalog import between two requests can move a tour to a later page. */
function appendPage(tours: readonly TourSummary[], page: readonly TourSummary[]): TourSummary[] {
  const ids = new Set(tours.map(({ id }) => id));
  return [...tours, ...page.filter(({ id }) => !ids.has(id))];
}

export function createTourSearchStore(dependencies: TourSearchDependencies): TourSearchStore {
  const { http, connectivity, errorLog, localization, downloads, location, map } = dependencies;
  const { getState, setState, subscribe } = createObservable<TourSearchState>({
    filters: {},
    query: {},
    status: 'idle',
    tours: [],
    nextCursor: null,
  });
  const updateState = (changes: Partial<TourSearchState>) =>
    setState({ ...getState(), ...changes });
  let search = new AbortController();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function showDownloads(status: 'failed' | 'offline'): void {
    updateState({ status, tours: filterTours(downloads.getState(), getState().query) });
  }

  function createQuery({ area, ...filters }: ListFilters): TourFilters {
    const context = {
      position: location.getRecentFix(Infinity),
      viewport: map.getState().viewport,
      previousNear: getState().query.near,
    };
    return { ...filters, ...resolveArea(area, context) };
  }

  async function loadPage(cursor?: string): Promise<void> {
    const { signal } = search;
    const { query: filters, tours } = getState();
    const query = formatTourQuery({ filters, language: localization.getState().language, cursor });
    const page = await http
      .getJson(`/tours?${query}`, tourPageSchema, signal)
      .catch((error: unknown) => {
        if (!signal.aborted) errorLog.logError('tours.search', error);
      });
    if (signal.aborted) return;
    if (page) {
      const { nextCursor } = page;
      updateState({
        status: 'loaded',
        nextCursor,
        tours: appendPage(cursor ? tours : [], page.tours),
      });
    } else if (cursor) updateState({ status: 'nextPageFailed' });
    else showDownloads('failed');
  }

  function startSearch(filters: ListFilters, delayMs: number): void {
    search.abort();
    search = new AbortController();
    clearTimeout(debounceTimer);
    const query = createQuery(filters);
    const isOnline = connectivity.getState();
    // Until the response, the rows that match the new filters stay, so the list does not flicker.
    const candidates = isOnline ? getState().tours.slice(0, TOUR_PAGE_SIZE) : downloads.getState();
    const tours = filterTours(candidates, query);
    setState({ filters, query, status: isOnline ? 'loading' : 'offline', tours, nextCursor: null });
    if (isOnline) debounceTimer = setTimeout(() => void loadPage(), delayMs);
  }

  const refreshResults = () => startSearch(getState().filters, 0);

  function updateArea(): void {
    const { status, filters, query } = getState();
    if (status === 'idle' || JSON.stringify(createQuery(filters)) !== JSON.stringify(query))
      refreshResults();
  }

  function refreshIfStarted(): void {
    if (getState().status !== 'idle') refreshResults();
  }

  connectivity.subscribe(refreshIfStarted);
  localization.subscribe(refreshIfStarted);
  downloads.subscribe(() => {
    const { status } = getState();
    if (status === 'failed' || status === 'offline') showDownloads(status);
  });

  return {
    getState,
    subscribe,
    refreshResults,
    updateArea,
    updateFilters: (changes) =>
      startSearch({ ...getState().filters, ...changes }, DEBOUNCE_DELAY_MS),
    resetFilters: (keptFilters = {}) => startSearch(keptFilters, 0),
    loadNextPage() {
      const { nextCursor, status } = getState();
      if (nextCursor === null || status === 'loading') return;
      updateState({ status: 'loading' });
      void loadPage(nextCursor);
    },
  };
}
