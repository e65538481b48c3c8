import { findRecordingStartMs } from '@forcella/core/gpx/measuredTimes';
import type { Services } from '../../services/services';
import { runInSlices } from '../../tasks/runInSlices';
import { listUnassignedPhotos } from '../photos/photoFiles';
import type { RecoveryStatus } from '../repair/recoveryStatus';
import { prepareRoute } from './prepareRoute';
import { readRouteParts, type PartDependencies } from './readRouteParts';
import {
  getSummaryKey,
  sortMoments,
  type PlaceholderDetails,
  type StoredSummary,
} from './routeDocuments';

/** Replaces a corrupt summary with one derived from the route's content and moments. */
export async function recoverSummary(
  id: string,
  placeholderDetails: PlaceholderDetails,
  otherSummaries: readonly StoredSummary[],
  dependencies: PartDependencies & Pick<Services, 'clock' | 'photos'>,
): Promise<RecoveryStatus> {
  const { storage, clock, photos } = dependencies;
  const parts = await readRouteParts(id, dependencies);
  if (!parts || parts.summary) return 'intact';
  if (!parts.content) return 'corrupt';
  const { value: content, revision, track } = parts.content;
  const moments = sortMoments(parts.moments);
  const momentIds = moments.map((moment) => moment.id).concat(parts.corruptMomentIds);
  const createdAtMs = momentIds.length > 0 ? track[0].timestampMs : findRecordingStartMs(track);
  const untimedType = content.waypoints.length > 0 ? 'planned' : 'imported';
  const type = createdAtMs === undefined ? untimedType : 'recorded';
  const input = { ...placeholderDetails, id, type, track, moments, createdAtMs } as const;
  const { summary } = await runInSlices(prepareRoute(input, clock.getTimestampMs()));
  const assignedNames = [...otherSummaries, summary].flatMap((route) => route.photoFileNames);
  await storage.writeDocument(getSummaryKey(id), {
    ...summary,
    placeholderDetails,
    contentRevision: revision,
    // A content of format version 1 holds its moments.
    momentIds: content.moments ? undefined : momentIds,
    ...(parts.corruptMomentIds.length > 0 && {
      possiblePhotoFileNames: await listUnassignedPhotos(photos, assignedNames),
    }),
  });
  return 'recovered';
}
