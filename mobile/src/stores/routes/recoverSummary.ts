import { findRecordingStartMs } from '@forcella/core/gpx/measuredTimes';
import type { Moment, RouteInput } from '@forcella/core/model/route';
import type { Services } from '../../services/services';
import { requireCompletedRead } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import { momentSchema } from '../../storage/momentSchema';
import { decodeTrack } from '../../storage/trackCodec';
import { runInSlices } from '../../tasks/runInSlices';
import { readRecoveryStatus, type RecoveryStatus } from '../repair/recoveryStatus';
import { prepareRoute } from './prepareRoute';
import { CONTENT_PREFIX, getContentKey, getSummaryKey, MOMENT_PREFIX } from './routeDocuments';

/** The fields that only the summary held, and that no other document implies. */
export type RecoveredDetails = Pick<RouteInput, 'name' | 'activity'>;

interface Dependencies extends Pick<Services, 'clock' | 'errorLog'> {
  storage: DocumentStorage;
}

/** Returns the newest content that is intact. A kill during a save can leave two revisions. */
async function findContent(id: string, { storage, errorLog }: Dependencies) {
  const prefix = `${CONTENT_PREFIX}${id}/`;
  const revisions = (await storage.listNames(prefix)).map((name) =>
    Number(name.slice(prefix.length)),
  );
  for (const contentRevision of revisions.sort((first, second) => second - first)) {
    const key = getContentKey({ id, contentRevision });
    const content = requireCompletedRead(await storage.readDocument(key));
    if (content.status !== 'found') continue;
    const track = await errorLog.runBestEffort('routes.decodeTrack', () =>
      runInSlices(decodeTrack(content.value.track)),
    );
    if (track?.length) return { ...content.value, track, contentRevision };
  }
  return undefined;
}

async function findMoments(routeId: string, storage: DocumentStorage) {
  const prefix = `${MOMENT_PREFIX}${routeId}/`;
  const moments: Moment[] = [];
  const corruptIds: string[] = [];
  for (const name of await storage.listNames(prefix)) {
    const result = requireCompletedRead(await storage.readDocument({ name, schema: momentSchema }));
    if (result.status === 'found') moments.push(result.value);
    else corruptIds.push(name.slice(prefix.length));
  }
  moments.sort((first, second) => first.timestampMs - second.timestampMs);
  return { moments, corruptIds };
}

/** Replaces a corrupt summary with one derived from the route's content and moments. */
export async function recoverSummary(
  id: string,
  details: RecoveredDetails,
  dependencies: Dependencies,
): Promise<RecoveryStatus> {
  const { storage, clock } = dependencies;
  if ((await readRecoveryStatus(storage, getSummaryKey(id))) === 'intact') return 'intact';
  const content = await findContent(id, dependencies);
  if (!content) return 'corrupt';
  const { track, waypoints, contentRevision } = content;
  const { moments, corruptIds } = content.moments
    ? { moments: content.moments, corruptIds: [] }
    : await findMoments(id, storage);
  const momentIds = moments.map((moment) => moment.id).concat(corruptIds);
  const createdAtMs = momentIds.length > 0 ? track[0].timestampMs : findRecordingStartMs(track);
  const untimedType = waypoints.length > 0 ? 'planned' : 'imported';
  const type = createdAtMs === undefined ? untimedType : 'recorded';
  const { summary } = await runInSlices(
    prepareRoute({ ...details, id, type, track, moments, createdAtMs }, clock.getTimestampMs()),
  );
  await storage.writeDocument(getSummaryKey(id), {
    ...summary,
    contentRevision,
    // A content of format version 1 holds its moments.
    momentIds: content.moments ? undefined : momentIds,
    ...(corruptIds.length > 0 && { hasUnknownPhotos: true }),
  });
  return 'recovered';
}
