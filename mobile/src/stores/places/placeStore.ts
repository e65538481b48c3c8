import { getPlacesPath, placeListSchema, type PlaceQuery } from '@forcella/core/api/places';
import { MAX_SEARCH_TEXT_LENGTH } from '@forcella/core/api/queryParameters';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import { formatCoordinate } from '@forcella/core/geometry/coordinateText';
import { findPastedCoordinates } from '@forcella/core/geometry/pastedCoordinates';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Language } from '@forcella/core/model/language';
import type { Coordinate } from '@forcella/core/model/track';
import { findPlaceRecord, type FoundPlace } from '@forcella/core/places/foundPlace';
import { localizePlace } from '@forcella/core/places/placeRecord';
import { searchPois } from '@forcella/core/places/searchPois';
import type { HttpClient } from '../../api/httpClient';
import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import { runInSlices } from '../../tasks/runInSlices';
import type { PoiStore } from '../pois/poiStore';
import { decodePlaceTile } from '../tiles/placeTile';
import type { TileStore } from '../tiles/tileStore';
import { createStoredPlaces } from './storedPlaces';

const DEBOUNCE_DELAY_MS = 200;
/** On a weak connection, the downloaded regions answer after this time. */
const SLOW_RESPONSE_MS = 1500;
/** The map is often centred on the user, so the server learns its centre to about 1 km only. */
const NEAR_DECIMAL_COUNT = 2;

interface PlaceSearchState {
  text: string;
  /** With `offline` and `failed`, `places` holds only POIs and places of downloaded regions. */
  status: 'idle' | 'loading' | 'loaded' | 'offline' | 'failed';
  /** While `loading`, they can be those of the previous text. */
  places: readonly FoundPlace[];
}

interface PlaceStore extends Observable<PlaceSearchState> {
  startSearch: (text: string, near?: Coordinate) => void;
  /** Cancels the search, empties the state and frees its memory. */
  endSearch: () => void;
  /** Resolves to what is mapped of a feature, or to `place` itself where no tile tells more. */
  loadDetails: (place: FoundPlace) => Promise<FoundPlace>;
}

interface PlaceStoreDependencies {
  services: Pick<Services, 'connectivity' | 'errorLog'>;
  http: HttpClient;
  tileStore: Pick<TileStore, 'getTile' | 'readStoredTile'>;
  pois: Pick<PoiStore, 'getState'>;
  localization: Observable<{ language: Language }>;
  listOfflineRegions: () => readonly { bounds: Bounds }[];
}

const IDLE_STATE: PlaceSearchState = { text: '', status: 'idle', places: [] };

const coarsenDegrees = (degrees: number) => Number(degrees.toFixed(NEAR_DECIMAL_COUNT));

export function createPlaceStore(dependencies: PlaceStoreDependencies): PlaceStore {
  const { services, http, tileStore, pois, localization, listOfflineRegions } = dependencies;
  const { connectivity, errorLog } = services;
  const { getState, setState, subscribe } = createObservable(IDLE_STATE);
  const storedPlaces = createStoredPlaces(tileStore, errorLog);
  let controller = new AbortController();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSearch(query: PlaceQuery, signal: AbortSignal): Promise<void> {
    const ownPlaces = await runInSlices(searchPois(pois.getState().pois, query.text, query.near));

    function publishPlaces(status: PlaceSearchState['status'], places: FoundPlace[]): void {
      if (signal.aborted || getState().status !== 'loading') return;
      setState({ ...getState(), status, places: ownPlaces.concat(places) });
    }

    async function publishStoredPlaces(status: PlaceSearchState['status']): Promise<void> {
      if (signal.aborted) return;
      const places = await errorLog.runBestEffort('places.searchStored', () =>
        storedPlaces.searchRegions(listOfflineRegions(), query),
      );
      publishPlaces(status, places ?? []);
    }

    if (!connectivity.getState()) return publishStoredPlaces('offline');
    const slowTimer = setTimeout(() => void publishStoredPlaces('loading'), SLOW_RESPONSE_MS);
    try {
      publishPlaces(
        'loaded',
        (await http.getJson(getPlacesPath(query), placeListSchema, signal)).places,
      );
    } catch (error) {
      if (!signal.aborted) errorLog.logError('places.search', error);
      await publishStoredPlaces('failed');
    } finally {
      clearTimeout(slowTimer);
    }
  }

  function startSearch(text: string, near?: Coordinate): void {
    controller.abort();
    controller = new AbortController();
    clearTimeout(debounceTimer);
    const points = findPastedCoordinates(text).map((coordinate): FoundPlace => ({
      ...coordinate,
      kind: 'point',
      name: formatCoordinate(coordinate),
    }));
    if (points.length > 0 || text.trim() === '') {
      setState({ text, status: points.length > 0 ? 'loaded' : 'idle', places: points });
      return;
    }
    const query = {
      text: text.slice(0, MAX_SEARCH_TEXT_LENGTH),
      near: near && { lat: coarsenDegrees(near.lat), lon: coarsenDegrees(near.lon) },
      language: localization.getState().language,
    };
    setState({ ...getState(), text, status: 'loading' });
    debounceTimer = setTimeout(() => void runSearch(query, controller.signal), DEBOUNCE_DELAY_MS);
  }

  return {
    getState,
    subscribe,
    startSearch,
    endSearch() {
      startSearch('');
      storedPlaces.releaseTiles();
    },
    async loadDetails(place) {
      if (place.name === '') return place;
      const bytes = await tileStore.getTile(
        'places',
        getTileAddress(place, TILE_SETS.places.maxZoom),
      );
      const record = findPlaceRecord(decodePlaceTile(bytes), place);
      return record ? localizePlace(record, localization.getState().language) : place;
    },
  };
}
