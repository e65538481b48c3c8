import { tourSummarySchema } from '@forcella/core/api/tours';
import { createSearchText } from '@forcella/core/tours/searchText';
import { searchTours } from '@forcella/core/tours/searchTours';
import { createTourPage, parseCursor } from '@forcella/core/tours/tourOrder';
import { getTourTrack, localizeTour, type TourRecord } from '@forcella/core/tours/tourRecord';
import type { TourRepository } from '@forcella/server/tours/tourRepository';

export function createMemoryTourRepository(records: readonly TourRecord[]): TourRepository {
  return {
    searchTours({ filters, language, cursor }) {
      const candidates = records.map((record) => ({
        tour: tourSummarySchema.parse(localizeTour(record, language)),
        searchText: createSearchText(record),
        line: filters.via && getTourTrack(record),
      }));
      const matches = searchTours(candidates, filters, cursor ? parseCursor(cursor) : undefined);
      return Promise.resolve(createTourPage(matches, filters.text));
    },
    findTour(id, language) {
      const record = records.find((candidate) => candidate.id === id);
      return Promise.resolve(record && localizeTour(record, language));
    },
  };
}
