import {
  tourSchema,
  tourSummarySchema,
  type Tour,
  type TourSummary,
} from '@forcella/core/api/tours';
import { LANGUAGES, type Language } from '@forcella/core/model/language';
import { z } from 'zod';
import { createObservable, type Observable } from '../../events/observable';
import { encodeDocument, type EncodedDocument } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createSerialQueue } from '../../tasks/serialQueue';

export const TOURS_PREFIX = 'tours/';
export const TOUR_SUMMARIES_PREFIX = `${TOURS_PREFIX}summaries/`;

export const tourDownloadSchema = z.object({ tour: tourSchema, language: z.enum(LANGUAGES) });
type TourDownload = z.infer<typeof tourDownloadSchema>;

/** A change reaches the state once it is stored. */
export interface DownloadedTourStore extends Observable<readonly TourSummary[]> {
  /** Reads the summaries only. A corrupt tour is not listed, and can be downloaded again. */
  loadState: () => Promise<void>;
  readTour: (id: string) => Promise<TourDownload | undefined>;
  addTour: (tour: Tour, language: Language) => Promise<void>;
  removeTour: (id: string) => Promise<void>;
}

function getKeys(id: string) {
  return {
    summary: { name: `${TOUR_SUMMARIES_PREFIX}${id}`, schema: tourSummarySchema },
    details: { name: `${TOURS_PREFIX}details/${id}`, schema: tourDownloadSchema },
  };
}

export function listTourDocumentNames(id: string): string[] {
  return Object.values(getKeys(id)).map(({ name }) => name);
}

export function encodeTourDocuments(download: TourDownload): EncodedDocument[] {
  const { details, summary } = getKeys(download.tour.id);
  return [encodeDocument(details, download), encodeDocument(summary, download.tour)];
}

/** A tour's summary is written last and removed first, so a listed tour always has its details. */
export function createDownloadedTourStore(storage: DocumentStorage): DownloadedTourStore {
  const { getState, setState, subscribe } = createObservable<readonly TourSummary[]>([]);
  const { enqueue } = createSerialQueue();
  const getOtherTours = (id: string) => getState().filter((tour) => tour.id !== id);

  return {
    getState,
    subscribe,
    async loadState() {
      const { documents } = await storage.readAll(TOUR_SUMMARIES_PREFIX, tourSummarySchema);
      setState(documents.map(({ value }) => value));
    },
    async readTour(id) {
      if (!getState().some((tour) => tour.id === id)) return undefined;
      const result = await storage.readDocument(getKeys(id).details);
      if (result.status === 'found') return result.value;
      setState(getOtherTours(id));
      return undefined;
    },
    addTour: (tour, language) =>
      enqueue(tour.id, async () => {
        const summary = tourSummarySchema.parse(tour);
        await storage.writeDocument(getKeys(tour.id).details, { tour, language });
        await storage.writeDocument(getKeys(tour.id).summary, summary);
        setState([...getOtherTours(tour.id), summary]);
      }),
    removeTour: (id) =>
      enqueue(id, async () => {
        await storage.removeDocument(getKeys(id).summary);
        setState(getOtherTours(id));
        await storage.removeDocument(getKeys(id).details);
      }),
  };
}
