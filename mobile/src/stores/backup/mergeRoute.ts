import { runInSlices } from '../../tasks/runInSlices';
import { prepareRoute, type PreparedRoute } from '../routes/prepareRoute';
import type { RouteParts } from '../routes/readRouteParts';
import { sortMoments, summarizeMoments, type StoredSummary } from '../routes/routeDocuments';
import type { RouteRecord } from './backupFormat';

type ArchivedSummary = RouteRecord['summary'];

/** Whether the phone has lost the route's name, activity, type and date, and the archive has them. */
export function lacksDetails(stored: StoredSummary | undefined, archived: ArchivedSummary) {
  return !stored || (stored.placeholderDetails !== undefined && !archived.placeholderDetails);
}

/** Returns the fields that describe the route and not its track. */
function pickDetails(summary: ArchivedSummary) {
  const { name, activity, createdAtMs, sourceTourId, isVisibleOnMap, placeholderDetails } = summary;
  return { name, activity, createdAtMs, sourceTourId, isVisibleOnMap, placeholderDetails };
}

/** A placeholder that the user has changed since the recovery keeps the user's value. */
function mergeDetails(stored: StoredSummary | undefined, archived: ArchivedSummary) {
  if (!stored) return pickDetails(archived);
  if (!lacksDetails(stored, archived)) return pickDetails(stored);
  const { name, activity, isVisibleOnMap, placeholderDetails } = stored;
  return {
    ...pickDetails(archived),
    isVisibleOnMap,
    ...(name !== placeholderDetails?.name && { name }),
    ...(activity !== placeholderDetails?.activity && { activity }),
  };
}

/** Returns a summary whose statistics and type are those of the track that the route keeps. */
async function describeTrack({ summary, content }: RouteParts, archived: StoredSummary) {
  if (!content) return archived;
  if (summary && !lacksDetails(summary, archived)) return summary;
  const { track, value } = content;
  const measured = (await runInSlices(prepareRoute({ ...archived, track }, archived.updatedAtMs)))
    .summary;
  if (measured.trackHash === archived.trackHash)
    return measured.elevationCoverage === archived.elevationCoverage ? archived : measured;
  const isEditedInPlanner = value.waypoints.length > 0;
  return isEditedInPlanner
    ? { ...measured, type: 'planned' as const, hasMeasuredTimes: undefined }
    : measured;
}

/** A readable moment takes only its photo from the archive. */
function mergeMoments(stored: RouteParts, archived: PreparedRoute) {
  const momentById = new Map(stored.moments.map((moment) => [moment.id, moment]));
  for (const moment of archived.moments) {
    const { id, photoFileName } = moment;
    momentById.set(id, { ...(momentById.get(id) ?? moment), photoFileName });
  }
  return {
    moments: sortMoments(Array.from(momentById.values())),
    corruptIds: stored.corruptMomentIds.filter((id) => !momentById.has(id)),
  };
}

/**
 * Returns the next revision of a stored route: its intact parts, and the archive's for the others.
 * `archived.moments` must hold only the moments whose record or photo the phone has lost.
 */
export async function mergeRoute(
  stored: RouteParts,
  archived: PreparedRoute,
  unassignedPhotoNames: string[],
): Promise<PreparedRoute> {
  const { id, summary, content } = stored;
  const { moments, corruptIds } = mergeMoments(stored, archived);
  const { momentIds, photoFileNames } = summarizeMoments(moments);
  const possiblePhotoFileNames = summary ? summary.possiblePhotoFileNames : unassignedPhotoNames;
  return {
    summary: {
      ...(await describeTrack(stored, archived.summary)),
      ...mergeDetails(summary, archived.summary),
      id,
      updatedAtMs: summary ? summary.updatedAtMs + 1 : archived.summary.updatedAtMs,
      contentRevision: (summary?.contentRevision ?? content?.revision ?? 0) + 1,
      momentIds: momentIds.concat(corruptIds),
      photoFileNames: Array.from(new Set(photoFileNames.concat(summary?.photoFileNames ?? []))),
      possiblePhotoFileNames: corruptIds.length > 0 ? possiblePhotoFileNames : undefined,
    },
    content: content ? { ...content.value, moments: undefined } : archived.content,
    moments,
  };
}
