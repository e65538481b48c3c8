import type { Moment } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import type { Services } from '../../services/services';
import { requireCompletedRead } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { decodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import {
  CONTENT_PREFIX,
  getContentKey,
  getMomentKey,
  getSummaryKey,
  MOMENT_PREFIX,
  type RouteContent,
  type StoredSummary,
} from './routeDocuments';

/** The intact documents of a route. `summary` and `content` are absent when they are corrupt. */
export interface RouteParts {
  id: string;
  summary?: StoredSummary;
  content?: { value: RouteContent; revision: number; track: Track };
  moments: Moment[];
  corruptMomentIds: string[];
}

export interface PartDependencies extends Pick<Services, 'errorLog'> {
  storage: DocumentStorage;
}

/** With no summary, returns the newest intact revision. A kill during a save can leave two. */
async function readContent(
  id: string,
  summary: StoredSummary | undefined,
  { storage, errorLog }: PartDependencies,
): Promise<RouteParts['content']> {
  const revisions = summary
    ? [summary.contentRevision]
    : (await storage.listIds(`${CONTENT_PREFIX}${id}/`)).map(Number);
  for (const revision of revisions.sort((first, second) => second - first)) {
    const key = getContentKey({ id, contentRevision: revision });
    const content = requireCompletedRead(await storage.readDocument(key));
    if (content.status !== 'found') continue;
    const track = await errorLog.runBestEffort('routes.decodeTrack', () =>
      runInSlices(decodeTrack(content.value.track)),
    );
    if (track?.length) return { value: content.value, revision, track };
  }
  return undefined;
}

/**
 * Returns `undefined` for a route that is not stored. Rejects when the device fails a read, since
 * that document can be intact.
 */
export async function readRouteParts(
  id: string,
  dependencies: PartDependencies,
): Promise<RouteParts | undefined> {
  const { storage } = dependencies;
  const result = requireCompletedRead(await storage.readDocument(getSummaryKey(id)));
  if (result.status === 'missing') return undefined;
  const summary = result.status === 'found' ? result.value : undefined;
  const content = await readContent(id, summary, dependencies);
  const parts: RouteParts = { id, summary, content, moments: [], corruptMomentIds: [] };
  // A content of format version 1 holds its moments.
  if (!summary?.momentIds && content?.value.moments)
    return { ...parts, moments: content.value.moments };
  for (const momentId of summary?.momentIds ?? (await storage.listIds(`${MOMENT_PREFIX}${id}/`))) {
    const moment = requireCompletedRead(await storage.readDocument(getMomentKey(id, momentId)));
    if (moment.status === 'found') parts.moments.push(moment.value);
    if (moment.status === 'corrupt') parts.corruptMomentIds.push(momentId);
  }
  return parts;
}
