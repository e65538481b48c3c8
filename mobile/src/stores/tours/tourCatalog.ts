import { tourSchema, type Tour } from '@forcella/core/api/tours';
import type { Language } from '@forcella/core/model/language';
import { getTourTrack } from '@forcella/core/tours/tourRecord';
import type { HttpClient } from '../../api/httpClient';
import type { Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { DocumentStorage } from '../../storage/documentStorage';
import { downloadCorridor } from '../tiles/tilePrefetch';
import type { TileStore } from '../tiles/tileStore';
import { createDownloadedTourStore } from './downloadedTourStore';
import { createRatingStore } from './ratingStore';
import { createTourSearchStore, type TourSearchDependencies } from './tourSearchStore';

interface TourCatalogDependencies extends Pick<TourSearchDependencies, 'location' | 'map'> {
  services: Pick<Services, 'clock' | 'connectivity' | 'errorLog'>;
  storage: DocumentStorage;
  http: HttpClient;
  tileStore: TileStore;
  localization: Observable<{ language: Language }>;
}

export function createTourCatalog(dependencies: TourCatalogDependencies) {
  const { services, storage, http, tileStore, localization } = dependencies;
  const { clock, connectivity, errorLog } = services;
  const downloads = createDownloadedTourStore(storage);
  const ratings = createRatingStore(storage, clock);
  const search = createTourSearchStore({ ...dependencies, connectivity, errorLog, downloads });

  async function loadCatalog(): Promise<void> {
    await Promise.all([downloads.loadState(), ratings.loadState()]);
  }

  /** A downloaded tour opens without a request, unless the user has since changed the language. */
  async function getTour(id: string): Promise<Tour> {
    const { language } = localization.getState();
    const download = await downloads.readTour(id);
    if (download?.language === language) return download.tour;
    try {
      return await http.getJson(`/tours/${encodeURIComponent(id)}?lang=${language}`, tourSchema);
    } catch (error) {
      if (download) return download.tour;
      throw error;
    }
  }

  /** Stores `tour`, then its tiles. The background prefetch retries the tiles that fail. */
  async function downloadTour(tour: Tour): Promise<{ hasAllTiles: boolean }> {
    await downloads.addTour(tour, localization.getState().language);
    const hasAllTiles = await errorLog.runBestEffort('tours.downloadTiles', () =>
      downloadCorridor(tileStore, getTourTrack(tour)).then(() => true),
    );
    return { hasAllTiles: hasAllTiles ?? false };
  }

  return { search, downloads, ratings, loadState: loadCatalog, getTour, downloadTour };
}
