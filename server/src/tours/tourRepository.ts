import type { TourQuery } from '@forcella/core/api/tourQuery';
import type { Tour, TourPage } from '@forcella/core/api/tours';
import type { Language } from '@forcella/core/model/language';

export interface TourRepository {
  searchTours: (query: TourQuery) => Promise<TourPage>;
  findTour: (id: string, language: Language) => Promise<Tour | undefined>;
}
