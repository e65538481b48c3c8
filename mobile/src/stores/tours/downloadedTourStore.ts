import {
  tourSchema,
  tourSummarySchema,
  type Tour,
  type TourSummary,
} from '@forcella/core/api/tours';
import { LANGUAGES, type Language } from '@forcella/core/model/language';
import { z } from 'zod';
import { createObservable, type Observable } from '../../events/observable';
import {
  encodeDocument,
  requireCompletedRead,
  type EncodedDocument,
} from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { RecoveryStatus } from '../repair/recoveryStatus';

export const TOURS_PREFIX = 'tours/';
export const TOUR_SUMMARIES_PREFIX = `${TOURS_PREFIX}summaries/`;
export const TOUR_DETAILS_PREFIX = `${TOURS_PREFIX}details/`;

export const tourDownloadSchema = z.object({ tour: tourSchema, language: z.enum(LANGUAGES) });
type TourDownload = z.infer<typeof tourDownloadSchema>;

/** A change reaches the state once it is stored. */
export interface DownloadedTourStore extends Observable<readonly TourSummary[]> {
  /**
   * Reads the summaries, and the details that were unreadable. A corrupt tour is not listed, and can be downloaded again.
   */
  loadState: () => Promise<void>;
  readTour: (id: string) => Promise<TourDownload | undefined>;
  addTour: (tour: Tour, language: Language) => Promise<void>;
  removeTour: (id: string) => Promise<void>;
  /** Rebuilds the summary from the details, for `loadState` to list. Rejects when a read fails. */
  recoverTour: (id: string) => Promise<RecoveryStatus>;
  /** Removes the details with no summary, which a kill or a full disk leaves behind. */
  removeOrphanedDetails: () => Promise<void>;
}

function getKeys(id: string) {
  return {
    summary: { name: `${TOUR_SUMMARIES_PREFIX}${id}`, schema: tourSummarySchema },
    details: { name: `${TOUR_DETAILS_PREFIX}${id}`, schema: tourDownloadSchema },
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
  const queue = createSerialQueue();
  const runExclusively = <Result>(operation: () => Promise<Result>) =>
    queue.enqueue('tours', operation);
  /** The tours whose details were unreadable when last read. */
  const unreadableIds = new Set<string>();
  const getOtherTours = (id: string) => getState().filter((tour) => tour.id !== id);

  async function loadSummaries(): Promise<void> {
    for (const id of unreadableIds) {
      const { status } = await storage.readDocument(getKeys(id).details);
      if (status === 'found') unreadableIds.delete(id);
    }
    const { documents } = await storage.readAll(TOUR_SUMMARIES_PREFIX, tourSummarySchema);
    setState(documents.map(({ value }) => value).filter(({ id }) => !unreadableIds.has(id)));
  }

  async function recoverTour(id: string): Promise<RecoveryStatus> {
    const keys = getKeys(id);
    const summary = requireCompletedRead(await storage.readDocument(keys.summary));
    const details = requireCompletedRead(await storage.readDocument(keys.details));
    if (summary.status !== 'corrupt' && details.status !== 'corrupt') return 'intact';
    if (details.status !== 'found') return 'corrupt';
    await storage.writeDocument(keys.summary, tourSummarySchema.parse(details.value.tour));
    return 'recovered';
  }

  async function removeOrphanedDetails(): Promise<void> {
    const names = new Set(await storage.listNames(TOURS_PREFIX));
    for (const name of names) {
      if (!name.startsWith(TOUR_DETAILS_PREFIX)) continue;
      const { summary } = getKeys(name.slice(TOUR_DETAILS_PREFIX.length));
      if (!names.has(summary.name)) await storage.removeDocument({ name });
    }
  }

  return {
    getState,
    subscribe,
    loadState: () => runExclusively(loadSummaries),
    removeOrphanedDetails: () => runExclusively(removeOrphanedDetails),
    recoverTour: (id) => runExclusively(() => recoverTour(id)),
    async readTour(id) {
      if (!getState().some((tour) => tour.id === id)) return undefined;
      const result = await storage.readDocument(getKeys(id).details);
      if (result.status === 'found') return result.value;
      unreadableIds.add(id);
      setState(getOtherTours(id));
      return undefined;
    },
    addTour: (tour, language) =>
      runExclusively(async () => {
        const summary = tourSummarySchema.parse(tour);
        await storage.writeDocument(getKeys(tour.id).details, { tour, language });
        await storage.writeDocument(getKeys(tour.id).summary, summary);
        setState([...getOtherTours(tour.id), summary]);
      }),
    removeTour: (id) =>
      runExclusively(async () => {
        await storage.removeDocument(getKeys(id).summary);
        setState(getOtherTours(id));
        await storage.removeDocument(getKeys(id).details);
      }),
  };
}
