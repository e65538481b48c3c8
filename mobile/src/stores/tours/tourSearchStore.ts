import { formatTourQuery, type TourFilters } from '@forcella/core/api/tourQuery';
import { TOUR_PAGE_SIZE, tourPageSchema, type TourSummary } from '@forcella/core/api/tours';
import type { Language } from '@forcella/core/model/language';
import { createSearchText } from '@forcella/core/tours/searchText';
import { searchTours } from '@forcella/core/tours/searchTours';
import type { HttpClient } from '../../api/httpClient';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { createObservable, type Observable } from '../observable';

/** Typing or sliding sends one request, after this pause. */
const DEBOUNCE_DELAY_MS = 250;

export interface TourSearchState {
  filters: TourFilters;
  /** With `offline` and `failed`, `tours` are the downloaded tours that match `filters`. */
  status: 'idle' | 'loading' | 'loaded' | 'nextPageFailed' | 'failed' | 'offline';
  tours: readonly TourSummary[];
}

export interface TourSearchStore extends Observable<TourSearchState> {
  /** Searches from the first page. Nothing is requested before the first call or change. */
  refresh: () => void;
  updateFilters: (changes: TourFilters) => void;
  /** Removes every filter but `keptFilters`. */
  resetFilters: (keptFilters?: TourFilters) => void;
  loadNextPage: () => void;
}

interface TourSearchDependencies {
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
  const { http, connectivity, errorLog, localization, downloads } = dependencies;
  const { getState, setState, subscribe } = createObservable<TourSearchState>({
    filters: {},
    status: 'idle',
    tours: [],
  });
  const update = (changes: Partial<TourSearchState>) => setState({ ...getState(), ...changes });
  let search = new AbortController();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let nextCursor: string | null = null;

  function showDownloads(status: 'failed' | 'offline', filters = getState().filters): void {
    setState({ filters, status, tours: filterTours(downloads.getState(), filters) });
  }

  async function loadPage(cursor?: string): Promise<void> {
    const { signal } = search;
    const { filters, tours } = getState();
    const query = formatTourQuery({ filters, language: localization.getState().language, cursor });
    const page = await http
      .getJson(`/tours?${query}`, tourPageSchema, signal)
      .catch((error: unknown) => {
        if (!signal.aborted) errorLog.logError('tours.search', error);
      });
    if (signal.aborted) return;
    if (page) {
      nextCursor = page.nextCursor;
      update({ status: 'loaded', tours: appendPage(cursor ? tours : [], page.tours) });
    } else if (cursor) update({ status: 'nextPageFailed' });
    else showDownloads('failed');
  }

  function startSearch(filters: TourFilters, delayMs: number): void {
    search.abort();
    search = new AbortController();
    clearTimeout(debounceTimer);
    nextCursor = null;
    if (!connectivity.getState()) {
      showDownloads('offline', filters);
      return;
    }
    // Until the response, the rows that match the new filters stay, so the list does not flicker.
    const tours = filterTours(getState().tours.slice(0, TOUR_PAGE_SIZE), filters);
    setState({ filters, status: 'loading', tours });
    debounceTimer = setTimeout(() => void loadPage(), delayMs);
  }

  const refresh = () => startSearch(getState().filters, 0);

  function refreshIfStarted(): void {
    if (getState().status !== 'idle') refresh();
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
    refresh,
    updateFilters: (changes) =>
      startSearch({ ...getState().filters, ...changes }, DEBOUNCE_DELAY_MS),
    resetFilters: (keptFilters = {}) => startSearch(keptFilters, 0),
    loadNextPage() {
      if (nextCursor === null || getState().status === 'loading') return;
      update({ status: 'loading' });
      void loadPage(nextCursor);
    },
  };
}
