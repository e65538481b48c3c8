import type { Moment } from '@forcella/core/model/route';
import type { PhotoService } from '../../services/photos/photoService';
import type { ReadResult } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { decodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import { deletePhotos, getPhotoFileNames } from '../photos/photoFiles';
import type { PreparedRoute } from './prepareRoute';
import {
  CONTENT_PREFIX,
  getContentKey,
  getContentRouteId,
  getSummaryKey,
  storedSummarySchema,
  SUMMARY_PREFIX,
  type StoredRoute,
  type StoredSummary,
} from './routeDocuments';

/**
 * Orders the writes of a route's documents. Writing or removing the summary commits a change. The
 * steps after it only free space, so their failure is ignored and the next launch repeats them.
 */
export function createRouteRepository(
  storage: DocumentStorage,
  photos: Pick<PhotoService, 'deletePhoto'>,
) {
  async function writeRoute(
    { summary, content }: PreparedRoute,
    previous?: StoredSummary,
  ): Promise<void> {
    await storage.write(getContentKey(summary), content);
    await storage.write(getSummaryKey(summary.id), summary);
    if (!previous) return;
    await Promise.allSettled([storage.remove(getContentKey(previous))]);
    await deletePhotos(
      photos,
      previous.photoFileNames.filter((name) => !summary.photoFileNames.includes(name)),
    );
  }

  async function readMoments(summary: StoredSummary): Promise<Moment[]> {
    const content = await storage.read(getContentKey(summary));
    return content.status === 'found' ? content.value.moments : [];
  }

  return {
    readMoments,
    writeRoute,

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

    async deleteMoment(previous: StoredSummary, momentId: string): Promise<StoredSummary> {
      const content = await storage.read(getContentKey(previous));
      if (content.status !== 'found')
        throw new Error(`content of route ${previous.id} is ${content.status}`);
      const moments = content.value.moments.filter(({ id }) => id !== momentId);
      const summary = {
        ...previous,
        contentRevision: previous.contentRevision + 1,
        photoFileNames: getPhotoFileNames(moments),
      };
      await writeRoute({ summary, content: { ...content.value, moments } }, previous);
      return summary;
    },

    async deleteRoute(summary: StoredSummary): Promise<void> {
      await storage.remove(getSummaryKey(summary.id));
      await Promise.allSettled([storage.remove(getContentKey(summary))]);
      await deletePhotos(photos, summary.photoFileNames);
    },

    /** Removes what interrupted changes left behind. A damaged summary keeps its contents. */
    async cleanUp(summaries: readonly StoredSummary[], damagedNames: string[]): Promise<void> {
      const isDamaged = (routeId: string) => damagedNames.includes(getSummaryKey(routeId).name);
      const liveNames = new Set(summaries.map((summary) => getContentKey(summary).name));
      for (const name of await storage.listNames(CONTENT_PREFIX)) {
        if (!liveNames.has(name) && !isDamaged(getContentRouteId(name))) {
          await storage.remove({ name });
        }
      }
    },
  };
}
