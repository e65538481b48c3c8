import type { RecordingSession } from './recordingTypes';

/** One sampling step. A shorter track is a single position and draws no line. */
const MIN_DISTANCE_M = 5;

/** Whether there is anything to save, or to lose. */
export function hasContent(session: RecordingSession): boolean {
  const { statistics, destination, moments, isIncomplete } = session;
  const distanceM = statistics.distanceM + (destination?.distanceBeyondM ?? 0);
  return distanceM >= MIN_DISTANCE_M || moments.length > 0 || isIncomplete;
}
