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

  /** Returns `null` when one of them is unreadable. A missing one has been deleted. */
  async function readMoments(summary: StoredSummary): Promise<Moment[] | null> {
    if (!summary.momentIds) {
      const content = await storage.readDocument(getContentKey(summary));
      return content.status === 'found' ? (content.value.moments ?? []) : null;
    }
    const results = await Promise.all(
      summary.momentIds.map((momentId) => storage.readDocument(getMomentKey(summary.id, momentId))),
    );
    if (results.some(({ status }) => status === 'corrupt')) return null;
    return results.flatMap((result) => (result.status === 'found' ? [result.value] : []));
  }

  async function requireMoments(summary: StoredSummary): Promise<Moment[]> {
    const moments = await readMoments(summary);
    if (!moments) throw new Error(`moments of route ${summary.id} are unreadable`);
    return moments;
  }

  /** Stores `moments` as documents of their own, for a route of format version 1. */
  async function migrateMoments(previous: StoredSummary, moments: Moment[]) {
    const content = await storage.readDocument(getContentKey(previous));
    if (content.status !== 'found') {
      throw new Error(`content of route ${previous.id} is ${content.status}`);
    }
    const contentRevision = previous.contentRevision + 1;
    const summary = { ...previous, ...summarizeMoments(moments), contentRevision };
    const route = { summary, content: { ...content.value, moments: undefined }, moments };
    await writeRoute(route, previous);
    return summary;
  }

  return {
    readMoments,
    requireMoments,
    writeRoute,
    writeSummary,

    loadSummaries: createCollectionLoader(storage, SUMMARY_PREFIX, storedSummarySchema),

    async readRoute(summary: StoredSummary): Promise<ReadResult<StoredRoute>> {
      const content = await storage.readDocument(getContentKey(summary));
      if (content.status !== 'found') return { status: 'corrupt' };
      const moments = content.value.moments ?? (await readMoments(summary));
      const track = await errorLog.runBestEffort('routes.decodeTrack', () =>
        runInSlices(decodeTrack(content.value.track)),
      );
      if (!track || !moments) return { status: 'corrupt' };
      return { status: 'found', value: { ...summary, ...content.value, track, moments } };
    },

    /** Gives a route of format version 1 its `momentIds`. With no moments, its content stays. */
    async upgradeMoments(previous: StoredSummary): Promise<StoredSummary> {
      const moments = await requireMoments(previous);
      if (moments.length > 0) return migrateMoments(previous, moments);
      const summary = { ...previous, momentIds: [] };
      await writeSummary(summary);
      return summary;
    },

    async writeMomentNote(previous: StoredSummary, momentId: string, note: string) {
      const moments = await requireMoments(previous);
      const moment = moments.find(({ id }) => id === momentId);
      if (!moment) throw new RangeError(`momentId must name a moment, received ${momentId}`);
      moment.note = note;
      if (!previous.momentIds) return migrateMoments(previous, moments);
      await storage.writeDocument(getMomentKey(previous.id, momentId), moment);
      return { ...previous, ...summarizeMoments(moments) };
    },

    /** On a full disk, removing the moment's document commits the change. */
    async deleteMoment(previous: StoredSummary, momentId: string): Promise<StoredSummary> {
      const moments = (await requireMoments(previous)).filter(({ id }) => id !== momentId);
      const summary = { ...previous, ...summarizeMoments(moments) };
      try {
        if (!previous.momentIds) return await migrateMoments(previous, moments);
        await writeSummary(summary);
      } catch (error) {
        errorLog.logError('routes.deleteMoment', error);
        await storage.removeDocument(getMomentKey(previous.id, momentId));
      }
      await removeUnusedParts(previous, summary);
      // Format version 1 needs the write, for which the deleted photo has now made room.
      return previous.momentIds ? summary : migrateMoments(previous, moments);
    },

    async deleteRoute(summary: StoredSummary): Promise<void> {
      await storage.removeDocument(getSummaryKey(summary.id));
      await removeUnusedParts(summary);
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
