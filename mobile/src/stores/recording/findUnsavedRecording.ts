import { cutTrackAfter } from '@forcella/core/recording/cutTrack';
import { locateMoments } from '@forcella/core/recording/momentPosition';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { RouteStore } from '../routes/routeStore';
import { findStartMs, type RecordingRepository, type StoredRecording } from './recordingRepository';

/** Gives a route what could not be read when it was saved. Resolves to whether it now has it all. */
async function completeRoute(
  routes: RouteStore,
  { header, points, moments }: StoredRecording,
): Promise<boolean> {
  const { id, destination, savedMomentIds } = header;
  if (!savedMomentIds) return routes.getState().summaries.some((summary) => summary.id === id);
  const result = await routes.getRoute(id);
  if (result.status !== 'found') return false;
  const route = result.value;
  const track = destination?.isEnd ? cutTrackAfter(points, destination.timestampMs) : points;
  const isEditedInPlanner = route.waypoints.length > 0;
  await routes.saveRoute({
    ...route,
    createdAtMs: findStartMs({ header, points }),
    track: isEditedInPlanner ? route.track : track,
    moments: [
      ...route.moments.filter((moment) => savedMomentIds.includes(moment.id)),
      ...locateMoments(moments, track).filter((moment) => !savedMomentIds.includes(moment.id)),
    ].sort((first, second) => first.timestampMs - second.timestampMs),
  });
  return true;
}

/**
 * Returns a recording that a kill interrupted. On the way, it removes those that were discarded or
 * saved, the latter only once all their records can be read and are part of the route.
 */
export async function findUnsavedRecording(
  repository: RecordingRepository,
  routes: RouteStore,
  errorLog: ErrorLog,
): Promise<StoredRecording | null> {
  async function removeResidualData(id: string, recording: StoredRecording | null): Promise<void> {
    if (recording) {
      if (recording.isIncomplete || !(await completeRoute(routes, recording))) return;
      await repository.removeHeader(id);
    }
    await repository.removeContent(id);
  }

  let newest: StoredRecording | null = null;
  for (const id of await repository.listIds()) {
    const recording = await repository.readRecording(id);
    if (!recording || (await repository.hasRoute(id)))
      await errorLog.runBestEffort('recording.cleanUp', () => removeResidualData(id, recording));
    else if (!newest || recording.header.startedAtMs > newest.header.startedAtMs)
      newest = recording;
  }
  return newest;
}
