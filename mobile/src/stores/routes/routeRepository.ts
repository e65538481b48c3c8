import type { Moment } from '@forcella/core/model/route';
import type { Services } from '../../services/services';
import { createCollectionLoader } from '../../storage/collectionLoader';
import type { ReadResult } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { decodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import { deletePhotos } from '../photos/photoFiles';
import type { PreparedRoute } from './prepareRoute';
import {
  CONTENT_PREFIX,
  getContentKey,
  getMomentKey,
  getPartRouteId,
  getSummaryKey,
  listPartNames,
  MOMENT_PREFIX,
  storedSummarySchema,
  summarizeMoments,
  SUMMARY_PREFIX,
  type RouteContent,
  type StoredRoute,
  type StoredSummary,
} from './routeDocuments';

export interface RouteRepositoryDependencies extends Pick<Services, 'errorLog' | 'photos'> {
  storage: DocumentStorage;
}

/**
 * Orders the writes of a route's documents. Writing or removing the summary commits a change. The
 * steps after it only free space, so their failure is logged and the next launch repeats them.
 */
export function createRouteRepository(dependencies: RouteRepositoryDependencies) {
  const { storage, photos, errorLog } = dependencies;
  const writeSummary = (summary: StoredSummary) =>
    storage.writeDocument(getSummaryKey(summary.id), summary);

  /** Removes the documents and photos that `previous` names and `summary` does not. */
  async function removeUnusedParts(previous: StoredSummary, summary?: StoredSummary) {
    const usedNames = new Set(summary && [...listPartNames(summary), ...summary.photoFileNames]);
    const isUnused = (name: string) => !usedNames.has(name);
    for (const name of listPartNames(previous).filter(isUnused)) {
      await errorLog.runBestEffort('routes.removePart', () => storage.removeDocument({ name }));
    }
    await errorLog.runBestEffort('routes.deletePhotos', () =>
      deletePhotos(photos, previous.photoFileNames.filter(isUnused)),
    );
  }

  async function writeRoute(route: PreparedRoute, previous?: StoredSummary): Promise<void> {
    const { summary, content, moments } = route;
    for (const moment of moments)
      await storage.writeDocument(getMomentKey(summary.id, moment.id), moment);
    await storage.writeDocument(getContentKey(summary), content);
    await writeSummary(summary);
    if (previous) await removeUnusedParts(previous, summary);
  }

  async function requireContent(summary: StoredSummary): Promise<RouteContent> {
    const content = await storage.readDocument(getContentKey(summary));
    if (content.status === 'found') return content.value;
    throw new Error(`content of route ${summary.id} is ${content.status}`);
  }

  /** Returns the readable moments. A missing one has been deleted. */
  async function readMoments(summary: StoredSummary) {
    const { id, momentIds } = summary;
    if (!momentIds)
      return { moments: (await requireContent(summary)).moments ?? [], unreadableMomentCount: 0 };
    const results = await Promise.all(
      momentIds.map((momentId) => storage.readDocument(getMomentKey(id, momentId))),
    );
    return {
      moments: results.flatMap((result) => (result.status === 'found' ? [result.value] : [])),
      unreadableMomentCount: results.filter(({ status }) => status === 'corrupt').length,
    };
  }

  async function requireMoment(summary: StoredSummary, momentId: string): Promise<Moment> {
    const moment = (await readMoments(summary)).moments.find(({ id }) => id === momentId);
    if (!moment) throw new RangeError(`momentId must name a readable moment, received ${momentId}`);
    return moment;
  }

  /** Gives a route of format version 1 its `momentIds`. With no moments, its content stays. */
  async function upgradeMoments(previous: StoredSummary, omittedMomentId?: string) {
    const { moments: storedMoments = [], ...content } = await requireContent(previous);
    const moments = storedMoments.filter(({ id }) => id !== omittedMomentId);
    const summary = { ...previous, ...summarizeMoments(moments) };
    if (storedMoments.length === 0) await writeSummary(summary);
    else {
      summary.contentRevision++;
      await writeRoute({ summary, content, moments }, previous);
    }
    return summary;
  }

  return {
    readMoments,
    upgradeMoments,
    writeRoute,
    writeSummary,

    loadSummaries: createCollectionLoader(storage, SUMMARY_PREFIX, storedSummarySchema),

    async readRoute(summary: StoredSummary): Promise<ReadResult<StoredRoute>> {
      const content = await storage.readDocument(getContentKey(summary));
      if (content.status !== 'found') return { ...content, status: 'corrupt' };
      const track = await errorLog.runBestEffort('routes.decodeTrack', () =>
        runInSlices(decodeTrack(content.value.track)),
      );
      if (!track) return { status: 'corrupt' };
      const moments = summary.momentIds
        ? await readMoments(summary)
        : { moments: content.value.moments ?? [], unreadableMomentCount: 0 };
      return { status: 'found', value: { ...summary, ...content.value, track, ...moments } };
    },

    /** `summary` must have its `momentIds`. */
    async writeMomentNote(summary: StoredSummary, momentId: string, note: string) {
      const moment = await requireMoment(summary, momentId);
      await storage.writeDocument(getMomentKey(summary.id, momentId), { ...moment, note });
      return { ...summary, momentIds: summary.momentIds?.slice() };
    },

    /** On a full disk, removing the moment's document commits the change. */
    async deleteMoment(previous: StoredSummary, momentId: string): Promise<StoredSummary> {
      const { photoFileName } = await requireMoment(previous, momentId);
      const summary = {
        ...previous,
        momentIds: previous.momentIds?.filter((id) => id !== momentId),
        photoFileNames: previous.photoFileNames.filter((name) => name !== photoFileName),
      };
      try {
        if (!previous.momentIds) return await upgradeMoments(previous, momentId);
        await writeSummary(summary);
      } catch (error) {
        errorLog.logError('routes.deleteMoment', error);
        await storage.removeDocument(getMomentKey(previous.id, momentId));
      }
      await removeUnusedParts(previous, summary);
      // Format version 1 needs the write, for which the deleted photo has now made room.
      return previous.momentIds ? summary : upgradeMoments(previous, momentId);
    },

    async deleteRoute(summary: StoredSummary): Promise<void> {
      await storage.removeDocument(getSummaryKey(summary.id));
      await removeUnusedParts(summary);
    },

    async deleteCorruptRoute(id: string): Promise<void> {
      await storage.removeDocument(getSummaryKey(id));
      await errorLog.runBestEffort('routes.removeCorruptParts', async () => {
        for (const prefix of [CONTENT_PREFIX, MOMENT_PREFIX]) {
          for (const name of await storage.listNames(`${prefix}${id}/`))
            await storage.removeDocument({ name });
        }
      });
    },

    /** Removes the contents and moments that no summary refers to. Those of `corruptNames` stay. */
    async removeOrphanedParts(
      summaries: readonly StoredSummary[],
      corruptNames: string[],
    ): Promise<void> {
      const isCorrupt = (routeId: string) => corruptNames.includes(getSummaryKey(routeId).name);
      const liveNames = new Set(summaries.flatMap(listPartNames));
      for (const prefix of [CONTENT_PREFIX, MOMENT_PREFIX]) {
        for (const name of await storage.listNames(prefix)) {
          if (liveNames.has(name) || isCorrupt(getPartRouteId(name, prefix))) continue;
          await storage.removeDocument({ name });
        }
      }
    },
  };
}
