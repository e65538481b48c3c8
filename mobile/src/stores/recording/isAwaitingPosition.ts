import type { RecordingSession } from './recordingTypes';

/** Whether it has moments but no point yet. Saving has to wait, since each moment needs a position. */
export function isAwaitingPosition({
  pointCount,
  moments,
  isIncomplete,
}: RecordingSession): boolean {
  return pointCount === 0 && moments.length > 0 && !isIncomplete;
}
