import { MAX_RATING } from '@forcella/core/api/tours';
import { z } from 'zod';
import { createObservable, type Observable } from '../../events/observable';
import type { Clock } from '../../services/clock/clock';
import type { DocumentStorage } from '../../storage/documentStorage';

export const RATINGS_PREFIX = 'ratings/';

export const ratingSchema = z.object({
  tourId: z.string(),
  stars: z.int().min(1).max(MAX_RATING),
  updatedAtMs: z.number(),
});

export function getRatingKey(tourId: string) {
  return { name: RATINGS_PREFIX + tourId, schema: ratingSchema };
}

/** The user's own stars by tour id. They never reach the server. */
export interface RatingStore extends Observable<ReadonlyMap<string, number>> {
  loadState: () => Promise<void>;
  /** `null` removes the rating. When it rejects, nothing has changed. */
  setRating: (tourId: string, stars: number | null) => Promise<void>;
}

export function createRatingStore(storage: DocumentStorage, clock: Clock): RatingStore {
  const { getState, setState, subscribe } = createObservable<ReadonlyMap<string, number>>(
    new Map(),
  );
  return {
    getState,
    subscribe,
    async loadState() {
      const { documents } = await storage.readAll(RATINGS_PREFIX, ratingSchema);
      setState(new Map(documents.map(({ value }) => [value.tourId, value.stars])));
    },
    async setRating(tourId, stars) {
      const key = getRatingKey(tourId);
      if (stars === null) {
        await storage.removeDocument(key);
        setState(new Map([...getState()].filter(([id]) => id !== tourId)));
      } else {
        await storage.writeDocument(key, { tourId, stars, updatedAtMs: clock.getTimestampMs() });
        setState(new Map(getState()).set(tourId, stars));
      }
    },
  };
}
