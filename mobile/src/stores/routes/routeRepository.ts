import type { Moment } from '@forcella/core/model/route';
import type { PhotoService } from '../../services/photos/photoService';
import type { ReadResult } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { decodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import type { PreparedRoute } from './prepareRoute';
import {
  CONTENT_PREFIX,
  DELETION_PREFIX,
  deletionSchema,
  getContentKey,
  getContentRouteId,
  getDeletionKey,
  getSummaryKey,
  storedSummarySchema,
  SUMMARY_PREFIX,
  type Deletion,
  type StoredRoute,
  type StoredSummary,
} from './routeDocuments';

/**
 * Orders the writes of a route's documents. Writing or removing the summary commits a change. The
 * steps after it only free space, so their failure is ignored and `cleanUp` repeats them.
 */
export function createRouteRepository(
  storage: DocumentStorage,
  photos: Pick<PhotoService, 'deletePhoto'>,
) {
  async function finishDeletion({ routeId, photoFileNames }: Deletion): Promise<void> {
    for (const fileName of photoFileNames) await photos.deletePhoto(fileName);
    await storage.remove(getDeletionKey(routeId));
  }

  async function readMoments(summary: StoredSummary): Promise<Moment[]> {
    const content = await storage.read(getContentKey(summary));
    return content.status === 'found' ? content.value.moments : [];
  }

  return {
    readMoments,

    readSummaries: () => storage.readAll(SUMMARY_PREFIX, storedSummarySchema),

    async readRoute(summary: StoredSummary): Promise<ReadResult<StoredRoute>> {
      const content = await storage.read(getContentKey(summary));
      if (content.status !== 'found') return { status: 'damaged' };
      return runInSlices(decodeTrack(content.value.track)).then(
        (track) => ({ status: 'found', value: { ...summary, ...content.value, track } }),
        () => ({ status: 'damaged' }),
      );
    },

    writeSummary: (summary: StoredSummary) => storage.write(getSummaryKey(summary.id), summary),

    async writeRoute({ summary, content }: PreparedRoute, previous?: StoredSummary): Promise<void> {
      await storage.write(getContentKey(summary), content);
      await storage.write(getSummaryKey(summary.id), summary);
      if (previous) await Promise.allSettled([storage.remove(getContentKey(previous))]);
    },

    async deleteRoute(summary: StoredSummary): Promise<void> {
      const moments = await readMoments(summary);
      const photoFileNames = moments.flatMap(({ photoFileName }) => photoFileName ?? []);
      const deletion = { routeId: summary.id, photoFileNames };
      // Deleting is how the user frees a full disk, so it goes on without this record.
      await Promise.allSettled([storage.write(getDeletionKey(summary.id), deletion)]);
      await storage.remove(getSummaryKey(summary.id));
      await Promise.allSettled([storage.remove(getContentKey(summary)), finishDeletion(deletion)]);
    },

    /** Removes what interrupted changes left behind. A damaged summary keeps its contents. */
    async cleanUp(summaries: readonly StoredSummary[], damagedNames: string[]): Promise<void> {
      const isDamaged = (routeId: string) => damagedNames.includes(getSummaryKey(routeId).name);
      const deletions = await storage.readAll(DELETION_PREFIX, deletionSchema);
      for (const { name, value } of deletions.documents) {
        const isKept = isDamaged(value.routeId) || summaries.some(({ id }) => id === value.routeId);
        await (isKept ? storage.remove({ name }) : finishDeletion(value));
      }
      const liveNames = new Set(summaries.map((summary) => getContentKey(summary).name));
      for (const name of await storage.listNames(CONTENT_PREFIX)) {
        if (!liveNames.has(name) && !isDamaged(getContentRouteId(name))) {
          await storage.remove({ name });
        }
      }
    },
  };
}
