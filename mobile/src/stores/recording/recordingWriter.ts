import type { Track, TrackPoint } from '@forcella/core/model/track';
import { createSerialQueue } from '../../tasks/serialQueue';
import type { RecordingHeader, RecordingRepository, StoredRecording } from './recordingRepository';

interface RecordingContent {
  header: RecordingHeader;
  /** A revision replaces the objects of all points from the first changed one on. */
  points: Track;
  /** Holds the time since the last point. The next flush replaces it. */
  closingPoint: TrackPoint | null;
}

/** Writes what has changed since `stored`, each time as a new block. */
export function createRecordingWriter(
  repository: RecordingRepository,
  stored: StoredRecording,
  getContent: () => RecordingContent,
) {
  const { id } = stored.header;
  const { enqueue } = createSerialQueue();
  const writtenPoints = stored.points.slice();
  let writtenHeader = stored.blockCount === null ? null : stored.header;
  let blockCount = stored.blockCount ?? 0;
  let isRemoved = false;

  async function writeChanges(): Promise<void> {
    if (isRemoved) return;
    let content = getContent();
    if (content.header !== writtenHeader) {
      await repository.writeHeader(content.header);
      writtenHeader = content.header;
      content = getContent();
    }

    const { points, closingPoint } = content;
    let keptCount = Math.min(writtenPoints.length, points.length);
    while (keptCount > 0 && writtenPoints[keptCount - 1] !== points[keptCount - 1]) keptCount--;
    const newPoints = points.slice(keptCount).concat(closingPoint ?? []);
    if (newPoints.length === 0) return;
    const replacedCount = writtenPoints.length - keptCount;
    await repository.writeBlock(id, blockCount, { replacedCount, points: newPoints });
    blockCount++;
    newPoints.forEach((point, offset) => (writtenPoints[keptCount + offset] = point));
    writtenPoints.length = keptCount + newPoints.length;
  }

  async function removeHeader(): Promise<void> {
    await repository.removeHeader(id);
    isRemoved = true;
  }

  return {
    flushChanges: () => enqueue(id, writeChanges),
    /** Ends the recording's existence in storage. Later flushes write nothing. */
    removeHeader: () => enqueue(id, removeHeader),
  };
}
