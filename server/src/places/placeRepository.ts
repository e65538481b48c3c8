import type { Place, PlaceQuery } from '@forcella/core/api/places';

export interface PlaceRepository {
  /** Resolves to the best matches, best first. */
  searchPlaces: (query: PlaceQuery) => Promise<Place[]>;
}
